import pytest

from weather.tests.factories import DAILY_DEFAULTS, build_location, parse_location
from weather.thresholds import derive_alerts


def derive_todays_alerts(**options):
    forecast = parse_location(build_location(**options))
    return derive_alerts(forecast.days[0], forecast.hours)


@pytest.mark.parametrize(
    ("variable", "value", "expected_type"),
    [
        ("wind_gusts_10m_max", 70, "wind"),
        ("precipitation_sum", 30, "rain"),
        ("temperature_2m_max", 34, "heat"),
        ("temperature_2m_min", -2, "cold"),
        ("weather_code", 95, "storm"),
        ("weather_code", 98, "storm"),
        ("weather_code", 99, "storm"),
    ],
)
def test_value_at_the_threshold_is_an_alert(variable, value, expected_type):
    assert [alert.type for alert in derive_todays_alerts(daily={variable: value})] == [
        expected_type
    ]


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("wind_gusts_10m_max", 69.9),
        ("precipitation_sum", 29.9),
        ("temperature_2m_max", 33.9),
        ("temperature_2m_min", -1.9),
        ("weather_code", 86),
    ],
)
def test_value_short_of_the_threshold_is_no_alert(variable, value):
    assert derive_todays_alerts(daily={variable: value}) == []


def test_null_values_are_no_alert():
    assert derive_todays_alerts(daily=dict.fromkeys(DAILY_DEFAULTS)) == []


@pytest.mark.parametrize(("min_c", "expected"), [(-7.9, "moderate"), (-8, "severe")])
def test_severity_follows_the_value(min_c, expected):
    [alert] = derive_todays_alerts(daily={"temperature_2m_min": min_c})

    assert alert.severity == expected


def test_gust_period_starts_an_hour_before_its_first_value():
    [alert] = derive_todays_alerts(
        daily={"wind_gusts_10m_max": 80}, hourly={"wind_gusts_10m": {15: 75, 18: 80}}
    )

    assert (alert.starts_at.hour, alert.ends_at.hour) == (14, 18)


def test_gust_at_midnight_has_a_period_of_an_hour():
    [alert] = derive_todays_alerts(
        daily={"wind_gusts_10m_max": 80}, hourly={"wind_gusts_10m": {0: 80}}
    )

    assert (alert.starts_at.hour, alert.ends_at.hour) == (0, 1)


def test_heat_period_includes_its_last_hour():
    [alert] = derive_todays_alerts(
        daily={"temperature_2m_max": 35}, hourly={"temperature_2m": {15: 34, 17: 35}}
    )

    assert (alert.starts_at.hour, alert.ends_at.hour) == (15, 18)


def test_alert_without_a_matching_hour_covers_the_day():
    [alert] = derive_todays_alerts(daily={"temperature_2m_max": 34})

    assert (alert.starts_at.isoformat(), alert.ends_at.isoformat()) == (
        "2026-07-14T00:00:00-04:00",
        "2026-07-15T00:00:00-04:00",
    )
