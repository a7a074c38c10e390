from datetime import timedelta

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from core.scheduling import Queue, schedule_task
from notifications.delivery import delete_old_alerts, deliver_batch
from notifications.devices import delete_inactive_devices
from notifications.models import AlertKind, PendingBatch

RETRY_INTERVAL = timedelta(seconds=15)


@shared_task
def send_batch(*, batch_id: int) -> None:
    deliver_batch(batch_id=batch_id)


def enqueue_batches(batches: QuerySet[PendingBatch]) -> None:
    for batch_id, kind in batches.order_by("id").values_list("id", "alert__kind"):
        # The next retry replaces a task that no worker started, which bounds the queue.
        send_batch.apply_async(
            kwargs={"batch_id": batch_id},
            queue=Queue.EARTHQUAKE_PUSH if kind == AlertKind.EARTHQUAKE else Queue.PUSH,
            expires=RETRY_INTERVAL.total_seconds(),
        )


@shared_task
def retry_pending_batches() -> None:
    enqueue_batches(PendingBatch.objects.filter(alert__expires_at__gt=timezone.now()))


@shared_task
def prune_notifications() -> None:
    delete_old_alerts()
    delete_inactive_devices()


schedule_task(retry_pending_batches, interval=RETRY_INTERVAL)
schedule_task(prune_notifications, interval=timedelta(hours=1))
