from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.passwords import hash_password
from huntdesk.errors import ConflictError
from huntdesk.models.auth import Account
from huntdesk.models.staff import StaffLocation, StaffProfile, StaffRole
from huntdesk.settings import get_settings
from huntdesk.staff.schemas import CreateDirectorRequest, OwnProfileResponse


def get_own_profile(session: Session, staff_id: UUID) -> OwnProfileResponse:
    profile = session.execute(
        select(StaffProfile.__table__, Account.email, Account.auth_subject)
        .join(Account)
        .where(StaffProfile.id == staff_id)
    ).one()
    location_ids = session.scalars(
        select(StaffLocation.location_id).where(StaffLocation.staff_id == staff_id)
    )
    return OwnProfileResponse(
        **profile._asdict(), location_ids=list(location_ids), public_url=get_settings().public_url
    )


def create_director(session: Session, request: CreateDirectorRequest) -> None:
    if session.scalar(select(Account.id).where(Account.email == request.email)):
        raise ConflictError("email_taken", "Someone already has this email")
    account = Account(email=request.email, password_hash=hash_password(request.password))
    session.add(account)
    session.flush()
    profile = StaffProfile(account_id=account.id, name=request.name, role=StaffRole.DIRECTOR)
    session.add(profile)
    session.flush()
    record_audit_event(session, None, "staff.created", profile.id, profile.name)
