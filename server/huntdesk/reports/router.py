from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from huntdesk.auth.dependencies import CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.reports import totals
from huntdesk.reports.csv_export import generate_csv_chunks
from huntdesk.reports.filters import build_report_filter
from huntdesk.reports.schemas import ReportQuery, SalesReportResponse

router = APIRouter(tags=["sales"])


@router.get("/reports/sales")
def get_sales_report(
    staff: CurrentStaff, query: Annotated[ReportQuery, Query()]
) -> SalesReportResponse:
    with begin_transaction() as session:
        return totals.get_sales_report(session, staff, query)


@router.get(
    "/reports/sales.csv",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def export_sales_report(
    staff: CurrentStaff, query: Annotated[ReportQuery, Query()]
) -> StreamingResponse:
    with begin_transaction() as session:
        report_filter = build_report_filter(session, staff, query)
    file_name = f"huntdesk-sales-{query.start_date}-to-{query.end_date}.csv"
    return StreamingResponse(
        generate_csv_chunks(report_filter),
        media_type="text/csv",
        headers={
            "Cache-Control": "no-store",
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )
