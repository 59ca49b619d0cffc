from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from huntdesk.database import begin_transaction
from huntdesk.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_liveness() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/health/ready")
def get_readiness() -> HealthResponse:
    with begin_transaction() as session:
        session.execute(select(1))
    return HealthResponse(status="ok")
