"""Parses the response of Open-Meteo's forecast endpoint."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, timedelta, timezone
from typing import Any

from sources.errors import ParseError
from sources.parsing import parse_json, parse_number, parse_rows, validate_year
from weather.forecast import Day, Forecast, Hour

# Alerts and the hourly strip need no more than the first three days.
MAX_HOUR_COUNT = 72

# Plausible ranges.
TEMPERATURE_C = (-60, 55)
SPEED_KMH = (0, 350)
PRECIPITATION_MM = (0, 700)
PERCENTAGE = (0, 100)
WEATHER_CODE = (0, 99)
UV_INDEX = (0, 30)

Row = dict[str, Any]


def parse_forecasts(body: bytes, keys: Sequence[str]) -> dict[str, Forecast]:
    """Return the valid forecasts. `keys` names the locations, in the order of the request."""
    document = parse_json(body)
    # A request for one location returns an object instead of an array.
    locations = document if isinstance(document, list) else [document]
    if len(locations) != len(keys):
        raise ParseError(f"expected {len(keys)} locations, got {len(locations)}")

    pairs = list(zip(keys, locations, strict=True))
    return dict(parse_rows(pairs, lambda pair: (pair[0], _parse_location(pair[1]))))


def _parse_location(location: Row) -> Forecast:
    # One offset applies to every timestamp, also after a daylight saving change.
    zone = timezone(timedelta(seconds=location["utc_offset_seconds"]))
    hour_rows = _transpose(location["hourly"])[:MAX_HOUR_COUNT]
    hours = parse_rows(hour_rows, lambda row: _parse_hour(row, zone))
    days = parse_rows(_transpose(location.get("daily", {})), lambda row: _parse_day(row, zone))
    if all(hour.temp_c is None for hour in hours):
        raise ParseError("every hourly temperature_2m is null")

    if "current" in location:
        current = _parse_hour(location["current"], zone)
        hours = [_apply_current_values(hour, current) for hour in hours]
    return Forecast(hours=hours, days=days)


def _apply_current_values(hour: Hour, current: Hour) -> Hour:
    """`current` has a 15-minute resolution, so it is more recent than the hour that holds it."""
    if hour.time != current.time.replace(minute=0):
        return hour
    return replace(
        hour,
        temp_c=hour.temp_c if current.temp_c is None else current.temp_c,
        weather_code=hour.weather_code if current.weather_code is None else current.weather_code,
    )


def _transpose(columns: dict[str, list[Any]]) -> list[Row]:
    return [dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True)]


def _parse_hour(row: Row, zone: timezone) -> Hour:
    return Hour(
        time=_parse_time(row["time"], zone),
        temp_c=_read_float(row, "temperature_2m", TEMPERATURE_C),
        weather_code=_read_integer(row, "weather_code", WEATHER_CODE),
        wind_kmh=_read_float(row, "wind_speed_10m", SPEED_KMH),
        rain_prob=_read_integer(row, "precipitation_probability", PERCENTAGE),
        rain_mm=_read_float(row, "precipitation", PRECIPITATION_MM),
        gust_kmh=_read_float(row, "wind_gusts_10m", SPEED_KMH),
    )


def _parse_day(row: Row, zone: timezone) -> Day:
    return Day(
        date=date.fromisoformat(row["time"]),
        starts_at=_parse_time(row["time"], zone),
        weather_code=_read_integer(row, "weather_code", WEATHER_CODE),
        min_c=_read_float(row, "temperature_2m_min", TEMPERATURE_C),
        max_c=_read_float(row, "temperature_2m_max", TEMPERATURE_C),
        rain_prob=_read_integer(row, "precipitation_probability_max", PERCENTAGE),
        rain_mm=_read_float(row, "precipitation_sum", PRECIPITATION_MM),
        gust_kmh=_read_float(row, "wind_gusts_10m_max", SPEED_KMH),
        uv_index=_read_float(row, "uv_index_max", UV_INDEX),
        sunrise=_parse_time(row["sunrise"], zone) if row.get("sunrise") else None,
        sunset=_parse_time(row["sunset"], zone) if row.get("sunset") else None,
    )


def _parse_time(text: str, zone: timezone) -> datetime:
    return validate_year(datetime.fromisoformat(text).replace(tzinfo=zone))


def _read_float(row: Row, name: str, bounds: tuple[int, int]) -> float | None:
    if row.get(name) is None:
        return None
    return parse_number(row[name], name=name, minimum=bounds[0], maximum=bounds[1])


def _read_integer(row: Row, name: str, bounds: tuple[int, int]) -> int | None:
    value = _read_float(row, name, bounds)
    return None if value is None else round(value)
