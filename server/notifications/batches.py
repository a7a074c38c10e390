"""The set-based steps of a fan-out. The ORM cannot express INSERT ... SELECT or RETURNING."""

from collections.abc import Set
from datetime import timedelta

from django.db import connection, transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.locks import acquire_advisory_lock
from notifications.gateways.base import Recipient
from notifications.models import PREFERENCE_FIELDS, Alert, Device, PendingBatch

BATCH_SIZE = 1000

# The nearest communes come first, and a batch needs few distinct payloads.
CREATE_BATCHES_SQL = """
    INSERT INTO notifications_pendingbatch (alert_id, device_ids, message_ids)
    SELECT alert_id, array_agg(device_id), array_agg(message_id)
    FROM (
        SELECT message.alert_id, device.id AS device_id, message.id AS message_id,
            (row_number() OVER (ORDER BY message.distance_km, message.id) - 1) / %s AS batch_index
        FROM ({devices}) AS device
        JOIN notifications_alertmessage AS message USING (commune_code)
        WHERE message.alert_id = %s
            AND (device.max_distance_km IS NULL OR device.max_distance_km >= message.distance_km)
    ) AS recipient
    GROUP BY alert_id, batch_index
    ORDER BY batch_index
"""

CREATE_DELIVERIES_SQL = """
    INSERT INTO notifications_delivery (alert_id, device_id, message_id, created_at, is_sent)
    SELECT %(alert_id)s, device.id, recipient.message_id, %(now)s, false
    FROM notifications_pendingbatch AS batch
    CROSS JOIN unnest(batch.device_ids, batch.message_ids) AS recipient (device_id, message_id)
    JOIN notifications_device AS device ON device.id = recipient.device_id
    WHERE batch.id = %(batch_id)s
        AND device.{preference_field}
        AND (%(hourly_limit)s::integer IS NULL OR %(hourly_limit)s > (
            SELECT count(*)
            FROM notifications_delivery AS delivery
            JOIN notifications_alert AS alert ON alert.id = delivery.alert_id
            WHERE delivery.device_id = device.id
                AND delivery.created_at > %(hour_ago)s
                AND alert.kind = %(kind)s
        ))
        AND (%(dedupe_key)s = '' OR NOT EXISTS (
            SELECT
            FROM notifications_delivery AS delivery
            JOIN notifications_alert AS alert ON alert.id = delivery.alert_id
            WHERE delivery.device_id = device.id AND alert.dedupe_key = %(dedupe_key)s
        ))
    ORDER BY device.id
    ON CONFLICT DO NOTHING
"""

# The statistics have no rows of a new alert. Given its id directly, PostgreSQL expects one
# delivery and reads all of them for each batch. The subquery makes it look up each key instead.
MARK_SENT_SQL = """
    UPDATE notifications_delivery AS delivery
    SET is_sent = true
    FROM (
        SELECT alert_id, unnest(device_ids) AS device_id
        FROM notifications_pendingbatch
        WHERE id = %s
    ) AS recipient
    JOIN notifications_device AS device ON device.id = recipient.device_id
    WHERE delivery.alert_id = recipient.alert_id
        AND delivery.device_id = recipient.device_id
        AND NOT delivery.is_sent
    RETURNING delivery.message_id, device.locale,
        device.public_id, device.platform, device.push_token
"""


def create_batches(*, alert: Alert, devices: QuerySet[Device]) -> None:
    """Split `devices` into pending batches inside PostgreSQL, without loading them."""
    columns = devices.values("id", "commune_code", "max_distance_km")
    devices_sql, device_parameters = columns.query.sql_with_params()
    with connection.cursor() as cursor:
        cursor.execute(
            CREATE_BATCHES_SQL.format(devices=devices_sql),
            [BATCH_SIZE, *device_parameters, alert.id],
        )


def remove_devices_from_batches(*, batches: QuerySet[PendingBatch], device_ids: Set[int]) -> None:
    affected_batches = batches.filter(device_ids__overlap=list(device_ids))
    for batch in affected_batches.select_for_update(of=["self"]):
        pairs = zip(batch.device_ids, batch.message_ids, strict=True)
        remaining = {device: message for device, message in pairs if device not in device_ids}
        batch.device_ids = list(remaining)
        batch.message_ids = list(remaining.values())
        batch.save()


@transaction.atomic
def create_deliveries(*, batch_id: int) -> PendingBatch | None:
    """Add the missing inbox entries of a batch. Return None if it is finished or has expired."""
    now = timezone.now()
    batch = (
        PendingBatch.objects.select_for_update(of=["self"])
        .select_related("alert")
        .defer("device_ids", "message_ids")
        .filter(id=batch_id, alert__expires_at__gt=now)
        .first()
    )
    if batch is None:
        return None

    alert = batch.alert
    if alert.hourly_limit is not None or alert.dedupe_key:
        # Concurrent alerts of one kind must see each other's deliveries.
        acquire_advisory_lock(alert.kind)
    with connection.cursor() as cursor:
        cursor.execute(
            CREATE_DELIVERIES_SQL.format(preference_field=PREFERENCE_FIELDS[alert.kind]),
            {
                "alert_id": alert.id,
                "batch_id": batch.id,
                "kind": alert.kind,
                "hourly_limit": alert.hourly_limit,
                "dedupe_key": alert.dedupe_key,
                "now": now,
                "hour_ago": now - timedelta(hours=1),
            },
        )
    return batch


def mark_deliveries_sent(batch: PendingBatch) -> dict[tuple[int, str], list[Recipient]]:
    """Mark the unsent deliveries of `batch`. Return their recipients by message id and locale."""
    recipients: dict[tuple[int, str], list[Recipient]] = {}
    with connection.cursor() as cursor:
        cursor.execute(MARK_SENT_SQL, [batch.id])
        for message_id, locale, *address in cursor.fetchall():
            recipients.setdefault((message_id, locale), []).append(Recipient(*address))
    return recipients
