"""URLs of stored photos, and the media tokens in them."""

from uuid import UUID

from huntdesk.auth.dependencies import AuthenticatedStaff, load_signed_in_staff
from huntdesk.auth.tokens import TokenType, decode_token, encode_token
from huntdesk.clock import get_current_time
from huntdesk.errors import UnauthorizedError
from huntdesk.settings import get_settings

TOKEN_PERIOD_SECONDS = 30 * 60


def build_media_url(completion_id: UUID) -> str:
    """Return the URL without a media token. It needs a staff access token as Bearer."""
    return f"{get_settings().public_url}/completions/{completion_id}/media"


def issue_media_token(staff: AuthenticatedStaff, completion_id: UUID) -> str:
    """Return the same token throughout a period, so images cache. It lasts one further period."""
    period_index = int(get_current_time().timestamp()) // TOKEN_PERIOD_SECONDS
    expiry_time = (period_index + 2) * TOKEN_PERIOD_SECONDS
    return encode_token(
        TokenType.MEDIA, staff.sign_in_id, lifetime=None, exp=expiry_time, jti=completion_id.hex
    )


def build_signed_urls(staff: AuthenticatedStaff, completion_id: UUID) -> tuple[str, str]:
    """Return the URLs of the photo and of its thumbnail, which need no request header."""
    media_url = build_media_url(completion_id)
    token = issue_media_token(staff, completion_id)
    return f"{media_url}?token={token}", f"{media_url}/thumbnail?token={token}"


def authenticate_media_token(token: str, completion_id: UUID) -> AuthenticatedStaff:
    claims = decode_token(TokenType.MEDIA, token)
    if claims["jti"] != completion_id.hex:
        raise UnauthorizedError
    return load_signed_in_staff(UUID(claims["sub"]))
