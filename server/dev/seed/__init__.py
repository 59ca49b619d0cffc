"""A sample company for development. The same current time always gives the same records."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.company import add_hunt, add_location, add_staff
from dev.seed.context import SeedContext
from dev.seed.photos import write_photo_files
from dev.seed.sales import add_sales_and_play
from huntdesk.analytics.rollup import rebuild_stats
from huntdesk.database import begin_transaction
from huntdesk.models.auth import Account
from huntdesk.models.base import Base


def build_records() -> list[Base]:
    context = SeedContext()
    locations = context.company.locations
    location_ids = {key: add_location(context, location) for key, location in locations.items()}
    staff_ids = add_staff(context, location_ids)
    for key, location in locations.items():
        for content in location.hunts:
            seeded = add_hunt(context, content, location, location_ids[key], staff_ids)
            add_sales_and_play(context, seeded)
    return context.records


def insert_records(session: Session, records: list[Base]) -> None:
    """Flush table by table: without relationships, the session ignores foreign key order."""
    for table in Base.metadata.sorted_tables:
        session.add_all(record for record in records if record.__table__ is table)
        session.flush()


def seed_database() -> bool:
    """Seed DATABASE_URL and MEDIA_DIRECTORY, or return False if the database has an account."""
    with begin_transaction() as session:
        if session.scalar(select(Account.id).limit(1)):
            return False
        write_photo_files()
        insert_records(session, build_records())
    rebuild_stats()
    return True
