"""Formats lists, days and ages in the language of `translation.override`."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta, tzinfo
from textwrap import shorten

from babel.dates import format_date as format_pattern
from babel.dates import format_timedelta
from babel.lists import format_list
from django.utils import timezone
from django.utils.translation import get_language
from django.utils.translation import gettext as _

from core.formatting import format_date, format_time

MAX_QUOTE_LENGTH = 160


def join_items(items: Iterable[object]) -> str:
    return format_list([str(item) for item in items], locale=get_language())


def describe_day(day: date, today: date) -> str:
    """Return `mañana`, `el jueves` or `el 20 de julio`, for use inside a sentence."""
    offset = (day - today).days
    relative_names = {-1: _("yesterday"), 0: _("today"), 1: _("tomorrow")}
    if offset in relative_names:
        return relative_names[offset]
    is_near = 0 < offset < 7
    name = format_pattern(day, "EEEE", locale=get_language()) if is_near else format_date(day)
    return _("on %(day)s") % {"day": name}


def describe_instant(instant: datetime, time_zone: tzinfo) -> str:
    """Return `hoy a las 18:30`."""
    today = timezone.localdate(timezone=time_zone)
    return _("%(day)s at %(time)s") % {
        "day": describe_day(instant.astimezone(time_zone).date(), today),
        "time": format_time(instant, time_zone),
    }


def describe_age(instant: datetime) -> str:
    age = timezone.now() - instant
    if age < timedelta(minutes=2):
        return _("a moment ago")
    # With `threshold=2`, 90 minutes are not rounded to 2 hours.
    return format_timedelta(-age, threshold=2, add_direction=True, locale=get_language())


def shorten_quote(text: str) -> str:
    return shorten(text, MAX_QUOTE_LENGTH, placeholder="…").rstrip(".")
