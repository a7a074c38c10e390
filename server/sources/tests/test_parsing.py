from datetime import UTC, datetime

import pytest

from sources.errors import ParseError
from sources.parsing import parse_epoch_milliseconds, parse_html_page, parse_position, parse_text


@pytest.mark.parametrize(
    ("value", "expected"),
    [(None, ""), (" Av.\r\n Grecia ", "Av. Grecia"), ("a\0\ud800b", "ab")],
    ids=["null", "whitespace", "characters that PostgreSQL rejects"],
)
def test_text_is_one_storable_line(value, expected):
    assert parse_text(value) == expected


def test_long_text_is_truncated():
    assert parse_text("abcdef", max_length=4) == "abc…"


def test_text_of_another_type_is_a_failure():
    with pytest.raises(ParseError):
        parse_text(["a"])


def test_position_accepts_spaces_and_a_decimal_comma():
    assert parse_position(" -33,45", "-70.6\r\n") == (-33.45, -70.6)


def test_position_outside_chile_is_none():
    assert parse_position("33.45", "70.6") is None


def test_timestamp_is_rounded_down_to_a_second():
    assert parse_epoch_milliseconds(1_767_225_600_900) == datetime(2026, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize("value", [1, -1, 1e30, "ayer"])
def test_implausible_timestamp_is_a_failure(value):
    with pytest.raises(ParseError):
        parse_epoch_milliseconds(value)


def test_truncated_page_is_a_failure():
    with pytest.raises(ParseError):
        parse_html_page(b"<html><body><table></table>")
