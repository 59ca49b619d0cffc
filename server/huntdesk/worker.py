"""The Celery application: `celery -A huntdesk.worker worker --beat`."""

import logging
from collections.abc import Callable
from pkgutil import iter_modules

from celery import Celery, Task
from celery.canvas import Signature
from celery.schedules import crontab
from celery.signals import task_failure
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

import huntdesk
from huntdesk.database import run_after_commit
from huntdesk.logs import configure_logging, log_exception, logger
from huntdesk.redis_client import REDIS_TIMEOUT_SECONDS, get_key_prefix
from huntdesk.settings import get_settings


class CeleryConfiguration:
    """The properties defer `get_settings`, so importing a task needs no environment variables."""

    broker_connection_retry_on_startup = True
    broker_connection_max_retries = None
    task_publish_retry = False
    task_ignore_result = True
    # The default scheduler writes a state file to the working directory.
    beat_scheduler = "celery.beat:Scheduler"
    worker_cancel_long_running_tasks_on_connection_loss = True
    worker_redirect_stdouts = False

    @property
    def broker_url(self) -> str:
        return get_settings().redis_url

    @property
    def broker_transport_options(self) -> dict[str, object]:
        """Short timeouts and no retries keep a request from waiting for Redis."""
        return {
            "global_keyprefix": get_key_prefix(),
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        }


def log_task_failure(exception: BaseException, **_signal_arguments: object) -> None:
    log_exception("task_failed", exception)


configure_logging()
# Celery's own failure log includes the exception message, which can contain user data.
logging.getLogger("celery.app.trace").disabled = True
task_failure.connect(log_task_failure)

app = Celery("huntdesk", config_source=CeleryConfiguration())
# Celery would otherwise initialize on first use, which is not safe across request threads.
app.finalize()
# Each domain's tasks.py declares its own tasks and their schedule.
app.autodiscover_tasks(
    [f"huntdesk.{module.name}" for module in iter_modules(huntdesk.__path__) if module.ispkg]
)


def schedule_task(
    schedule: float | crontab,
) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Declare a periodic task. A numeric `schedule` is an interval in seconds."""

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        task = app.task(function)
        app.add_periodic_task(schedule, task.s(), name=task.name)
        return task

    return register_task


def enqueue_after_commit(session: Session, signature: "Signature[None]") -> None:
    """Enqueue `signature`, written `task.s(...)`, once `session` has committed.

    The task is dropped while Redis is unavailable, so a periodic task must find the same work.
    """

    def enqueue_task() -> None:
        try:
            signature.apply_async()
        except OperationalError:
            logger.warning("task_enqueue_failed", task=signature.task)

    run_after_commit(session, enqueue_task)
