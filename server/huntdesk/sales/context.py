"""Everything that a new sale reads, in two round trips."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.hunts.capacity import ALLOCATED_TICKET_COUNT
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.models.hunts import Hunt, HuntStatus
from huntdesk.models.locations import Location
from huntdesk.models.sales import Sale
from huntdesk.models.staff import StaffProfile
from huntdesk.sales.schemas import CreateSaleRequest

LOCK_HUNT = select(Hunt.id).where(Hunt.id == bindparam("hunt_id")).with_for_update()


@dataclass(frozen=True)
class SaleContext:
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


@lru_cache(maxsize=1024)
def select_sale_context(staff: AuthenticatedStaff) -> Select[*tuple[Any, ...]]:
    """Cached, because building this statement takes longer than executing it."""
    seller = select(StaffProfile.name).where(StaffProfile.id == bindparam("seller_id"))
    return (
        select(
            Hunt.name.label("hunt_name"),
            Hunt.status.label("hunt_status"),
            Hunt.suspension_reason,
            Hunt.price_cents,
            Hunt.currency,
            (Hunt.capacity - ALLOCATED_TICKET_COUNT).label("remaining_capacity"),
            build_hunt_condition(staff).label("is_hunt_in_scope"),
            Hunt.location_id,
            Location.name.label("location_name"),
            Location.timezone,
            seller.label("seller_name"),
            exists().where(Sale.client_ref == bindparam("client_ref")).label("is_repeat"),
        )
        .join_from(Hunt, Location)
        .where(Hunt.id == bindparam("hunt_id"))
    )


def lock_sale_context(
    session: Session, staff: AuthenticatedStaff, request: CreateSaleRequest
) -> SaleContext:
    """Lock the hunt, then read in a second statement, which sees every earlier sale's commit."""
    statement = select_sale_context(staff)
    connection = session.connection()

    def read_context(seller_id: UUID) -> SaleContext:
        row = connection.execute(
            statement,
            {"hunt_id": request.hunt_id, "client_ref": request.client_ref, "seller_id": seller_id},
        ).one()
        return SaleContext(**row._asdict(), seller_id=seller_id)

    if connection.scalar(LOCK_HUNT, {"hunt_id": request.hunt_id}) is None:
        raise NotFoundError("hunt")
    context = read_context(request.seller_id or staff.id)
    # An unknown seller_id has no name. Its sale is recorded under the uploader, `staff`.
    return context if context.seller_name else read_context(staff.id)
