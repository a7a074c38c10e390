from rest_framework import status

from core.errors import DomainError


class IdConflictError(DomainError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "id_conflict"


class NotAuthorError(DomainError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "not_author"


class PositionOutsideChileError(DomainError):
    default_code = "outside_chile"


class SelfFollowError(DomainError):
    default_code = "self_follow"


class SelfBlockError(DomainError):
    default_code = "self_block"


class UserBlockedError(DomainError):
    default_code = "user_blocked"
