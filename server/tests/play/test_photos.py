import sys
from datetime import UTC, datetime, timedelta

import pytest

from dev.databases import delete_redis_keys
from dev.processes import run_process, wait_until
from huntdesk.database import begin_transaction
from tests.support.clients import build_bearer_headers
from tests.support.factories import assign_concierge, create_completion, create_participant
from tests.support.images import build_photo, decode_image
from tests.support.participants import revoke_completion
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def completion(media_directory, participant, photo_challenge):
    return participant.upload_photo(photo_challenge, build_photo(size=(1024, 768))).json()


def get_latest_photo(staff, hunt):
    return staff.get(f"/hunts/{hunt.id}/photos").json()["items"][0]


def run_worker_until_thumbnail_exists(media_directory):
    command = [sys.executable, "-m", "celery", "-A", "huntdesk.worker", "worker", "--pool=solo"]
    with run_process([*command, "--without-mingle"], MEDIA_DIRECTORY=str(media_directory)):
        wait_until(lambda: list(media_directory.glob("thumbnails/*.jpg")))


def test_feed_lists_only_completions_with_photo(operator, hunt, participant, question, completion):
    participant.answer_correctly(question)

    assert get_item_values(operator.get(f"/hunts/{hunt.id}/photos"), "id") == [completion["id"]]


def test_feed_omits_revoked_photo(operator, hunt, completion):
    revoke_completion(operator, completion)

    assert operator.get(f"/hunts/{hunt.id}/photos").json()["items"] == []


def test_feed_pages_from_newest_to_oldest(operator, hunt, photo_challenge):
    for name in "ABC":
        author = create_participant(hunt, display_name=name)
        create_completion(author, photo_challenge, media_file_name=f"{name}.jpg")
    url = f"/hunts/{hunt.id}/photos"

    first_page = operator.get(url, params={"limit": 2})
    second_page = operator.get(url, params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "participantName") == ["C", "B"]
    assert get_item_values(second_page, "participantName") == ["A"]


@pytest.mark.usefixtures("completion")
def test_signed_url_needs_no_header(client, partner, hunt):
    response = client.get(get_latest_photo(partner, hunt)["mediaUrl"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


def test_url_without_token_returns_401(client, completion):
    assert client.get(completion["mediaUrl"]).status_code == 401


def test_participant_token_returns_401(client, participant, completion):
    assert client.get(completion["mediaUrl"], headers=participant.headers).status_code == 401


def test_staff_out_of_scope_gets_404(concierge, completion):
    assert concierge.get(completion["mediaUrl"]).status_code == 404


def test_access_token_is_not_accepted_as_media_token(client, operator, completion):
    response = client.get(completion["mediaUrl"], params={"token": operator.access_token})

    assert response.status_code == 401


@pytest.mark.usefixtures("completion")
def test_media_token_is_not_accepted_as_access_token(client, operator, hunt):
    _, token = get_latest_photo(operator, hunt)["mediaUrl"].split("token=")

    assert client.get("/hunts", headers=build_bearer_headers(token)).status_code == 401


@pytest.mark.usefixtures("completion")
def test_signed_url_returns_404_after_unassignment(client, concierge, hunt):
    assignment = assign_concierge(hunt, concierge)
    url = get_latest_photo(concierge, hunt)["mediaUrl"]

    with begin_transaction() as session:
        session.delete(assignment)

    assert client.get(url).status_code == 404


@pytest.mark.usefixtures("completion")
def test_signed_url_returns_401_after_sign_out(client, operator, hunt):
    url = get_latest_photo(operator, hunt)["mediaUrl"]

    with begin_transaction() as session:
        session.delete(operator.sign_in)

    assert client.get(url).status_code == 401


@pytest.mark.usefixtures("completion")
def test_signed_url_is_stable_between_refetches(clock, operator, hunt):
    clock.move_to(datetime(2027, 6, 5, 10, 0, tzinfo=UTC))
    url = get_latest_photo(operator, hunt)["thumbnailUrl"]

    clock.shift(timedelta(minutes=29))

    assert get_latest_photo(operator, hunt)["thumbnailUrl"] == url


@pytest.mark.usefixtures("completion")
@pytest.mark.parametrize(("minutes", "expected_status"), [(29, 200), (61, 401)])
def test_signed_url_lasts_30_to_60_minutes(clock, client, operator, hunt, minutes, expected_status):
    url = get_latest_photo(operator, hunt)["mediaUrl"]

    clock.shift(timedelta(minutes=minutes))

    assert client.get(url).status_code == expected_status


def test_missing_photo_file_returns_404(operator, media_directory, completion):
    next(media_directory.glob("photos/*")).unlink()

    assert get_error(operator.get(completion["mediaUrl"])) == (404, "not_found")


@pytest.mark.usefixtures("completion")
def test_missing_thumbnail_is_served_as_full_photo(client, operator, hunt):
    response = client.get(get_latest_photo(operator, hunt)["thumbnailUrl"])

    assert decode_image(response.content).size == (1024, 768)


@pytest.mark.usefixtures("completion")
def test_worker_creates_thumbnail(client, operator, hunt, media_directory):
    run_worker_until_thumbnail_exists(media_directory)

    response = client.get(get_latest_photo(operator, hunt)["thumbnailUrl"])

    assert decode_image(response.content).size == (512, 384)


@pytest.mark.usefixtures("completion")
def test_thumbnail_request_replaces_lost_task(client, operator, hunt, media_directory):
    delete_redis_keys()
    url = get_latest_photo(operator, hunt)["thumbnailUrl"]

    client.get(url)
    run_worker_until_thumbnail_exists(media_directory)

    assert decode_image(client.get(url).content).size == (512, 384)
