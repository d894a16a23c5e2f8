from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.tickets import (
    apply_transition,
    create_ticket,
    get_past_time,
    get_ticket,
    list_notification_titles,
    list_updates,
    send_transition,
)

START_TIME = get_past_time(hours=12).replace(microsecond=0)


def get_time(hour):
    return START_TIME + timedelta(hours=hour)


def list_superseded_kinds(device, ticket):
    return [update["kind"] for update in list_updates(device, ticket) if update["isSuperseded"]]


@pytest.fixture
def ticket(organisation, admin, technician):
    """Assigned at hour 0, at a site that the technician sees only through this ticket."""
    return create_ticket(admin, organisation.create_site(), get_time(0), assigneeId=technician.id)


@pytest.fixture
def colleague(organisation):
    return organisation.create_user("technician", name="Ngozi Eze")


@pytest.mark.parametrize("arrival_order", [("start", "cancel"), ("cancel", "start")])
def test_latest_change_wins_in_any_arrival_order(admin, ticket, arrival_order):
    hours = {"cancel": 1, "start": 2}

    for action in arrival_order:
        apply_transition(admin, ticket, action, base=ticket["id"], at=get_time(hours[action]))

    record = get_ticket(admin, ticket)
    assert (record["status"], record["closedAt"]) == ("in_progress", None)
    assert list_superseded_kinds(admin, ticket) == ["cancelled"]


def test_clock_offset_corrects_the_device_time(admin, technician, ticket):
    apply_transition(admin, ticket, "cancel", at=get_time(2))

    apply_transition(
        technician,
        ticket,
        "start",
        base=ticket["id"],
        at=get_time(3),
        envelope={"clockOffsetMs": -2 * 3_600_000},
    )

    assert get_ticket(admin, ticket)["status"] == "cancelled"


def test_time_in_the_future_is_capped_at_arrival(admin, technician, ticket):
    apply_transition(technician, ticket, "start", at=datetime.now(UTC) + timedelta(days=9))

    apply_transition(admin, ticket, "cancel", base=ticket["id"])

    assert get_ticket(admin, ticket)["status"] == "cancelled"


def test_change_from_a_slow_clock_follows_its_base(admin, technician, ticket):
    apply_transition(technician, ticket, "start", at=get_time(-5))

    assert [update["kind"] for update in list_updates(admin, ticket)] == ["created", "started"]
    assert get_ticket(admin, ticket)["status"] == "in_progress"


def test_superseded_change_is_a_valid_base(admin, technician, colleague, ticket):
    apply_transition(admin, ticket, "assign", at=get_time(2), assigneeId=colleague.id)
    start_id = apply_transition(technician, ticket, "start", base=ticket["id"], at=get_time(1))

    apply_transition(technician, ticket, "resolve", base=start_id, at=get_time(3))

    record = get_ticket(admin, ticket)
    assert (record["status"], record["assigneeId"]) == ("resolved", colleague.id)
    assert datetime.fromisoformat(record["resolvedAt"]) == get_time(3)


def test_losing_offline_chain_is_kept_with_its_text_and_photos(
    admin, technician, colleague, ticket
):
    photo_id = str(uuid4())
    apply_transition(admin, ticket, "assign", at=get_time(3), assigneeId=colleague.id)
    start_id = apply_transition(technician, ticket, "start", base=ticket["id"], at=get_time(1))

    resolve_id = apply_transition(
        technician, ticket, "resolve", base=start_id, at=get_time(2), photoIds=[photo_id]
    )

    update = admin.get_record("ticketUpdate", resolve_id)
    assert (update["text"], update["photoIds"]) == ("Belt replaced", [photo_id])
    assert list_superseded_kinds(admin, ticket) == ["started", "resolved"]
    assert get_ticket(admin, ticket)["resolvedAt"] is None


def test_superseded_resolution_notifies_nobody(admin, technician, colleague, ticket):
    start_id = apply_transition(technician, ticket, "start", at=get_time(1))
    apply_transition(admin, ticket, "assign", at=get_time(3), assigneeId=colleague.id)

    apply_transition(technician, ticket, "resolve", base=start_id, at=get_time(2))

    assert list_notification_titles(admin, "ticket_resolved") == []


def test_new_assignee_continues_from_the_former_assignee_start(
    admin, technician, colleague, ticket
):
    apply_transition(admin, ticket, "assign", at=get_time(1), assigneeId=colleague.id)
    apply_transition(technician, ticket, "start", base=ticket["id"], at=get_time(2))

    apply_transition(colleague, ticket, "resolve")

    assert get_ticket(admin, ticket)["status"] == "resolved"


def test_former_assignee_cannot_build_on_the_reassignment(admin, technician, colleague, ticket):
    assign_id = apply_transition(admin, ticket, "assign", assigneeId=colleague.id)

    result = send_transition(technician, ticket, "start", base=assign_id)

    assert result["error"]["code"] == "not_assignee"


def test_earlier_assignment_that_arrives_later_loses(admin, technician, colleague, ticket):
    apply_transition(admin, ticket, "assign", at=get_time(2), assigneeId=technician.id)

    apply_transition(
        admin, ticket, "assign", base=ticket["id"], at=get_time(1), assigneeId=colleague.id
    )

    assert get_ticket(admin, ticket)["assigneeId"] == technician.id
    assert list_notification_titles(colleague, "ticket_assigned") == []


def test_transition_is_checked_against_its_base(technician, ticket):
    apply_transition(technician, ticket, "start")

    result = send_transition(technician, ticket, "resolve", base=ticket["id"])

    assert result["error"]["message"] == "Start the ticket before resolving it"


def test_change_with_an_unknown_base_is_stored_as_superseded(admin, technician, ticket):
    apply_transition(technician, ticket, "resolve", base=uuid4())

    assert get_ticket(admin, ticket)["status"] == "assigned"
    assert list_superseded_kinds(admin, ticket) == ["resolved"]


def test_unknown_base_does_not_let_a_technician_resolve_a_colleagues_ticket(
    admin, colleague, ticket
):
    admin.apply("site.update", {"id": ticket["siteId"], "technicianId": colleague.id})

    result = send_transition(colleague, ticket, "resolve", base=uuid4())

    assert (result["statusCode"], result["error"]["code"]) == (403, "not_assignee")


def test_unknown_base_does_not_let_a_technician_close(technician, ticket):
    assert send_transition(technician, ticket, "close", base=uuid4())["statusCode"] == 403


def test_late_work_at_a_deleted_site_is_stored_without_reopening(admin, technician, ticket):
    apply_transition(admin, ticket, "cancel", at=get_time(1))
    admin.apply("site.delete", {"id": ticket["siteId"]})
    start_id = apply_transition(technician, ticket, "start", base=ticket["id"], at=get_time(2))

    apply_transition(technician, ticket, "resolve", base=start_id, at=get_time(3))

    assert get_ticket(admin, ticket)["status"] == "cancelled"
    assert list_superseded_kinds(admin, ticket) == ["started", "resolved"]


def test_comment_is_accepted_after_access_was_revoked(admin, technician, colleague, ticket):
    apply_transition(admin, ticket, "assign", assigneeId=colleague.id)

    update_id = technician.apply("ticket.comment", {"id": ticket["id"], "text": "Gate is locked"})

    assert admin.get_record("ticketUpdate", update_id)["authorId"] == technician.id
