from uuid import uuid4

import pytest


@pytest.fixture
def reading_id(supervisor, technician, site):
    """A reading that the technician's replica already holds."""
    reading = {"id": uuid4(), "siteId": site["id"], "gridKwh": 12}
    technician.apply("powerReading.create", reading)
    technician.pull()
    return reading["id"]


def test_rename_reaches_replicated_readings(supervisor, technician, site, reading_id):
    supervisor.apply("site.update", {"id": site["id"], "name": "Mill Road"})

    assert technician.get_record("powerReading", reading_id)["siteName"] == "Mill Road"


def test_rename_by_import_reaches_replicated_readings(admin, technician, reading_id):
    content = b"code,name,region,lat,lng\nTWR-0142,Mill Road,Main region,6.6018,3.3515\n"

    admin.post("/imports/sites", data={"dryRun": "false"}, files={"file": ("sites.csv", content)})

    assert technician.get_record("powerReading", reading_id)["siteName"] == "Mill Road"


@pytest.mark.usefixtures("reading_id")
def test_other_site_edit_resends_only_the_site(supervisor, technician, site):
    supervisor.apply("site.update", {"id": site["id"], "tankCapacityL": 500})

    assert [change["entity"] for change in technician.pull()] == ["site"]
