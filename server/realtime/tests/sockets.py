"""Real API processes, and a blocking Socket.IO client for them."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from queue import Queue
from urllib.parse import urlsplit
from uuid import uuid4

import requests
import socketio
from django.conf import settings
from django.db import connection

from realtime.events import Event, publish_events
from realtime.rooms import build_device_room

TIMEOUT_SECONDS = 30
MARKER_EVENT = "test:marker"


def get_redis_client_name():
    return f"{settings.REDIS_KEY_PREFIX}api"


@contextmanager
def start_api_process():
    """Run uvicorn on this test run's database and Redis keys, and yield its URL."""
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DEV_STACK_NAME": "",
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "REDIS_URL": f"{settings.REDIS_URL}?client_name={get_redis_client_name()}",
        "REDIS_KEY_PREFIX": settings.REDIS_KEY_PREFIX,
    }
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        descriptor = listening_socket.fileno()
        options = f"--fd {descriptor} --lifespan off --log-level warning".split()
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
            cwd=settings.BASE_DIR,
            env=environment,
            pass_fds=[descriptor],
        )
        try:
            url = f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
            requests.get(f"{url}/health/live", timeout=2 * TIMEOUT_SECONDS).raise_for_status()
            yield url
        finally:
            process.kill()
            process.wait()


class SocketClient:
    def __init__(self, loop):
        self.device_id = uuid4()
        self._loop = loop
        self._events = Queue()
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", self._record_event)
        self._client.on("connect_error", lambda data: self._record_event("connect_error", data))
        self._client.on("disconnect", lambda reason: self._record_event("disconnect", reason))

    def connect(self, url, auth):
        """Complete the handshake. A refusal is recorded as a `connect_error` event."""
        with suppress(socketio.exceptions.ConnectionError):
            self._run(
                self._client.connect(
                    url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
                )
            )

    def close(self):
        self._run(self._client.disconnect())

    def call(self, name, payload):
        return self._run(self._client.call(name, payload))

    def wait_for_event(self):
        return self._events.get(timeout=TIMEOUT_SECONDS)

    def read_events(self):
        """Return the `(name, data)` pairs that were published to this socket before the call."""
        publish_events([Event(MARKER_EVENT, {}, [build_device_room(self.device_id)])])
        return list(iter(self.wait_for_event, (MARKER_EVENT, {})))

    def _record_event(self, name, data):
        self._events.put((name, data))

    def _run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result(TIMEOUT_SECONDS)
