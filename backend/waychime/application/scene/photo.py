"""Validates an uploaded JPEG, applies its EXIF orientation and resizes it."""

from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from waychime.domain.errors import InvalidRequestError

MAX_JPEG_BYTES = 8 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MIN_SIDE_PX = 32
MAX_ASPECT_RATIO = 8
WORKING_SIDE_PX = 1024


def decode_photo(jpeg: bytes) -> Image.Image:
    """Return an upright RGB image whose longer side is WORKING_SIDE_PX."""
    try:
        image = JpegImageFile(BytesIO(jpeg))
        _check_size(*image.size)
        # Lets the decoder skip the detail that the resize would discard.
        image.draft("RGB", (WORKING_SIDE_PX, WORKING_SIDE_PX))
        upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidRequestError("The body is not a complete JPEG image.") from error
    return ImageOps.contain(upright_image, (WORKING_SIDE_PX, WORKING_SIDE_PX))


def encode_photo(image: Image.Image) -> bytes:
    """Return a JPEG of the pixels alone, without the upload's location or other metadata."""
    output = BytesIO()
    image.save(output, "JPEG", quality=85, exif=b"", xmp=b"", comment=b"")
    return output.getvalue()


def _check_size(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise InvalidRequestError(f"The image has more than {MAX_PIXEL_COUNT} pixels.")
    shorter_side, longer_side = sorted((width, height))
    if shorter_side < MIN_SIDE_PX or longer_side > MAX_ASPECT_RATIO * shorter_side:
        raise InvalidRequestError(
            f"Each side must have at least {MIN_SIDE_PX} pixels, "
            f"and the aspect ratio must not exceed {MAX_ASPECT_RATIO}."
        )
