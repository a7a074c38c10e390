"""The Socket.IO handshake and subscriptions."""

from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from django.db import OperationalError
from djangorestframework_camel_case.util import underscoreize
from socketio import AsyncServer
from socketio.exceptions import ConnectionRefusedError

from accounts.models import Session
from accounts.services.sessions import find_session
from realtime import rooms
from realtime.serializers import AreaSubscriptionSerializer, PostSubscriptionSerializer

MAX_PACKET_BYTES = 8192
ACCEPTED = {"ok": True}
REJECTED = {"ok": False, "code": "invalid"}

server = AsyncServer(
    async_mode="asgi",
    transports=["websocket"],
    # Android sends the API's own address as Origin. Sockets use no cookie, so any origin is safe.
    cors_allowed_origins="*",
    max_http_buffer_size=MAX_PACKET_BYTES,
    # Runs a client's subscriptions one at a time, in the order sent.
    async_handlers=False,
)


@server.on("connect")
async def authenticate_socket(socket_id: str, environ: dict[str, Any], auth: Any) -> None:
    try:
        identity_rooms = [rooms.build_device_room(UUID(str(auth["deviceId"])))]
    except (KeyError, TypeError, ValueError) as error:
        raise ConnectionRefusedError("invalid_device_id") from error

    if token := auth.get("token"):
        session = await _get_session(str(token))
        identity_rooms += [
            rooms.build_session_room(session.id),
            rooms.build_user_room(session.user_id),
        ]

    for room in identity_rooms:
        await server.enter_room(socket_id, room)


async def _get_session(token: str) -> Session:
    try:
        session = await database_sync_to_async(find_session)(token)
    except OperationalError as error:
        # An unhandled exception would leave the client waiting for the handshake's reply.
        raise ConnectionRefusedError("unavailable") from error
    if session is None:
        raise ConnectionRefusedError("unauthorized")
    return session


@server.on("area:subscribe")
async def subscribe_to_area(socket_id: str, payload: Any = None) -> dict[str, Any]:
    serializer = AreaSubscriptionSerializer(data=payload)
    if not serializer.is_valid():
        return REJECTED
    area_rooms = rooms.build_nearby_rooms(serializer.validated_data["center"])
    await _replace_rooms(socket_id, rooms.AREA_PREFIX, area_rooms)
    return ACCEPTED


@server.on("post:subscribe")
async def subscribe_to_posts(socket_id: str, payload: Any = None) -> dict[str, Any]:
    serializer = PostSubscriptionSerializer(data=underscoreize(payload))
    if not serializer.is_valid():
        return REJECTED
    post_rooms = list(map(rooms.build_post_room, serializer.validated_data["post_ids"]))
    await _replace_rooms(socket_id, rooms.POST_PREFIX, post_rooms)
    return ACCEPTED


async def _replace_rooms(socket_id: str, prefix: str, new_rooms: list[str]) -> None:
    # `server.rooms` scans every room of the process, so the socket's session keeps its own list.
    async with server.session(socket_id) as subscriptions:
        for room in subscriptions.get(prefix, []):
            await server.leave_room(socket_id, room)
        for room in new_rooms:
            await server.enter_room(socket_id, room)
        subscriptions[prefix] = new_rooms
