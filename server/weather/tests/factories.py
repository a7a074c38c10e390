import json
from datetime import datetime, time, timedelta

from django.utils import timezone

from communes.catalog import get_commune
from weather.parser import parse_forecasts
from weather.services import store_forecasts

DAY_COUNT = 3
HOURLY_DEFAULTS = {
    "temperature_2m": 12,
    "weather_code": 2,
    "precipitation": 0,
    "precipitation_probability": 10,
    "wind_speed_10m": 8,
    "wind_gusts_10m": 15,
}
DAILY_DEFAULTS = {
    "weather_code": 2,
    "temperature_2m_min": 6,
    "temperature_2m_max": 17,
    "precipitation_sum": 0,
    "precipitation_probability_max": 10,
    "wind_gusts_10m_max": 20,
    "uv_index_max": 3,
}


def build_columns(times, defaults, overrides):
    """An override is one value for every entry, a list of the first values, or values by index."""
    columns = {"time": times} | {name: [value] * len(times) for name, value in defaults.items()}
    for name, override in (overrides or {}).items():
        if isinstance(override, list):
            override = dict(enumerate(override))
        elif not isinstance(override, dict):
            override = dict.fromkeys(range(len(times)), override)
        columns[name] = [override.get(index, value) for index, value in enumerate(columns[name])]
    return columns


def build_location(commune_code="13120", *, hourly=None, daily=None, **fields):
    """Build one location of a provider response that starts today."""
    now = timezone.localtime(timezone=get_commune(commune_code).time_zone)
    midnight = datetime.combine(now.date(), time.min)
    hours = [f"{midnight + timedelta(hours=n):%Y-%m-%dT%H:%M}" for n in range(24 * DAY_COUNT)]
    dates = [hour[:10] for hour in hours[::24]]
    return {
        "utc_offset_seconds": now.utcoffset().total_seconds(),
        "hourly": build_columns(hours, HOURLY_DEFAULTS, hourly),
        "daily": build_columns(dates, DAILY_DEFAULTS, daily)
        | {
            "sunrise": [f"{date}T07:45" for date in dates],
            "sunset": [f"{date}T17:50" for date in dates],
        },
        **fields,
    }


def parse_location(location):
    return parse_forecasts(json.dumps(location).encode(), ["key"])["key"]


def create_forecast(commune_code="13120", **options):
    store_forecasts({commune_code: parse_location(build_location(commune_code, **options))})


def stub_provider(upstream):
    """Answer each forecast request with mild weather for all of its locations."""

    def build_response(request):
        location_count = len(str(request.params["latitude"]).split(","))
        return 200, {}, json.dumps([build_location()] * location_count)

    upstream.add_callback("GET", "https://open-meteo.test/v1/forecast", build_response)
