"""Builds and inspects images."""

from io import BytesIO

from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_photo(image_format="JPEG", size=(128, 64), **options):
    """Return an image whose left half is black and whose right half is white."""
    image = Image.new("RGB", size, "white")
    image.paste("black", (0, 0, image.width // 2, image.height))
    return encode_image(image, image_format, **options)
