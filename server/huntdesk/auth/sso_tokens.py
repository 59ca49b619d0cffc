"""Verification of the sign-in service's link tokens against its JWKS."""

from datetime import UTC, datetime, timedelta
from functools import cache

import httpx2
from authlib.oauth2.claims import ClaimsOption
from authlib.oidc.core import IDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet
from joserfc.jws import JWSRegistry
from pydantic import BaseModel, Field, FutureDatetime

from huntdesk.clock import get_current_time
from huntdesk.errors import ConflictError, ServiceUnavailableError, UnauthorizedError
from huntdesk.fields import Email
from huntdesk.logs import log_exception, logger
from huntdesk.settings import get_settings

JWKS_TIMEOUT_SECONDS = 3
JWKS_MAX_AGE = timedelta(minutes=10)
# An unknown `kid` can mean a key rotation, so it causes a fetch at most this often.
JWKS_MIN_REFRESH_INTERVAL = timedelta(seconds=10)
CLOCK_SKEW_SECONDS = 60

JWS_REGISTRY = JWSRegistry(
    algorithms=[f"{family}{size}" for family in ("RS", "PS", "ES") for size in (256, 384, 512)],
    strict_check_header=False,
)


class InvalidSsoLinkError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_link",
            "This sign-in link has expired or was already used. "
            "Get a new one from your sign-in service, or sign in with your password.",
        )


class SsoClaims(BaseModel):
    sub: str = Field(min_length=1, max_length=255)
    jti: str = Field(min_length=1)
    # Has no allowance for clock skew, because a used `jti` is stored only until `exp`.
    exp: FutureDatetime
    email: Email | None = None
    email_verified: bool = False


def fetch_key_set(jwks_url: str) -> KeySet:
    try:
        response = httpx2.get(jwks_url, timeout=JWKS_TIMEOUT_SECONDS).raise_for_status()
        return KeySet.import_key_set(response.json())
    except (httpx2.HTTPError, JoseError, KeyError, ValueError) as error:
        log_exception("jwks_fetch_failed", error)
        raise ServiceUnavailableError(
            "The sign-in service can't be reached. Try again, or sign in with your password."
        ) from error


class KeySetCache:
    def __init__(self, jwks_url: str) -> None:
        self.jwks_url = jwks_url
        self.key_set = KeySet([])
        self.fetched_at = datetime.min.replace(tzinfo=UTC)

    def get_key_set(self, max_age: timedelta) -> KeySet:
        if get_current_time() - self.fetched_at >= max_age:
            self.key_set = fetch_key_set(self.jwks_url)
            self.fetched_at = get_current_time()
        return self.key_set


@cache
def get_key_set_cache(jwks_url: str) -> KeySetCache:
    return KeySetCache(jwks_url)


def verify_signature(token: str, jwks_url: str) -> jwt.Token:
    key_set_cache = get_key_set_cache(jwks_url)
    try:
        return jwt.decode(token, key_set_cache.get_key_set(JWKS_MAX_AGE), registry=JWS_REGISTRY)
    except InvalidKeyIdError:
        key_set = key_set_cache.get_key_set(JWKS_MIN_REFRESH_INTERVAL)
        return jwt.decode(token, key_set, registry=JWS_REGISTRY)


def verify_sso_token(token: str) -> SsoClaims:
    """Check the signature, issuer, audience and expiry. The caller checks that `jti` is unused."""
    settings = get_settings()
    if not (settings.sso_issuer and settings.sso_audience and settings.sso_jwks_url):
        message = "Single sign-on isn't set up. Sign in with your email and password."
        raise ConflictError("sso_disabled", message)
    options: dict[str, ClaimsOption] = {
        "iss": {"essential": True, "value": settings.sso_issuer},
        "aud": {"essential": True, "value": settings.sso_audience},
        "jti": {"essential": True},
    }
    try:
        decoded = verify_signature(token, settings.sso_jwks_url)
        IDToken(decoded.claims, decoded.header, options).validate(leeway=CLOCK_SKEW_SECONDS)
        return SsoClaims.model_validate(decoded.claims)
    # joserfc raises TypeError for a header that is not a JSON object.
    except (JoseError, TypeError, ValueError) as error:
        logger.info("sso_token_rejected", exception_type=type(error).__name__)
        raise InvalidSsoLinkError from error
