from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import MemberView, MemberWriteView, get_member, get_optional_member
from community.selectors import list_replies
from community.serializers import NewReplySerializer, ReplySerializer
from community.services.replies import create_reply, delete_reply
from core.pagination import CursorQuerySerializer, build_page_serializer, paginate
from core.requests import validate_body, validate_query
from core.responses import build_response, describe_errors

REPLY_PAGE_SIZE = 50

ReplyPageSerializer = build_page_serializer(ReplySerializer)


class ReplyListView(MemberWriteView):
    @extend_schema(
        parameters=[CursorQuerySerializer],
        responses={200: ReplyPageSerializer, **describe_errors(400, 401, 404)},
    )
    def get(self, request: Request, id: UUID) -> Response:
        cursor = validate_query(request, CursorQuerySerializer)["cursor"]
        replies = list_replies(id, get_optional_member(request))
        page = paginate(replies, cursor=cursor, page_size=REPLY_PAGE_SIZE, is_descending=False)
        return build_response(request, ReplyPageSerializer, page)

    @extend_schema(
        request=NewReplySerializer,
        responses={
            200: ReplySerializer,
            201: ReplySerializer,
            **describe_errors(400, 401, 404, 409, 429),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        body = validate_body(request, NewReplySerializer)
        reply, is_new = create_reply(
            post_id=id, author=get_member(request), text=body["text"], reply_id=body.get("id")
        )
        return build_response(request, ReplySerializer, reply, is_new=is_new)


class ReplyView(MemberView):
    @extend_schema(responses={204: None, **describe_errors(401, 403, 404)})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_reply(reply_id=id, user=get_member(request))
        return Response(status=204)
