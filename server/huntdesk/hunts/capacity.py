"""The definition of a hunt's allocated tickets."""

from uuid import UUID

from sqlalchemy import Label, func, select
from sqlalchemy.orm import Session

from huntdesk.models.base import CURRENT_TIME
from huntdesk.models.hunts import Hunt
from huntdesk.models.sales import Sale, UnlockCode, UnlockCodeStatus
from huntdesk.money import build_integer_sum

MAX_CAPACITY = 5000

VALID_CODE_COUNT = (
    select(func.count())
    .where(UnlockCode.hunt_id == Hunt.id, UnlockCode.status != UnlockCodeStatus.VOID)
    .correlate(Hunt)
    .scalar_subquery()
)
RESERVED_TICKET_COUNT = (
    select(build_integer_sum(Sale.quantity))
    .where(Sale.hunt_id == Hunt.id, Sale.reserved_until > CURRENT_TIME)
    # Reads only the unexpired reservations. MySQL would otherwise read every sale of the hunt.
    .with_hint(Sale, "FORCE INDEX (ix_sales_reserved_until_hunt_id_quantity)")
    .correlate(Hunt)
    .scalar_subquery()
)
# A column for a statement that selects from Hunt. To act on its value, read it in a statement
# that starts after the hunt row is locked.
ALLOCATED_TICKET_COUNT: Label[int] = (VALID_CODE_COUNT + RESERVED_TICKET_COUNT).label(
    "allocated_ticket_count"
)


def count_allocated_tickets(session: Session, hunt_id: UUID) -> int:
    statement = select(ALLOCATED_TICKET_COUNT).select_from(Hunt).where(Hunt.id == hunt_id)
    return session.scalars(statement).one()
