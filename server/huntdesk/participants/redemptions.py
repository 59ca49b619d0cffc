"""Exchanges an unlock code for a participant."""

from limits import RateLimitItemPerMinute
from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction, lock_rows
from huntdesk.errors import ApiError, ConflictError, NotFoundError
from huntdesk.models.hunts import OPEN_STATUSES, Hunt, HuntStatus
from huntdesk.models.participants import Participant
from huntdesk.models.sales import UnlockCode, UnlockCodeStatus
from huntdesk.participants.access import check_not_refunded, check_not_suspended
from huntdesk.participants.progress import publish_participants
from huntdesk.participants.schemas import RedemptionRequest
from huntdesk.rate_limits import RateLimit, check_rate_limit, record_rate_limit_hit

FAILED_REDEMPTIONS_PER_ADDRESS = RateLimit(
    "failed_redemptions_per_address",
    RateLimitItemPerMinute(60),
    "Too many wrong codes from this network: the limit is 60 a minute. Try again shortly.",
)


def lock_code(session: Session, code: str) -> tuple[Hunt, UnlockCode]:
    """Lock the hunt before the code, as a refund does."""
    hunt_id = session.scalar(select(UnlockCode.hunt_id).where(UnlockCode.code == code))
    if hunt_id is None:
        raise NotFoundError("code")
    hunt = session.scalars(lock_rows(select(Hunt).where(Hunt.id == hunt_id))).one()
    return hunt, session.scalars(lock_rows(select(UnlockCode).where(UnlockCode.code == code))).one()


def create_participant(
    session: Session, unlock_code: UnlockCode, request: RedemptionRequest
) -> Participant:
    joined_at = get_current_time()
    unlock_code.status = UnlockCodeStatus.REDEEMED
    unlock_code.redeemed_at = joined_at
    participant = Participant(
        hunt_id=unlock_code.hunt_id,
        unlock_code_id=unlock_code.id,
        display_name=request.display_name,
        client_ref=request.client_ref,
        joined_at=joined_at,
        xp_reached_at=joined_at,
        last_active_at=joined_at,
    )
    session.add(participant)
    session.flush()
    publish_participants(session, participant.hunt_id, [participant])
    return participant


def get_or_create_participant(
    session: Session, request: RedemptionRequest
) -> tuple[Participant, bool]:
    hunt, unlock_code = lock_code(session, request.code)
    check_not_refunded(unlock_code.status == UnlockCodeStatus.VOID)
    existing_participant = session.scalar(
        select(Participant).filter_by(unlock_code_id=unlock_code.id, client_ref=request.client_ref)
    )
    if existing_participant and hunt.status != HuntStatus.ARCHIVED:
        return existing_participant, False
    if hunt.status not in OPEN_STATUSES:
        raise ConflictError("hunt_not_open", "This hunt has ended")
    if unlock_code.status == UnlockCodeStatus.REDEEMED:
        raise ConflictError("code_already_redeemed", "This code has already been used")
    check_not_suspended(hunt.suspension_reason is not None)
    return create_participant(session, unlock_code, request), True


def redeem_code(request: RedemptionRequest, client_address: str) -> tuple[Participant, bool]:
    """Return the participant and whether it is new. Holds no lock while it calls Redis."""
    check_rate_limit(FAILED_REDEMPTIONS_PER_ADDRESS, client_address)
    try:
        with begin_transaction() as session:
            return get_or_create_participant(session, request)
    except ApiError:
        record_rate_limit_hit(FAILED_REDEMPTIONS_PER_ADDRESS, client_address)
        raise
