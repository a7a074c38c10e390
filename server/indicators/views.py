from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.response_cache import get_cached_response
from core.views import PublicView
from indicators.responses import INDICATORS_SCHEMA, build_indicators_response
from indicators.source import INDICATORS_SOURCE


class IndicatorsView(PublicView):
    @extend_schema(responses=INDICATORS_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        return get_cached_response(
            request,
            key="indicators",
            tags=[INDICATORS_SOURCE.name],
            build_body=build_indicators_response,
        )
