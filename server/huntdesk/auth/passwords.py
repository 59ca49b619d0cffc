"""Argon2 password hashing."""

import secrets
from collections.abc import AsyncIterator
from functools import cache
from unicodedata import normalize

from fastapi import Depends
from pwdlib import PasswordHash

PASSWORD_HASHER = PasswordHash.recommended()


def hash_password(password: str) -> str:
    return PASSWORD_HASHER.hash(normalize("NFKC", password))


@cache
def get_placeholder_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so timing does not reveal accounts."""
    return PASSWORD_HASHER.verify(
        normalize("NFKC", password), password_hash or get_placeholder_hash()
    )


async def acquire_hashing_slot() -> AsyncIterator[None]:
    yield


# Argon2 allocates 64 MB per hash. Routes that share this dependency run one at a time, and
# waiting requests occupy no worker thread.
SERIALIZED_HASHING = Depends(acquire_hashing_slot, scope="function", max_concurrency=1)
