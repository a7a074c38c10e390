"""Delivers the events of the Redis channel to the sockets of this process."""

import asyncio
import logging
from collections.abc import Sequence

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from socketio import AsyncServer

from realtime.events import DISCONNECT_EVENT, Event, get_channel_name, parse_events
from realtime.revocations import watch_revocations
from realtime.rooms import NAMESPACE

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 1


class EventListener:
    """Keeps one invariant: a socket is open only while this process is subscribed to Redis.

    Pub/sub has no replay. A client that reconnects authenticates and refetches again, which
    covers both the events and the revocations that it missed.
    """

    def __init__(self, server: AsyncServer) -> None:
        self._server = server
        self._task: asyncio.Task[None] | None = None
        self._subscription: asyncio.Future[bool]

    async def ensure_subscription(self) -> bool:
        """Subscribe unless already subscribed. Return False if Redis is unreachable."""
        if self._task is None or self._task.done():
            self._subscription = asyncio.get_running_loop().create_future()
            self._task = asyncio.create_task(self._run())
        return await asyncio.shield(self._subscription)

    async def _run(self) -> None:
        revocation_task = asyncio.create_task(watch_revocations(self._server))
        try:
            await self._listen()
        except RedisError as error:
            logger.warning("Realtime subscription failed: %s", type(error).__name__)
        finally:
            revocation_task.cancel()
            if not self._subscription.done():
                self._subscription.set_result(False)
            self._close_transports()

    async def _listen(self) -> None:
        client = Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_keepalive=True,
            # A read timeout would end the subscription whenever the channel is idle.
            socket_timeout=None,
        )
        async with client, client.pubsub() as pubsub:
            await pubsub.subscribe(get_channel_name())
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    self._confirm_subscription()
                else:
                    for event in parse_events(message["data"]):
                        await self._deliver_event(event)

    def _confirm_subscription(self) -> None:
        if self._subscription.done():
            # redis-py reconnected by itself; messages published meanwhile are lost.
            self._close_transports()
        else:
            self._subscription.set_result(True)

    async def _deliver_event(self, event: Event) -> None:
        socket_ids = self._find_sockets(event.rooms) - self._find_sockets(event.excluded_rooms)
        if event.name == DISCONNECT_EVENT:
            for socket_id in socket_ids:
                await self._server.disconnect(socket_id)
        elif socket_ids:
            await self._server.emit(event.name, event.data, to=list(socket_ids))

    def _find_sockets(self, rooms: Sequence[str]) -> set[str]:
        return {
            socket_id
            for room in rooms
            for socket_id, _ in self._server.manager.get_participants(NAMESPACE, room)
        }

    def _close_transports(self) -> None:
        # Clients reconnect by themselves after a closed transport, but not after `disconnect`.
        for _, transport_id in self._server.manager.get_participants(NAMESPACE, None):
            self._server.start_background_task(self._server.eio.disconnect, transport_id)
