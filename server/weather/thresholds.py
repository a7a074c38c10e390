"""Derives alerts from a forecast. Every threshold is inclusive, and a null value is no alert."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum

from weather.forecast import Day, Hour
from weather.models import AlertType

ONE_HOUR = timedelta(hours=1)
ONE_DAY = timedelta(days=1)


class Severity(StrEnum):
    MODERATE = "moderate"
    SEVERE = "severe"


@dataclass(frozen=True, kw_only=True)
class Alert:
    type: AlertType
    severity: Severity
    date: date
    # The day's extreme in mm, km/h or °C, or its WMO code for a storm.
    value: float
    starts_at: datetime
    ends_at: datetime


@dataclass(frozen=True, kw_only=True)
class Rule:
    # The field of Day that raises the alert.
    day_field: str
    threshold: float
    severe_threshold: float
    # The field of Hour that gives the alert's start and end.
    hour_field: str
    hour_threshold: float
    describes_preceding_hour: bool = False
    is_lower_bound: bool = False

    def is_reached(self, value: float | None, threshold: float) -> bool:
        if value is None:
            return False
        return value <= threshold if self.is_lower_bound else value >= threshold


RULES = {
    AlertType.STORM: Rule(
        day_field="weather_code",
        threshold=95,
        severe_threshold=97,
        hour_field="weather_code",
        hour_threshold=95,
    ),
    AlertType.RAIN: Rule(
        day_field="rain_mm",
        threshold=30,
        severe_threshold=60,
        hour_field="rain_mm",
        hour_threshold=0.5,
        describes_preceding_hour=True,
    ),
    AlertType.WIND: Rule(
        day_field="gust_kmh",
        threshold=70,
        severe_threshold=100,
        hour_field="gust_kmh",
        hour_threshold=70,
        describes_preceding_hour=True,
    ),
    AlertType.HEAT: Rule(
        day_field="max_c", threshold=34, severe_threshold=38, hour_field="temp_c", hour_threshold=34
    ),
    AlertType.COLD: Rule(
        day_field="min_c",
        threshold=-2,
        severe_threshold=-8,
        hour_field="temp_c",
        hour_threshold=-2,
        is_lower_bound=True,
    ),
}


def derive_alerts(day: Day, hours: list[Hour]) -> list[Alert]:
    alerts = []
    for alert_type, rule in RULES.items():
        value = getattr(day, rule.day_field)
        if not rule.is_reached(value, rule.threshold):
            continue
        is_severe = rule.is_reached(value, rule.severe_threshold)
        starts_at, ends_at = _find_period(rule, day, hours)
        alerts.append(
            Alert(
                type=alert_type,
                severity=Severity.SEVERE if is_severe else Severity.MODERATE,
                date=day.date,
                value=value,
                starts_at=starts_at,
                ends_at=ends_at,
            )
        )
    return alerts


def _find_period(rule: Rule, day: Day, hours: list[Hour]) -> tuple[datetime, datetime]:
    """Return the span of the hours that meet `rule`, or the whole day when none is known."""
    day_end = day.starts_at + ONE_DAY
    times = [
        hour.time
        for hour in hours
        if day.starts_at <= hour.time < day_end
        and rule.is_reached(getattr(hour, rule.hour_field), rule.hour_threshold)
    ]
    if not times:
        return day.starts_at, day_end
    if rule.describes_preceding_hour:
        # The value at midnight counts toward this day, so its hour is the day's first.
        times = [max(time - ONE_HOUR, day.starts_at) for time in times]
    return min(times), max(times) + ONE_HOUR
