"""Finds the days that a normalized question asks about."""

import re
from calendar import SATURDAY, SUNDAY
from datetime import date, timedelta

from assistant.understanding.matching import has_match

WEEKDAY_PATTERNS = [
    "lunes|monday",
    "martes|tuesday",
    "miercoles|wednesday",
    "jueves|thursday",
    "viernes|friday",
    "sabado|saturday",
    "domingo|sunday",
]
MONTH_PATTERNS = [
    "enero|january",
    "febrero|february",
    "marzo|march",
    "abril|april",
    "mayo|may(?! i)",
    "junio|june",
    "julio|july",
    "agosto|august",
    "septiembre|september",
    "octubre|october",
    "noviembre|november",
    "diciembre|december",
]
# Each match is removed before the next pattern applies, so longer expressions come first.
DAY_OFFSETS = {
    "pasado manana|day after tomorrow": 2,
    "anteayer|antes de ayer|antenoche|day before yesterday": -2,
    "ayer|anoche|yesterday|last night": -1,
    "hoy|today|tonight|esta (?:manana|tarde|noche)|this (?:morning|afternoon|evening)": 0,
    "manana|tomorrow": 1,
}
# "La mañana" is the morning, and Santo Domingo is a commune.
NOT_A_DAY_PATTERN = re.compile(r"\b(?:la manana|santo domingo)\b")
DAYS_PER_WEEK = 7


def find_days(text: str, today: date, *, is_past: bool = False) -> list[date]:
    """Return the named days in order. `is_past` resolves a weekday or date backwards."""
    text = NOT_A_DAY_PATTERN.sub("", text)
    if named_date := _find_date(text, today, is_past=is_past):
        return [named_date]

    offsets = set()
    for pattern, offset in DAY_OFFSETS.items():
        text, match_count = re.subn(rf"\b(?:{pattern})\b", "", text)
        if match_count:
            offsets.add(offset)
    weekdays = [index for index, name in enumerate(WEEKDAY_PATTERNS) if has_match(name, text)]
    if not weekdays and has_match("fin de semana|weekend", text):
        weekdays = [SUNDAY] if today.weekday() == SUNDAY else [SATURDAY, SUNDAY]

    if has_match("(?:proxima|otra) semana|semana que viene|next week", text):
        next_monday = DAYS_PER_WEEK - today.weekday()
        offsets.update(next_monday + weekday for weekday in weekdays or range(DAYS_PER_WEEK))
    else:
        direction = -1 if is_past else 1
        offsets.update(
            direction * (direction * (weekday - today.weekday()) % DAYS_PER_WEEK)
            for weekday in weekdays
        )
    return [today + timedelta(days=offset) for offset in sorted(offsets)]


def _find_date(text: str, today: date, *, is_past: bool) -> date | None:
    for month, name in enumerate(MONTH_PATTERNS, start=1):
        match = re.search(
            rf"\b(?:(\d\d?) (?:de )?(?:{name})|(?:{name}) (\d\d?)|(?:en|in) (?:{name}))\b",
            text,
        )
        if match:
            return _build_date(month, int(match[1] or match[2] or 1), today, is_past=is_past)
    return None


def _build_date(month: int, day: int, today: date, *, is_past: bool) -> date | None:
    year = today.year
    if is_past and month > today.month:
        year -= 1
    elif not is_past and month < today.month:
        year += 1
    try:
        return date(year, month, day)
    except ValueError:
        return None
