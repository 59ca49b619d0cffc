from datetime import timedelta

import pytest

from tests.support.clients import run_concurrently
from tests.support.factories import (
    create_challenge,
    create_hunt,
    create_location,
    create_sale,
    create_stop,
    create_unlock_codes,
)
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def hunt_body(location):
    return {
        "locationId": str(location.id),
        "name": "Riverwalk Riddles",
        "description": "",
        "startsAt": "2030-06-01T10:00:00-05:00",
        "endsAt": "2030-06-01T14:00:00-05:00",
        "capacity": 20,
        "priceCents": 1500,
    }


def test_created_hunt_is_draft_in_location_currency(director, hunt_body):
    location_id = str(create_location(currency="JPY").id)

    body = director.post("/hunts", hunt_body | {"locationId": location_id}).json()

    assert (body["status"], body["currency"], body["currencyDecimals"]) == ("draft", "JPY", 0)


def test_timestamps_are_returned_in_utc(operator, hunt_body):
    assert operator.post("/hunts", hunt_body).json()["startsAt"] == "2030-06-01T15:00:00Z"


def test_name_is_trimmed_and_keeps_emoji(operator, hunt_body):
    assert operator.post("/hunts", hunt_body | {"name": " 🎃 Café \n"}).json()["name"] == "🎃 Café"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "🎃" * 120),
        ("description", "🎃" * 2000),
        ("capacity", 5000),
        ("priceCents", 0),
        ("priceCents", 100_000_000),
    ],
    ids=["name", "description", "capacity", "minimum price", "maximum price"],
)
def test_value_at_limit_is_stored(operator, hunt_body, field_name, value):
    assert operator.post("/hunts", hunt_body | {field_name: value}).json()[field_name] == value


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("name", "   ", "required"),
        pytest.param("name", "x" * 121, "120", id="long name"),
        pytest.param("description", "x" * 2001, "2,000", id="long description"),
        ("capacity", 0, "1–5,000"),
        ("capacity", 5001, "1–5,000"),
        ("capacity", True, "whole number"),
        ("priceCents", 100_000_001, "100,000,000"),
        ("priceCents", 15.5, "minor units"),
        ("startsAt", "2030-06-01T10:00:00", "offset"),
        ("endsAt", "2030-06-01T10:00:00-05:00", "later than the start"),
        ("endsAt", "9999-12-31T23:00:00-05:00", "2999"),
    ],
)
def test_invalid_value_returns_field_error(operator, hunt_body, field_name, value, expected_text):
    response = operator.post("/hunts", hunt_body | {field_name: value})

    assert response.status_code == 422
    assert expected_text in response.json()["fields"][field_name]


def test_creation_assigns_concierges(operator, concierge, hunt_body):
    operator.post("/hunts", hunt_body | {"conciergeIds": [str(concierge.id)]})

    assert get_item_values(concierge.get("/hunts"), "name") == ["Riverwalk Riddles"]


def test_creation_with_invalid_concierge_stores_no_hunt(operator, partner, hunt_body):
    response = operator.post("/hunts", hunt_body | {"conciergeIds": [str(partner.id)]})

    assert response.status_code == 422
    assert operator.get("/hunts").json()["items"] == []


def test_update_changes_only_given_fields(operator, location):
    hunt = create_hunt(location)

    body = operator.patch(f"/hunts/{hunt.id}", {"version": 1, "name": "Renamed"}).json()

    assert (body["name"], body["capacity"], body["version"]) == ("Renamed", hunt.capacity, 2)


def test_only_one_concurrent_update_of_a_version_succeeds(operator, location):
    hunt = create_hunt(location)

    responses = run_concurrently(
        lambda name: operator.patch(f"/hunts/{hunt.id}", {"version": 1, "name": name}), "ABC"
    )

    assert sorted(map(get_error, responses)) == [(200, None), *[(409, "version_conflict")] * 2]


@pytest.mark.parametrize(("capacity", "expected_status"), [(3, 200), (2, 409)])
def test_capacity_cannot_be_below_allocated_tickets(operator, location, capacity, expected_status):
    hunt = create_hunt(location, "live")
    create_unlock_codes(hunt, 3)

    response = operator.patch(f"/hunts/{hunt.id}", {"version": 1, "capacity": capacity})

    assert response.status_code == expected_status


def test_moved_draft_takes_currency_of_new_location(director, location):
    hunt = create_hunt(location)
    changes = {"version": 1, "locationId": str(create_location(currency="EUR").id)}

    assert director.patch(f"/hunts/{hunt.id}", changes).json()["currency"] == "EUR"


def test_location_is_fixed_after_draft(director, location):
    hunt = create_hunt(location, "published")
    changes = {"version": 1, "locationId": str(create_location().id)}

    assert get_error(director.patch(f"/hunts/{hunt.id}", changes)) == (409, "location_fixed")


def test_location_of_draft_with_a_conflict_sale_is_fixed(director, location):
    hunt = create_hunt(location, "draft")
    create_sale(hunt, stored_status="pending", conflict_reason="hunt_not_on_sale")
    changes = {"version": 1, "locationId": str(create_location().id)}

    assert get_error(director.patch(f"/hunts/{hunt.id}", changes)) == (409, "location_fixed")


@pytest.mark.parametrize(("minutes", "expected_status"), [(0, 200), (1, 409)])
def test_starts_at_is_fixed_once_live(operator, location, minutes, expected_status):
    hunt = create_hunt(location, "live")
    starts_at = (hunt.starts_at + timedelta(minutes=minutes)).isoformat()

    response = operator.patch(f"/hunts/{hunt.id}", {"version": 1, "startsAt": starts_at})

    assert response.status_code == expected_status


def test_ends_at_of_live_hunt_cannot_move_to_the_past(operator, location):
    hunt = create_hunt(location, "live")
    changes = {"version": 1, "endsAt": (hunt.starts_at + timedelta(minutes=1)).isoformat()}

    assert get_error(operator.patch(f"/hunts/{hunt.id}", changes)) == (409, "end_time_passed")


@pytest.mark.parametrize("status", ["ended", "archived"])
def test_past_hunt_is_read_only(operator, location, status):
    hunt = create_hunt(location, status)

    response = operator.patch(f"/hunts/{hunt.id}", {"version": 1, "name": "Renamed"})

    assert get_error(response) == (409, "hunt_read_only")


def test_deletion_removes_hunt_with_its_challenges(operator, location):
    hunt = create_hunt(location)
    create_challenge(create_stop(hunt))

    assert operator.delete(f"/hunts/{hunt.id}").status_code == 204
    assert operator.get("/challenges").json()["items"] == []


def test_hunt_with_sale_cannot_be_deleted(operator, location):
    hunt = create_hunt(location, "live")
    create_sale(hunt, stored_status="failed")

    assert get_error(operator.delete(f"/hunts/{hunt.id}")) == (409, "hunt_has_sales")
