from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import UUID, uuid4, uuid5

import pytest

from mastline.tasks.jobs import mark_missed_tasks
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

AFTER_CUT_OFF = datetime(2027, 3, 5, tzinfo=UTC)
DONE_WITH_ONE_SUCCESSOR = [("2027-03-01", "done"), ("2027-03-31", "scheduled")]


@pytest.fixture
def task(supervisor, site):
    return create_task(supervisor, site, dueOn="2027-03-01", repeatDays=30)


def get_successor(device, task):
    return device.get_record(
        "scheduledTask", device.get_record("scheduledTask", task["id"])["successorId"]
    )


def test_successor_is_counted_from_the_due_date(technician, task):
    complete_task(technician, task)

    assert list_occurrences(technician) == DONE_WITH_ONE_SUCCESSOR


def test_successor_has_the_derived_id_and_the_same_assignee(technician, task):
    complete_task(technician, task)

    successor = technician.get_record("scheduledTask", uuid5(UUID(task["id"]), "2027-03-31"))
    assert (successor["seriesId"], successor["assigneeId"]) == (task["id"], technician.id)


def test_single_task_has_no_successor(supervisor, technician, site):
    complete_task(technician, create_task(supervisor, site, dueOn="2027-03-01"))

    assert list_occurrences(technician) == [("2027-03-01", "done")]


@pytest.mark.parametrize(
    ("answers", "code"),
    [(VALID_ANSWERS, "photo_required"), ({"voltage": {"value": 75}}, "comment_required")],
)
def test_successor_keeps_its_required_photo_and_its_range(
    supervisor, technician, site, answers, code
):
    template = create_template(supervisor, items=[VOLTAGE_ITEM, PHOTO_ITEM])
    task = create_task(supervisor, site, template, repeatDays=30)
    complete_task(technician, task, {**VALID_ANSWERS, "panel": {"photoIds": [uuid4()]}})

    result = submit_task(technician, get_successor(technician, task), answers)

    assert result["error"]["code"] == code


def test_successor_uses_the_current_version(supervisor, technician, task):
    complete_task(technician, task)
    supervisor.apply("checklistTemplate.update", {"id": task["templateId"], "items": [PHOTO_ITEM]})

    result = submit_task(technician, get_successor(technician, task))

    assert result["error"]["code"] == "photo_required"


def test_missed_task_creates_one_successor_however_often_the_job_runs(technician, task, db_session):
    mark_missed_tasks(db_session, AFTER_CUT_OFF)

    mark_missed_tasks(db_session, AFTER_CUT_OFF)

    assert list_occurrences(technician) == [("2027-03-01", "missed"), ("2027-03-31", "scheduled")]


def test_started_task_is_not_missed(technician, task, db_session):
    technician.apply("scheduledTask.start", {"id": task["id"]})

    mark_missed_tasks(db_session, AFTER_CUT_OFF)

    assert list_occurrences(technician) == [("2027-03-01", "in_progress")]


@pytest.mark.parametrize(
    ("time_zone", "due_on", "now", "expected_status"),
    [
        ("Asia/Jayapura", "2027-03-01", "2027-03-03T14:59:59Z", "scheduled"),
        ("Asia/Jayapura", "2027-03-01", "2027-03-03T15:00:00Z", "missed"),
        ("Europe/Berlin", "2027-03-26", "2027-03-28T21:59:59Z", "scheduled"),
        ("Europe/Berlin", "2027-03-26", "2027-03-28T22:00:00Z", "missed"),
        ("Europe/Berlin", "2027-10-29", "2027-10-31T22:59:59Z", "scheduled"),
        ("Europe/Berlin", "2027-10-29", "2027-10-31T23:00:00Z", "missed"),
    ],
)
def test_cut_off_is_midnight_in_the_sites_zone(
    organisation, admin, db_session, time_zone, due_on, now, expected_status
):
    site = organisation.create_site(regionId=organisation.create_region(time_zone=time_zone))
    create_task(admin, site, dueOn=due_on)

    mark_missed_tasks(db_session, datetime.fromisoformat(now))

    assert list_occurrences(admin) == [(due_on, expected_status)]


def test_job_catches_up_on_every_occurrence_after_downtime(supervisor, site, db_session):
    create_task(supervisor, site, dueOn="2027-03-01", repeatDays=7)

    mark_missed_tasks(db_session, datetime(2027, 3, 16, tzinfo=UTC))

    assert list_occurrences(supervisor) == [
        ("2027-03-01", "missed"),
        ("2027-03-08", "missed"),
        ("2027-03-15", "scheduled"),
    ]


def test_task_done_offline_and_missed_meanwhile_ends_done_with_one_successor(
    technician, task, db_session, time_machine
):
    time_machine.move_to(AFTER_CUT_OFF)
    mark_missed_tasks(db_session, AFTER_CUT_OFF)

    complete_task(technician, task, occurredAt="2027-03-01T10:00:00Z")

    assert list_occurrences(technician) == DONE_WITH_ONE_SUCCESSOR


def test_concurrent_submissions_and_job_create_one_successor(
    supervisor, technician, task, db_session
):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(mark_missed_tasks, db_session, AFTER_CUT_OFF),
            executor.submit(complete_task, technician, task),
            executor.submit(complete_task, supervisor, task),
        ]

    assert [future.exception() for future in futures] == [None, None, None]
    assert list_occurrences(technician) == DONE_WITH_ONE_SUCCESSOR


def test_rescheduled_missed_task_creates_no_second_successor(
    supervisor, technician, task, db_session
):
    mark_missed_tasks(db_session, AFTER_CUT_OFF)
    supervisor.apply("scheduledTask.update", {"id": task["id"], "dueOn": "2027-03-10"})

    complete_task(technician, task)

    assert list_occurrences(technician) == [("2027-03-10", "done"), ("2027-03-31", "scheduled")]


def test_successor_of_a_rescheduled_task_is_counted_from_the_new_date(supervisor, technician, task):
    supervisor.apply("scheduledTask.update", {"id": task["id"], "dueOn": "2027-03-10"})

    complete_task(technician, task)

    assert list_occurrences(technician) == [("2027-03-10", "done"), ("2027-04-09", "scheduled")]


def test_occurrence_moved_back_a_whole_period_gets_a_predictable_successor(
    supervisor, technician, task
):
    complete_task(technician, task)
    second_task = get_successor(technician, task)
    supervisor.apply("scheduledTask.update", {"id": second_task["id"], "dueOn": "2027-03-01"})

    complete_task(technician, second_task)

    expected_id = uuid5(UUID(second_task["id"]), "2027-03-31")
    assert get_successor(technician, second_task)["id"] == str(expected_id)


def test_series_continues_when_the_derived_id_is_in_use(supervisor, technician, site, task):
    create_task(supervisor, site, id=uuid5(UUID(task["id"]), "2027-03-31"), dueOn="2027-06-01")

    complete_task(technician, task)

    assert get_successor(technician, task)["dueOn"] == "2027-03-31"


def test_missed_task_done_at_a_deleted_site_creates_no_further_task(
    supervisor, technician, site, task, db_session
):
    mark_missed_tasks(db_session, AFTER_CUT_OFF)
    supervisor.apply("site.delete", {"id": site["id"]})

    complete_task(technician, task)

    assert list_occurrences(supervisor) == [("2027-03-01", "done"), ("2027-03-31", "cancelled")]
