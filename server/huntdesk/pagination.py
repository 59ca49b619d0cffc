"""Keyset pagination. A cursor encodes the sort key values of the last row of its page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import Field, NonNegativeInt, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    String,
    and_,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import Session

from huntdesk.errors import InvalidInputError
from huntdesk.fields import Timestamp
from huntdesk.json_rows import build_json_value
from huntdesk.schemas import Page, RequestSchema, ResponseSchema

ResponseT = TypeVar("ResponseT", bound=ResponseSchema)

ALL_ROWS = true()
CURSOR_ADAPTER = TypeAdapter(tuple[NonNegativeInt, list[str | int]])


class PageQuery(RequestSchema):
    """Base of the query parameters of every paginated route."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=50, ge=1, le=200)


class RecordKey(ResponseSchema):
    """An item of a page whose full rows are too costly to build before the sort."""

    id: UUID


class SortOrder:
    """The order of the rows that match `condition`.

    `keys` must not be nullable, and their combination must be unique.
    """

    def __init__(
        self,
        *keys: SQLColumnExpression[Any],
        is_descending: bool = False,
        condition: ColumnElement[bool] = ALL_ROWS,
    ) -> None:
        self.keys = list(select(*keys).selected_columns)
        self.is_descending = is_descending
        self.condition = condition
        self.clauses = [key.desc() if is_descending else key for key in self.keys]
        self.key_array = func.json_array(*map(build_json_value, self.keys), type_=String)

    def build_cursor_condition(self, key_values: list[str | int]) -> ColumnElement[bool]:
        """Expand `(a, b) > (x, y)`, because MySQL uses no index range for a row comparison."""
        alternatives = []
        equalities: list[ColumnElement[bool]] = []
        for key, key_value in zip(self.keys, key_values, strict=True):
            value_type = Timestamp if key.type.python_type is datetime else key.type.python_type
            value = TypeAdapter(value_type).validate_python(key_value)
            alternatives.append(
                and_(*equalities, key < value if self.is_descending else key > value)
            )
            equalities.append(key == value)
        return or_(*alternatives)


def encode_cursor(order_index: int, key_array: str) -> str:
    return urlsafe_b64encode(f"[{order_index},{key_array}]".encode()).decode()


def decode_cursor(
    cursor: str | None, orders: Sequence[SortOrder]
) -> tuple[int, ColumnElement[bool]]:
    """Return the index in `orders` at which the page starts, and the condition for its rows."""
    if not cursor:
        return 0, ALL_ROWS
    try:
        order_index, key_values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return order_index, orders[order_index].build_cursor_condition(key_values)
    except (ValueError, IndexError) as error:
        raise InvalidInputError({"cursor": "Use the nextCursor of the previous page"}) from error


def fetch_page(
    session: Session,
    statement: Select[str],
    schema: type[ResponseT],
    query: PageQuery,
    *orders: SortOrder,
) -> Page[ResponseT]:
    """Return one page of the JSON rows of `statement`.

    With several `orders`, the rows of each follow those of the previous one, and each is read
    by a query of its own, which can use its own index.
    """
    first_index, cursor_condition = decode_cursor(query.cursor, orders)
    items: list[ResponseT] = []
    last_position = (first_index, "")
    for index, order in enumerate(orders[first_index:], first_index):
        rows = session.execute(
            statement.add_columns(order.key_array)
            .where(order.condition, cursor_condition if index == first_index else ALL_ROWS)
            .order_by(*order.clauses)
            .limit(query.limit + 1 - len(items))
        )
        for document, key_array in rows.all():
            if len(items) == query.limit:
                return Page(items=items, next_cursor=encode_cursor(*last_position))
            items.append(schema.model_validate_json(document))
            last_position = (index, key_array)
    return Page(items=items, next_cursor=None)


def build_single_page(schema: type[ResponseT], records: Iterable[object]) -> Page[ResponseT]:
    """Return every record of a bounded list."""
    return Page(items=[schema.model_validate(record) for record in records], next_cursor=None)
