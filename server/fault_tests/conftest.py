"""Starts a MySQL, a Redis, a worker and two API processes that only these tests use."""

import os
from contextlib import ExitStack

import pytest
from httpx2 import Client

from dev.databases import prepare_database
from fault_tests.services import ApiService, MysqlService, RedisService, Service, WorkerService
from fault_tests.workload import REQUEST_TIMEOUT_SECONDS
from huntdesk.database import get_engine
from tests.support.environment import set_test_environment
from tests.support.scenario import Scenario


@pytest.fixture(scope="session")
def start_service(tmp_path_factory):
    directory = tmp_path_factory.mktemp("services")
    with ExitStack() as stack:

        def start_service(service_class):
            service = service_class(directory)
            stack.callback(service.kill_process)
            service.start_process()
            return service

        yield start_service


@pytest.fixture(scope="session")
def mysql(start_service):
    return start_service(MysqlService)


@pytest.fixture(scope="session")
def redis(start_service):
    return start_service(RedisService)


@pytest.fixture(scope="session", autouse=True)
def environment(mysql, redis, tmp_path_factory):
    set_test_environment(tmp_path_factory.mktemp("media"))
    os.environ.update(DATABASE_URL=mysql.url, REDIS_URL=redis.url)
    prepare_database()
    yield
    get_engine().dispose()


@pytest.fixture(scope="session")
def apis(environment, start_service):
    return start_service(ApiService), start_service(ApiService)


@pytest.fixture(scope="session")
def worker(environment, start_service):
    return start_service(WorkerService)


@pytest.fixture(scope="session")
def client(apis):
    """Opens a connection to the first API process for each request."""
    headers = {"Connection": "close"}
    with Client(base_url=apis[0].url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def scenario(client):
    return Scenario(client, hunt="live")


@pytest.fixture(params=[Service.simulate_crash, Service.simulate_hang])
def simulate_outage(request):
    """Runs a test once with the service stopped, and once with it unresponsive."""
    return request.param
