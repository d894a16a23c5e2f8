from uuid import uuid4

import pytest

from tests.support.alarms import list_open_alarms, post_alarm
from tests.support.tickets import (
    build_ticket,
    create_ticket,
    get_past_time,
    get_ticket,
    list_notification_titles,
)


def create_manual_alarm(device, site, severity="critical", **envelope):
    alarm = {"id": str(uuid4()), "siteId": site["id"], "code": "MAINS_FAIL", "severity": severity}
    device.apply("alarm.create", alarm, **envelope)
    return alarm["id"]


def test_manual_alarm_keeps_its_id_and_creates_no_ticket(admin, technician, site):
    alarm_id = create_manual_alarm(technician, site)

    assert admin.get_record("alarm", alarm_id)["source"] == "manual"
    assert admin.list_records("ticket") == []


def test_manual_critical_alarm_notifies_everyone_but_its_author(admin, technician, site):
    create_manual_alarm(technician, site)

    assert [
        len(list_notification_titles(user, "critical_alarm")) for user in (admin, technician)
    ] == [1, 0]


def test_manual_repeat_counts_without_lowering_the_severity(integration_client, admin, site):
    post_alarm(integration_client)

    create_manual_alarm(admin, site, severity="minor")

    [alarm] = admin.list_records("alarm")
    assert (alarm["occurrenceCount"], alarm["severity"]) == (2, "critical")


def test_earlier_manual_report_that_syncs_late_raises_the_severity(admin, technician, site):
    create_manual_alarm(admin, site, severity="minor")

    create_manual_alarm(technician, site, occurredAt=get_past_time(hours=1))

    assert [alarm["severity"] for alarm in admin.list_records("alarm")] == ["critical"]


@pytest.mark.parametrize(
    ("verb", "field_name"), [("acknowledge", "acknowledgedAt"), ("clear", "clearedAt")]
)
def test_id_of_a_manual_repeat_names_the_open_alarm(admin, site, verb, field_name):
    first_id = create_manual_alarm(admin, site)
    repeat_id = create_manual_alarm(admin, site)

    admin.apply(f"alarm.{verb}", {"id": repeat_id})

    assert admin.get_record("alarm", first_id)[field_name] is not None


def test_ticket_raised_from_a_manual_repeat_links_the_open_alarm(admin, site):
    first_id = create_manual_alarm(admin, site)

    ticket = create_ticket(admin, site, alarmId=create_manual_alarm(admin, site))

    assert get_ticket(admin, ticket)["alarmId"] == first_id


def test_ticket_cannot_link_an_alarm_of_another_site(organisation, admin, site):
    alarm_id = create_manual_alarm(admin, organisation.create_site())

    result = admin.send("ticket.create", build_ticket(site, alarmId=alarm_id))

    assert result["error"]["code"] == "alarm_not_found"


def test_first_acknowledgement_is_kept(admin, technician, site):
    alarm_id = create_manual_alarm(admin, site)
    technician.apply("alarm.acknowledge", {"id": alarm_id})

    admin.apply("alarm.acknowledge", {"id": alarm_id})

    assert admin.get_record("alarm", alarm_id)["acknowledgedBy"] == technician.id


def test_technician_cannot_clear(technician, site):
    alarm_id = create_manual_alarm(technician, site)

    assert technician.send("alarm.clear", {"id": alarm_id})["statusCode"] == 403


def test_offline_clear_does_not_end_an_alarm_that_was_raised_since(integration_client, admin, site):
    post_alarm(integration_client, raisedAt=get_past_time(hours=3))
    [alarm] = list_open_alarms(admin)
    post_alarm(integration_client, raisedAt=get_past_time(hours=1))

    admin.apply("alarm.clear", {"id": alarm["id"]}, occurredAt=get_past_time(hours=2))

    assert len(list_open_alarms(admin)) == 1


def test_clearing_a_cleared_alarm_leaves_its_successor_open(admin, site):
    first_id = create_manual_alarm(admin, site)
    admin.apply("alarm.clear", {"id": first_id})
    second_id = create_manual_alarm(admin, site)

    admin.apply("alarm.clear", {"id": first_id})

    assert [alarm["id"] for alarm in list_open_alarms(admin)] == [second_id]


@pytest.mark.parametrize("verb", ["acknowledge", "clear"])
def test_alarm_of_another_organisation_is_not_found(admin, other_organisation, site, verb):
    alarm_id = create_manual_alarm(admin, site)

    result = other_organisation.admin.send(f"alarm.{verb}", {"id": alarm_id})

    assert result["error"]["code"] == "alarm_not_found"
