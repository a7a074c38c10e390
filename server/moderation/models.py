from typing import Self
from uuid import uuid4

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from community.models import ContentStatus, Post, Reply


class ReportReason(models.TextChoices):
    SPAM = "spam"
    ABUSE = "abuse"
    FALSE_INFORMATION = "false_information"
    PERSONAL_DATA = "personal_data"
    OTHER = "other"


class ReportState(models.TextChoices):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class ReportQuerySet(models.QuerySet["Report"]):
    def open(self) -> Self:
        return self.filter(state=ReportState.OPEN)

    def pending(self) -> Self:
        """Keep the open reports whose content has neither expired nor been deleted."""
        reports = self.open().filter(post__in=Post.objects.current())
        return reports.exclude(reply__status=ContentStatus.DELETED)


class Report(models.Model):
    """A member's report of a post, or of `reply` when that is set."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    post = models.ForeignKey(Post, models.CASCADE, related_name="reports")
    reply = models.ForeignKey(Reply, models.CASCADE, null=True, related_name="reports")
    # A report outlives its reporter's account, so content that it hid still reaches the queue.
    reporter = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    reason = models.CharField(max_length=17, choices=ReportReason)
    state = models.CharField(max_length=9, choices=ReportState, default=ReportState.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    objects = ReportQuerySet.as_manager()

    class Meta:
        indexes = (
            models.Index(
                name="report_open_time", fields=["created_at", "id"], condition=Q(state="open")
            ),
        )
        constraints = (
            models.UniqueConstraint(
                name="report_post_unique", fields=["post", "reporter"], condition=Q(reply=None)
            ),
            models.UniqueConstraint(name="report_reply_unique", fields=["reply", "reporter"]),
        )

    @property
    def content(self) -> Post | Reply:
        return self.reply or self.post
