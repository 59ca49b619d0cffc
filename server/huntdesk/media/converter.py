"""Converts the image on standard input to a JPEG on standard output.

It runs as a child process, so a decoder's memory and crashes stay out of the API process.
"""

import sys
import warnings
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from huntdesk.media.limits import (
    MAX_PHOTO_MEGAPIXELS,
    TOO_MANY_PIXELS_EXIT_CODE,
    UNREADABLE_EXIT_CODE,
)

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PHOTO_SIDE_PIXELS = 2048
JPEG_QUALITY = 85


def encode_jpeg(image: Image.Image, max_side_pixels: int) -> bytes:
    """Return `image` upright and opaque, with no metadata but its RGB color profile."""
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    if image.mode == "I;16":
        # Conversion to 8 bits clips values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    image.thumbnail((max_side_pixels, max_side_pixels))
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def main() -> None:
    register_heif_opener()
    Image.MAX_IMAGE_PIXELS = MAX_PHOTO_MEGAPIXELS * 1_000_000
    warnings.simplefilter("error", Image.DecompressionBombWarning)
    try:
        image = Image.open(BytesIO(sys.stdin.buffer.read()), formats=ACCEPTED_FORMATS)
        jpeg = encode_jpeg(image, MAX_PHOTO_SIDE_PIXELS)
    except (Image.DecompressionBombWarning, Image.DecompressionBombError):
        sys.exit(TOO_MANY_PIXELS_EXIT_CODE)
    # Decoders report corrupt data with many unrelated exception types.
    except Exception:
        sys.exit(UNREADABLE_EXIT_CODE)
    sys.stdout.buffer.write(jpeg)


if __name__ == "__main__":
    main()
