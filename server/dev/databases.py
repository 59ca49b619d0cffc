"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

from huntdesk.database import get_engine
from huntdesk.redis_client import get_key_prefix, get_redis
from huntdesk.settings import SERVER_DIRECTORY, DatabaseSettings

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/huntdesk_dev"


def execute_database_statement(statement_prefix: str) -> None:
    """Execute `statement_prefix` followed by the quoted database name of DATABASE_URL."""
    url = DatabaseSettings().sqlalchemy_url
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    database_name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.begin() as connection:
        connection.exec_driver_sql(f"{statement_prefix} {database_name}")


def prepare_database() -> None:
    """Create the database at DATABASE_URL if it is missing, and migrate it."""
    execute_database_statement("CREATE DATABASE IF NOT EXISTS")
    command.upgrade(Config(SERVER_DIRECTORY / "alembic.ini"), "head")


def delete_redis_keys() -> None:
    """Delete the Redis keys that belong to the database at DATABASE_URL."""
    for key in get_redis().scan_iter(f"{get_key_prefix()}*", count=1000):
        get_redis().delete(key)


@contextmanager
def use_temporary_database(name_prefix: str) -> Iterator[None]:
    """Point DATABASE_URL at a new migrated database on the same server, and drop it on exit."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    url = server_url.set(database=f"{name_prefix}_{token_hex(4)}")
    os.environ["DATABASE_URL"] = url.render_as_string(hide_password=False)
    prepare_database()
    try:
        yield
    finally:
        get_engine().dispose()
        execute_database_statement("DROP DATABASE")
        delete_redis_keys()
