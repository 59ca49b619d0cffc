"""Sends every row of the route table as every kind of caller."""

import pytest
from fastapi import WebSocketDisconnect
from fastapi.routing import iter_route_contexts

from huntdesk.auth.sign_ins import create_sign_in
from huntdesk.database import begin_transaction
from tests.support.clients import StaffClient
from tests.support.factories import create_account, create_staff
from tests.support.responses import get_error
from tests.support.route_table import (
    ALL_ROLES,
    ALL_ROUTES,
    CLOSE_SHIFT,
    COMPLETION_ROUTES,
    HUNT_ROUTES,
    LIVE_SOCKET,
    LIVE_SOCKET_WITHOUT_UPGRADE,
    LOCATION_ROUTES,
    PARTICIPANT_ROUTES,
    PUBLIC_ROUTES,
    STAFF_ROUTES,
)
from tests.support.routes import parametrize_routes
from tests.support.scenario import Scenario

SUCCESS = "success"
INVALID_TOKEN = (401, "invalid_token")
FORBIDDEN = (403, "forbidden")
NO_STAFF_ACCESS = (403, "no_staff_access")
NOT_FOUND = (404, "not_found")

# A close code is this offset plus the HTTP status of the same error.
CLOSE_CODE_OFFSET = 4000


@pytest.fixture(autouse=True)
def empty_database():
    """Keep the records of module-scoped fixtures. No test reads the Scenario of another."""


@pytest.fixture(scope="module")
def other_location_tokens(client):
    """By role, the access tokens of staff whose location and hunt no test uses."""
    return {role: Scenario(client, role).caller.access_token for role in ALL_ROLES}


@pytest.fixture(scope="module")
def suspended_tokens(client):
    return [
        StaffClient(client, create_staff(role, status="suspended")).access_token
        for role in ALL_ROLES
    ]


@pytest.fixture(scope="module")
def token_without_profile(environment):
    account = create_account()
    with begin_transaction() as session:
        return create_sign_in(session, account.id).access_token


def get_socket_outcome(scenario, token):
    with scenario.client.websocket_connect(LIVE_SOCKET.path.format_map(scenario)) as socket:
        socket.send_json({"type": "authenticate", "accessToken": token})
        try:
            assert socket.receive_json() == {"type": "ready"}
        except WebSocketDisconnect as disconnect:
            return disconnect.code - CLOSE_CODE_OFFSET, disconnect.reason
    return SUCCESS


def get_outcome(route, scenario, token):
    if route is LIVE_SOCKET:
        return get_socket_outcome(scenario, token)
    response = route.send_request(scenario, token)
    return SUCCESS if response.is_success else get_error(response)


def test_table_has_one_row_for_each_route(client):
    route_names = [
        f"{method} {route.path}"
        for route in iter_route_contexts(client.app.routes)
        for method in route.methods or ["WEBSOCKET"]
        if method != "HEAD"
    ]

    assert sorted(route.name for route in ALL_ROUTES) == sorted(route_names)


@parametrize_routes(STAFF_ROUTES)
def test_only_permitted_roles_succeed_in_scope(client, route):
    for role in ALL_ROLES:
        scenario = route.create_scenario(client, role)

        outcome = get_outcome(route, scenario, scenario.caller.access_token)

        assert outcome == (SUCCESS if role in route.roles else FORBIDDEN), role


@parametrize_routes(HUNT_ROUTES + LOCATION_ROUTES)
def test_only_director_succeeds_from_another_location(client, route, other_location_tokens):
    scenario = route.create_scenario(client)

    for role in ("operator", "concierge", "partner"):
        expected_outcomes = [NOT_FOUND] if role in route.roles else [NOT_FOUND, FORBIDDEN]
        assert get_outcome(route, scenario, other_location_tokens[role]) in expected_outcomes, role
    assert get_outcome(route, scenario, other_location_tokens["director"]) == SUCCESS


@parametrize_routes(route for route in HUNT_ROUTES if "concierge" in route.roles)
def test_unassigned_hunt_at_own_location_is_not_found_for_concierge(client, route):
    scenario = route.create_scenario(client)
    concierge = StaffClient(client, create_staff("concierge", [scenario.location]))

    assert get_outcome(route, scenario, concierge.access_token) == NOT_FOUND


@parametrize_routes(route for route in HUNT_ROUTES if "partner" in route.roles)
def test_draft_at_own_location_is_not_found_for_partner(client, route):
    scenario = Scenario(client, "partner", hunt="draft")

    assert get_outcome(route, scenario, scenario.caller.access_token) == NOT_FOUND


@pytest.mark.parametrize("role", ALL_ROLES)
def test_shift_of_another_seller_cannot_be_closed(client, role):
    scenario = Scenario(client, "concierge")
    colleague = StaffClient(client, create_staff(role, [scenario.location]))

    assert get_outcome(CLOSE_SHIFT, scenario, colleague.access_token) == NOT_FOUND


@parametrize_routes(STAFF_ROUTES)
def test_staff_route_needs_access_token(client, route):
    scenario = route.create_scenario(client)

    assert get_outcome(route, scenario, None) == INVALID_TOKEN
    assert get_outcome(route, scenario, scenario.participant.token) == INVALID_TOKEN


@parametrize_routes(STAFF_ROUTES)
def test_staff_route_needs_active_profile(client, route, suspended_tokens, token_without_profile):
    scenario = route.create_scenario(client)
    tokens = [*suspended_tokens, token_without_profile]

    assert {get_outcome(route, scenario, token) for token in tokens} == {NO_STAFF_ACCESS}


@parametrize_routes(PARTICIPANT_ROUTES)
def test_participant_route_succeeds_for_participant(client, route):
    scenario = route.create_scenario(client)

    assert get_outcome(route, scenario, scenario.participant.token) == SUCCESS


@parametrize_routes(PARTICIPANT_ROUTES)
def test_participant_route_needs_participant_token(client, route, other_location_tokens):
    scenario = route.create_scenario(client)
    tokens = [None, *other_location_tokens.values()]

    assert {get_outcome(route, scenario, token) for token in tokens} == {INVALID_TOKEN}


@parametrize_routes(COMPLETION_ROUTES)
def test_challenge_of_another_hunt_is_not_found_for_participant(client, route):
    scenario, other_scenario = route.create_scenario(client), route.create_scenario(client)

    assert get_outcome(route, scenario, other_scenario.participant.token) == NOT_FOUND


@parametrize_routes(PUBLIC_ROUTES)
def test_public_route_succeeds_for_anyone(
    client, route, issuer, other_location_tokens, suspended_tokens
):
    tokens = [None, suspended_tokens[0], *other_location_tokens.values()]

    outcomes = {get_outcome(route, route.create_scenario(client), token) for token in tokens}

    assert outcomes == {SUCCESS}


def test_live_route_without_upgrade_returns_426_for_anyone(client, other_location_tokens):
    scenario = Scenario(client)
    tokens = [None, *other_location_tokens.values()]

    outcomes = {get_outcome(LIVE_SOCKET_WITHOUT_UPGRADE, scenario, token) for token in tokens}

    assert outcomes == {(426, "upgrade_required")}
