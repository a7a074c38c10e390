from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import MemberView, MemberWriteView, get_member, get_optional_member
from community import selectors
from community.models import Post
from community.serializers import (
    FeedQuerySerializer,
    NewPostSerializer,
    NewReactionSerializer,
    PostSerializer,
    ReactionSummarySerializer,
)
from community.services.posts import create_post, delete_post
from community.services.reactions import remove_reaction, set_reaction
from core.pagination import build_page_serializer
from core.requests import get_request_language, validate_body, validate_query
from core.responses import build_response, describe_errors

PostPageSerializer = build_page_serializer(PostSerializer)


class PostListView(MemberWriteView):
    @extend_schema(
        operation_id="posts_list",
        parameters=[FeedQuerySerializer],
        responses={200: PostPageSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        query = validate_query(request, FeedQuerySerializer)
        viewer = get_optional_member(request)
        if "author" in query:
            posts = selectors.list_member_posts(viewer, query["author"])
        elif "feed" not in query:
            posts = selectors.list_nearby_posts(viewer, query["center"])
        elif viewer:
            posts = selectors.list_followed_posts(viewer)
        else:
            raise NotAuthenticated("feed=following requires a session token.")
        page = selectors.get_feed_page(posts, viewer, query["cursor"])
        return build_response(request, PostPageSerializer, page)

    @extend_schema(
        request=NewPostSerializer,
        responses={
            200: PostSerializer,
            201: PostSerializer,
            **describe_errors(400, 401, 409, 429),
        },
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, NewPostSerializer)
        author = get_member(request)
        post, is_new = create_post(
            post_id=body.pop("id", None),
            author=author,
            language=get_request_language(request),
            **body,
        )
        post = selectors.get_post(post.id, author)
        return build_response(request, PostSerializer, post, is_new=is_new)


class PostView(MemberWriteView):
    @extend_schema(responses={200: PostSerializer, **describe_errors(401, 404)})
    def get(self, request: Request, id: UUID) -> Response:
        post = selectors.get_post(id, get_optional_member(request))
        return build_response(request, PostSerializer, post)

    @extend_schema(responses={204: None, **describe_errors(401, 403, 404)})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_post(post_id=id, user=get_member(request))
        return Response(status=204)


class ReactionView(MemberView):
    @extend_schema(
        request=NewReactionSerializer,
        responses={200: ReactionSummarySerializer, **describe_errors(400, 401, 404, 429)},
    )
    def put(self, request: Request, id: UUID) -> Response:
        kind = validate_body(request, NewReactionSerializer)["kind"]
        post = set_reaction(post_id=id, user=get_member(request), kind=kind)
        return _build_reaction_response(request, post, kind)

    @extend_schema(responses={200: ReactionSummarySerializer, **describe_errors(401, 404)})
    def delete(self, request: Request, id: UUID) -> Response:
        post = remove_reaction(post_id=id, user=get_member(request))
        return _build_reaction_response(request, post, None)


def _build_reaction_response(request: Request, post: Post, kind: str | None) -> Response:
    summary = {"post_id": post.id, "reaction_counts": post.reaction_counts, "my_reaction": kind}
    return build_response(request, ReactionSummarySerializer, summary)
