"""Stores the completion of a successful attempt."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, update
from sqlalchemy.orm import Session

from huntdesk.clock import get_current_time
from huntdesk.live.publisher import publish_after_commit
from huntdesk.live.schemas import CompletionMessage
from huntdesk.media.urls import build_media_url
from huntdesk.models.participants import Completion, Participant
from huntdesk.participants.attempts import Attempt
from huntdesk.participants.schemas import CompletionResponse, ParticipantResponse

INSERT_COMPLETION = insert(Completion)
SELECT_COMPLETION = Completion.__table__.select().where(Completion.id == bindparam("completion_id"))
UPDATE_PARTICIPANT = update(Participant).where(Participant.id == bindparam("participant_id"))


def get_completion(session: Session, completion_id: UUID) -> CompletionResponse:
    row = session.execute(SELECT_COMPLETION, {"completion_id": completion_id}).one()
    media_url = build_media_url(completion_id) if row.media_file_name else None
    return CompletionResponse(**row._asdict(), media_url=media_url)


def advance_participant(
    session: Session, attempt: Attempt, completed_at: datetime
) -> ParticipantResponse:
    participant = attempt.participant
    completed_stop_count = participant.completed_stop_count
    if attempt.remaining_challenge_count == 1:
        completed_stop_count += 1
    changes = {
        "xp_total": participant.xp_total + attempt.xp,
        "xp_reached_at": completed_at,
        "last_active_at": completed_at,
        "completed_stop_count": completed_stop_count,
        "finished_at": completed_at if completed_stop_count == attempt.stop_count else None,
        "version": participant.version + 1,
    }
    session.connection().execute(UPDATE_PARTICIPANT, {"participant_id": participant.id, **changes})
    return participant.model_copy(update=changes)


def create_completion(
    session: Session, attempt: Attempt, media_file_name: str | None = None
) -> CompletionResponse:
    hunt_id = attempt.participant.hunt_id
    completion_id = uuid4()
    completion = CompletionResponse(
        id=completion_id,
        participant_id=attempt.participant.id,
        challenge_id=attempt.challenge_id,
        stop_id=attempt.stop_id,
        xp_awarded=attempt.xp,
        media_url=build_media_url(completion_id) if media_file_name else None,
        completed_at=get_current_time(),
    )
    values = completion.model_dump(by_alias=False, exclude={"media_url"})
    session.connection().execute(
        INSERT_COMPLETION, {**values, "hunt_id": hunt_id, "media_file_name": media_file_name}
    )
    participant = advance_participant(session, attempt, completion.completed_at)
    message = CompletionMessage(type="completion", participant=participant, completion=completion)
    publish_after_commit(session, hunt_id, message)
    return completion
