"""Files under MEDIA_DIRECTORY."""

import os
from pathlib import Path
from uuid import uuid4

from huntdesk.settings import get_settings


def get_photo_path(file_name: str) -> Path:
    return get_settings().media_directory / "photos" / file_name


def get_thumbnail_path(file_name: str) -> Path:
    return get_settings().media_directory / "thumbnails" / file_name


def write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
