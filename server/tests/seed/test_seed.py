from datetime import date
from statistics import fmean

import pytest
from sqlalchemy import select

from dev.logins import DEV_EMAILS, DEV_PASSWORD
from dev.seed import build_records, seed_database
from huntdesk.database import begin_transaction
from huntdesk.models.auth import Account
from huntdesk.models.challenges import ChallengeStatus, ChallengeType
from huntdesk.models.hunts import HuntStatus
from huntdesk.models.sales import UnlockCode
from huntdesk.models.staff import StaffRole
from tests.support.clients import build_bearer_headers
from tests.support.responses import get_error, get_item_values


@pytest.fixture(autouse=True, name="empty_database")
def seeded_database(request, environment):
    """Overrides `empty_database`, so that these read-only tests share one run of the seed."""
    with begin_transaction() as session:
        if session.scalar(select(Account).filter_by(email=DEV_EMAILS["director"])):
            return
    request.getfixturevalue("empty_database")
    seed_database()


@pytest.fixture
def live_hunts(director):
    return director.get("/hunts?status=live").json()["items"]


def fetch_items(staff, path):
    return staff.get(path).json()["items"]


def post_login(client, role):
    return client.post("/auth/login", json={"email": DEV_EMAILS[role], "password": DEV_PASSWORD})


def build_unlock_codes():
    return [record.code for record in build_records() if isinstance(record, UnlockCode)]


def test_database_with_records_is_not_seeded_again():
    assert seed_database() is False


def test_records_are_deterministic(clock):
    assert build_unlock_codes() == build_unlock_codes()


@pytest.mark.parametrize("role", list(StaffRole))
def test_each_login_has_its_role(client, role):
    headers = build_bearer_headers(post_login(client, role).json()["accessToken"])

    assert client.get("/me", headers=headers).json()["role"] == role


def test_visitor_has_no_staff_access(client):
    headers = build_bearer_headers(post_login(client, "no staff profile").json()["accessToken"])

    assert get_error(client.get("/me", headers=headers)) == (403, "no_staff_access")


def test_hunts_have_every_status(director):
    assert set(get_item_values(director.get("/hunts"), "status")) == set(HuntStatus)


def test_every_hunt_has_remaining_capacity(director):
    assert min(get_item_values(director.get("/hunts"), "remainingCapacity")) > 0


@pytest.mark.parametrize(
    ("field_name", "enum_type"), [("type", ChallengeType), ("status", ChallengeStatus)]
)
def test_challenges_have_every_type_and_status(director, field_name, enum_type):
    assert set(get_item_values(director.get("/challenges?limit=200"), field_name)) == set(enum_type)


def test_every_location_has_a_live_hunt(live_hunts):
    assert sorted(hunt["currency"] for hunt in live_hunts) == ["GBP", "JPY", "USD"]


def test_participant_totals_match_their_completions(director, live_hunts):
    ranking = fetch_items(director, f"/hunts/{live_hunts[0]['id']}/participants")
    details = [director.get(f"/participants/{item['id']}").json() for item in ranking]

    totals = [(item["xpTotal"], item["completedStopCount"]) for item in ranking]

    assert totals == [
        (sum(item["xpAwarded"] for item in detail["completions"]), len(detail["completedStopIds"]))
        for detail in details
    ]


def test_hunt_revenue_matches_its_valid_tickets(director, live_hunts):
    hunt = live_hunts[0]

    analytics = director.get(f"/analytics/locations/{hunt['locationId']}").json()

    revenue_by_hunt = {item["huntId"]: item["revenueCents"] for item in analytics["hunts"]}
    assert revenue_by_hunt[hunt["id"]] == hunt["allocatedTicketCount"] * hunt["priceCents"]


@pytest.mark.parametrize("field_name", ["mediaUrl", "thumbnailUrl"])
def test_photo_completion_has_an_image_file(director, live_hunts, field_name):
    [photo, *_] = fetch_items(director, f"/hunts/{live_hunts[0]['id']}/photos")

    assert director.get(photo[field_name]).headers["content-type"] == "image/jpeg"


def test_completions_peak_at_weekends(director):
    daily = director.get("/analytics/locations?days=90").json()["daily"]
    weekend = [item for item in daily if date.fromisoformat(item["day"]).weekday() >= 5]

    weekend_mean = fmean(item["completions"] for item in weekend)

    assert weekend_mean > 1.3 * fmean(item["completions"] for item in daily)
