"""Stand-in for Open-Meteo's forecast endpoint."""

from dataclasses import replace
from datetime import date, datetime, time, timedelta
from datetime import timezone as fixed_zone
from typing import Any
from zoneinfo import ZoneInfo

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone

from core.geo import Position
from dev.upstream.climate import (
    Conditions,
    compute_conditions,
    compute_sun_times,
    compute_uv_index,
)

TIME_FORMAT = "%Y-%m-%dT%H:%M"
# The values that raise each type of alert when they last for FORCED_HOURS.
FORCED_VALUES: dict[str, dict[str, Any]] = {
    "storm": {"weather_code": 95, "rain_mm": 1.0, "rain_prob": 90},
    "rain": {"weather_code": 65, "rain_mm": 2.3, "rain_prob": 95},
    "wind": {"wind_kmh": 52.0, "gust_kmh": 86.0},
    "heat": {"weather_code": 0, "temp_c": 36.0, "rain_mm": 0.0, "rain_prob": 0},
    "cold": {"weather_code": 0, "temp_c": -4.0, "rain_mm": 0.0, "rain_prob": 0},
}
FORCED_HOURS = range(7, 22)

# The alert type by position and date.
forced_alerts: dict[Position, dict[date, str]] = {}


def get_conditions(position: Position, local_time: datetime) -> Conditions:
    conditions = compute_conditions(position, local_time)
    alert_type = forced_alerts.get(position, {}).get(local_time.date())
    if alert_type and local_time.hour in FORCED_HOURS:
        return replace(conditions, **FORCED_VALUES[alert_type])
    return conditions


def build_hour(local_time: datetime, conditions: Conditions) -> dict[str, Any]:
    return {
        "time": local_time.strftime(TIME_FORMAT),
        "temperature_2m": conditions.temp_c,
        "weather_code": conditions.weather_code,
        "precipitation": conditions.rain_mm,
        "precipitation_probability": conditions.rain_prob,
        "wind_speed_10m": conditions.wind_kmh,
        "wind_gusts_10m": conditions.gust_kmh,
    }


def build_day(position: Position, midnight: datetime, hours: list[Conditions]) -> dict[str, Any]:
    sunrise, sunset = compute_sun_times(position, midnight.date())
    return {
        "time": midnight.date().isoformat(),
        "weather_code": max(hour.weather_code for hour in hours),
        "temperature_2m_max": max(hour.temp_c for hour in hours),
        "temperature_2m_min": min(hour.temp_c for hour in hours),
        "precipitation_sum": round(sum(hour.rain_mm for hour in hours), 1),
        "precipitation_probability_max": max(hour.rain_prob for hour in hours),
        "wind_gusts_10m_max": max(hour.gust_kmh for hour in hours),
        "sunrise": sunrise.astimezone(midnight.tzinfo).strftime(TIME_FORMAT),
        "sunset": sunset.astimezone(midnight.tzinfo).strftime(TIME_FORMAT),
        "uv_index_max": compute_uv_index(position, midnight.date()),
    }


def build_columns(rows: list[dict[str, Any]]) -> dict[str, list[Any]]:
    return {name: [row[name] for row in rows] for name in rows[0]}


def build_location(position: Position, zone_name: str, day_count: int) -> dict[str, Any]:
    now = timezone.localtime(timezone=ZoneInfo(zone_name))
    offset = now.utcoffset() or timedelta()
    midnight = datetime.combine(now.date(), time.min, fixed_zone(offset))
    times = [midnight + timedelta(hours=index) for index in range(24 * day_count)]
    hours = [get_conditions(position, local_time) for local_time in times]
    days = [
        build_day(position, times[index], hours[index : index + 24])
        for index in range(0, len(times), 24)
    ]
    current_time = now.replace(minute=now.minute // 15 * 15)
    current = get_conditions(position, current_time)
    return {
        "latitude": round(position.lat * 8) / 8,
        "longitude": round(position.lng * 8) / 8,
        "utc_offset_seconds": int(offset.total_seconds()),
        "timezone": zone_name,
        "current": {
            "time": current_time.strftime(TIME_FORMAT),
            "interval": 900,
            "temperature_2m": current.temp_c,
            "weather_code": current.weather_code,
        },
        "hourly": build_columns(list(map(build_hour, times, hours))),
        "daily": build_columns(days),
    }


def serve_forecast(request: HttpRequest) -> JsonResponse:
    columns = [request.GET[name].split(",") for name in ("latitude", "longitude", "timezone")]
    day_count = int(request.GET.get("forecast_days", 7))
    locations = [
        build_location(Position(float(lat), float(lng)), zone_name, day_count)
        for lat, lng, zone_name in zip(*columns, strict=True)
    ]
    return JsonResponse(locations if len(locations) > 1 else locations[0], safe=False)


urlpatterns = [path("open_meteo/v1/forecast", serve_forecast)]
