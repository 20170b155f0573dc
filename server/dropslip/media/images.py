"""Checks an uploaded image and encodes it again."""

import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from dropslip.errors import ApiError, ErrorCode, build_field_error

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 85
# Pillow has no single exception for a damaged file.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, LookupError, TypeError, struct.error)


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    content_type: str


def build_pixel_limit_error() -> ApiError:
    return build_field_error(ErrorCode.IMAGE_TOO_LARGE, "file", f"The image exceeds {MAX_PIXEL_COUNT} pixels.")


def flatten_image(image: Image.Image) -> Image.Image:
    """Copies only the pixels, onto white: metadata is left behind, and ink stays readable in a dark theme."""
    colored_image = image.convert("RGBA")
    flat_image = Image.new("RGB", image.size, "white")
    flat_image.paste(colored_image, mask=colored_image)
    return flat_image


def encode_image(image: Image.Image) -> EncodedImage:
    image_format = "PNG" if image.format == "PNG" else "JPEG"
    image.thumbnail(MAX_STORED_SIZE)
    flat_image = flatten_image(image)
    # Given the original, exif_transpose would write its other tags again, and fail on a malformed one.
    flat_image.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation)
    ImageOps.exif_transpose(flat_image, in_place=True)
    output = BytesIO()
    flat_image.save(output, image_format, quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), Image.MIME[image_format])


def normalize_image(content: bytes) -> EncodedImage:
    """Returns the JPEG or PNG in `content` upright, without metadata and within MAX_STORED_SIZE."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(413, ErrorCode.IMAGE_TOO_LARGE, f"file: {len(content)} bytes exceed {MAX_IMAGE_BYTES}.")
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise build_pixel_limit_error()
            return encode_image(image)
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except DECODING_ERRORS as error:
        raise build_field_error(ErrorCode.INVALID_IMAGE, "file", "Not a complete JPEG or PNG image.") from error
