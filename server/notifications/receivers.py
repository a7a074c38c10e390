from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.signals import sessions_revoked
from notifications.devices import unlink_devices
from notifications.models import Device


@receiver(sessions_revoked)
def unlink_signed_out_devices(*, user_id: UUID, session_ids: list[UUID], **kwargs: Any) -> None:
    unlink_devices(Device.objects.filter(user_id=user_id, session_id__in=session_ids))
