"""Completions as staff see them: one participant's timeline and a hunt's photo feed."""

from uuid import UUID

from sqlalchemy import ColumnElement, null, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.json_rows import build_json_row, select_json_rows
from huntdesk.media.urls import build_signed_urls, issue_media_token
from huntdesk.models.challenges import Challenge
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.stops import Stop
from huntdesk.pagination import PageQuery, RecordKey, SortOrder, fetch_page
from huntdesk.participants.access import IS_REFUNDED
from huntdesk.participants.progress import IS_ACTIVE, count_stops, find_completed_stop_ids
from huntdesk.participants.schemas import ParticipantResponse
from huntdesk.schemas import Page
from huntdesk.tracker.ranking import get_rank
from huntdesk.tracker.schemas import CompletionDetailResponse, ParticipantDetailResponse

COMPLETION_ORDER = SortOrder(Completion.completed_at, Completion.id, is_descending=True)
COMPLETION_JSON = build_json_row(
    *Completion.__table__.columns,
    Participant.display_name.label("participant_name"),
    Challenge.title.label("challenge_title"),
    Challenge.type.label("challenge_type"),
    Stop.title.label("stop_title"),
    null().label("media_url"),
    null().label("thumbnail_url"),
)
SELECT_COMPLETION_DETAILS = (
    select(COMPLETION_JSON, Completion.media_file_name)
    .join_from(Completion, Participant)
    .join(Challenge, Challenge.id == Completion.challenge_id)
    .join(Stop, Stop.id == Completion.stop_id)
    .order_by(*COMPLETION_ORDER.clauses)
)


def list_completion_details(
    session: Session, staff: AuthenticatedStaff, condition: ColumnElement[bool]
) -> list[CompletionDetailResponse]:
    """Return the completions that match `condition`, with media URLs signed for `staff`."""
    media_token = issue_media_token(staff)
    completions = []
    for document, media_file_name in session.execute(SELECT_COMPLETION_DETAILS.where(condition)):
        completion = CompletionDetailResponse.model_validate_json(document)
        if media_file_name:
            signed_urls = build_signed_urls(completion.id, media_token)
            completion.media_url, completion.thumbnail_url = signed_urls
        completions.append(completion)
    return completions


def list_photos(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, query: PageQuery
) -> Page[CompletionDetailResponse]:
    statement = select_json_rows(Completion.id).where(
        Completion.hunt_id == hunt_id, Completion.media_file_name.is_not(None), IS_ACTIVE
    )
    page = fetch_page(session, statement, RecordKey, query, COMPLETION_ORDER)
    is_on_page = Completion.id.in_([key.id for key in page.items])
    return Page(
        items=list_completion_details(session, staff, is_on_page), next_cursor=page.next_cursor
    )


def get_participant_detail(
    session: Session, staff: AuthenticatedStaff, participant: Participant
) -> ParticipantDetailResponse:
    is_refunded = session.scalar(
        select(IS_REFUNDED).select_from(Participant).where(Participant.id == participant.id)
    )
    return ParticipantDetailResponse(
        **dict(ParticipantResponse.model_validate(participant)),
        rank=get_rank(session, participant),
        is_refunded=is_refunded,
        stop_count=count_stops(session, participant.hunt_id),
        completed_stop_ids=sorted(find_completed_stop_ids(session, participant)),
        completions=list_completion_details(
            session, staff, Completion.participant_id == participant.id
        ),
    )
