"""Two server processes with their schedulers on, sharing a PostgreSQL that the tests start.

LOAD_WRITE_COUNT sets how many writes precede and follow each failure.
"""

import json
import os
import secrets
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from types import SimpleNamespace
from uuid import uuid4

import httpx
import psycopg
import pytest
from websockets.sync.client import connect

from mastline.scheduler import JOBS
from tests.guarantees.cluster import run_cluster
from tests.guarantees.load import run_load
from tests.support.accounts import sign_in
from tests.support.device import SITE_POSITION, Device
from tests.support.organisation import PASSWORD
from tests.support.server import SERVER_DIRECTORY, TIMEOUT_S, start_server_process, wait_until

WRITE_COUNT = int(os.environ.get("LOAD_WRITE_COUNT", "40"))
ADMIN_EMAIL = "ada@example.com"

# `job_run` holds only each job's latest run. The delay makes the processes' polls overlap.
CREATE_JOB_RUN_LOG = """
    CREATE TABLE job_run_log (LIKE job_run);
    CREATE FUNCTION log_job_run() RETURNS trigger LANGUAGE plpgsql AS
        'BEGIN INSERT INTO job_run_log SELECT NEW.*; PERFORM pg_sleep(0.2); RETURN NEW; END';
    CREATE TRIGGER log_job_run AFTER INSERT OR UPDATE ON job_run
        FOR EACH ROW EXECUTE FUNCTION log_job_run();
"""


def run_module(environment, *arguments, standard_input=""):
    subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        input=standard_input.encode(),
        check=True,
    )


@pytest.fixture(scope="module")
def cluster():
    with run_cluster() as running_cluster:
        yield running_cluster


@pytest.fixture(scope="module")
def environment(cluster, tmp_path_factory):
    """The settings of a migrated installation with one organisation."""
    variables = {
        **os.environ,
        "DATABASE_URL": cluster.url,
        "SECRET_KEY": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "SCHEDULER_ENABLED": "true",
        "SMTP_HOST": "",
    }
    run_module(variables, "alembic", "upgrade", "head")
    run_module(
        variables,
        *("mastline", "create-organisation", "--name=Sahel Towers", "--time-zone=Africa/Lagos"),
        *("--admin-name=Ada Obi", f"--admin-email={ADMIN_EMAIL}"),
        standard_input=PASSWORD,
    )
    with psycopg.connect(cluster.url) as connection:
        connection.execute(CREATE_JOB_RUN_LOG)
    return variables


@pytest.fixture(scope="module")
def servers(environment, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    with (
        start_server_process(log_directory / "first.log", environment) as first,
        start_server_process(log_directory / "second.log", environment) as second,
    ):
        first.wait_until_healthy()
        second.wait_until_healthy()
        yield first, second


@contextmanager
def open_http_clients(*servers):
    with ExitStack() as stack:
        yield [
            stack.enter_context(httpx.Client(base_url=server.url, timeout=TIMEOUT_S))
            for server in servers
        ]


@pytest.fixture(scope="module")
def admin(servers):
    """The administrator's phone, connected to the first server."""
    with open_http_clients(servers[0]) as [http_client]:
        login = sign_in(http_client, ADMIN_EMAIL).json()
        yield Device(http_client, login["token"], SimpleNamespace(**login["user"]))


@pytest.fixture
def site(admin):
    payload = {"id": str(uuid4()), "code": uuid4().hex, "name": "Ikeja North", **SITE_POSITION}
    admin.apply("site.create", {**payload, "regionId": admin.user.regionIds[0]})
    return payload


@contextmanager
def run_load_on(servers, admin, site):
    api_key = admin.post("/api-keys", {"name": "Monitoring"}).json()["key"]
    with (
        open_http_clients(*servers) as http_clients,
        run_load(http_clients, site, session_token=admin.token, api_key=api_key) as load,
    ):
        yield load


@contextmanager
def open_live_connection(server, device):
    with connect(f"{server.url.replace('http', 'ws')}/live") as socket:
        socket.send(json.dumps({"token": device.token}))
        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "ready"}
        yield socket


def list_ticket_titles(device, site):
    tickets = device.list_records("ticket")
    return sorted(ticket["title"] for ticket in tickets if ticket["siteId"] == site["id"])


def list_job_runs(cluster):
    with psycopg.connect(cluster.url) as connection:
        query = "SELECT name, started_at, is_successful FROM job_run_log"
        return connection.execute(query).fetchall()


def test_each_job_runs_once_per_interval(cluster, servers):
    wait_until(lambda: {name for name, _, _ in list_job_runs(cluster)} == set(JOBS))

    runs = list_job_runs(cluster)

    successful_intervals = {
        (name, started_at.timestamp() // JOBS[name].interval.total_seconds())
        for name, started_at, is_successful in runs
        if is_successful
    }
    assert len(successful_intervals) == len(runs)
    assert ["Traceback" in server.log_path.read_text() for server in servers] == [False, False]


def test_write_to_one_process_wakes_a_phone_on_the_other(servers, admin, site):
    with open_live_connection(servers[1], admin) as socket:
        admin.apply("site.update", {"id": site["id"], "name": "Renamed"})

        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "pull"}


def test_killed_process_loses_no_acknowledged_write(environment, servers, admin, site, tmp_path):
    with start_server_process(tmp_path / "killed.log", environment) as killed_server:
        killed_server.wait_until_healthy()
        with run_load_on([servers[0], killed_server], admin, site) as load:
            load.wait_for_writes(WRITE_COUNT)
            admin.pull()

            killed_server.process.kill()

            load.wait_for_writes(WRITE_COUNT)

    assert load.failed_attempt_count > 0
    assert list_ticket_titles(admin, site) == sorted(load.acknowledged_titles)


def test_database_crash_loses_no_acknowledged_write(cluster, servers, admin, site):
    with run_load_on(servers, admin, site) as load:
        load.wait_for_writes(WRITE_COUNT)
        admin.pull()

        cluster.crash()
        cluster.start()

        load.wait_for_writes(WRITE_COUNT)

    assert load.failed_attempt_count > 0
    assert list_ticket_titles(admin, site) == sorted(load.acknowledged_titles)


def test_live_connection_outlasts_a_database_crash(cluster, servers, admin, site):
    with open_live_connection(servers[1], admin) as socket:
        cluster.crash()
        cluster.start()
        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "pull"}
        servers[0].wait_until_healthy()

        admin.apply("site.update", {"id": site["id"], "name": "Renamed"})

        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "pull"}
