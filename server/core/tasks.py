from datetime import timedelta

from celery import shared_task

from core.rate_limits import delete_expired_hits
from core.scheduling import schedule_task


@shared_task
def prune_rate_limits() -> None:
    delete_expired_hits()


schedule_task(prune_rate_limits, interval=timedelta(hours=1))
