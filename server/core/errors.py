from datetime import timedelta
from math import ceil

from rest_framework import status
from rest_framework.exceptions import APIException


class DomainError(APIException):
    """A broken business rule. A subclass sets `default_code`, which the app translates."""

    status_code: int = status.HTTP_400_BAD_REQUEST


class RateLimitError(DomainError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS

    def __init__(self, *, code: str, limit: int, retry_after: timedelta) -> None:
        # DRF sends `wait` as the Retry-After header.
        self.wait = max(1, ceil(retry_after.total_seconds()))
        super().__init__(f"Limit of {limit} reached; retry in {self.wait} s.", code)


class DatabaseUnavailableError(DomainError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "server_error"
