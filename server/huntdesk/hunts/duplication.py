"""Copies a hunt with its stops, challenges and concierges."""

from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.hunts.concierges import list_assigned_concierges
from huntdesk.hunts.events import record_hunt_change
from huntdesk.hunts.rules import check_schedule
from huntdesk.hunts.schemas import ScheduleRequest
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.models.challenges import Challenge
from huntdesk.models.hunts import ConciergeAssignment, Hunt
from huntdesk.models.stops import Stop

RecordT = TypeVar("RecordT", Stop, Challenge)


def copy_record(record: RecordT, **overrides: object) -> RecordT:
    values = {column.key: getattr(record, column.key) for column in record.__mapper__.column_attrs}
    return type(record)(**{**values, "id": uuid4(), "version": 1, **overrides})


def duplicate_hunt(
    session: Session, staff: AuthenticatedStaff, source_id: UUID, schedule: ScheduleRequest
) -> Hunt:
    source = lock_visible_hunt(session, staff, source_id)
    check_schedule(schedule.starts_at, schedule.ends_at)
    hunt = Hunt(
        **schedule.model_dump(),
        location_id=source.location_id,
        name=source.name,
        description=source.description,
        capacity=source.capacity,
        price_cents=source.price_cents,
        currency=source.currency,
        # Only a Director lifts a suspension, so a copy must not bypass it.
        suspension_reason=source.suspension_reason,
        source_hunt_id=source_id,
        created_by=staff.id,
    )
    session.add(hunt)
    session.flush()

    stops = session.scalars(select(Stop).where(Stop.hunt_id == source_id))
    stop_copies = {stop.id: copy_record(stop, hunt_id=hunt.id) for stop in stops}
    session.add_all(stop_copies.values())
    session.flush()
    challenges = session.scalars(select(Challenge).where(Challenge.stop_id.in_(stop_copies))).all()
    session.add_all(
        copy_record(challenge, stop_id=stop_copies[challenge.stop_id].id)
        for challenge in challenges
    )
    session.add_all(
        ConciergeAssignment(hunt_id=hunt.id, staff_id=concierge.id)
        for concierge in list_assigned_concierges(session, source_id).items
    )
    record_hunt_change(session, staff, hunt, "hunt.duplicated", {"source_hunt_id": source_id})
    return hunt
