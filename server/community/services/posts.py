from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import User
from communes.catalog import Commune, find_commune_at
from community.alerts import record_post_alert, withdraw_post_alerts
from community.errors import IdConflictError, NotAuthorError, PositionOutsideChileError
from community.events import emit_new_post, emit_removed_post
from community.limits import POST_LIMIT
from community.models import ContentStatus, Post, PostPhoto
from community.selectors import list_follower_ids
from community.services.locks import lock_users, lock_visible_post
from community.signals import post_created, posts_erased
from core.geo import Position, round_position
from photos.models import Photo
from photos.services import attach_photos, delete_photos


@transaction.atomic
def create_post(
    *,
    author: User,
    text: str,
    commune: Commune,
    language: str,
    position: Position | None = None,
    media_ids: Sequence[UUID] = (),
    post_id: UUID | None = None,
) -> tuple[Post, bool]:
    """Return the post and whether it is new. A repeated `post_id` returns the earlier post."""
    lock_users(author)
    if position:
        commune = _get_commune_at(position)
    lat, lng = round_position(position or commune.position)
    post, is_new = Post.objects.get_or_create(
        id=post_id or uuid4(),
        defaults={
            "author": author,
            "text": text,
            "commune_code": commune.code,
            "has_location": position is not None,
            "lat": lat,
            "lng": lng,
        },
    )
    if not is_new:
        if not Post.objects.visible_to(author).filter(id=post.id, author=author).exists():
            raise IdConflictError(f"id {post.id} belongs to another member or to a removed post.")
        return post, False

    POST_LIMIT.consume(author.id)
    photos = attach_photos(photo_ids=media_ids, uploader_id=author.id)
    PostPhoto.objects.bulk_create(
        PostPhoto(post=post, photo=photo, index=index) for index, photo in enumerate(photos)
    )
    follower_ids = list_follower_ids(author.id)
    emit_new_post(post, follower_ids)
    record_post_alert(post, follower_ids)
    post_created.send(Post, post=post, language=language)
    return post, True


def _get_commune_at(position: Position) -> Commune:
    commune = find_commune_at(position)
    if commune is None:
        raise PositionOutsideChileError("lat and lng are outside Chile.")
    return commune


@transaction.atomic
def delete_post(*, post_id: UUID, user: User) -> None:
    post = lock_visible_post(post_id, user)
    if post.author_id != user.id:
        raise NotAuthorError(f"Only its author can delete post {post_id}.")
    remove_post(post=post, status=ContentStatus.DELETED)


def remove_post(*, post: Post, status: ContentStatus) -> None:
    """Remove the locked `post` for good. `status` is HIDDEN or DELETED."""
    hide_post(post=post)
    delete_post_photos(posts=[post])
    if status == ContentStatus.DELETED:
        # The row stays, so that a late retry of its creation cannot publish it again.
        Post.objects.filter(id=post.id).update(
            status=status, text="", commune_code="", lat=0, lng=0
        )
        posts_erased.send(Post, post_ids=[post.id])


def hide_post(*, post: Post) -> None:
    """Hide the locked `post`, and keep its photos so that `restore_post` loses nothing."""
    if Post.objects.filter(id=post.id, status=ContentStatus.LIVE).update(
        status=ContentStatus.HIDDEN
    ):
        emit_removed_post(post)
        withdraw_post_alerts([post])


def restore_post(*, post: Post) -> None:
    Post.objects.filter(id=post.id, status=ContentStatus.HIDDEN).update(status=ContentStatus.LIVE)


def delete_post_photos(*, posts: Sequence[Post]) -> None:
    delete_photos(photos=Photo.objects.filter(attachment__post__in=posts))
