from datetime import UTC, datetime
from uuid import uuid4

import pytest

from mastline.changes.context import WriteContext
from mastline.tasks.jobs import mark_missed_tasks
from mastline.tasks.service import unassign_user_tasks
from tests.support.tasks import (
    build_task,
    complete_task,
    create_task,
    create_template,
    list_occurrences,
)


def test_assignment_gives_the_technician_access_to_the_site(organisation, supervisor, technician):
    site = organisation.create_site()

    task = create_task(supervisor, site, assigneeId=technician.id)

    assert technician.get_record("scheduledTask", task["id"])["status"] == "scheduled"
    assert technician.get_record("site", site["id"])["code"] == site["code"]


def test_task_may_be_unassigned(supervisor, site):
    task = create_task(supervisor, site, assigneeId=None)

    assert supervisor.get_record("scheduledTask", task["id"])["assigneeId"] is None


@pytest.mark.parametrize("verb", ["create", "update", "cancel"])
def test_technician_cannot_plan(supervisor, technician, site, verb):
    task = create_task(supervisor, site)

    assert technician.send(f"scheduledTask.{verb}", task)["statusCode"] == 403


@pytest.mark.parametrize(
    ("fields", "status_code"),
    [
        ({"dueOn": "2017-03-01"}, 422),
        ({"repeatDays": -1}, 422),
        ({"assigneeId": str(uuid4())}, 422),
        ({"templateId": str(uuid4())}, 404),
        ({"siteId": str(uuid4())}, 404),
    ],
)
def test_invalid_task_is_refused(supervisor, site, fields, status_code):
    task = build_task(site, create_template(supervisor), **fields)

    assert supervisor.send("scheduledTask.create", task)["statusCode"] == status_code


def test_used_task_id_is_refused(supervisor, site):
    task = create_task(supervisor, site)

    assert supervisor.send("scheduledTask.create", task)["statusCode"] == 409


@pytest.mark.parametrize("verb", ["update", "cancel", "start", "submit"])
def test_task_outside_the_supervisors_regions_is_not_found(organisation, admin, supervisor, verb):
    task = create_task(admin, organisation.create_site(regionId=organisation.create_region()))

    result = supervisor.send(f"scheduledTask.{verb}", {"id": task["id"], "answers": {}})

    assert result["error"]["code"] == "task_not_found"


def test_rescheduling_changes_only_the_date(supervisor, technician, site):
    task = create_task(supervisor, site, repeatDays=30)

    supervisor.apply("scheduledTask.update", {"id": task["id"], "dueOn": "2027-03-09"})

    record = technician.get_record("scheduledTask", task["id"])
    assert (record["dueOn"], record["repeatDays"], record["assigneeId"]) == (
        "2027-03-09",
        30,
        technician.id,
    )


def test_reassigning_a_started_task_returns_it_to_scheduled(
    organisation, supervisor, technician, site
):
    colleague = organisation.create_user("technician")
    task = create_task(supervisor, site)
    technician.apply("scheduledTask.start", {"id": task["id"]})

    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})

    record = colleague.get_record("scheduledTask", task["id"])
    assert (record["status"], record["startedAt"]) == ("scheduled", None)


def test_reassignment_revokes_the_access_that_the_task_gave(organisation, supervisor, technician):
    site = organisation.create_site()
    task = create_task(supervisor, site, assigneeId=technician.id)
    technician.pull()

    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": None})

    assert technician.get_record("site", site["id"]) is None


def test_cancelling_ends_the_series(supervisor, site):
    task = create_task(supervisor, site, dueOn="2027-03-01", repeatDays=30)

    supervisor.apply("scheduledTask.cancel", {"id": task["id"]})

    assert list_occurrences(supervisor) == [("2027-03-01", "cancelled")]


@pytest.mark.parametrize("verb", ["update", "cancel"])
def test_done_task_cannot_be_changed(supervisor, technician, site, verb):
    task = create_task(supervisor, site)
    complete_task(technician, task)

    result = supervisor.send(f"scheduledTask.{verb}", {"id": task["id"], "dueOn": "2027-04-01"})

    assert result["error"]["message"] == "This task has already been done"


def test_missed_task_needs_a_new_date_to_be_reassigned(supervisor, site, db_session):
    task = create_task(supervisor, site, dueOn="2027-02-01")
    mark_missed_tasks(db_session, datetime.now(UTC))

    result = supervisor.send("scheduledTask.update", {"id": task["id"], "assigneeId": None})

    assert result["error"]["message"] == "Choose a new due date for this missed task"


def test_unassigning_a_user_returns_only_unfinished_tasks(
    organisation, supervisor, technician, site, db_session
):
    done_task, started_task = create_task(supervisor, site), create_task(supervisor, site)
    complete_task(technician, done_task)
    technician.apply("scheduledTask.start", {"id": started_task["id"]})
    context = WriteContext(session=db_session, org_id=organisation.id)

    unassign_user_tasks(context, technician.user.id)
    context.commit()

    assignee_ids = {
        task["status"]: task["assigneeId"] for task in supervisor.list_records("scheduledTask")
    }
    assert assignee_ids == {"done": technician.id, "scheduled": None}


def test_deleting_a_site_cancels_only_its_unfinished_tasks(supervisor, technician, site):
    complete_task(technician, create_task(supervisor, site, dueOn="2027-03-01", repeatDays=7))

    supervisor.apply("site.delete", {"id": site["id"]})

    assert list_occurrences(supervisor) == [("2027-03-01", "done"), ("2027-03-08", "cancelled")]
