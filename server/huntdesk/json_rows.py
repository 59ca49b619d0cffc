"""Selects a wide row as one JSON value. PyMySQL decodes each column in Python, which is slow."""

from collections.abc import Mapping
from typing import Any, TypeVar

from pydantic import BaseModel
from sqlalchemy import (
    JSON,
    ColumnElement,
    FromClause,
    Select,
    SQLColumnExpression,
    String,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import Session

from huntdesk.models.base import UtcDateTime

ModelT = TypeVar("ModelT", bound=BaseModel)


def build_json_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Mark a timestamp as UTC, and make MariaDB nest a JSON value instead of quoting it."""
    if isinstance(column.type, UtcDateTime):
        return func.concat(column, literal_column("'Z'"))
    if isinstance(column.type, JSON):
        return func.json_extract(column, literal_column("'$'"))
    return column


def build_json_row(*columns: SQLColumnExpression[Any] | FromClause) -> ColumnElement[str]:
    """Return a JSON object keyed by the names of `columns`. A table stands for its columns."""
    arguments: list[ColumnElement[Any]] = []
    for name, column in select(*columns).selected_columns.items():
        # A literal key is not escaped again at each execution, as a parameter would be.
        arguments += [literal_column(f"'{name}'"), build_json_value(column)]
    return func.json_object(*arguments, type_=String)


def build_json_array(element: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Aggregate `element` into a JSON array, which is empty for no rows."""
    return func.coalesce(func.json_arrayagg(element), func.json_array(), type_=JSON)


def select_json_rows(*columns: SQLColumnExpression[Any] | FromClause) -> Select[str]:
    return select(build_json_row(*columns))


def fetch_json_rows(
    session: Session,
    statement: Select[str],
    schema: type[ModelT],
    parameters: Mapping[str, object] | None = None,
) -> list[ModelT]:
    return [schema.model_validate_json(row) for row in session.scalars(statement, parameters).all()]


def find_json_row(
    session: Session,
    statement: Select[str],
    schema: type[ModelT],
    parameters: Mapping[str, object] | None = None,
) -> ModelT | None:
    return next(iter(fetch_json_rows(session, statement, schema, parameters)), None)
