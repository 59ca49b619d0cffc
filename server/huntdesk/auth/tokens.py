"""Signed tokens. The `aud` claim holds the type, so one type is never accepted as another."""

from datetime import timedelta
from enum import StrEnum, auto
from functools import cache
from hashlib import sha256
from typing import Any
from uuid import UUID, uuid4

import jwt

from huntdesk.clock import get_current_time
from huntdesk.errors import UnauthorizedError
from huntdesk.settings import get_settings


class TokenType(StrEnum):
    ACCESS = auto()
    REFRESH = auto()
    PARTICIPANT = auto()
    MEDIA = auto()


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), "HS256")


def encode_token(
    token_type: TokenType, subject: UUID, lifetime: timedelta | None, **claims: object
) -> str:
    """Sign a token for `subject`. It has no `exp` claim when `lifetime` is None."""
    payload = {"aud": token_type.value, "sub": str(subject), "jti": uuid4().hex, **claims}
    if lifetime is not None:
        payload["exp"] = get_current_time() + lifetime
    return jwt.encode(payload, get_signing_key())


def decode_token(token_type: TokenType, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, get_signing_key(), audience=token_type.value)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
