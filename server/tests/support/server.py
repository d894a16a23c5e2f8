"""The server as a process of its own, on the test database."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager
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


@contextmanager
def run_server_process(log_path):
    """Yield the server's URL."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with (
        log_path.open("w") as log,
        subprocess.Popen(
            build_server_command(port), cwd=SERVER_DIRECTORY, stdout=log, stderr=log
        ) as process,
    ):
        try:
            wait_until(lambda: process.poll() is not None or is_healthy(url))
            assert process.poll() is None, log_path.read_text()
            yield url
        finally:
            process.terminate()
