"""Creation of cash sales, card reservations and replayed offline sales."""

from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.clock import get_current_time, get_local_day
from huntdesk.errors import ConflictError, NotFoundError
from huntdesk.models.sales import ConflictReason, PaymentMethod, Sale, SaleStatus
from huntdesk.sales.context import SaleContext, lock_sale_context
from huntdesk.sales.queries import find_sale
from huntdesk.sales.receipt_tokens import hash_receipt_token
from huntdesk.sales.rules import build_rejection_error, check_payment_fields, find_conflict_reason
from huntdesk.sales.schemas import CreateSaleRequest, SaleResponse
from huntdesk.sales.unlock_codes import issue_unlock_codes

RESERVATION_LIFETIME = timedelta(minutes=10)
MAX_REPLAY_AGE = timedelta(days=30)
AUDITED_COLUMNS = ("quantity", "amount_cents", "currency", "method")

INSERT_SALE = insert(Sale)


class ClientRefMismatchError(ConflictError):
    def __init__(self) -> None:
        super().__init__("client_ref_mismatch", "This sale was already recorded with other details")


def get_repeated_sale(
    session: Session,
    staff: AuthenticatedStaff,
    request: CreateSaleRequest,
    context: SaleContext,
    is_replay: bool,
) -> SaleResponse:
    sale = find_sale(
        session,
        Sale.client_ref == request.client_ref,
        Sale.hunt_id == request.hunt_id,
        Sale.quantity == request.quantity,
        Sale.method == request.method,
    )
    if sale is None:
        raise ClientRefMismatchError
    if context.is_hunt_in_scope or sale.staff_id == staff.id:
        return sale
    if not is_replay:
        raise NotFoundError("hunt")
    # The uploader needs a success response to remove the entry from the phone's queue.
    return sale.model_copy(update={"codes": []})


def get_sale_time(queued_at: datetime | None) -> datetime:
    """Clamp `queued_at`, which comes from the phone's clock."""
    current_time = get_current_time()
    return min(current_time, max(queued_at or current_time, current_time - MAX_REPLAY_AGE))


def build_sale_row(
    request: CreateSaleRequest, context: SaleContext, conflict_reason: ConflictReason | None
) -> dict[str, Any]:
    sale_time = get_sale_time(request.queued_at)
    is_cash = request.method == PaymentMethod.CASH
    return {
        "id": uuid4(),
        "hunt_id": request.hunt_id,
        "location_id": context.location_id,
        "staff_id": context.seller_id,
        "quantity": request.quantity,
        "unit_price_cents": request.unit_price_cents,
        "amount_cents": request.amount_cents,
        "currency": context.currency,
        "method": request.method,
        "tendered_cents": request.tendered_cents if is_cash else None,
        "payment_ref": None,
        "client_ref": request.client_ref,
        "receipt_token_hash": request.receipt_token and hash_receipt_token(request.receipt_token),
        "stored_status": SaleStatus.PAID if is_cash and not conflict_reason else SaleStatus.PENDING,
        "conflict_reason": conflict_reason,
        "reserved_until": None if is_cash else sale_time + RESERVATION_LIFETIME,
        "paid_at": sale_time if is_cash else None,
        "local_day": get_local_day(sale_time, context.timezone),
        "created_at": sale_time,
    }


def insert_sale(session: Session, row: dict[str, Any], is_replay: bool) -> None:
    try:
        session.connection().execute(INSERT_SALE, row)
    except IntegrityError as error:
        # The hunt's lock does not exclude a concurrent sale of another hunt.
        if find_sale(session, Sale.client_ref == row["client_ref"]):
            raise ClientRefMismatchError from error
        # The only other unique column is receipt_token_hash.
        if not is_replay:
            message = "This receipt link belongs to another sale. Start the sale again."
            raise ConflictError("receipt_token_reused", message) from error
        session.connection().execute(INSERT_SALE, row | {"receipt_token_hash": None})


def create_sale(
    session: Session, staff: AuthenticatedStaff, request: CreateSaleRequest
) -> tuple[SaleResponse, bool]:
    """Return the sale of `request.client_ref`, and whether this call created it.

    The money of a replay is already taken, so a broken rule makes it a conflict, not an error.
    """
    is_own_sale = request.seller_id in (None, staff.id)
    is_replay = request.queued_at is not None or not is_own_sale
    check_payment_fields(request, is_replay)

    context = lock_sale_context(session, staff, request)
    if context.is_repeat:
        return get_repeated_sale(session, staff, request, context, is_replay), False
    conflict_reason = find_conflict_reason(request, context, is_own_sale)
    if conflict_reason and not is_replay:
        raise build_rejection_error(conflict_reason, context)

    row = build_sale_row(request, context, conflict_reason)
    insert_sale(session, row, is_replay)
    codes = []
    if row["stored_status"] == SaleStatus.PAID:
        codes = issue_unlock_codes(session, row["id"], request.hunt_id, request.quantity)

    details = {name: row[name] for name in AUDITED_COLUMNS}
    if conflict_reason:
        details |= {"conflict_reason": conflict_reason, "seller_id": request.seller_id or staff.id}
    record_audit_event(session, staff.id, "sale.created", row["id"], context.hunt_name, details)

    # Built from the inserted values, because reading them back would extend the lock.
    sale = SaleResponse(
        **row,
        status=row["stored_status"],
        hunt_name=context.hunt_name,
        location_name=context.location_name,
        timezone=context.timezone,
        seller_name=context.seller_name,
        refunded_cents=0,
        codes=codes,
    )
    return sale, True
