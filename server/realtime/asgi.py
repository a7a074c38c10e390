from typing import Any

from socketio import ASGIApp

from realtime.listener import EventListener
from realtime.server import server

listener = EventListener(server)
socketio_application = ASGIApp(server)


async def socket_application(scope: Any, receive: Any, send: Any) -> None:
    # Clients retry a refused WebSocket with backoff, but not a refused Socket.IO handshake.
    if scope["path"].rstrip("/") == "/socket.io" and await listener.ensure_subscription():
        await socketio_application(scope, receive, send)
    else:
        await send({"type": "websocket.close"})
