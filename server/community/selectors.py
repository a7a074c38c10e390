from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Lookup, OuterRef, Prefetch, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.models import Block, Follow, Post, PostPhoto, PostQuerySet, Reaction, Reply
from core.geo import Position
from core.pagination import Cursor, Page, paginate, select_page_rows
from photos.models import Photo
from realtime.rooms import NEARBY_RADIUS_KM

FEED_PAGE_SIZE = 20


class EqualsAny(Lookup):
    """SQL `value = ANY(array)`."""

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        value, value_params = self.process_lhs(compiler, connection)
        array, array_params = self.process_rhs(compiler, connection)
        return f"{value} = ANY({array})", (*value_params, *array_params)


@dataclass(frozen=True)
class Profile:
    id: UUID
    display_name: str
    avatar: Photo | None
    follower_count: int
    following_count: int
    is_following: bool
    is_blocked: bool


def build_photo_prefetch(lookup: str = "attachments") -> Prefetch:
    return Prefetch(lookup, PostPhoto.objects.select_related("photo").order_by("index"))


def list_nearby_posts(viewer: User | None, center: Position) -> PostQuerySet:
    return Post.objects.visible_to(viewer).within_radius(center, NEARBY_RADIUS_KM)


def list_followed_posts(viewer: User) -> PostQuerySet:
    followees = Follow.objects.filter(follower=viewer).values("followee")
    # With `IN (subquery)` PostgreSQL walks every recent post in time order, which is slow when
    # the followees post rarely. With an array it reads their posts through the author index.
    return Post.objects.visible_to(viewer).filter(EqualsAny(F("author"), ArraySubquery(followees)))


def list_member_posts(viewer: User | None, author_id: UUID) -> PostQuerySet:
    return Post.objects.visible_to(viewer).filter(author=author_id)


def get_feed_page(posts: PostQuerySet, viewer: User | None, cursor: Cursor | None) -> Page:
    """Return a page of `posts` for PostSerializer, in two queries."""
    # The subquery reads index entries only; rows are fetched and joined for this page alone.
    page_ids = select_page_rows(posts, cursor=cursor, page_size=FEED_PAGE_SIZE).values("id")
    page_posts = _load_details(Post.objects.filter(id__in=page_ids), viewer)
    return paginate(page_posts, cursor=None, page_size=FEED_PAGE_SIZE)


def get_post(post_id: UUID, viewer: User | None) -> Post:
    return get_object_or_404(_load_details(Post.objects.visible_to(viewer), viewer), id=post_id)


def _load_details(posts: PostQuerySet, viewer: User | None) -> PostQuerySet:
    posts = posts.select_related("author__avatar", "assistant_reply")
    posts = posts.prefetch_related(build_photo_prefetch())
    if viewer is None:
        return posts
    reactions = Reaction.objects.filter(post=OuterRef("id"), user=viewer)
    return posts.annotate(my_reaction=Subquery(reactions.values("kind")))


def list_replies(post_id: UUID, viewer: User | None) -> QuerySet[Reply]:
    post = get_object_or_404(Post.objects.visible_to(viewer), id=post_id)
    return Reply.objects.visible_to(viewer).filter(post=post).select_related("author__avatar")


def get_visible_user(user_id: UUID, viewer: User | None) -> User:
    """Return an active member. To a viewer whom that member has blocked, it does not exist."""
    blockers = Block.objects.filter(blocked=viewer).values("blocker")
    users = User.objects.active().exclude(id__in=blockers)
    return get_object_or_404(users.select_related("avatar"), id=user_id)


def get_profile(user_id: UUID, viewer: User | None) -> Profile:
    user = get_visible_user(user_id, viewer)
    return Profile(
        id=user.id,
        display_name=user.display_name,
        avatar=user.avatar,
        follower_count=Follow.objects.filter(followee=user).count(),
        following_count=Follow.objects.filter(follower=user).count(),
        is_following=Follow.objects.filter(follower=viewer, followee=user).exists(),
        is_blocked=Block.objects.filter(blocker=viewer, blocked=user).exists(),
    )


def list_blocks(blocker: User) -> QuerySet[Block]:
    blocks = Block.objects.filter(blocker=blocker, blocked__in=User.objects.active())
    return blocks.select_related("blocked__avatar")


def list_follower_ids(user_id: UUID) -> list[UUID]:
    return list(Follow.objects.filter(followee=user_id).values_list("follower", flat=True))


def list_block_counterparts(user_id: UUID) -> set[UUID]:
    """Return the ids of the users who have blocked, or are blocked by, `user_id`."""
    blocks = Block.objects.filter(Q(blocker=user_id) | Q(blocked=user_id))
    pairs = blocks.values_list("blocker", "blocked")
    return {blocked if blocker == user_id else blocker for blocker, blocked in pairs}
