import pytest

from tests.support.factories import create_hunt, create_stop


@pytest.fixture
def stop(location):
    return create_stop(create_hunt(location))
