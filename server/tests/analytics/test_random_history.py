"""Compares the rolled-up figures with figures computed here from the raw rows."""

from collections import Counter
from datetime import date, timedelta
from statistics import fmean
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction
from huntdesk.models.challenges import Challenge
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.sales import Refund, Sale
from tests.support.analytics import fetch_dashboard, fetch_location_analytics
from tests.support.random_history import START_TIME, RandomHistory


class RawRows:
    """The rows of one location."""

    def __init__(self, location_id):
        with begin_transaction() as session:
            self.zone = ZoneInfo(session.get_one(Location, location_id).timezone)
            hunts = session.scalars(select(Hunt).filter_by(location_id=location_id))
            self.start_times = {hunt.id: hunt.starts_at for hunt in hunts}
            self.participants, completions, sales = (
                session.scalars(select(model).where(model.hunt_id.in_(self.start_times))).all()
                for model in (Participant, Completion, Sale)
            )
            self.refunds = session.scalars(select(Refund).filter_by(location_id=location_id)).all()
            self.challenge_counts = Counter(session.scalars(select(Challenge.stop_id)))
        self.completions = [item for item in completions if item.revoked_at is None]
        self.sales = {sale.id: sale for sale in sales if sale.paid_at}

    def get_day(self, timestamp):
        return timestamp and timestamp.astimezone(self.zone).date()

    def list_last_days(self, day_count):
        today = self.get_day(get_current_time())
        return [today - timedelta(days=offset) for offset in reversed(range(day_count))]

    def compute_figures(self, days, hunt_id=None):
        def is_included(record, day):
            return day in days and hunt_id in (None, str(record.hunt_id))

        durations = [
            item.finished_at - max(item.joined_at, self.start_times[item.hunt_id])
            for item in self.participants
            if is_included(item, self.get_day(item.finished_at))
        ]
        minutes = [duration.total_seconds() / 60 for duration in durations]
        gross_cents = sum(
            sale.amount_cents for sale in self.sales.values() if is_included(sale, sale.local_day)
        )
        refunded_cents = sum(
            refund.amount_cents
            for refund in self.refunds
            if is_included(self.sales[refund.sale_id], refund.local_day)
        )
        return {
            "visits": sum(
                is_included(item, self.get_day(item.joined_at)) for item in self.participants
            ),
            "completions": sum(
                is_included(item, self.get_day(item.completed_at)) for item in self.completions
            ),
            "revenueCents": gross_cents - refunded_cents,
            "avgCompletionMin": pytest.approx(fmean(minutes)) if minutes else None,
        }

    def count_stop_completions(self, days):
        return Counter(
            item.stop_id for item in self.completions if self.get_day(item.completed_at) in days
        )

    def count_completed_participants(self, days):
        cohort = {item.id for item in self.participants if self.get_day(item.joined_at) in days}
        counts = Counter((item.participant_id, item.stop_id) for item in self.completions)
        return Counter(
            str(stop_id)
            for (participant_id, stop_id), count in counts.items()
            if participant_id in cohort and count == self.challenge_counts[stop_id]
        )


def get_figures(item):
    return {
        name: item[name] for name in ("visits", "completions", "revenueCents", "avgCompletionMin")
    }


@pytest.fixture
def history(seed, clock, director):
    clock.move_to(START_TIME)
    history = RandomHistory(seed, clock, director)
    history.generate_events()
    return history


@pytest.mark.parametrize("seed", [1, 2, 3])
def test_location_analytics_equal_the_raw_rows(director, history):
    for location in history.locations:
        rows = RawRows(location.id)
        days = rows.list_last_days(7)

        analytics = fetch_location_analytics(director, location, days=7)

        assert get_figures(analytics) == rows.compute_figures(days)
        previous_days = rows.list_last_days(14)[:7]
        assert get_figures(analytics["previousPeriod"]) == rows.compute_figures(previous_days)
        expected_daily = [rows.compute_figures([day]) for day in days]
        assert list(map(get_figures, analytics["daily"])) == expected_daily
        funnel_counts = Counter()
        for hunt in analytics["hunts"]:
            assert get_figures(hunt) == rows.compute_figures(days, hunt["huntId"])
            for stop in hunt["funnel"]:
                funnel_counts[stop["stopId"]] = stop["completedParticipantCount"]
        assert funnel_counts == rows.count_completed_participants(days)


@pytest.mark.parametrize("seed", [4])
def test_dashboard_equals_the_raw_rows(director, history):
    expected_items, daily_counts, stop_counts = {}, Counter(), Counter()
    for location in history.locations:
        rows = RawRows(location.id)
        days = rows.list_last_days(7)
        expected_items[str(location.id)] = rows.compute_figures(days)
        daily_counts.update({day: rows.compute_figures([day])["completions"] for day in days})
        stop_counts.update(rows.count_stop_completions(days))

    dashboard = fetch_dashboard(director, days=7)

    assert {item["locationId"]: get_figures(item) for item in dashboard["items"]} == expected_items
    daily = {date.fromisoformat(item["day"]): item["completions"] for item in dashboard["daily"]}
    assert daily == daily_counts
    expected_top_counts = [count for _, count in stop_counts.most_common(5)]
    assert [stop["completions"] for stop in dashboard["topStops"]] == expected_top_counts


@pytest.mark.parametrize("seed", [5])
def test_dashboard_revenue_equals_the_sales_report(director, history):
    expected_revenue = {}
    for location in history.locations:
        days = RawRows(location.id).list_last_days(7)
        parameters = {"locationId": location.id, "startDate": days[0], "endDate": days[-1]}
        report = director.get("/reports/sales", params=parameters).json()
        expected_revenue[str(location.id)] = sum(item["netCents"] for item in report["items"])

    items = fetch_dashboard(director, days=7)["items"]

    assert {item["locationId"]: item["revenueCents"] for item in items} == expected_revenue
