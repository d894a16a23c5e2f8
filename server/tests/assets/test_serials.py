import pytest

from tests.support.assets import create_asset, list_asset_events


@pytest.fixture
def other_site(organisation):
    return organisation.create_site(code="TWR-0203")


def list_matching_site_codes(device, serial):
    response = device.get("/assets/serial-matches", params={"serial": serial})
    return [match["siteCode"] for match in response.json()]


def test_technician_finds_a_serial_at_a_site_out_of_scope(supervisor, technician, other_site):
    create_asset(supervisor, other_site, serial="RX-100")

    assert list_matching_site_codes(technician, " rx-100 ") == ["TWR-0203"]


def test_serial_of_another_organisation_does_not_match(technician, other_organisation):
    create_asset(other_organisation.admin, other_organisation.create_site(), serial="RX-100")

    assert list_matching_site_codes(technician, "RX-100") == []


@pytest.mark.parametrize("verb", ["update", "delete"], ids=["removed", "deleted"])
def test_serial_that_is_no_longer_installed_does_not_match(supervisor, other_site, verb):
    asset = create_asset(supervisor, other_site, serial="RX-100")

    supervisor.apply(f"asset.{verb}", {"id": asset["id"], "status": "removed"})

    assert list_matching_site_codes(supervisor, "RX-100") == []


@pytest.mark.parametrize("serial", ["", " ", "a\x00b"])
def test_invalid_serial_is_refused(technician, serial):
    assert technician.get("/assets/serial-matches", params={"serial": serial}).status_code == 422


@pytest.mark.parametrize(("serial", "expected_site_code"), [("RX-100", "TWR-0203"), ("", None)])
def test_duplicate_serial_is_accepted_and_pointed_out_unless_blank(
    supervisor, technician, site, other_site, serial, expected_site_code
):
    create_asset(supervisor, other_site, serial=serial)

    asset = create_asset(technician, site, serial=serial)

    assert list_asset_events(technician, asset)[0]["duplicateSiteCode"] == expected_site_code
