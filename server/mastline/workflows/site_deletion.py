"""Deleting a site archives it: its history stays, and its code is free again."""

from sqlmodel import col, func, select

from mastline.alarms.service import clear_site_alarms
from mastline.assets.service import delete_site_assets
from mastline.changes.context import UserWriteContext
from mastline.changes.mutations import MutationHandlers
from mastline.core.errors import ConflictError
from mastline.models.tickets import Ticket
from mastline.sites.lookup import lock_site
from mastline.sites.schemas import SiteDeleteMutation
from mastline.tasks.service import cancel_site_tasks


def delete_site(context: UserWriteContext, mutation: SiteDeleteMutation) -> None:
    context.actor.require_supervisor()
    site = lock_site(context, mutation.payload.id)
    open_ticket_count = context.session.exec(
        select(func.count()).where(Ticket.site_id == site.id, col(Ticket.closed_at).is_(None))
    ).one()
    if open_ticket_count:
        raise ConflictError(
            "site_has_open_tickets",
            _describe_open_tickets(open_ticket_count),
            f"site_id={site.id} has open_ticket_count={open_ticket_count}",
        )
    cancel_site_tasks(context, site.id)
    clear_site_alarms(context, site)
    delete_site_assets(context, site.id)
    site.archived_at = context.now
    context.record_removal("site", site.id, site.id)
    context.invalidate_site_access(site.id)


def _describe_open_tickets(ticket_count: int) -> str:
    if ticket_count == 1:
        return "This site has 1 open ticket. Close it before deleting the site."
    return f"This site has {ticket_count:,} open tickets. Close them before deleting the site."


MUTATION_HANDLERS: MutationHandlers = {SiteDeleteMutation: delete_site}
