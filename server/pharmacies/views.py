from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.requests import validate_query
from core.response_cache import get_cached_response
from core.serializers import ErrorSerializer
from core.views import PublicView
from pharmacies.responses import PHARMACIES_SCHEMA, build_pharmacies_response
from pharmacies.serializers import PharmacyQuerySerializer
from pharmacies.source import PHARMACIES_SOURCE


class PharmaciesView(PublicView):
    @extend_schema(
        parameters=[PharmacyQuerySerializer],
        responses={200: PHARMACIES_SCHEMA, 400: ErrorSerializer},
    )
    def get(self, request: Request) -> HttpResponse:
        query = validate_query(request, PharmacyQuerySerializer)
        commune, position = query["commune"], query["position"]
        return get_cached_response(
            request,
            key=f"pharmacies:{commune.code}:{position}",
            tags=[PHARMACIES_SOURCE.name],
            build_body=lambda: build_pharmacies_response(commune, position),
        )
