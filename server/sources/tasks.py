from datetime import timedelta

from celery import shared_task

from core.scheduling import schedule_task
from sources import services
from sources.registry import get_sources

POLL_INTERVAL = timedelta(seconds=5)


@shared_task
def enqueue_due_refreshes() -> None:
    for source in get_sources().values():
        if services.is_refresh_due(source=source):
            refresh_source.apply_async((source.name,), expires=POLL_INTERVAL.total_seconds())


@shared_task
def refresh_source(source_name: str) -> None:
    services.refresh_source(source=get_sources()[source_name])


schedule_task(enqueue_due_refreshes, interval=POLL_INTERVAL)
