"""Keeps tickets in step with alarms. A ticket is linked to a site and an alarm code."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlmodel import Session, col, select

from mastline.alarms.rules import AlarmOutcome
from mastline.changes.context import WriteContext
from mastline.core.database import insert_rows, match_parameter
from mastline.core.limits import MAX_NAME_LENGTH
from mastline.models.alarms import Alarm
from mastline.models.base import Severity
from mastline.models.tickets import Ticket, TicketUpdate, TicketUpdateKind
from mastline.tickets.creation import NewTicket, create_tickets
from mastline.tickets.links import AlarmLink, LinkedTicket, load_latest_linked_tickets
from mastline.tickets.rules import compute_due_at, is_more_severe
from mastline.tickets.timeline import (
    Timeline,
    add_server_status_change,
    load_timelines,
    unassign_deactivated_users,
)

TICKET_CHANGING_KINDS = ("raised", "escalated", "cleared")

SELECT_OPEN_ALARMS = select(col(Alarm.site_id), col(Alarm.code), col(Alarm.id)).where(
    match_parameter(Alarm.site_id, "site_ids"),
    match_parameter(Alarm.code, "codes"),
    col(Alarm.cleared_at).is_(None),
)
SELECT_OPEN_TICKETS = (
    select(Ticket)
    .where(
        match_parameter(Ticket.site_id, "site_ids"),
        match_parameter(Ticket.alarm_code, "codes"),
        col(Ticket.closed_at).is_(None),
    )
    .execution_options(populate_existing=True)
)


class Note(NamedTuple):
    """A timeline entry that does not change the status."""

    kind: TicketUpdateKind
    text: str = ""


def update_tickets(context: WriteContext, outcomes: Sequence[AlarmOutcome]) -> None:
    relevant_outcomes = [
        outcome
        for outcome in outcomes
        if outcome.kind in TICKET_CHANGING_KINDS or _requires_ticket(outcome)
    ]
    latest_tickets = load_latest_linked_tickets(
        context.session, {_get_link(outcome) for outcome in relevant_outcomes}
    )
    open_links = {link for link, ticket in latest_tickets.items() if ticket.closed_at is None}
    new_tickets: dict[AlarmLink, NewTicket] = {}
    follow_ups = []
    for outcome in relevant_outcomes:
        link = _get_link(outcome)
        if link in open_links or link in new_tickets:
            if outcome.kind in TICKET_CHANGING_KINDS:
                follow_ups.append(outcome)
        elif _requires_ticket(outcome) and not _was_dismissed(outcome, latest_tickets.get(link)):
            new_tickets[link] = _build_ticket(outcome)
    # Creating a ticket locks the organisation's ticket counter until the commit, so it comes late.
    _update_open_tickets(context, [item for item in follow_ups if _get_link(item) in open_links])
    create_tickets(context, list(new_tickets.values()))
    _update_open_tickets(context, [item for item in follow_ups if _get_link(item) in new_tickets])


def load_open_alarm_ids(session: Session, links: set[AlarmLink]) -> dict[AlarmLink, UUID]:
    """Return the id of an open alarm, of any asset, for each link that has one."""
    if not links:
        return {}
    rows = session.connection().execute(SELECT_OPEN_ALARMS, _build_link_parameters(links))
    return {(site_id, code): alarm_id for site_id, code, alarm_id in rows}


def _build_link_parameters(links: set[AlarmLink]) -> dict[str, list[Any]]:
    return {
        "site_ids": list({site_id for site_id, _ in links}),
        "codes": list({code for _, code in links}),
    }


def _get_link(outcome: AlarmOutcome) -> AlarmLink:
    return (outcome.alarm.site_id, outcome.alarm.code)


def _requires_ticket(outcome: AlarmOutcome) -> bool:
    return (
        outcome.kind not in ("cleared", "ignored")
        and outcome.event.severity != "minor"
        and outcome.event.source == "integration"
    )


def _was_dismissed(outcome: AlarmOutcome, ticket: LinkedTicket | None) -> bool:
    """True for a repeat of an alarm that was already open when its ticket was cancelled."""
    if outcome.kind == "raised" or ticket is None or ticket.closed_at is None:
        return False
    return ticket.status == "cancelled" and ticket.closed_at >= outcome.alarm.raised_at


def _build_ticket(outcome: AlarmOutcome) -> NewTicket:
    event = outcome.event
    title = event.message.partition("\n")[0][:MAX_NAME_LENGTH].rstrip() or event.code
    return NewTicket(
        site_id=event.site.id,
        asset_id=event.asset_id,
        alarm_id=outcome.alarm.id,
        alarm_code=event.code,
        title=title,
        description="" if event.message == title else event.message,
        severity=event.severity,
    )


def _update_open_tickets(context: WriteContext, outcomes: Sequence[AlarmOutcome]) -> None:
    if not outcomes:
        return
    session = context.session
    links = {_get_link(outcome) for outcome in outcomes}
    tickets = session.exec(SELECT_OPEN_TICKETS, params=_build_link_parameters(links)).all()
    tickets_by_link: dict[tuple[UUID, str | None], list[Ticket]] = defaultdict(list)
    for ticket in tickets:
        tickets_by_link[ticket.site_id, ticket.alarm_code].append(ticket)
    resolved_tickets = [ticket for ticket in tickets if ticket.status == "resolved"]
    timelines = load_timelines(session, [ticket.id for ticket in resolved_tickets])
    open_alarm_ids = load_open_alarm_ids(
        session, {_get_link(outcome) for outcome in outcomes if outcome.kind == "cleared"}
    )

    rows = [
        _build_note_row(context, ticket, note)
        for outcome in outcomes
        for ticket in tickets_by_link[_get_link(outcome)]
        for note in _apply_outcome(context, ticket, timelines[ticket.id], outcome, open_alarm_ids)
    ]
    insert_rows(session, TicketUpdate, rows)
    for row in rows:
        context.record_change("ticketUpdate", row["id"], row["site_id"])
    unassign_deactivated_users(context, resolved_tickets, timelines)


def _apply_outcome(
    context: WriteContext,
    ticket: Ticket,
    timeline: Timeline,
    outcome: AlarmOutcome,
    open_alarm_ids: Mapping[AlarmLink, UUID],
) -> list[Note]:
    """Update `ticket`, and return the notes for its timeline."""
    context.record_change("ticket", ticket.id, ticket.site_id)
    if outcome.kind == "cleared":
        # The same code may still be open on another asset.
        if _get_link(outcome) not in open_alarm_ids:
            ticket.alarm_cleared_at = outcome.alarm.cleared_at
        return [Note("alarm_cleared")]
    notes = (
        _record_new_raise(context, ticket, timeline, outcome) if outcome.kind == "raised" else []
    )
    return notes + _raise_ticket_severity(context, ticket, outcome.event.severity)


def _record_new_raise(
    context: WriteContext, ticket: Ticket, timeline: Timeline, outcome: AlarmOutcome
) -> list[Note]:
    ticket.alarm_id = outcome.alarm.id
    ticket.alarm_cleared_at = None
    if ticket.status != "resolved":
        return [Note("alarm_raised", outcome.event.message)]
    add_server_status_change(
        context,
        ticket,
        timeline,
        kind="reopened",
        status_to="in_progress",
        text="The alarm was raised again.",
    )
    return []


def _raise_ticket_severity(context: WriteContext, ticket: Ticket, severity: Severity) -> list[Note]:
    if not is_more_severe(severity, ticket.severity):
        return []
    note = Note("severity_raised", f"From {ticket.severity} to {severity}.")
    ticket.severity = severity
    ticket.due_at = min(ticket.due_at, compute_due_at(severity, context.now))
    return [note]


def _build_note_row(context: WriteContext, ticket: Ticket, note: Note) -> dict[str, Any]:
    """A plain row: constructing a `TicketUpdate` costs more than storing one."""
    return {
        "id": uuid4(),
        "ticket_id": ticket.id,
        "site_id": ticket.site_id,
        "author_id": context.actor_id,
        "kind": note.kind,
        "text": note.text,
        "photo_ids": [],
        "assignee_id": ticket.assignee_id,
        "at": context.now,
        "is_superseded": False,
    }
