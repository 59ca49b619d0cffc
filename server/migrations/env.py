"""Runs migrations on the database at DATABASE_URL."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine

from huntdesk.models.base import Base, UtcDateTime
from huntdesk.settings import DatabaseSettings


def render_item(
    item_type: str, item: object, autogen_context: AutogenContext
) -> str | Literal[False]:
    """Render UtcDateTime as its storage type, so migrations import no application code."""
    if item_type == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


# Unlike the API's engine, this one has no read timeout: an ALTER TABLE can take minutes.
engine = create_engine(DatabaseSettings().sqlalchemy_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
