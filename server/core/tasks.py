from datetime import timedelta

from celery import shared_task

from core.rate_limits import delete_expired_hits
from core.readiness import HEARTBEAT_INTERVAL, record_heartbeat
from core.scheduling import schedule_task


@shared_task
def prune_rate_limits() -> None:
    delete_expired_hits()


@shared_task
def report_heartbeat() -> None:
    record_heartbeat()


schedule_task(report_heartbeat, interval=HEARTBEAT_INTERVAL)
schedule_task(prune_rate_limits, interval=timedelta(hours=1))
