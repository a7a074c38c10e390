from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.signals import sessions_revoked
from realtime.events import disconnect_on_commit
from realtime.rooms import build_session_room


@receiver(sessions_revoked)
def disconnect_revoked_sessions(session_ids: list[UUID], **kwargs: Any) -> None:
    disconnect_on_commit([build_session_room(session_id) for session_id in session_ids])
