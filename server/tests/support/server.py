"""The server as a process of its own, on the test database."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_S = 90
POLL_INTERVAL_S = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(is_done):
    deadline = time.monotonic() + TIMEOUT_S
    while not is_done():
        assert time.monotonic() < deadline, f"{is_done} is still false after {TIMEOUT_S} s"
        time.sleep(POLL_INTERVAL_S)


def build_server_command(port):
    return [sys.executable, "-m", "uvicorn", "mastline.main:app", f"--port={port}"]


def is_healthy(url):
    try:
        return httpx.get(f"{url}/health").is_success
    except httpx.TransportError:
        return False


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen
    log_path: Path

    def wait_until_healthy(self):
        wait_until(lambda: self.process.poll() is not None or is_healthy(self.url))
        assert self.process.poll() is None, self.log_path.read_text()


@contextmanager
def start_server_process(log_path, environment=None):
    """Yield a server that may not be listening yet."""
    port = find_free_port()
    with (
        log_path.open("w") as log,
        subprocess.Popen(
            build_server_command(port),
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log,
            stderr=log,
        ) as process,
    ):
        try:
            yield ServerProcess(f"http://127.0.0.1:{port}", process, log_path)
        finally:
            process.terminate()


@contextmanager
def run_server_process(log_path):
    """Yield the server's URL."""
    with start_server_process(log_path) as server:
        server.wait_until_healthy()
        yield server.url
