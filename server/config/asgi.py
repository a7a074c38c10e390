import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs each request in a new thread, so only a pool bounds the connection count.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

http_application = get_asgi_application()

# The socket server imports models, which requires the setup above.
from realtime.asgi import socket_application  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_application})
