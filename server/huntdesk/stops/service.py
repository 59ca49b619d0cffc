"""Creation, editing, ordering and deletion of stops."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.edits import apply_changes, get_changes, increment_version
from huntdesk.errors import ConflictError, InvalidInputError
from huntdesk.hunts.events import record_hunt_change
from huntdesk.hunts.rules import check_stops_editable
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.models.challenges import Challenge
from huntdesk.models.participants import Completion
from huntdesk.models.stops import Stop
from huntdesk.participants.progress import recompute_progress_after
from huntdesk.stops.schemas import MAX_STOPS_PER_HUNT, CreateStopRequest, UpdateStopRequest
from huntdesk.stops.scope import lock_stop_hunt


def load_ordered_stops(session: Session, hunt_id: UUID) -> Sequence[Stop]:
    return session.scalars(select(Stop).where(Stop.hunt_id == hunt_id).order_by(Stop.order)).all()


def renumber_stops(stops: Iterable[Stop]) -> None:
    for order, stop in enumerate(stops, start=1):
        stop.order = order


def create_stop(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, request: CreateStopRequest
) -> Stop:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_stops_editable(hunt)
    stop_count = len(load_ordered_stops(session, hunt_id))
    if stop_count >= MAX_STOPS_PER_HUNT:
        raise InvalidInputError({"stops": f"A hunt can have at most {MAX_STOPS_PER_HUNT} stops"})
    stop = Stop(**request.model_dump(), hunt_id=hunt_id, order=stop_count + 1)
    with recompute_progress_after(session, hunt_id):
        session.add(stop)
    record_hunt_change(session, staff, hunt, "hunt.stop_added", {"stop": stop.title})
    return stop


def update_stop(
    session: Session, staff: AuthenticatedStaff, stop_id: UUID, request: UpdateStopRequest
) -> None:
    hunt, stop = lock_stop_hunt(session, staff, stop_id)
    check_stops_editable(hunt)
    increment_version(stop, request.version)
    changes = get_changes(stop, request)
    apply_changes(stop, changes)
    record_hunt_change(session, staff, hunt, "hunt.stop_updated", {"stop": stop.title, **changes})


def reorder_stops(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, stop_ids: list[UUID]
) -> None:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_stops_editable(hunt)
    stops_by_id = {stop.id: stop for stop in load_ordered_stops(session, hunt_id)}
    if sorted(stop_ids) != sorted(stops_by_id):
        raise InvalidInputError(
            {"stopIds": "The order must list each of this hunt's stops once. Reload and try again."}
        )
    renumber_stops(stops_by_id[stop_id] for stop_id in stop_ids)
    record_hunt_change(session, staff, hunt, "hunt.stops_reordered")


def delete_stop(session: Session, staff: AuthenticatedStaff, stop_id: UUID) -> None:
    hunt, stop = lock_stop_hunt(session, staff, stop_id)
    check_stops_editable(hunt)
    completions = select(Completion.id).join(Challenge).where(Challenge.stop_id == stop_id)
    with recompute_progress_after(session, hunt.id):
        if session.scalar(select(completions.exists())):
            raise ConflictError("stop_has_completions", "A stop with completions can't be deleted")
        session.delete(stop)
    renumber_stops(load_ordered_stops(session, hunt.id))
    record_hunt_change(session, staff, hunt, "hunt.stop_deleted", {"stop": stop.title})
