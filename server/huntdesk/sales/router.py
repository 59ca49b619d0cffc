from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from huntdesk.auth.dependencies import CurrentManager, CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.pagination import build_single_page
from huntdesk.sales import creation, payments, queries, refunds
from huntdesk.sales.schemas import (
    CreateSaleRequest,
    PaymentResultRequest,
    RefundRequest,
    SaleDetailResponse,
    SaleListQuery,
    SaleResponse,
    UnlockCodeResponse,
)
from huntdesk.schemas import Page

router = APIRouter(tags=["sales"])


@router.get("/sales")
def list_sales(staff: CurrentStaff, query: Annotated[SaleListQuery, Query()]) -> Page[SaleResponse]:
    with begin_transaction() as session:
        return queries.list_sales(session, staff, query)


@router.post(
    "/sales",
    status_code=201,
    tags=["hunts"],
    responses={
        200: {"model": SaleResponse, "description": "The existing sale of this clientRef"},
        202: {"model": SaleResponse, "description": "A replay, stored as a conflict"},
    },
)
def create_sale(staff: CurrentStaff, body: CreateSaleRequest, response: Response) -> SaleResponse:
    with begin_transaction() as session:
        sale, is_created = creation.create_sale(session, staff, body)
    if not is_created:
        response.status_code = 200
    elif sale.conflict_reason:
        response.status_code = 202
    return sale


@router.get("/sales/{sale_id}")
def get_sale(staff: CurrentStaff, sale_id: UUID) -> SaleDetailResponse:
    with begin_transaction() as session:
        return queries.get_sale_detail(session, staff, sale_id)


@router.get("/sales/{sale_id}/codes")
def list_sale_codes(staff: CurrentStaff, sale_id: UUID) -> Page[UnlockCodeResponse]:
    with begin_transaction() as session:
        sale = queries.get_sale(session, staff, sale_id)
    return build_single_page(UnlockCodeResponse, sale.codes)


@router.post("/sales/{sale_id}/payment-result", tags=["hunts"])
def record_payment_result(
    staff: CurrentStaff, sale_id: UUID, body: PaymentResultRequest
) -> SaleDetailResponse:
    with begin_transaction() as session:
        payments.record_payment_result(session, staff, sale_id, body)
        return queries.get_sale_detail(session, staff, sale_id)


@router.post("/sales/{sale_id}/accept", tags=["hunts"])
def accept_sale(staff: CurrentManager, sale_id: UUID) -> SaleDetailResponse:
    with begin_transaction() as session:
        payments.accept_conflict(session, staff, sale_id)
        return queries.get_sale_detail(session, staff, sale_id)


@router.post("/sales/{sale_id}/refund", tags=["hunts"])
def refund_sale(staff: CurrentStaff, sale_id: UUID, body: RefundRequest) -> SaleDetailResponse:
    with begin_transaction() as session:
        refunds.refund_sale(session, staff, sale_id, body)
        return queries.get_sale_detail(session, staff, sale_id)
