import pytest

from tests.support.accounts import deactivate_member, get_refusal


def post_region(device, name="North", time_zone="Africa/Lagos"):
    return device.post("/regions", {"name": name, "timeZone": time_zone})


def delete_region(device, region_id):
    return device.request("DELETE", f"/regions/{region_id}")


@pytest.fixture
def region_id(organisation):
    return organisation.create_region("North")


def test_created_region_reaches_the_team(admin, technician):
    region_id = post_region(admin, "Coast", "Africa/Nairobi").json()["id"]

    expected = {"id": region_id, "name": "Coast", "timeZone": "Africa/Nairobi"}
    assert technician.get_record("region", region_id) == expected


def test_edit_changes_only_the_given_field(admin, region_id):
    admin.pull()

    admin.request("PATCH", f"/regions/{region_id}", {"timeZone": "Europe/Paris"})

    region = admin.get_record("region", region_id)
    assert (region["name"], region["timeZone"]) == ("North", "Europe/Paris")


@pytest.mark.parametrize(
    "time_zone", ["Lagos", "africa/lagos", "+01:00", "localtime", "Africa", ""]
)
def test_unknown_time_zone_is_refused(admin, time_zone):
    assert get_refusal(post_region(admin, time_zone=time_zone)) == (422, "invalid_input")


def test_duplicate_name_is_refused_ignoring_case(admin, region_id):
    assert get_refusal(post_region(admin, "NORTH")) == (409, "region_name_in_use")


def test_only_an_admin_changes_regions(organisation, supervisor):
    responses = [
        post_region(supervisor),
        supervisor.request("PATCH", f"/regions/{organisation.region_id}", {"name": "Mine"}),
        delete_region(supervisor, organisation.region_id),
    ]

    assert [get_refusal(response) for response in responses] == [(403, "admin_required")] * 3


def test_region_of_another_organisation_is_not_found(other_organisation, region_id):
    response = delete_region(other_organisation.admin, region_id)

    assert get_refusal(response) == (404, "region_not_found")


def test_deleted_region_leaves_replicas(admin, region_id):
    admin.pull()

    delete_region(admin, region_id)

    assert admin.get_record("region", region_id) is None


def test_deleted_region_frees_its_name(admin, region_id):
    delete_region(admin, region_id)

    assert post_region(admin, "North").status_code == 200


def test_deleted_region_takes_no_new_site(organisation, admin, region_id):
    delete_region(admin, region_id)

    result = admin.send("site.create", organisation.build_site(regionId=region_id))

    assert result["error"]["code"] == "region_not_found"


def test_region_with_a_site_is_not_deleted(organisation, admin, region_id):
    organisation.create_site(regionId=region_id)

    assert get_refusal(delete_region(admin, region_id)) == (409, "region_has_sites")


def test_region_with_only_a_deleted_site_is_deleted(organisation, admin, region_id):
    admin.apply("site.delete", {"id": organisation.create_site(regionId=region_id)["id"]})

    assert delete_region(admin, region_id).status_code == 204


def test_region_with_a_member_is_not_deleted(organisation, admin, region_id):
    organisation.create_user("technician", region_ids=[region_id])

    assert get_refusal(delete_region(admin, region_id)) == (409, "region_has_members")


def test_deleted_region_is_taken_from_deactivated_members(organisation, admin, region_id):
    technician = organisation.create_user("technician", region_ids=[region_id])
    deactivate_member(admin, technician)

    delete_region(admin, region_id)

    assert admin.get_record("user", technician.id)["regionIds"] == []


def test_last_region_is_not_deleted(organisation, admin):
    assert get_refusal(delete_region(admin, organisation.region_id)) == (409, "last_region")
