"""Turns an upload into upright JPEG files without metadata."""

from io import BytesIO
from typing import NamedTuple

from django.core.files import File
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from photos.errors import InvalidPhotoError, PhotoTooLargeError, TooManyPixelsError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "GIF")
FULL_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (800, 800)
JPEG_QUALITY = 80

register_heif_opener()


class ProcessedPhoto(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_photo(file: File) -> ProcessedPhoto:
    if file.size > MAX_FILE_BYTES:
        raise PhotoTooLargeError(f"file has {file.size} bytes; the limit is {MAX_FILE_BYTES}.")

    try:
        image = _decode_image(file)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"file has more than {MAX_PIXEL_COUNT} pixels.") from error
    except Exception as error:
        # Malformed data makes Pillow raise many unrelated types, IndexError among them.
        formats = ", ".join(ACCEPTED_FORMATS)
        raise InvalidPhotoError(f"file is not a complete image in one of {formats}.") from error

    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return ProcessedPhoto(_encode_jpeg(image), _encode_jpeg(thumbnail), *image.size)


def _decode_image(file: File) -> Image.Image:
    # `open` reads the header only, so the size is checked before any pixel is decoded.
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError

    image.thumbnail(FULL_SIZE)
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image holds no EXIF, XMP or comment, and gives transparent areas a background.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    return canvas


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return buffer.getvalue()
