"""Keyset pagination. A cursor encodes the sort key values of the last row of its page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterable, Sequence
from typing import Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Label, Select, SQLColumnExpression, and_, or_
from sqlalchemy.orm import Session

from huntdesk.errors import InvalidInputError
from huntdesk.schemas import Page, RequestSchema, ResponseSchema

ResponseT = TypeVar("ResponseT", bound=ResponseSchema)


class PageQuery(RequestSchema):
    """Base of the query parameters of every paginated route."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=50, ge=1, le=200)


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[Label[Any]]) -> list[object]:
    try:
        values = TypeAdapter(list[str | int]).validate_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        ]
    except ValueError as error:
        raise InvalidInputError({"cursor": "Use the nextCursor of the previous page"}) from error


def build_cursor_condition(
    cursor: str, sort_columns: Sequence[Label[Any]], is_descending: bool
) -> ColumnElement[bool]:
    """Expand `(a, b) > (x, y)`, because MySQL uses no index range for a row comparison."""
    alternatives = []
    equalities: list[ColumnElement[bool]] = []
    for column, value in zip(sort_columns, decode_cursor(cursor, sort_columns), strict=True):
        alternatives.append(and_(*equalities, column < value if is_descending else column > value))
        equalities.append(column == value)
    return or_(*alternatives)


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    schema: type[ResponseT],
    query: PageQuery,
    *,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = False,
) -> Page[ResponseT]:
    """Return one page of `statement`, whose columns are named like the fields of `schema`.

    `sort_keys` must not be nullable, and their combination must be unique.
    """
    sort_columns: list[Label[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
    ]
    if query.cursor:
        statement = statement.where(
            build_cursor_condition(query.cursor, sort_columns, is_descending)
        )
    rows = session.execute(
        statement.add_columns(*sort_columns)
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(query.limit + 1)
    ).all()
    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return Page(
        items=[schema.model_validate(row._asdict()) for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][-len(sort_keys) :]) if has_next_page else None,
    )


def build_single_page(schema: type[ResponseT], records: Iterable[object]) -> Page[ResponseT]:
    """Return every record of a bounded list."""
    return Page(items=[schema.model_validate(record) for record in records], next_cursor=None)
