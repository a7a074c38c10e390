from django.utils import translation
from drf_spectacular.utils import inline_serializer
from rest_framework.exceptions import NotFound

from earthquakes.selectors import find_earthquake, get_recent_earthquakes, get_strong_earthquakes
from earthquakes.serializers import EarthquakeSerializer
from earthquakes.source import EARTHQUAKES_SOURCE
from sources.responses import SourceResponse, build_source_response
from sources.serializers import SourceStateSerializer, build_response_schema
from sources.tiles import HomeTile

EARTHQUAKES_SCHEMA = inline_serializer(
    "EarthquakesResponse",
    {
        "data": EarthquakeSerializer(many=True, allow_null=True),
        "source": SourceStateSerializer(),
        "strong_earthquakes": EarthquakeSerializer(
            many=True, help_text="Magnitude 6 or more in the last 12 hours, newest first."
        ),
    },
)
EARTHQUAKE_SCHEMA = build_response_schema(
    "EarthquakeResponse", EarthquakeSerializer(allow_null=True)
)


def build_earthquakes_response(language: str) -> SourceResponse:
    with translation.override(language):
        response = build_source_response(
            EARTHQUAKES_SOURCE,
            lambda: EarthquakeSerializer(get_recent_earthquakes(), many=True).data,
        )
        strong_earthquakes = EarthquakeSerializer(get_strong_earthquakes(), many=True).data
    return {**response, "strong_earthquakes": strong_earthquakes}


def build_earthquake_response(earthquake_id: str, language: str) -> SourceResponse:
    earthquake = find_earthquake(earthquake_id)
    if earthquake is None:
        raise NotFound("No earthquake has this id.")
    with translation.override(language):
        return build_source_response(
            EARTHQUAKES_SOURCE, lambda: EarthquakeSerializer(earthquake).data
        )


HOME_TILE = HomeTile(
    name="earthquakes",
    schema=EARTHQUAKES_SCHEMA,
    tags=(EARTHQUAKES_SOURCE.name,),
    build_response=lambda commune, language: build_earthquakes_response(language),
    build_cache_key=lambda commune, language: language,
)
