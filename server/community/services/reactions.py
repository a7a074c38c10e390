from uuid import UUID

from django.db import transaction
from django.db.models import Count

from accounts.models import User
from community.events import emit_reaction_counts
from community.limits import REACTION_LIMIT
from community.models import Post, Reaction, build_empty_reaction_counts
from community.services.locks import lock_visible_post


@transaction.atomic
def set_reaction(*, post_id: UUID, user: User, kind: str) -> Post:
    """Give `user` one reaction on the post, replacing any other, and return the post."""
    post = lock_visible_post(post_id, user)
    REACTION_LIMIT.consume(user.id)
    Reaction.objects.update_or_create(post=post, user=user, defaults={"kind": kind})
    recount_reactions(post=post)
    return post


@transaction.atomic
def remove_reaction(*, post_id: UUID, user: User) -> Post:
    """Remove the reaction of `user`, if there is one, and return the post."""
    post = lock_visible_post(post_id, user)
    post.reactions.filter(user=user).delete()
    recount_reactions(post=post)
    return post


def recount_reactions(*, post: Post) -> None:
    """Store the reaction counts of the locked `post`, and emit them if they changed."""
    counts = build_empty_reaction_counts() | dict(
        post.reactions.values_list("kind").annotate(Count("id"))
    )
    if counts != post.reaction_counts:
        post.reaction_counts = counts
        post.save(update_fields=["reaction_counts"])
        emit_reaction_counts(post)
