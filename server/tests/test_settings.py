import pytest
from pydantic import ValidationError

from huntdesk.settings import Settings


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("DATABASE_URL", "postgres://127.0.0.1/huntdesk", "must use the mysql scheme"),
        ("PUBLIC_URL", "huntdesk.example", "must use the http or https scheme"),
        ("SMTP_URL", "127.0.0.1:25", "must use the smtp or smtps scheme"),
        ("SECRET_KEY", "short", "at least 32"),
        ("SSO_ISSUER", "https://sso.example", "must be set together"),
    ],
)
def test_invalid_variable_is_rejected(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=expected_message):
        Settings()


def test_trailing_slash_of_public_url_is_removed(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://huntdesk.example/")

    assert Settings().public_url == "https://huntdesk.example"
