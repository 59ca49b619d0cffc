"""Status transitions and suspension."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import ConflictError
from huntdesk.hunts.events import record_hunt_change
from huntdesk.hunts.live_time import track_interruption
from huntdesk.hunts.publish_blockers import find_publish_blockers
from huntdesk.hunts.rules import check_hunt_editable
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.models.hunts import HuntStatus


@dataclass(frozen=True)
class Transition:
    past_participle: str
    source_statuses: tuple[HuntStatus, ...]
    stored_status: HuntStatus


PUBLISH = Transition("published", (HuntStatus.DRAFT,), HuntStatus.PUBLISHED)
PAUSE = Transition("paused", (HuntStatus.LIVE,), HuntStatus.PAUSED)
# A stored PUBLISHED status reads as LIVE after starts_at.
RESUME = Transition("resumed", (HuntStatus.PAUSED,), HuntStatus.PUBLISHED)
END = Transition("ended", (HuntStatus.LIVE, HuntStatus.PAUSED), HuntStatus.ENDED)
ARCHIVE = Transition("archived", (HuntStatus.ENDED,), HuntStatus.ARCHIVED)


def apply_transition(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, transition: Transition
) -> None:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    if hunt.status not in transition.source_statuses:
        raise ConflictError(
            "invalid_status_transition",
            f"This hunt can't be {transition.past_participle}: its status is {hunt.status.title()}",
        )
    if transition is PUBLISH:
        blockers = find_publish_blockers(session, hunt_id, hunt.ends_at)
        if blockers:
            raise ConflictError("publish_blocked", "\n".join(item.message for item in blockers))
    with track_interruption(session, hunt):
        hunt.stored_status = transition.stored_status
    record_hunt_change(session, staff, hunt, f"hunt.{transition.past_participle}")


def suspend_hunt(session: Session, staff: AuthenticatedStaff, hunt_id: UUID, reason: str) -> None:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_hunt_editable(hunt)
    with track_interruption(session, hunt):
        hunt.suspension_reason = reason
    record_hunt_change(session, staff, hunt, "hunt.suspended", {"reason": reason})


def lift_suspension(session: Session, staff: AuthenticatedStaff, hunt_id: UUID) -> None:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    if hunt.suspension_reason is not None:
        with track_interruption(session, hunt):
            hunt.suspension_reason = None
        record_hunt_change(session, staff, hunt, "hunt.suspension_lifted")
