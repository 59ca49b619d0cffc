from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.auth.links import lock_account, revoke_links
from huntdesk.auth.passwords import hash_password
from huntdesk.database import lock_rows
from huntdesk.edits import apply_changes, get_changes
from huntdesk.errors import ConflictError, FieldConflictError, InvalidInputError, NotFoundError
from huntdesk.mail.outbox import queue_mail
from huntdesk.models.auth import Account, LinkType
from huntdesk.models.hunts import ConciergeAssignment
from huntdesk.models.locations import Location
from huntdesk.models.staff import StaffLocation, StaffProfile, StaffRole, StaffStatus
from huntdesk.staff.queries import get_staff_member
from huntdesk.staff.schemas import (
    CreateDirectorRequest,
    InvitationStatus,
    InviteStaffRequest,
    StaffResponse,
    UpdateStaffRequest,
)

SELECT_ACTIVE_DIRECTOR_IDS = select(StaffProfile.id).where(
    StaffProfile.role == StaffRole.DIRECTOR, StaffProfile.status == StaffStatus.ACTIVE
)
STATUS_AUDIT_ACTIONS = {
    StaffStatus.ACTIVE: "staff.reactivated",
    StaffStatus.SUSPENDED: "staff.suspended",
}


def get_profile(session: Session, staff_id: UUID) -> StaffProfile:
    profile = session.get(StaffProfile, staff_id)
    if profile is None:
        raise NotFoundError("staff member")
    return profile


def lock_account_without_profile(session: Session, email: str) -> Account:
    """Return the account of `email`, created if missing. Raise email_taken if it has a profile."""
    # The upsert locks the row in both cases, which serializes concurrent requests for `email`.
    session.execute(insert(Account).values(email=email).on_duplicate_key_update(email=email))
    account = session.scalars(select(Account).where(Account.email == email)).one()
    if session.scalar(select(StaffProfile.id).where(StaffProfile.account_id == account.id)):
        raise FieldConflictError("email_taken", "email", "A staff member already has this email")
    return account


def create_profile(session: Session, account: Account, name: str, role: StaffRole) -> StaffProfile:
    profile = StaffProfile(account_id=account.id, name=name, role=role)
    session.add(profile)
    session.flush()
    return profile


def replace_locations(
    session: Session, staff_id: UUID, location_ids: set[UUID]
) -> dict[str, list[str]]:
    """Return the audit details of the change, which are empty if the locations are the same."""
    is_own_row = StaffLocation.staff_id == staff_id
    if location_ids == set(session.scalars(select(StaffLocation.location_id).where(is_own_row))):
        return {}
    names = session.scalars(
        select(Location.name).where(Location.id.in_(location_ids)).order_by(Location.name)
    ).all()
    if len(names) != len(location_ids):
        raise InvalidInputError({"locationIds": "One of these locations doesn't exist"})
    session.execute(delete(StaffLocation).where(is_own_row))
    session.add_all(
        StaffLocation(staff_id=staff_id, location_id=location_id) for location_id in location_ids
    )
    return {"locations": list(names)}


def create_director(session: Session, request: CreateDirectorRequest) -> None:
    account = lock_account_without_profile(session, request.email)
    account.password_hash = hash_password(request.password)
    profile = create_profile(session, account, request.name, StaffRole.DIRECTOR)
    details = {"role": profile.role}
    record_audit_event(session, None, "staff.created", profile.id, profile.name, details)


def invite_staff_member(
    session: Session, director: AuthenticatedStaff, request: InviteStaffRequest
) -> StaffResponse:
    account = lock_account_without_profile(session, request.email)
    profile = create_profile(session, account, request.name, request.role)
    location_details = replace_locations(session, profile.id, set(request.location_ids))
    queue_mail(session, account, LinkType.INVITATION)
    details = {"role": profile.role, **location_details}
    record_audit_event(session, director.id, "staff.invited", profile.id, profile.name, details)
    return get_staff_member(session, profile.id)


def resend_invitation(
    session: Session, director: AuthenticatedStaff, staff_id: UUID
) -> StaffResponse:
    account = lock_account(session, get_profile(session, staff_id).account_id)
    member = get_staff_member(session, staff_id)
    if member.invitation_status == InvitationStatus.ACCEPTED:
        raise ConflictError("invitation_accepted", "This invitation was already accepted")
    if member.status == StaffStatus.SUSPENDED:
        raise ConflictError("staff_suspended", "Reactivate this person before inviting them again")
    queue_mail(session, account, LinkType.INVITATION)
    record_audit_event(session, director.id, "staff.invitation_resent", staff_id, member.name)
    return get_staff_member(session, staff_id)


def lock_profile_and_directors(session: Session, staff_id: UUID) -> Sequence[StaffProfile]:
    """Lock the active Directors too, so concurrent requests cannot each remove a different one."""
    locked_ids = {staff_id, *session.scalars(SELECT_ACTIVE_DIRECTOR_IDS)}
    statement = select(StaffProfile).where(StaffProfile.id.in_(locked_ids))
    return session.scalars(lock_rows(statement.order_by(StaffProfile.id))).all()


def is_active_director(profile: StaffProfile) -> bool:
    return profile.role == StaffRole.DIRECTOR and profile.status == StaffStatus.ACTIVE


def update_staff_member(
    session: Session, director: AuthenticatedStaff, staff_id: UUID, request: UpdateStaffRequest
) -> StaffResponse:
    locked_profiles = lock_profile_and_directors(session, staff_id)
    profile = get_profile(session, staff_id)
    changes = get_changes(profile, request)
    apply_changes(profile, changes)
    if not any(map(is_active_director, locked_profiles)):
        message = "This is the only active Director. Make someone else a Director first."
        raise ConflictError("last_director", message)
    if "role" in changes:
        session.execute(delete(ConciergeAssignment).where(ConciergeAssignment.staff_id == staff_id))
    if changes.get("status") == StaffStatus.SUSPENDED:
        revoke_links(session, lock_account(session, profile.account_id))
    if request.location_ids is not None:
        changes |= replace_locations(session, staff_id, set(request.location_ids))
    if changes:
        action = STATUS_AUDIT_ACTIONS[profile.status] if "status" in changes else "staff.updated"
        record_audit_event(session, director.id, action, staff_id, profile.name, changes)
    return get_staff_member(session, staff_id)
