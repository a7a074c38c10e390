"""Parses a series of mindicador.cl or findic.cl, which share one format."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from indicators.models import IndicatorCode
from sources.parsing import parse_json, parse_number, parse_rows

PLAUSIBLE_RANGES_CLP = {
    IndicatorCode.UF: (20_000, 150_000),
    IndicatorCode.DOLLAR: (400, 4_000),
    IndicatorCode.UTM: (35_000, 250_000),
}


@dataclass(frozen=True)
class SeriesEntry:
    code: IndicatorCode
    date: date
    value: Decimal


def parse_series(body: bytes, code: IndicatorCode) -> list[SeriesEntry]:
    """Return one entry per date, newest first."""
    entries = parse_rows(parse_json(body, "serie"), lambda row: _parse_entry(row, code))
    entries_by_date = {entry.date: entry for entry in entries}
    return sorted(entries_by_date.values(), key=lambda entry: entry.date, reverse=True)


def _parse_entry(row: Any, code: IndicatorCode) -> SeriesEntry:
    minimum, maximum = PLAUSIBLE_RANGES_CLP[code]
    value = parse_number(row["valor"], name="valor", minimum=minimum, maximum=maximum)
    # `fecha` is a calendar date encoded as a timestamp whose offset is sometimes wrong.
    return SeriesEntry(code, date.fromisoformat(row["fecha"][:10]), Decimal(str(value)))
