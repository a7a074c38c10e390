from datetime import timedelta
from enum import StrEnum
from typing import Any

from celery import Task, current_app
from django.db import transaction


class Queue(StrEnum):
    """Celery queues. Each has its own worker, except that one serves DEFAULT and SOURCES."""

    DEFAULT = "default"
    SOURCES = "sources"
    EARTHQUAKE_PUSH = "earthquake_push"
    PUSH = "push"
    ASSISTANT = "assistant"


def schedule_task(task: Task, *, interval: timedelta) -> None:
    """Have beat run `task` every `interval`. A run that no worker starts in time is dropped."""
    seconds = interval.total_seconds()
    current_app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)


def enqueue_on_commit(task: Task, **arguments: Any) -> None:
    """Enqueue `task` once the transaction commits. A broker failure is logged, not raised."""
    transaction.on_commit(lambda: task.delay(**arguments), robust=True)
