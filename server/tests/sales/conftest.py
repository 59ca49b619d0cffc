import pytest

from tests.support.factories import assign_concierge, create_hunt, create_location


@pytest.fixture
def hunt(location):
    """A live hunt with a capacity of 20 and a price of 1500."""
    return create_hunt(location, "live", capacity=20, price_cents=1500)


@pytest.fixture
def small_hunt(location):
    """A live hunt with a capacity of 2 and a price of 1500."""
    return create_hunt(location, "live", capacity=2, price_cents=1500)


@pytest.fixture
def tokyo_hunt():
    """A live hunt with a price of 1500 JPY, in the scope of Directors only."""
    location = create_location(name="Tokyo Asakusa", timezone="Asia/Tokyo", currency="JPY")
    return create_hunt(location, "live", price_cents=1500)


@pytest.fixture
def seller(concierge, hunt):
    """A Concierge who is assigned to `hunt`."""
    assign_concierge(hunt, concierge)
    return concierge
