import gzip
import threading
import time
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from sources.errors import ProviderError, ProviderHttpError
from sources.http import fetch_body


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        routes = {"/slow": self.send_slowly, "/truncated": self.send_half, "/bomb": self.send_bomb}
        self.send_response(200)
        routes[self.path]()

    def send_slowly(self):
        self.end_headers()
        for _ in range(10):
            self.wfile.write(b"x")
            time.sleep(0.05)

    def send_half(self):
        self.send_header("Content-Length", "100")
        self.end_headers()
        self.wfile.write(b"x" * 50)

    def send_bomb(self):
        self.send_header("Content-Encoding", "gzip")
        self.end_headers()
        self.wfile.write(gzip.compress(b"x" * 3_000_000))


@pytest.fixture
def local_provider(settings):
    with ThreadingHTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        settings.PROVIDER_URLS = {"local": f"http://127.0.0.1:{server.server_port}"}
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield
        server.shutdown()


def test_slow_stream_times_out(local_provider):
    with pytest.raises(ProviderError, match=r"(?i)timeout"):
        fetch_body("local", "/slow", timeout_seconds=0.2)


def test_truncated_body_is_a_failure(local_provider):
    with pytest.raises(ProviderError, match="ProtocolError"):
        fetch_body("local", "/truncated", timeout_seconds=5)


def test_size_limit_applies_after_decompression(local_provider):
    with pytest.raises(ProviderError, match="max_bytes"):
        fetch_body("local", "/bomb", timeout_seconds=5)


def test_error_status_carries_retry_after(upstream):
    upstream.get("https://csn.test/", status=429, headers={"Retry-After": "120"})

    with pytest.raises(ProviderHttpError) as failure:
        fetch_body("csn", "/", timeout_seconds=5)

    assert failure.value.retry_after == timedelta(minutes=2)


def test_error_message_omits_the_query(upstream):
    with pytest.raises(ProviderError) as failure:
        fetch_body("csn", "/", timeout_seconds=5, query={"apikey": "secret"})

    assert "secret" not in str(failure.value)
