from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.requests import get_request_language
from core.response_cache import get_cached_response
from core.serializers import ErrorSerializer
from core.views import PublicView
from earthquakes.responses import (
    EARTHQUAKE_SCHEMA,
    EARTHQUAKES_SCHEMA,
    build_earthquake_response,
    build_earthquakes_response,
)
from earthquakes.source import EARTHQUAKES_SOURCE


class EarthquakeListView(PublicView):
    @extend_schema(operation_id="earthquakes_list", responses=EARTHQUAKES_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        language = get_request_language(request)
        return get_cached_response(
            request,
            key=f"earthquakes:{language}",
            tags=[EARTHQUAKES_SOURCE.name],
            build_body=lambda: build_earthquakes_response(language),
        )


class EarthquakeDetailView(PublicView):
    @extend_schema(responses={200: EARTHQUAKE_SCHEMA, 404: ErrorSerializer})
    def get(self, request: Request, id: str) -> HttpResponse:
        language = get_request_language(request)
        return get_cached_response(
            request,
            key=f"earthquake:{id}:{language}",
            tags=[EARTHQUAKES_SOURCE.name],
            build_body=lambda: build_earthquake_response(id, language),
        )
