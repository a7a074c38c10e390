from typing import Any

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from core.serializers import ErrorSerializer


def describe_errors(*status_codes: int) -> dict[int, type[ErrorSerializer]]:
    """Return the `responses` entries of `extend_schema` for error statuses."""
    return dict.fromkeys(status_codes, ErrorSerializer)


def build_response(
    request: Request, serializer_class: type[Serializer], instance: Any, *, is_new: bool = False
) -> Response:
    body = serializer_class(instance, context={"request": request}).data
    return Response(body, status=201 if is_new else 200)
