"""Metro's timetable. The provider does not report the nightly closure."""

from calendar import SATURDAY, SUNDAY
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.utils import timezone

from transport.dates import build_santiago_time, is_public_holiday

WEEKDAY_OPENING_TIME = time(6, 0)
SATURDAY_OPENING_TIME = time(6, 30)
SUNDAY_OPENING_TIME = time(7, 30)
CLOSING_TIME = time(23, 0)
# Lets the app tell day from night on a cached response.
UPCOMING_DAY_COUNT = 3


@dataclass(frozen=True)
class ServiceHours:
    opens_at: datetime
    closes_at: datetime


def get_service_hours(day: date) -> ServiceHours:
    if day.weekday() == SUNDAY or is_public_holiday(day):
        opening_time = SUNDAY_OPENING_TIME
    elif day.weekday() == SATURDAY:
        opening_time = SATURDAY_OPENING_TIME
    else:
        opening_time = WEEKDAY_OPENING_TIME
    return ServiceHours(
        build_santiago_time(day, opening_time), build_santiago_time(day, CLOSING_TIME)
    )


def list_upcoming_service_hours(now: datetime) -> list[ServiceHours]:
    """Start with the period that contains `now`, or with the next one at night."""
    first_day = timezone.localdate(now)
    if now >= get_service_hours(first_day).closes_at:
        first_day += timedelta(days=1)
    return [
        get_service_hours(first_day + timedelta(days=offset))
        for offset in range(UPCOMING_DAY_COUNT)
    ]
