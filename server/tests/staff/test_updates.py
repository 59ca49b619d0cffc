import pytest

from huntdesk.models.staff import StaffProfile
from huntdesk.staff.service import is_active_director
from tests.support.accounts import list_records
from tests.support.clients import StaffClient, run_concurrently
from tests.support.factories import assign_concierge, create_hunt, create_location, create_staff
from tests.support.responses import get_error, get_item_values

DIRECTOR_REMOVALS = [{"role": "operator"}, {"status": "suspended"}]


def update_staff(director, staff, **changes):
    return director.patch(f"/staff/{staff.id}", changes)


def test_omitted_fields_are_unchanged(director, operator):
    original = director.get(f"/staff/{operator.id}").json()

    assert update_staff(director, operator, name="Sam").json() == original | {"name": "Sam"}


def test_suspension_applies_to_the_next_request(director, operator):
    update_staff(director, operator, status="suspended")

    assert get_error(operator.get("/me")) == (403, "no_staff_access")


def test_reactivation_restores_access(client, director):
    staff = StaffClient(client, create_staff("operator", status="suspended"))

    update_staff(director, staff, status="active")

    assert staff.get("/me").status_code == 200


def test_role_change_applies_to_the_next_request(director, operator):
    update_staff(director, operator, role="partner")

    assert get_error(operator.get("/challenges")) == (403, "forbidden")


def test_location_change_replaces_the_scope(director, operator):
    update_staff(director, operator, locationIds=[str(create_location(name="Tokyo").id)])

    assert get_item_values(operator.get("/locations"), "name") == ["Tokyo"]


def test_role_change_removes_concierge_assignments(director, concierge, location):
    assign_concierge(create_hunt(location, "live"), concierge)

    update_staff(director, concierge, role="partner")
    update_staff(director, concierge, role="concierge")

    assert get_item_values(concierge.get("/hunts"), "id") == []


def test_unchanged_role_keeps_concierge_assignments(director, concierge, location):
    hunt = create_hunt(location, "live")
    assign_concierge(hunt, concierge)

    update_staff(director, concierge, role="concierge", name="Sam")

    assert get_item_values(concierge.get("/hunts"), "id") == [str(hunt.id)]


@pytest.mark.parametrize("changes", DIRECTOR_REMOVALS)
def test_last_active_director_cannot_be_removed(director, changes):
    create_staff("director", status="suspended")

    assert get_error(update_staff(director, director, **changes)) == (409, "last_director")


@pytest.mark.parametrize("changes", DIRECTOR_REMOVALS)
def test_concurrent_removals_leave_one_active_director(client, changes):
    directors = [StaffClient(client, create_staff("director")) for _ in range(6)]

    responses = run_concurrently(lambda staff: update_staff(staff, staff, **changes), directors)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [409]
    assert sum(map(is_active_director, list_records(StaffProfile))) == 1


def test_update_is_audited_with_the_changed_values(director, operator):
    location_ids = [str(create_location(name="Tokyo").id)]

    update_staff(director, operator, role="partner", status="active", locationIds=location_ids)

    [event] = director.get("/audit-events").json()["items"]
    assert event["action"] == "staff.updated"
    assert event["details"] == {"role": "partner", "locations": ["Tokyo"]}


def test_status_changes_have_their_own_audit_actions(director, operator):
    update_staff(director, operator, status="suspended")
    update_staff(director, operator, status="active")

    actions = get_item_values(director.get("/audit-events"), "action")
    assert actions == ["staff.reactivated", "staff.suspended"]


def test_update_without_changes_is_not_audited(director, operator, location):
    update_staff(director, operator, role="operator", locationIds=[str(location.id)])

    assert director.get("/audit-events").json()["items"] == []
