"""The transactions that a report or its export covers."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.models.sales import Refund, Sale
from huntdesk.reports.schemas import ReportQuery
from huntdesk.sales.scope import build_sale_condition, fetch_location_ids


@dataclass(frozen=True)
class ReportFilter:
    sale_condition: ColumnElement[bool]
    # For a statement that joins Refund to Sale.
    refund_condition: ColumnElement[bool]


def build_report_filter(
    session: Session, staff: AuthenticatedStaff, query: ReportQuery
) -> ReportFilter:
    scope_condition = build_sale_condition(staff)
    location_ids = fetch_location_ids(session, staff, query.location_id)

    def build_condition(model: type[Sale | Refund]) -> ColumnElement[bool]:
        conditions = [scope_condition, model.local_day.between(query.start_date, query.end_date)]
        if location_ids is not None:
            conditions.append(model.location_id.in_(location_ids))
        return and_(*conditions)

    return ReportFilter(
        sale_condition=and_(build_condition(Sale), Sale.paid_at.is_not(None)),
        refund_condition=build_condition(Refund),
    )
