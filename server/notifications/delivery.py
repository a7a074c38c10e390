from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from notifications.batches import create_deliveries, mark_deliveries_sent
from notifications.gateways.base import PushPayload, SendResult, get_push_gateway
from notifications.models import Alert, AlertMessage, Delivery, Device, PendingBatch

INBOX_RETENTION = timedelta(days=7)


def deliver_batch(*, batch_id: int) -> None:
    """Send a batch and delete it. After a failure it stays pending. Safe to run concurrently."""
    batch = create_deliveries(batch_id=batch_id)
    if batch is None:
        return

    result = _send_unsent_deliveries(batch)
    if result.dead_tokens:
        Device.objects.filter(push_token__in=result.dead_tokens).update(push_token="")
    if not result.failed_device_ids:
        batch.delete()


@transaction.atomic
def _send_unsent_deliveries(batch: PendingBatch) -> SendResult:
    # The marks lock their rows against other workers, and roll back if this one dies.
    recipients = mark_deliveries_sent(batch)
    messages = batch.alert.messages.in_bulk({message_id for message_id, _locale in recipients})
    result = get_push_gateway().send_batch(
        [
            (build_payload(messages[message_id], locale), message_recipients)
            for (message_id, locale), message_recipients in recipients.items()
        ]
    )
    if result.failed_device_ids:
        Delivery.objects.filter(
            alert=batch.alert, device__public_id__in=result.failed_device_ids
        ).update(is_sent=False)
    return result


def build_payload(message: AlertMessage, locale: str) -> PushPayload:
    alert = message.alert
    return PushPayload(
        id=str(alert.id),
        event_key=alert.event_key,
        kind=alert.kind,
        path=alert.path,
        expires_at=alert.expires_at,
        **message.translations[locale],
    )


def delete_old_alerts() -> None:
    """Delete the alerts that expired over INBOX_RETENTION ago, with their inbox entries."""
    # One transaction for each alert, since one can have a delivery for every device.
    for alert in Alert.objects.filter(expires_at__lt=timezone.now() - INBOX_RETENTION):
        alert.delete()
