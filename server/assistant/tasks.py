from datetime import timedelta
from typing import Any

from celery import shared_task
from celery.signals import celeryd_after_setup
from django.utils import timezone

from assistant.services.mentions import answer_mention, fail_overdue_mentions, get_pending_mentions
from assistant.services.questions import delete_old_queries
from assistant.services.summaries import write_summary_if_due
from assistant.understanding.classifier import get_model
from core.scheduling import Queue, enqueue_on_commit, schedule_task

RECOVERY_INTERVAL = timedelta(seconds=2)


@shared_task
def reply_to_mention(query_id: str) -> None:
    answer_mention(query_id=query_id)


# On the default queue, so that a mention gets its reply while the assistant's worker is down.
@shared_task
def recover_mentions() -> None:
    fail_overdue_mentions()
    lost_queries = get_pending_mentions().filter(created_at__lt=timezone.now() - RECOVERY_INTERVAL)
    for query in lost_queries:
        enqueue_on_commit(reply_to_mention, query_id=str(query.id))


@shared_task
def write_daily_summary() -> None:
    write_summary_if_due()


@shared_task
def prune_queries() -> None:
    delete_old_queries()


@celeryd_after_setup.connect
def train_on_worker_start(instance: Any, **kwargs: Any) -> None:
    if Queue.ASSISTANT in instance.app.amqp.queues.consume_from:
        get_model()


schedule_task(recover_mentions, interval=RECOVERY_INTERVAL)
schedule_task(write_daily_summary, interval=timedelta(seconds=30))
schedule_task(prune_queries, interval=timedelta(hours=1))
