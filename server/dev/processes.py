"""Runs server processes on loopback for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

from huntdesk.settings import SERVER_DIRECTORY

ResultT = TypeVar("ResultT")

POLL_INTERVAL_SECONDS = 0.05
SHUTDOWN_TIMEOUT_SECONDS = 20


def wait_until(get_result: Callable[[], ResultT | None], timeout_seconds: float = 60) -> ResultT:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"get_result returned no truthy value within {timeout_seconds=}")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(
    arguments: list[str], stdout: int = subprocess.DEVNULL, /, **environment: str
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `arguments` in the server directory until the block ends."""
    with subprocess.Popen(
        arguments, cwd=SERVER_DIRECTORY, env=os.environ | environment, stdout=stdout
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()


def build_api_command(port: int) -> list[str]:
    arguments = ["huntdesk.main:create_app", "--factory", f"--port={port}"]
    return [sys.executable, "-m", "uvicorn", *arguments]


@contextmanager
def run_api_process(**environment: str) -> Iterator[str]:
    """Run one API process and yield its base URL."""
    port = find_free_port()
    with run_process([*build_api_command(port), "--log-level=warning"], **environment):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"
