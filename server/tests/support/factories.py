"""Inserts records directly. Keyword arguments override column values."""

from datetime import timedelta
from functools import cache
from secrets import choice, token_hex
from uuid import uuid4

from huntdesk.auth.passwords import hash_password
from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction
from huntdesk.models.auth import Account
from huntdesk.models.challenges import Challenge
from huntdesk.models.hunts import ConciergeAssignment, Hunt
from huntdesk.models.locations import Location
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.sales import Sale, UnlockCode
from huntdesk.models.staff import StaffLocation, StaffProfile
from huntdesk.models.stops import Stop

PASSWORD = "a valid test password"


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def save_record(record):
    with begin_transaction() as session:
        session.add(record)
    return record


def create_location(**overrides):
    defaults = {
        "name": "Chicago Loop",
        "lat": 41.8826,
        "lng": -87.6226,
        "timezone": "America/Chicago",
        "currency": "USD",
    }
    return save_record(Location(**defaults | overrides))


def create_account(**overrides):
    defaults = {"email": f"{token_hex(4)}@example.com", "password_hash": get_password_hash()}
    return save_record(Account(**defaults | overrides))


def create_staff(role, locations=(), account=None, **overrides):
    defaults = {"account_id": (account or create_account()).id, "name": f"Test {role}"}
    profile = save_record(StaffProfile(role=role, **defaults | overrides))
    for location in locations:
        save_record(StaffLocation(staff_id=profile.id, location_id=location.id))
    return profile


def create_hunt(location, status="draft", **overrides):
    """Create a hunt whose schedule and stored status read as `status`."""
    has_started = status not in ("draft", "published")
    starts_at = get_current_time() + timedelta(hours=-1 if has_started else 1)
    defaults = {
        "location_id": location.id,
        "name": "Loop Landmarks",
        "description": "",
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=4),
        "capacity": 20,
        "price_cents": 1500,
        "currency": location.currency,
        "stored_status": "published" if status == "live" else status,
        "created_by": overrides.get("created_by") or create_staff("operator").id,
    }
    return save_record(Hunt(**defaults | overrides))


def assign_concierge(hunt, staff):
    return save_record(ConciergeAssignment(hunt_id=hunt.id, staff_id=staff.id))


def create_stop(hunt, **overrides):
    defaults = {
        "order": 1,
        "title": "Cloud Gate",
        "clue": "Find your reflection",
        "lat": 41.8827,
        "lng": -87.6233,
        "radius_m": 50,
    }
    return save_record(Stop(hunt_id=hunt.id, **defaults | overrides))


def create_challenge(stop, **overrides):
    defaults = {
        "title": "Name the sculpture",
        "type": "question",
        "instructions": "Read the plaque",
        "answer": "Cloud Gate",
        "xp": 50,
        "status": "approved",
        "author_id": overrides.get("author_id") or create_staff("operator").id,
    }
    return save_record(Challenge(stop_id=stop.id, **defaults | overrides))


def create_sale(hunt, quantity=1, **overrides):
    """Create a paid cash sale without its codes."""
    defaults = {
        "location_id": hunt.location_id,
        "staff_id": hunt.created_by,
        "unit_price_cents": hunt.price_cents,
        "amount_cents": hunt.price_cents * quantity,
        "tendered_cents": hunt.price_cents * quantity,
        "currency": hunt.currency,
        "method": "cash",
        "client_ref": uuid4(),
        "stored_status": "paid",
        "paid_at": get_current_time(),
        "local_day": get_current_time().date(),
    }
    return save_record(Sale(hunt_id=hunt.id, quantity=quantity, **defaults | overrides))


def create_unlock_codes(hunt, count, status="issued"):
    """Create one paid sale with `count` codes."""
    sale = create_sale(hunt, count)
    codes = [
        UnlockCode(
            sale_id=sale.id,
            hunt_id=hunt.id,
            code="".join(choice("ABCDEFGHJKLMN23456789") for _ in range(8)),
            status=status,
        )
        for _ in range(count)
    ]
    with begin_transaction() as session:
        session.add_all(codes)
    return codes


def create_participant(hunt, **overrides):
    [code] = create_unlock_codes(hunt, 1, status="redeemed")
    defaults = {"display_name": "Team Blue", "unlock_code_id": code.id, "client_ref": uuid4()}
    return save_record(Participant(hunt_id=hunt.id, **defaults | overrides))


def create_completion(participant, challenge, **overrides):
    """Create the completion row only; the totals of `participant` stay unchanged."""
    defaults = {
        "participant_id": participant.id,
        "challenge_id": challenge.id,
        "hunt_id": participant.hunt_id,
        "stop_id": challenge.stop_id,
        "xp_awarded": challenge.xp,
    }
    return save_record(Completion(**defaults | overrides))
