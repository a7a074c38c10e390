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
