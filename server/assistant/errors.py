from rest_framework import status

from core.errors import DomainError


class AnswerFailedError(DomainError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "answer_failed"
    default_detail = "The answer could not be composed. The question was not counted."
