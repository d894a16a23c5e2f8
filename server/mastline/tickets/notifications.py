"""The wording and recipients of ticket notifications."""

from mastline.models.notifications import NotificationKind
from mastline.models.sites import Site
from mastline.models.tickets import Ticket
from mastline.notifications.service import NotificationEvent

TITLE_ENDINGS: dict[NotificationKind, str] = {
    "ticket_assigned": "was assigned to you",
    "ticket_resolved": "was resolved",
    "ticket_overdue": "is overdue",
}


def build_ticket_event(kind: NotificationKind, ticket: Ticket, site: Site) -> NotificationEvent:
    assignee_ids = [ticket.assignee_id] if ticket.assignee_id else []
    return NotificationEvent(
        kind=kind,
        title=f"Ticket #{ticket.number} {TITLE_ENDINGS[kind]}",
        body=f"{site.code} · {ticket.title}",
        site_id=site.id,
        target_entity="ticket",
        target_id=ticket.id,
        recipients=assignee_ids if kind == "ticket_assigned" else "site_supervisors",
    )
