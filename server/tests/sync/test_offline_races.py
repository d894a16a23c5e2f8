"""Field work done offline is kept when a supervisor has changed something in the meantime."""

from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from mastline.core.clock import get_now
from tests.support.assets import create_asset
from tests.support.photos import upload_photo
from tests.support.tasks import VALID_ANSWERS, complete_task, create_task
from tests.support.tickets import (
    apply_transition,
    build_ticket,
    create_ticket,
    get_past_time,
    get_ticket,
    list_updates,
    send_transition,
)


def revoke_access(supervisor, site):
    supervisor.apply("site.update", {"id": site["id"], "technicianId": None})


def build_alarm(site):
    return {"id": str(uuid4()), "siteId": site["id"], "code": "DG_FAIL", "severity": "major"}


def submit_with_prediction(device, task):
    """Return the occurrence that the device predicted."""
    successor = {"id": str(uuid4()), "dueOn": task["dueOn"]}
    payload = {"id": task["id"], "answers": VALID_ANSWERS, "successor": successor}
    device.apply("scheduledTask.submit", payload)
    return successor


@pytest.fixture
def cancelled_task(supervisor, site):
    task = create_task(supervisor, site, repeatDays=1)
    supervisor.apply("scheduledTask.cancel", {"id": task["id"]})
    return task


@pytest.fixture
def deleted_ticket(supervisor, site):
    ticket = create_ticket(supervisor, site)
    supervisor.apply("ticket.delete", {"id": ticket["id"]})
    return ticket


def test_ticket_is_accepted_after_a_reassignment(supervisor, technician, site):
    revoke_access(supervisor, site)

    ticket = create_ticket(technician, site)

    assert get_ticket(supervisor, ticket)["status"] == "open"


def test_ticket_is_refused_after_the_retention_period(organisation, supervisor, technician, site):
    revoke_access(supervisor, site)

    with time_machine.travel(get_now() + timedelta(days=31)):
        result = organisation.sign_in(technician.user).send("ticket.create", build_ticket(site))

    assert result["error"]["code"] == "site_not_found"


def test_taking_a_late_ticket_does_not_restore_access(supervisor, technician, site):
    revoke_access(supervisor, site)

    ticket = create_ticket(technician, site, assigneeId=technician.id)
    apply_transition(technician, ticket, "start", base=ticket["id"])

    assert get_ticket(supervisor, ticket)["assigneeId"] is None
    assert technician.list_records("site") == []


def test_alarm_is_accepted_after_a_reassignment(supervisor, technician, site):
    revoke_access(supervisor, site)

    technician.apply("alarm.create", build_alarm(site))

    assert [alarm["code"] for alarm in supervisor.list_records("alarm")] == ["DG_FAIL"]


def test_alarm_at_a_deleted_site_is_refused_with_that_reason(supervisor, technician, site):
    supervisor.apply("site.delete", {"id": site["id"]})

    result = technician.send("alarm.create", build_alarm(site))

    assert result["error"]["message"] == "This site has been deleted"


def test_asset_status_is_accepted_after_a_reassignment(supervisor, technician, site):
    asset = create_asset(supervisor, site)
    revoke_access(supervisor, site)

    technician.apply("asset.update", {"id": asset["id"], "status": "faulty"})

    assert supervisor.get_record("asset", asset["id"])["status"] == "faulty"


def test_reading_may_name_an_asset_that_has_moved(organisation, supervisor, technician, site):
    asset = create_asset(supervisor, site)
    supervisor.apply(
        "asset.update", {"id": asset["id"], "siteId": organisation.create_site()["id"]}
    )
    reading = {"id": uuid4(), "siteId": site["id"], "assetId": asset["id"], "gridKwh": 12}

    assert technician.send("powerReading.create", reading)["statusCode"] == 200


def test_two_readings_with_the_same_time_are_both_kept(supervisor, technician, site):
    at = get_past_time(hours=1)

    for device, grid_kwh in [(technician, 12), (supervisor, 13)]:
        reading = {"id": uuid4(), "siteId": site["id"], "gridKwh": grid_kwh}
        device.apply("powerReading.create", reading, occurredAt=at)

    assert sorted(row["gridKwh"] for row in supervisor.list_records("powerReading")) == [12, 13]


