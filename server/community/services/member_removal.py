from django.db import transaction
from django.db.models import Q

from accounts.models import User
from community.alerts import withdraw_post_alerts
from community.models import ContentStatus, Follow, Post
from community.services.posts import remove_post
from community.services.reactions import recount_reactions
from community.services.replies import remove_reply


@transaction.atomic
def remove_member_content(*, user: User, status: ContentStatus) -> None:
    """Remove the posts, replies, reactions and follows of `user`, and correct the counters."""
    reacted_post_ids = set(user.reactions.values_list("post", flat=True))
    replies = list(user.replies.exclude(status=ContentStatus.DELETED))
    own_post_ids = user.posts.values_list("id", flat=True)
    post_ids = {*own_post_ids, *reacted_post_ids, *(reply.post_id for reply in replies)}
    # Expired posts are already unreachable, so their counters do not matter.
    posts = {post.id: post for post in Post.objects.current().filter(id__in=post_ids).locked()}

    user.reactions.filter(post__in=posts).delete()
    for reply in replies:
        if reply.post_id in posts:
            remove_reply(post=posts[reply.post_id], reply=reply, status=status)
    for post in posts.values():
        if post.author_id == user.id:
            remove_post(post=post, status=status)
        elif post.id in reacted_post_ids:
            recount_reactions(post=post)
    # A post that expired since the last run of `mark_expired_posts` still has its alerts.
    withdraw_post_alerts(user.posts.filter(status=ContentStatus.LIVE))
    # Last, because `remove_post` emits to the followers.
    Follow.objects.filter(Q(follower=user) | Q(followee=user)).delete()
