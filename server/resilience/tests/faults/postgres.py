import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.stack.processes import HOST

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None
# Debian keeps the server's programs off PATH.
SEARCH_PATH = os.pathsep.join(
    [os.environ["PATH"], *map(str, Path("/usr/lib/postgresql").glob("*/bin"))]
)


class PostgresCluster:
    def __init__(self, directory, port):
        self.url = f"postgres://postgres@{HOST}:{port}/altiro"
        self._directory = directory
        self._port = port

    def initialize(self):
        if SYSTEM_USER:
            shutil.chown(self._directory, SYSTEM_USER)
        options = "--username postgres --auth trust --encoding UTF8 --no-locale --no-sync"
        self._run_pg_ctl("initdb", "--options", options)

    def start(self):
        # Without fsync, a commit still survives a crash of PostgreSQL, though not of the machine.
        options = f"-h {HOST} -p {self._port} -c unix_socket_directories= -c fsync=off"
        self._run_pg_ctl("start", "--log", "postgres.log", "--options", options)

    def stop(self):
        """Stop as in a crash: no transaction completes, and the next start replays the WAL."""
        self._run_pg_ctl("stop", "--mode", "immediate")

    def restart(self):
        self.stop()
        self.start()

    def _run_pg_ctl(self, *arguments):
        subprocess.run(
            ["pg_ctl", *arguments, "--pgdata", "data", "--silent"],
            cwd=self._directory,
            env={"PATH": SEARCH_PATH},
            user=SYSTEM_USER,
            check=True,
        )


@contextmanager
def run_postgres(port):
    """Run a new cluster in a temporary directory."""
    # SYSTEM_USER cannot enter pytest's temporary directories.
    with TemporaryDirectory(prefix="altiro-faults-") as directory:
        cluster = PostgresCluster(directory, port)
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop()
