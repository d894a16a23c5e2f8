"""A PostgreSQL server of the test's own, which it may stop."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tests.support.server import TIMEOUT_S, find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def find_program(name):
    """Debian keeps the server's programs off the PATH."""
    directories = [*os.get_exec_path(), *sorted(Path("/usr/lib/postgresql").glob("*/bin"))]
    program = shutil.which(name, path=os.pathsep.join(map(str, directories)))
    assert program, f"{name} is not installed; add PostgreSQL's bin directory to PATH"
    return program


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"

    def run_program(self, name, *arguments):
        subprocess.run(
            [find_program(name), f"--pgdata={self.directory}/data", *arguments],
            user=CLUSTER_USER,
            cwd=self.directory,
            check=True,
            timeout=TIMEOUT_S,
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -c unix_socket_directories="
        self.run_program("pg_ctl", "start", "--log=postgresql.log", f"--options={options}")

    def crash(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode=immediate")


@contextmanager
def run_cluster():
    # Not pytest's temporary directory, which other users cannot enter.
    with tempfile.TemporaryDirectory(prefix="mastline-cluster-") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory)
        cluster.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()
