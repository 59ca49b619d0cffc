from datetime import timedelta
from uuid import uuid4

import pytest

from huntdesk.clock import get_current_time
from tests.support.analytics import fetch_dashboard, fetch_location_analytics
from tests.support.factories import (
    create_challenge,
    create_completion,
    create_hunt,
    create_location,
    create_participant,
    create_stop,
    save_record,
)
from tests.support.responses import get_error
from tests.support.sales import post_card_sale, post_cash_sale, post_price_conflict, post_replay

EMPTY_FIGURES = {"visits": 0, "completions": 0, "revenueCents": 0, "avgCompletionMin": None}


def create_completed_stop(hunt, completion_count, **overrides):
    challenge = create_challenge(create_stop(hunt, **overrides))
    for _ in range(completion_count):
        create_completion(create_participant(hunt), challenge)


def create_finisher(clock, hunt, minutes):
    participant = create_participant(hunt)
    clock.shift(timedelta(minutes=minutes))
    participant.finished_at = get_current_time()
    save_record(participant)


def fetch_funnel_counts(director, location):
    [hunt_figures] = fetch_location_analytics(director, location)["hunts"]
    return [stop["completedParticipantCount"] for stop in hunt_figures["funnel"]]


@pytest.mark.parametrize("path", ["/analytics/locations", f"/analytics/locations/{'0' * 32}"])
def test_operator_cannot_read_analytics(operator, path):
    assert get_error(operator.get(path)) == (403, "forbidden")


def test_unsupported_period_is_rejected(director):
    response = director.get("/analytics/locations?days=14")

    assert response.json()["fields"] == {"days": "Input should be 7, 30 or 90"}


def test_unknown_location_is_not_found(director):
    assert get_error(director.get(f"/analytics/locations/{uuid4()}")) == (404, "not_found")


def test_company_without_locations_gets_a_series_of_zeros(director):
    assert [item["completions"] for item in fetch_dashboard(director)["daily"]] == [0] * 7


def test_location_has_empty_figures_before_the_first_rollup(director, location):
    [item] = director.get("/analytics/locations").json()["items"]

    assert item.items() >= EMPTY_FIGURES.items()


@pytest.mark.parametrize("days", [7, 30, 90])
def test_location_without_activity_has_empty_figures_for_every_day(director, location, days):
    daily = fetch_location_analytics(director, location, days)["daily"]

    assert [item.items() >= EMPTY_FIGURES.items() for item in daily] == [True] * days


def test_revenue_includes_a_conflict(director, hunt):
    post_price_conflict(director, hunt)

    assert fetch_dashboard(director)["items"][0]["revenueCents"] == 1000


def test_revenue_excludes_an_unpaid_card_sale(director, hunt):
    post_card_sale(director, hunt)

    assert fetch_dashboard(director)["items"][0]["revenueCents"] == 0


def test_average_completion_time_is_weighted_by_finishers(clock, director, hunt):
    create_finisher(clock, hunt, minutes=90)
    clock.shift(timedelta(days=1))
    create_finisher(clock, hunt, minutes=20)
    create_finisher(clock, hunt, minutes=40)

    assert fetch_dashboard(director)["items"][0]["avgCompletionMin"] == 50


def test_completion_time_of_an_early_joiner_starts_with_the_hunt(clock, director, location):
    hunt = create_hunt(location, "published", starts_at=get_current_time() + timedelta(minutes=60))
    create_finisher(clock, hunt, minutes=100)

    assert fetch_dashboard(director)["items"][0]["avgCompletionMin"] == 40


def test_dashboard_series_uses_the_local_day_of_each_location(director, hunt):
    create_completed_stop(hunt, 1)
    create_completed_stop(create_hunt(create_location(timezone="Asia/Tokyo"), "live"), 2)

    assert fetch_dashboard(director)["daily"][-2:] == [
        {"day": "2027-01-15", "completions": 1},
        {"day": "2027-01-16", "completions": 2},
    ]


def test_dashboard_lists_the_five_most_completed_stops_of_all_locations(director, hunt):
    hunts = [hunt, create_hunt(create_location(), "live")]
    for count in range(1, 7):
        create_completed_stop(hunts[count % 2], count)

    top_stops = fetch_dashboard(director)["topStops"]

    assert [stop["completions"] for stop in top_stops] == [6, 5, 4, 3, 2]


def test_location_top_stops_exclude_other_locations(director, location, hunt):
    create_completed_stop(hunt, 1, title="Own")
    create_completed_stop(create_hunt(create_location(), "live"), 2, title="Other")

    top_stops = fetch_location_analytics(director, location)["topStops"]

    assert [stop["title"] for stop in top_stops] == ["Own"]


def test_previous_period_is_the_preceding_days_of_equal_length(director, location, hunt):
    for day, quantity in {"01": 1, "02": 2, "08": 4, "09": 8}.items():
        post_replay(director, hunt, quantity, queuedAt=f"2027-01-{day}T12:00:00-06:00")

    previous_period = fetch_location_analytics(director, location, days=7)["previousPeriod"]

    assert previous_period["revenueCents"] == (2 + 4) * hunt.price_cents


def test_hunt_without_activity_has_no_row(director, location, hunt):
    create_hunt(location, "live", name="Unsold")
    post_cash_sale(director, hunt)

    hunts = fetch_location_analytics(director, location)["hunts"]

    assert [item["huntName"] for item in hunts] == [hunt.name]


def test_funnel_lists_every_stop_in_order(director, location, hunt):
    for order, completion_count in {3: 0, 1: 2, 2: 1}.items():
        create_completed_stop(hunt, completion_count, order=order)

    assert fetch_funnel_counts(director, location) == [2, 1, 0]


def test_funnel_excludes_a_partly_completed_stop(director, location, hunt, participant):
    stop = create_stop(hunt)
    create_challenge(stop)
    participant.answer_correctly(create_challenge(stop))

    assert fetch_funnel_counts(director, location) == [0]


def test_funnel_excludes_participants_who_joined_before_the_period(
    clock, director, location, participant, question
):
    clock.shift(timedelta(days=7))
    participant.answer_correctly(question)

    assert fetch_funnel_counts(director, location) == [0]
