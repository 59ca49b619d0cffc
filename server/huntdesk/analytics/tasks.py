from huntdesk.analytics import rollup
from huntdesk.worker import schedule_task

REFRESH_INTERVAL_SECONDS = 15


@schedule_task(REFRESH_INTERVAL_SECONDS)
def refresh_stats() -> None:
    rollup.refresh_stats()
