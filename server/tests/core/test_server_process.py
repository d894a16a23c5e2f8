"""Behaviour that only shows in a real server process."""

import json
import os
import subprocess

import httpx
import pytest
from websockets.sync.client import connect

from tests.support.accounts import build_client_at_address, sign_in
from tests.support.organisation import PASSWORD
from tests.support.server import (
    SERVER_DIRECTORY,
    TIMEOUT_S,
    build_server_command,
    find_free_port,
    run_server_process,
    wait_until,
)


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="module")
def remote_client(database_url, log_path):
    with (
        run_server_process(log_path) as url,
        httpx.Client(base_url=url, timeout=TIMEOUT_S) as client,
    ):
        yield client


def build_live_url(remote_client):
    return str(remote_client.base_url.copy_with(scheme="ws", path="/live"))


def test_weak_secret_key_stops_startup_without_a_traceback(database_url):
    result = subprocess.run(
        build_server_command(find_free_port()),
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "SECRET_KEY": "hunter2"},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_S,
    )

    assert result.returncode != 0
    assert "SECRET_KEY must be at least 32 random characters" in result.stderr
    assert "Traceback" not in result.stderr
    assert "hunter2" not in result.stderr


def test_requests_are_logged_without_secrets(remote_client, log_path, admin):
    token = sign_in(remote_client, admin.user.email).json()["token"]
    with connect(f"{build_live_url(remote_client)}?token={token}"):
        remote_client.get(f"/changes?token={token}", headers={"Authorization": f"Bearer {token}"})

    wait_until(lambda: '"GET /changes HTTP/1.1" 200' in log_path.read_text())

    assert token not in log_path.read_text()
    assert PASSWORD not in log_path.read_text()


def test_live_update_crosses_processes(remote_client, admin, technician, site):
    with connect(build_live_url(remote_client)) as socket:
        socket.send(json.dumps({"token": technician.token}))
        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "ready"}

        admin.apply("site.update", {"id": site["id"], "name": "Renamed"})

        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "pull"}


def test_rate_limit_holds_across_processes(http_client, remote_client, technician):
    local_client = build_client_at_address(http_client, "127.0.0.1")
    for _ in range(10):
        sign_in(local_client, technician.user.email, "wrong")

    assert sign_in(remote_client, technician.user.email).status_code == 429
