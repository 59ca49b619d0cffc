"""Everything that a new sale reads, in two round trips."""

from uuid import UUID

from pydantic import BaseModel
from pydantic_core import from_json
from sqlalchemy import Select, bindparam, exists, func, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import cache_statement
from huntdesk.errors import NotFoundError
from huntdesk.hunts.capacity import ALLOCATED_TICKET_COUNT
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.json_rows import select_json_rows
from huntdesk.locations.columns import build_location_columns
from huntdesk.models.hunts import Hunt, HuntStatus
from huntdesk.models.sales import Sale
from huntdesk.models.staff import StaffProfile
from huntdesk.sales.schemas import CreateSaleRequest

SELLER_ID = bindparam("seller_id", type_=StaffProfile.id.type)
SELLER_NAME = select(StaffProfile.name).where(StaffProfile.id == SELLER_ID).scalar_subquery()

# Every sale of the hunt waits while this runs, so it holds only what another sale can change.
SELECT_AVAILABILITY = select(
    (Hunt.capacity - ALLOCATED_TICKET_COUNT).label("remaining_capacity"),
    exists().where(Sale.client_ref == bindparam("client_ref")).label("is_repeat"),
).where(Hunt.id == bindparam("hunt_id"))


class SaleContext(BaseModel):
    hunt_name: str
    hunt_status: HuntStatus
    suspension_reason: str | None
    price_cents: int
    currency: str
    remaining_capacity: int
    is_hunt_in_scope: bool
    location_id: UUID
    location_name: str
    timezone: str
    seller_id: UUID
    seller_name: str
    is_repeat: bool


@cache_statement
def select_locked_hunt(staff: AuthenticatedStaff) -> Select[str]:
    return (
        select_json_rows(
            Hunt.name.label("hunt_name"),
            Hunt.status.label("hunt_status"),
            Hunt.suspension_reason,
            Hunt.price_cents,
            Hunt.currency,
            build_hunt_condition(staff).label("is_hunt_in_scope"),
            Hunt.location_id,
            *build_location_columns(Hunt.location_id),
            SELLER_ID.label("seller_id"),
            func.coalesce(SELLER_NAME, "").label("seller_name"),
        )
        .where(Hunt.id == bindparam("hunt_id"))
        .with_for_update()
    )


def lock_sale_context(
    session: Session, staff: AuthenticatedStaff, request: CreateSaleRequest
) -> SaleContext:
    """Lock the hunt, then count in a second statement, which sees every earlier sale's commit."""
    connection = session.connection()

    def read_context(seller_id: UUID) -> SaleContext:
        document = connection.scalar(
            select_locked_hunt(staff), {"hunt_id": request.hunt_id, "seller_id": seller_id}
        )
        if document is None:
            raise NotFoundError("hunt")
        availability = connection.execute(
            SELECT_AVAILABILITY, {"hunt_id": request.hunt_id, "client_ref": request.client_ref}
        ).one()
        return SaleContext(**from_json(document), **availability._asdict())

    context = read_context(request.seller_id or staff.id)
    # An unknown seller_id has no name. Its sale is recorded under the uploader, `staff`.
    return context if context.seller_name else read_context(staff.id)
