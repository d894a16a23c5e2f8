from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from mastline.accounts.rate_limits import (
    RateLimit,
    build_password_limits,
    count_attempt,
    limit_failures,
)
from mastline.core.database import open_session
from mastline.core.errors import RateLimitedError
from tests.support.accounts import (
    accept_invitation,
    advance_time,
    build_client_at_address,
    change_password,
    get_refusal,
    post_invitation,
    request_reset,
    reset_password,
    sign_in,
)


def fail_sign_ins(http_client, device, attempt_count):
    for _ in range(attempt_count):
        sign_in(http_client, device.user.email, "wrong")


def test_ten_wrong_passwords_block_the_right_one(http_client, technician):
    fail_sign_ins(http_client, technician, 10)

    response = sign_in(http_client, technician.user.email)

    assert get_refusal(response) == (429, "too_many_attempts")
    assert response.json()["message"] == "Too many attempts. Try again in 15 minutes."


def test_nine_wrong_passwords_do_not_block(http_client, technician):
    fail_sign_ins(http_client, technician, 9)

    assert sign_in(http_client, technician.user.email).status_code == 200


def test_count_starts_again_after_fifteen_minutes(http_client, technician):
    fail_sign_ins(http_client, technician, 10)

    with advance_time(timedelta(minutes=15)):
        fail_sign_ins(http_client, technician, 1)

        assert sign_in(http_client, technician.user.email).status_code == 200


def test_block_spares_a_colleague_at_the_same_address(http_client, admin, technician):
    fail_sign_ins(http_client, technician, 10)

    assert sign_in(http_client, admin.user.email).status_code == 200


def test_one_address_cannot_lock_an_account_for_others(http_client, technician):
    fail_sign_ins(build_client_at_address(http_client, "192.0.2.1"), technician, 51)

    assert sign_in(http_client, technician.user.email).status_code == 200


def test_failures_from_many_addresses_block_the_account(http_client, technician):
    for index in range(5):
        fail_sign_ins(build_client_at_address(http_client, f"192.0.2.{index}"), technician, 10)

    assert sign_in(http_client, technician.user.email).status_code == 429


def test_failures_for_many_accounts_block_the_address(http_client, technician, db_session):
    for index in range(200):
        count_attempt(db_session, build_password_limits(f"{index}@example.com", "192.0.2.1"))

    response = sign_in(build_client_at_address(http_client, "192.0.2.1"), technician.user.email)

    assert response.status_code == 429


def test_concurrent_successful_sign_ins_are_not_counted(http_client, technician):
    with ThreadPoolExecutor(30) as executor:
        responses = executor.map(sign_in, [http_client] * 30, [technician.user.email] * 30)

    assert Counter(response.status_code for response in responses) == {200: 30}


def test_concurrent_wrong_passwords_get_only_ten_verdicts(http_client, technician):
    with ThreadPoolExecutor(30) as executor:
        responses = executor.map(
            lambda _: sign_in(http_client, technician.user.email, "wrong"), range(30)
        )

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 20}


def test_success_that_finishes_past_the_limit_is_refused(db_session):
    limits = [RateLimit("test", "subject", 1)]

    with (
        pytest.raises(RateLimitedError),
        limit_failures(db_session, limits),
        open_session() as concurrent_session,
    ):
        count_attempt(concurrent_session, limits)


def test_password_change_is_rate_limited(technician):
    for _ in range(10):
        change_password(technician, "wrong")

    assert get_refusal(change_password(technician)) == (429, "too_many_attempts")


def test_thirty_wrong_codes_block_code_entry(http_client, admin):
    code = post_invitation(admin).json()["code"]
    for _ in range(30):
        reset_password(http_client, "AAAA-BBBB-CCCC")

    assert get_refusal(accept_invitation(http_client, code)) == (429, "too_many_attempts")


@pytest.mark.parametrize("has_account", [True, False])
def test_fourth_reset_request_is_refused(http_client, admin, has_account):
    email = admin.user.email if has_account else "nobody@example.com"

    status_codes = [request_reset(http_client, email).status_code for _ in range(4)]

    assert status_codes == [200, 200, 200, 429]
