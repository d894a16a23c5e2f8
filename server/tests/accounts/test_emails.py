import httpx

from tests.support.accounts import (
    accept_invitation,
    issue_reset_code,
    post_invitation,
    request_reset,
)
from tests.support.server import TIMEOUT_S, run_server_process, wait_until


def test_invitation_is_emailed_with_its_code(admin, inbox):
    invitation = post_invitation(admin, email="ngozi@example.com").json()

    assert invitation["isEmailed"] is True
    assert inbox.list_recipients() == ["ngozi@example.com"]
    assert inbox.messages[0]["Subject"] == "Join Test Towers on Mastline"
    assert inbox.get_last_code() == invitation["code"]


def test_reset_issued_by_a_supervisor_is_also_emailed(supervisor, technician, inbox):
    code = issue_reset_code(supervisor, technician)

    assert inbox.get_last_code() == code


def test_email_keeps_a_name_as_plain_text(admin, inbox):
    post_invitation(admin, name="Adébáyọ̀ <b>{{ 1 + 1 }}</b>")

    assert inbox.messages[0].get_body().get_content_type() == "text/plain"
    assert inbox.get_last_body().startswith("Hello Adébáyọ̀ <b>{{ 1 + 1 }}</b>,")


def test_code_works_when_the_smtp_server_is_down(http_client, admin, smtp_port):
    code = post_invitation(admin).json()["code"]

    assert accept_invitation(http_client, code).status_code == 200


def test_code_works_for_an_undeliverable_address(http_client, admin, inbox):
    code = post_invitation(admin, email="ngozi@towers.test").json()["code"]

    assert accept_invitation(http_client, code).status_code == 200


def test_refused_invitation_sends_no_email(admin, technician, inbox):
    post_invitation(admin, email=technician.user.email)

    assert inbox.messages == []


def test_reset_request_is_answered_before_its_email_is_sent(admin, inbox, tmp_path):
    inbox.is_accepting.clear()
    with (
        run_server_process(tmp_path / "server.log") as url,
        httpx.Client(base_url=url, timeout=TIMEOUT_S) as remote_client,
    ):
        response = request_reset(remote_client, admin.user.email)

        assert (response.status_code, inbox.messages) == (200, [])
        inbox.is_accepting.set()
        wait_until(lambda: inbox.list_recipients() == [admin.user.email])
