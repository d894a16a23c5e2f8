"""Loads a ticket within the caller's scope, under its site's lock."""

from uuid import UUID

from sqlmodel import select

from mastline.changes.context import UserWriteContext
from mastline.core.errors import NotFoundError
from mastline.models.sites import Site
from mastline.models.tickets import Ticket
from mastline.sites.lookup import lock_site, lock_site_for_evidence


def lock_ticket(
    context: UserWriteContext, ticket_id: UUID, *, is_evidence: bool = False
) -> tuple[Ticket, Site]:
    """`is_evidence` also admits an archived site and recently revoked access."""
    not_found_error = NotFoundError(
        "ticket_not_found",
        "This ticket is no longer available",
        f"ticket_id={ticket_id} does not exist or is out of scope",
    )
    site_id = context.session.exec(select(Ticket.site_id).where(Ticket.id == ticket_id)).first()
    if site_id is None:
        raise not_found_error
    try:
        site = (lock_site_for_evidence if is_evidence else lock_site)(context, site_id)
    except NotFoundError as error:
        raise not_found_error from error
    ticket = context.session.get(Ticket, ticket_id, populate_existing=True)
    if ticket is None:
        raise not_found_error
    return ticket, site
