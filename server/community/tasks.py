from datetime import timedelta

from celery import shared_task

from community.services.retention import erase_old_posts, mark_expired_posts
from core.scheduling import schedule_task


@shared_task
def expire_posts() -> None:
    mark_expired_posts()
    erase_old_posts()


schedule_task(expire_posts, interval=timedelta(minutes=10))
