import json
import shutil
import socket
import subprocess
import threading
import time
from datetime import UTC, datetime

import httpx
import pytest
import uvicorn

from mastline.main import create_app
from tests.support.alarms import list_open_alarms

ALERTMANAGER_PATH = shutil.which("prometheus-alertmanager")
LABELS = {"site": "TWR-0142", "alertname": "MainsFail", "severity": "critical"}
TIMEOUT_S = 30

pytestmark = pytest.mark.usefixtures("site")


def build_alert(status="firing", **labels):
    return {
        "status": status,
        "labels": {**LABELS, **labels},
        "annotations": {"summary": "Mains supply failed", "runbook": "none"},
        "startsAt": "2026-03-01T08:00:00.123456789Z",
        "endsAt": "2026-03-01T09:00:00Z" if status == "resolved" else "0001-01-01T00:00:00Z",
        "fingerprint": "c4b7e1d2",
    }


def post_alerts(integration_client, alerts):
    body = {"version": "4", "status": "firing", "receiver": "mastline", "alerts": alerts}
    response = integration_client.post("/integration/alertmanager", body)
    assert response.status_code == 200, response.text
    return [result["statusCode"] for result in response.json()["results"]]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_S
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition was not met within {TIMEOUT_S} s"
        time.sleep(0.05)
    return result


def is_ready(client):
    try:
        return client.get("/-/ready").is_success
    except httpx.TransportError:
        return False


@pytest.fixture
def server_url(clean_database):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(create_app(), log_config=None))
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def alertmanager(server_url, integration_client, tmp_path):
    webhook = {
        "url": f"{server_url}/integration/alertmanager",
        "send_resolved": True,
        "http_config": {"authorization": {"credentials": integration_client.token}},
    }
    config = {
        "route": {"receiver": "mastline", "group_wait": "0s", "group_interval": "1s"},
        "receivers": [{"name": "mastline", "webhook_configs": [webhook]}],
    }
    config_path = tmp_path / "alertmanager.yml"
    config_path.write_text(json.dumps(config))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        address = f"127.0.0.1:{listener.getsockname()[1]}"
    command = [
        ALERTMANAGER_PATH,
        f"--config.file={config_path}",
        f"--storage.path={tmp_path}",
        f"--web.listen-address={address}",
        "--cluster.listen-address=",
    ]
    with (
        subprocess.Popen(command) as process,
        httpx.Client(base_url=f"http://{address}", trust_env=False) as client,
    ):
        try:
            wait_until(lambda: is_ready(client))
            yield client
        finally:
            process.terminate()


@pytest.mark.skipif(ALERTMANAGER_PATH is None, reason="prometheus-alertmanager is not installed")
def test_real_alertmanager_raises_and_clears_an_alarm(alertmanager, admin):
    alertmanager.post("/api/v2/alerts", json=[{"labels": LABELS}]).raise_for_status()
    [ticket] = wait_until(lambda: admin.list_records("ticket"))
    assert (ticket["alarmCode"], len(list_open_alarms(admin))) == ("MainsFail", 1)

    resolved_alert = {"labels": LABELS, "endsAt": datetime.now(UTC).isoformat()}
    alertmanager.post("/api/v2/alerts", json=[resolved_alert]).raise_for_status()

    wait_until(lambda: admin.get_record("ticket", ticket["id"])["alarmClearedAt"])
    assert list_open_alarms(admin) == []


def test_firing_alert_becomes_an_alarm(integration_client, admin):
    post_alerts(integration_client, [build_alert()])

    [alarm] = list_open_alarms(admin)
    assert (alarm["code"], alarm["severity"], alarm["message"]) == (
        "MainsFail",
        "critical",
        "Mains supply failed",
    )


def test_each_alert_status_decides_rather_than_the_group_status(integration_client, admin):
    post_alerts(integration_client, [build_alert()])

    post_alerts(integration_client, [build_alert("resolved"), build_alert(alertname="Door")])

    assert [alarm["code"] for alarm in list_open_alarms(admin)] == ["Door"]


def test_firing_alert_with_an_end_time_stays_open(integration_client, admin):
    post_alerts(integration_client, [{**build_alert(), "endsAt": "2026-03-01T09:00:00Z"}])

    assert len(list_open_alarms(admin)) == 1


def test_alerts_without_a_known_site_fail_alone(integration_client):
    unlabelled_alert = {**build_alert(), "labels": {"alertname": "Watchdog"}}
    alerts = [build_alert(site="TWR-9"), unlabelled_alert, build_alert()]

    assert post_alerts(integration_client, alerts) == [404, 422, 200]


@pytest.mark.parametrize("severity", ["warning", "info"])
def test_other_severity_labels_are_minor(integration_client, admin, severity):
    post_alerts(integration_client, [build_alert(severity=severity)])

    assert list_open_alarms(admin)[0]["severity"] == "minor"


def test_alerts_that_share_a_name_give_the_most_severe_that_is_firing(integration_client, admin):
    alerts = [
        build_alert(severity="major"),
        build_alert(severity="warning"),
        build_alert("resolved", severity="critical"),
    ]

    post_alerts(integration_client, alerts)

    assert [alarm["severity"] for alarm in list_open_alarms(admin)] == ["major"]
