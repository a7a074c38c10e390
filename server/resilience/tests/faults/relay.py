import json
from collections import defaultdict
from contextlib import contextmanager
from threading import Event, Thread

from notifications.tests.mock_relay import MockRelay


class HoldingRelay(MockRelay):
    """A relay that can keep a request open, so that a fault strikes in the middle of a push."""

    def __init__(self):
        super().__init__()
        self._hold = None

    @contextmanager
    def hold_requests(self, *, should_deliver):
        """Answer no request inside the block. Yield the list of the held bodies.

        With `should_deliver`, a held push reaches the phones and only the response is lost.
        """
        held_bodies, is_released = [], Event()
        self._hold = (held_bodies, is_released, should_deliver)
        try:
            yield held_bodies
        finally:
            self._hold = None
            is_released.set()

    def handle_push(self, path, body):
        if (hold := self._hold) is None:
            return super().handle_push(path, body)

        held_bodies, is_released, should_deliver = hold
        if should_deliver:
            super().handle_push(path, body)
        held_bodies.append(body)
        is_released.wait()
        return 504, ""

    def get_collapse_ids(self, event_key):
        """Return, by push token, the collapse id of each delivered push of `event_key`.

        A phone shows one notification for each distinct id.
        """
        ids_by_token = defaultdict(list)
        for entry in self.accepted_entries:
            if event_key in json.dumps(entry["data"]):
                for token in entry["tokens"]:
                    ids_by_token[token].append(entry.get("collapse_id") or entry["data"]["tag"])
        return dict(ids_by_token)


@contextmanager
def run_relay():
    with HoldingRelay() as relay:
        Thread(target=relay.serve_forever).start()
        try:
            yield relay
        finally:
            relay.shutdown()
