from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image

from core.errors import DomainError
from photos.errors import InvalidPhotoError
from photos.processing import process_photo
from photos.tests.factories import build_image_bytes

ROTATE_90_DEGREES = 6


def process_image(**options):
    return process_photo(ContentFile(build_image_bytes(**options)))


def open_image(content):
    return Image.open(BytesIO(content))


def test_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_DEGREES

    photo = process_image(size=(3200, 1600), exif=exif)

    assert open_image(photo.content).size == (photo.width, photo.height) == (800, 1600)


def test_metadata_is_removed_from_both_variants():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"secret"}

    photo = process_image(exif=exif, comment="secret", xmp=b"secret")

    assert b"secret" not in photo.content + photo.thumbnail_content


def test_thumbnail_is_feed_sized():
    photo = process_image(size=(4000, 3000))

    assert open_image(photo.thumbnail_content).size == (800, 600)


def test_small_image_is_not_enlarged():
    assert open_image(process_image(size=(64, 48)).content).size == (64, 48)


def test_transparent_area_becomes_white():
    photo = process_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert open_image(photo.content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "CMYK"),
        ("JPEG", "L"),
        ("PNG", "P"),
        ("PNG", "I;16"),
        ("WEBP", "RGB"),
        ("HEIF", "RGB"),
        ("GIF", "P"),
    ],
)
def test_accepted_format_becomes_a_jpeg(image_format, mode):
    photo = process_image(image_format=image_format, mode=mode, color=1, size=(1700, 40))

    assert open_image(photo.content).format == "JPEG"


def test_other_image_format_is_rejected():
    with pytest.raises(InvalidPhotoError):
        process_image(image_format="TIFF")


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(deadline=None, max_examples=300)
@given(strategies.sampled_from(["JPEG", "PNG", "WEBP", "GIF"]), strategies.data())
def test_corrupted_file_gives_a_jpeg_or_a_client_error(image_format, data):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_DEGREES
    content = bytearray(build_image_bytes(image_format=image_format, exif=exif))
    index = data.draw(strategies.integers(0, len(content) - 1))
    content[index] = data.draw(strategies.integers(0, 255))

    try:
        outcome = open_image(process_photo(ContentFile(content)).content).format
    except DomainError as error:
        outcome = error.status_code

    assert outcome in ("JPEG", 400)
