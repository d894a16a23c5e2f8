from datetime import UTC, datetime, timedelta

import pytest

from mastline.tasks.jobs import send_task_reminders
from tests.support.tasks import create_task, create_template, list_notifications

REMINDER_TIME = datetime(2027, 2, 28, 7, tzinfo=UTC)


def schedule_over_sites(organisation, technician, site_count):
    template = create_template(organisation.admin)
    for _ in range(site_count):
        site = organisation.create_site(technicianId=technician.id)
        create_task(organisation.admin, site, template, dueOn="2027-03-01")


def test_assignee_is_notified(supervisor, technician, site):
    task = create_task(supervisor, site, dueOn="2027-03-01")

    [notification] = list_notifications(technician, "task_assigned")

    assert notification["body"] == "Generator service at TWR-0142, due Mon 1 Mar"
    assert notification["targetId"] == task["id"]


def test_new_assignee_is_notified(organisation, supervisor, site):
    colleague = organisation.create_user("technician")
    task = create_task(supervisor, site)

    supervisor.apply("scheduledTask.update", {"id": task["id"], "assigneeId": colleague.id})

    assert len(list_notifications(colleague, "task_assigned")) == 1


def test_scheduling_over_many_sites_gives_one_notification(organisation, technician):
    schedule_over_sites(organisation, technician, site_count=4)

    [notification] = list_notifications(technician, "task_assigned")

    assert (notification["title"], notification["targetEntity"]) == ("4 new tasks for you", "user")


def test_shared_notification_becomes_unread_when_a_task_is_added(supervisor, technician, site):
    template = create_template(supervisor)
    create_task(supervisor, site, template)
    [notification] = list_notifications(technician, "task_assigned")
    technician.apply("notification.read", {"id": notification["id"]})

    create_task(supervisor, site, template)

    assert technician.get_record("notification", notification["id"])["readAt"] is None


def test_assignment_after_30_minutes_gets_its_own_notification(
    supervisor, technician, site, time_machine
):
    template = create_template(supervisor)
    create_task(supervisor, site, template)
    time_machine.shift(timedelta(minutes=31))

    create_task(supervisor, site, template)

    assert len(list_notifications(technician, "task_assigned")) == 2


@pytest.mark.parametrize(
    ("time_zone", "due_on", "now", "expected_count"),
    [
        ("Asia/Jayapura", "2027-03-01", "2027-02-27T22:59:59Z", 0),
        ("Asia/Jayapura", "2027-03-01", "2027-02-27T23:00:00Z", 1),
        ("Europe/Berlin", "2027-03-29", "2027-03-28T05:59:59Z", 0),
        ("Europe/Berlin", "2027-03-29", "2027-03-28T06:00:00Z", 1),
        ("Europe/Berlin", "2027-03-28", "2027-03-27T06:59:59Z", 0),
        ("Europe/Berlin", "2027-03-28", "2027-03-27T07:00:00Z", 1),
        ("Europe/Berlin", "2027-11-01", "2027-10-31T06:59:59Z", 0),
        ("Europe/Berlin", "2027-11-01", "2027-10-31T07:00:00Z", 1),
    ],
)
def test_reminder_is_sent_at_0800_site_time_on_the_day_before(
    organisation, admin, technician, db_session, time_zone, due_on, now, expected_count
):
    site = organisation.create_site(regionId=organisation.create_region(time_zone=time_zone))
    create_task(admin, site, dueOn=due_on, assigneeId=technician.id)

    send_task_reminders(db_session, datetime.fromisoformat(now))

    assert len(list_notifications(technician, "task_reminder")) == expected_count


def test_reminder_is_sent_once(supervisor, technician, site, db_session):
    create_task(supervisor, site, dueOn="2027-03-01")
    send_task_reminders(db_session, REMINDER_TIME)

    send_task_reminders(db_session, REMINDER_TIME + timedelta(hours=2))

    assert len(list_notifications(technician, "task_reminder")) == 1


def test_task_scheduled_after_its_reminder_time_is_reminded_at_once(supervisor, technician, site):
    create_task(supervisor, site, dueOn="2027-02-21")

    assert len(list_notifications(technician, "task_reminder")) == 1


@pytest.mark.parametrize(("downtime_days", "expected_count"), [(2, 1), (4, 0)])
def test_reminder_catches_up_until_the_task_is_missed(
    supervisor, technician, site, db_session, downtime_days, expected_count
):
    create_task(supervisor, site, dueOn="2027-03-01")

    send_task_reminders(db_session, REMINDER_TIME + timedelta(days=downtime_days))

    assert len(list_notifications(technician, "task_reminder")) == expected_count


def test_rescheduled_task_is_reminded_again(supervisor, technician, site, db_session):
    task = create_task(supervisor, site, dueOn="2027-02-21")
    supervisor.apply("scheduledTask.update", {"id": task["id"], "dueOn": "2027-03-01"})

    send_task_reminders(db_session, REMINDER_TIME)

    assert len(list_notifications(technician, "task_reminder")) == 2


def test_cancelled_task_is_not_reminded(supervisor, technician, site, db_session):
    task = create_task(supervisor, site, dueOn="2027-03-01")
    supervisor.apply("scheduledTask.cancel", {"id": task["id"]})

    send_task_reminders(db_session, REMINDER_TIME)

    assert list_notifications(technician, "task_reminder") == []


def test_tasks_of_one_plan_share_a_reminder(organisation, technician, db_session):
    schedule_over_sites(organisation, technician, site_count=3)

    send_task_reminders(db_session, REMINDER_TIME)

    [notification] = list_notifications(technician, "task_reminder")
    assert notification["title"] == "Reminder: 3 tasks"
