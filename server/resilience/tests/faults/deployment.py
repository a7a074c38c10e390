"""The production processes, on a private PostgreSQL, Redis, mail server and push relay."""

import os
import signal
import socket
from contextlib import ExitStack, contextmanager

import psycopg
import requests
from aiosmtpd.controller import Controller
from redis import Redis

from accounts.tests.test_smtp import Mailbox
from dev.stack.launcher import PROXY_HEADERS, WORKERS, Stack
from dev.stack.processes import HOST
from resilience.tests.faults.postgres import run_postgres
from resilience.tests.faults.relay import run_relay
from resilience.tests.faults.waiting import TIMEOUT_SECONDS, wait_until

# The app gives up after 10 s. The margin is for a busy machine.
REQUEST_TIMEOUT_SECONDS = 25


class Deployment:
    def __init__(self, exit_stack):
        """Start everything with sample data. `exit_stack` stops it."""
        postgres_port, redis_port, smtp_port, upstream_port, api_port = _find_free_ports(5)
        self.api_url = f"http://{HOST}:{api_port}"
        self.postgres = exit_stack.enter_context(run_postgres(postgres_port))
        self.relay = exit_stack.enter_context(run_relay())
        self.mailbox = exit_stack.enter_context(_run_mailbox(smtp_port))
        environment = {
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "EMAIL_URL": f"smtp://{HOST}:{smtp_port}",
            "PUSH_RELAY_URL": self.relay.url,
            "PUSH_RELAY_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
            "PUSH_IOS_BUNDLE_ID": "test.altiro",
        }
        self.stack = exit_stack.enter_context(
            Stack("faults", upstream_port=upstream_port, environment=environment)
        )
        # Without persistence, a restart also loses every queued task.
        redis_command = ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""]
        self.redis = self.stack.start_server("redis", redis_command, port=redis_port)
        self.redis.wait_until_ready()
        self.stack.run_dev_command("prepare_database", "--reset")

        self.upstream = self.stack.start_upstream()
        self.processes = {
            "api": self.stack.start_api(api_port),
            **{name: self.stack.start_worker(name) for name in WORKERS},
        }
        self.upstream.wait_until_ready()
        self.stack.run_dev_command("load_sample_data")
        self.processes["beat"] = self.stack.start_beat()
        for process in self.processes.values():
            process.wait_until_ready()

    def call_api(self, method, path, *, headers=None, **options):
        return requests.request(
            method,
            self.api_url + path,
            headers={**PROXY_HEADERS, **(headers or {})},
            timeout=REQUEST_TIMEOUT_SECONDS,
            **options,
        )

    def call_control(self, method, path, body=None):
        url = f"{self.stack.upstream_url}/control/{path}"
        response = requests.request(method, url, json=body, timeout=TIMEOUT_SECONDS)
        response.raise_for_status()
        return response.json()

    def connect_to_database(self):
        return psycopg.connect(self.stack.environment["DATABASE_URL"])

    def run_sql(self, statement, *parameters):
        """Commit `statement`, and return the first column of its rows."""
        with self.connect_to_database() as connection:
            cursor = connection.execute(statement, parameters)
            return [row[0] for row in cursor] if cursor.description else []

    def expire_redis_keys(self, pattern):
        """Expire now the matching keys that would expire later."""
        with Redis.from_url(self.stack.environment["REDIS_URL"]) as client:
            for key in client.scan_iter(self.stack.environment["REDIS_KEY_PREFIX"] + pattern):
                client.expire(key, 0, xx=True)

    def wait_until_ready(self):
        wait_until(lambda: self.call_api("GET", "/health/ready").ok, "the API is ready")

    def kill_process(self, name):
        return _keep_killed(self.processes[name])

    def stop_redis(self):
        return _keep_killed(self.redis)

    @contextmanager
    def freeze_redis(self):
        """Keep Redis's connections open and unanswered, as a network partition does."""
        os.kill(self.redis.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.kill(self.redis.pid, signal.SIGCONT)

    @contextmanager
    def stop_postgres(self):
        self.postgres.stop()
        try:
            yield
        finally:
            self.postgres.start()


@contextmanager
def _keep_killed(process):
    """Send SIGKILL, and start `process` again after the block, as a supervisor does."""
    process.kill()
    try:
        yield
    finally:
        process.start()
        process.wait_until_ready()


@contextmanager
def _run_mailbox(port):
    controller = Controller(Mailbox(), hostname=HOST, port=port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()


def _find_free_ports(count):
    with ExitStack() as exit_stack:
        servers = [exit_stack.enter_context(socket.create_server((HOST, 0))) for _ in range(count)]
        return [server.getsockname()[1] for server in servers]
