from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.device import SITE_POSITION
from tests.support.photos import upload_photo
from tests.support.tasks import (
    PHOTO_ITEM,
    VALID_ANSWERS,
    VOLTAGE_ITEM,
    complete_task,
    create_task,
    create_template,
    list_occurrences,
    submit_task,
)

POSITION_1112_M_AWAY = {**SITE_POSITION, "lat": SITE_POSITION["lat"] + 0.01}


@pytest.fixture
def task(supervisor, site):
    return create_task(supervisor, site, dueOn="2027-03-01", repeatDays=30)


@pytest.fixture
def colleague(organisation):
    return organisation.create_user("technician", name="Tunde Okafor")


@pytest.mark.parametrize("verb", ["start", "submit"])
def test_field_work_without_a_location_is_refused(technician, task, verb):
    payload = {"id": task["id"], "answers": VALID_ANSWERS}

    result = technician.send(f"scheduledTask.{verb}", payload, location=None)

    assert result["error"]["message"] == "Location is required to record site work"


def test_start_stores_position_and_corrected_time(technician, task):
    technician.apply(
        "scheduledTask.start",
        {"id": task["id"]},
        occurredAt="2027-02-20T07:00:00Z",
        clockOffsetMs=60_000,
    )

    record = technician.get_record("scheduledTask", task["id"])
    assert (record["status"], record["startedAt"]) == ("in_progress", "2027-02-20T07:01:00Z")
    assert (record["startLat"], record["startLng"], record["startDistanceM"]) == (6.6018, 3.3515, 0)


def test_distant_submission_is_accepted_with_its_distance(supervisor, technician, task):
    technician.apply("scheduledTask.start", {"id": task["id"]})

    result = submit_task(technician, task, location=POSITION_1112_M_AWAY)

    submission = supervisor.get_record("taskSubmission", result["id"])
    assert (submission["startDistanceM"], round(submission["distanceM"])) == (0, 1112)


def test_mocked_start_location_marks_the_submission(supervisor, technician, task):
    technician.apply(
        "scheduledTask.start", {"id": task["id"]}, location={**SITE_POSITION, "isMocked": True}
    )

    result = submit_task(technician, task)

    assert supervisor.get_record("taskSubmission", result["id"])["isLocationMocked"] is True


def test_out_of_range_number_without_a_comment_is_refused(technician, task):
    technician.apply("scheduledTask.start", {"id": task["id"]})

    result = submit_task(technician, task, {"voltage": {"value": 75}})

    assert (
        result["error"]["message"]
        == '"Battery bank voltage" is out of range. Add a comment to continue.'
    )
    assert list_occurrences(technician) == [("2027-03-01", "in_progress")]


def test_supervisor_reads_the_answers_comments_and_photo_ids(supervisor, technician, site):
    task = create_task(
        supervisor, site, create_template(supervisor, items=[VOLTAGE_ITEM, PHOTO_ITEM])
    )
    photo_id = str(uuid4())
    answers = {
        "voltage": {"value": 75, "comment": "Overcharging"},
        "panel": {"photoIds": [photo_id]},
    }

    submission_id = complete_task(technician, task, answers)

    assert supervisor.get_record("taskSubmission", submission_id)["answers"] == {
        "voltage": {"value": 75, "comment": "Overcharging", "photoIds": []},
        "panel": {"value": None, "comment": "", "photoIds": [photo_id]},
    }
    record = supervisor.get_record("scheduledTask", task["id"])
    assert (record["answers"]["voltage"], record["photoIds"]) == (75, [photo_id])


def test_no_stays_a_boolean_in_the_replica(supervisor, technician, site):
    item = {"id": "oil", "label": "Oil level is correct", "kind": "bool", "required": True}
    task = create_task(supervisor, site, create_template(supervisor, items=[item]))

    submission_id = complete_task(technician, task, {"oil": {"value": False}})

    assert (
        supervisor.get_record("taskSubmission", submission_id)["answers"]["oil"]["value"] is False
    )


@pytest.mark.parametrize(
    "answers",
    [
        {**VALID_ANSWERS, "other": {"value": 1}},
        {"voltage": {"value": 1e300}},
        {"voltage": {"value": [52]}},
        {"voltage": {"value": 52, "comment": "a\x00b"}},
    ],
    ids=["unknown item", "huge number", "list", "NUL character"],
)
def test_malformed_answers_are_refused(technician, task, answers):
    assert submit_task(technician, task, answers)["statusCode"] == 422


