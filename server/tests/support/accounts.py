"""Requests that account tests share."""

from contextlib import contextmanager
from datetime import UTC, datetime

import time_machine
from fastapi.testclient import TestClient

from tests.support.device import BearerClient
from tests.support.organisation import PASSWORD, build_email

NEW_PASSWORD = "a brand new password"


def get_refusal(response):
    return response.status_code, response.json()["code"]


@contextmanager
def advance_time(duration):
    with time_machine.travel(datetime.now(UTC) + duration):
        yield


def sign_in(http_client, email, password=PASSWORD):
    return http_client.post("/auth/login", json={"email": email, "password": password})


def build_session_client(http_client, login_response):
    return BearerClient(http_client, login_response.json()["token"])


def build_client_at_address(http_client, address):
    return TestClient(http_client.app, client=(address, 50000))


def post_invitation(inviter, **fields):
    defaults = {
        "name": "Ngozi Eze",
        "email": build_email(),
        "role": "technician",
        "regionIds": inviter.user.region_ids,
    }
    return inviter.post("/invitations", {**defaults, **fields})


def accept_invitation(http_client, code, password=NEW_PASSWORD):
    return http_client.post("/auth/invitations/accept", json={"code": code, "password": password})


def request_reset(http_client, email):
    return http_client.post("/auth/password/forgot", json={"email": email})


def issue_reset_code(manager, member):
    return manager.post(f"/users/{member.id}/password-reset").json()["code"]


def reset_password(http_client, code, password=NEW_PASSWORD):
    return http_client.post("/auth/password/reset", json={"code": code, "password": password})


def change_password(device, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return device.post("/auth/password/change", body)


def patch_member(manager, member, **fields):
    return manager.request("PATCH", f"/users/{member.id}", fields)


def deactivate_member(manager, member):
    return manager.post(f"/users/{member.id}/deactivate")
