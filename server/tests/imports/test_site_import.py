import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.imports.files import build_csv, build_workbook, get_counts, post_import, save_workbook

TWO_SITES = build_csv(
    "Site code,Name,Lat,Lng,Tank", "TWR-1,Ikeja,6.6018,3.3515,1000", "TWR-2,,6.5095,3.3711,"
)


def list_sites(device, *field_names):
    return sorted(tuple(site[name] for name in field_names) for site in device.list_records("site"))


def test_imported_sites_reach_a_supervisor_with_defaults_filled(admin, supervisor):
    post_import(admin, "sites", TWO_SITES, defaultTankCapacityL="500")

    assert list_sites(supervisor, "code", "name", "lat", "tankCapacityL", "healthScore") == [
        ("TWR-1", "Ikeja", 6.6018, 1000, 100),
        ("TWR-2", "TWR-2", 6.5095, 500, 100),
    ]


def test_preview_lists_rows_by_number(admin, site):
    content = build_csv(
        "code,name,lat,lng", "twr-0142,Renamed,6.6018,3.3515", "A1,,6.5,3.25", "A2,,0,0"
    )

    result = post_import(admin, "sites", content, dryRun="true").json()

    assert (result["updated"], result["created"], result["errors"]) == (
        [{"rowNumber": 2, "description": "TWR-0142: name"}],
        [{"rowNumber": 3, "description": "A1 at 6.50000, 3.25000"}],
        [{"rowNumber": 4, "message": "Enter the site's position; 0, 0 is not a site."}],
    )


def test_preview_writes_nothing(admin, site):
    admin.pull()

    post_import(admin, "sites", build_csv("code,lat,lng", "TWR-0142,7,4", "A1,6,3"), dryRun="true")

    assert (admin.pull(), list_sites(admin, "code", "lat")) == ([], [("TWR-0142", 6.6018)])


def test_second_import_changes_nothing(admin):
    post_import(admin, "sites", TWO_SITES)
    admin.pull()

    response = post_import(admin, "sites", TWO_SITES)

    assert (get_counts(response), admin.pull()) == ((0, 0, 2, 0), [])


def test_blank_cells_and_defaults_leave_stored_values_alone(admin, site):
    content = build_csv("code,name,lat,lng,tank", "TWR-0142,,7.5,3.3515,")

    post_import(admin, "sites", content, defaultTankCapacityL="500")

    assert list_sites(admin, "name", "lat", "tankCapacityL") == [("Ikeja North", 7.5, 1000)]


def test_workbook_is_imported_with_a_column_mapping(admin):
    content = save_workbook(build_workbook(Masts=[["Mast", "Where"], ["A1", "6.5, 3.25"]]))
    column_mapping = json.dumps({"code": "Mast", "lat": "Where", "lng": "Where"})

    post_import(admin, "sites", content, columnMapping=column_mapping)

    assert list_sites(admin, "code", "lat", "lng") == [("A1", 6.5, 3.25)]


def test_technician_column_grants_access(admin, technician):
    content = build_csv("code,lat,lng,technician", f"A1,6,3,{technician.user.email.upper()}")

    post_import(admin, "sites", content)

    assert list_sites(technician, "code") == [("A1",)]


def test_technician_is_matched_by_name(admin, technician):
    content = build_csv("code,lat,lng,technician", f"A1,6,3,{technician.user.name.upper()}")

    post_import(admin, "sites", content)

    assert list_sites(technician, "code") == [("A1",)]


def test_unread_sheet_with_the_same_columns_gives_a_warning(admin):
    header = ["code", "lat", "lng"]
    workbook = build_workbook(
        North=[header, ["N1", 9, 7]], South=[header, ["S1", 5, 7]], Notes=[["Author", "Ada"]]
    )

    [warning] = post_import(admin, "sites", save_workbook(workbook)).json()["warnings"]

    assert warning["message"].startswith("Sheet “South” has similar columns but was not read.")


def test_region_change_removes_the_site_from_its_former_supervisor(organisation, supervisor, site):
    organisation.create_region("North")
    supervisor.pull()

    post_import(organisation.admin, "sites", build_csv("code,lat,lng,region", "TWR-0142,6,3,NORTH"))

    assert supervisor.list_records("site") == []


def test_default_region_is_required_when_there_are_several(organisation, admin):
    organisation.create_region("North")

    errors = post_import(admin, "sites", TWO_SITES).json()["errors"]

    assert errors[0]["message"] == "Region is missing. Choose a default region."


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("a1,6,3,,,", "Site code “a1” is already on row 2."),
        ("A2,6,3,North,,", "Region “North” is not one of your regions."),
        ("A2,6,3,,-5,", "Tank capacity should be greater than or equal to 0."),
        ("A2,6,3,,1e999,", "Tank capacity should be a finite number."),
        ("A2,6,3,,,nobody@example.com", "No active technician has the name or email"),
        (f"{'A' * 65},6,3,,,", "Code should have at most 64 characters."),
        ("FAR-1,6,3,,,", "Site code “FAR-1” is in use outside your regions."),
    ],
)
def test_refused_row_leaves_the_others_imported(organisation, supervisor, line, expected_message):
    organisation.create_site(code="FAR-1", regionId=organisation.create_region("North"))
    content = build_csv("code,lat,lng,region,tank,technician", "A1,6,3,,,", line)

    response = post_import(supervisor, "sites", content)

    assert get_counts(response) == (1, 0, 0, 1)
    assert response.json()["errors"][0]["message"].startswith(expected_message)


def test_same_code_in_another_organisation_is_a_new_site(other_organisation, site):
    content = build_csv("code,lat,lng", "TWR-0142,7,4")

    assert get_counts(post_import(other_organisation.admin, "sites", content)) == (1, 0, 0, 0)


def test_default_region_of_another_organisation_is_refused(admin, other_organisation):
    region_id = str(other_organisation.region_id)

    assert post_import(admin, "sites", TWO_SITES, defaultRegionId=region_id).status_code == 404


@pytest.mark.parametrize("kind", ["sites", "assets"])
def test_technician_cannot_import(technician, kind):
    assert post_import(technician, kind, TWO_SITES).status_code == 403


def test_file_without_coordinates_is_refused(admin):
    response = post_import(admin, "sites", build_csv("Property,Rent,,", "Hill,200,,x"))

    assert response.status_code == 422
    assert response.json()["message"].startswith("Coordinates are missing.")


@pytest.mark.parametrize("column_mapping", ["{", "[]", '{"code": 1}', '{"code": "\\u0000"}'])
def test_malformed_column_mapping_is_refused(admin, column_mapping):
    assert post_import(admin, "sites", TWO_SITES, columnMapping=column_mapping).status_code == 422


def test_file_of_several_batches_submitted_twice_at_once_is_created_once(admin):
    content = build_csv("code,lat,lng", *(f"S{index},6.5,3.25" for index in range(2_100)))

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_import(admin, "sites", content), range(2)))

    assert sum(response.json()["createdCount"] for response in responses) == 2_100
