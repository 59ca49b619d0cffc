"""Runs the API, the worker, the mail sink and the SSO issuer on a seeded database."""

import os
import signal
import sys
from contextlib import ExitStack, suppress
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from redis import RedisError
from sqlalchemy.exc import OperationalError

from dev.databases import (
    DEFAULT_DATABASE_URL,
    delete_redis_keys,
    execute_database_statement,
    prepare_database,
)
from dev.logins import DEV_EMAILS, DEV_PASSWORD
from dev.mail_sink import run_mail_sink
from dev.processes import is_port_open, run_process
from dev.seed import seed_database
from dev.sso_issuer import run_sso_issuer
from huntdesk.redis_client import get_redis

DEV_SECRET_KEY = "development-only-secret-key-0123456789"

# Offsets from the API's port. dev/addresses.mts in the project root has the same ones.
MAIL_SINK_OFFSET = 2
SSO_ISSUER_OFFSET = 3
SMTP_OFFSET = 4

Port = Annotated[int, typer.Option(envvar="DEV_PORT")]

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command()
def check_environment(port: Port = 8000) -> None:
    """Exit with a one-line message if MySQL is unreachable or a port is in use."""
    os.environ.setdefault("DATABASE_URL", DEFAULT_DATABASE_URL)
    advice = "set DATABASE_URL to mysql://user:password@host:port/database"
    try:
        execute_database_statement("CREATE DATABASE IF NOT EXISTS")
    except ValueError:
        sys.exit(f"DATABASE_URL is not the address of a MySQL database: {advice}")
    except OperationalError as error:
        sys.exit(f"Cannot use MySQL {error.orig}: start it, or {advice}")
    if any(is_port_open(port + offset) for offset in range(SMTP_OFFSET + 1)):
        sys.exit(f"A port from {port} to {port + SMTP_OFFSET} is in use: set DEV_PORT to another")


def is_redis_available() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError:
        return False


def start_worker(stack: ExitStack) -> None:
    arguments = ["-m", "celery", "--app=huntdesk.worker", "--quiet", "worker", "--concurrency=2"]
    stack.enter_context(run_process([sys.executable, *arguments, "--beat"]))


def make_disposable(stack: ExitStack) -> None:
    """Start without data, and delete the database, its Redis keys and its media on exit."""
    execute_database_statement("DROP DATABASE IF EXISTS")
    os.environ["MEDIA_DIRECTORY"] = stack.enter_context(TemporaryDirectory())
    stack.callback(delete_redis_keys)
    stack.callback(execute_database_statement, "DROP DATABASE")


def print_logins() -> None:
    print(f"Test logins, all with the password {DEV_PASSWORD}")
    for role, email in DEV_EMAILS.items():
        print(f"  {role:<18}{email}", flush=True)


@app.command()
def run_services(
    port: Port = 8000,
    lan_host: Annotated[
        str | None,
        typer.Option(envvar="DEV_LAN_HOST", help="This machine's address, for a physical phone."),
    ] = None,
    disposable: Annotated[bool, typer.Option(help="Drop the database before and after.")] = False,
) -> None:
    """Run until interrupted."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    os.environ.setdefault("DATABASE_URL", DEFAULT_DATABASE_URL)
    os.environ.update(
        SECRET_KEY=DEV_SECRET_KEY,
        PUBLIC_URL=f"http://{lan_host or '127.0.0.1'}:{port}",
        SMTP_URL=f"smtp://127.0.0.1:{port + SMTP_OFFSET}",
    )
    uvicorn_arguments = [
        "dev.preview_api:create_preview_app",
        "--factory",
        f"--host={'0.0.0.0' if lan_host else '127.0.0.1'}",
        f"--port={port}",
        "--log-level=warning",
        *([] if disposable else ["--reload", "--reload-dir=huntdesk"]),
    ]
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        os.environ.update(stack.enter_context(run_sso_issuer(port + SSO_ISSUER_OFFSET)))
        stack.enter_context(run_mail_sink(port + SMTP_OFFSET, port + MAIL_SINK_OFFSET))
        if disposable:
            make_disposable(stack)
        prepare_database()
        seed_database()
        if is_redis_available():
            start_worker(stack)
        else:
            print("Redis is unreachable at REDIS_URL: Live Tracker polls, and no worker runs")
        api = stack.enter_context(
            run_process([sys.executable, "-m", "uvicorn", *uvicorn_arguments], sys.stdout.fileno())
        )
        print_logins()
        sys.exit(api.wait())


if __name__ == "__main__":
    app()
