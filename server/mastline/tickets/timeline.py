"""Derives a ticket's status and assignee from its status changes, whatever order they arrive in.

Each status change names its base, so concurrent work forms branches. The latest change sets the
status and the latest assignment sets the assignee. A change is superseded unless it is that
assignment, or the latest change was built on it.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from mastline.changes.context import WriteContext
from mastline.core.database import match_any
from mastline.models.accounts import User
from mastline.models.tickets import Ticket, TicketStatus, TicketUpdate, TicketUpdateKind

ASSIGNMENT_KINDS = ("created", "assigned", "unassigned")
# The resolution of a JavaScript Date, so that the app sorts updates as the server does.
MIN_UPDATE_INTERVAL = timedelta(milliseconds=1)

# A ticket's status changes by id.
Timeline = dict[UUID, TicketUpdate]


def load_timelines(session: Session, ticket_ids: Collection[UUID]) -> dict[UUID, Timeline]:
    timelines: dict[UUID, Timeline] = defaultdict(dict)
    if ticket_ids:
        for update in session.exec(
            select(TicketUpdate).where(
                match_any(TicketUpdate.ticket_id, ticket_ids),
                col(TicketUpdate.status_to).is_not(None),
            )
        ):
            timelines[update.ticket_id][update.id] = update
    return timelines


def compute_update_time(base: TicketUpdate, requested_time: datetime) -> datetime:
    return max(requested_time, base.at + MIN_UPDATE_INTERVAL)


def find_assignment(timeline: Timeline, at: datetime) -> TicketUpdate:
    """Return the update that determines the assignee at the time `at`."""
    assignments = [update for update in timeline.values() if update.kind in ASSIGNMENT_KINDS]
    return _find_latest(
        update for update in assignments if update.at <= at or update.kind == "created"
    )


def collect_possible_assignee_ids(timeline: Timeline, base: TicketUpdate) -> set[UUID | None]:
    """Return each assignee that a device may have shown with `base`, as assignments arrived."""
    ancestor_ids = _collect_ancestor_ids(timeline, base)
    assignments = [update for update in timeline.values() if update.kind in ASSIGNMENT_KINDS]
    start_time = max(update.at for update in assignments if update.id in ancestor_ids)
    return {base.assignee_id} | {
        update.assignee_id
        for update in assignments
        if update.base_update_id is not None and start_time <= update.at <= base.at
    }


def add_update(context: WriteContext, update: TicketUpdate) -> None:
    context.session.add(update)
    context.record_change("ticketUpdate", update.id, update.site_id)


def add_status_change(
    context: WriteContext, ticket: Ticket, timeline: Timeline, update: TicketUpdate
) -> None:
    timeline[update.id] = update
    add_update(context, update)

    latest = _find_latest(timeline.values())
    assignment = find_assignment(timeline, latest.at)
    effective_ids = _collect_ancestor_ids(timeline, latest) | {assignment.id}
    for entry in timeline.values():
        is_superseded = entry.id not in effective_ids
        if entry.is_superseded != is_superseded:
            entry.is_superseded = is_superseded
            context.record_change("ticketUpdate", entry.id, entry.site_id)

    previous_entitlement = (ticket.assignee_id, ticket.closed_at)
    ticket.status = latest.status_to or ticket.status
    ticket.status_update_id = latest.id
    ticket.assignee_id = assignment.assignee_id
    ticket.resolved_at = _find_resolution_time(timeline, latest)
    ticket.closed_at = latest.at if ticket.status in ("closed", "cancelled") else None
    context.record_change("ticket", ticket.id, ticket.site_id)
    if (ticket.assignee_id, ticket.closed_at) != previous_entitlement:
        context.invalidate_site_access(ticket.site_id)


def add_server_status_change(
    context: WriteContext,
    ticket: Ticket,
    timeline: Timeline,
    *,
    kind: TicketUpdateKind,
    status_to: TicketStatus,
    text: str = "",
) -> None:
    """Add a change that follows the ticket's current status, and therefore always takes effect."""
    base = timeline[ticket.status_update_id]
    update = TicketUpdate(
        ticket_id=ticket.id,
        site_id=ticket.site_id,
        author_id=context.actor_id,
        kind=kind,
        text=text,
        status_to=status_to,
        base_update_id=base.id,
        assignee_id=None if kind == "unassigned" else ticket.assignee_id,
        at=compute_update_time(base, context.now),
    )
    add_status_change(context, ticket, timeline, update)


def unassign_deactivated_users(
    context: WriteContext, tickets: Collection[Ticket], timelines: dict[UUID, Timeline]
) -> None:
    """Return reopened tickets to `open` if their assignee has since been deactivated."""
    reopened_tickets = [ticket for ticket in tickets if ticket.status == "in_progress"]
    if not reopened_tickets:
        return
    assignee_ids = {ticket.assignee_id for ticket in reopened_tickets}
    deactivated_ids = set(
        context.session.exec(
            select(User.id).where(match_any(User.id, assignee_ids), ~col(User.active))
        )
    )
    for ticket in reopened_tickets:
        if ticket.assignee_id in deactivated_ids:
            add_server_status_change(
                context, ticket, timelines[ticket.id], kind="unassigned", status_to="open"
            )


def _find_latest(updates: Iterable[TicketUpdate]) -> TicketUpdate:
    """An update with an unknown base cannot win. The id breaks a tie."""
    candidates = (update for update in updates if update.base_update_id or update.kind == "created")
    return max(candidates, key=lambda update: (update.at, update.id))


def _collect_ancestor_ids(timeline: Timeline, update: TicketUpdate) -> set[UUID]:
    ancestor_ids = {update.id, update.ticket_id}
    while update.base_update_id is not None:
        update = timeline[update.base_update_id]
        ancestor_ids.add(update.id)
    return ancestor_ids


def _find_resolution_time(timeline: Timeline, latest: TicketUpdate) -> datetime | None:
    if latest.status_to == "closed" and latest.base_update_id is not None:
        return timeline[latest.base_update_id].at
    return latest.at if latest.status_to == "resolved" else None
