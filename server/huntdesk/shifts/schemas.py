from datetime import date, datetime
from uuid import UUID

from pydantic import computed_field

from huntdesk.fields import CashCents
from huntdesk.pagination import PageQuery
from huntdesk.reports.schemas import ReportQuery
from huntdesk.schemas import CurrencyFields, RequestSchema, ResponseSchema


class OpenShiftRequest(RequestSchema):
    """The shift takes the currency of its location."""

    location_id: UUID
    opening_cash_cents: CashCents


class CloseShiftRequest(RequestSchema):
    counted_cash_cents: CashCents


class ShiftListQuery(ReportQuery, PageQuery):
    """The dates select shifts by the day on which they opened."""


class ShiftFields(CurrencyFields):
    id: UUID
    staff_id: UUID
    seller_name: str
    location_id: UUID
    location_name: str
    timezone: str
    local_day: date
    opened_at: datetime
    closed_at: datetime | None
    opening_cash_cents: int
    counted_cash_cents: int | None


class ShiftResponse(ShiftFields):
    sale_count: int
    cash_gross_cents: int
    cash_refunded_cents: int
    card_gross_cents: int
    card_refunded_cents: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def expected_cash_cents(self) -> int:
        return self.opening_cash_cents + self.cash_gross_cents - self.cash_refunded_cents

    @computed_field
    def difference_cents(self) -> int | None:
        """Counted less expected cash: negative when cash is missing, and null while open."""
        if self.counted_cash_cents is None:
            return None
        return self.counted_cash_cents - self.expected_cash_cents


class CurrentShiftResponse(ResponseSchema):
    """`last_closed_shift` is null while a shift is open."""

    shift: ShiftResponse | None
    last_closed_shift: ShiftResponse | None
