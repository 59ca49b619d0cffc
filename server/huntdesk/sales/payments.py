"""The two ways in which a pending sale becomes paid: a card result and an accepted conflict."""

from uuid import UUID

from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.clock import get_current_time
from huntdesk.errors import ConflictError, ForbiddenError
from huntdesk.hunts.capacity import MAX_CAPACITY, count_allocated_tickets
from huntdesk.hunts.events import record_hunt_change
from huntdesk.models.hunts import Hunt
from huntdesk.models.sales import ConflictReason, PaymentMethod, Sale, SaleStatus
from huntdesk.sales.rules import is_hunt_on_sale
from huntdesk.sales.schemas import PaymentResultRequest
from huntdesk.sales.scope import lock_visible_sale
from huntdesk.sales.unlock_codes import issue_unlock_codes


def mark_sale_paid(session: Session, sale: Sale) -> None:
    sale.stored_status = SaleStatus.PAID
    sale.conflict_reason = None
    issue_unlock_codes(session, sale.id, sale.hunt_id, sale.quantity)


def apply_card_payment(session: Session, sale: Sale, hunt: Hunt) -> None:
    """Record the money of `sale`, then issue its codes or make it a conflict."""
    is_late = sale.status == SaleStatus.FAILED
    sale.paid_at = get_current_time()
    sale.stored_status = SaleStatus.PENDING
    sale.reserved_until = None
    session.flush()
    if is_late and not is_hunt_on_sale(hunt.status, hunt.suspension_reason):
        sale.conflict_reason = ConflictReason.HUNT_NOT_ON_SALE
    # Checked for an unexpired reservation too: by another server's clock it may have expired.
    elif count_allocated_tickets(session, hunt.id) + sale.quantity > hunt.capacity:
        sale.conflict_reason = ConflictReason.CAPACITY_EXCEEDED
    else:
        mark_sale_paid(session, sale)


def record_payment_result(
    session: Session, staff: AuthenticatedStaff, sale_id: UUID, request: PaymentResultRequest
) -> None:
    sale, hunt, _ = lock_visible_sale(session, staff, sale_id)
    if sale.method != PaymentMethod.CARD:
        raise ConflictError("not_card_sale", "This sale wasn't made by card")
    if sale.paid_at is not None:
        return
    details: dict[str, object] = {"amount_cents": sale.amount_cents, "currency": sale.currency}
    if request.outcome == "paid":
        sale.payment_ref = request.payment_ref or None
        apply_card_payment(session, sale, hunt)
        if sale.conflict_reason:
            details["conflict_reason"] = sale.conflict_reason
    elif sale.stored_status == SaleStatus.FAILED:
        return
    else:
        sale.stored_status = SaleStatus.FAILED
        sale.reserved_until = None
    record_audit_event(session, staff.id, f"sale.{request.outcome}", sale.id, hunt.name, details)


def ensure_capacity(session: Session, staff: AuthenticatedStaff, hunt: Hunt, quantity: int) -> None:
    """Raise the capacity of `hunt` if `quantity` more tickets would exceed it."""
    capacity = count_allocated_tickets(session, hunt.id) + quantity
    if capacity > MAX_CAPACITY:
        message = f"A hunt can have at most {MAX_CAPACITY:,} places. Refund this sale instead."
        raise ConflictError("capacity_limit_exceeded", message)
    if capacity > hunt.capacity:
        hunt.capacity = capacity
        hunt.version += 1
        record_hunt_change(session, staff, hunt, "hunt.updated", {"capacity": capacity})


def accept_conflict(session: Session, staff: AuthenticatedStaff, sale_id: UUID) -> None:
    sale, hunt, is_hunt_in_scope = lock_visible_sale(session, staff, sale_id)
    if not is_hunt_in_scope:
        raise ForbiddenError("Only this location's Operators and Directors can accept this sale")
    if sale.status == SaleStatus.PAID:
        return
    if sale.conflict_reason is None:
        raise ConflictError("sale_not_in_conflict", "This sale isn't waiting to be accepted")
    details = {"conflict_reason": sale.conflict_reason}
    ensure_capacity(session, staff, hunt, sale.quantity)
    mark_sale_paid(session, sale)
    record_audit_event(session, staff.id, "sale.accepted", sale.id, hunt.name, details)
