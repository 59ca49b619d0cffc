"""A live hunt with one stop and one participant."""

import pytest

from tests.support.factories import create_challenge, create_hunt, create_stop
from tests.support.participants import ParticipantClient


@pytest.fixture
def hunt(location):
    return create_hunt(location, "live")


@pytest.fixture
def stop(hunt):
    return create_stop(hunt)


@pytest.fixture
def question(stop):
    return create_challenge(stop, xp=50)


@pytest.fixture
def participant(client, hunt):
    return ParticipantClient(client, hunt)
