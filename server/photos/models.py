from uuid import uuid4

from django.db import models
from django.utils import timezone


class PhotoStatus(models.TextChoices):
    UNATTACHED = "unattached"
    ATTACHED = "attached"
    # The row stays until its files are removed from the storage.
    DELETED = "deleted"


class Photo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # Not a foreign key: the row must outlive its uploader until its files are removed.
    uploader_id = models.UUIDField(db_index=True)
    status = models.CharField(max_length=10, choices=PhotoStatus, default=PhotoStatus.UNATTACHED)
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (models.Index(fields=["status", "created_at"]),)

    @property
    def file_name(self) -> str:
        return f"photos/{self.id.hex}.jpg"

    @property
    def thumbnail_name(self) -> str:
        return f"photos/{self.id.hex}-thumbnail.jpg"
