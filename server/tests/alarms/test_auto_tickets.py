from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.accounts import deactivate_member
from tests.support.alarms import build_alarm, list_open_alarms, post_alarm, post_alarms
from tests.support.assets import create_asset
from tests.support.tickets import (
    advance_ticket,
    apply_transition,
    create_ticket,
    get_past_time,
    get_ticket,
    list_updates,
)

pytestmark = pytest.mark.usefixtures("site")


@pytest.fixture
def ticket(integration_client, admin, technician):
    """The assigned ticket of an open major alarm."""
    post_alarm(integration_client, severity="major")
    [ticket] = admin.list_records("ticket")
    apply_transition(admin, ticket, "assign", assigneeId=technician.id)
    return ticket


def clear_alarm(integration_client, **fields):
    post_alarm(integration_client, clearedAt=datetime.now(UTC), **fields)


def list_statuses(device):
    return sorted(ticket["status"] for ticket in device.list_records("ticket"))


def test_alarm_creates_an_open_ticket_that_links_it(integration_client, admin):
    post_alarm(integration_client)

    [ticket] = admin.list_records("ticket")
    assert (ticket["status"], ticket["source"], ticket["title"], ticket["alarmId"]) == (
        "open",
        "auto",
        "Mains supply failed",
        list_open_alarms(admin)[0]["id"],
    )


@pytest.mark.parametrize(("severity", "expected_count"), [("major", 1), ("minor", 0)])
def test_only_critical_and_major_alarms_create_tickets(
    integration_client, admin, severity, expected_count
):
    post_alarm(integration_client, severity=severity)

    assert len(admin.list_records("ticket")) == expected_count


def test_alarm_that_arrives_cleared_creates_no_ticket(integration_client, admin):
    clear_alarm(integration_client, raisedAt=get_past_time(hours=1))

    assert list_statuses(admin) == []


def test_twenty_concurrent_posts_give_one_alarm_and_one_ticket(integration_client, admin):
    with ThreadPoolExecutor(20) as executor:
        list(executor.map(lambda _: post_alarm(integration_client), range(20)))

    assert [alarm["occurrenceCount"] for alarm in admin.list_records("alarm")] == [20]
    assert list_statuses(admin) == ["open"]


def test_concurrent_batches_in_opposite_site_order_all_succeed(
    organisation, integration_client, admin
):
    alarms = [build_alarm(siteCode=organisation.create_site()["code"]) for _ in range(6)]

    with ThreadPoolExecutor(8) as executor:
        batches = [alarms, alarms[::-1]] * 4
        list(executor.map(lambda batch: post_alarms(integration_client, batch), batches))

    assert list_statuses(admin) == ["open"] * 6


def test_open_manual_ticket_prevents_an_auto_ticket(integration_client, admin, site):
    post_alarm(integration_client, severity="minor")
    create_ticket(admin, site, alarmId=list_open_alarms(admin)[0]["id"])

    post_alarm(integration_client, severity="critical")

    assert [row["source"] for row in admin.list_records("ticket")] == ["mobile"]


def test_rise_raises_the_ticket_severity_and_brings_the_due_time_forward(
    integration_client, admin, ticket
):
    post_alarm(integration_client, severity="critical")

    record = get_ticket(admin, ticket)
    rise_time = datetime.fromisoformat(list_updates(admin, ticket)[-1]["at"])
    assert record["severity"] == "critical"
    assert datetime.fromisoformat(record["dueAt"]) - rise_time == timedelta(hours=4)


def test_rise_keeps_an_earlier_due_time(integration_client, admin, site):
    post_alarm(integration_client, severity="minor")
    alarm_id = list_open_alarms(admin)[0]["id"]
    ticket = create_ticket(admin, site, at="2026-03-01T12:00:00Z", alarmId=alarm_id)

    post_alarm(integration_client, severity="critical")

    assert get_ticket(admin, ticket)["dueAt"] == "2026-03-02T12:00:00Z"


def test_ticket_severity_never_falls(integration_client, admin, ticket):
    post_alarm(integration_client, severity="minor")

    assert get_ticket(admin, ticket)["severity"] == "major"


def test_clear_adds_an_entry_and_the_badge(integration_client, admin, ticket):
    clear_alarm(integration_client)

    assert get_ticket(admin, ticket)["alarmClearedAt"] is not None
    assert list_updates(admin, ticket)[-1]["kind"] == "alarm_cleared"


def test_clear_shows_no_badge_while_another_asset_has_the_alarm(
    integration_client, admin, site, ticket
):
    post_alarm(integration_client, assetSerial=create_asset(admin, site)["serial"])

    clear_alarm(integration_client)

    assert get_ticket(admin, ticket)["alarmClearedAt"] is None


def test_raise_rise_and_clear_in_one_batch_update_the_new_ticket(integration_client, admin):
    events = [{"severity": "major"}, {}, {"clearedAt": datetime.now(UTC)}]

    post_alarms(integration_client, [build_alarm(**event) for event in events])

    [ticket] = admin.list_records("ticket")
    assert (ticket["severity"], ticket["alarmClearedAt"] is not None) == ("critical", True)


def test_new_raise_reopens_a_resolved_ticket_and_removes_the_badge(
    integration_client, admin, ticket
):
    clear_alarm(integration_client)
    advance_ticket(admin, ticket, "resolved")

    post_alarm(integration_client, severity="major")

    [record] = admin.list_records("ticket")
    assert (record["status"], record["resolvedAt"], record["alarmClearedAt"]) == (
        "in_progress",
        None,
        None,
    )


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [("resolved", ["resolved"]), ("closed", ["closed", "open"]), ("cancelled", ["cancelled"])],
)
def test_repeat_creates_a_ticket_only_after_closing(
    integration_client, admin, ticket, status, expected_statuses
):
    advance_ticket(admin, ticket, status)

    post_alarm(integration_client, severity="major")

    assert list_statuses(admin) == expected_statuses


@pytest.mark.parametrize("status", ["closed", "cancelled"])
def test_new_raise_after_a_finished_ticket_creates_another(
    integration_client, admin, ticket, status
):
    advance_ticket(admin, ticket, status)
    clear_alarm(integration_client)

    post_alarm(integration_client)

    assert list_statuses(admin) == [status, "open"]


def test_long_message_is_cut_to_the_title_limit(integration_client, admin):
    post_alarm(integration_client, message="x" * 500)

    assert len(admin.list_records("ticket")[0]["title"]) == 200


def test_new_raise_returns_the_ticket_of_a_deactivated_technician_to_open(
    integration_client, admin, technician, ticket
):
    clear_alarm(integration_client)
    advance_ticket(admin, ticket, "resolved")
    deactivate_member(admin, technician)

    post_alarm(integration_client)

    assert list_statuses(admin) == ["open"]


@pytest.mark.parametrize(
    ("message", "expected_title", "expected_description"),
    [
        ("Mains supply failed", "Mains supply failed", ""),
        ("", "MAINS_FAIL", ""),
        ("Mains failed\r\nPhase B is at 0 V", "Mains failed", "Mains failed\r\nPhase B is at 0 V"),
        ("x" * 201, "x" * 200, "x" * 201),
    ],
    ids=["short", "empty", "two_lines", "long"],
)
def test_description_holds_the_message_only_if_the_title_shortened_it(
    integration_client, admin, site, message, expected_title, expected_description
):
    post_alarm(integration_client, message=message)

    [ticket] = admin.list_records("ticket")
    assert (ticket["title"], ticket["description"]) == (expected_title, expected_description)
