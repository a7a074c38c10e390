from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import Session
from communes.catalog import Commune
from core.geo import Position, round_position
from notifications.batches import remove_devices_from_batches
from notifications.models import AlertKind, Delivery, Device, PendingBatch
from notifications.signals import device_data_deleted

# The app saves its device on each start, so a longer silence means that it was uninstalled.
INACTIVITY_LIMIT = timedelta(days=365)


@transaction.atomic
def save_device(
    *,
    device_id: UUID,
    session: Session | None,
    commune: Commune,
    position: Position | None,
    locale: str,
    prefs: dict[str, Any],
    push_token: str | None,
    platform: str | None,
) -> Device:
    """Create or replace a device. It belongs to the member of `session`, or to nobody."""
    # Read again under a lock: a revocation unlinks only the devices that are already saved.
    session = session and Session.objects.select_for_update().filter(id=session.id).first()
    linked_devices = Device.objects.filter(public_id=device_id, user__isnull=False)
    unlink_devices(linked_devices.exclude(user_id=session.user_id) if session else linked_devices)
    if push_token:
        # A reinstalled app can keep its token under a new device id.
        Device.objects.filter(push_token=push_token).exclude(public_id=device_id).update(
            push_token=""
        )

    lat, lng = round_position(position) if position else (None, None)
    fields = {
        **prefs,
        "user_id": session.user_id if session else None,
        "session_id": session.id if session else None,
        "commune_code": commune.code,
        "lat": lat,
        "lng": lng,
        "locale": locale,
        "push_token": push_token or "",
        "platform": platform or "",
        "last_seen_at": timezone.now(),
    }
    device, _ = Device.objects.update_or_create(public_id=device_id, defaults=fields)
    return device


def unlink_devices(devices: QuerySet[Device]) -> None:
    """Make `devices` guests, without the alerts that reveal whom their member follows."""
    device_ids = set(devices.values_list("id", flat=True))
    if not device_ids:
        return
    batches = PendingBatch.objects.filter(alert__kind=AlertKind.FOLLOWED).order_by("id")
    remove_devices_from_batches(batches=batches, device_ids=device_ids)
    Delivery.objects.filter(device__in=device_ids, alert__kind=AlertKind.FOLLOWED).delete()
    devices.update(user=None, session_id=None)


@transaction.atomic
def delete_device_data(*, device_id: UUID) -> None:
    Device.objects.filter(public_id=device_id).delete()
    device_data_deleted.send(sender=Device, device_id=device_id)


def delete_inactive_devices() -> None:
    Device.objects.filter(last_seen_at__lt=timezone.now() - INACTIVITY_LIMIT).delete()
