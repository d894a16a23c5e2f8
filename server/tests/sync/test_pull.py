from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

import pytest
from sqlmodel import update

from mastline.changes.context import WriteContext
from mastline.models.changes import ChangeCounter
from mastline.models.sites import Site


def list_site_codes(device):
    return sorted(site["code"] for site in device.list_records("site"))


def test_pull_with_nothing_new_is_empty(admin, site):
    admin.pull()

    assert admin.pull() == []


def test_write_that_began_first_and_committed_last_is_delivered(
    organisation, admin, site, db_session
):
    slow_write = WriteContext(session=db_session, org_id=organisation.id)
    db_session.get_one(Site, UUID(site["id"])).name = "Renamed"
    slow_write.record_change("site", UUID(site["id"]), UUID(site["id"]))
    db_session.flush()
    organisation.create_site()
    admin.pull()

    slow_write.commit()

    assert admin.get_record("site", site["id"])["name"] == "Renamed"


def test_two_concurrent_writers_lose_no_change(organisation, admin, supervisor):
    reader = organisation.sign_in(admin.user)

    def create_sites(device):
        for _ in range(25):
            device.apply("site.create", organisation.build_site())

    with ThreadPoolExecutor(2) as executor:
        writers = [executor.submit(create_sites, device) for device in (admin, supervisor)]
        while not all(writer.done() for writer in writers):
            reader.pull()

    assert len(reader.list_records("site")) == 50


def test_granted_site_brings_its_existing_records(organisation, admin, technician):
    site = organisation.create_site(code="TWR-0001")
    technician.pull()

    admin.apply("site.update", {"id": site["id"], "technicianId": technician.id})

    assert list_site_codes(technician) == ["TWR-0001"]


def test_revoked_site_is_sent_as_a_removal(admin, technician, site):
    technician.pull()

    admin.apply("site.update", {"id": site["id"], "technicianId": None})

    assert technician.pull() == [{"entity": "site", "id": site["id"], "record": None}]


def test_new_download_has_no_removals(admin, technician, site):
    admin.apply("site.update", {"id": site["id"], "technicianId": None})

    assert [change for change in technician.pull() if change["record"] is None] == []


def test_site_moved_to_another_region_leaves_its_supervisor(organisation, admin, supervisor, site):
    supervisor.pull()

    admin.apply("site.update", {"id": site["id"], "regionId": organisation.create_region()})

    assert list_site_codes(supervisor) == []


def test_pages_of_one_grant_deliver_every_record(organisation, monkeypatch):
    monkeypatch.setattr("mastline.sync.pull.PAGE_SIZE", 2)
    for index in range(5):
        organisation.create_site(code=f"S{index}")

    supervisor = organisation.create_user("supervisor")

    assert list_site_codes(supervisor) == ["S0", "S1", "S2", "S3", "S4"]


def test_other_organisation_receives_nothing(other_organisation, site):
    changes = other_organisation.admin.pull()

    assert sorted(change["entity"] for change in changes) == ["organisation", "region", "user"]


@pytest.mark.parametrize("cursor", ["garbage", "a.b.c.d.e", "\x00"])
def test_unreadable_cursor_requires_a_reset(admin, cursor):
    admin.cursor = cursor

    assert admin.pull_page()["resetRequired"] is True


@pytest.mark.parametrize(
    "counter_values", [{"epoch": uuid4()}, {"sequence": 1}], ids=["epoch", "sequence"]
)
def test_cursor_from_before_a_restore_requires_a_reset(admin, site, db_session, counter_values):
    admin.pull()
    db_session.exec(update(ChangeCounter).values(counter_values))
    db_session.commit()

    assert admin.pull_page()["resetRequired"] is True
