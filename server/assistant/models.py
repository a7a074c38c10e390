from django.conf import settings
from django.db import models
from django.utils import timezone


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
