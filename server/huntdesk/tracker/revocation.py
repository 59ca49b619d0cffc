"""Revocation of a completion by staff."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.clock import get_current_time
from huntdesk.database import lock_rows
from huntdesk.hunts.rules import check_hunt_editable
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.models.challenges import Challenge
from huntdesk.models.participants import Completion, Participant
from huntdesk.participants import progress
from huntdesk.participants.scope import get_visible_completion


def deduct_completion(session: Session, participant: Participant, completion: Completion) -> None:
    """Rank `participant` as if the revoked `completion` had never been made."""
    latest_completion_time = session.scalar(
        select(func.max(Completion.completed_at)).where(
            Completion.participant_id == participant.id, progress.IS_ACTIVE
        )
    )
    completed_stop_count = len(progress.find_completed_stop_ids(session, participant))
    stop_count = progress.count_stops(session, participant.hunt_id)
    participant.xp_total -= completion.xp_awarded
    participant.xp_reached_at = latest_completion_time or participant.joined_at
    participant.version += 1
    progress.set_progress(participant, completed_stop_count, stop_count)


def revoke_completion(
    session: Session, staff: AuthenticatedStaff, completion_id: UUID, reason: str
) -> None:
    """A repeat changes nothing."""
    completion = get_visible_completion(session, staff, completion_id)
    hunt = lock_visible_hunt(session, staff, completion.hunt_id)
    participant = session.scalars(
        lock_rows(select(Participant).where(Participant.id == completion.participant_id))
    ).one()
    session.refresh(completion)
    if not completion.is_active:
        return
    check_hunt_editable(hunt)
    completion.is_active = None
    completion.revoked_at = get_current_time()
    completion.revoke_reason = reason
    deduct_completion(session, participant, completion)
    progress.publish_participants(session, hunt.id, [participant])
    details = {
        "participant": participant.display_name,
        "challenge": session.get_one(Challenge, completion.challenge_id).title,
        "xp": completion.xp_awarded,
        "reason": reason,
    }
    record_audit_event(session, staff.id, "hunt.completion_revoked", hunt.id, hunt.name, details)
