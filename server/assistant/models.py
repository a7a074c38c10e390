from uuid import uuid4

from django.conf import settings
from django.db import models
from django.utils import timezone


class QueryState(models.TextChoices):
    PENDING = "pending"
    ANSWERED = "answered"
    FAILED = "failed"


class AssistantQuery(models.Model):
    """A question from Home, which has `device_id`, or a mention, which has `post`."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    device_id = models.UUIDField(null=True, db_index=True)
    post = models.OneToOneField("community.Post", models.CASCADE, null=True, related_name="+")
    question = models.TextField()
    locale = models.CharField(max_length=2, choices=settings.LANGUAGES)
    answer = models.TextField(blank=True)
    state = models.CharField(max_length=8, choices=QueryState, default=QueryState.PENDING)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        indexes = (
            models.Index(
                fields=["created_at"], condition=models.Q(state="pending"), name="pending_query"
            ),
        )


class DailySummary(models.Model):
    """A snapshot of one morning. It outlives the news items and values that it quotes."""

    date = models.DateField()
    locale = models.CharField(max_length=2, choices=settings.LANGUAGES)
    text = models.TextField()
    # Lists in the shapes of the serializers in `assistant.serializers`. The lead story is first.
    stories = models.JSONField()
    earthquakes = models.JSONField()
    indicators = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["date", "locale"], name="unique_summary_date_locale"),
        )
