from datetime import date
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from huntdesk.models.sales import PaymentMethod
from huntdesk.schemas import CurrencyFields, Page, RequestSchema, ResponseSchema

MAX_REPORT_DAYS = 366


class ReportQuery(RequestSchema):
    """Both dates are inclusive, and are calendar days of each location."""

    start_date: date
    end_date: date
    location_id: UUID | None = None

    @field_validator("end_date")
    @classmethod
    def validate_range(cls, end_date: date, info: ValidationInfo) -> date:
        # start_date is absent when it failed its own validation.
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if day_count < 1:
            raise ValueError("The end date can't be before the start date")
        if day_count > MAX_REPORT_DAYS:
            raise ValueError(f"Choose at most {MAX_REPORT_DAYS} days")
        return end_date


class SalesFigures(ResponseSchema):
    sale_count: int
    gross_cents: int
    refunded_cents: int
    net_cents: int


class DailySalesTotal(SalesFigures):
    day: date
    currency: str
    method: PaymentMethod


class CurrencySalesTotal(SalesFigures, CurrencyFields):
    cash_net_cents: int
    card_net_cents: int


class LocationSalesTotal(CurrencySalesTotal):
    location_id: UUID
    location_name: str


class SalesReportResponse(Page[DailySalesTotal]):
    """`totals` has one entry, with its `currencyDecimals`, for each currency in `items`."""

    totals: list[CurrencySalesTotal]
    location_totals: list[LocationSalesTotal]
