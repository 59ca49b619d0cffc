import pytest
from celery.signals import worker_ready
from redis import Redis

from dev.processes import find_free_port
from huntdesk.models.mail import OutboxMail
from huntdesk.operations import tasks
from huntdesk.operations.queries import LIST_LIMIT
from huntdesk.operations.service_status import HEARTBEAT_TIMEOUT
from tests.support.factories import (
    create_challenge,
    create_hunt,
    create_staff,
    create_stop,
    create_unlock_codes,
    save_record,
)
from tests.support.responses import get_error
from tests.support.sales import post_acceptance, post_price_conflict


def fetch_section(director, list_name, count_name, field_name="id"):
    """Return the count of the summary route, and the values of `field_name` in the list."""
    count = director.get("/operations/summary").json()[count_name]
    return count, [item[field_name] for item in director.get("/operations").json()[list_name]]


def fetch_unavailable_services(director):
    services = director.get("/operations/summary").json()["services"]
    return [service["name"] for service in services if not service["isAvailable"]]


def create_invited_staff(**mail_values):
    profile = create_staff("concierge")
    save_record(OutboxMail(account_id=profile.account_id, type="invitation", **mail_values))
    return profile


@pytest.mark.parametrize("path", ["/operations", "/operations/summary"])
def test_operator_cannot_read_operations(operator, path):
    assert get_error(operator.get(path)) == (403, "forbidden")


def test_live_hunts_exclude_hunts_that_cannot_be_played(director, location):
    hunt = create_hunt(location, "live")
    create_hunt(location, "live", suspension_reason="Storm")
    for status in ("draft", "published", "paused", "ended"):
        create_hunt(location, status)

    assert fetch_section(director, "liveHunts", "liveHuntCount") == (1, [str(hunt.id)])


def test_live_hunt_has_its_allocated_ticket_count(director, location):
    create_unlock_codes(create_hunt(location, "live"), 3)

    assert director.get("/operations").json()["liveHunts"][0]["allocatedTicketCount"] == 3


def test_count_includes_records_beyond_the_list_limit(director, location):
    for _ in range(LIST_LIMIT + 1):
        create_hunt(location, "live", created_by=director.id)

    count, hunt_ids = fetch_section(director, "liveHunts", "liveHuntCount")

    assert (count, len(hunt_ids)) == (LIST_LIMIT + 1, LIST_LIMIT)


def test_suspended_hunts_exclude_ended_hunts(director, location):
    hunt = create_hunt(location, "published", suspension_reason="Storm")
    create_hunt(location, "ended", suspension_reason="Storm")

    assert fetch_section(director, "suspendedHunts", "suspendedHuntCount") == (1, [str(hunt.id)])


def test_pending_reviews_exclude_reviewed_challenges(director, location):
    stop = create_stop(create_hunt(location))
    challenge = create_challenge(stop, status="pending")
    create_challenge(stop, status="approved")

    section = fetch_section(director, "pendingReviews", "pendingReviewCount")

    assert section == (1, [str(challenge.id)])


def test_sale_conflicts_exclude_accepted_sales(director, location):
    hunt = create_hunt(location, "live")
    sale = post_price_conflict(director, hunt).json()
    post_acceptance(director, post_price_conflict(director, hunt).json())

    assert fetch_section(director, "saleConflicts", "saleConflictCount") == (1, [sale["id"]])


def test_failed_mail_excludes_sent_mail(director):
    profile = create_invited_staff(status="failed", failure_reason="Refused")
    create_invited_staff(status="sent")

    section = fetch_section(director, "failedMail", "failedMailCount", "staffId")

    assert section == (1, [str(profile.id)])


def test_every_service_is_available_after_a_heartbeat(director):
    tasks.record_worker_heartbeat()

    assert fetch_unavailable_services(director) == []


def test_worker_is_available_as_soon_as_it_is_ready(director):
    worker_ready.send(sender=None)

    assert fetch_unavailable_services(director) == []


def test_worker_is_unavailable_before_its_first_heartbeat(director):
    assert fetch_unavailable_services(director) == ["worker"]


def test_worker_is_unavailable_after_the_heartbeat_timeout(clock, director):
    tasks.record_worker_heartbeat()
    clock.shift(HEARTBEAT_TIMEOUT)

    assert fetch_unavailable_services(director) == ["worker"]


def test_redis_outage_is_reported(monkeypatch, director):
    unreachable_redis = Redis.from_url(f"redis://127.0.0.1:{find_free_port()}")
    monkeypatch.setattr("huntdesk.operations.service_status.get_redis", lambda: unreachable_redis)

    assert fetch_unavailable_services(director) == ["redis", "worker"]
