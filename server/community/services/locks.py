"""Row locks. A transaction takes its users first and its posts second, so none deadlocks."""

from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.models import Post


def lock_users(*users: User) -> None:
    """Serialize this transaction with the other writes, suspension and deletion of `users`."""
    user_ids = {user.id for user in users}
    rows = User.objects.active().filter(id__in=user_ids).select_for_update(no_key=True)
    if len(rows.order_by("id").values_list("id")) != len(user_ids):
        raise Http404("The user was suspended or deleted.")


def lock_visible_post(post_id: UUID, viewer: User) -> Post:
    """Lock `viewer` and a post that `viewer` can see, and return the post."""
    lock_users(viewer)
    return get_object_or_404(Post.objects.visible_to(viewer).locked(), id=post_id)
