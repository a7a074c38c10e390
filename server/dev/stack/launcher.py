"""Runs the server's real processes on loopback, for the benchmarks and the fault checks."""

import os
import shutil
import sys
from collections.abc import Callable, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Self
from urllib.parse import urlsplit

from celery import Celery

# Importing it also gives os.environ the local defaults of the required variables.
from dev.settings import PROVIDER_URLS
from dev.stack.processes import HOST, SERVER_DIRECTORY, Process, ProcessError, is_port_open

# The options of each worker, as in docs/deployment.md.
WORKERS = {
    "sources": "--queues sources,default --pool threads --concurrency 16",
    "earthquake-push": "--queues earthquake_push --concurrency 4",
    "push": "--queues push --concurrency 2",
    "assistant": "--queues assistant --pool threads --concurrency 2",
}
# The API trusts one proxy, and redirects a request that did not reach that proxy over HTTPS.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
COMMAND_TIMEOUT_SECONDS = 300


class Stack:
    """Owns a database, Redis keys, files and processes, all named after `name`.

    Leaving the `with` block stops every process. `environment` overrides any variable.
    """

    def __init__(
        self, name: str, *, upstream_port: int, environment: Mapping[str, str] | None = None
    ) -> None:
        self.upstream_port = upstream_port
        self.upstream_url = f"http://{HOST}:{upstream_port}"
        self.log_directory = SERVER_DIRECTORY / ".data" / f"{name}-logs"
        self._processes: list[Process] = []

        base_environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "PYTHONUNBUFFERED": "1",
            "LOG_LEVEL": "INFO",
            "TRUSTED_PROXY_COUNT": "1",
            "REDIS_KEY_PREFIX": f"altiro-{name}:",
            "MEDIA_ROOT": str(SERVER_DIRECTORY / ".data" / name / "media"),
            "S3_BUCKET": "",
            "PUSH_RELAY_URL": "",
            "EMAIL_URL": f"smtp://{HOST}:1025",
            **{f"{key.upper()}_URL": f"{self.upstream_url}/{key}" for key in PROVIDER_URLS},
            **(environment or {}),
        }
        # The development settings append the stack's name to the database name themselves.
        self._dev_environment = {
            **base_environment,
            "DJANGO_SETTINGS_MODULE": "dev.settings",
            "DEV_STACK_NAME": name,
            "DEV_UPSTREAM_PORT": str(upstream_port),
        }
        database_url = urlsplit(base_environment["DATABASE_URL"])
        self.environment = {
            **base_environment,
            "DATABASE_URL": database_url._replace(path=f"{database_url.path}_{name}").geturl(),
        }

    def __enter__(self) -> Self:
        shutil.rmtree(self.log_directory, ignore_errors=True)
        self.log_directory.mkdir(parents=True)
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop_processes()

    def stop_processes(self) -> None:
        with ThreadPoolExecutor() as executor:
            list(executor.map(Process.stop, self._processes))
        self._processes.clear()

    def run_dev_command(self, *arguments: str) -> None:
        """Run a management command with the development settings, on this stack's data."""
        command = [sys.executable, "manage.py", *arguments]
        process = self.start_process(arguments[0], command, environment=self._dev_environment)
        process.wait_for_success(timeout_seconds=COMMAND_TIMEOUT_SECONDS)

    def start_upstream(self) -> Process:
        """Start the providers' stand-in, which also serves the `/control/` routes."""
        command_line = f"""manage.py runserver {HOST}:{self.upstream_port}
            --noreload --skip-checks --settings dev.settings.upstream"""
        return self.start_server(
            "upstream",
            _build_python_command(command_line),
            port=self.upstream_port,
            environment=self._dev_environment,
        )

    def start_api(self, port: int) -> Process:
        command_line = f"""-m uvicorn config.asgi:application --host {HOST} --port {port}
            --lifespan off --no-proxy-headers --ws-per-message-deflate false --ws-max-size 16384"""
        return self.start_server(f"api-{port}", _build_python_command(command_line), port=port)

    def start_worker(self, name: str) -> Process:
        hostname = f"{name}@localhost"
        command_line = f"""-m celery --app config --quiet worker --hostname {hostname}
            {WORKERS[name]} --without-gossip --without-mingle --without-heartbeat"""
        return self.start_process(
            name, _build_python_command(command_line), is_ready=lambda: self._ping_worker(hostname)
        )

    def start_beat(self) -> Process:
        return self.start_process(
            "beat", _build_python_command("-m celery --app config --quiet beat")
        )

    def start_server(
        self,
        name: str,
        command: Sequence[str],
        *,
        port: int,
        environment: Mapping[str, str] | None = None,
    ) -> Process:
        """Start a process that is ready once it listens on `port`."""
        if is_port_open(port):
            raise ProcessError(f"Cannot start {name}: port {port} is in use.")
        return self.start_process(
            name, command, environment=environment, is_ready=lambda: is_port_open(port)
        )

    def start_process(
        self,
        name: str,
        command: Sequence[str],
        *,
        environment: Mapping[str, str] | None = None,
        is_ready: Callable[[], bool] = lambda: True,
    ) -> Process:
        """Return without waiting, so that several processes can start in parallel."""
        process = Process(
            command,
            environment=environment or self.environment,
            log_path=self.log_directory / f"{name}.log",
            is_ready=is_ready,
        )
        self._processes.append(process)
        return process

    def _ping_worker(self, hostname: str) -> bool:
        options = {"global_keyprefix": self.environment["REDIS_KEY_PREFIX"]}
        with Celery(broker=self.environment["REDIS_URL"], set_as_current=False) as app:
            app.conf.broker_transport_options = options
            return bool(app.control.ping([hostname], timeout=0.5))


def _build_python_command(command_line: str) -> list[str]:
    return [sys.executable, *command_line.split()]
