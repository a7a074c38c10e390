from collections.abc import Sequence
from typing import Any, cast

from rest_framework.permissions import (
    AllowAny,
    BasePermission,
    IsAuthenticated,
    IsAuthenticatedOrReadOnly,
)
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import SessionTokenAuthentication
from accounts.models import User


def get_member(request: Request) -> User:
    """Return the caller of a view that refuses guests."""
    return cast(User, request.user)


def get_optional_member(request: Request) -> User | None:
    return request.user if isinstance(request.user, User) else None


class IsModerator(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_member(request).is_moderator


class OptionalMemberView(APIView):
    """Admits guests. A token that is present must be valid."""

    authentication_classes = (SessionTokenAuthentication,)
    permission_classes: Sequence[Any] = (AllowAny,)


class MemberView(OptionalMemberView):
    permission_classes = (IsAuthenticated,)


class MemberWriteView(OptionalMemberView):
    """Anyone reads; only members write."""

    permission_classes = (IsAuthenticatedOrReadOnly,)


class ModeratorView(OptionalMemberView):
    permission_classes = (IsAuthenticated, IsModerator)
