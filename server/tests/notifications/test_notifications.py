from datetime import UTC, datetime, timedelta

from tests.support.notifications import send_notification


def count_notifications(*devices):
    return [len(device.list_records("notification")) for device in devices]


def test_notification_reaches_only_its_recipient(admin, technician):
    send_notification(technician)

    assert count_notifications(admin, technician) == [0, 1]


def test_site_users_are_those_with_access(organisation, supervisor, technician, site):
    outsider = organisation.create_user("technician")

    send_notification(technician, site=site, recipients="site_users")

    assert count_notifications(supervisor, technician, outsider) == [1, 1, 0]


def test_site_supervisors_exclude_the_technician(supervisor, technician, site):
    send_notification(supervisor, site=site, recipients="site_supervisors")

    assert count_notifications(supervisor, technician) == [1, 0]


def test_nobody_is_notified_of_their_own_action(admin, supervisor, site):
    send_notification(admin, site=site, recipients="site_supervisors", acting_device=admin)

    assert count_notifications(admin, supervisor) == [0, 1]


def test_one_key_notifies_once_in_thirty_minutes(technician):
    start = datetime.now(UTC)

    for elapsed_minutes in (0, 29, 31):
        now = start + timedelta(minutes=elapsed_minutes)
        send_notification(technician, now=now, title=str(elapsed_minutes), deduplication_key="key")

    assert [record["title"] for record in technician.list_records("notification")] == ["0", "31"]


def test_muted_kind_still_enters_the_list(technician):
    technician.apply(
        "user.update", {"id": technician.id, "mutedNotificationKinds": ["critical_alarm"]}
    )

    send_notification(technician, kind="critical_alarm")

    assert count_notifications(technician) == [1]


def test_read_state_reaches_the_users_other_device(organisation, technician):
    send_notification(technician)
    second_device = organisation.sign_in(technician.user)
    (notification,) = second_device.list_records("notification")

    technician.apply("notification.read", {"id": notification["id"]})

    assert second_device.get_record("notification", notification["id"])["readAt"] is not None


def test_notification_of_another_user_is_not_found(admin, technician):
    send_notification(technician)
    (notification,) = technician.list_records("notification")

    assert admin.send("notification.read", {"id": notification["id"]})["statusCode"] == 404
