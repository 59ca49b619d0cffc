"""Selects a wide row as one JSON value. PyMySQL decodes each column in Python, which is slow."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, String, func, literal_column, select

from huntdesk.models.base import UtcDateTime


def build_json_row(*columns: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return a JSON object keyed by the names of `columns`, with timestamps marked as UTC."""
    arguments: list[ColumnElement[Any]] = []
    for name, column in select(*columns).selected_columns.items():
        is_timestamp = isinstance(column.type, UtcDateTime)
        # A literal key is not escaped again at each execution, as a parameter would be.
        arguments.append(literal_column(f"'{name}'"))
        arguments.append(func.concat(column, "Z") if is_timestamp else column)
    return func.json_object(*arguments, type_=String)
