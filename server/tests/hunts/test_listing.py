from datetime import timedelta

import pytest

from huntdesk.clock import get_current_time
from tests.support.factories import (
    assign_concierge,
    create_hunt,
    create_location,
    create_participant,
    create_sale,
    create_stop,
    create_unlock_codes,
)
from tests.support.responses import get_error, get_item_values


def fetch_all_hunt_ids(staff, limit):
    hunt_ids, cursor = [], ""
    while cursor is not None:
        response = staff.get("/hunts", params={"limit": limit, "cursor": cursor})
        hunt_ids += get_item_values(response, "id")
        cursor = response.json()["nextCursor"]
    return hunt_ids


def test_operator_sees_hunts_at_own_locations(operator, location):
    create_hunt(location, name="Own")
    create_hunt(create_location(), name="Other")

    assert get_item_values(operator.get("/hunts"), "name") == ["Own"]


def test_concierge_sees_assigned_hunts(concierge, location):
    assign_concierge(create_hunt(location, "live", name="Assigned"), concierge)
    create_hunt(location, "live", name="Unassigned")

    assert get_item_values(concierge.get("/hunts"), "name") == ["Assigned"]


def test_partner_sees_no_drafts(partner, location):
    create_hunt(location, "draft")
    create_hunt(location, "published")

    assert get_item_values(partner.get("/hunts"), "status") == ["published"]


def test_live_hunts_are_listed_first(director, location):
    expected_statuses = ["live", "paused", "published", "draft", "ended", "archived"]
    for status in sorted(expected_statuses):
        create_hunt(location, status)

    assert get_item_values(director.get("/hunts"), "status") == expected_statuses


def test_status_filter_follows_schedule(clock, director, location):
    hunt = create_hunt(location, "published")
    clock.move_to(hunt.starts_at)

    assert get_item_values(director.get("/hunts?status=live"), "id") == [str(hunt.id)]
    assert get_item_values(director.get("/hunts?status=published"), "id") == []


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [(" CAFE ", ["Café Crawl"]), ("%", ["100% Pizza"]), ("_", []), ("🍕", [])],
)
def test_search_matches_literal_text(director, location, search, expected_names):
    for name in ("Café Crawl", "100% Pizza", "🎃 Night"):
        create_hunt(location, name=name)

    response = director.get("/hunts", params={"search": search})

    assert get_item_values(response, "name") == expected_names


def test_pages_contain_each_hunt_once(director, location):
    for status in ("live", "draft", "draft", "ended", "ended"):
        create_hunt(location, status)

    assert fetch_all_hunt_ids(director, limit=2) == get_item_values(director.get("/hunts"), "id")


@pytest.mark.parametrize("cursor", ["not base64", "WzFd", "é"])
def test_malformed_cursor_returns_422(director, cursor):
    assert get_error(director.get("/hunts", params={"cursor": cursor})) == (422, "invalid_input")


def test_hunt_counts_stops_and_participants(director, location):
    hunt = create_hunt(location, "live")
    create_stop(hunt)
    create_stop(hunt, order=2)
    create_participant(hunt)

    [item] = director.get("/hunts").json()["items"]

    assert (item["stopCount"], item["participantCount"]) == (2, 1)


def test_remaining_capacity_subtracts_valid_codes_and_unexpired_reservations(director, location):
    hunt = create_hunt(location, "live", capacity=20)
    create_unlock_codes(hunt, 1)
    create_unlock_codes(hunt, 2, status="void")
    for quantity, minutes in ((4, 5), (8, -5)):
        reserved_until = get_current_time() + timedelta(minutes=minutes)
        create_sale(hunt, quantity, stored_status="pending", reserved_until=reserved_until)

    assert get_item_values(director.get("/hunts"), "remainingCapacity") == [15]


@pytest.mark.parametrize("limit", [1, 2, 3])
def test_pages_follow_list_order_across_statuses(director, location, limit):
    schedule = [("draft", 1), ("draft", 2), ("ended", -1), ("published", -9), ("archived", -2)]
    expected_ids = []
    for status, hours in schedule:
        starts_at = get_current_time() + timedelta(hours=hours)
        ends_at = starts_at + timedelta(hours=4)
        hunt = create_hunt(location, status, starts_at=starts_at, ends_at=ends_at)
        expected_ids.append(str(hunt.id))

    assert fetch_all_hunt_ids(director, limit) == expected_ids
