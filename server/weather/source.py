from collections.abc import Sequence
from datetime import timedelta

from django.conf import settings

from communes.catalog import Commune
from sources.http import fetch_body
from sources.registry import Provider, register_source
from weather.forecast import Forecast
from weather.parser import parse_forecasts
from weather.selectors import get_stalest_communes
from weather.services import store_forecasts

# Open-Meteo charges a tenth of a call per variable and location. These values renew every
# commune in 110 minutes for 7,834 of the 10,000 free daily calls.
REFRESH_INTERVAL = timedelta(minutes=10)
BATCH_SIZE = 32
VARIABLES = {
    "current": ["temperature_2m", "weather_code"],
    "hourly": [
        "temperature_2m",
        "weather_code",
        "precipitation",
        "precipitation_probability",
        "wind_speed_10m",
        "wind_gusts_10m",
    ],
    "daily": [
        "weather_code",
        "temperature_2m_max",
        "temperature_2m_min",
        "precipitation_sum",
        "precipitation_probability_max",
        "wind_gusts_10m_max",
        "sunrise",
        "sunset",
        "uv_index_max",
    ],
}
# The app shows five days, also between midnight and the next refresh.
DAY_COUNT = 6


def fetch_forecasts(communes: Sequence[Commune]) -> dict[str, Forecast]:
    query: dict[str, str | int] = {
        "latitude": ",".join(str(commune.position.lat) for commune in communes),
        "longitude": ",".join(str(commune.position.lng) for commune in communes),
        "timezone": ",".join(commune.time_zone.key for commune in communes),
        "forecast_days": DAY_COUNT,
        **{block: ",".join(names) for block, names in VARIABLES.items()},
    }
    if settings.OPEN_METEO_API_KEY:
        query["apikey"] = settings.OPEN_METEO_API_KEY
    body = fetch_body("open_meteo", "/v1/forecast", query=query, timeout_seconds=30)
    return parse_forecasts(body, [commune.code for commune in communes])


WEATHER_SOURCE = register_source(
    "weather",
    Provider(
        key="open_meteo",
        name="Open-Meteo",
        credit="Weather data by Open-Meteo.com (CC BY 4.0)",
        url="https://open-meteo.com/",
        interval=REFRESH_INTERVAL,
        fetch=lambda: fetch_forecasts(get_stalest_communes(limit=BATCH_SIZE)),
        store=store_forecasts,
    ),
)
