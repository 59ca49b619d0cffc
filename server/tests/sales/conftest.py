import pytest

from tests.support.factories import create_hunt


@pytest.fixture
def hunt(location):
    """A live hunt with a capacity of 20 and a price of 1500."""
    return create_hunt(location, "live", capacity=20, price_cents=1500)
