import json
from contextlib import contextmanager
from datetime import timedelta

import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from mastline.core.database import get_engine
from tests.support.accounts import advance_time, change_password, deactivate_member
from tests.support.server import wait_until

LISTENERS = (
    "pg_stat_activity WHERE datname = current_database() AND application_name = 'mastline-live'"
)


@contextmanager
def connect_live(device):
    with device.http_client.websocket_connect("/live") as socket:
        socket.send_json({"token": device.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close(socket):
    """Fail unless the next message is the close frame."""
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code, disconnect.value.reason


def rename_site(admin, site):
    admin.apply("site.update", {"id": site["id"], "name": "Renamed"})


def count_listeners():
    with get_engine().connect() as connection:
        return connection.scalar(text(f"SELECT count(*) FROM {LISTENERS}"))


def test_site_change_wakes_its_technician(admin, technician, site):
    with connect_live(technician) as socket:
        rename_site(admin, site)

        assert socket.receive_json() == {"type": "pull"}


def test_organisation_change_wakes_everyone(organisation, technician):
    with connect_live(technician) as socket:
        organisation.create_region()

        assert socket.receive_json() == {"type": "pull"}


def test_lost_site_wakes_its_former_technician(admin, technician, site):
    with connect_live(technician) as socket:
        admin.apply("site.update", {"id": site["id"], "technicianId": None})

        assert socket.receive_json() == {"type": "pull"}


@pytest.mark.parametrize("is_same_organisation", [True, False])
def test_site_change_does_not_wake_users_without_access(
    organisation, other_organisation, admin, site, is_same_organisation
):
    outsider = (organisation if is_same_organisation else other_organisation).create_user(
        "technician"
    )
    with connect_live(admin) as admin_socket, connect_live(outsider) as outsider_socket:
        rename_site(admin, site)
        assert admin_socket.receive_json() == {"type": "pull"}

        outsider.post("/auth/logout")

        assert receive_close(outsider_socket) == (4401, "session_expired")


def test_changes_of_one_commit_are_coalesced(admin, supervisor, technician, site):
    with connect_live(supervisor) as socket:
        deactivate_member(admin, technician)
        assert socket.receive_json() == {"type": "pull"}

        supervisor.post("/auth/logout")

        assert receive_close(socket) == (4401, "session_expired")


def test_idle_connection_gets_heartbeats(technician, monkeypatch):
    monkeypatch.setattr("mastline.sync.live.HEARTBEAT_INTERVAL_S", 0.01)

    with connect_live(technician) as socket:
        assert [socket.receive_json(), socket.receive_json()] == [{"type": "heartbeat"}] * 2


@pytest.mark.parametrize("message", [json.dumps({"token": "wrong"}), "{}", "[", '{"token": 1}'])
def test_invalid_first_message_closes_the_connection(http_client, message):
    with http_client.websocket_connect("/live") as socket:
        socket.send_text(message)

        assert receive_close(socket) == (4401, "session_expired")


def test_binary_first_message_closes_the_connection(http_client):
    with http_client.websocket_connect("/live") as socket:
        socket.send_bytes(b"\xff")

        assert receive_close(socket) == (4401, "session_expired")


def test_connection_without_a_first_message_times_out(http_client, technician, monkeypatch):
    monkeypatch.setattr("mastline.sync.live.AUTHENTICATION_TIMEOUT_S", 0.01)

    with http_client.websocket_connect(f"/live?token={technician.token}") as socket:
        assert receive_close(socket) == (4408, "authentication_timeout")


def test_deactivation_closes_an_open_connection(admin, technician):
    with connect_live(technician) as socket:
        deactivate_member(admin, technician)

        assert receive_close(socket) == (4401, "user_deactivated")


def test_password_change_closes_an_open_connection(technician):
    with connect_live(technician) as socket:
        change_password(technician)

        assert receive_close(socket) == (4401, "session_expired")


def test_expiry_closes_an_open_connection(technician, monkeypatch):
    monkeypatch.setattr("mastline.sync.live_hub.IDLE_CHECK_INTERVAL_S", 0.01)

    with connect_live(technician) as socket, advance_time(timedelta(days=31)):
        assert receive_close(socket) == (4401, "session_expired")


def test_connections_share_one_listener_that_ends_with_the_last(admin, technician):
    wait_until(lambda: count_listeners() == 0)

    with connect_live(admin), connect_live(technician):
        assert count_listeners() == 1

    wait_until(lambda: count_listeners() == 0)


def test_lost_database_connection_is_restored_with_a_pull(admin, technician, site, db_session):
    with connect_live(technician) as socket:
        db_session.connection().execute(text(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}"))
        assert socket.receive_json() == {"type": "pull"}

        rename_site(admin, site)

        assert socket.receive_json() == {"type": "pull"}
