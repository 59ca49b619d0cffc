"""Finds the days whose figures may have changed."""

from collections import defaultdict
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from huntdesk.analytics.date_ranges import DateRange
from huntdesk.clock import get_local_day
from huntdesk.models.hunts import Hunt
from huntdesk.models.participants import Participant
from huntdesk.models.sales import Refund, Sale

STREAMING_OPTIONS = {"yield_per": 1000}


def find_changed_days(
    session: Session, timezones: dict[UUID, str], since: datetime
) -> defaultdict[UUID, set[date]]:
    """Return the days changed at or after `since`, for each location id in `timezones`.

    Rows are streamed and not grouped, so no backlog can exceed the read timeout.
    """
    changed_days: defaultdict[UUID, set[date]] = defaultdict(set)
    transactions = union_all(
        select(Sale.location_id, Sale.local_day).where(Sale.updated_at >= since),
        select(Refund.location_id, Refund.local_day).where(Refund.created_at >= since),
    )
    for location_id, day in session.execute(transactions, execution_options=STREAMING_OPTIONS):
        changed_days[location_id].add(day)

    participants = (
        select(Hunt.location_id, Participant.joined_at, Participant.updated_at)
        .join_from(Participant, Hunt)
        .where(Participant.updated_at >= since)
    )
    for row in session.execute(participants, execution_options=STREAMING_OPTIONS):
        if timezone := timezones.get(row.location_id):
            # A revoked completion or an overwritten finished_at can lie on any day of this range.
            changed_days[row.location_id].update(
                DateRange(
                    get_local_day(row.joined_at, timezone), get_local_day(row.updated_at, timezone)
                )
            )
    return changed_days
