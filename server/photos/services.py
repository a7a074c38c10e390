import logging
from collections.abc import Sequence
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from core.scheduling import enqueue_on_commit
from photos.errors import PhotoUnavailableError, StorageUnavailableError
from photos.models import Photo, PhotoStatus
from photos.processing import process_photo
from photos.purging import STORAGE_ERRORS, remove_photo_files
from photos.tasks import purge_photos

logger = logging.getLogger(__name__)


def store_photo(*, file: File, uploader_id: UUID) -> Photo:
    processed = process_photo(file)
    # The row comes first, so that the purge finds the files of an interrupted upload.
    photo = Photo.objects.create(
        uploader_id=uploader_id, width=processed.width, height=processed.height
    )
    try:
        default_storage.save(photo.file_name, ContentFile(processed.content))
        default_storage.save(photo.thumbnail_name, ContentFile(processed.thumbnail_content))
        # An account deletion can have purged the row before these files existed.
        if not Photo.objects.filter(id=photo.id, status=PhotoStatus.UNATTACHED).exists():
            remove_photo_files(photo)
            raise PhotoUnavailableError("The photo was deleted during its upload.")
    except STORAGE_ERRORS as error:
        logger.error("Saving a photo failed: %s", type(error).__name__)
        delete_photos(photos=Photo.objects.filter(id=photo.id))
        raise StorageUnavailableError("The photo storage is unavailable; retry.") from error
    return photo


@transaction.atomic
def attach_photos(*, photo_ids: Sequence[UUID], uploader_id: UUID) -> list[Photo]:
    """Claim unattached photos of `uploader_id`, and return them in the order of `photo_ids`."""
    photos = Photo.objects.filter(id__in=photo_ids, uploader_id=uploader_id)
    claimed_count = photos.filter(status=PhotoStatus.UNATTACHED).update(status=PhotoStatus.ATTACHED)
    if claimed_count != len(photo_ids):
        raise PhotoUnavailableError("Each photo id must be a distinct, unattached upload of yours.")
    return sorted(photos, key=lambda photo: photo_ids.index(photo.id))


def delete_photos(*, photos: QuerySet[Photo]) -> None:
    """Mark `photos` as deleted. Their files and rows are removed after the commit."""
    if photos.update(status=PhotoStatus.DELETED):
        enqueue_on_commit(purge_photos)
