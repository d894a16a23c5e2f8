"""Loads and locks sites within the caller's scope.

A write to a site's alarms, tickets, tasks or fuel locks the site's row first, so such writes run
one at a time per site. Several sites are locked in id order.
"""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import text
from sqlmodel import Session, col, select

from mastline.changes.access import has_recent_site_access, has_site_access
from mastline.changes.actor import Actor
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.core.database import match_parameter
from mastline.core.errors import NotFoundError
from mastline.models.accounts import Region
from mastline.models.sites import Site, build_code_key

LOCK_SITES = (
    select(Site)
    .where(match_parameter(Site.id, "site_ids"))
    .order_by(col(Site.id))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
# One index probe per code. With `code_key = ANY(...)`, the planner scans all of the organisation's
# sites until it has statistics, as after a first import.
LOCK_SITE_SUMMARIES = text("""
    SELECT code_key, id, code, name, archived_at FROM site
    WHERE id = ANY(ARRAY(
        SELECT (
            SELECT id FROM site WHERE org_id = :org_id AND code_key = key AND archived_at IS NULL
        )
        FROM unnest(CAST(:code_keys AS text[])) AS key
    ))
    ORDER BY id FOR NO KEY UPDATE
""")


class SiteSummary(NamedTuple):
    id: UUID
    code: str
    name: str


def lock_sites(session: Session, site_ids: Collection[UUID]) -> dict[UUID, Site]:
    """Lock and reload sites, without a scope check."""
    sites = session.exec(LOCK_SITES, params={"site_ids": list(site_ids)})
    return {site.id: site for site in sites}


def lock_site_summaries(context: WriteContext, codes: Collection[str]) -> dict[str, SiteSummary]:
    """Lock the organisation's unarchived sites with these codes, keyed by `build_code_key`."""
    rows = context.session.connection().execute(
        LOCK_SITE_SUMMARIES,
        {"org_id": context.org_id, "code_keys": list({build_code_key(code) for code in codes})},
    )
    # A site can be archived while this waits for its lock.
    return {
        key: SiteSummary(site_id, code, name)
        for key, site_id, code, name, archived_at in rows.all()
        if archived_at is None
    }


def lock_site(context: UserWriteContext, site_id: UUID) -> Site:
    """Lock an unarchived site that the actor has access to."""
    if not has_site_access(context.session, context.actor.id, site_id):
        raise build_site_not_found_error(site_id)
    site = lock_sites(context.session, [site_id])[site_id]
    if site.archived_at is not None:
        raise NotFoundError("site_archived", "This site has been deleted", f"site_id={site_id}")
    return site


def lock_site_for_evidence(context: UserWriteContext, site_id: UUID) -> Site:
    """Lock a site for field work, which is also accepted after archiving or a recent revocation."""
    if not has_recent_site_access(context.session, context.actor.id, site_id, context.now):
        raise build_site_not_found_error(site_id)
    return lock_sites(context.session, [site_id])[site_id]


def get_readable_site(session: Session, actor: Actor, site_id: UUID) -> Site:
    if not has_site_access(session, actor.id, site_id):
        raise build_site_not_found_error(site_id)
    return session.get_one(Site, site_id)


def get_site_time_zone(session: Session, site: Site) -> ZoneInfo:
    return ZoneInfo(session.get_one(Region, site.region_id).time_zone)


def build_site_not_found_error(site_id: UUID) -> NotFoundError:
    return NotFoundError(
        "site_not_found",
        "This site is not one of your sites",
        f"site_id={site_id} does not exist or is out of scope",
    )


def build_unknown_site_code_error(site_code: str) -> NotFoundError:
    return NotFoundError(
        "site_not_found", f"No site has the code {site_code}", f"site_code={site_code!r}"
    )
