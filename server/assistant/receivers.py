from typing import Any
from uuid import UUID

from django.dispatch import receiver

from assistant.models import AssistantQuery
from assistant.services.mentions import register_mention
from assistant.tasks import reply_to_mention
from community.models import Post
from community.signals import post_created, posts_erased
from core.scheduling import enqueue_on_commit
from notifications.signals import device_data_deleted


@receiver(post_created)
def enqueue_mention(post: Post, language: str, **kwargs: Any) -> None:
    if query := register_mention(post=post, language=language):
        enqueue_on_commit(reply_to_mention, query_id=str(query.id))


@receiver(posts_erased)
def delete_mention_queries(post_ids: list[UUID], **kwargs: Any) -> None:
    AssistantQuery.objects.filter(post_id__in=post_ids).delete()


@receiver(device_data_deleted)
def delete_device_queries(device_id: UUID, **kwargs: Any) -> None:
    AssistantQuery.objects.filter(device_id=device_id).delete()
