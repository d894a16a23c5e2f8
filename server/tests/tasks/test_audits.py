from uuid import uuid4

import pytest

from tests.support.assets import create_asset, list_asset_events
from tests.support.tasks import complete_task, create_task, submit_task

AUDIT_TIME = "2027-02-20T08:00:00Z"


@pytest.fixture
def audit_task(supervisor, site):
    return create_task(supervisor, site, type="audit")


@pytest.fixture
def asset(supervisor, site):
    return create_asset(supervisor, site, serial="RX-100")


def complete_audit(device, task, results, occurred_at=AUDIT_TIME, **readings):
    """`results` is a list of `(asset, result)`. Return the submission's id."""
    checks = [{"assetId": asset["id"], "result": result} for asset, result in results]
    audit = {"fuelLevelPct": 60, "hourMeter": 1200, "assets": checks, **readings}
    return complete_task(device, task, audit=audit, occurredAt=occurred_at)


@pytest.mark.parametrize(
    ("result", "last_audited_at", "status"),
    [
        ("verified", AUDIT_TIME, "in_service"),
        ("faulty", AUDIT_TIME, "faulty"),
        ("missing", None, "in_service"),
    ],
)
def test_audit_stamps_assets_seen_and_updates_faulty_ones(
    technician, audit_task, asset, result, last_audited_at, status
):
    complete_audit(technician, audit_task, [(asset, result)])

    record = technician.get_record("asset", asset["id"])
    assert (record["lastAuditedAt"], record["status"]) == (last_audited_at, status)


def test_audit_enters_the_assets_history(technician, audit_task, asset):
    complete_audit(technician, audit_task, [(asset, "verified")])

    [event] = [
        event for event in list_asset_events(technician, asset) if event["kind"] == "audited"
    ]
    assert (event["auditResult"], event["taskId"], event["userId"]) == (
        "verified",
        audit_task["id"],
        technician.id,
    )


def test_missing_assets_raise_one_ticket(supervisor, technician, site, audit_task, asset):
    battery = create_asset(supervisor, site, type="Battery bank", make="", serial="")

    submission_id = complete_audit(
        technician, audit_task, [(asset, "missing"), (battery, "missing")]
    )

    [ticket] = supervisor.list_records("ticket")
    assert ticket["title"] == "2 assets missing at audit"
    assert ticket["description"].splitlines()[1:] == [
        "• Rectifier, Eltek, serial RX-100",
        "• Battery bank",
    ]
    audit = supervisor.get_record("taskSubmission", submission_id)["audit"]
    assert audit["missingAssetTicketId"] == ticket["id"]


def test_ticket_for_one_missing_asset_links_it(supervisor, technician, audit_task, asset):
    complete_audit(technician, audit_task, [(asset, "missing")])

    assert [ticket["assetId"] for ticket in supervisor.list_records("ticket")] == [asset["id"]]


def test_second_submission_repeats_neither_ticket_nor_fuel_audit(
    supervisor, technician, audit_task, asset
):
    complete_audit(technician, audit_task, [(asset, "missing")])

    complete_audit(supervisor, audit_task, [(asset, "missing")])

    assert (len(supervisor.list_records("ticket")), len(supervisor.list_records("fuelAudit"))) == (
        1,
        1,
    )


@pytest.mark.parametrize("verb", ["update", "delete"], ids=["moved", "deleted"])
def test_asset_that_left_meanwhile_keeps_its_result_and_raises_no_ticket(
    organisation, supervisor, technician, audit_task, asset, verb
):
    supervisor.apply(
        f"asset.{verb}", {"id": asset["id"], "siteId": organisation.create_site()["id"]}
    )

    submission_id = complete_audit(technician, audit_task, [(asset, "missing")])

    [result] = supervisor.get_record("taskSubmission", submission_id)["audit"]["assets"]
    assert (result["serial"], result["result"]) == ("RX-100", "missing")
    assert supervisor.list_records("ticket") == []


def test_asset_that_was_never_at_the_site_is_dropped(
    organisation, supervisor, technician, audit_task
):
    foreign_asset = create_asset(supervisor, organisation.create_site())

    submission_id = complete_audit(
        technician, audit_task, [(foreign_asset, "faulty"), ({"id": uuid4()}, "verified")]
    )

    assert supervisor.get_record("taskSubmission", submission_id)["audit"]["assets"] == []
    assert supervisor.get_record("asset", foreign_asset["id"])["status"] == "in_service"


def test_late_audit_does_not_undo_a_later_status_change(supervisor, technician, audit_task, asset):
    supervisor.apply("asset.update", {"id": asset["id"], "status": "removed"})

    complete_audit(technician, audit_task, [(asset, "faulty")])

    assert supervisor.get_record("asset", asset["id"])["status"] == "removed"


def test_late_audit_does_not_move_the_audit_date_backwards(
    supervisor, technician, site, audit_task, asset
):
    complete_audit(supervisor, create_task(supervisor, site, type="audit"), [(asset, "verified")])

    complete_audit(technician, audit_task, [(asset, "verified")], "2027-02-10T08:00:00Z")

    assert supervisor.get_record("asset", asset["id"])["lastAuditedAt"] == AUDIT_TIME


def test_audit_points_out_a_serial_registered_at_another_site(
    organisation, supervisor, technician, audit_task, asset
):
    create_asset(supervisor, organisation.create_site(code="TWR-0203"), serial="rx-100")

    submission_id = complete_audit(technician, audit_task, [(asset, "verified")])

    [result] = technician.get_record("taskSubmission", submission_id)["audit"]["assets"]
    assert result["duplicateSiteCode"] == "TWR-0203"


def test_audit_records_the_tank_level_and_hour_meter(supervisor, technician, audit_task):
    complete_audit(technician, audit_task, [], fuelLevelPct=0)

    [record] = supervisor.list_records("fuelAudit")
    assert (record["taskId"], record["fuelLevelPct"], record["hourMeter"]) == (
        audit_task["id"],
        0,
        1200,
    )


def test_site_without_a_tank_needs_no_readings(organisation, supervisor):
    task = create_task(supervisor, organisation.create_site(tankCapacityL=0), type="audit")

    complete_audit(supervisor, task, [], fuelLevelPct=None, hourMeter=None)

    assert supervisor.get_record("scheduledTask", task["id"])["status"] == "done"
    assert supervisor.list_records("fuelAudit") == []


@pytest.mark.parametrize(
    ("audit", "code"),
    [
        (None, "audit_required"),
        ({"hourMeter": 1, "assets": []}, "fuel_level_required"),
        ({"fuelLevelPct": 1, "assets": []}, "hour_meter_required"),
        ({"fuelLevelPct": 101, "hourMeter": 1, "assets": []}, "invalid_input"),
        (
            {
                "fuelLevelPct": 1,
                "hourMeter": 1,
                "assets": [{"assetId": uuid4(), "result": "missing"}] * 2,
            },
            "invalid_input",
        ),
    ],
)
def test_incomplete_audit_is_refused(technician, audit_task, audit, code):
    assert submit_task(technician, audit_task, audit=audit)["error"]["code"] == code


def test_maintenance_task_refuses_audit_data(supervisor, technician, site):
    result = submit_task(technician, create_task(supervisor, site), audit={"assets": []})

    assert result["error"]["code"] == "not_an_audit"
