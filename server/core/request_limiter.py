"""Bounds request bodies and request threads. Django's ASGI handler bounds neither."""

import json
from asyncio import Semaphore
from collections.abc import Awaitable, Callable, Mapping
from contextlib import AsyncExitStack
from typing import Any

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class BodyTooLargeError(Exception):
    pass


class Lane:
    """The limits that a group of routes shares."""

    def __init__(self, *, max_concurrency: int, max_body_bytes: int) -> None:
        self.semaphore = Semaphore(max_concurrency)
        self.max_body_bytes = max_body_bytes


class RequestLimiter:
    def __init__(
        self, application: Application, *, default_lane: Lane, lanes_by_path: dict[str, Lane]
    ) -> None:
        self.application = application
        self.default_lane = default_lane
        self.lanes_by_path = lanes_by_path

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        lane = self.lanes_by_path.get(scope["path"], self.default_lane)
        try:
            await self._run_in_lane(lane, scope, receive, send)
        except BodyTooLargeError:
            await _send_too_large(send, lane.max_body_bytes)

    async def _run_in_lane(
        self, lane: Lane, scope: dict[str, Any], receive: Receive, send: Send
    ) -> None:
        if int(dict(scope["headers"]).get(b"content-length", 0)) > lane.max_body_bytes:
            raise BodyTooLargeError
        received_bytes = 0

        async def receive_within_limits() -> Message:
            nonlocal received_bytes
            message = await receive()
            # A chunked body declares no length.
            received_bytes += len(message.get("body", b""))
            if received_bytes > lane.max_body_bytes:
                raise BodyTooLargeError
            # A request takes its slot once it has fully arrived, so a slow client holds none.
            if message["type"] == "http.request" and not message.get("more_body"):
                await held_slot.enter_async_context(lane.semaphore)
            return message

        async with AsyncExitStack() as held_slot:
            await self.application(scope, receive_within_limits, send)


async def _send_too_large(send: Send, max_body_bytes: int) -> None:
    body = {"code": "body_too_large", "detail": f"Request body exceeds {max_body_bytes} bytes."}
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(body).encode()})
