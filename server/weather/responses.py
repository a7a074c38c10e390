from communes.catalog import Commune
from sources.partitions import get_partition_state
from sources.responses import SourceResponse, build_state_response
from sources.serializers import build_response_schema
from sources.status import SourceState
from sources.tiles import HomeTile
from weather.selectors import MAX_FORECAST_AGE, Snapshot, find_snapshot
from weather.serializers import WeatherSnapshotSerializer
from weather.source import WEATHER_SOURCE

WEATHER_SCHEMA = build_response_schema(
    "WeatherResponse", WeatherSnapshotSerializer(allow_null=True)
)


def get_weather_state(snapshot: Snapshot | None) -> SourceState:
    """Return the source's state for the commune of `snapshot`."""
    fetched_at = snapshot.fetched_at if snapshot else None
    return get_partition_state(WEATHER_SOURCE, fetched_at=fetched_at, max_age=MAX_FORECAST_AGE)


def build_weather_response(commune: Commune) -> SourceResponse:
    snapshot = find_snapshot(commune)
    return build_state_response(
        get_weather_state(snapshot), lambda: WeatherSnapshotSerializer(snapshot).data
    )


HOME_TILE = HomeTile(
    name="weather",
    schema=WEATHER_SCHEMA,
    tags=(WEATHER_SOURCE.name,),
    build_response=lambda commune, language: build_weather_response(commune),
    build_cache_key=lambda commune, language: commune.code,
)
