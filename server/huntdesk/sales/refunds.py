"""Refunds of tickets and of conflicts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.clock import get_current_time, get_local_day
from huntdesk.database import lock_rows
from huntdesk.errors import ConflictError, ForbiddenError, InvalidInputError
from huntdesk.models.locations import Location
from huntdesk.models.sales import Refund, SaleStatus, UnlockCode, UnlockCodeStatus
from huntdesk.sales.schemas import RefundRequest
from huntdesk.sales.scope import lock_visible_sale


def void_codes(codes: Sequence[UnlockCode], code_ids: list[UUID] | None) -> int:
    """Void the codes in `code_ids`, or all when it is None. Return how many were not yet void."""
    voided_count = 0
    for code in codes:
        if code.status != UnlockCodeStatus.VOID and (code_ids is None or code.id in code_ids):
            code.status = UnlockCodeStatus.VOID
            voided_count += 1
    return voided_count


def refund_sale(
    session: Session, staff: AuthenticatedStaff, sale_id: UUID, request: RefundRequest
) -> None:
    sale, hunt, is_hunt_in_scope = lock_visible_sale(session, staff, sale_id)
    statement = lock_rows(select(UnlockCode).where(UnlockCode.sale_id == sale_id))
    codes = session.scalars(statement).all()

    # Still true after the refund of a conflict, so that its seller can repeat the request.
    is_own_conflict = sale.staff_id == staff.id and sale.paid_at is not None and not codes
    if not (is_own_conflict or (staff.is_manager and is_hunt_in_scope)):
        raise ForbiddenError("Only this location's Operators and Directors can refund this sale")
    if sale.paid_at is None:
        raise ConflictError("sale_not_paid", "This sale wasn't paid, so there's nothing to refund")
    if not {code.id for code in codes}.issuperset(request.code_ids or ()):
        raise InvalidInputError({"codeIds": "Choose tickets of this sale"})
    if sale.status == SaleStatus.REFUNDED:
        return

    ticket_count = void_codes(codes, request.code_ids) if codes else sale.quantity
    if ticket_count == 0:
        return
    if all(code.status == UnlockCodeStatus.VOID for code in codes):
        sale.stored_status = SaleStatus.REFUNDED
        sale.conflict_reason = None

    timezone = session.get_one(Location, sale.location_id).timezone
    values = {
        "ticket_count": ticket_count,
        "amount_cents": ticket_count * sale.unit_price_cents,
        "reason": request.reason,
    }
    session.add(
        Refund(
            sale_id=sale.id,
            location_id=sale.location_id,
            staff_id=staff.id,
            local_day=get_local_day(get_current_time(), timezone),
            **values,
        )
    )
    details = values | {"currency": sale.currency}
    record_audit_event(session, staff.id, "sale.refunded", sale.id, hunt.name, details)
