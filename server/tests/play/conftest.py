"""A live hunt with one stop and one participant."""

import pytest

from huntdesk.settings import get_settings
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


@pytest.fixture
def photo_challenge(stop):
    return create_challenge(stop, title="Mirror selfie", type="photo", answer=None, xp=80)


@pytest.fixture
def media_directory(monkeypatch, tmp_path):
    """An empty MEDIA_DIRECTORY for this process."""
    monkeypatch.setattr(get_settings(), "media_directory", tmp_path)
    return tmp_path
