from datetime import timedelta

import pytest

from tests.support.factories import create_hunt, create_participant


def create_finishers(hunt, finish_minutes, join_minute=0):
    """Both arguments are minutes after the start of `hunt`."""
    for finish_minute in finish_minutes:
        create_participant(
            hunt,
            joined_at=hunt.starts_at + timedelta(minutes=join_minute),
            finished_at=hunt.starts_at + timedelta(minutes=finish_minute),
        )


def get_median_minutes(staff, hunt):
    return staff.get(f"/hunts/{hunt.id}/finish-time").json()["medianMinutes"]


@pytest.mark.parametrize(
    ("finish_minutes", "expected_minutes"),
    [([60, 70, 85, 90], None), ([60, 70, 85, 90, 230], 85), ([60, 70, 80, 90, 95, 230], 85)],
)
def test_median_needs_five_finishers(partner, hunt, finish_minutes, expected_minutes):
    create_finishers(hunt, finish_minutes)
    create_participant(hunt)

    assert get_median_minutes(partner, hunt) == expected_minutes


@pytest.mark.parametrize(("join_minute", "expected_minutes"), [(-30, 90), (30, 60)])
def test_duration_counts_from_later_of_join_and_start(partner, hunt, join_minute, expected_minutes):
    create_finishers(hunt, [90] * 5, join_minute)

    assert get_median_minutes(partner, hunt) == expected_minutes


@pytest.mark.parametrize(("finisher_count", "expected_minutes"), [(4, 85), (5, 40)])
def test_duplicate_uses_source_until_it_has_five_finishers(
    partner, location, hunt, finisher_count, expected_minutes
):
    create_finishers(hunt, [85] * 5)
    duplicate = create_hunt(location, "live", source_hunt_id=hunt.id)
    create_finishers(duplicate, [40] * finisher_count)

    assert get_median_minutes(partner, duplicate) == expected_minutes
