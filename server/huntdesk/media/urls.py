"""URLs of stored photos."""

from uuid import UUID

from huntdesk.settings import get_settings


def build_media_url(completion_id: UUID) -> str:
    """Return the URL without a media token. It needs a staff access token as Bearer."""
    return f"{get_settings().public_url}/completions/{completion_id}/media"
