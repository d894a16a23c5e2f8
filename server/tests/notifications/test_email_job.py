from datetime import UTC, datetime, timedelta

import pytest

from mastline.core.database import open_session
from mastline.core.mail import MailUnavailableError
from mastline.notifications.jobs import email_unread_notifications
from tests.support.accounts import deactivate_member
from tests.support.notifications import send_notification


def run_job(elapsed_minutes=11):
    with open_session() as session:
        email_unread_notifications(session, datetime.now(UTC) + timedelta(minutes=elapsed_minutes))


@pytest.mark.parametrize(
    "kind", ["ticket_assigned", "task_assigned", "task_reminder", "critical_alarm"]
)
def test_urgent_notification_unread_for_ten_minutes_is_emailed(technician, inbox, kind):
    send_notification(technician, kind=kind, title="TWR-0142", body="Mains failure")

    run_job()

    assert inbox.list_recipients() == [technician.user.email]
    assert inbox.messages[0]["Subject"] == "TWR-0142"
    assert "Mains failure" in inbox.get_last_body()


@pytest.mark.parametrize("elapsed_minutes", [9, 3 * 24 * 60])
def test_recent_or_stale_notification_is_not_emailed(technician, inbox, elapsed_minutes):
    send_notification(technician)

    run_job(elapsed_minutes)

    assert inbox.messages == []


def test_other_kind_is_not_emailed(supervisor, inbox):
    send_notification(supervisor, kind="ticket_resolved")

    run_job()

    assert inbox.messages == []


def test_read_notification_is_not_emailed(technician, inbox):
    send_notification(technician)
    technician.apply("notification.read", {"id": technician.list_records("notification")[0]["id"]})

    run_job()

    assert inbox.messages == []


def test_muted_kind_is_not_emailed(technician, inbox):
    technician.apply(
        "user.update", {"id": technician.id, "mutedNotificationKinds": ["critical_alarm"]}
    )
    send_notification(technician, kind="critical_alarm", title="Muted")
    send_notification(technician, kind="ticket_assigned", title="Not muted")

    run_job()

    assert [message["Subject"] for message in inbox.messages] == ["Not muted"]


def test_deactivated_user_is_not_emailed(admin, technician, inbox):
    send_notification(technician)
    deactivate_member(admin, technician)

    run_job()

    assert inbox.messages == []


def test_notification_is_emailed_once(technician, inbox):
    send_notification(technician)
    run_job()

    run_job()

    assert len(inbox.messages) == 1


def test_many_notifications_make_one_email(technician, inbox):
    for _ in range(22):
        send_notification(technician)

    run_job()

    assert [message["Subject"] for message in inbox.messages] == [
        "22 unread notifications in Mastline"
    ]
    assert "And 2 more." in inbox.get_last_body()


def test_line_break_in_a_title_adds_no_header(technician, inbox):
    send_notification(technician, title="Café\r\nBcc: other@example.com")

    run_job()

    assert inbox.messages[0]["Subject"] == "Café Bcc: other@example.com"


@pytest.mark.parametrize("reply", ["550 No such user", "450 Mailbox is busy"])
def test_refused_address_does_not_stop_other_emails(admin, technician, inbox, reply):
    refused, accepted = sorted([admin, technician], key=lambda device: device.id)
    inbox.refusals[refused.user.email] = reply
    send_notification(refused)
    send_notification(accepted)

    run_job()

    assert inbox.list_recipients() == [accepted.user.email]


@pytest.mark.parametrize(
    ("reply", "expected_email_count"), [("450 Mailbox is busy", 1), ("550 No such user", 0)]
)
def test_only_a_temporary_refusal_is_retried(technician, inbox, reply, expected_email_count):
    send_notification(technician)
    inbox.refusals[technician.user.email] = reply
    run_job()
    inbox.refusals.clear()

    run_job()

    assert len(inbox.messages) == expected_email_count


def test_email_is_sent_after_an_smtp_outage(technician, smtp_port, request):
    send_notification(technician)
    with pytest.raises(MailUnavailableError):
        run_job()
    inbox = request.getfixturevalue("inbox")

    run_job()

    assert len(inbox.messages) == 1
