"""The transactions that a report or its export covers."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, bindparam
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import build_between_condition
from huntdesk.models.sales import Refund, Sale
from huntdesk.reports.schemas import ReportQuery
from huntdesk.sales.scope import build_sale_condition, fetch_location_ids


@dataclass(frozen=True)
class ReportScope:
    """The part of a filter that determines the text of a statement."""

    staff: AuthenticatedStaff
    has_location_filter: bool


@dataclass(frozen=True)
class ReportFilter:
    scope: ReportScope
    parameters: dict[str, object]


def build_report_filter(
    session: Session, staff: AuthenticatedStaff, query: ReportQuery
) -> ReportFilter:
    location_ids = fetch_location_ids(session, staff, query.location_id)
    return ReportFilter(
        ReportScope(staff, has_location_filter=location_ids is not None),
        {"start_date": query.start_date, "end_date": query.end_date, "location_ids": location_ids},
    )


def build_report_condition(scope: ReportScope, model: type[Sale | Refund]) -> ColumnElement[bool]:
    """Takes the `parameters` of a ReportFilter. For Refund, the statement must join Sale."""
    conditions = [
        build_sale_condition(scope.staff),
        build_between_condition(model.local_day, bindparam("start_date"), bindparam("end_date")),
    ]
    if scope.has_location_filter:
        conditions.append(model.location_id.in_(bindparam("location_ids")))
    if model is Sale:
        conditions.append(Sale.paid_at.is_not(None))
    return and_(*conditions)
