from uuid import uuid4

import pytest

from mastline.changes.context import WriteContext
from tests.support.assets import create_asset
from tests.support.fuel import build_reading, create_fill, get_hours_ago, post_readings
from tests.support.tickets import create_ticket_with_status


def run_export(admin):
    export = admin.post("/erp/exports").json()
    assert export["status"] == "sent", export
    return export


def create_approved_fill(admin, technician, site, **fields):
    fill = create_fill(technician, site, **fields)
    admin.apply("fuelFill.approve", {"id": fill["id"]})
    return fill


def create_manual_reading(technician, site):
    reading = {"id": uuid4(), "siteId": site["id"], "gridKwh": 100}
    technician.apply("powerReading.create", reading)
    return reading


def test_each_kind_of_record_is_exported(admin, technician, site, integration_client, receiver):
    create_asset(admin, site)
    create_approved_fill(admin, technician, site)
    create_ticket_with_status(admin, site, "closed")
    create_manual_reading(technician, site)
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), batteryV=53)])

    run_export(admin)

    assert receiver.list_latest_states() == [
        ("asset", "current"),
        ("fuelFill", "current"),
        ("powerReading", "current"),
        ("powerReading", "current"),
        ("ticket", "current"),
    ]


def test_asset_has_the_documented_fields(admin, site, receiver):
    create_asset(admin, site, serial="R-1", installedOn="2021-03-25")

    run_export(admin)

    assert receiver.requests[0].records[0]["data"] == {
        "siteId": site["id"],
        "siteCode": "TWR-0142",
        "category": "active",
        "type": "Rectifier",
        "serial": "R-1",
        "make": "Eltek",
        "installedOn": "2021-03-25",
        "status": "in_service",
        "lastAuditedAt": None,
    }


def test_unapproved_fills_are_absent(admin, technician, site, receiver):
    create_fill(technician, site)
    create_fill(technician, site, levelAfterPct=30)
    rejected_fill = create_approved_fill(admin, technician, site)
    admin.apply("fuelFill.reject", {"id": rejected_fill["id"], "reason": "No delivery"})

    assert run_export(admin)["recordCount"] == 0


def test_flagged_reading_is_absent(admin, site, integration_client, receiver):
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), batteryV=99)])

    assert run_export(admin)["recordCount"] == 0


def test_flagged_reading_is_exported_once_approved(admin, site, integration_client, receiver):
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), batteryV=99)])
    run_export(admin)
    [reading] = admin.list_records("powerReading")
    admin.apply("powerReading.approve", {"id": reading["id"]})

    run_export(admin)

    assert receiver.list_accepted_ids() == [reading["id"]]


@pytest.mark.parametrize("status", ["assigned", "in_progress", "resolved", "cancelled"])
def test_ticket_that_is_not_closed_is_absent(admin, site, receiver, status):
    create_ticket_with_status(admin, site, status)

    assert run_export(admin)["recordCount"] == 0


def test_other_organisations_records_are_absent(admin, other_organisation, receiver):
    create_asset(other_organisation.admin, other_organisation.create_site())

    assert run_export(admin)["recordCount"] == 0


def test_old_fill_that_syncs_after_an_export_is_in_the_next(admin, technician, site, receiver):
    run_export(admin)
    fill = create_approved_fill(admin, technician, site, at=get_hours_ago(7 * 24))

    run_export(admin)

    assert receiver.list_accepted_ids() == [fill["id"]]


def test_sent_records_are_not_sent_again(admin, site, integration_client, receiver):
    create_asset(admin, site)
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), batteryV=53)])
    run_export(admin)

    assert run_export(admin)["recordCount"] == 0


def test_record_that_only_left_the_phones_is_not_sent_again(
    organisation, admin, technician, site, receiver, db_session
):
    fill = create_approved_fill(admin, technician, site)
    run_export(admin)
    context = WriteContext(session=db_session, org_id=organisation.id)
    context.record_removal("fuelFill", fill["id"], site["id"])
    context.commit()

    assert run_export(admin)["recordCount"] == 0


def test_moved_asset_is_sent_once_with_a_higher_version(organisation, admin, site, receiver):
    asset = create_asset(admin, site)
    run_export(admin)
    admin.apply("asset.update", {"id": asset["id"], "siteId": organisation.create_site()["id"]})

    run_export(admin)

    [[first_record], [second_record]] = [request.records for request in receiver.requests]
    assert second_record["version"] > first_record["version"]


def test_records_rejected_or_deleted_after_export_are_sent_with_that_state(
    admin, technician, site, receiver
):
    asset, fill = create_asset(admin, site), create_approved_fill(admin, technician, site)
    reading = create_manual_reading(technician, site)
    run_export(admin)
    admin.apply("asset.delete", {"id": asset["id"]})
    admin.apply("fuelFill.reject", {"id": fill["id"], "reason": "No delivery"})
    admin.apply("powerReading.reject", {"id": reading["id"], "reason": "Wrong meter"})

    run_export(admin)

    assert receiver.list_latest_states() == [
        ("asset", "deleted"),
        ("fuelFill", "rejected"),
        ("powerReading", "rejected"),
    ]


def test_record_deleted_after_a_failed_export_is_retracted(admin, site, receiver):
    asset = create_asset(admin, site)
    receiver.status_codes = [504]
    admin.post("/erp/exports")
    admin.apply("asset.delete", {"id": asset["id"]})

    run_export(admin)

    assert receiver.list_latest_states() == [("asset", "deleted")]
