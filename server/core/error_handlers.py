"""Gives every error the shape `{code, detail, fields?}`."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import DatabaseUnavailableError

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed", exc_info=exception)
        exception = DatabaseUnavailableError("The database is unavailable; retry shortly.")

    response = exception_handler(exception, context)
    if response is None:
        return None

    if isinstance(exception, ValidationError):
        response.data = _describe_validation_error(exception)
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "detail": detail}
    return response


def _describe_validation_error(error: ValidationError) -> dict[str, Any]:
    details = error.detail if isinstance(error.detail, dict) else {"non_field_errors": error.detail}
    fields = {name: _flatten_details(detail) for name, detail in details.items()}
    messages = [f"{name}: {' '.join(field_errors)}" for name, field_errors in fields.items()]
    return {
        "code": "invalid",
        # A message can quote the input, and UTF-8 cannot encode a lone surrogate.
        "detail": " ".join(messages).encode(errors="backslashreplace").decode(),
        "fields": {name: [item.code for item in items] for name, items in fields.items()},
    }


def _flatten_details(detail: Any) -> list[Any]:
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        return [item for child in detail for item in _flatten_details(child)]
    return [detail]


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "detail": "Malformed request."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "No route matches."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "detail": "Internal error."}, status=500)
