import pytest
from pydantic import TypeAdapter, ValidationError

from huntdesk.fields import Email

validate_email = TypeAdapter(Email).validate_python


@pytest.mark.parametrize(
    "text", [" José@Example.com\n", "jose\u0301@example.com", "\u202ajosé@example.com\u200b"]
)
def test_typed_forms_give_the_same_address(text):
    assert validate_email(text) == "josé@example.com"


@pytest.mark.parametrize(
    "text", ["staff", "a@b", "a@b..c", "a@b.c, d@e.f", "A <a@b.c>", "a@b.c\r\nBcc: d", "a\x00@b.c"]
)
def test_malformed_address_is_refused(text):
    with pytest.raises(ValidationError, match="Enter an email address"):
        validate_email(text)
