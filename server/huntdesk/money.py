"""Currency facts and arithmetic. Amounts are integers in minor units."""

from decimal import Decimal
from functools import cache

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, cast, func


@cache
def get_currency_decimals(currency: str) -> int:
    return get_currency_precision(currency)


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-get_currency_decimals(currency))


def build_integer_sum(column: SQLColumnExpression[int]) -> ColumnElement[int]:
    """Return the sum of `column` as an integer; MySQL's SUM is a DECIMAL, or NULL for no rows."""
    return cast(func.coalesce(func.sum(column), 0), Integer)
