from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import col, select

from mastline.models.accounts import User
from tests.support.accounts import (
    deactivate_member,
    get_refusal,
    patch_member,
    post_invitation,
    sign_in,
)


@pytest.fixture
def other_region_id(organisation):
    return organisation.create_region()


@pytest.fixture
def shared_technician(organisation, other_region_id):
    region_ids = [organisation.region_id, other_region_id]
    return organisation.create_user("technician", region_ids=region_ids)


def test_supervisor_renames_a_technician(supervisor, technician):
    technician.pull()

    patch_member(supervisor, technician, name="Musa B.")

    assert technician.get_record("user", technician.id)["name"] == "Musa B."


def test_new_regions_replace_a_supervisors_sites(
    organisation, admin, supervisor, site, other_region_id
):
    organisation.create_site(code="TWR-0900", regionId=other_region_id)
    supervisor.pull()

    patch_member(admin, supervisor, regionIds=[other_region_id])

    assert [record["code"] for record in supervisor.list_records("site")] == ["TWR-0900"]


def test_new_admin_sees_every_region(organisation, admin, supervisor, other_region_id):
    organisation.create_site(code="TWR-0900", regionId=other_region_id)

    patch_member(admin, supervisor, isAdmin=True)

    assert [record["code"] for record in supervisor.list_records("site")] == ["TWR-0900"]


def test_demoted_admin_loses_the_flag_and_the_sites(admin, supervisor, site):
    patch_member(admin, supervisor, isAdmin=True)

    response = patch_member(admin, supervisor, role="technician")

    assert response.json()["isAdmin"] is False
    assert supervisor.list_records("site") == []


def test_technician_cannot_be_an_admin(admin, technician):
    response = patch_member(admin, technician, isAdmin=True)

    assert get_refusal(response) == (422, "admin_must_be_supervisor")


def test_member_keeps_at_least_one_region(admin, technician):
    assert get_refusal(patch_member(admin, technician, regionIds=[])) == (422, "region_required")


def test_supervisor_cannot_promote(supervisor, technician):
    response = patch_member(supervisor, technician, role="supervisor")

    assert get_refusal(response) == (403, "admin_required")


def test_supervisor_cannot_widen_their_own_regions(organisation, supervisor, other_region_id):
    region_ids = [organisation.region_id, other_region_id]

    response = patch_member(supervisor, supervisor, regionIds=region_ids)

    assert get_refusal(response) == (403, "member_not_managed")


def test_supervisor_cannot_give_a_region_of_someone_else(supervisor, technician, other_region_id):
    response = patch_member(supervisor, technician, regionIds=[other_region_id])

    assert get_refusal(response) == (404, "region_not_found")


def test_supervisor_cannot_remove_a_region_of_someone_else(
    organisation, supervisor, shared_technician
):
    response = patch_member(supervisor, shared_technician, regionIds=[organisation.region_id])

    assert get_refusal(response) == (404, "region_not_found")


def test_supervisor_removes_their_own_region(supervisor, shared_technician, other_region_id):
    response = patch_member(supervisor, shared_technician, regionIds=[other_region_id])

    assert response.json()["regionIds"] == [str(other_region_id)]


def test_supervisor_cannot_claim_a_technician_of_another_region(
    organisation, supervisor, other_region_id
):
    technician = organisation.create_user("technician", region_ids=[other_region_id])

    response = patch_member(supervisor, technician, regionIds=[organisation.region_id])

    assert get_refusal(response) == (403, "member_not_managed")


def test_technician_cannot_edit_members(technician):
    response = patch_member(technician, technician, role="supervisor")

    assert get_refusal(response) == (403, "supervisor_required")


def test_member_of_another_organisation_is_not_found(other_organisation, technician):
    response = deactivate_member(other_organisation.admin, technician)

    assert get_refusal(response) == (404, "user_not_found")


def test_deactivation_ends_the_session_at_once(supervisor, technician):
    deactivate_member(supervisor, technician)

    assert get_refusal(technician.get("/changes")) == (401, "user_deactivated")


def test_supervisor_cannot_deactivate_a_shared_technician(supervisor, shared_technician):
    response = deactivate_member(supervisor, shared_technician)

    assert get_refusal(response) == (403, "member_not_managed")


def test_supervisor_cannot_deactivate_a_supervisor(organisation, supervisor):
    response = deactivate_member(supervisor, organisation.create_user("supervisor"))

    assert get_refusal(response) == (403, "member_not_managed")


def test_reactivated_member_must_sign_in_again(http_client, supervisor, technician):
    deactivate_member(supervisor, technician)

    supervisor.post(f"/users/{technician.id}/reactivate")

    assert get_refusal(technician.get("/changes")) == (401, "session_expired")
    assert sign_in(http_client, technician.user.email).status_code == 200


def test_reactivated_supervisor_sees_their_sites_again(organisation, admin, supervisor, site):
    deactivate_member(admin, supervisor)

    admin.post(f"/users/{supervisor.id}/reactivate")

    assert len(organisation.sign_in(supervisor.user).list_records("site")) == 1


def test_last_admin_cannot_be_deactivated(admin):
    assert get_refusal(deactivate_member(admin, admin)) == (409, "last_admin")


@pytest.mark.parametrize("fields", [{"isAdmin": False}, {"role": "technician"}])
def test_last_admin_cannot_be_demoted(admin, fields):
    assert get_refusal(patch_member(admin, admin, **fields)) == (409, "last_admin")


def test_invited_admin_does_not_replace_the_last_admin(admin):
    post_invitation(admin, role="supervisor", isAdmin=True)

    assert get_refusal(deactivate_member(admin, admin)) == (409, "last_admin")


def test_admins_who_deactivate_each_other_leave_one(admin, supervisor, db_session):
    patch_member(admin, supervisor, isAdmin=True)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(deactivate_member, [admin, supervisor], [supervisor, admin]))

    assert len(db_session.exec(select(User).where(col(User.active))).all()) == 1
