"""Signals that participants need help, or that a question is at fault."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huntdesk.hunts.live_time import subtract_live_time
from huntdesk.models.challenges import Challenge
from huntdesk.models.hunts import OPEN_STATUSES, Hunt
from huntdesk.models.participants import Participant, WrongAnswer
from huntdesk.models.stops import Stop
from huntdesk.pagination import build_single_page
from huntdesk.participants.access import IS_REFUNDED
from huntdesk.schemas import Page
from huntdesk.tracker.schemas import CommonWrongAnswerResponse, InactivityResponse

INACTIVITY_THRESHOLD_MINUTES = 20
MIN_PARTICIPANTS_PER_WRONG_ANSWER = 3
MAX_LISTED_WRONG_ANSWERS = 50

PARTICIPANT_COUNT = func.count(WrongAnswer.participant_id.distinct())
SELECT_COMMON_WRONG_ANSWERS = (
    select(
        Challenge.id.label("challenge_id"),
        Challenge.title.label("challenge_title"),
        Challenge.stop_id,
        Stop.title.label("stop_title"),
        Challenge.answer.label("expected_answer"),
        func.min(WrongAnswer.answer).label("wrong_answer"),
        PARTICIPANT_COUNT.label("participant_count"),
    )
    .join_from(WrongAnswer, Challenge)
    .join(Stop)
    # Editing a question clears its signal.
    .where(WrongAnswer.challenge_version == Challenge.version)
    .group_by(Challenge.id, WrongAnswer.answer_digest)
    .having(PARTICIPANT_COUNT >= MIN_PARTICIPANTS_PER_WRONG_ANSWER)
    .order_by(PARTICIPANT_COUNT.desc(), Challenge.id, WrongAnswer.answer_digest)
    .limit(MAX_LISTED_WRONG_ANSWERS)
)
SELECT_PLAYING_PARTICIPANT_IDS = (
    select(Participant.id)
    .where(Participant.finished_at.is_(None), ~IS_REFUNDED)
    .order_by(Participant.last_active_at)
)


def get_inactivity(session: Session, hunt: Hunt) -> InactivityResponse:
    threshold = timedelta(minutes=INACTIVITY_THRESHOLD_MINUTES)
    is_open = hunt.status in OPEN_STATUSES
    cutoff_time = subtract_live_time(session, hunt, threshold) if is_open else None
    participant_ids = []
    if cutoff_time:
        statement = SELECT_PLAYING_PARTICIPANT_IDS.where(
            Participant.hunt_id == hunt.id, Participant.last_active_at <= cutoff_time
        )
        participant_ids = list(session.scalars(statement))
    return InactivityResponse(
        participant_ids=participant_ids,
        threshold_minutes=INACTIVITY_THRESHOLD_MINUTES,
        cutoff_time=cutoff_time,
    )


def list_common_wrong_answers(session: Session, hunt_id: UUID) -> Page[CommonWrongAnswerResponse]:
    statement = SELECT_COMMON_WRONG_ANSWERS.where(Stop.hunt_id == hunt_id)
    return build_single_page(CommonWrongAnswerResponse, session.execute(statement))
