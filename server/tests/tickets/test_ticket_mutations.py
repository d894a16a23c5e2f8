from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from mastline.changes.context import WriteContext
from mastline.tickets.transitions import unassign_user_tickets
from tests.support.accounts import deactivate_member
from tests.support.assets import create_asset
from tests.support.photos import upload_photo
from tests.support.tickets import (
    apply_transition,
    build_ticket,
    create_ticket,
    create_ticket_with_status,
    get_ticket,
    list_notification_titles,
    list_updates,
    send_transition,
)


def test_unassigned_critical_ticket_is_open_and_due_in_4_hours(admin, site):
    ticket = create_ticket(admin, site, at="2026-03-01T12:00:00Z", severity="critical")

    record = get_ticket(admin, ticket)
    assert (record["status"], record["dueAt"]) == ("open", "2026-03-01T16:00:00Z")


def test_first_update_has_the_ticket_id(admin, site):
    ticket = create_ticket(admin, site)

    assert [(row["id"], row["kind"]) for row in list_updates(admin, ticket)] == [
        (ticket["id"], "created")
    ]


def test_ticket_created_with_an_assignee_is_assigned(admin, technician, site):
    ticket = create_ticket(admin, site, assigneeId=technician.id)

    assert get_ticket(technician, ticket)["status"] == "assigned"
    assert list_notification_titles(technician, "ticket_assigned") == [
        "Ticket #1 was assigned to you"
    ]


def test_concurrent_tickets_get_consecutive_numbers(organisation, admin):
    sites = [organisation.create_site() for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda site: create_ticket(admin, site), sites))

    assert sorted(row["number"] for row in admin.list_records("ticket")) == list(range(1, 9))


def test_each_organisation_numbers_its_own_tickets(admin, site, other_organisation):
    create_ticket(admin, site)

    ticket = create_ticket(other_organisation.admin, other_organisation.create_site())

    assert get_ticket(other_organisation.admin, ticket)["number"] == 1


def test_used_ticket_id_is_refused(admin, site):
    ticket = create_ticket(admin, site)

    assert admin.send("ticket.create", ticket)["error"]["code"] == "id_in_use"


def test_asset_of_another_site_is_refused(organisation, admin, site):
    asset = create_asset(admin, organisation.create_site())

    result = admin.send("ticket.create", build_ticket(site, assetId=asset["id"]))

    assert result["error"]["code"] == "asset_not_found"


def test_technician_cannot_raise_a_ticket_for_a_colleague(organisation, technician, site):
    colleague = organisation.create_user("technician")

    result = technician.send("ticket.create", build_ticket(site, assigneeId=colleague.id))

    assert result["statusCode"] == 403


def test_assignment_gives_the_technician_the_site_and_a_notification(organisation, admin, site):
    colleague = organisation.create_user("technician")
    ticket = create_ticket(admin, site)

    apply_transition(admin, ticket, "assign", assigneeId=colleague.id)

    assert colleague.get_record("site", site["id"])["code"] == "TWR-0142"
    assert len(list_notification_titles(colleague, "ticket_assigned")) == 1


def test_reassignment_returns_a_started_ticket_to_assigned(organisation, admin, site):
    ticket = create_ticket_with_status(admin, site, "in_progress")

    apply_transition(admin, ticket, "assign", assigneeId=organisation.create_user("technician").id)

    assert get_ticket(admin, ticket)["status"] == "assigned"


def test_reassigned_ticket_that_was_started_cannot_be_cancelled(admin, technician, site):
    ticket = create_ticket_with_status(admin, site, "in_progress")
    apply_transition(admin, ticket, "assign", assigneeId=technician.id)

    assert send_transition(admin, ticket, "cancel")["error"]["code"] == "invalid_transition"


def test_resolution_notifies_other_supervisors_only(admin, supervisor, technician, site):
    create_ticket_with_status(admin, site, "resolved")

    assert [
        list_notification_titles(device, "ticket_resolved")
        for device in (supervisor, admin, technician)
    ] == [["Ticket #1 was resolved"], [], []]


def test_resolution_needs_text(admin, technician, site):
    ticket = create_ticket_with_status(admin, site, "in_progress")

    assert send_transition(technician, ticket, "resolve", text=" ")["statusCode"] == 422


@pytest.mark.parametrize(
    ("status", "action"),
    [("assigned", "start"), ("in_progress", "resolve"), ("assigned", "comment")],
)
def test_field_action_needs_a_location(admin, technician, site, status, action):
    ticket = create_ticket_with_status(admin, site, status)

    result = send_transition(technician, ticket, action, envelope={"location": None})

    assert result["error"]["message"] == "Location is required to record site work"


def test_technician_cannot_start_a_colleague_ticket(organisation, admin, technician, site):
    ticket = create_ticket(admin, site, assigneeId=organisation.create_user("technician").id)

    assert send_transition(technician, ticket, "start")["error"]["code"] == "not_assignee"


def test_closed_ticket_keeps_its_resolution_time(admin, site):
    ticket = create_ticket_with_status(admin, site, "in_progress", at="2026-03-01T08:00:00Z")
    apply_transition(admin, ticket, "resolve", at="2026-03-01T09:00:00Z")

    apply_transition(admin, ticket, "close", at="2026-03-01T10:00:00Z")

    record = get_ticket(admin, ticket)
    assert (record["resolvedAt"], record["closedAt"]) == (
        "2026-03-01T09:00:00Z",
        "2026-03-01T10:00:00Z",
    )


