"""URLs of stored photos, and the media tokens in them."""

from uuid import UUID

from huntdesk.auth.dependencies import AuthenticatedStaff, load_signed_in_staff
from huntdesk.auth.tokens import TokenType, decode_token, encode_token
from huntdesk.clock import get_current_time
from huntdesk.public_url import get_caller_base_url
from huntdesk.settings import get_settings

TOKEN_PERIOD_SECONDS = 30 * 60


def build_media_path(completion_id: UUID) -> str:
    return f"/completions/{completion_id}/media"


def build_media_url(completion_id: UUID) -> str:
    """Return the URL without a media token. It needs a staff access token as Bearer."""
    return get_settings().public_url + build_media_path(completion_id)


def build_signed_urls(completion_id: UUID, media_token: str) -> tuple[str, str]:
    """Return the URLs of the photo and of its thumbnail, which need no request header."""
    media_url = get_caller_base_url() + build_media_path(completion_id)
    return f"{media_url}?token={media_token}", f"{media_url}/thumbnail?token={media_token}"


def issue_media_token(staff: AuthenticatedStaff) -> str:
    """Return the same token throughout a period, so images cache. It lasts one further period."""
    period_index = int(get_current_time().timestamp()) // TOKEN_PERIOD_SECONDS
    expiry_time = (period_index + 2) * TOKEN_PERIOD_SECONDS
    return encode_token(
        TokenType.MEDIA, staff.sign_in_id, lifetime=None, exp=expiry_time, jti=str(period_index)
    )


def authenticate_media_token(media_token: str) -> AuthenticatedStaff:
    return load_signed_in_staff(UUID(decode_token(TokenType.MEDIA, media_token)["sub"]))
