from typing import Annotated

from fastapi import APIRouter, Query

from huntdesk.audit import queries
from huntdesk.audit.schemas import AuditEventListQuery, AuditEventResponse
from huntdesk.auth.dependencies import CurrentDirector
from huntdesk.database import begin_transaction
from huntdesk.schemas import Page

router = APIRouter(tags=["audit"])


@router.get("/audit-events")
def list_audit_events(
    _director: CurrentDirector, query: Annotated[AuditEventListQuery, Query()]
) -> Page[AuditEventResponse]:
    with begin_transaction() as session:
        return queries.list_audit_events(session, query)
