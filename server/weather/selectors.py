from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from itertools import pairwise

from django.utils import timezone

from communes.catalog import Commune, get_commune, get_communes
from weather.forecast import Day, Hour
from weather.models import CommuneForecast
from weather.thresholds import ONE_DAY, ONE_HOUR, Alert, derive_alerts

# Every commune is renewed within two hours; the rest is a margin for retries.
MAX_FORECAST_AGE = timedelta(hours=3)
# More than the 24 that the app shows, so that its cached copy stays useful offline.
HOUR_COUNT = 36


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    """A commune's forecast as seen from the present moment."""

    commune: Commune
    fetched_at: datetime
    is_stale: bool
    current: Hour | None
    today: Day | None
    tomorrow: Day | None
    # From the current hour. Here the rain and gust values describe the hour that starts at `time`.
    hours: list[Hour]
    # From today.
    days: list[Day]
    # The alerts of today and tomorrow that have not ended, earliest first.
    alerts: list[Alert]


def find_snapshot(commune: Commune) -> Snapshot | None:
    row = CommuneForecast.objects.filter(commune_code=commune.code).first()
    return _build_snapshot(row) if row else None


def get_current_snapshots(commune_codes: Iterable[str]) -> list[Snapshot]:
    """Return the snapshots of `commune_codes` that are not stale."""
    snapshots = map(_build_snapshot, CommuneForecast.objects.filter(pk__in=commune_codes))
    return [snapshot for snapshot in snapshots if not snapshot.is_stale]


def get_stalest_communes(*, limit: int) -> list[Commune]:
    """Return the communes without a forecast, most populous first, then the oldest forecasts."""
    fetch_times = dict(CommuneForecast.objects.values_list("commune_code", "fetched_at"))

    def compute_priority(commune: Commune) -> tuple[float, int]:
        fetched_at = fetch_times.get(commune.code)
        return fetched_at.timestamp() if fetched_at else 0, -commune.population

    return sorted(get_communes().values(), key=compute_priority)[:limit]


def _build_snapshot(row: CommuneForecast) -> Snapshot:
    commune = get_commune(row.commune_code)
    forecast = row.decode_forecast()
    now = timezone.now()
    today = timezone.localdate(now, commune.time_zone)
    days = {day.date: day for day in forecast.days if day.date >= today}
    hours = _align_hours([hour for hour in forecast.hours if hour.time + ONE_HOUR > now])
    alerts = [
        alert
        for day in days.values()
        if day.date <= today + ONE_DAY
        for alert in derive_alerts(day, forecast.hours)
        if alert.ends_at > now
    ]
    return Snapshot(
        commune=commune,
        fetched_at=row.fetched_at,
        is_stale=now - row.fetched_at > MAX_FORECAST_AGE,
        current=hours[0] if hours and hours[0].time <= now else None,
        today=days.get(today),
        tomorrow=days.get(today + ONE_DAY),
        hours=hours,
        days=list(days.values()),
        alerts=sorted(alerts, key=lambda alert: alert.starts_at),
    )


def _align_hours(hours: list[Hour]) -> list[Hour]:
    """Move the values that describe a preceding hour to the start of that hour."""
    return [
        replace(hour, rain_prob=later.rain_prob, rain_mm=later.rain_mm, gust_kmh=later.gust_kmh)
        for hour, later in pairwise(hours[: HOUR_COUNT + 1])
    ]
