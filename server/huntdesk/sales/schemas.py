from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field, field_validator

from huntdesk.fields import (
    CashCents,
    LongText,
    OptionalShortText,
    PriceCents,
    Timestamp,
    override_message,
)
from huntdesk.models.sales import ConflictReason, PaymentMethod, SaleStatus, UnlockCodeStatus
from huntdesk.pagination import PageQuery
from huntdesk.sales.receipt_tokens import RECEIPT_TOKEN_PATTERN
from huntdesk.schemas import CurrencyFields, RequestSchema, ResponseSchema

MAX_QUANTITY = 10

Quantity = Annotated[
    int,
    Field(strict=True, ge=1, le=MAX_QUANTITY),
    override_message(f"Choose 1 to {MAX_QUANTITY} tickets"),
]
ReceiptToken = Annotated[
    str,
    StringConstraints(pattern=RECEIPT_TOKEN_PATTERN),
    override_message("Use 32 hexadecimal digits"),
]


class CreateSaleRequest(RequestSchema):
    """`tenderedCents`, `queuedAt` and `sellerId` apply to cash sales only."""

    hunt_id: UUID
    quantity: Quantity
    method: PaymentMethod
    unit_price_cents: PriceCents
    client_ref: UUID
    receipt_token: ReceiptToken | None = None
    tendered_cents: CashCents | None = None
    queued_at: Timestamp | None = None
    seller_id: UUID | None = None

    @property
    def amount_cents(self) -> int:
        return self.unit_price_cents * self.quantity


class PaymentResultRequest(RequestSchema):
    outcome: Literal["paid", "declined", "cancelled"]
    payment_ref: OptionalShortText | None = None


class RefundRequest(RequestSchema):
    """Without `codeIds`, every remaining ticket is refunded."""

    reason: LongText
    code_ids: list[UUID] | None = Field(default=None, min_length=1, max_length=MAX_QUANTITY)


class SaleListQuery(PageQuery):
    hunt_id: UUID | None = None
    location_id: UUID | None = None
    start_date: date | None = None
    end_date: date | None = None
    search: OptionalShortText | None = None
    needs_attention: bool = False


class UnlockCodeResponse(ResponseSchema):
    id: UUID
    sale_id: UUID
    hunt_id: UUID
    code: str
    status: UnlockCodeStatus
    redeemed_at: datetime | None


class SaleResponse(CurrencyFields):
    id: UUID
    hunt_id: UUID
    hunt_name: str
    location_id: UUID
    location_name: str
    timezone: str
    staff_id: UUID
    seller_name: str
    quantity: int
    unit_price_cents: int
    amount_cents: int
    refunded_cents: int
    method: PaymentMethod
    tendered_cents: int | None
    payment_ref: str | None
    status: SaleStatus
    conflict_reason: ConflictReason | None
    reserved_until: datetime | None
    client_ref: UUID
    local_day: date
    created_at: datetime
    codes: list[UnlockCodeResponse]

    @field_validator("codes")
    @classmethod
    def sort_codes(cls, codes: list[UnlockCodeResponse]) -> list[UnlockCodeResponse]:
        """Give each ticket the same index in every response."""
        return sorted(codes, key=lambda unlock_code: unlock_code.code)

    @computed_field
    def change_cents(self) -> int | None:
        return None if self.tendered_cents is None else self.tendered_cents - self.amount_cents


class RefundResponse(ResponseSchema):
    id: UUID
    staff_id: UUID
    staff_name: str
    ticket_count: int
    amount_cents: int
    reason: str
    created_at: datetime


class SaleDetailResponse(SaleResponse):
    refunds: list[RefundResponse]
