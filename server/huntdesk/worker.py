"""The Celery application: `celery -A huntdesk.worker worker --beat`."""

from pkgutil import iter_modules

from celery import Celery
from celery.canvas import Signature
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

import huntdesk
from huntdesk.database import run_after_commit
from huntdesk.logs import configure_logging, logger
from huntdesk.redis_client import REDIS_TIMEOUT_SECONDS, get_key_prefix
from huntdesk.settings import get_settings


def build_configuration() -> dict[str, object]:
    """Short timeouts and no publish retry keep a request from waiting for Redis."""
    return {
        "broker_url": get_settings().redis_url,
        "broker_transport_options": {
            "global_keyprefix": get_key_prefix(),
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "task_publish_retry": False,
        "task_ignore_result": True,
    }


configure_logging()
app = Celery("huntdesk")
app.add_defaults(build_configuration)
# Each domain's tasks.py declares its own tasks and their schedule.
app.autodiscover_tasks(
    [f"huntdesk.{module.name}" for module in iter_modules(huntdesk.__path__) if module.ispkg]
)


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
