"""Serves a development tool's HTTP interface from a thread of the current process."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from fastapi import FastAPI

LOOPBACK_ADDRESS = "127.0.0.1"


@contextmanager
def serve_in_thread(app: FastAPI, port: int) -> Iterator[None]:
    """Bind before the thread starts, so that a port in use raises in the caller."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off", ws="none"))
    with socket.create_server((LOOPBACK_ADDRESS, port)) as listener:
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield
        finally:
            server.should_exit = True
            thread.join()
