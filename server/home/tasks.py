from datetime import timedelta

from celery import shared_task

from core.scheduling import schedule_task
from home import daily_weather


@shared_task
def push_daily_weather() -> None:
    daily_weather.push_daily_weather()


schedule_task(push_daily_weather, interval=timedelta(seconds=30))
