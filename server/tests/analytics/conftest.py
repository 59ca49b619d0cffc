from datetime import UTC, datetime, timedelta

import pytest

from tests.support.factories import create_challenge, create_hunt, create_stop
from tests.support.participants import ParticipantClient

# Noon on 15 January in America/Chicago, the zone of the `location` fixture.
START_TIME = datetime(2027, 1, 15, 18, tzinfo=UTC)


@pytest.fixture(autouse=True)
def start_time(clock):
    clock.move_to(START_TIME)
    return START_TIME


@pytest.fixture
def hunt(location, start_time):
    return create_hunt(location, "live", ends_at=start_time + timedelta(days=20))


@pytest.fixture
def question(hunt):
    return create_challenge(create_stop(hunt))


@pytest.fixture
def participant(client, hunt):
    return ParticipantClient(client, hunt)
