"""Sends events from any process to the sockets of every API process, through one Redis channel.

python-socketio's RedisManager is not used because it hides publish failures, and can neither
exclude a room nor disconnect one.
"""

import json
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction
from djangorestframework_camel_case.util import camelize
from redis import RedisError

from core.redis import build_redis_key, get_redis_client

logger = logging.getLogger(__name__)

# Socket.IO reserves this name, so no application event can collide with it.
DISCONNECT_EVENT = "disconnect"


class RealtimeUnavailableError(Exception):
    pass


@dataclass(frozen=True)
class Event:
    """Reaches each socket once that is in any of `rooms` and in none of `excluded_rooms`."""

    name: str
    data: dict[str, Any]
    rooms: Sequence[str]
    excluded_rooms: Sequence[str] = ()


def get_channel_name() -> str:
    return build_redis_key("realtime")


def publish_events(events: Sequence[Event]) -> None:
    """Publish `events` as one Redis message, or raise RealtimeUnavailableError."""
    rows = [{**vars(event), "data": camelize(event.data)} for event in events]
    try:
        get_redis_client().publish(get_channel_name(), json.dumps(rows, cls=DjangoJSONEncoder))
    except RedisError as error:
        raise RealtimeUnavailableError(f"Redis PUBLISH failed: {type(error).__name__}") from error


def publish_on_commit(events: Sequence[Event]) -> None:
    """Publish `events` once the transaction commits. A Redis failure is logged, not raised."""

    def publish_or_log() -> None:
        try:
            publish_events(events)
        except RealtimeUnavailableError as error:
            logger.warning("Dropped %d realtime events. %s", len(events), error)

    transaction.on_commit(publish_or_log, robust=True)


def disconnect_on_commit(rooms: Sequence[str]) -> None:
    """Disconnect every socket in `rooms`, in every process, once the transaction commits."""
    publish_on_commit([Event(name=DISCONNECT_EVENT, data={}, rooms=rooms)])


def parse_events(message: bytes) -> list[Event]:
    return [Event(**row) for row in json.loads(message)]
