"""Removes content when its time ends."""

from datetime import timedelta

from django.db import transaction

from community.alerts import withdraw_post_alerts
from community.models import ContentStatus, Post, get_expiry_cutoff
from community.services.posts import delete_post_photos

RETENTION_AFTER_EXPIRY = timedelta(days=7)
BATCH_SIZE = 500


def mark_expired_posts() -> None:
    """Mark the posts whose 24 hours have ended, and delete their photos and alerts."""
    due_posts = Post.objects.filter(
        status__in=[ContentStatus.LIVE, ContentStatus.HIDDEN], created_at__lte=get_expiry_cutoff()
    )
    while True:
        with transaction.atomic():
            posts = list(due_posts.locked()[:BATCH_SIZE])
            if not posts:
                return
            Post.objects.filter(id__in=[post.id for post in posts]).update(
                status=ContentStatus.EXPIRED
            )
            delete_post_photos(posts=posts)
            withdraw_post_alerts(posts)


def erase_old_posts() -> None:
    """Delete the posts that expired RETENTION_AFTER_EXPIRY ago, with all that refers to them."""
    old_posts = Post.objects.filter(
        status__in=[ContentStatus.EXPIRED, ContentStatus.DELETED],
        created_at__lte=get_expiry_cutoff() - RETENTION_AFTER_EXPIRY,
    )
    while post_ids := list(old_posts.values_list("id", flat=True)[:BATCH_SIZE]):
        Post.objects.filter(id__in=post_ids).delete()