def test_reopening_clears_the_resolution_time_and_keeps_the_due_time(admin, technician, site):
    ticket = create_ticket_with_status(admin, site, "resolved", at="2026-03-01T08:00:00Z")

    apply_transition(technician, ticket, "reopen")

    record = get_ticket(admin, ticket)
    assert (record["resolvedAt"], record["dueAt"]) == (None, "2026-03-02T08:00:00Z")


def test_critical_ticket_closes_once_a_photo_has_arrived(admin, technician, site):
    ticket = create_ticket_with_status(admin, site, "resolved", severity="critical")
    upload_photo(technician, "ticket", ticket["id"])

    assert send_transition(admin, ticket, "close")["statusCode"] == 200


def test_photo_that_has_not_arrived_does_not_allow_closing(admin, site):
    ticket = create_ticket_with_status(admin, site, "in_progress", severity="critical")
    apply_transition(admin, ticket, "resolve", photoIds=[uuid4()])

    assert send_transition(admin, ticket, "close")["error"]["code"] == "photo_required"


def test_photo_of_another_ticket_is_not_attached_and_does_not_count(admin, site):
    photo_id = uuid4()
    upload_photo(admin, "ticket", create_ticket(admin, site)["id"], id=photo_id)
    ticket = create_ticket_with_status(admin, site, "in_progress", severity="critical")

    apply_transition(admin, ticket, "resolve", photoIds=[photo_id])

    assert list_updates(admin, ticket)[-1]["photoIds"] == []
    assert send_transition(admin, ticket, "close")["error"]["code"] == "photo_required"


def test_comment_stores_its_position_and_pending_photo(admin, technician, site):
    ticket = create_ticket(admin, site)
    photo_id = str(uuid4())

    update_id = technician.apply("ticket.comment", {"id": ticket["id"], "photoIds": [photo_id]})

    update = admin.get_record("ticketUpdate", update_id)
    assert (update["lat"], update["photoIds"]) == (6.6018, [photo_id])


def test_empty_comment_is_refused(admin, site):
    result = admin.send("ticket.comment", {"id": create_ticket(admin, site)["id"], "text": " "})

    assert result["error"]["code"] == "empty_update"


def test_edited_severity_moves_the_due_time(admin, site):
    ticket = create_ticket(admin, site, at="2026-03-01T12:00:00Z")

    admin.apply("ticket.update", {"id": ticket["id"], "severity": "critical"})

    assert get_ticket(admin, ticket)["dueAt"] == "2026-03-01T16:00:00Z"


def test_technician_cannot_edit_a_ticket_that_someone_else_raised(admin, technician, site):
    ticket = create_ticket(admin, site, assigneeId=technician.id, severity="critical")

    result = technician.send("ticket.update", {"id": ticket["id"], "severity": "minor"})

    assert result["statusCode"] == 403


def test_closed_ticket_cannot_be_edited(admin, site):
    ticket = create_ticket_with_status(admin, site, "closed")

    assert admin.send("ticket.update", {"id": ticket["id"], "title": "X"})["statusCode"] == 409


def test_supervisor_deletes_their_untouched_ticket(admin, site):
    ticket = create_ticket(admin, site)
    admin.pull()

    admin.apply("ticket.delete", {"id": ticket["id"]})

    assert (admin.list_records("ticket"), admin.list_records("ticketUpdate")) == ([], [])


def test_ticket_with_a_comment_cannot_be_deleted(admin, site):
    ticket = create_ticket(admin, site)
    admin.apply("ticket.comment", {"id": ticket["id"], "text": "On my way"})

    assert admin.send("ticket.delete", {"id": ticket["id"]})["statusCode"] == 409


def test_supervisor_cannot_delete_a_colleague_ticket(admin, supervisor, site):
    ticket = create_ticket(admin, site)

    assert supervisor.send("ticket.delete", {"id": ticket["id"]})["error"]["code"] == "not_author"


def test_technician_cannot_delete_their_own_ticket(technician, site):
    ticket = create_ticket(technician, site)

    assert technician.send("ticket.delete", {"id": ticket["id"]})["statusCode"] == 403


@pytest.mark.parametrize("action", ["comment", "update", "start", "cancel", "reopen"])
def test_ticket_out_of_scope_is_not_found(organisation, other_organisation, admin, site, action):
    ticket = create_ticket(admin, site)
    outsiders = [
        other_organisation.admin,
        organisation.create_user("technician"),
        organisation.create_user("supervisor", region_ids=[organisation.create_region()]),
    ]

    results = [send_transition(user, ticket, action, base=ticket["id"]) for user in outsiders]

    assert [result["error"]["code"] for result in results] == ["ticket_not_found"] * 3


@pytest.mark.parametrize(
    ("status", "expected_status", "keeps_assignee"),
    [("assigned", "open", False), ("in_progress", "open", False), ("resolved", "resolved", True)],
)
def test_unassigning_returns_unresolved_work(
    organisation, admin, technician, site, db_session, status, expected_status, keeps_assignee
):
    ticket = create_ticket_with_status(admin, site, status)
    context = WriteContext(session=db_session, org_id=organisation.id)

    unassign_user_tickets(context, technician.user.id)
    context.commit()

    record = get_ticket(admin, ticket)
    assert (record["status"], record["assigneeId"] is not None) == (expected_status, keeps_assignee)


def test_reopened_ticket_of_a_deactivated_technician_returns_to_open(admin, technician, site):
    ticket = create_ticket_with_status(admin, site, "resolved")
    deactivate_member(admin, technician)

    apply_transition(admin, ticket, "reopen")

    record = get_ticket(admin, ticket)
    assert (record["status"], record["assigneeId"]) == ("open", None)
