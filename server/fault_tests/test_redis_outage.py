import pytest
from redis import exceptions

from dev.processes import wait_until
from fault_tests.workload import RECOVERY_TIMEOUT_SECONDS
from huntdesk.clock import get_current_time
from huntdesk.operations.service_status import list_service_statuses
from huntdesk.redis_client import get_redis
from tests.support.accounts import post_login
from tests.support.clients import run_concurrently
from tests.support.participants import redeem_code
from tests.support.sales import post_cash_sale

SCHEDULING_FAILURE_TEXT = "Couldn't apply scheduled task"


def test_sign_in_works_without_redis(simulate_outage, redis, client, scenario):
    with simulate_outage(redis):
        assert post_login(client, scenario.email).status_code == 200


def test_failed_sign_ins_are_limited_without_redis(redis, client, scenario):
    with redis.simulate_crash():
        responses = [post_login(client, scenario.email, "incorrect") for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


def test_sale_works_without_redis(simulate_outage, redis, scenario):
    with simulate_outage(redis):
        assert post_cash_sale(scenario.caller, scenario.hunt).status_code == 201


def test_redemption_works_without_redis(simulate_outage, redis, client, scenario):
    with simulate_outage(redis):
        assert redeem_code(client, scenario.code).status_code == 201


def test_completion_works_without_redis(simulate_outage, redis, scenario):
    with simulate_outage(redis):
        assert scenario.participant.answer_correctly(scenario.challenge).status_code == 201


def get_ping_error_type():
    with pytest.raises(exceptions.RedisError) as error:
        get_redis().ping()
    return error.type


def test_concurrent_calls_do_not_all_wait_for_unresponsive_redis(redis):
    with redis.simulate_hang():
        assert wait_until(
            lambda: (
                exceptions.ConnectionError
                in run_concurrently(lambda _: get_ping_error_type(), range(10))
            )
        )


def test_first_call_succeeds_once_redis_responds_again(redis):
    with redis.simulate_hang():
        assert [get_ping_error_type() for _ in range(2)] == [exceptions.TimeoutError] * 2

    assert get_redis().ping()


def test_periodic_tasks_resume_once_redis_returns(simulate_outage, redis, worker):
    failure_count = worker.read_log().count(SCHEDULING_FAILURE_TEXT)
    with simulate_outage(redis):
        wait_until(
            lambda: worker.read_log().count(SCHEDULING_FAILURE_TEXT) > failure_count,
            RECOVERY_TIMEOUT_SECONDS,
        )
    recovery_time = get_current_time()

    def has_new_heartbeat():
        [status] = [status for status in list_service_statuses() if status.name == "worker"]
        return status.is_available and status.last_seen_at > recovery_time

    assert wait_until(has_new_heartbeat, RECOVERY_TIMEOUT_SECONDS)
