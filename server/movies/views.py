from django.http import HttpResponse
from rest_framework.request import Request

from communes.requests import extend_commune_schema, get_query_commune
from core.response_cache import get_cached_response
from core.views import PublicView
from movies.responses import (
    CITIES_SCHEMA,
    MOVIES_SCHEMA,
    build_cities_response,
    build_movies_response,
)
from movies.source import MOVIES_SOURCE


class MoviesView(PublicView):
    @extend_commune_schema(MOVIES_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        commune = get_query_commune(request)
        return get_cached_response(
            request,
            key=f"movies:{commune.code}",
            tags=[MOVIES_SOURCE.name],
            build_body=lambda: build_movies_response(commune),
        )


class CinemaCitiesView(PublicView):
    @extend_commune_schema(CITIES_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        commune = get_query_commune(request)
        return get_cached_response(
            request,
            key=f"cinema-cities:{commune.code}",
            tags=[MOVIES_SOURCE.name],
            build_body=lambda: build_cities_response(commune),
        )
