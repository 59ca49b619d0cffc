"""Values that a JSON Schema generator does not produce, in each field of each route."""

from uuid import uuid4

import pytest

from huntdesk.pagination import encode_cursor
from tests.support.openapi import DOCUMENTED_ROUTES, get_field_schemas
from tests.support.routes import parametrize_routes

# JavaScript leaves one when it cuts a string inside an emoji.
LONE_SURROGATE = "Team \ud83c"
NUMBERS = [float("nan"), float("inf"), 2**63, 10**400]

VALUES_BY_FORMAT_OR_TYPE = {
    "string": [LONE_SURROGATE, "Team\x00 '%_\\ 🎃"],
    "integer": NUMBERS,
    "number": NUMBERS,
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"],
}


def list_unusual_fields(route):
    fields = []
    for name, schema in get_field_schemas(route).items():
        values = VALUES_BY_FORMAT_OR_TYPE.get(schema.get("format", schema["type"]), [])
        fields += [{name: value} for value in [None, *values]]
    if "startDate" in get_field_schemas(route):
        fields += [{"startDate": day, "endDate": day} for day in VALUES_BY_FORMAT_OR_TYPE["date"]]
    return fields


@parametrize_routes(route for route in DOCUMENTED_ROUTES if get_field_schemas(route))
def test_unusual_value_causes_no_server_error(client, route):
    scenario = route.create_scenario(client)

    for fields in list_unusual_fields(route):
        response = route.send_request(scenario, route.get_valid_token(scenario), **fields)

        assert not response.is_server_error, ascii(fields)
        if route.method != "GET" and response.is_success:
            scenario = route.create_scenario(client)


@pytest.mark.parametrize("timestamp", VALUES_BY_FORMAT_OR_TYPE["date-time"])
def test_cursor_with_timestamp_out_of_range_is_a_field_error(operator, timestamp):
    cursor = encode_cursor(0, f'["2027-03-13", "{timestamp}", "{uuid4()}"]')

    assert list(operator.get("/sales", params={"cursor": cursor}).json()["fields"]) == ["cursor"]


def test_lone_surrogate_gets_a_message_that_names_the_cause(client):
    response = client.post("/participant/redemptions", content=rb'{"displayName": "Team \ud83c"}')

    assert response.json()["fields"]["displayName"] == "Remove the incomplete emoji or symbol"


def test_error_report_with_lone_surrogate_is_accepted(client):
    content = rb"""{"appVersion": "1.0.0", "platform": "ios",
        "errors": [{"errorType": "Error\ud83c", "stack": "at save\ud83c (main.jsbundle:1:2)"}]}"""

    response = client.post("/telemetry", content=content)

    assert response.status_code == 204
