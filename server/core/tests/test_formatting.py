from datetime import date

import pytest
from django.utils import translation

from core.formatting import format_date, format_number, format_pesos


@pytest.mark.parametrize(("language", "expected"), [("es", "$1.254,50"), ("en", "CLP 1,254.50")])
def test_pesos_follow_the_language(language, expected):
    with translation.override(language):
        assert format_pesos(1254.5, decimal_count=2) == expected


@pytest.mark.parametrize(("language", "expected"), [("es", "4 de julio"), ("en", "July 4")])
def test_date_follows_the_language(language, expected):
    with translation.override(language):
        assert format_date(date(2026, 7, 4)) == expected


def test_small_negative_number_has_no_sign():
    assert format_number(-0.3) == "0"
