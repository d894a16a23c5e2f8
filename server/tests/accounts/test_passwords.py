from datetime import timedelta

from tests.support.accounts import (
    NEW_PASSWORD,
    advance_time,
    build_session_client,
    change_password,
    deactivate_member,
    get_refusal,
    issue_reset_code,
    patch_member,
    post_invitation,
    request_reset,
    reset_password,
    sign_in,
)


def post_reset(manager, member):
    return manager.post(f"/users/{member.id}/password-reset")


def test_change_replaces_the_password(http_client, technician):
    change_password(technician)

    assert sign_in(http_client, technician.user.email).status_code == 401
    assert sign_in(http_client, technician.user.email, NEW_PASSWORD).status_code == 200


def test_change_replaces_all_sessions_with_a_new_one(http_client, organisation, technician):
    second_device = organisation.sign_in(technician.user)

    new_client = build_session_client(http_client, change_password(technician))

    clients = [technician, second_device, new_client]
    assert [client.get("/changes").status_code for client in clients] == [401, 401, 200]


def test_change_needs_the_current_password(technician):
    assert get_refusal(change_password(technician, "wrong")) == (422, "wrong_password")


def test_change_ends_outstanding_reset_codes(http_client, supervisor, technician):
    code = issue_reset_code(supervisor, technician)

    change_password(technician)

    assert get_refusal(reset_password(http_client, code)) == (422, "code_expired")


def test_reset_issued_by_a_supervisor_works_without_smtp(http_client, supervisor, technician):
    reset_password(http_client, issue_reset_code(supervisor, technician))

    assert sign_in(http_client, technician.user.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_existing_sessions(http_client, supervisor, technician):
    reset_password(http_client, issue_reset_code(supervisor, technician))

    assert get_refusal(technician.get("/changes")) == (401, "session_expired")


def test_reset_code_works_once(http_client, supervisor, technician):
    code = issue_reset_code(supervisor, technician)
    reset_password(http_client, code)

    assert get_refusal(reset_password(http_client, code)) == (422, "code_used")


def test_reset_code_expires_after_an_hour(http_client, supervisor, technician):
    code = issue_reset_code(supervisor, technician)

    with advance_time(timedelta(minutes=61)):
        assert get_refusal(reset_password(http_client, code)) == (422, "code_expired")


def test_reset_request_answers_alike_for_known_and_unknown_addresses(http_client, admin, inbox):
    known = request_reset(http_client, admin.user.email)
    unknown = request_reset(http_client, "nobody@example.com")

    assert (known.status_code, known.json()) == (200, {"isEmailAvailable": True})
    assert (unknown.status_code, unknown.json()) == (200, {"isEmailAvailable": True})
    assert inbox.list_recipients() == [admin.user.email]


def test_reset_request_without_smtp_reports_that(http_client, admin):
    assert request_reset(http_client, admin.user.email).json() == {"isEmailAvailable": False}


def test_emailed_reset_code_sets_the_password(http_client, admin, inbox):
    request_reset(http_client, admin.user.email)

    reset_password(http_client, inbox.get_last_code())

    assert sign_in(http_client, admin.user.email, NEW_PASSWORD).status_code == 200


def test_reset_request_leaves_an_issued_code_valid(http_client, supervisor, technician, inbox):
    code = issue_reset_code(supervisor, technician)

    request_reset(http_client, technician.user.email)

    assert reset_password(http_client, code).status_code == 200


def test_deactivated_user_is_sent_no_reset_code(http_client, admin, technician, inbox):
    deactivate_member(admin, technician)

    request_reset(http_client, technician.user.email)

    assert inbox.messages == []


def test_invitee_needs_an_invitation_instead_of_a_reset(admin):
    user_id = post_invitation(admin).json()["userId"]

    response = admin.post(f"/users/{user_id}/password-reset")

    assert get_refusal(response) == (409, "invitation_pending")


def test_nobody_issues_their_own_reset_code(admin):
    assert get_refusal(post_reset(admin, admin)) == (409, "own_account")


def test_supervisor_cannot_reset_an_admin(admin, supervisor):
    assert get_refusal(post_reset(supervisor, admin)) == (403, "member_not_managed")


def test_technician_cannot_reset_a_colleague(organisation, technician):
    colleague = organisation.create_user("technician")

    assert get_refusal(post_reset(technician, colleague)) == (403, "supervisor_required")


def test_admin_cannot_reset_a_user_of_another_organisation(other_organisation, technician):
    assert get_refusal(post_reset(other_organisation.admin, technician)) == (404, "user_not_found")


def test_supervisor_cannot_reset_a_technician_with_another_region(organisation, supervisor):
    region_ids = [organisation.region_id, organisation.create_region()]
    technician = organisation.create_user("technician", region_ids=region_ids)

    assert get_refusal(post_reset(supervisor, technician)) == (403, "member_not_managed")


def test_supervisor_cannot_reset_a_technician_with_a_site_elsewhere(
    organisation, supervisor, technician
):
    organisation.create_site(regionId=organisation.create_region(), technicianId=technician.id)

    assert get_refusal(post_reset(supervisor, technician)) == (403, "member_not_managed")


def test_reset_code_ends_when_its_user_outranks_its_issuer(
    http_client, admin, supervisor, technician
):
    code = issue_reset_code(supervisor, technician)

    patch_member(admin, technician, role="supervisor", isAdmin=True)

    assert get_refusal(reset_password(http_client, code)) == (422, "code_expired")
