"""Configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

SERVER_DIRECTORY = Path(__file__).parent.parent

ENCODING_ADVICE = "percent-encode special characters in its user and password"


def check_url(variable_name: str, url: str, *allowed_schemes: str) -> None:
    try:
        parts = urlsplit(url)
        scheme, _port = parts.scheme, parts.port
    except ValueError:
        # The parser's own message quotes part of the password.
        raise ValueError(
            f"{variable_name} has an invalid host or port: {ENCODING_ADVICE}"
        ) from None
    if scheme not in allowed_schemes:
        expected = " or ".join(allowed_schemes)
        raise ValueError(f'{variable_name} must use the {expected} scheme, got "{scheme}"')


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and the command line need."""

    model_config = SettingsConfigDict(
        # With this alias, an error names the variable instead of the field.
        alias_generator=str.upper,
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        check_url("DATABASE_URL", database_url, "mysql")
        # SQLAlchemy would read the rest of the password as the host, and name it in its errors.
        if database_url.count("@") > 1:
            raise ValueError(f'DATABASE_URL has more than one "@": {ENCODING_ADVICE}')
        if not urlsplit(database_url).path.strip("/"):
            raise ValueError("DATABASE_URL must end with a database name, such as /huntdesk")
        return database_url

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="mysql+pymysql")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str = Field(default="redis://127.0.0.1:6379/0", repr=False)
    public_url: str = ""
    smtp_url: str = Field(default="smtp://127.0.0.1:25", repr=False)
    mail_from: str = "Huntdesk <huntdesk@localhost>"
    media_directory: Path = SERVER_DIRECTORY / "media"
    sso_issuer: str | None = None
    sso_audience: str | None = None
    sso_jwks_url: str | None = None

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, redis_url: str) -> str:
        check_url("REDIS_URL", redis_url, "redis", "rediss")
        return redis_url

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        if public_url:
            check_url("PUBLIC_URL", public_url, "http", "https")
        return public_url.rstrip("/")

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_url(cls, smtp_url: str) -> str:
        check_url("SMTP_URL", smtp_url, "smtp", "smtps")
        return smtp_url

    @model_validator(mode="after")
    def validate_sso_variables(self) -> Self:
        values = (self.sso_issuer, self.sso_audience, self.sso_jwks_url)
        if any(values) and not all(values):
            raise ValueError("SSO_ISSUER, SSO_AUDIENCE and SSO_JWKS_URL must be set together")
        return self


@cache
def get_settings() -> Settings:
    return Settings()
