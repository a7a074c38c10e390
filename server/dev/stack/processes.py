import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 3
POLL_SECONDS = 0.1
LOG_TAIL_CHARACTERS = 3000


class ProcessError(Exception):
    pass


class Process:
    """A child process that appends its output to `log_path`. It can start again once stopped."""

    def __init__(
        self,
        command: Sequence[str],
        *,
        environment: Mapping[str, str],
        log_path: Path,
        is_ready: Callable[[], bool] = lambda: True,
    ) -> None:
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self._is_ready = is_ready
        self.start()

    @property
    def pid(self) -> int:
        return self._child.pid

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self._child = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                # `kill` reaches a prefork worker's children through this group.
                process_group=0,
            )

    def wait_until_ready(self) -> "Process":
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self._is_ready():
            if self._child.poll() is not None or time.monotonic() > deadline:
                raise self._build_error("did not become ready")
            time.sleep(POLL_SECONDS)
        return self

    def wait_for_success(self, *, timeout_seconds: float) -> None:
        if exit_code := self._child.wait(timeout_seconds):
            raise self._build_error(f"exited with code {exit_code}")

    def stop(self) -> None:
        """Send SIGTERM, then SIGKILL after STOP_TIMEOUT_SECONDS."""
        self._child.terminate()
        try:
            self._child.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.kill()

    def kill(self) -> None:
        """Send SIGKILL to the process and to its children."""
        with suppress(ProcessLookupError):
            os.killpg(self.pid, signal.SIGKILL)
        self._child.wait()

    def _build_error(self, problem: str) -> ProcessError:
        log_tail = self.log_path.read_text()[-LOG_TAIL_CHARACTERS:]
        return ProcessError(f"{self.log_path.stem} {problem}. End of {self.log_path}:\n{log_tail}")


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0
