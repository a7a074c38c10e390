from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from communes.requests import extend_commune_schema, get_query_commune
from core.response_cache import get_cached_response
from core.views import PublicView
from transport import responses
from transport.source import FUEL_SOURCE, RESTRICTIONS_SOURCE, SUBWAY_SOURCE, TRAFFIC_SOURCE


class FuelPricesView(PublicView):
    @extend_commune_schema(responses.FUEL_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        commune = get_query_commune(request)
        return get_cached_response(
            request,
            key=f"fuel:{commune.code}",
            tags=[FUEL_SOURCE.name],
            build_body=lambda: responses.build_fuel_response(commune),
        )


class SubwayView(PublicView):
    @extend_schema(responses=responses.SUBWAY_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        return get_cached_response(
            request,
            key="subway",
            tags=[SUBWAY_SOURCE.name],
            build_body=responses.build_subway_response,
        )


class RestrictionsView(PublicView):
    @extend_schema(responses=responses.RESTRICTIONS_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        today = timezone.localdate()
        return get_cached_response(
            request,
            key=f"restrictions:{today}",
            tags=[RESTRICTIONS_SOURCE.name],
            build_body=lambda: responses.build_restrictions_response(today),
        )


class TrafficAlertsView(PublicView):
    @extend_schema(responses=responses.TRAFFIC_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        return get_cached_response(
            request,
            key="traffic",
            tags=[TRAFFIC_SOURCE.name],
            build_body=responses.build_traffic_response,
        )
