"""Builds challenge responses."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.challenges.schemas import ChallengeListQuery, ChallengeResponse
from huntdesk.errors import NotFoundError
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.json_rows import fetch_json_rows, find_json_row, select_json_rows
from huntdesk.models.challenges import Challenge, ChallengeStatus
from huntdesk.models.hunts import READ_ONLY_STATUSES, Hunt
from huntdesk.models.staff import StaffProfile
from huntdesk.models.stops import Stop
from huntdesk.pagination import SortOrder, fetch_page
from huntdesk.schemas import Page

SELECT_CHALLENGE_RESPONSES = (
    select_json_rows(
        Challenge.__table__,
        Stop.title.label("stop_title"),
        Stop.hunt_id,
        Hunt.name.label("hunt_name"),
        StaffProfile.name.label("author_name"),
    )
    .join_from(Challenge, Stop)
    .join(Hunt, Hunt.id == Stop.hunt_id)
    .join(StaffProfile, StaffProfile.id == Challenge.author_id)
)
CHALLENGE_ORDER = SortOrder(Challenge.created_at, Challenge.id)


def build_status_condition(status: ChallengeStatus) -> ColumnElement[bool]:
    """Omit pending and rejected challenges of read-only hunts, since nobody can act on them."""
    if status in (ChallengeStatus.PENDING, ChallengeStatus.REJECTED):
        return and_(Challenge.status == status, Hunt.status.not_in(READ_ONLY_STATUSES))
    return Challenge.status == status


def list_challenges(
    session: Session, staff: AuthenticatedStaff, query: ChallengeListQuery
) -> Page[ChallengeResponse]:
    statement = SELECT_CHALLENGE_RESPONSES.where(build_hunt_condition(staff))
    if query.status:
        statement = statement.where(build_status_condition(query.status))
    if query.author_id:
        statement = statement.where(Challenge.author_id == query.author_id)
    return fetch_page(session, statement, ChallengeResponse, query, CHALLENGE_ORDER)


def list_stop_challenges(session: Session, stop_id: UUID) -> Page[ChallengeResponse]:
    statement = SELECT_CHALLENGE_RESPONSES.where(Challenge.stop_id == stop_id).order_by(
        *CHALLENGE_ORDER.clauses
    )
    return Page(items=fetch_json_rows(session, statement, ChallengeResponse), next_cursor=None)


def get_challenge(
    session: Session, staff: AuthenticatedStaff, challenge_id: UUID
) -> ChallengeResponse:
    statement = SELECT_CHALLENGE_RESPONSES.where(
        Challenge.id == challenge_id, build_hunt_condition(staff)
    )
    challenge = find_json_row(session, statement, ChallengeResponse)
    if challenge is None:
        raise NotFoundError("challenge")
    return challenge


def count_pending_challenges(session: Session) -> int:
    statement = (
        select(func.count())
        .join_from(Challenge, Stop)
        .join(Hunt)
        .where(build_status_condition(ChallengeStatus.PENDING))
    )
    return session.scalars(statement).one()
