from datetime import timedelta

from communes.catalog import Commune
from movies.selectors import (
    find_oldest_fetch_time,
    get_cinemas,
    get_cities,
    get_listings,
    get_top_movies,
)
from movies.serializers import CinemaCitySerializer, MovieListingSerializer, MoviesTileSerializer
from movies.source import MOVIES_SOURCE, REFRESH_INTERVAL
from sources.partitions import get_partition_state
from sources.responses import SourceResponse, build_source_response, build_state_response
from sources.serializers import build_response_schema
from sources.status import SourceState, get_source_state
from sources.tiles import HomeTile

TILE_MOVIE_COUNT = 3
# A cinema that missed one refresh is unavailable.
MAX_LISTING_AGE = REFRESH_INTERVAL + timedelta(minutes=15)

MOVIES_SCHEMA = build_response_schema(
    "MoviesResponse", MovieListingSerializer(many=True, allow_null=True)
)
CITIES_SCHEMA = build_response_schema(
    "CinemaCitiesResponse", CinemaCitySerializer(many=True, allow_null=True)
)


def get_movies_state(commune: Commune) -> SourceState:
    """Return the source's state for the cinemas in the city of `commune`."""
    cinemas = get_cinemas(commune)
    if not cinemas:
        return get_source_state(MOVIES_SOURCE)
    fetched_at = find_oldest_fetch_time(cinemas)
    return get_partition_state(MOVIES_SOURCE, fetched_at=fetched_at, max_age=MAX_LISTING_AGE)


def build_movies_response(commune: Commune) -> SourceResponse:
    return build_state_response(
        get_movies_state(commune),
        lambda: MovieListingSerializer(get_listings(commune), many=True).data,
    )


def build_cities_response(commune: Commune) -> SourceResponse:
    return build_source_response(
        MOVIES_SOURCE, lambda: CinemaCitySerializer(get_cities(commune), many=True).data
    )


def build_tile_response(commune: Commune) -> SourceResponse:
    cities = get_cities(commune)
    if not cities:
        return build_source_response(MOVIES_SOURCE, lambda: None)
    city = cities[0]
    tile = {"city": city, "movies": get_top_movies(city.commune, limit=TILE_MOVIE_COUNT)}
    return build_state_response(
        get_movies_state(city.commune), lambda: MoviesTileSerializer(tile).data
    )


HOME_TILE = HomeTile(
    name="movies",
    schema=build_response_schema("MoviesTileResponse", MoviesTileSerializer(allow_null=True)),
    tags=(MOVIES_SOURCE.name,),
    build_response=lambda commune, language: build_tile_response(commune),
    build_cache_key=lambda commune, language: commune.code,
)
