from tests.support.factories import assign_concierge, create_hunt, create_staff
from tests.support.responses import get_item_values


def put_concierges(staff, hunt, concierges):
    staff_ids = [str(concierge.id) for concierge in concierges]
    return staff.put(f"/hunts/{hunt.id}/concierges", {"staffIds": staff_ids})


def test_assignment_replaces_previous_concierges(operator, location):
    hunt = create_hunt(location)
    assign_concierge(hunt, create_staff("concierge", name="Previous"))

    response = put_concierges(operator, hunt, [create_staff("concierge", name="Next")])

    assert get_item_values(response, "name") == ["Next"]


def test_unassignment_applies_to_next_request(operator, concierge, location):
    hunt = create_hunt(location, "live")
    assign_concierge(hunt, concierge)

    operator.patch(f"/hunts/{hunt.id}", {"version": 1, "conciergeIds": []})

    assert concierge.get(f"/hunts/{hunt.id}").status_code == 404


def test_suspended_concierge_cannot_be_added(operator, location):
    concierge = create_staff("concierge", status="suspended")

    assert put_concierges(operator, create_hunt(location), [concierge]).status_code == 422


def test_suspended_concierge_can_stay_assigned(operator, location):
    hunt = create_hunt(location)
    suspended = create_staff("concierge", status="suspended")
    assign_concierge(hunt, suspended)

    assert put_concierges(operator, hunt, [suspended, create_staff("concierge")]).status_code == 200


def test_concierge_list_holds_only_active_concierges(operator):
    create_staff("concierge", name="Active")
    create_staff("concierge", status="suspended")

    assert get_item_values(operator.get("/concierges"), "name") == ["Active"]
