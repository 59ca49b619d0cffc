"""A location's columns, for statements that select from another table."""

from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, select

from huntdesk.models.locations import Location


def build_location_columns(location_id: SQLColumnExpression[UUID]) -> list[Label[str]]:
    """Subqueries instead of a join: with one table in FROM, MySQL evaluates them after LIMIT."""
    return [
        select(Location.name).where(Location.id == location_id).label("location_name"),
        select(Location.timezone).where(Location.id == location_id).label("timezone"),
    ]
