import json
from datetime import UTC, datetime

import pytest

from sources.errors import ParseError
from weather.parser import parse_forecasts
from weather.tests.factories import build_location, parse_location


def parse_locations(locations, keys):
    return parse_forecasts(json.dumps(locations).encode(), keys)


def test_locations_are_matched_by_index():
    locations = [build_location(hourly={"temperature_2m": value}) for value in (5, 20)]

    forecasts = parse_locations(locations, ["south", "north"])

    assert forecasts["north"].hours[0].temp_c == 20


def test_single_location_is_an_object():
    assert list(parse_locations(build_location(), ["only"])) == ["only"]


def test_wrong_location_count_is_a_failure():
    with pytest.raises(ParseError, match="expected 3 locations"):
        parse_locations([build_location(), build_location()], ["a", "b", "c"])


def test_garbled_location_leaves_the_others():
    assert list(parse_locations([{"hourly": 1}, build_location()], ["a", "b"])) == ["b"]


def test_fixed_offset_applies_after_a_daylight_saving_change(time_machine):
    time_machine.move_to("2027-04-03T12:00:00-03:00")

    forecast = parse_location(build_location())

    assert forecast.days[2].sunrise == datetime(2027, 4, 5, 10, 45, tzinfo=UTC)


def test_null_value_stays_null():
    forecast = parse_location(build_location(daily={"precipitation_sum": None}))

    assert forecast.days[0].rain_mm is None


def test_current_temperature_replaces_that_of_its_hour():
    current = {"time": "2026-07-14T09:15", "temperature_2m": 13.4}

    forecast = parse_location(build_location(hourly={"temperature_2m": 12}, current=current))

    assert [hour.temp_c for hour in forecast.hours[8:11]] == [12, 13.4, 12]


def test_day_with_an_implausible_value_is_skipped():
    forecast = parse_location(build_location(daily={"temperature_2m_max": [17, 170, 17]}))

    assert [day.date.day for day in forecast.days] == [14, 16]


def test_location_without_any_temperature_is_a_failure():
    with pytest.raises(ParseError):
        parse_location(build_location(hourly={"temperature_2m": None}))


def test_columns_of_different_lengths_are_a_failure():
    location = build_location()
    location["hourly"]["temperature_2m"].pop(0)

    with pytest.raises(ParseError):
        parse_location(location)


@pytest.mark.parametrize(
    "body",
    [b"", b"[]", b"<html></html>", b'{"error": true}', b'{"hourly": {"ti Unexpected error'],
)
def test_unusable_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_forecasts(body, ["key"])
