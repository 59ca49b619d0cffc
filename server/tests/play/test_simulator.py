import pytest
from typer.testing import CliRunner

from dev import simulator
from dev.logins import DEV_EMAILS
from tests.support.factories import (
    PASSWORD,
    create_account,
    create_challenge,
    create_staff,
    create_unlock_codes,
)
from tests.support.responses import get_item_values


@pytest.fixture
def run_simulator(api_urls):
    create_staff("director", account=create_account(email=DEV_EMAILS["director"]))
    defaults = ["--api-url", api_urls[0], "--password", PASSWORD, "--delay", "0"]
    return lambda *arguments: CliRunner().invoke(simulator.app, [*defaults, *arguments])


def get_xp_totals(staff, hunt):
    return get_item_values(staff.get(f"/hunts/{hunt.id}/participants"), "xpTotal")


def test_given_code_completes_all_four_challenge_types(run_simulator, operator, hunt, stop):
    for challenge_type in ("photo", "pose", "question", "checkin"):
        create_challenge(stop, type=challenge_type, xp=10)
    [code] = create_unlock_codes(hunt, 1)

    run_simulator("--code", code.code)

    assert get_xp_totals(operator, hunt) == [40]


@pytest.mark.usefixtures("question")
def test_sells_and_plays_more_tickets_than_one_sale_holds(run_simulator, operator, hunt):
    run_simulator("--hunt", "loop", "--participants", "11")

    assert get_xp_totals(operator, hunt) == [50] * 11


@pytest.mark.usefixtures("hunt")
@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (["--code", "ZZZZZZZZ"], "This code doesn't exist"),
        (["--hunt", "Harbour"], 'matches --hunt "Harbour"'),
        (["--participants", "21"], "exceeds the remaining capacity"),
    ],
)
def test_failure_exits_with_its_cause(run_simulator, arguments, expected_text):
    result = run_simulator(*arguments)

    assert result.exit_code == 1
    assert expected_text in result.output
