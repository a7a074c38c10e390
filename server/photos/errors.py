from rest_framework import status

from core.errors import DomainError


class InvalidPhotoError(DomainError):
    default_code = "photo_invalid"


class PhotoTooLargeError(DomainError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "photo_too_large"


class TooManyPixelsError(DomainError):
    default_code = "photo_too_many_pixels"


class PhotoUnavailableError(DomainError):
    default_code = "photo_unavailable"


class StorageUnavailableError(DomainError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "storage_unavailable"
