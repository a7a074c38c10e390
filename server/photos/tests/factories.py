from io import BytesIO
from uuid import uuid4

from django.core.files.base import ContentFile
from PIL import Image

from photos.services import store_photo


def build_image_bytes(*, size=(64, 48), image_format="JPEG", mode="RGB", color="teal", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def create_photo(*, uploader_id=None):
    """Store an unattached photo, files included."""
    return store_photo(file=ContentFile(build_image_bytes()), uploader_id=uploader_id or uuid4())
