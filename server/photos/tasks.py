from datetime import timedelta

from celery import shared_task

from core.scheduling import schedule_task
from photos.purging import mark_abandoned_photos, remove_deleted_photos


@shared_task
def purge_photos() -> None:
    mark_abandoned_photos()
    remove_deleted_photos()


schedule_task(purge_photos, interval=timedelta(minutes=10))
