from tests.imports.files import build_csv, get_counts, post_import
from tests.support.assets import create_asset, list_asset_events

HEADER = "Site,Type,Serial,Make,Installed,Status"


def import_assets(device, *lines, **fields):
    return post_import(device, "assets", build_csv(HEADER, *lines), **fields)


def test_imported_asset_reaches_the_technician(admin, technician, site):
    import_assets(admin, "twr-0142,Battery bank,B-1,Exide,25/03/2021,Faulty")

    [asset] = technician.list_records("asset")
    assert (asset["category"], asset["installedOn"], asset["status"]) == (
        "passive",
        "2021-03-25",
        "faulty",
    )


def test_status_change_enters_the_history(admin, site):
    asset = create_asset(admin, site, serial="R-1")

    import_assets(admin, "TWR-0142,Rectifier,r-1,,,Faulty")

    kinds = [event["kind"] for event in list_asset_events(admin, asset)]
    assert kinds == ["created", "status_changed"]


def test_preview_writes_nothing(admin, site):
    create_asset(admin, site, serial="R-1")
    admin.pull()

    response = import_assets(
        admin, "TWR-0142,Rectifier,R-1,,,Faulty", "TWR-0142,Tower,,,,", dryRun="true"
    )

    assert (get_counts(response), admin.pull()) == ((1, 1, 0, 0), [])


def test_second_import_matches_look_alikes_without_serials(admin, site):
    lines = [f"TWR-0142,Antenna,,Kathrein,202{index}-01-01," for index in range(5)]
    import_assets(admin, *lines)

    response = import_assets(admin, *lines)

    assert (get_counts(response), len(admin.list_records("asset"))) == ((0, 0, 5, 0), 5)


def test_look_alikes_in_different_batches_are_all_created(admin, site):
    assert get_counts(import_assets(admin, *["TWR-0142,Antenna,,,,"] * 2_001)) == (2_001, 0, 0, 0)


def test_file_without_serial_and_make_columns_updates_the_stored_asset(admin, site):
    import_assets(admin, "TWR-0142,Radio,R-1,Nokia,,")

    post_import(admin, "assets", build_csv("Site,Type,Status", "TWR-0142,Radio,Faulty"))

    [asset] = admin.list_records("asset")
    assert (asset["serial"], asset["make"], asset["status"]) == ("R-1", "Nokia", "faulty")


def test_change_that_fits_several_serials_is_refused(admin, site):
    import_assets(admin, "TWR-0142,Radio,R-1,,,", "TWR-0142,Radio,R-2,,,")
    content = build_csv("Site,Type,Status", "TWR-0142,Radio,In service", "TWR-0142,Radio,Faulty")

    assert get_counts(post_import(admin, "assets", content)) == (0, 0, 1, 1)


def test_blank_serial_cell_does_not_match_an_asset_with_a_serial(admin, site):
    import_assets(admin, "TWR-0142,Radio,R-1,Nokia,,")

    assert get_counts(import_assets(admin, "TWR-0142,Radio,,Nokia,,")) == (1, 0, 0, 0)


def test_repeated_serial_at_one_site_is_refused(admin, site):
    response = import_assets(admin, "TWR-0142,Radio,R-1,,,", "TWR-0142,Radio,r-1,,,")

    assert response.json()["errors"] == [
        {"rowNumber": 3, "message": "Serial “r-1” at TWR-0142 is already on row 2."}
    ]


def test_serial_installed_at_another_site_warns(organisation, admin, site):
    create_asset(admin, organisation.create_site(code="TWR-9"), serial="R-1", make="Eltek")

    response = import_assets(admin, "TWR-0142,Rectifier,R-1,ELTEK,,")

    assert response.json()["warnings"] == [
        {"rowNumber": 2, "message": "Serial “R-1” of the same make is also at TWR-9."}
    ]


def test_site_outside_the_scope_is_refused(organisation, supervisor):
    organisation.create_site(code="FAR-1", regionId=organisation.create_region())

    assert get_counts(import_assets(supervisor, "FAR-1,Radio,R-1,,,")) == (0, 0, 0, 1)


def test_unknown_type_without_a_category_is_refused(admin, site):
    [error] = import_assets(admin, "TWR-0142,Widget,,,,").json()["errors"]

    assert error["message"].startswith("Category is missing.")


def test_default_category_fills_an_unknown_type(admin, site):
    import_assets(admin, "TWR-0142,Widget,,,,", defaultCategory="passive")

    assert admin.list_records("asset")[0]["category"] == "passive"


def test_ambiguous_date_is_refused_with_its_cause(admin, site):
    [error] = import_assets(admin, "TWR-0142,Radio,,,01/02/2024,").json()["errors"]

    assert "could mean 2 January 2024 or 1 February 2024" in error["message"]


def test_date_order_option_settles_an_ambiguous_date(admin, site):
    import_assets(admin, "TWR-0142,Radio,,,01/02/2024,", dateOrder="day_first")

    assert admin.list_records("asset")[0]["installedOn"] == "2024-02-01"
