import os
import subprocess
import sys
from pathlib import Path

from typer.testing import CliRunner

from huntdesk.cli import app
from tests.support.accounts import EMAIL, create_staff_account, get_own_profile, post_login
from tests.support.factories import PASSWORD

ARGUMENTS = ["create-director", "--email", EMAIL, "--name", "Sam Rivera"]


def run_command(password):
    return CliRunner().invoke(app, [*ARGUMENTS, "--password-stdin"], input=f"{password}\r\n")


def test_created_director_can_sign_in(client):
    run_command(PASSWORD)

    assert get_own_profile(client, post_login(client).json()).json()["role"] == "director"


def test_password_is_prompted_by_default(client):
    CliRunner().invoke(app, ARGUMENTS, input=f"{PASSWORD}\n{PASSWORD}\n")

    assert post_login(client).status_code == 200


def test_short_password_is_rejected():
    result = run_command("short")

    assert (result.exit_code, result.output) == (1, "password: Use 12 to 128 characters\n")


def test_email_of_existing_staff_is_rejected():
    create_staff_account()

    result = run_command(PASSWORD)

    assert (result.exit_code, result.output) == (1, "A staff member already has this email\n")


def test_command_needs_only_database_url():
    output = subprocess.check_output(
        [Path(sys.executable).with_name("huntdesk"), *ARGUMENTS, "--password-stdin"],
        input=PASSWORD,
        env={"DATABASE_URL": os.environ["DATABASE_URL"]},
        text=True,
    )

    assert output == "Created Director Sam Rivera\n"
