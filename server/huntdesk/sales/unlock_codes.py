"""Generation and normalization of unlock codes."""

import unicodedata
from secrets import token_bytes
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from huntdesk.errors import ServiceUnavailableError
from huntdesk.models.sales import UnlockCode, UnlockCodeStatus

# 32 characters, a divisor of 256, so a random byte selects each with equal probability.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8
MAX_INSERT_ATTEMPTS = 5

INSERT_UNLOCK_CODE = insert(UnlockCode)


def generate_unlock_code() -> str:
    return "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in token_bytes(CODE_LENGTH))


def normalize_unlock_code(text: str) -> str:
    """Convert typed `text` to the stored form: upper case, half width, without separators."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()


def issue_unlock_codes(
    session: Session, sale_id: UUID, hunt_id: UUID, quantity: int
) -> list[dict[str, object]]:
    """Insert `quantity` codes and return their rows. The caller holds the lock on the hunt."""
    for _ in range(MAX_INSERT_ATTEMPTS):
        rows: list[dict[str, object]] = [
            {
                "id": uuid4(),
                "sale_id": sale_id,
                "hunt_id": hunt_id,
                "code": generate_unlock_code(),
                "status": UnlockCodeStatus.ISSUED,
                "redeemed_at": None,
            }
            for _ in range(quantity)
        ]
        try:
            session.connection().execute(INSERT_UNLOCK_CODE, rows)
        except IntegrityError:
            # A duplicate code rolls back this one multi-row INSERT, not the transaction.
            continue
        return rows
    raise ServiceUnavailableError
