"""Closes the sockets of a revoked session even if its disconnect event never arrives.

The event is lost when its publish fails, and misses a socket whose handshake is still running.
"""

import asyncio
import logging
from uuid import UUID

from channels.db import database_sync_to_async
from django.db import DatabaseError
from socketio import AsyncServer

from accounts.services.sessions import get_valid_sessions
from realtime.rooms import NAMESPACE, build_session_room, parse_session_ids

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 10


async def watch_revocations(server: AsyncServer) -> None:
    while True:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        try:
            await _disconnect_revoked_sockets(server)
        except DatabaseError as error:
            logger.warning("Checking the sockets' sessions failed: %s", type(error).__name__)


async def _disconnect_revoked_sockets(server: AsyncServer) -> None:
    session_ids = parse_session_ids(server.manager.rooms.get(NAMESPACE, {}))
    for session_id in await database_sync_to_async(_select_revoked_ids)(session_ids):
        room = build_session_room(session_id)
        for socket_id, _ in server.manager.get_participants(NAMESPACE, room):
            await server.disconnect(socket_id)


def _select_revoked_ids(session_ids: set[UUID]) -> set[UUID]:
    valid_sessions = get_valid_sessions().filter(id__in=session_ids)
    return session_ids - set(valid_sessions.values_list("id", flat=True))