def test_comment_restores_a_deleted_ticket(supervisor, technician, deleted_ticket):
    technician.apply("ticket.comment", {"id": deleted_ticket["id"], "text": "Belt is torn"})

    assert get_ticket(supervisor, deleted_ticket)["number"] == 1
    assert [row["kind"] for row in list_updates(supervisor, deleted_ticket)] == [
        "created",
        "commented",
    ]


def test_ticket_of_a_deleted_site_is_restored_as_cancelled(
    supervisor, technician, site, deleted_ticket
):
    supervisor.apply("site.delete", {"id": site["id"]})

    technician.apply("ticket.comment", {"id": deleted_ticket["id"], "text": "Belt is torn"})

    assert get_ticket(supervisor, deleted_ticket)["status"] == "cancelled"


def test_resolve_is_accepted_when_an_older_reassignment_arrives_first(
    organisation, supervisor, technician, site
):
    colleague, third_technician = (organisation.create_user("technician") for _ in range(2))
    ticket = create_ticket(supervisor, site, get_past_time(hours=5), assigneeId=technician.id)
    base = ticket["id"]
    start_id = apply_transition(technician, ticket, "start", base=base, at=get_past_time(hours=1))
    for hours, assignee in [(4, colleague), (3, third_technician)]:
        at = get_past_time(hours=hours)
        apply_transition(supervisor, ticket, "assign", base=base, at=at, assigneeId=assignee.id)

    assert send_transition(colleague, ticket, "resolve", base=start_id)["statusCode"] == 200


def test_photo_restores_a_deleted_ticket(supervisor, technician, deleted_ticket):
    response = upload_photo(technician, "ticket", deleted_ticket["id"])

    assert response.status_code == 200
    assert get_ticket(supervisor, deleted_ticket)["status"] == "open"


def test_user_out_of_scope_cannot_restore_a_ticket(organisation, supervisor, deleted_ticket):
    outsider = organisation.create_user("technician")

    result = outsider.send("ticket.comment", {"id": deleted_ticket["id"], "text": "Hello"})

    assert result["statusCode"] == 404
    assert get_ticket(supervisor, deleted_ticket) is None


def test_submission_of_a_predicted_occurrence_is_kept(supervisor, technician, cancelled_task):
    successor = submit_with_prediction(technician, cancelled_task)

    submission_id = complete_task(technician, successor)

    assert supervisor.get_record("taskSubmission", submission_id)["taskId"] == successor["id"]
    assert supervisor.get_record("scheduledTask", successor["id"])["status"] == "cancelled"


def test_photo_of_a_predicted_occurrence_may_arrive_first(technician, cancelled_task):
    successor = submit_with_prediction(technician, cancelled_task)

    assert upload_photo(technician, "task", successor["id"]).status_code == 200


def test_prediction_without_work_creates_no_task(supervisor, technician, cancelled_task):
    successor = submit_with_prediction(technician, cancelled_task)

    assert supervisor.get_record("scheduledTask", successor["id"]) is None


def test_prediction_does_not_admit_work_on_a_colleagues_task(
    supervisor, technician, site, cancelled_task
):
    other_task = create_task(supervisor, site, assigneeId=None)
    successor = {"id": other_task["id"], "dueOn": other_task["dueOn"]}
    payload = {"id": cancelled_task["id"], "answers": VALID_ANSWERS, "successor": successor}
    technician.apply("scheduledTask.submit", payload)

    result = technician.send("scheduledTask.start", {"id": other_task["id"]})

    assert result["error"]["code"] == "not_assignee"


def test_former_assignee_may_do_the_successor_of_a_task_that_a_colleague_did(
    organisation, supervisor, technician, site
):
    task = create_task(supervisor, site, repeatDays=1)
    colleague = organisation.create_user("technician")
    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})
    complete_task(colleague, task)
    complete_task(technician, task)
    successor_id = supervisor.get_record("scheduledTask", task["id"])["successorId"]

    assert technician.send("scheduledTask.start", {"id": successor_id})["statusCode"] == 200


def test_audit_from_a_device_that_knew_of_no_tank_is_accepted(supervisor, technician, site):
    task = create_task(supervisor, site, type="audit")

    complete_task(technician, task, audit={"assets": [], "fuelLevelPct": None, "hourMeter": None})

    assert supervisor.get_record("scheduledTask", task["id"])["status"] == "done"
