from django.http import HttpResponse
from rest_framework.request import Request

from communes.requests import extend_commune_schema, get_query_commune
from core.response_cache import get_cached_response
from core.views import PublicView
from weather.responses import WEATHER_SCHEMA, build_weather_response
from weather.source import WEATHER_SOURCE


class WeatherView(PublicView):
    @extend_commune_schema(WEATHER_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        commune = get_query_commune(request)
        return get_cached_response(
            request,
            key=f"weather:{commune.code}",
            tags=[WEATHER_SOURCE.name],
            build_body=lambda: build_weather_response(commune),
        )
