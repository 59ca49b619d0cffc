import pytest

from tests.support.factories import (
    create_challenge,
    create_completion,
    create_hunt,
    create_participant,
    create_stop,
)
from tests.support.responses import get_error, get_item_values

STOP_BODY = {"title": "Navy Pier", "clue": "Look east", "lat": 41.891672, "lng": -87.607862}


def create_stops(hunt, titles):
    return [create_stop(hunt, order=order, title=title) for order, title in enumerate(titles, 1)]


def put_stop_order(staff, hunt, stops):
    return staff.put(f"/hunts/{hunt.id}/stop-order", {"stopIds": [str(stop.id) for stop in stops]})


def test_new_stop_is_last_with_default_radius(operator, location):
    hunt = create_hunt(location)
    create_stop(hunt)

    body = operator.post(f"/hunts/{hunt.id}/stops", STOP_BODY).json()

    assert (body["order"], body["radiusM"]) == (2, 50)


def test_coordinates_keep_their_precision(operator, location):
    body = operator.post(f"/hunts/{create_hunt(location).id}/stops", STOP_BODY).json()

    assert (body["lat"], body["lng"]) == (41.891672, -87.607862)


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"radiusM": 9}, 422),
        ({"radiusM": 10}, 201),
        ({"radiusM": 500}, 201),
        ({"radiusM": 501}, 422),
        ({"lat": 90, "lng": -180}, 201),
        ({"lat": 90.1}, 422),
        ({"lng": -180.1}, 422),
    ],
)
def test_radius_and_coordinates_are_range_checked(operator, location, overrides, expected_status):
    response = operator.post(f"/hunts/{create_hunt(location).id}/stops", STOP_BODY | overrides)

    assert response.status_code == expected_status


def test_hunt_holds_at_most_200_stops(operator, location):
    hunt = create_hunt(location)
    create_stops(hunt, ["Stop"] * 199)

    at_limit, over_limit = (operator.post(f"/hunts/{hunt.id}/stops", STOP_BODY) for _ in range(2))

    assert (at_limit.status_code, over_limit.status_code) == (201, 422)
    assert "200" in over_limit.json()["message"]


@pytest.mark.parametrize(
    ("status", "expected_code"), [("live", "hunt_live"), ("ended", "hunt_read_only")]
)
def test_stop_changes_are_refused_in_status(operator, location, status, expected_code):
    hunt = create_hunt(location, status)
    stop = create_stop(hunt)

    responses = [
        operator.post(f"/hunts/{hunt.id}/stops", STOP_BODY),
        operator.patch(f"/stops/{stop.id}", {"version": 1, "title": "Renamed"}),
        put_stop_order(operator, hunt, [stop]),
        operator.delete(f"/stops/{stop.id}"),
    ]

    assert set(map(get_error, responses)) == {(409, expected_code)}


def test_stop_of_paused_hunt_is_editable(operator, location):
    stop = create_stop(create_hunt(location, "paused"))

    response = operator.patch(f"/stops/{stop.id}", {"version": 1, "radiusM": 80})

    assert response.json()["radiusM"] == 80


def test_update_with_stale_version_returns_409(operator, location):
    stop = create_stop(create_hunt(location), version=2)

    response = operator.patch(f"/stops/{stop.id}", {"version": 1, "title": "Renamed"})

    assert get_error(response) == (409, "version_conflict")


def test_reordering_is_stored(operator, location):
    hunt = create_hunt(location)
    first, second, third = create_stops(hunt, "ABC")

    put_stop_order(operator, hunt, [third, first, second])

    assert get_item_values(operator.get(f"/hunts/{hunt.id}/stops"), "title") == ["C", "A", "B"]


@pytest.mark.parametrize("indexes", [[0], [0, 0], [0, 1, 1]])
def test_order_must_list_each_stop_once(operator, location, indexes):
    hunt = create_hunt(location)
    stops = create_stops(hunt, "AB")

    assert put_stop_order(operator, hunt, [stops[index] for index in indexes]).status_code == 422


def test_deletion_renumbers_remaining_stops(operator, location):
    hunt = create_hunt(location)
    first, *_ = create_stops(hunt, "ABC")

    operator.delete(f"/stops/{first.id}")

    assert get_item_values(operator.get(f"/hunts/{hunt.id}/stops"), "order") == [1, 2]


def test_stop_with_completions_cannot_be_deleted(operator, location):
    hunt = create_hunt(location, "paused")
    stop = create_stop(hunt)
    create_completion(create_participant(hunt), create_challenge(stop))

    assert get_error(operator.delete(f"/stops/{stop.id}")) == (409, "stop_has_completions")


def test_stop_counts_challenges_by_status(operator, location):
    stop = create_stop(create_hunt(location))
    for status in ("pending", "pending", "approved"):
        create_challenge(stop, status=status)

    [body] = operator.get(f"/hunts/{stop.hunt_id}/stops").json()["items"]

    assert (body["pendingChallengeCount"], body["approvedChallengeCount"]) == (2, 1)
