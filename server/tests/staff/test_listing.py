from uuid import uuid4

import pytest

from tests.support.factories import create_account, create_location, create_staff
from tests.support.responses import get_error, get_item_values


def list_names(director, **params):
    return get_item_values(director.get("/staff", params=params), "name")


def test_pages_are_sorted_by_name(director):
    for name in ("Zoe", "adam", "Émile"):
        create_staff("operator", name=name)

    first_page = director.get("/staff?limit=2")

    assert get_item_values(first_page, "name") == ["adam", "Émile"]
    assert list_names(director, cursor=first_page.json()["nextCursor"]) == ["Test director", "Zoe"]


@pytest.mark.parametrize("search", ["jose", " RIVERA ", "Pepe@Venue"])
def test_search_matches_name_or_email(director, search):
    create_staff("partner", account=create_account(email="pepe@venue.example"), name="José Rivera")

    assert list_names(director, search=search) == ["José Rivera"]


def test_search_treats_wildcards_as_text(director):
    assert list_names(director, search="%") == []


@pytest.mark.parametrize("params", [{"role": "partner"}, {"status": "suspended"}])
def test_list_is_filtered_by_role_or_status(director, params):
    create_staff("partner", status="suspended", name="Sam")

    assert list_names(director, **params) == ["Sam"]


def test_staff_member_has_every_location_id(director):
    locations = [create_location() for _ in range(40)]
    profile = create_staff("operator", locations)

    location_ids = director.get(f"/staff/{profile.id}").json()["locationIds"]

    assert sorted(location_ids) == sorted(str(location.id) for location in locations)


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PATCH", ""), ("POST", "/invitation")]
)
def test_unknown_staff_member_returns_404(director, method, suffix):
    response = director.send_request(method, f"/staff/{uuid4()}{suffix}", {})

    assert get_error(response) == (404, "not_found")
