"""The connection pool and the transaction boundary."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache, lru_cache
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Engine, Select, SQLColumnExpression, and_, create_engine
from sqlalchemy.orm import Session

from huntdesk.settings import DatabaseSettings

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

AFTER_COMMIT_KEY = "after_commit_callbacks"

# Decorates a function that builds a statement for one staff member. Building a large statement
# takes longer than executing it. The statement holds no data, so it cannot become stale.
cache_statement = lru_cache(maxsize=256)


@cache
def get_engine() -> Engine:
    return create_engine(
        DatabaseSettings().sqlalchemy_url,
        # Under REPEATABLE READ, a count made after a lock would use the snapshot from before it.
        isolation_level="READ COMMITTED",
        pool_size=10,
        max_overflow=0,
        pool_timeout=5,
        pool_pre_ping=True,
        # Closing a Connection already rolls back its open transaction.
        pool_reset_on_return=None,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": 2,
            "read_timeout": 5,
            "write_timeout": 5,
        },
    )


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Commit when the block ends, or roll back if it raises; then run after-commit callbacks."""
    callbacks: list[Callable[[], object]] = []
    session = Session(get_engine(), expire_on_commit=False, info={AFTER_COMMIT_KEY: callbacks})
    with session, session.begin():
        yield session
    for callback in callbacks:
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Run `callback` after `session` has committed and released its locks and its connection."""
    session.info[AFTER_COMMIT_KEY].append(callback)


def lock_rows(statement: SelectT) -> SelectT:
    """Make `statement` a locking read that overwrites attributes loaded before the lock."""
    return statement.with_for_update().execution_options(populate_existing=True)


def build_between_condition(
    column: SQLColumnExpression[Any], start: object, end: object
) -> ColumnElement[bool]:
    """Equals BETWEEN, for which MySQL would parse a date or time bound again for every row."""
    return and_(column >= start, column <= end)
