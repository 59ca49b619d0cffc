"""Configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and the command line need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_scheme(cls, database_url: str) -> str:
        scheme = urlsplit(database_url).scheme
        if scheme != "mysql":
            raise ValueError(f'DATABASE_URL must use the mysql scheme, got "{scheme}"')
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
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
