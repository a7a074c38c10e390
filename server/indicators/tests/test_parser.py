from datetime import date
from decimal import Decimal

import pytest

from indicators.models import IndicatorCode
from indicators.parser import parse_series
from indicators.tests.factories import build_series_body
from sources.errors import ParseError


@pytest.mark.parametrize(
    "timestamp", ["2026-07-14T04:00:00.000Z", "2026-07-14T03:00:00.000Z", "2026-07-14"]
)
def test_timestamp_is_read_as_a_calendar_date(timestamp):
    [entry] = parse_series(build_series_body((timestamp, 940.5)), IndicatorCode.DOLLAR)

    assert entry.date == date(2026, 7, 14)


def test_value_is_an_exact_decimal():
    [entry] = parse_series(build_series_body(("2026-07-14", 40123.45)), IndicatorCode.UF)

    assert entry.value == Decimal("40123.45")


def test_entries_are_sorted_newest_first():
    body = build_series_body(("2026-07-13", 940), ("2026-07-14", 941))

    assert [entry.date.day for entry in parse_series(body, IndicatorCode.DOLLAR)] == [14, 13]


def test_repeated_date_gives_one_entry():
    body = build_series_body(("2026-07-14", 940), ("2026-07-14", 940))

    assert len(parse_series(body, IndicatorCode.DOLLAR)) == 1


@pytest.mark.parametrize("value", [0, 94_050, None, "n/d", float("nan")])
def test_implausible_value_is_skipped(value):
    body = build_series_body(("2026-07-14", value), ("2026-07-13", 940))

    assert [entry.value for entry in parse_series(body, IndicatorCode.DOLLAR)] == [940]


@pytest.mark.parametrize("body", [b"", b"<html></html>", b'{"serie": [{"fe', b'{"serie": []}'])
def test_unusable_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_series(body, IndicatorCode.UF)
