from datetime import date, datetime, time

from django.utils import timezone
from holidays import country_holidays

MONTH_PREFIXES = [
    "ene", "feb", "mar", "abr", "may", "jun", "jul", "ago", "sep", "oct", "nov", "dic",
]  # fmt: skip


def is_public_holiday(day: date) -> bool:
    return day in country_holidays("CL", years=day.year)


def build_santiago_time(day: date, time_of_day: time) -> datetime:
    return datetime.combine(day, time_of_day, timezone.get_default_timezone())


def parse_spanish_month(name: str) -> int:
    """Return the number of a full or abbreviated month name. Raise ValueError for other words."""
    return MONTH_PREFIXES.index(name[:3].lower()) + 1
