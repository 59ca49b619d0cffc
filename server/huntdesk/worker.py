"""The Celery application: `celery -A huntdesk.worker worker --beat`."""

from pkgutil import iter_modules

from celery import Celery

import huntdesk
from huntdesk.logs import configure_logging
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
