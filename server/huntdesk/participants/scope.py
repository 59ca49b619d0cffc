"""Participants and completions are visible to the staff who can see their hunt."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.models.hunts import Hunt
from huntdesk.models.participants import Completion, Participant


def get_visible_participant(
    session: Session, staff: AuthenticatedStaff, participant_id: UUID
) -> Participant:
    participant = session.scalar(
        select(Participant)
        .join(Hunt)
        .where(Participant.id == participant_id, build_hunt_condition(staff))
    )
    if participant is None:
        raise NotFoundError("participant")
    return participant


def get_visible_completion(
    session: Session, staff: AuthenticatedStaff, completion_id: UUID
) -> Completion:
    completion = session.scalar(
        select(Completion)
        .join(Hunt, Hunt.id == Completion.hunt_id)
        .where(Completion.id == completion_id, build_hunt_condition(staff))
    )
    if completion is None:
        raise NotFoundError("completion")
    return completion
