"""Deleting a ticket, and undoing that when an update made offline arrives afterwards.

Only a ticket without updates can be deleted, so the outcome is the same in either arrival order.
"""

from uuid import UUID

from mastline.changes.access import has_recent_site_access
from mastline.changes.context import UserWriteContext
from mastline.models.tickets import DeletedTicket, Ticket, TicketUpdate
from mastline.sites.lookup import lock_sites
from mastline.tickets.timeline import add_server_status_change, add_update


def remove_ticket(context: UserWriteContext, ticket: Ticket, creation_update: TicketUpdate) -> None:
    """The caller holds the site's lock."""
    session = context.session
    session.merge(
        DeletedTicket(
            id=ticket.id,
            site_id=ticket.site_id,
            ticket=ticket.model_dump(mode="json"),
            creation_update=creation_update.model_dump(mode="json"),
        )
    )
    session.delete(creation_update)
    session.flush()
    session.delete(ticket)
    context.record_removal("ticketUpdate", ticket.id, ticket.site_id)
    context.record_removal("ticket", ticket.id, ticket.site_id)


def restore_deleted_ticket(context: UserWriteContext, ticket_id: UUID) -> None:
    """Do nothing unless the ticket was deleted from a site in the actor's scope."""
    session = context.session
    deleted = session.get(DeletedTicket, ticket_id)
    if deleted is None or not has_recent_site_access(
        session, context.actor.id, deleted.site_id, context.now
    ):
        return
    site = lock_sites(session, [deleted.site_id])[deleted.site_id]
    # A concurrent request may have restored it while this one waited for the lock.
    if session.get(TicketUpdate, ticket_id) is not None:
        return
    ticket = Ticket.model_validate(deleted.ticket)
    creation_update = TicketUpdate.model_validate(deleted.creation_update)
    session.add(ticket)
    session.flush()
    add_update(context, creation_update)
    session.delete(deleted)
    context.record_change("ticket", ticket_id, site.id)
    if site.archived_at is not None:
        # A deleted site has no open tickets.
        add_server_status_change(
            context,
            ticket,
            {ticket_id: creation_update},
            kind="cancelled",
            status_to="cancelled",
            text="The site was deleted",
        )
