from collections import defaultdict

import pytest

from tests.support.factories import create_hunt, create_location
from tests.support.responses import get_error, get_item_values

LOCATION_BODY = {
    "name": "Muscat",
    "lat": 23.6,
    "lng": 58.5,
    "timezone": "Asia/Muscat",
    "currency": "OMR",
}


@pytest.mark.parametrize(("currency", "expected_decimals"), [("JPY", 0), ("USD", 2), ("OMR", 3)])
def test_location_reports_currency_decimals(director, currency, expected_decimals):
    response = director.post("/locations", LOCATION_BODY | {"currency": currency})

    assert response.json()["currencyDecimals"] == expected_decimals


def test_currency_is_normalized(director):
    response = director.post("/locations", LOCATION_BODY | {"currency": " eur "})

    assert response.json()["currency"] == "EUR"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("timezone", "Mars/Olympus"), ("timezone", "+04:00"), ("currency", "ABC")],
)
def test_unknown_option_returns_field_error(director, field_name, value):
    response = director.post("/locations", LOCATION_BODY | {field_name: value})

    assert list(response.json()["fields"]) == [field_name]


def test_operator_sees_own_locations(operator, location):
    create_location(name="Other")

    assert get_item_values(operator.get("/locations"), "name") == [location.name]


def test_currency_is_editable_without_hunts(director, location):
    response = director.patch(f"/locations/{location.id}", {"currency": "EUR"})

    assert response.json()["currency"] == "EUR"


def test_currency_is_fixed_once_location_has_a_hunt(director, location):
    create_hunt(location)

    response = director.patch(f"/locations/{location.id}", {"currency": "EUR"})

    assert get_error(response) == (409, "currency_fixed")


def test_options_hold_current_zone_names(director):
    timezones = director.get("/location-options").json()["timezones"]

    assert {"Asia/Kolkata", "Europe/Kyiv", "UTC"} <= set(timezones)


def test_options_describe_each_currency(director):
    currencies = director.get("/location-options").json()["currencies"]

    assert {"currency": "JPY", "currencyDecimals": 0, "name": "Japanese Yen"} in currencies


def test_currency_decimals_match_the_released_ones(director):
    """A Babel upgrade that changes one of these needs a migration of the stored amounts."""
    currencies = director.get("/location-options").json()["currencies"]

    codes_by_decimals = defaultdict(set)
    for option in currencies:
        codes_by_decimals[option["currencyDecimals"]].add(option["currency"])
    del codes_by_decimals[2]
    assert {decimals: " ".join(sorted(codes)) for decimals, codes in codes_by_decimals.items()} == {
        0: "AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PYG "
        "RWF SOS SYP UGX VND VUV XAF XOF XPF YER",
        3: "BHD JOD KWD LYD OMR TND",
    }
