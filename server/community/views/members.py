from dataclasses import replace
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import MemberView, OptionalMemberView, get_member, get_optional_member
from accounts.models import User
from accounts.serializers import PublicUserSerializer
from community.selectors import get_profile, get_visible_user, list_blocks
from community.serializers import ProfileSerializer
from community.services.relationships import block_user, follow_user, unblock_user, unfollow_user
from core.pagination import CursorQuerySerializer, build_page_serializer, paginate
from core.requests import validate_query
from core.responses import build_response, describe_errors

BLOCK_PAGE_SIZE = 50

UserPageSerializer = build_page_serializer(PublicUserSerializer)


class ProfileView(OptionalMemberView):
    @extend_schema(responses={200: ProfileSerializer, **describe_errors(401, 404)})
    def get(self, request: Request, id: UUID) -> Response:
        profile = get_profile(id, get_optional_member(request))
        return build_response(request, ProfileSerializer, profile)


class FollowView(MemberView):
    @extend_schema(
        request=None, responses={200: ProfileSerializer, **describe_errors(400, 401, 404, 429)}
    )
    def post(self, request: Request, id: UUID) -> Response:
        member = get_member(request)
        follow_user(follower=member, followee=get_visible_user(id, member))
        return build_response(request, ProfileSerializer, get_profile(id, member))

    @extend_schema(responses={200: ProfileSerializer, **describe_errors(401, 404)})
    def delete(self, request: Request, id: UUID) -> Response:
        member = get_member(request)
        unfollow_user(follower=member, followee=get_visible_user(id, member))
        return build_response(request, ProfileSerializer, get_profile(id, member))


class BlockListView(MemberView):
    @extend_schema(
        parameters=[CursorQuerySerializer],
        responses={200: UserPageSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        cursor = validate_query(request, CursorQuerySerializer)["cursor"]
        page = paginate(list_blocks(get_member(request)), cursor=cursor, page_size=BLOCK_PAGE_SIZE)
        users = [block.blocked for block in page.results]
        return build_response(request, UserPageSerializer, replace(page, results=users))


class BlockView(MemberView):
    @extend_schema(request=None, responses={204: None, **describe_errors(400, 401, 404)})
    def post(self, request: Request, id: UUID) -> Response:
        blocked = get_object_or_404(User.objects.active(), id=id)
        block_user(blocker=get_member(request), blocked=blocked)
        return Response(status=204)

    @extend_schema(responses={204: None, **describe_errors(401, 404)})
    def delete(self, request: Request, id: UUID) -> Response:
        unblock_user(blocker=get_member(request), blocked_id=id)
        return Response(status=204)
