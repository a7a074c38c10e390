"""A loopback HTTP server that follows gorush's documented contract for `POST /api/push`."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event


class MockRelay(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.accepted_entries = []
        self.token_errors = {}
        # `(status, body)` replaces the normal response.
        self.forced_response = None
        # Clearing it holds every response.
        self.is_responsive = Event()
        self.is_responsive.set()

    def handle_push(self, path, body):
        entries = body["notifications"]
        is_valid = 0 < len(entries) <= 100 and all(
            0 < len(entry["tokens"]) <= 500 and all(entry["tokens"]) for entry in entries
        )
        if path != "/api/push" or not is_valid:
            return 400, json.dumps({"code": 400, "message": "invalid request"})

        self.accepted_entries.extend(entries)
        tokens = [token for entry in entries for token in entry["tokens"]]
        logs = [
            {"type": "failed-push", "token": token, "error": self.token_errors[token]}
            for token in tokens
            if token in self.token_errors
        ]
        return 200, json.dumps({"success": "ok", "counts": len(tokens), "logs": logs})


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if not self.server.is_responsive.is_set():
            self.server.is_responsive.wait()
            return
        status, text = self.server.forced_response or self.server.handle_push(self.path, body)
        self.send_response(status)
        self.end_headers()
        self.wfile.write(text.encode())

    def log_message(self, *args):
        pass
