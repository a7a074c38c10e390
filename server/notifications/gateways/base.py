from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from notifications.models import Device


@dataclass(frozen=True, kw_only=True)
class PushPayload:
    # Short enough for the platforms, which replace a notification that has the same id.
    id: str
    event_key: str
    kind: str
    title: str
    body: str
    path: str
    expires_at: datetime

    def to_json(self) -> dict[str, str]:
        return {
            "id": self.id,
            "eventKey": self.event_key,
            "kind": self.kind,
            "title": self.title,
            "body": self.body,
            "path": self.path,
            "expiresAt": self.expires_at.isoformat(),
        }


class Recipient(NamedTuple):
    device_id: UUID
    platform: str
    push_token: str


PushBatch = Sequence[tuple[PushPayload, Sequence[Recipient]]]


@dataclass
class SendResult:
    # These devices are retried until the alert expires.
    failed_device_ids: set[UUID] = field(default_factory=set)
    dead_tokens: set[str] = field(default_factory=set)


class PushGateway(ABC):
    @abstractmethod
    def register(self, token: str) -> bool:
        """Accept a device's push token. Return whether this gateway can wake its closed app."""

    @abstractmethod
    def send_batch(self, batch: PushBatch) -> SendResult:
        """Hand each payload to its recipients. An exception has the whole batch retried."""

    def send(self, device_id: UUID, payload: PushPayload) -> SendResult:
        device = Device.objects.get(public_id=device_id)
        recipient = Recipient(device_id, device.platform, device.push_token)
        return self.send_batch([(payload, [recipient])])


def get_push_gateway() -> PushGateway:
    gateway_class: type[PushGateway] = import_string(settings.PUSH_GATEWAY)
    return gateway_class()
