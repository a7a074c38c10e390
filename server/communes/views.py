from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from communes.catalog import find_commune_at, get_communes
from communes.serializers import CommuneSerializer, PositionSerializer
from core.errors import DomainError
from core.geo import Position
from core.requests import validate_query
from core.response_cache import get_cached_response
from core.serializers import ErrorSerializer
from core.views import PublicView


class OutsideChileError(DomainError):
    status_code = 404
    default_code = "outside_chile"


class CommuneListView(PublicView):
    @extend_schema(responses=CommuneSerializer(many=True))
    def get(self, request: Request) -> HttpResponse:
        return get_cached_response(
            request,
            key="communes",
            tags=[],
            build_body=lambda: CommuneSerializer(get_communes().values(), many=True).data,
        )


class NearestCommuneView(PublicView):
    @extend_schema(
        parameters=[PositionSerializer],
        responses={200: CommuneSerializer, 400: ErrorSerializer, 404: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        commune = find_commune_at(Position(**validate_query(request, PositionSerializer)))
        if commune is None:
            raise OutsideChileError("lat and lng are outside Chile.")
        return Response(CommuneSerializer(commune).data)
