import json
from dataclasses import asdict, dataclass
from pathlib import Path
from uuid import UUID

from django.conf import settings

from notifications.gateways.base import PushBatch, SendResult
from notifications.gateways.realtime import RealtimePushGateway


@dataclass(frozen=True)
class RecordedPush:
    device_id: str
    event_key: str
    kind: str
    title: str
    body: str
    path: str


class FakePushGateway(RealtimePushGateway):
    """Records each push in a file that every process can read, and shows it in running apps."""

    def send_batch(self, batch: PushBatch) -> SendResult:
        result = super().send_batch(batch)
        pushes = [
            RecordedPush(
                device_id=str(recipient.device_id),
                event_key=payload.event_key,
                kind=payload.kind,
                title=payload.title,
                body=payload.body,
                path=payload.path,
            )
            for payload, recipients in batch
            for recipient in recipients
            if recipient.device_id not in result.failed_device_ids
        ]
        log_path = _get_log_path()
        log_path.parent.mkdir(parents=True, exist_ok=True)
        # One unbuffered append keeps the lines of concurrent workers whole.
        with log_path.open("ab", buffering=0) as log:
            log.write("".join(f"{json.dumps(asdict(push))}\n" for push in pushes).encode())
        return result


def read_pushes(device_id: UUID | str | None = None) -> list[RecordedPush]:
    """Return the pushes to `device_id`, or to every device, oldest first."""
    log_path = _get_log_path()
    lines = log_path.read_text().splitlines() if log_path.exists() else []
    pushes = [RecordedPush(**json.loads(line)) for line in lines]
    return [push for push in pushes if device_id is None or push.device_id == str(device_id)]


def _get_log_path() -> Path:
    return Path(settings.DEV_DATA_DIRECTORY) / "pushes.jsonl"
