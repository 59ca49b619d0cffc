"""A list has no 404: it leaves out the records that are out of scope."""

import pytest

from tests.support.route_table import RECORD_KEYS_BY_LIST_ROUTE

pytestmark = pytest.mark.parametrize(
    ("route", "role"),
    [(route, role) for route in RECORD_KEYS_BY_LIST_ROUTE for role in route.roles],
    ids=str,
)


def is_record_listed(route, scenario, staff):
    record_id = scenario[RECORD_KEYS_BY_LIST_ROUTE[route]]
    return record_id in route.send_request(scenario, staff.access_token).raise_for_status().text


def test_list_includes_record_in_scope(client, route, role):
    scenario = route.create_scenario(client, role)

    assert is_record_listed(route, scenario, scenario.caller)


def test_list_includes_another_location_only_for_director(client, route, role):
    scenario, other_scenario = route.create_scenario(client), route.create_scenario(client, role)

    assert is_record_listed(route, scenario, other_scenario.caller) == (role == "director")
