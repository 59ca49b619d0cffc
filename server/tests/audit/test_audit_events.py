from datetime import datetime
from uuid import uuid4

import pytest

from huntdesk.audit.service import record_audit_event
from huntdesk.database import begin_transaction
from tests.support.responses import get_item_values


def record_event(entity_name, action="hunt.updated", actor_id=None, entity_id=None):
    with begin_transaction() as session:
        record_audit_event(session, actor_id, action, entity_id or uuid4(), entity_name)


def list_entity_names(director, **params):
    return get_item_values(director.get("/audit-events", params=params), "entityName")


def test_event_has_the_name_of_its_actor(director, operator):
    record_event("Loop Landmarks", actor_id=operator.id)

    assert get_item_values(director.get("/audit-events"), "actorName") == ["Test operator"]


def test_command_line_event_has_no_actor_name(director):
    record_event("Sam Rivera", "staff.created")

    assert get_item_values(director.get("/audit-events"), "actorName") == [None]


def test_pages_are_newest_first_when_timestamps_are_equal(clock, director):
    for name in ("first", "second", "third"):
        record_event(name)

    first_page = director.get("/audit-events?limit=2")

    assert get_item_values(first_page, "entityName") == ["third", "second"]
    assert list_entity_names(director, cursor=first_page.json()["nextCursor"]) == ["first"]


@pytest.mark.parametrize("filter_name", ["entityType", "entityId", "actorId"])
def test_filter_excludes_other_events(director, filter_name):
    values = {"entityType": "sale", "entityId": uuid4(), "actorId": director.id}
    record_event("matching", "sale.refunded", values["actorId"], values["entityId"])
    record_event("other")

    assert list_entity_names(director, **{filter_name: str(values[filter_name])}) == ["matching"]


def test_dates_are_inclusive_days_in_the_timezone(clock, director):
    timestamps = ["2027-03-12T23:59", "2027-03-13T00:00", "2027-03-13T23:59", "2027-03-14T00:00"]
    for timestamp in timestamps:
        clock.move_to(datetime.fromisoformat(f"{timestamp}+09:00"))
        record_event(timestamp)

    names = list_entity_names(
        director, startDate="2027-03-13", endDate="2027-03-13", timezone="Asia/Tokyo"
    )

    assert names == ["2027-03-13T23:59", "2027-03-13T00:00"]


@pytest.mark.parametrize(
    ("name", "value"), [("startDate", "today"), ("endDate", "9999-12-31"), ("timezone", "Tokyo")]
)
def test_invalid_filter_is_a_field_error(director, name, value):
    response = director.get("/audit-events", params={name: value})

    assert list(response.json()["fields"]) == [name]
