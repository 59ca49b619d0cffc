import os
import subprocess
import sys
from datetime import timedelta
from pathlib import Path

from sqlalchemy import update

from huntdesk.analytics.rollup import acquire_rollup_lock, refresh_stats
from huntdesk.database import begin_transaction
from huntdesk.models.analytics import DailyLocationStat
from tests.support.analytics import fetch_daily_values, fetch_dashboard, fetch_location_analytics
from tests.support.factories import create_challenge, create_sale, create_stop
from tests.support.participants import ParticipantClient, revoke_completion
from tests.support.sales import post_cash_sale, post_refund, post_replay


def overwrite_daily_revenue(revenue_cents):
    with begin_transaction() as session:
        session.execute(update(DailyLocationStat).values(revenue_cents=revenue_cents))


def advance_one_day(clock):
    """Roll up before and after, so that the watermark is past every earlier change."""
    refresh_stats()
    clock.shift(timedelta(days=1))
    refresh_stats()


def test_repeated_run_changes_nothing(director, location, participant, question):
    participant.answer_correctly(question)
    expected = fetch_location_analytics(director, location)

    assert fetch_location_analytics(director, location) == expected


def test_unchanged_day_is_not_recomputed(clock, director, location, hunt):
    post_cash_sale(director, hunt)
    advance_one_day(clock)
    overwrite_daily_revenue(1)
    post_cash_sale(director, hunt)

    expected = {"2027-01-15": 1, "2027-01-16": 1500}
    assert fetch_daily_values(director, location, "revenueCents") == expected


def test_run_after_downtime_includes_every_missed_day(clock, director, location, hunt):
    refresh_stats()
    for _ in range(2):
        post_cash_sale(director, hunt)
        clock.shift(timedelta(days=3))

    expected = {"2027-01-15": 1500, "2027-01-18": 1500}
    assert fetch_daily_values(director, location, "revenueCents") == expected


def test_sale_committed_after_the_watermark_passed_it_is_counted(
    director, location, hunt, start_time
):
    refresh_stats()
    create_sale(hunt, updated_at=start_time - timedelta(seconds=30))

    assert fetch_daily_values(director, location, "revenueCents") == {"2027-01-15": 1500}


def test_late_offline_sale_changes_its_own_day(director, location, hunt):
    refresh_stats()
    post_replay(director, hunt, queuedAt="2027-01-10T23:50:00-06:00")

    assert fetch_daily_values(director, location, "revenueCents") == {"2027-01-10": 1500}


def test_partial_refund_counts_on_the_day_it_is_made(clock, director, location, hunt):
    sale = post_cash_sale(director, hunt, 2).json()
    advance_one_day(clock)
    post_refund(director, sale, sale["codes"][:1])

    expected = {"2027-01-15": 3000, "2027-01-16": -1500}
    assert fetch_daily_values(director, location, "revenueCents") == expected


def test_revocation_removes_a_past_completion(clock, director, location, participant, question):
    completion = participant.answer_correctly(question).json()
    advance_one_day(clock)
    revoke_completion(director, completion)

    assert fetch_daily_values(director, location, "completions") == {}


def test_repeated_finish_moves_to_its_new_day(clock, director, location, participant, question):
    advance_one_day(clock)
    completion = participant.answer_correctly(question).json()
    advance_one_day(clock)
    revoke_completion(director, completion)
    participant.answer_correctly(question)

    assert fetch_daily_values(director, location, "finisherCount") == {"2027-01-17": 1}


def test_new_stop_removes_a_past_finish(clock, director, location, hunt, participant, question):
    participant.answer_correctly(question)
    advance_one_day(clock)
    director.post(f"/hunts/{hunt.id}/pause")
    director.post(f"/hunts/{hunt.id}/stops", {"title": "Pier", "clue": "East", "lat": 0, "lng": 0})

    assert fetch_location_analytics(director, location)["avgCompletionMin"] is None


def test_timezone_change_moves_visits_to_the_new_local_day(clock, director, location, participant):
    advance_one_day(clock)
    director.patch(f"/locations/{location.id}", {"timezone": "Asia/Tokyo"})

    assert fetch_daily_values(director, location, "visits") == {"2027-01-16": 1}


def test_day_leaves_the_dashboard_period_without_any_change(clock, director, participant):
    advance_one_day(clock)
    clock.shift(timedelta(days=6))

    assert fetch_dashboard(director, days=7)["items"][0]["visits"] == 0


def test_figures_are_independent_of_batch_sizes(monkeypatch, client, director, location, hunt):
    for order in (1, 2, 3):
        question = create_challenge(create_stop(hunt, order=order))
        ParticipantClient(client, hunt).answer_correctly(question)
    expected = fetch_location_analytics(director, location)
    monkeypatch.setattr("huntdesk.analytics.activity.PARTICIPANT_BATCH_SIZE", 2)
    monkeypatch.setattr("huntdesk.analytics.daily_stats.DELETE_BATCH_SIZE", 2)

    assert fetch_location_analytics(director, location) == expected


def test_run_is_skipped_while_another_holds_the_lock(director):
    with acquire_rollup_lock(timeout_seconds=0):
        assert fetch_dashboard(director)["updatedAt"] is None


def test_rebuild_command_restores_figures_with_only_database_url(clock, director, location, hunt):
    post_cash_sale(director, hunt)
    advance_one_day(clock)
    overwrite_daily_revenue(1)

    subprocess.run(
        [Path(sys.executable).with_name("huntdesk"), "rebuild-stats"],
        env={"DATABASE_URL": os.environ["DATABASE_URL"]},
        check=True,
    )

    assert director.get(f"/analytics/locations/{location.id}").json()["revenueCents"] == 1500
