from datetime import UTC, datetime, timedelta

import pytest

from mastline.sync.jobs import age_out_records
from tests.support.assets import build_asset, create_asset, list_asset_events


@pytest.fixture
def asset(supervisor, site):
    return create_asset(supervisor, site)


def toggle_status(device, asset, change_count):
    for index in range(change_count):
        status = "in_service" if index % 2 else "faulty"
        device.apply("asset.update", {"id": asset["id"], "status": status})


def test_created_asset_reaches_the_sites_technician(supervisor, technician, site):
    asset = create_asset(supervisor, site, installedOn="2024-05-01")

    assert technician.get_record("asset", asset["id"]) == {
        **asset,
        "status": "in_service",
        "lastAuditedAt": None,
    }


def test_technician_can_add_an_asset_at_their_site(supervisor, technician, site):
    asset = create_asset(technician, site)

    [event] = list_asset_events(supervisor, asset)
    assert (event["kind"], event["userId"]) == ("created", technician.id)


def test_technician_cannot_add_an_asset_at_another_site(organisation, technician):
    assert (
        technician.send("asset.create", build_asset(organisation.create_site()))["statusCode"]
        == 404
    )


def test_asset_added_offline_at_a_deleted_site_is_accepted_but_not_replicated(
    supervisor, technician, site
):
    supervisor.apply("site.delete", {"id": site["id"]})

    create_asset(technician, site)

    assert supervisor.list_records("asset") == []


def test_used_asset_id_is_refused(supervisor, asset):
    assert supervisor.send("asset.create", asset)["statusCode"] == 409


def test_update_changes_only_the_fields_sent(supervisor, asset):
    supervisor.apply("asset.update", {"id": asset["id"], "make": "Vertiv"})

    record = supervisor.get_record("asset", asset["id"])
    assert (record["make"], record["serial"]) == ("Vertiv", asset["serial"])


def test_technician_can_report_an_asset_faulty(supervisor, technician, asset):
    technician.apply("asset.update", {"id": asset["id"], "status": "faulty"})

    event = list_asset_events(supervisor, asset)[-1]
    assert (event["kind"], event["statusTo"]) == ("status_changed", "faulty")
    assert supervisor.get_record("asset", asset["id"])["status"] == "faulty"


@pytest.mark.parametrize(
    ("verb", "fields"),
    [("delete", {}), ("update", {"status": "removed"}), ("update", {"serial": "X"})],
)
def test_technician_cannot_delete_remove_or_edit_an_asset(technician, asset, verb, fields):
    assert technician.send(f"asset.{verb}", {"id": asset["id"], **fields})["statusCode"] == 403


def test_unchanged_status_adds_no_history(supervisor, asset):
    supervisor.apply("asset.update", {"id": asset["id"], "status": "in_service"})

    assert [event["kind"] for event in list_asset_events(supervisor, asset)] == ["created"]


def test_latest_status_change_by_time_wins(supervisor, technician, asset):
    toggle_status(supervisor, asset, change_count=2)

    technician.apply(
        "asset.update",
        {"id": asset["id"], "status": "faulty"},
        occurredAt=datetime.now(UTC) - timedelta(hours=1),
    )

    assert supervisor.get_record("asset", asset["id"])["status"] == "in_service"


@pytest.mark.parametrize("verb", ["update", "delete"])
def test_asset_of_another_organisation_is_not_found(other_organisation, asset, verb):
    result = other_organisation.admin.send(f"asset.{verb}", {"id": asset["id"]})

    assert result["error"]["code"] == "asset_not_found"


def test_moved_asset_and_its_history_leave_the_old_site(
    organisation, supervisor, technician, asset
):
    technician.pull()

    supervisor.apply(
        "asset.update", {"id": asset["id"], "siteId": organisation.create_site()["id"]}
    )

    assert technician.list_records("asset") + technician.list_records("assetEvent") == []


def test_history_follows_a_moved_asset(organisation, supervisor, asset):
    colleague = organisation.create_user("technician")
    destination = organisation.create_site(code="TWR-0203", technicianId=colleague.id)

    supervisor.apply("asset.update", {"id": asset["id"], "siteId": destination["id"]})

    events = list_asset_events(colleague, asset)
    assert [(event["kind"], event["fromSiteCode"], event["eventSiteCode"]) for event in events] == [
        ("created", None, "TWR-0142"),
        ("moved", "TWR-0142", "TWR-0203"),
    ]
    assert {event["siteId"] for event in events} == {destination["id"]}


def test_supervisor_of_both_sites_keeps_a_moved_asset(organisation, supervisor, asset):
    destination = organisation.create_site()
    supervisor.pull()

    supervisor.apply("asset.update", {"id": asset["id"], "siteId": destination["id"]})

    assert supervisor.get_record("asset", asset["id"])["siteId"] == destination["id"]


def test_asset_cannot_move_out_of_the_supervisors_regions(organisation, supervisor, asset):
    destination = organisation.create_site(regionId=organisation.create_region())

    result = supervisor.send("asset.update", {"id": asset["id"], "siteId": destination["id"]})

    assert result["error"]["code"] == "site_not_found"


def test_asset_cannot_move_to_a_deleted_site(organisation, supervisor, asset):
    destination = organisation.create_site()
    supervisor.apply("site.delete", {"id": destination["id"]})

    result = supervisor.send("asset.update", {"id": asset["id"], "siteId": destination["id"]})

    assert result["error"]["code"] == "site_archived"


@pytest.mark.parametrize(("entity", "id_field"), [("asset", "id"), ("site", "siteId")])
def test_deletion_removes_the_asset_and_its_history_from_replicas(
    supervisor, asset, entity, id_field
):
    supervisor.pull()

    supervisor.apply(f"{entity}.delete", {"id": asset[id_field]})

    assert supervisor.list_records("asset") + supervisor.list_records("assetEvent") == []


def test_replica_keeps_the_newest_ten_events(supervisor, asset, db_session):
    toggle_status(supervisor, asset, change_count=10)

    age_out_records(db_session, datetime.now(UTC))

    assert [event["kind"] for event in list_asset_events(supervisor, asset)] == [
        "status_changed"
    ] * 10


def test_history_continues_after_the_last_event_of_a_page(supervisor, asset):
    toggle_status(supervisor, asset, change_count=50)
    path = f"/assets/{asset['id']}/events"
    first_page = supervisor.get(path).json()

    second_page = supervisor.get(path, params={"beforeId": first_page["events"][-1]["id"]}).json()

    assert [event["kind"] for event in second_page["events"]] == ["created"]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_history_of_an_asset_out_of_scope_is_not_found(organisation, supervisor, technician):
    asset = create_asset(supervisor, organisation.create_site())

    assert technician.get(f"/assets/{asset['id']}/events").status_code == 404
