"""A forecast for one location. A weather value is None where the provider has none."""

from dataclasses import dataclass
from datetime import date, datetime


@dataclass(frozen=True, kw_only=True)
class Hour:
    time: datetime
    temp_c: float | None
    weather_code: int | None
    wind_kmh: float | None
    # These three describe the hour that ends at `time`.
    rain_prob: int | None
    rain_mm: float | None
    gust_kmh: float | None


@dataclass(frozen=True, kw_only=True)
class Day:
    date: date
    # Midnight at the response's fixed offset, which ignores a daylight saving change.
    starts_at: datetime
    weather_code: int | None
    min_c: float | None
    max_c: float | None
    rain_prob: int | None
    rain_mm: float | None
    gust_kmh: float | None
    uv_index: float | None
    sunrise: datetime | None
    sunset: datetime | None


@dataclass(frozen=True, kw_only=True)
class Forecast:
    hours: list[Hour]
    days: list[Day]
