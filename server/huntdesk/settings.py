"""Configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


def check_url_scheme(variable_name: str, url: str, *allowed_schemes: str) -> None:
    scheme = urlsplit(url).scheme
    if scheme not in allowed_schemes:
        expected = " or ".join(allowed_schemes)
        raise ValueError(f'{variable_name} must use the {expected} scheme, got "{scheme}"')


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and the command line need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_scheme(cls, database_url: str) -> str:
        check_url_scheme("DATABASE_URL", database_url, "mysql")
        return database_url

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="mysql+pymysql")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str = Field(default="redis://127.0.0.1:6379/0", repr=False)
    public_url: str = "http://127.0.0.1:8000"
    smtp_url: str = Field(default="smtp://127.0.0.1:25", repr=False)
    mail_from: str = "Huntdesk <huntdesk@localhost>"
    media_directory: Path = Path("media")
    sso_issuer: str | None = None
    sso_audience: str | None = None
    sso_jwks_url: str | None = None

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        check_url_scheme("PUBLIC_URL", public_url, "http", "https")
        return public_url.rstrip("/")

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_scheme(cls, smtp_url: str) -> str:
        check_url_scheme("SMTP_URL", smtp_url, "smtp", "smtps")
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
