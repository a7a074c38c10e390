"""For a route whose only parameter is `?commune`."""

from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from communes.catalog import Commune
from communes.serializers import CommuneQuerySerializer
from core.requests import validate_query
from core.serializers import ErrorSerializer


def extend_commune_schema(response_schema: Any) -> Any:
    return extend_schema(
        parameters=[CommuneQuerySerializer], responses={200: response_schema, 400: ErrorSerializer}
    )


def get_query_commune(request: Request) -> Commune:
    commune: Commune = validate_query(request, CommuneQuerySerializer)["commune"]
    return commune
