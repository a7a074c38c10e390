"""What the assistant may do to a post that mentions it."""

from datetime import datetime
from uuid import UUID

from django.db import transaction

from community.events import emit_assistant_reply
from community.models import AssistantState, Post, Reply
from community.services.replies import recount_replies


def mark_answer_pending(*, post: Post) -> None:
    post.assistant_state = AssistantState.PENDING
    post.save(update_fields=["assistant_state"])


def mark_mention_limit_reached(*, post: Post, resets_at: datetime) -> None:
    post.assistant_state = AssistantState.LIMIT_REACHED
    post.mention_limit_resets_at = resets_at
    post.save(update_fields=["assistant_state", "mention_limit_resets_at"])


@transaction.atomic
def create_assistant_reply(*, post_id: UUID, text: str) -> Reply | None:
    """Create the post's only assistant reply. Return None if it has one, or is gone."""
    # A hidden post gets its answer too, since a moderator can restore it.
    post = Post.objects.current().locked().filter(id=post_id, assistant_reply=None).first()
    if post is None:
        return None

    reply = Reply.objects.create(post=post, author=None, text=text)
    post.assistant_reply = reply
    post.assistant_state = AssistantState.ANSWERED
    post.save(update_fields=["assistant_reply", "assistant_state"])
    recount_replies(post=post)
    if Post.objects.visible_to(None).filter(id=post.id).exists():
        emit_assistant_reply(post, reply)
    return reply
