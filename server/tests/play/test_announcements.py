import pytest

from tests.support.factories import create_hunt, create_location
from tests.support.responses import get_error, get_item_values


def send_announcement(staff, hunt, message="Rain at 3"):
    return staff.post(f"/hunts/{hunt.id}/announcements", {"message": message})


def test_participant_gets_announcements_of_own_hunt_newest_first(
    operator, location, hunt, participant
):
    send_announcement(operator, hunt, "Rain at 3")
    send_announcement(operator, hunt, "<b>All clear</b> ☀️")
    send_announcement(operator, create_hunt(location, "live"), "Bridge closed")

    announcements = participant.get_hunt().json()["announcements"]

    assert [item["message"] for item in announcements] == ["<b>All clear</b> ☀️", "Rain at 3"]


def test_only_staff_see_author(operator, partner, hunt, participant):
    send_announcement(operator, hunt)

    response = partner.get(f"/hunts/{hunt.id}/announcements")

    assert get_item_values(response, "authorName") == [operator.profile.name]
    assert operator.profile.name not in participant.get_hunt().text


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2000, 201), (2001, 422)])
def test_message_length(operator, hunt, length, expected_status):
    assert send_announcement(operator, hunt, "🦊" * length).status_code == expected_status


def test_partner_cannot_announce(partner, hunt):
    assert get_error(send_announcement(partner, hunt)) == (403, "forbidden")


def test_hunt_out_of_scope_returns_404(operator):
    assert send_announcement(operator, create_hunt(create_location(), "live")).status_code == 404


def test_ended_hunt_returns_409(operator, location):
    response = send_announcement(operator, create_hunt(location, "ended"))

    assert get_error(response) == (409, "hunt_read_only")


def test_hunt_with_announcement_can_be_deleted(operator, hunt):
    send_announcement(operator, hunt).raise_for_status()

    assert operator.delete(f"/hunts/{hunt.id}").status_code == 204
