"""Scope for the faults that users report: tickets, alarms and asset statuses."""

from uuid import UUID

from mastline.changes.context import UserWriteContext
from mastline.core.errors import NotFoundError
from mastline.models.sites import Site
from mastline.sites.lookup import lock_site, lock_site_for_evidence


def lock_site_for_report(context: UserWriteContext, site_id: UUID) -> Site:
    """Like `lock_site`, but also admit a technician who was reassigned while offline."""
    if context.actor.is_supervisor:
        return lock_site(context, site_id)
    site = lock_site_for_evidence(context, site_id)
    if site.archived_at is not None:
        raise NotFoundError("site_archived", "This site has been deleted", f"site_id={site_id}")
    return site
