"""Checks that an upload is an image, by its content."""

from io import BytesIO

from PIL import Image

from mastline.core.errors import InvalidInputError, PayloadTooLargeError
from mastline.core.limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXEL_COUNT, MEGABYTE

# Pillow reports a JPEG with an embedded depth or gain map as MPO.
MEDIA_TYPES = {"JPEG": "image/jpeg", "MPO": "image/jpeg", "PNG": "image/png", "WEBP": "image/webp"}


def detect_media_type(content: bytes) -> str:
    """Return the media type of a complete JPEG, PNG or WebP image within the limits."""
    if len(content) > MAX_PHOTO_BYTES:
        raise _build_size_error(f"{MAX_PHOTO_BYTES // MEGABYTE} MB")
    pixel_limit_error = _build_size_error(f"{MAX_PHOTO_PIXEL_COUNT // 1_000_000} megapixels")
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"]) as image:
            if image.width * image.height > MAX_PHOTO_PIXEL_COUNT:
                raise pixel_limit_error
            media_type = MEDIA_TYPES[str(image.format)]
            if media_type == "image/jpeg":
                # Only decoding reveals a truncated JPEG; the smallest scale needs little memory.
                image.draft(None, (1, 1))
                image.load()
            else:
                image.verify()
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise InvalidInputError(
            "invalid_photo",
            "This file is not a complete JPEG, PNG or WebP photo",
            f"file could not be decoded: {type(error).__name__}",
        ) from error
    return media_type


def _build_size_error(limit: str) -> PayloadTooLargeError:
    return PayloadTooLargeError(
        "photo_too_large", f"This photo is larger than the limit of {limit}"
    )
