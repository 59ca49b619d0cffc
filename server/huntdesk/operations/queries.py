"""Finds what is running and what needs a Director's attention."""

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.challenges.queries import count_pending_challenges, list_challenges
from huntdesk.challenges.schemas import ChallengeListQuery
from huntdesk.hunts.queries import SELECT_HUNT_RESPONSES
from huntdesk.hunts.schemas import HuntResponse
from huntdesk.json_rows import fetch_json_rows
from huntdesk.models.auth import Account
from huntdesk.models.base import CURRENT_TIME
from huntdesk.models.challenges import ChallengeStatus
from huntdesk.models.hunts import READ_ONLY_STATUSES, Hunt, HuntStatus
from huntdesk.models.mail import MailStatus, OutboxMail
from huntdesk.models.sales import Sale
from huntdesk.models.staff import StaffProfile
from huntdesk.operations.schemas import (
    FailedMail,
    OperationsResponse,
    OperationsSummaryResponse,
    ServiceStatus,
)
from huntdesk.sales.queries import list_sales
from huntdesk.sales.schemas import SaleListQuery

LIST_LIMIT = 20

# Hunt.status is derived and has no index. The conditions on stored columns bound the scan.
ENDS_IN_FUTURE = Hunt.ends_at > CURRENT_TIME
IS_LIVE = and_(
    ENDS_IN_FUTURE,
    Hunt.stored_status == HuntStatus.PUBLISHED,
    Hunt.status == HuntStatus.LIVE,
    Hunt.suspension_reason.is_(None),
)
IS_SUSPENDED = and_(
    ENDS_IN_FUTURE, Hunt.status.not_in(READ_ONLY_STATUSES), Hunt.suspension_reason.is_not(None)
)
IS_FAILED_MAIL = OutboxMail.status == MailStatus.FAILED

SELECT_COUNTS = select(
    select(func.count()).where(IS_LIVE).label("live_hunt_count"),
    select(func.count()).where(IS_SUSPENDED).label("suspended_hunt_count"),
    select(func.count()).where(Sale.conflict_reason.is_not(None)).label("sale_conflict_count"),
    select(func.count()).where(IS_FAILED_MAIL).label("failed_mail_count"),
)

SELECT_HUNTS_BY_END_TIME = SELECT_HUNT_RESPONSES.order_by(Hunt.ends_at, Hunt.id).limit(LIST_LIMIT)
SELECT_LIVE_HUNTS = SELECT_HUNTS_BY_END_TIME.where(IS_LIVE)
SELECT_SUSPENDED_HUNTS = SELECT_HUNTS_BY_END_TIME.where(IS_SUSPENDED)

SELECT_FAILED_MAIL = (
    select(
        OutboxMail.__table__,
        Account.email,
        StaffProfile.id.label("staff_id"),
        StaffProfile.name.label("staff_name"),
    )
    .join_from(OutboxMail, Account)
    .join(StaffProfile)
    .where(IS_FAILED_MAIL)
    .order_by(OutboxMail.created_at.desc())
    .limit(LIST_LIMIT)
)


def get_summary(session: Session, services: list[ServiceStatus]) -> OperationsSummaryResponse:
    return OperationsSummaryResponse(
        **session.execute(SELECT_COUNTS).one()._asdict(),
        pending_review_count=count_pending_challenges(session),
        services=services,
    )


def get_operations(
    session: Session, staff: AuthenticatedStaff, services: list[ServiceStatus]
) -> OperationsResponse:
    review_query = ChallengeListQuery(status=ChallengeStatus.PENDING, limit=LIST_LIMIT)
    conflict_query = SaleListQuery(needs_attention=True, limit=LIST_LIMIT)
    return OperationsResponse(
        **dict(get_summary(session, services)),
        live_hunts=fetch_json_rows(session, SELECT_LIVE_HUNTS, HuntResponse),
        suspended_hunts=fetch_json_rows(session, SELECT_SUSPENDED_HUNTS, HuntResponse),
        pending_reviews=list_challenges(session, staff, review_query).items,
        sale_conflicts=list_sales(session, staff, conflict_query).items,
        failed_mail=[FailedMail.model_validate(row) for row in session.execute(SELECT_FAILED_MAIL)],
    )
