from functools import cache

from django.conf import settings
from redis import Redis

SOCKET_TIMEOUT_SECONDS = 0.5


@cache
def get_redis_client() -> Redis:
    """Return the process-wide client. Django's RedisCache reconnects on every ASGI request."""
    return Redis.from_url(
        settings.REDIS_URL,
        socket_timeout=SOCKET_TIMEOUT_SECONDS,
        socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
    )


def build_redis_key(name: str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}{name}"


def delete_redis_keys() -> None:
    """Delete every key of this installation."""
    client = get_redis_client()
    if keys := list(client.scan_iter(build_redis_key("*"), count=1000)):
        client.delete(*keys)
