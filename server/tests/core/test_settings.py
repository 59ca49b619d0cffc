from traceback import format_exception

import httpx2
import pytest
from pydantic import ValidationError

from dev.processes import run_api_process
from huntdesk.settings import SERVER_DIRECTORY, Settings

SECRET = "s3cr3t"


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("DATABASE_URL", "postgres://127.0.0.1/huntdesk", "must use the mysql scheme"),
        ("DATABASE_URL", "mysql://root@127.0.0.1:3306", "must end with a database name"),
        ("PUBLIC_URL", "huntdesk.example", "must use the http or https scheme"),
        ("SMTP_URL", "127.0.0.1:25", "must use the smtp or smtps scheme"),
        ("SECRET_KEY", "short", "at least 32"),
        ("SECRET_KEY", "", r"SECRET_KEY\s+Field required"),
        ("REDIS_URL", "127.0.0.1:6379", "must use the redis or rediss scheme"),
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


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", f"postgres://user:{SECRET}@127.0.0.1/huntdesk"),
        ("DATABASE_URL", f"mysql://user:a@{SECRET}@127.0.0.1/huntdesk"),
        ("REDIS_URL", f"redis://:{SECRET}/a@127.0.0.1"),
        ("SMTP_URL", f"smtp://user:[{SECRET}]@127.0.0.1"),
        ("SECRET_KEY", SECRET),
    ],
)
def test_error_names_the_variable_without_its_secret(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name) as error:
        Settings()

    assert SECRET not in "".join(format_exception(error.value))


def test_default_media_directory_is_independent_of_working_directory(monkeypatch, tmp_path):
    monkeypatch.delenv("MEDIA_DIRECTORY")
    monkeypatch.chdir(tmp_path)

    assert Settings().media_directory.absolute() == SERVER_DIRECTORY / "media"


def test_api_starts_without_optional_variables():
    with run_api_process(PUBLIC_URL="", SMTP_URL="", MEDIA_DIRECTORY="") as api_url:
        assert httpx2.get(f"{api_url}/health/ready", timeout=60).status_code == 200
