import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select

from mastline.models.accounts import AccountCode
from tests.support.accounts import (
    NEW_PASSWORD,
    accept_invitation,
    advance_time,
    build_session_client,
    deactivate_member,
    get_refusal,
    post_invitation,
    reset_password,
    sign_in,
)


@pytest.fixture
def invitation(supervisor):
    return post_invitation(supervisor, email="ngozi@example.com").json()


def test_accepted_invitation_starts_a_session(http_client, invitation):
    response = accept_invitation(http_client, invitation["code"])

    assert response.json()["role"] == "technician"
    assert build_session_client(http_client, response).get("/changes").status_code == 200


def test_accepted_invitation_sets_the_password(http_client, invitation):
    accept_invitation(http_client, invitation["code"])

    assert sign_in(http_client, "ngozi@example.com", NEW_PASSWORD).status_code == 200


def test_colleagues_see_that_an_invitation_was_accepted(http_client, admin, invitation):
    assert admin.get_record("user", invitation["userId"])["isInvitationPending"] is True

    accept_invitation(http_client, invitation["code"])

    assert admin.get_record("user", invitation["userId"])["isInvitationPending"] is False


def test_invited_supervisor_sees_the_sites_of_their_regions(http_client, admin, site):
    code = post_invitation(admin, role="supervisor").json()["code"]

    client = build_session_client(http_client, accept_invitation(http_client, code))

    assert site["id"] in [change["id"] for change in client.get("/changes").json()["changes"]]


def test_code_has_three_groups_without_ambiguous_letters(invitation):
    assert re.fullmatch(r"([0-9A-HJKMNP-TV-Z]{4}-){2}[0-9A-HJKMNP-TV-Z]{4}", invitation["code"])


def test_code_entry_ignores_case_separators_and_lookalike_letters(http_client, invitation):
    typed_code = invitation["code"].lower().replace("-", " ").replace("0", "o").replace("1", "l")

    assert accept_invitation(http_client, typed_code).status_code == 200


def test_code_is_not_stored_in_plain_text(db_session, invitation):
    stored_row = db_session.exec(select(AccountCode)).one().model_dump_json()

    assert invitation["code"].replace("-", "") not in stored_row.replace("-", "")


def test_wrong_code_is_refused(http_client, invitation):
    assert get_refusal(accept_invitation(http_client, "AAAA-BBBB-CCCC")) == (422, "code_invalid")


def test_used_code_is_refused(http_client, invitation):
    accept_invitation(http_client, invitation["code"])

    assert get_refusal(accept_invitation(http_client, invitation["code"])) == (422, "code_used")


def test_code_expires_after_seven_days(http_client, invitation):
    with advance_time(timedelta(days=7, minutes=1)):
        response = accept_invitation(http_client, invitation["code"])

    assert get_refusal(response) == (422, "code_expired")


def test_invitation_code_is_not_a_reset_code(http_client, invitation):
    assert get_refusal(reset_password(http_client, invitation["code"])) == (422, "code_invalid")


def test_concurrent_uses_of_one_code_succeed_once(http_client, invitation):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(accept_invitation, [http_client] * 4, [invitation["code"]] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_short_password_is_refused_without_using_the_code(http_client, invitation):
    response = accept_invitation(http_client, invitation["code"], "1234567")

    assert get_refusal(response) == (422, "invalid_input")
    assert accept_invitation(http_client, invitation["code"]).status_code == 200


def test_reissued_invitation_replaces_the_earlier_code(http_client, supervisor, invitation):
    new_code = supervisor.post(f"/users/{invitation['userId']}/invitation").json()["code"]

    assert get_refusal(accept_invitation(http_client, invitation["code"])) == (422, "code_expired")
    assert accept_invitation(http_client, new_code).status_code == 200


def test_accepted_invitation_cannot_be_reissued(supervisor, technician):
    response = supervisor.post(f"/users/{technician.id}/invitation")

    assert get_refusal(response) == (409, "invitation_accepted")


def test_deactivated_invitee_cannot_accept(http_client, admin, invitation):
    admin.post(f"/users/{invitation['userId']}/deactivate")

    response = accept_invitation(http_client, invitation["code"])

    assert get_refusal(response) == (401, "user_deactivated")


def test_code_ends_with_the_deactivation_of_its_issuer(http_client, admin, supervisor, invitation):
    deactivate_member(admin, supervisor)

    assert get_refusal(accept_invitation(http_client, invitation["code"])) == (422, "code_expired")


def test_email_in_use_is_refused_ignoring_case_and_spaces(admin, technician):
    response = post_invitation(admin, email=f" {technician.user.email.upper()} ")

    assert get_refusal(response) == (409, "email_in_use")


@pytest.mark.parametrize("email", ["", "ngozi", "a@example.com\nBcc: b@example.com", "a@b\x00.com"])
def test_malformed_email_is_refused(admin, email):
    assert get_refusal(post_invitation(admin, email=email)) == (422, "invalid_input")


def test_invitation_needs_a_region(supervisor):
    assert get_refusal(post_invitation(supervisor, regionIds=[])) == (422, "region_required")


def test_technician_cannot_invite(technician):
    assert get_refusal(post_invitation(technician)) == (403, "supervisor_required")


@pytest.mark.parametrize("fields", [{"role": "supervisor"}, {"isAdmin": True}])
def test_only_an_admin_invites_supervisors(supervisor, fields):
    assert get_refusal(post_invitation(supervisor, **fields)) == (403, "admin_required")


def test_supervisor_cannot_invite_into_another_region(organisation, supervisor):
    response = post_invitation(supervisor, regionIds=[organisation.create_region()])

    assert get_refusal(response) == (404, "region_not_found")


def test_admin_cannot_invite_into_another_organisation(admin, other_organisation):
    response = post_invitation(admin, regionIds=[other_organisation.region_id])

    assert get_refusal(response) == (404, "region_not_found")


def test_invitation_without_smtp_reports_that_no_email_was_sent(invitation):
    assert invitation["isEmailed"] is False
