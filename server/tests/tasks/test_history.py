from datetime import UTC, date, datetime, timedelta

import pytest

from mastline.accounts.sessions import authenticate_token
from mastline.sync.jobs import age_out_records, revoke_lapsed_access
from mastline.tasks.compliance import count_monthly_compliance
from mastline.tasks.jobs import mark_missed_tasks
from tests.support.photos import upload_photo
from tests.support.tasks import complete_task, create_task, list_occurrences

WITHIN_RETENTION = datetime(2027, 3, 21, tzinfo=UTC)
AFTER_RETENTION = datetime(2027, 3, 23, tzinfo=UTC)
AUDIT = {"fuelLevelPct": 50, "hourMeter": 10, "assets": []}


@pytest.mark.parametrize("entity", ["scheduledTask", "taskSubmission", "photo"])
@pytest.mark.parametrize(("now", "expected_count"), [(WITHIN_RETENTION, 1), (AFTER_RETENTION, 0)])
def test_done_task_leaves_the_replica_after_30_days(
    supervisor, technician, site, db_session, entity, now, expected_count
):
    task = create_task(supervisor, site)
    upload_photo(technician, "task", task["id"])
    complete_task(technician, task)
    supervisor.pull()

    age_out_records(db_session, now)

    assert len(supervisor.list_records(entity)) == expected_count


def test_unfinished_task_never_ages_out(supervisor, site, db_session):
    create_task(supervisor, site, dueOn="2027-02-20")

    age_out_records(db_session, AFTER_RETENTION)

    assert list_occurrences(supervisor) == [("2027-02-20", "scheduled")]


def test_last_two_audits_of_a_site_stay_in_the_replica(supervisor, technician, site, db_session):
    for due_on in ["2027-03-01", "2027-03-02", "2027-03-03"]:
        complete_task(
            technician, create_task(supervisor, site, type="audit", dueOn=due_on), audit=AUDIT
        )

    age_out_records(db_session, AFTER_RETENTION)

    assert list_occurrences(supervisor) == [("2027-03-02", "done"), ("2027-03-03", "done")]
    assert len(supervisor.list_records("taskSubmission")) == 2


def test_late_submission_keeps_a_cancelled_task_in_the_replica(
    supervisor, technician, site, db_session, time_machine
):
    task = create_task(supervisor, site, dueOn="2027-03-01")
    supervisor.apply("scheduledTask.cancel", {"id": task["id"]})
    time_machine.shift(timedelta(days=20))
    complete_task(technician, task)

    age_out_records(db_session, AFTER_RETENTION)

    assert list_occurrences(supervisor) == [("2027-03-01", "cancelled")]


@pytest.mark.parametrize(("now", "expected_count"), [(WITHIN_RETENTION, 1), (AFTER_RETENTION, 0)])
def test_access_lapses_30_days_after_the_task_ended(
    organisation, supervisor, technician, db_session, now, expected_count
):
    complete_task(
        technician, create_task(supervisor, organisation.create_site(), assigneeId=technician.id)
    )

    revoke_lapsed_access(db_session, now)

    assert len(technician.list_records("site")) == expected_count


def test_history_serves_an_aged_out_task_with_its_evidence(
    supervisor, technician, site, db_session
):
    task = create_task(supervisor, site)
    upload_photo(technician, "task", task["id"])
    submission_id = complete_task(technician, task)
    age_out_records(db_session, AFTER_RETENTION)

    page = supervisor.get(f"/sites/{site['id']}/tasks").json()

    assert [record["id"] for record in page["tasks"] + page["submissions"]] == [
        task["id"],
        submission_id,
    ]
    assert [photo["ownerId"] for photo in page["photos"]] == [task["id"]]


def test_history_continues_after_the_last_task_of_a_page(supervisor, site, db_session):
    create_task(supervisor, site, dueOn="2027-01-01", repeatDays=1)
    mark_missed_tasks(db_session, datetime(2027, 1, 30, tzinfo=UTC))
    path = f"/sites/{site['id']}/tasks"
    first_page = supervisor.get(path).json()

    second_page = supervisor.get(path, params={"beforeId": first_page["tasks"][-1]["id"]}).json()

    assert [task["dueOn"] for task in second_page["tasks"]] == ["2027-01-02", "2027-01-01"]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_history_of_a_site_out_of_scope_is_not_found(organisation, technician):
    site = organisation.create_site()

    assert technician.get(f"/sites/{site['id']}/tasks").status_code == 404


def count_february_compliance(db_session, device):
    actor = authenticate_token(db_session, device.token)
    return count_monthly_compliance(db_session, actor, date(2027, 2, 1), datetime.now(UTC))


def test_compliance_counts_each_outcome_in_the_month(supervisor, technician, site, db_session):
    complete_task(
        technician,
        create_task(supervisor, site, dueOn="2027-02-10"),
        occurredAt="2027-02-10T22:59:00Z",
    )
    complete_task(
        technician,
        create_task(supervisor, site, dueOn="2027-02-10"),
        occurredAt="2027-02-10T23:00:00Z",
    )
    supervisor.apply("scheduledTask.cancel", create_task(supervisor, site, dueOn="2027-02-25"))
    for due_on in ["2027-01-31", "2027-02-01", "2027-02-19", "2027-02-28", "2027-03-01"]:
        create_task(supervisor, site, dueOn=due_on)

    [row] = count_february_compliance(db_session, supervisor)

    assert (row.on_time_count, row.late_count, row.missed_count, row.overdue_count) == (1, 1, 1, 1)
    assert (row.upcoming_count, row.cancelled_count) == (1, 1)
    assert (row.due_count, row.compliance_pct) == (4, 25)


def test_compliance_covers_only_accessible_sites(organisation, admin, supervisor, db_session):
    create_task(
        admin, organisation.create_site(regionId=organisation.create_region()), dueOn="2027-02-25"
    )

    assert count_february_compliance(db_session, supervisor) == []
