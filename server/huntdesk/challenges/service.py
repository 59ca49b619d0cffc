"""Creation, editing, review and deletion of challenges."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.challenges.queries import get_challenge
from huntdesk.challenges.schemas import (
    CreateChallengeRequest,
    ReviewChallengeRequest,
    UpdateChallengeRequest,
)
from huntdesk.database import lock_rows
from huntdesk.edits import apply_changes, get_changes, increment_version
from huntdesk.errors import ConflictError, InvalidInputError, NotFoundError
from huntdesk.hunts.rules import check_hunt_editable
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.live.publisher import publish_hunt_change
from huntdesk.models.challenges import Challenge, ChallengeStatus, ChallengeType
from huntdesk.models.hunts import Hunt
from huntdesk.models.participants import Completion
from huntdesk.participants.progress import recompute_progress_after
from huntdesk.stops.scope import lock_stop_hunt

MAX_CHALLENGES_PER_STOP = 50


@contextmanager
def edit_challenge(
    session: Session, staff: AuthenticatedStaff, challenge_id: UUID
) -> Iterator[tuple[Hunt, Challenge]]:
    """Lock the hunt, its participants and the challenge; recompute progress after the block."""
    hunt = lock_visible_hunt(session, staff, get_challenge(session, staff, challenge_id).hunt_id)
    check_hunt_editable(hunt)
    with recompute_progress_after(session, hunt.id):
        challenge = session.scalar(lock_rows(select(Challenge).where(Challenge.id == challenge_id)))
        if challenge is None:
            raise NotFoundError("challenge")
        yield hunt, challenge


def record_challenge_change(
    session: Session, staff: AuthenticatedStaff, hunt: Hunt, challenge: Challenge, action: str
) -> None:
    details = {"hunt_id": hunt.id, "hunt": hunt.name, "reason": challenge.reject_reason}
    record_audit_event(session, staff.id, action, challenge.id, challenge.title, details)
    publish_hunt_change(session, hunt.id)


def submit_challenge(challenge: Challenge, author_id: UUID, is_draft: bool) -> None:
    """Validate the answer of the edited `challenge` and discard its previous review."""
    if challenge.type != ChallengeType.QUESTION:
        challenge.answer = None
    elif not challenge.answer:
        raise InvalidInputError({"answer": "A question needs an answer"})
    challenge.status = ChallengeStatus.DRAFT if is_draft else ChallengeStatus.PENDING
    challenge.reject_reason = None
    challenge.author_id = author_id


def create_challenge(
    session: Session, staff: AuthenticatedStaff, stop_id: UUID, request: CreateChallengeRequest
) -> Challenge:
    hunt, stop = lock_stop_hunt(session, staff, stop_id)
    check_hunt_editable(hunt)
    challenge_count = session.scalars(
        select(func.count()).where(Challenge.stop_id == stop.id)
    ).one()
    if challenge_count >= MAX_CHALLENGES_PER_STOP:
        raise InvalidInputError(
            {"challenges": f"A stop can have at most {MAX_CHALLENGES_PER_STOP} challenges"}
        )
    challenge = Challenge(**request.model_dump(exclude={"is_draft"}), stop_id=stop.id)
    submit_challenge(challenge, staff.id, request.is_draft)
    session.add(challenge)
    session.flush()
    record_challenge_change(session, staff, hunt, challenge, "challenge.created")
    return challenge


def update_challenge(
    session: Session, staff: AuthenticatedStaff, challenge_id: UUID, request: UpdateChallengeRequest
) -> None:
    with edit_challenge(session, staff, challenge_id) as (hunt, challenge):
        increment_version(challenge, request.version)
        apply_changes(challenge, get_changes(challenge, request))
        submit_challenge(challenge, staff.id, request.is_draft)
    record_challenge_change(session, staff, hunt, challenge, "challenge.updated")


def review_challenge(
    session: Session, staff: AuthenticatedStaff, challenge_id: UUID, request: ReviewChallengeRequest
) -> None:
    is_rejection = request.decision == "rejected"
    if is_rejection and not request.reason:
        raise InvalidInputError({"reason": "Give a reason, so the author knows what to change"})
    with edit_challenge(session, staff, challenge_id) as (hunt, challenge):
        increment_version(challenge, request.version)
        if challenge.status != ChallengeStatus.PENDING:
            raise ConflictError("challenge_not_pending", "This challenge isn't waiting for review")
        challenge.status = ChallengeStatus(request.decision)
        challenge.reject_reason = request.reason if is_rejection else None
    record_challenge_change(session, staff, hunt, challenge, f"challenge.{request.decision}")


def delete_challenge(session: Session, staff: AuthenticatedStaff, challenge_id: UUID) -> None:
    with edit_challenge(session, staff, challenge_id) as (hunt, challenge):
        if session.scalar(select(exists().where(Completion.challenge_id == challenge_id))):
            raise ConflictError(
                "challenge_has_completions", "A challenge with completions can't be deleted"
            )
        session.delete(challenge)
    record_challenge_change(session, staff, hunt, challenge, "challenge.deleted")
