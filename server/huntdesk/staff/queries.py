from uuid import UUID

from sqlalchemy import and_, case, exists, or_, select
from sqlalchemy.orm import Session

from huntdesk.errors import NotFoundError
from huntdesk.json_rows import build_json_array, find_json_row, select_json_rows
from huntdesk.models.auth import HAS_CREDENTIALS, Account, LinkToken, LinkType
from huntdesk.models.base import CURRENT_TIME
from huntdesk.models.mail import MailStatus, OutboxMail
from huntdesk.models.staff import StaffLocation, StaffProfile
from huntdesk.pagination import SortOrder, fetch_page
from huntdesk.public_url import get_caller_base_url
from huntdesk.schemas import Page
from huntdesk.staff.schemas import (
    InvitationStatus,
    OwnProfileResponse,
    StaffListQuery,
    StaffResponse,
)

LOCATION_IDS = select(build_json_array(StaffLocation.location_id)).where(
    StaffLocation.staff_id == StaffProfile.id
)

IS_INVITATION_MAIL = and_(
    OutboxMail.account_id == Account.id, OutboxMail.type == LinkType.INVITATION
)
MAIL_STATUS = select(OutboxMail.status).where(IS_INVITATION_MAIL).scalar_subquery()
MAIL_FAILURE_REASON = select(OutboxMail.failure_reason).where(IS_INVITATION_MAIL).scalar_subquery()
HAS_VALID_INVITATION_LINK = exists().where(
    LinkToken.account_id == Account.id,
    LinkToken.type == LinkType.INVITATION,
    LinkToken.expires_at > CURRENT_TIME,
)
INVITATION_STATUS = case(
    (HAS_CREDENTIALS, InvitationStatus.ACCEPTED.value),
    (MAIL_STATUS == MailStatus.FAILED, InvitationStatus.MAIL_FAILED.value),
    (MAIL_STATUS == MailStatus.PENDING, InvitationStatus.PENDING.value),
    (HAS_VALID_INVITATION_LINK, InvitationStatus.PENDING.value),
    else_=InvitationStatus.EXPIRED.value,
)

SELECT_PROFILES = select(
    StaffProfile.__table__, Account.email, Account.auth_subject, LOCATION_IDS.label("location_ids")
).join_from(StaffProfile, Account)
SELECT_STAFF = select_json_rows(
    *SELECT_PROFILES.selected_columns,
    INVITATION_STATUS.label("invitation_status"),
    case((~HAS_CREDENTIALS, MAIL_FAILURE_REASON)).label("mail_failure_reason"),
).join_from(StaffProfile, Account)
STAFF_ORDER = SortOrder(StaffProfile.name, StaffProfile.id)


def get_own_profile(session: Session, staff_id: UUID) -> OwnProfileResponse:
    row = session.execute(SELECT_PROFILES.where(StaffProfile.id == staff_id)).one()
    return OwnProfileResponse(**row._asdict(), public_url=get_caller_base_url())


def get_staff_member(session: Session, staff_id: UUID) -> StaffResponse:
    member = find_json_row(session, SELECT_STAFF.where(StaffProfile.id == staff_id), StaffResponse)
    if member is None:
        raise NotFoundError("staff member")
    return member


def list_staff(session: Session, query: StaffListQuery) -> Page[StaffResponse]:
    # Without the hint, MySQL reads and sorts every profile for each page.
    statement = SELECT_STAFF.with_hint(StaffProfile, "FORCE INDEX (ix_staff_profiles_name)")
    if query.search:
        statement = statement.where(
            or_(
                StaffProfile.name.contains(query.search, autoescape=True),
                Account.email.contains(query.search.lower(), autoescape=True),
            )
        )
    if query.role:
        statement = statement.where(StaffProfile.role == query.role)
    if query.status:
        statement = statement.where(StaffProfile.status == query.status)
    return fetch_page(session, statement, StaffResponse, query, STAFF_ORDER)
