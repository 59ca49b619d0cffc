from contextlib import ExitStack
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.databases import delete_redis_keys, use_temporary_database
from dev.processes import find_free_port, run_api_process
from dev.sso_issuer import run_sso_issuer
from huntdesk.auth.sso_tokens import get_key_set_cache
from huntdesk.database import begin_transaction
from huntdesk.main import create_app
from huntdesk.models.base import Base
from huntdesk.settings import get_settings
from tests.support.clients import StaffClient
from tests.support.environment import set_test_environment
from tests.support.factories import create_location, create_staff


@pytest.fixture(scope="session", autouse=True)
def environment(tmp_path_factory):
    set_test_environment(tmp_path_factory.mktemp("media"))
    with use_temporary_database("huntdesk_test"):
        yield


@pytest.fixture(autouse=True)
def empty_database(environment):
    with begin_transaction() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    delete_redis_keys()


@pytest.fixture(scope="session")
def client(environment):
    """An in-process client with no token."""
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture(scope="session")
def api_urls(environment):
    """Base URLs of two API processes on the test database."""
    with run_api_process() as first_url, run_api_process() as second_url:
        yield first_url, second_url


@pytest.fixture
def clock():
    """A stopped clock for this process; move it with `shift` or `move_to`."""
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def issuer_port():
    return find_free_port()


@pytest.fixture
def issuer(issuer_port, monkeypatch):
    """A running SSO issuer that the server trusts. `close` stops it."""
    get_key_set_cache.cache_clear()
    with ExitStack() as stack:
        for name, value in stack.enter_context(run_sso_issuer(issuer_port)).items():
            monkeypatch.setattr(get_settings(), name.lower(), value)
        yield stack


@pytest.fixture
def location():
    return create_location()


@pytest.fixture
def director(client):
    return StaffClient(client, create_staff("director"))


@pytest.fixture
def operator(client, location):
    return StaffClient(client, create_staff("operator", [location]))


@pytest.fixture
def concierge(client, location):
    return StaffClient(client, create_staff("concierge", [location]))


@pytest.fixture
def partner(client, location):
    return StaffClient(client, create_staff("partner", [location]))
