"""Checks of whether a sale can be honoured."""

from huntdesk.errors import ApiError, ConflictError, InvalidInputError, NotFoundError
from huntdesk.models.hunts import OPEN_STATUSES, HuntStatus
from huntdesk.models.sales import ConflictReason, PaymentMethod
from huntdesk.sales.context import SaleContext
from huntdesk.sales.schemas import CreateSaleRequest


def check_payment_fields(request: CreateSaleRequest, is_replay: bool) -> None:
    if request.method == PaymentMethod.CARD:
        if is_replay:
            raise InvalidInputError({"method": "Only cash sales can be made offline"})
    elif request.tendered_cents is None:
        raise InvalidInputError({"tenderedCents": "Enter the amount tendered"})
    elif request.tendered_cents < request.amount_cents:
        raise InvalidInputError({"tenderedCents": "The amount tendered is less than the total"})


def is_hunt_on_sale(status: HuntStatus, suspension_reason: str | None) -> bool:
    return status in OPEN_STATUSES and suspension_reason is None


def find_conflict_reason(
    request: CreateSaleRequest, context: SaleContext, is_own_sale: bool
) -> ConflictReason | None:
    if not is_own_sale:
        return ConflictReason.SELLER_MISMATCH
    if not context.is_hunt_in_scope:
        return ConflictReason.HUNT_OUT_OF_SCOPE
    if not is_hunt_on_sale(context.hunt_status, context.suspension_reason):
        return ConflictReason.HUNT_NOT_ON_SALE
    if request.unit_price_cents != context.price_cents:
        return ConflictReason.PRICE_MISMATCH
    if request.quantity > context.remaining_capacity:
        return ConflictReason.CAPACITY_EXCEEDED
    return None


def format_remaining_capacity(remaining_capacity: int) -> str:
    if remaining_capacity <= 0:
        return "No places left"
    return f"Only {remaining_capacity} {'place' if remaining_capacity == 1 else 'places'} left"


def build_rejection_error(reason: ConflictReason, context: SaleContext) -> ApiError:
    """Return the error for a sale that cannot be honoured and whose money is not yet taken."""
    match reason:
        case ConflictReason.CAPACITY_EXCEEDED:
            return ConflictError(reason, format_remaining_capacity(context.remaining_capacity))
        case ConflictReason.PRICE_MISMATCH:
            return ConflictError(reason, "The price has changed. Check the new total.")
        case ConflictReason.HUNT_NOT_ON_SALE if context.suspension_reason is not None:
            return ConflictError(reason, "This hunt is suspended, so tickets can't be sold")
        case ConflictReason.HUNT_NOT_ON_SALE:
            status = context.hunt_status.title()
            return ConflictError(reason, f"This hunt isn't on sale: its status is {status}")
        case _:
            return NotFoundError("hunt")