@pytest.mark.parametrize(("is_own_photo", "status_code"), [(True, 200), (False, 422)])
def test_uploaded_photo_must_belong_to_the_task(
    supervisor, technician, site, task, is_own_photo, status_code
):
    photo_task = create_task(supervisor, site, create_template(supervisor, items=[PHOTO_ITEM]))
    photo_id = str(uuid4())
    upload_photo(technician, "task", (photo_task if is_own_photo else task)["id"], id=photo_id)

    result = submit_task(technician, photo_task, {"panel": {"photoIds": [photo_id]}})

    assert result["statusCode"] == status_code


@pytest.mark.parametrize("verb", ["start", "submit"])
def test_technician_cannot_run_a_colleagues_task(supervisor, technician, colleague, site, verb):
    task = create_task(supervisor, site, assigneeId=colleague.id)

    result = technician.send(f"scheduledTask.{verb}", {"id": task["id"], "answers": VALID_ANSWERS})

    assert result["error"]["message"] == "This task is assigned to someone else"


def test_supervisor_can_run_an_unassigned_task(supervisor, site):
    task = create_task(supervisor, site, assigneeId=None)

    complete_task(supervisor, task)

    assert supervisor.get_record("scheduledTask", task["id"])["submittedBy"] == supervisor.id


def test_work_of_a_technician_reassigned_while_offline_is_credited_to_them(
    organisation, supervisor, technician, colleague
):
    task = create_task(supervisor, organisation.create_site(), assigneeId=technician.id)
    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})

    complete_task(technician, task)

    record = supervisor.get_record("scheduledTask", task["id"])
    assert (record["status"], record["submittedBy"], record["startedBy"]) == (
        "done",
        technician.id,
        technician.id,
    )


def test_late_start_of_a_former_assignee_leaves_the_task_scheduled(
    supervisor, technician, colleague, task
):
    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})

    technician.apply("scheduledTask.start", {"id": task["id"]})

    assert list_occurrences(colleague) == [("2027-03-01", "scheduled")]


def test_former_assignee_can_send_the_successor_that_they_also_did_offline(
    supervisor, technician, colleague, task
):
    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})
    complete_task(technician, task)
    successor = {"id": supervisor.get_record("scheduledTask", task["id"])["successorId"]}

    assert submit_task(technician, successor)["statusCode"] == 200


def test_second_submission_is_stored_beside_the_first(supervisor, technician, colleague, task):
    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})
    complete_task(colleague, task, {"voltage": {"value": 48}})

    complete_task(technician, task, {"voltage": {"value": 50}})

    values = {
        record["userId"]: record["answers"]["voltage"]["value"]
        for record in supervisor.list_records("taskSubmission")
    }
    assert values == {colleague.id: 48, technician.id: 50}
    assert supervisor.get_record("scheduledTask", task["id"])["submittedBy"] == colleague.id
    assert list_occurrences(supervisor) == [("2027-03-01", "done"), ("2027-03-31", "scheduled")]


def test_each_submission_is_validated_against_its_own_version(
    supervisor, technician, colleague, task
):
    technician.apply("scheduledTask.start", {"id": task["id"]})
    supervisor.apply("checklistTemplate.update", {"id": task["templateId"], "items": [PHOTO_ITEM]})
    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})
    colleague.apply("scheduledTask.start", {"id": task["id"]})

    assert submit_task(technician, task)["statusCode"] == 200


def test_submission_for_a_cancelled_task_is_kept_without_reviving_it(supervisor, technician, task):
    supervisor.apply("scheduledTask.cancel", {"id": task["id"]})

    submission_id = complete_task(technician, task)

    assert supervisor.get_record("taskSubmission", submission_id)["userId"] == technician.id
    assert list_occurrences(supervisor) == [("2027-03-01", "cancelled")]


def test_submission_for_a_deleted_site_is_kept(supervisor, technician, site, task):
    supervisor.apply("site.delete", {"id": site["id"]})

    submission_id = complete_task(technician, task)

    assert supervisor.get_record("taskSubmission", submission_id)["userId"] == technician.id


def test_submission_is_refused_30_days_after_access_was_revoked(
    organisation, supervisor, technician, time_machine
):
    task = create_task(supervisor, organisation.create_site(), assigneeId=technician.id)
    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": None})
    time_machine.shift(timedelta(days=31))

    result = submit_task(organisation.sign_in(technician.user), task)

    assert result["error"]["code"] == "task_not_found"
