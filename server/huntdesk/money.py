"""Currency facts. Amounts are integers in minor units."""

from functools import cache

from babel.numbers import get_currency_precision


@cache
def get_currency_decimals(currency: str) -> int:
    return get_currency_precision(currency)
