"""Formats values for users, in the language of `translation.override`."""

from datetime import date, datetime, tzinfo
from decimal import Decimal

from babel import dates, numbers
from django.utils import translation

LOCALES = {"es": "es_CL", "en": "en_US"}
DATE_PATTERNS = {"es": "d 'de' MMMM", "en": "MMMM d"}


def format_number(value: float | Decimal, *, decimal_count: int = 0) -> str:
    """Return `1.254,5` or `1,254.5`."""
    pattern = f"#,##0.{'0' * decimal_count}".rstrip(".")
    # Adding zero turns a negative zero into zero.
    rounded_value = round(float(value), decimal_count) + 0
    return numbers.format_decimal(rounded_value, pattern, LOCALES[_get_language()])


def format_pesos(value: float | Decimal, *, decimal_count: int = 0) -> str:
    """Return `$1.254` or `CLP 1,254`."""
    amount = format_number(value, decimal_count=decimal_count)
    return f"${amount}" if _get_language() == "es" else f"CLP {amount}"


def format_time(instant: datetime, time_zone: tzinfo) -> str:
    return f"{instant.astimezone(time_zone):%H:%M}"


def format_date(day: date) -> str:
    """Return `14 de julio` or `July 14`."""
    language = _get_language()
    return dates.format_date(day, DATE_PATTERNS[language], LOCALES[language])


def _get_language() -> str:
    return translation.get_language() or "en"
