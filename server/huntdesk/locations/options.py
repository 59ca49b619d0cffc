"""The time zones and currencies that a location can have."""

from functools import cache
from importlib.resources import files

from babel import Locale
from babel.numbers import get_territory_currencies


@cache
def get_timezones() -> list[str]:
    """Return the tzdata package's zones, which unlike the system's are the same on every host."""
    zone_names = files("tzdata").joinpath("zones").read_text().split()
    return sorted(name for name in zone_names if "/" in name or name == "UTC")


@cache
def get_currency_names() -> dict[str, str]:
    """Return the English name of each currency that is legal tender, by ISO 4217 code."""
    locale = Locale("en")
    codes = {
        code
        for territory in locale.territories
        for code in get_territory_currencies(str(territory))
    }
    return {code: locale.currencies.get(code, code) for code in sorted(codes)}
