from contextlib import contextmanager

from dev.processes import is_port_open, run_process, wait_until


def build_redis_command(port):
    return ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]


@contextmanager
def run_redis(port):
    """Run a Redis that a test may stop, and yield its process."""
    with run_process(build_redis_command(port)) as process:
        wait_until(lambda: is_port_open(port))
        yield process
