"""Finds the files of a completion for staff who can see its hunt."""

from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.media.storage import get_photo_path, get_thumbnail_path
from huntdesk.media.tasks import create_thumbnail
from huntdesk.participants.scope import get_visible_completion
from huntdesk.worker import enqueue_after_commit


def find_photo(session: Session, staff: AuthenticatedStaff, completion_id: UUID) -> Path:
    file_name = get_visible_completion(session, staff, completion_id).media_file_name
    if file_name is None or not get_photo_path(file_name).exists():
        raise NotFoundError("photo")
    return get_photo_path(file_name)


def find_thumbnail(session: Session, staff: AuthenticatedStaff, completion_id: UUID) -> Path:
    """Return the photo itself while its thumbnail is missing, and enqueue the task again."""
    photo_path = find_photo(session, staff, completion_id)
    thumbnail_path = get_thumbnail_path(photo_path.name)
    if thumbnail_path.exists():
        return thumbnail_path
    enqueue_after_commit(session, create_thumbnail.s(photo_path.name))
    return photo_path
