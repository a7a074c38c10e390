from rest_framework import status

from core.errors import DomainError


class IncorrectCodeError(DomainError):
    default_code = "code_incorrect"


class ExpiredCodeError(DomainError):
    default_code = "code_expired"


class TooManyAttemptsError(DomainError):
    default_code = "code_attempts_exceeded"


class AccountSuspendedError(DomainError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "account_suspended"


class EmailRefusedError(DomainError):
    default_code = "email_refused"


class EmailUnavailableError(DomainError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "email_unavailable"
