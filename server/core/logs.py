"""Structured logs that hold no personal data."""

import logging
import re
import time
from collections.abc import Callable
from typing import Any

from django.http import HttpRequest, HttpResponse
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger(__name__)

# Libraries attach other fields, such as the request and a task's arguments.
LOGGED_FIELDS = (
    *("asctime", "levelname", "name", "message", "exc_info"),
    *("method", "route", "status", "duration_ms"),
)
# An exception's message can quote these: a database error quotes the failing row.
SENSITIVE_PATTERN = re.compile(
    r"""
    [\w.+-]{1,64}@[\w-]+(\.[\w-]+)+                    # email address
    | [0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}        # device id
    | eyJ[\w-]+\.[\w-]+\.[\w-]+                        # session token
    | (?<![\w.])-\d{2,3}\.\d+                          # coordinate in Chile
    | ^DETAIL:.*                                       # row quoted by PostgreSQL
    """,
    re.VERBOSE | re.IGNORECASE | re.MULTILINE,
)

Handler = Callable[[HttpRequest], HttpResponse]


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s %(name)s %(message)s")

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        fields = {name: log_data[name] for name in LOGGED_FIELDS if name in log_data}
        for name in fields.keys() & {"message", "exc_info"}:
            fields[name] = SENSITIVE_PATTERN.sub("[redacted]", str(fields[name]))
        return fields


def log_requests(get_response: Handler) -> Handler:
    """Log each request by its route template: paths and query strings identify users."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        started_at = time.perf_counter()
        response = get_response(request)
        logger.info(
            "request",
            extra={
                "method": request.method,
                "route": request.resolver_match and request.resolver_match.route,
                "status": response.status_code,
                "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
            },
        )
        return response

    return handle_request
