import socket

import pytest

from core.redis import get_redis_client
from realtime.events import get_channel_name, parse_events

READ_TIMEOUT_SECONDS = 5


@pytest.fixture
def published_events():
    """A function that returns every Event published on Redis since the test began."""
    events = []
    with get_redis_client().pubsub() as pubsub:
        pubsub.subscribe(get_channel_name())
        pubsub.get_message(timeout=READ_TIMEOUT_SECONDS)

        def read_events():
            # Redis answers the ping after every message that was published before it.
            pubsub.ping()
            while (message := pubsub.get_message(timeout=READ_TIMEOUT_SECONDS))["type"] != "pong":
                events.extend(parse_events(message["data"]))
            return events

        yield read_events


@pytest.fixture
def unreachable_redis(settings):
    """Point REDIS_URL at a local port that this test holds without listening on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        original_url = settings.REDIS_URL
        settings.REDIS_URL = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}/0"
        get_redis_client.cache_clear()
        yield
        settings.REDIS_URL = original_url
        get_redis_client.cache_clear()
