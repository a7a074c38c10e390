from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from communes.serializers import CommuneQuerySerializer
from core.requests import validate_query
from core.response_cache import get_cached_response
from core.serializers import ErrorSerializer
from core.views import PublicView
from movies.responses import (
    CITIES_SCHEMA,
    MOVIES_SCHEMA,
    build_cities_response,
    build_movies_response,
)
from movies.source import MOVIES_SOURCE


class MoviesView(PublicView):
    @extend_schema(
        parameters=[CommuneQuerySerializer], responses={200: MOVIES_SCHEMA, 400: ErrorSerializer}
    )
    def get(self, request: Request) -> HttpResponse:
        commune = validate_query(request, CommuneQuerySerializer)["commune"]
        return get_cached_response(
            request,
            key=f"movies:{commune.code}",
            tags=[MOVIES_SOURCE.name],
            build_body=lambda: build_movies_response(commune),
        )


class CinemaCitiesView(PublicView):
    @extend_schema(
        parameters=[CommuneQuerySerializer], responses={200: CITIES_SCHEMA, 400: ErrorSerializer}
    )
    def get(self, request: Request) -> HttpResponse:
        commune = validate_query(request, CommuneQuerySerializer)["commune"]
        return get_cached_response(
            request,
            key=f"cinema-cities:{commune.code}",
            tags=[MOVIES_SOURCE.name],
            build_body=lambda: build_cities_response(commune),
        )
