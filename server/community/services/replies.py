from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.errors import IdConflictError, NotAuthorError
from community.events import emit_new_reply, emit_removed_reply
from community.limits import REPLY_LIMIT
from community.models import ContentStatus, Post, Reply
from community.services.locks import lock_visible_post


@transaction.atomic
def create_reply(
    *, post_id: UUID, author: User, text: str, reply_id: UUID | None = None
) -> tuple[Reply, bool]:
    """Return the reply and whether it is new. A repeated `reply_id` returns the earlier reply."""
    post = lock_visible_post(post_id, author)
    reply, is_new = Reply.objects.get_or_create(
        id=reply_id or uuid4(), defaults={"post": post, "author": author, "text": text}
    )
    if not is_new:
        own_replies = Reply.objects.visible_to(author).filter(post=post, author=author)
        if not own_replies.filter(id=reply.id).exists():
            raise IdConflictError(f"id {reply.id} belongs to another or to a removed reply.")
        return reply, False

    REPLY_LIMIT.consume(author.id)
    recount_replies(post=post)
    emit_new_reply(post, reply)
    return reply, True


@transaction.atomic
def delete_reply(*, reply_id: UUID, user: User) -> None:
    reply = get_object_or_404(Reply.objects.visible_to(user), id=reply_id)
    post = lock_visible_post(reply.post_id, user)
    if reply.author_id != user.id:
        raise NotAuthorError(f"Only its author can delete reply {reply_id}.")
    remove_reply(post=post, reply=reply, status=ContentStatus.DELETED)


def remove_reply(*, post: Post, reply: Reply, status: ContentStatus) -> None:
    """Remove a reply of the locked `post`. `status` is HIDDEN or DELETED, which erases the text."""
    text = "" if status == ContentStatus.DELETED else reply.text
    Reply.objects.filter(id=reply.id).update(status=status, text=text)
    recount_replies(post=post)
    emit_removed_reply(post, reply)


def restore_reply(*, post: Post, reply: Reply) -> None:
    """Show a hidden reply of the locked `post` again."""
    hidden_replies = Reply.objects.filter(id=reply.id, status=ContentStatus.HIDDEN)
    if hidden_replies.update(status=ContentStatus.LIVE):
        recount_replies(post=post)
        emit_new_reply(post, reply)


def recount_replies(*, post: Post) -> None:
    """Store the reply count of the locked `post`."""
    post.reply_count = post.replies.filter(status=ContentStatus.LIVE).count()
    post.save(update_fields=["reply_count"])
