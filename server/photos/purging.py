import logging
from datetime import timedelta

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.storage import default_storage
from django.utils import timezone

from photos.models import Photo, PhotoStatus

logger = logging.getLogger(__name__)

UNATTACHED_LIFETIME = timedelta(hours=24)
STORAGE_ERRORS = (OSError, BotoCoreError, ClientError)


def mark_abandoned_photos() -> None:
    Photo.objects.filter(
        status=PhotoStatus.UNATTACHED, created_at__lte=timezone.now() - UNATTACHED_LIFETIME
    ).update(status=PhotoStatus.DELETED)


def remove_deleted_photos() -> None:
    """Remove files, then rows. After a storage failure the remaining rows wait for the next run."""
    try:
        for photo in Photo.objects.filter(status=PhotoStatus.DELETED):
            remove_photo_files(photo)
            photo.delete()
    except STORAGE_ERRORS as error:
        logger.error("Removing a photo failed: %s", type(error).__name__)


def remove_photo_files(photo: Photo) -> None:
    default_storage.delete(photo.file_name)
    default_storage.delete(photo.thumbnail_name)
