"""No capture matches the production request, so a test adds the block that its capture lacks."""

import json
from datetime import UTC, datetime

import pytest

from weather.parser import parse_forecasts
from weather.tests.factories import build_location, parse_location


@pytest.fixture
def read_capture(samples_directory):
    return lambda name: json.loads((samples_directory / "weather" / name).read_bytes())


def test_real_daily_values_parse(read_capture):
    day = parse_location(read_capture("forecast_all_variables_20261003.json")).days[1]

    assert (day.min_c, day.max_c, day.rain_prob, day.rain_mm) == (10.8, 20.2, 8, 0)
    assert (day.weather_code, day.gust_kmh, day.uv_index) == (45, 14.8, 3.2)
    assert day.sunrise == datetime(2026, 10, 4, 5, 38, tzinfo=UTC)


def test_real_hourly_values_parse(read_capture):
    hour = parse_location(read_capture("forecast_all_variables_20261003.json")).hours[1]

    assert (hour.temp_c, hour.weather_code, hour.wind_kmh, hour.gust_kmh) == (11.2, 1, 8.3, 14)


def test_real_nulls_stay_null(read_capture):
    location = read_capture("forecast_null_values_20261003.json")
    location["hourly"] = build_location()["hourly"]

    assert [day.max_c for day in parse_location(location).days] == [18.3, None]


def test_real_sunrise_keeps_its_offset_after_a_daylight_saving_change(read_capture):
    location = read_capture("forecast_dst_change_20260305.json")
    # The capture is in Fahrenheit, which is implausible as Celsius.
    del location["daily"]["temperature_2m_max"], location["daily"]["temperature_2m_min"]

    assert parse_location(location).days[5].sunrise == datetime(2026, 3, 9, 11, 39, tzinfo=UTC)


def test_real_array_is_matched_by_index(read_capture):
    locations = read_capture("forecast_multi_location_20260722.json")
    for location in locations:
        location["daily"] = build_location()["daily"]
        location["hourly"]["temperature_2m"] = location["hourly"]["apparent_temperature"]

    forecasts = parse_forecasts(json.dumps(locations).encode(), ["first", "second"])

    assert [forecast.hours[0].gust_kmh for forecast in forecasts.values()] == [12.6, 33.5]
