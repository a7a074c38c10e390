"""An email backend that writes to a file, which the API and the stand-in process share."""

import json
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


def _get_outbox_path() -> Path:
    return Path(settings.DEV_DATA_DIRECTORY) / "outbox.jsonl"


class OutboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        path = _get_outbox_path()
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("a") as outbox:
            for message in email_messages:
                record = {"to": message.to, "subject": message.subject, "body": message.body}
                outbox.write(f"{json.dumps(record)}\n")
                # The subject holds the sign-in code.
                print(f"Email to {', '.join(message.to)}: {message.subject}", flush=True)
        return len(email_messages)


def read_outbox() -> list[dict[str, Any]]:
    """Return every sent message, newest first."""
    path = _get_outbox_path()
    lines = path.read_text().splitlines() if path.exists() else []
    return [json.loads(line) for line in reversed(lines)]
