from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from indicators.models import IndicatorCode, IndicatorValue

HISTORY_LENGTH = 30
# The dollar has no value on weekends and holidays, and the UTM is dated the 1st of its month.
MAX_AGES = {
    IndicatorCode.UF: timedelta(days=2),
    IndicatorCode.DOLLAR: timedelta(days=7),
    IndicatorCode.UTM: timedelta(days=31),
}


@dataclass(frozen=True)
class Indicator:
    code: IndicatorCode
    latest: IndicatorValue
    # The preceding entry, which is not always the preceding day.
    previous: IndicatorValue | None
    # Oldest first, ending with `latest`.
    history: list[IndicatorValue]
    is_stale: bool


def get_indicators() -> list[Indicator]:
    return [indicator for code in IndicatorCode if (indicator := find_indicator(code))]


def find_indicator(code: IndicatorCode) -> Indicator | None:
    today = timezone.localdate()
    # Providers can publish values for future dates.
    values = list(
        IndicatorValue.objects.filter(code=code, date__lte=today).order_by("-date")[:HISTORY_LENGTH]
    )
    if not values:
        return None
    return Indicator(
        code=code,
        latest=values[0],
        previous=values[1] if len(values) > 1 else None,
        history=values[::-1],
        is_stale=today - values[0].date > MAX_AGES[code],
    )
