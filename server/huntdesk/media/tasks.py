from PIL import Image

from huntdesk.media.converter import encode_jpeg
from huntdesk.media.storage import get_photo_path, get_thumbnail_path, write_file_atomically
from huntdesk.worker import app

MAX_THUMBNAIL_SIDE_PIXELS = 512


@app.task
def create_thumbnail(file_name: str) -> None:
    thumbnail_path = get_thumbnail_path(file_name)
    if not thumbnail_path.exists():
        with Image.open(get_photo_path(file_name)) as photo:
            write_file_atomically(thumbnail_path, encode_jpeg(photo, MAX_THUMBNAIL_SIDE_PIXELS))
