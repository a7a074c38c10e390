import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from core.request_limiter import Lane, RequestLimiter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs each request in a new thread, so only a pool bounds the connection count.
os.environ.setdefault("DATABASE_POOL_SIZE", "16")

http_application = RequestLimiter(
    get_asgi_application(),
    default_lane=Lane(max_concurrency=8, max_body_bytes=64_000),
    # Slow routes have their own lanes, so that they cannot hold up public data.
    lanes_by_path={
        "/media": Lane(max_concurrency=2, max_body_bytes=11_000_000),
        "/auth/code": Lane(max_concurrency=4, max_body_bytes=64_000),
        "/assistant/ask": Lane(max_concurrency=2, max_body_bytes=64_000),
        # A database outage fills the default lane. A failed probe would restart a healthy process.
        "/health/live": Lane(max_concurrency=1, max_body_bytes=64_000),
    },
)

# These import models, which requires the setup above.
from assistant.understanding.classifier import get_model  # noqa: E402
from realtime.asgi import socket_application  # noqa: E402

# Trains the assistant's classifier now, so that no request does.
get_model()

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_application})
