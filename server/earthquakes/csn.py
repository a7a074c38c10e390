"""Chooses and fetches the pages of CSN's catalogue. Each page covers one UTC day."""

import logging
from datetime import UTC, date, datetime, time, timedelta
from http import HTTPStatus

from django.utils import timezone

from earthquakes.models import Agency, Earthquake
from earthquakes.parser import Solution, parse_csn_page
from earthquakes.selectors import LIST_LENGTH
from sources.errors import ProviderError, ProviderHttpError
from sources.http import fetch_body
from sources.models import ProviderStatus

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 15
PREVIOUS_DAY_INTERVAL_SECONDS = 300
MAX_BACKFILL_DAYS = 14
# Exceeds LIST_LENGTH because duplicates merge.
BACKFILL_SOLUTION_COUNT = LIST_LENGTH + 5
MISSING_PAGE_STATUSES = (HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND)


def fetch_csn_solutions() -> list[Solution]:
    now = timezone.now().astimezone(UTC)
    status = ProviderStatus.objects.filter(key=Agency.CSN).first()
    last_success_at = status.last_success_at if status else None

    solutions = _fetch_current_day(now.date())
    if solutions and not _is_previous_day_due(now, last_success_at):
        return solutions

    for day_offset in range(1, MAX_BACKFILL_DAYS + 1):
        day = now.date() - timedelta(days=day_offset)
        try:
            solutions += parse_csn_page(_fetch_page(day))
        except ProviderError as error:
            # Only a page with events distinguishes a quiet day from a refused client.
            if not solutions:
                raise
            logger.warning("Skipped the CSN page of %s: %s", day, error)
            break
        if len(solutions) >= BACKFILL_SOLUTION_COUNT or _is_stored_before(day, last_success_at):
            break
    return solutions


def _fetch_current_day(day: date) -> list[Solution]:
    try:
        return parse_csn_page(_fetch_page(day), allow_empty=True)
    except ProviderHttpError as error:
        # The page does not exist until the first event of its day.
        if error.status_code in MISSING_PAGE_STATUSES and not _has_stored_events(day):
            return []
        raise


def _has_stored_events(day: date) -> bool:
    day_start = datetime.combine(day, time.min, UTC)
    return Earthquake.objects.filter(agency=Agency.CSN, time__gte=day_start).exists()


def _fetch_page(day: date) -> bytes:
    path = f"/sismicidad/catalogo/{day:%Y/%m/%Y%m%d}.html"
    return fetch_body(Agency.CSN, path, timeout_seconds=TIMEOUT_SECONDS)


def _is_previous_day_due(now: datetime, last_success_at: datetime | None) -> bool:
    """Late events and revisions reach the previous page, mostly in the first hour of a day."""
    return (
        last_success_at is None
        or now.hour == 0
        or now.timestamp() // PREVIOUS_DAY_INTERVAL_SECONDS
        != last_success_at.timestamp() // PREVIOUS_DAY_INTERVAL_SECONDS
    )


def _is_stored_before(day: date, last_success_at: datetime | None) -> bool:
    """Return whether the list is full and earlier refreshes covered the days before `day`."""
    return (
        last_success_at is not None
        and last_success_at.astimezone(UTC).date() >= day
        and Earthquake.objects.all()[:LIST_LENGTH].count() == LIST_LENGTH
    )
