"""Validated field types that several request schemas share."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from huntdesk.models.base import LONG_TEXT_LENGTH, SHORT_TEXT_LENGTH

# Excludes the characters that delimit addresses in a mail header.
EMAIL_ATOM = r"""[^\s.@<>()\[\],;:"\\]+"""
EMAIL_PATTERN = re.compile(rf"{EMAIL_ATOM}(\.{EMAIL_ATOM})*@{EMAIL_ATOM}(\.{EMAIL_ATOM})+")


def override_message(message: str) -> WrapValidator:
    """Report `message` for any failure of the constraints that precede this annotation."""

    def validate_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError as error:
            raise ValueError(message) from error

    return WrapValidator(validate_value)


def normalize_email(text: str) -> str:
    # An address that is pasted from a contact card often has invisible format characters.
    email = "".join(character for character in text if unicodedata.category(character) != "Cf")
    if not (email.isprintable() and EMAIL_PATTERN.fullmatch(email)):
        raise ValueError("Enter an email address, such as name@example.com")
    return unicodedata.normalize("NFC", email.lower())


def convert_to_utc(timestamp: datetime) -> datetime:
    if not 1970 <= timestamp.year <= 2999:
        raise ValueError("Enter a year from 1970 to 2999")
    return timestamp.astimezone(UTC)


OptionalShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=SHORT_TEXT_LENGTH)
]
OptionalLongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=LONG_TEXT_LENGTH)
]
ShortText = Annotated[OptionalShortText, StringConstraints(min_length=1)]
LongText = Annotated[OptionalLongText, StringConstraints(min_length=1)]

Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=12, max_length=128),
    override_message("Use 12 to 128 characters"),
]

Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Version = Annotated[int, Field(strict=True, ge=0)]

Latitude = Annotated[
    float, Field(strict=True, ge=-90, le=90), override_message("Enter a latitude from -90 to 90")
]
Longitude = Annotated[
    float,
    Field(strict=True, ge=-180, le=180),
    override_message("Enter a longitude from -180 to 180"),
]

PriceCents = Annotated[
    int,
    Field(strict=True, ge=0, le=100_000_000),
    override_message("Enter a price from 0 to 100,000,000 minor units"),
]
CashCents = Annotated[
    int,
    Field(strict=True, ge=0, le=2_000_000_000),
    override_message("Enter an amount from 0 to 2,000,000,000 minor units"),
]
