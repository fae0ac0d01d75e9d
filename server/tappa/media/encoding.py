"""Converts an uploaded image to upright WebP files without metadata."""

from enum import StrEnum
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from tappa.media.errors import ImageTooLargeError, InvalidImageError

MAX_PIXEL_COUNT = 110_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF")
FULL_SIZE_PIXELS = (720, 720)
THUMBNAIL_SIZE_PIXELS = (120, 120)
FULL_QUALITY = 80
THUMBNAIL_QUALITY = 65

register_heif_opener()
# _decode_image enforces MAX_PIXEL_COUNT. Pillow's own limit would only warn at this size.
Image.MAX_IMAGE_PIXELS = None


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def encode_photo(upload: bytes) -> dict[PhotoSize, bytes]:
    try:
        image = _decode_image(upload)
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise InvalidImageError(f"file is not a readable image in {ACCEPTED_FORMATS}") from error

    return {
        PhotoSize.FULL: _encode_webp(image, FULL_QUALITY),
        PhotoSize.THUMBNAIL: _encode_webp(
            ImageOps.fit(image, THUMBNAIL_SIZE_PIXELS), THUMBNAIL_QUALITY
        ),
    }


def _decode_image(upload: bytes) -> Image.Image:
    with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as source:
        pixel_count = source.width * source.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(f"file has {pixel_count} pixels, over {MAX_PIXEL_COUNT}")
        source.thumbnail(FULL_SIZE_PIXELS)
        upright_image = ImageOps.exif_transpose(source).convert("RGBA")

    # Copying the pixels to a new image drops all metadata and fills transparent areas.
    image = Image.new("RGB", upright_image.size, "white")
    image.paste(upright_image, mask=upright_image)
    return image


def _encode_webp(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=quality)
    return output.getvalue()
