"""The push for a followed member's post."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from django.utils.translation import gettext as _

from community.models import Post
from core.text import collapse_whitespace
from notifications.alerts import AlertKind, Audience, Message, record_alert, withdraw_alerts


def record_post_alert(post: Post, follower_ids: Sequence[UUID]) -> None:
    if not follower_ids:
        return
    record_alert(
        kind=AlertKind.FOLLOWED,
        event_key=_build_event_key(post),
        expires_at=post.expires_at,
        path=f"posts/{post.id}",
        audience=Audience(user_ids=follower_ids),
        render_message=lambda commune: Message(
            title=_("New post from %(name)s") % {"name": post.author.display_name},
            body=collapse_whitespace(post.text),
        ),
    )


def withdraw_post_alerts(posts: Iterable[Post], *, user_id: UUID | None = None) -> None:
    """Remove the pushes and inbox entries of `posts`, for `user_id` or by default for everyone."""
    withdraw_alerts(event_keys=[_build_event_key(post) for post in posts], user_id=user_id)


def _build_event_key(post: Post) -> str:
    return f"post:{post.id}"
