"""Counts one location's activity from the raw rows.

Local days are assigned in Python, because CONVERT_TZ needs time zone tables that MySQL may lack.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.analytics.date_ranges import DateRange
from huntdesk.clock import get_local_day
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.sales import Refund, Sale
from huntdesk.participants.progress import IS_ACTIVE, select_completed_stops

# Bounds the completions that one statement reads, which keeps it within the read timeout.
PARTICIPANT_BATCH_SIZE = 200


@dataclass
class FigureTotals:
    visits: int = 0
    completions: int = 0
    revenue_cents: int = 0
    finisher_count: int = 0
    avg_completion_min: float | None = None

    def add_finisher(self, duration: timedelta) -> None:
        total_minutes = (self.avg_completion_min or 0) * self.finisher_count
        total_minutes += duration / timedelta(minutes=1)
        self.finisher_count += 1
        self.avg_completion_min = total_minutes / self.finisher_count


@dataclass
class StopTotals:
    completions: int = 0
    completed_participant_count: int = 0


@dataclass(frozen=True)
class Activity:
    """Totals by (day, hunt id) and (day, stop id). Days outside `date_range` are incomplete."""

    location: Location
    date_range: DateRange
    hunts: dict[tuple[date, UUID], FigureTotals] = field(
        default_factory=lambda: defaultdict(FigureTotals)
    )
    stops: dict[tuple[date, UUID], StopTotals] = field(
        default_factory=lambda: defaultdict(StopTotals)
    )


def add_revenue(session: Session, activity: Activity) -> None:
    sales = select(Sale.local_day, Sale.hunt_id, Sale.amount_cents).where(
        Sale.location_id == activity.location.id,
        activity.date_range.build_condition(Sale.local_day),
        Sale.paid_at.is_not(None),
    )
    refunds = (
        select(Refund.local_day, Sale.hunt_id, -Refund.amount_cents)
        .join_from(Refund, Sale)
        .where(
            Refund.location_id == activity.location.id,
            activity.date_range.build_condition(Refund.local_day),
        )
    )
    for day, hunt_id, amount_cents in session.execute(sales.union_all(refunds)):
        activity.hunts[day, hunt_id].revenue_cents += amount_cents


def add_visits_and_finishers(session: Session, activity: Activity) -> dict[UUID, dict[UUID, date]]:
    """Return the join day of each participant who was active in the range, by hunt id and id."""
    timezone = activity.location.timezone
    start_time, end_time = activity.date_range.get_time_bounds(timezone)
    statement = (
        select(Participant.id, Participant.hunt_id, Participant.joined_at, Participant.finished_at)
        .add_columns(Hunt.starts_at)
        .join_from(Participant, Hunt)
        .where(
            Hunt.location_id == activity.location.id,
            Participant.joined_at < end_time,
            Participant.updated_at >= start_time,
        )
    )
    join_days_by_hunt: dict[UUID, dict[UUID, date]] = defaultdict(dict)
    for participant_id, hunt_id, joined_at, finished_at, starts_at in session.execute(statement):
        join_day = get_local_day(joined_at, timezone)
        join_days_by_hunt[hunt_id][participant_id] = join_day
        activity.hunts[join_day, hunt_id].visits += 1
        if finished_at:
            totals = activity.hunts[get_local_day(finished_at, timezone), hunt_id]
            totals.add_finisher(finished_at - max(joined_at, starts_at))
    return join_days_by_hunt


def add_completions(
    session: Session, activity: Activity, hunt_id: UUID, participant_ids: Sequence[UUID]
) -> None:
    statement = select(Completion.stop_id, Completion.completed_at).where(
        Completion.hunt_id == hunt_id, IS_ACTIVE, Completion.participant_id.in_(participant_ids)
    )
    for stop_id, completed_at in session.execute(statement):
        day = get_local_day(completed_at, activity.location.timezone)
        activity.hunts[day, hunt_id].completions += 1
        activity.stops[day, stop_id].completions += 1


def count_activity(session: Session, location: Location, date_range: DateRange) -> Activity:
    activity = Activity(location, date_range)
    add_revenue(session, activity)
    for hunt_id, join_days in add_visits_and_finishers(session, activity).items():
        participant_ids = list(join_days)
        for offset in range(0, len(participant_ids), PARTICIPANT_BATCH_SIZE):
            batch = participant_ids[offset : offset + PARTICIPANT_BATCH_SIZE]
            add_completions(session, activity, hunt_id, batch)
            statement = select_completed_stops(
                Completion.hunt_id == hunt_id, Completion.participant_id.in_(batch)
            )
            for participant_id, stop_id in session.execute(statement, {"hunt_id": hunt_id}):
                activity.stops[join_days[participant_id], stop_id].completed_participant_count += 1
    return activity
