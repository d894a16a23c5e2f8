"""Creates tickets, one or many, with their numbers and first timeline entries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import select

from mastline.accounts.lookup import get_assignable_technician
from mastline.changes.access import has_site_access
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.database import match_any
from mastline.core.limits import MAX_NAME_LENGTH
from mastline.models.base import Severity
from mastline.models.sites import Site
from mastline.models.tickets import Ticket, TicketSource, TicketUpdate
from mastline.notifications.service import notify_users
from mastline.sites.field_reports import lock_site_for_report
from mastline.sites.references import get_site_alarm, require_site_asset
from mastline.tickets.notifications import build_ticket_event
from mastline.tickets.rules import compute_due_at
from mastline.tickets.schemas import TicketCreatePayload
from mastline.tickets.timeline import add_server_status_change, load_timelines

# Each row's `number` arrives as its 1-based position in the batch.
INSERT_TICKETS = text("""
    WITH counter AS (
        INSERT INTO ticket_counter (org_id, last_number) VALUES (:org_id, :ticket_count)
        ON CONFLICT (org_id)
        DO UPDATE SET last_number = ticket_counter.last_number + excluded.last_number
        RETURNING last_number - :ticket_count AS previous_number
    ), inserted AS (
        INSERT INTO ticket (
            id, org_id, number, site_id, asset_id, alarm_id, alarm_code, alarm_cleared_at,
            external_id, title, description, severity, status, status_update_id, assignee_id,
            created_by, source, created_at, due_at
        )
        SELECT
            id, :org_id, previous_number + number, site_id, asset_id, alarm_id, alarm_code,
            alarm_cleared_at, external_id, title, description, severity, status, id, assignee_id,
            created_by, source, created_at, due_at
        FROM counter, json_populate_recordset(CAST(NULL AS ticket), CAST(:rows AS json))
        RETURNING id, site_id, created_by, status, assignee_id, created_at
    )
    INSERT INTO ticket_update (
        id, ticket_id, site_id, author_id, kind, text, photo_ids, status_to, assignee_id, at,
        is_superseded
    )
    SELECT id, id, site_id, created_by, 'created', '', '{}', status, assignee_id, created_at, false
    FROM inserted
""")


@dataclass(kw_only=True)
class NewTicket:
    id: UUID = field(default_factory=uuid4)
    site_id: UUID
    title: str
    severity: Severity
    description: str = ""
    asset_id: UUID | None = None
    alarm_id: UUID | None = None
    alarm_code: str | None = None
    alarm_cleared_at: datetime | None = None
    external_id: str | None = None
    assignee_id: UUID | None = None
    created_by: UUID | None = None
    source: TicketSource = "auto"
    # None means the transaction's time.
    created_at: datetime | None = None


def create_tickets(context: WriteContext, tickets: Sequence[NewTicket]) -> None:
    """The caller has locked the tickets' sites and checked the ids that they refer to."""
    if not tickets:
        return
    rows = []
    for position, ticket in enumerate(tickets, start=1):
        created_at = ticket.created_at or context.now
        rows.append(
            {
                **vars(ticket),
                "number": position,
                "title": ticket.title[:MAX_NAME_LENGTH],
                "status": "assigned" if ticket.assignee_id else "open",
                "created_at": created_at,
                "due_at": compute_due_at(ticket.severity, created_at),
            }
        )
        context.record_change("ticket", ticket.id, ticket.site_id)
        context.record_change("ticketUpdate", ticket.id, ticket.site_id)
    context.session.flush()
    context.session.connection().execute(
        INSERT_TICKETS,
        {"org_id": context.org_id, "ticket_count": len(rows), "rows": to_json(rows).decode()},
    )
    _announce_assignments(context, [ticket.id for ticket in tickets if ticket.assignee_id])


def create_user_ticket(
    context: UserWriteContext,
    payload: TicketCreatePayload,
    *,
    source: TicketSource,
    created_at: datetime | None = None,
) -> Ticket:
    session = context.session
    site = lock_site_for_report(context, payload.site_id)
    require_site_asset(session, site.id, payload.asset_id)
    alarm = get_site_alarm(session, site.id, payload.alarm_id) if payload.alarm_id else None
    if payload.assignee_id is not None:
        # A technician may take a ticket that they raise, but not give it to a colleague.
        if payload.assignee_id != context.actor.id:
            context.actor.require_supervisor()
        get_assignable_technician(context, payload.assignee_id)
    # A ticket's first update has the ticket's id, so this check covers both tables.
    require_unused_id(session, TicketUpdate, payload.id)
    ticket = NewTicket(
        id=payload.id,
        site_id=site.id,
        title=payload.title,
        severity=payload.severity,
        description=payload.description,
        asset_id=payload.asset_id,
        alarm_id=alarm.id if alarm else None,
        alarm_code=alarm.code if alarm else None,
        alarm_cleared_at=alarm.cleared_at if alarm else None,
        assignee_id=payload.assignee_id,
        created_by=context.actor.id,
        source=source,
        created_at=created_at,
    )
    create_tickets(context, [ticket])
    created_ticket = session.get_one(Ticket, ticket.id)
    if payload.assignee_id is not None and not has_site_access(session, context.actor.id, site.id):
        # Holding the ticket would give a reassigned technician their access back.
        timeline = load_timelines(session, [ticket.id])[ticket.id]
        add_server_status_change(
            context, created_ticket, timeline, kind="unassigned", status_to="open"
        )
    return created_ticket


def _announce_assignments(context: WriteContext, ticket_ids: list[UUID]) -> None:
    if not ticket_ids:
        return
    rows = context.session.exec(
        select(Ticket, Site).join(Site).where(match_any(Ticket.id, ticket_ids))
    ).all()
    for _, site in rows:
        context.invalidate_site_access(site.id)
    notify_users(
        context, [build_ticket_event("ticket_assigned", ticket, site) for ticket, site in rows]
    )
