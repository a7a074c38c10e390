import asyncio
from threading import Thread

import pytest

from realtime.tests.fixtures import published_events, unreachable_redis  # noqa: F401
from realtime.tests.sockets import SocketClient, start_api_process


@pytest.fixture(scope="module")
def api_urls(django_db_setup):
    """The URLs of two API processes."""
    with start_api_process() as first_url, start_api_process() as second_url:
        yield first_url, second_url


@pytest.fixture(scope="module")
def client_loop():
    loop = asyncio.new_event_loop()
    thread = Thread(target=loop.run_forever)
    thread.start()
    yield loop
    loop.call_soon_threadsafe(loop.stop)
    thread.join()


@pytest.fixture
def connect_socket(transactional_db, api_urls, client_loop):
    clients = []

    def connect(*, process_index=1, **auth):
        client = SocketClient(client_loop)
        clients.append(client)
        client.connect(api_urls[process_index], {"deviceId": str(client.device_id), **auth})
        return client

    yield connect
    for client in clients:
        client.close()
