"""Crashes each service in turn under load, then compares the database with the responses."""

from uuid import UUID

import pytest
from httpx2 import get
from sqlalchemy import func, select

from dev.processes import wait_until
from fault_tests.workload import (
    RECOVERY_TIMEOUT_SECONDS,
    REQUEST_TIMEOUT_SECONDS,
    RetryingClient,
    Workload,
)
from huntdesk.database import begin_transaction
from huntdesk.models.hunts import Hunt
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.sales import Refund, Sale, UnlockCode
from tests.support.sales import fetch_report
from tests.support.sockets import receive_message, watch_hunt


def wait_for_new_items(items):
    """Wait until the workload has appended ten more elements to `items`."""
    expected_count = len(items) + 10
    wait_until(lambda: len(items) >= expected_count, RECOVERY_TIMEOUT_SECONDS)


@pytest.fixture(scope="module", autouse=True)
def workload(apis, worker, redis, mysql):
    with RetryingClient([api.url for api in apis]) as client:
        workload = Workload(client)
        # Each outage, and the list that grows during it. Redis and MySQL are last, so the API
        # processes and the worker must recover from them without a restart.
        outages = [
            (apis[0].simulate_crash, workload.sales),
            (worker.simulate_crash, workload.sales),
            (redis.simulate_crash, workload.sales),
            (mysql.shut_down, client.failures),
            (mysql.simulate_crash, client.failures),
        ]
        with workload.run_sellers():
            wait_for_new_items(workload.sales)
            for cause_outage, growing_list in outages:
                with cause_outage():
                    wait_for_new_items(growing_list)
                wait_for_new_items(workload.sales)
        yield workload


@pytest.fixture
def fetch_rows(workload):
    def fetch_rows(statement):
        """Run `statement`, which joins Hunt, on the hunts of the workload."""
        with begin_transaction() as session:
            return session.execute(statement.where(Hunt.location_id == workload.location.id)).all()

    return fetch_rows


def test_each_acknowledged_sale_exists_once(workload, fetch_rows):
    rows = fetch_rows(select(Sale.id, Sale.amount_cents).join(Hunt))

    assert sorted(rows) == sorted(
        (UUID(sale["id"]), sale["amountCents"]) for sale in workload.sales
    )


def test_stored_codes_equal_acknowledged_codes(workload, fetch_rows):
    rows = fetch_rows(select(UnlockCode.code).join(Sale).join(Hunt))

    expected_codes = [code["code"] for sale in workload.sales for code in sale["codes"]]
    assert sorted(row.code for row in rows) == sorted(expected_codes)


def test_no_hunt_is_oversold(workload, fetch_rows):
    oversold_hunts = fetch_rows(
        select(Hunt.id, Hunt.capacity)
        .join(UnlockCode, UnlockCode.hunt_id == Hunt.id)
        .where(UnlockCode.status != "void")
        .group_by(Hunt.id, Hunt.capacity)
        .having(func.count() > Hunt.capacity)
    )

    assert workload.sold_out_hunts
    assert oversold_hunts == []


def test_void_codes_equal_acknowledged_refunds(workload, fetch_rows):
    rows = fetch_rows(select(UnlockCode.id).filter_by(status="void").join(Sale).join(Hunt))

    assert sorted(str(row.id) for row in rows) == sorted(workload.refunded_code_ids)


def test_each_acknowledged_refund_is_paid_once(workload, fetch_rows):
    rows = fetch_rows(select(Refund.ticket_count).join(Sale).join(Hunt))

    assert sum(row.ticket_count for row in rows) == len(workload.refunded_code_ids) > 0


def test_each_acknowledged_completion_exists_once(workload, fetch_rows):
    rows = fetch_rows(select(Completion.id).join(Participant).join(Hunt))

    assert sorted(str(row.id) for row in rows) == sorted(workload.completion_ids)


def test_each_xp_total_equals_its_completions(fetch_rows):
    awarded_xp = (
        select(func.coalesce(func.sum(Completion.xp_awarded), 0))
        .where(Completion.participant_id == Participant.id, Completion.revoked_at.is_(None))
        .label("awarded_xp")
    )

    rows = fetch_rows(select(Participant.xp_total, awarded_xp).join(Hunt))

    assert [row.xp_total for row in rows] == [row.awarded_xp for row in rows]


def test_every_server_error_was_503(workload):
    assert {failure for failure in workload.client.failures if isinstance(failure, int)} == {503}


@pytest.mark.parametrize("api_index", [0, 1])
def test_api_process_is_ready_again(apis, api_index):
    response = get(f"{apis[api_index].url}/health/ready", timeout=REQUEST_TIMEOUT_SECONDS)

    assert response.status_code == 200


@pytest.mark.parametrize("api_index", [0, 1])
def test_api_process_delivers_live_updates_again(apis, api_index, scenario):
    with watch_hunt(apis[api_index].url, scenario.caller, scenario.hunt) as websocket:
        completion = scenario.participant.answer_correctly(scenario.challenge).json()

        assert receive_message(websocket)["completion"] == completion


def test_worker_brings_analytics_up_to_the_sales_report(workload):
    [total] = fetch_report(workload.director, locationId=str(workload.location.id))["totals"]
    path = f"/analytics/locations/{workload.location.id}"

    assert wait_until(
        lambda: workload.director.get(path).json()["revenueCents"] == total["netCents"],
        RECOVERY_TIMEOUT_SECONDS,
    )
