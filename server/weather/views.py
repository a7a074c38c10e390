from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from communes.serializers import CommuneQuerySerializer
from core.requests import validate_query
from core.response_cache import get_cached_response
from core.serializers import ErrorSerializer
from core.views import PublicView
from weather.responses import WEATHER_SCHEMA, build_weather_response
from weather.source import WEATHER_SOURCE


class WeatherView(PublicView):
    @extend_schema(
        parameters=[CommuneQuerySerializer], responses={200: WEATHER_SCHEMA, 400: ErrorSerializer}
    )
    def get(self, request: Request) -> HttpResponse:
        commune = validate_query(request, CommuneQuerySerializer)["commune"]
        return get_cached_response(
            request,
            key=f"weather:{commune.code}",
            tags=[WEATHER_SOURCE.name],
            build_body=lambda: build_weather_response(commune),
        )
