import pytest


def test_new_site_has_health_100(admin, site):
    assert admin.get_record("site", site["id"])["healthScore"] == 100


def test_code_is_trimmed(organisation, admin):
    site = organisation.create_site(code="  TWR-7 ")

    assert admin.get_record("site", site["id"])["code"] == "TWR-7"


def test_code_is_unique_ignoring_case(organisation, admin, site):
    result = admin.send("site.create", organisation.build_site(code="twr-0142"))

    assert result["error"]["message"] == "Another site already has the code twr-0142"


def test_another_organisation_may_use_the_same_code(other_organisation, site):
    result = other_organisation.admin.send(
        "site.create", other_organisation.build_site(code="TWR-0142")
    )

    assert result["statusCode"] == 200


def test_position_zero_is_refused(organisation, admin):
    result = admin.send("site.create", organisation.build_site(lat=0, lng=0))

    assert result["error"]["code"] == "invalid_position"


def test_update_keeps_omitted_fields(admin, technician, site):
    admin.apply("site.update", {"id": site["id"], "name": "Yaba"})

    record = admin.get_record("site", site["id"])
    assert (record["name"], record["technicianId"]) == ("Yaba", technician.id)


@pytest.mark.parametrize("name", [None, "", "a\x00b"])
def test_update_refuses_an_invalid_name(admin, site, name):
    assert admin.send("site.update", {"id": site["id"], "name": name})["statusCode"] == 422


def test_technician_cannot_edit_a_site(technician, site):
    assert technician.send("site.update", {"id": site["id"], "name": "X"})["statusCode"] == 403


def test_supervisor_cannot_create_a_site_in_another_region(organisation, supervisor):
    site = organisation.build_site(regionId=organisation.create_region())

    assert supervisor.send("site.create", site)["error"]["code"] == "region_not_found"


def test_other_organisation_cannot_edit_a_site(other_organisation, site):
    result = other_organisation.admin.send("site.update", {"id": site["id"], "name": "X"})

    assert result["statusCode"] == 404


def test_technician_of_another_organisation_cannot_be_assigned(other_organisation, admin, site):
    outsider = other_organisation.create_user("technician")

    result = admin.send("site.update", {"id": site["id"], "technicianId": outsider.id})

    assert result["error"]["code"] == "invalid_assignee"


def test_site_cannot_take_the_id_of_another_organisation(organisation, other_organisation, admin):
    result = admin.send("site.create", organisation.build_site(id=other_organisation.id))

    assert (result["statusCode"], result["error"]["code"]) == (409, "id_in_use")


def test_site_cannot_take_the_id_of_a_user(organisation, admin, supervisor):
    result = supervisor.send("site.create", organisation.build_site(id=admin.id))

    assert (result["statusCode"], result["error"]["code"]) == (409, "id_in_use")


def test_tank_under_10_litres_is_refused(admin, site):
    result = admin.send("site.update", {"id": site["id"], "tankCapacityL": 9.9})

    assert result["error"]["message"] == "Tank capacity l: must be 10 L or more, or 0 for no tank"
