"""Invents weather that suits a latitude and a season. Equal arguments give equal values."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from math import acos, cos, degrees, pi, radians, sin, tan

from core.geo import Position


@dataclass(frozen=True, kw_only=True)
class Conditions:
    temp_c: float
    weather_code: int
    rain_mm: float
    rain_prob: int
    wind_kmh: float
    gust_kmh: float


def compute_conditions(position: Position, local_time: datetime) -> Conditions:
    latitude = abs(position.lat)
    day_number = local_time.toordinal() + local_time.hour / 24
    # 1 in mid-January and -1 in mid-July.
    season = cos(2 * pi * (local_time.timetuple().tm_yday - 15) / 365)
    # Fronts travel north, are rare in the desert and reach further in winter.
    front = 0.7 * sin(day_number * 1.15 + latitude / 9 - 0.2) + 0.3 * sin(day_number * 3.7)
    climate_wetness = _clamp((latitude - 38 - 4 * season) / 16, -0.8, 0.3)
    cloud_cover = _clamp(0.45 + climate_wetness + 0.5 * front, 0, 1.2)
    rain_mm = round(max(0, cloud_cover - 0.72) * 2.4, 1)

    mean_c = 19 - 0.36 * max(0, latitude - 20) + season * (6.5 - abs(latitude - 35) / 7)
    amplitude_c = (7.5 - abs(latitude - 33) / 6) * (1 - 0.55 * cloud_cover)
    mean_c += 1.5 + sin(position.lng * 5) + 1.4 * sin(day_number * 0.8 + latitude)
    temp_c = mean_c + amplitude_c * _compute_daily_cycle(local_time)
    wind_kmh = 7 + 0.8 * max(0, latitude - 38) + 9 * cloud_cover
    wind_kmh += 4 * _compute_daily_cycle(local_time)
    return Conditions(
        temp_c=round(temp_c, 1),
        weather_code=_select_weather_code(cloud_cover, rain_mm, temp_c),
        rain_mm=rain_mm,
        rain_prob=5 * round(20 * _clamp((cloud_cover - 0.4) * 1.8, 0, 1)),
        wind_kmh=round(wind_kmh, 1),
        gust_kmh=round(wind_kmh * 1.8, 1),
    )


def compute_sun_times(position: Position, day: date) -> tuple[datetime, datetime]:
    """Return sunrise and sunset, to within about a quarter of an hour."""
    cosine = -tan(radians(position.lat)) * tan(radians(_compute_declination(day))) - 0.018
    half_day = timedelta(hours=degrees(acos(_clamp(cosine, -1, 1))) / 15)
    noon = datetime.combine(day, time(12), UTC) - timedelta(hours=position.lng / 15)
    return noon - half_day, noon + half_day


def compute_uv_index(position: Position, day: date) -> float:
    noon_zenith = radians(position.lat - _compute_declination(day))
    return round(12.5 * float(max(0, cos(noon_zenith)) ** 2.4), 1)


def _compute_declination(day: date) -> float:
    return -23.44 * cos(2 * pi * (day.timetuple().tm_yday + 10) / 365)


def _compute_daily_cycle(local_time: datetime) -> float:
    """Return 1 at 16:00 and -1 at 04:00."""
    return cos(2 * pi * (local_time.hour + local_time.minute / 60 - 16) / 24)


def _select_weather_code(cloud_cover: float, rain_mm: float, temp_c: float) -> int:
    if rain_mm == 0:
        return min(3, int(cloud_cover / 0.18))
    if temp_c < 1:
        return 71
    return 51 if rain_mm < 0.3 else 61


def _clamp(value: float, minimum: float, maximum: float) -> float:
    return min(max(value, minimum), maximum)
