from indicators.models import IndicatorValue
from indicators.parser import SeriesEntry


def store_entries(entries: list[SeriesEntry]) -> None:
    IndicatorValue.objects.bulk_create(
        [IndicatorValue(code=entry.code, date=entry.date, value=entry.value) for entry in entries],
        update_conflicts=True,
        unique_fields=["code", "date"],
        update_fields=["value"],
    )
