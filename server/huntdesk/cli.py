"""The `huntdesk` command."""

import sys
from typing import Annotated

import typer
from pydantic import ValidationError

from huntdesk.analytics import rollup
from huntdesk.database import begin_transaction
from huntdesk.error_responses import get_field_message
from huntdesk.errors import ApiError
from huntdesk.staff import service as staff_service
from huntdesk.staff.schemas import CreateDirectorRequest

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def main() -> None:
    """Administer a Huntdesk server. Reads DATABASE_URL."""


@app.command()
def create_director(
    email: Annotated[str, typer.Option(help="Email that the Director signs in with.")],
    name: Annotated[str, typer.Option(help="Name shown to other staff.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Add an active Director."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        request = CreateDirectorRequest(name=name, email=email, password=password)
        with begin_transaction() as session:
            staff_service.create_director(session, request)
    except ValidationError as error:
        sys.exit(
            "\n".join(f"{item['loc'][0]}: {get_field_message(item)}" for item in error.errors())
        )
    except ApiError as error:
        sys.exit(error.message)
    typer.echo(f"Created Director {request.name}")


@app.command()
def rebuild_stats() -> None:
    """Recompute every analytics figure from the sales and play records."""
    rollup.rebuild_stats()
    typer.echo("Rebuilt the analytics figures")
