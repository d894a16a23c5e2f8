from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import func, select

from mastline.accounts.jobs import purge_expired_credentials
from mastline.models.accounts import AccountCode, AttemptCounter, AuthSession
from tests.support.accounts import (
    advance_time,
    deactivate_member,
    get_refusal,
    post_invitation,
    sign_in,
)
from tests.support.device import BearerClient


def count_credential_rows(db_session):
    return [
        db_session.exec(select(func.count()).select_from(table)).one()
        for table in (AuthSession, AccountCode, AttemptCounter)
    ]


def test_sign_in_returns_the_role_and_regions(http_client, organisation, technician):
    body = sign_in(http_client, technician.user.email).json()

    assert (body["role"], body["regionIds"]) == ("technician", [str(organisation.region_id)])


def test_email_matching_ignores_case_and_spaces(http_client, technician):
    assert sign_in(http_client, f"  {technician.user.email.upper()} ").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_refusal(http_client, technician):
    wrong_password = sign_in(http_client, technician.user.email, "wrong")
    unknown_email = sign_in(http_client, "nobody@example.com")

    assert get_refusal(wrong_password) == (401, "wrong_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_invitee_cannot_sign_in_before_accepting(http_client, admin):
    post_invitation(admin, email="ngozi@example.com")

    assert get_refusal(sign_in(http_client, "ngozi@example.com", "")) == (401, "wrong_credentials")


def test_deactivated_user_is_told_so(http_client, admin, technician):
    deactivate_member(admin, technician)

    assert get_refusal(sign_in(http_client, technician.user.email)) == (401, "user_deactivated")


def test_sign_out_revokes_only_that_session(organisation, technician):
    second_device = organisation.sign_in(technician.user)

    technician.post("/auth/logout")

    assert get_refusal(technician.get("/changes")) == (401, "session_expired")
    assert second_device.get("/changes").status_code == 200


def test_unused_session_expires_after_thirty_days(technician):
    with advance_time(timedelta(days=30, minutes=1)):
        assert get_refusal(technician.get("/changes")) == (401, "session_expired")


def test_use_renews_a_session(technician):
    with advance_time(timedelta(days=29)):
        technician.pull()

    with advance_time(timedelta(days=58)):
        assert technician.get("/changes").status_code == 200


def test_token_with_a_wrong_signature_is_refused(http_client, admin, technician):
    token = f"{admin.token.rpartition('.')[0]}.{technician.token.rpartition('.')[2]}"

    assert get_refusal(BearerClient(http_client, token).get("/changes")) == (401, "session_expired")


@pytest.mark.parametrize(
    ("elapsed_days", "expected_counts"), [(0, [1, 1, 3]), (8, [1, 1, 0]), (38, [0, 0, 0])]
)
def test_purge_deletes_only_expired_rows(
    http_client, admin, db_session, elapsed_days, expected_counts
):
    post_invitation(admin)
    sign_in(http_client, admin.user.email, "wrong")

    purge_expired_credentials(db_session, datetime.now(UTC) + timedelta(days=elapsed_days))

    assert count_credential_rows(db_session) == expected_counts
