from datetime import date
from decimal import Decimal

import pytest

from indicators.models import IndicatorCode
from indicators.parser import SeriesEntry, parse_series


@pytest.mark.parametrize(
    ("file_name", "code", "expected_date", "expected_value"),
    [
        ("mindicador_uf_20270102.json", "uf", date(2027, 1, 2), "41694.59"),
        ("mindicador_dolar_20270102.json", "dolar", date(2026, 12, 30), "1021.95"),
        ("mindicador_utm_20270102.json", "utm", date(2027, 1, 1), "73239"),
        ("mindicador_uf_year_2027_20270101.json", "uf", date(2027, 1, 2), "41694.59"),
        ("mindicador_dolar_year_2027_20270101.json", "dolar", date(2027, 1, 4), "1025.86"),
    ],
)
def test_real_series_parses(samples_directory, file_name, code, expected_date, expected_value):
    body = (samples_directory / "indicators" / file_name).read_bytes()

    entries = parse_series(body, IndicatorCode(code))

    assert SeriesEntry(code, expected_date, Decimal(expected_value)) in entries
