"""Set-based queries for a batch of rows."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, String, any_, literal
from sqlmodel import Session, col, func, select

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.context import UserWriteContext
from mastline.core.database import match_any
from mastline.models.assets import Asset
from mastline.models.changes import SiteAccess
from mastline.models.sites import Site, build_code_key


def load_sites_by_code(
    context: UserWriteContext, codes: Collection[str], *, should_lock: bool
) -> tuple[dict[str, Site], set[UUID]]:
    """Return unarchived sites by `build_code_key(code)`, and the ids of those in scope."""
    # One index probe per code. With `code_key = ANY(...)`, the planner scans all of the
    # organisation's sites for each batch while its statistics lag behind the import.
    code_key = func.unnest(
        literal(list(set(map(build_code_key, codes))), ARRAY(String))
    ).column_valued()
    site_id = select(Site.id).where(
        Site.org_id == context.org_id, Site.code_key == code_key, col(Site.archived_at).is_(None)
    )
    site_ids = context.session.exec(select(code_key, site_id.scalar_subquery()))
    statement = select(Site).where(
        match_any(Site.id, [found_id for _, found_id in site_ids if found_id]),
        col(Site.archived_at).is_(None),
    )
    if should_lock:
        statement = statement.order_by(col(Site.id)).with_for_update(key_share=True)
    sites = context.session.exec(statement.execution_options(populate_existing=True)).all()
    accessible_ids = context.session.exec(
        select_accessible_site_ids(context.actor.id).where(
            match_any(SiteAccess.site_id, [site.id for site in sites])
        )
    )
    return {site.code_key: site for site in sites}, set(accessible_ids)


def list_site_assets(
    session: Session, site_ids: Collection[UUID], serials: Collection[str] | None
) -> Sequence[Asset]:
    statement = select(Asset).where(
        match_any(Asset.site_id, site_ids), col(Asset.deleted_at).is_(None)
    )
    if serials is not None:
        statement = statement.where(_match_serials(serials))
    return session.exec(statement.order_by(col(Asset.created_at), col(Asset.id))).all()


def find_installed_serials(
    context: UserWriteContext, serials: Collection[str]
) -> dict[tuple[str, str], str]:
    """Map the case-folded make and serial of installed assets to their site's code."""
    site_code = select(Site.code).where(Site.id == Asset.site_id).scalar_subquery()
    rows = context.session.exec(
        select(Asset.make, Asset.serial, site_code).where(
            Asset.org_id == context.org_id,
            _match_serials(serials),
            Asset.status != "removed",
            col(Asset.deleted_at).is_(None),
        )
    )
    return {(make.casefold(), serial.casefold()): code for make, serial, code in rows}


def _match_serials(serials: Collection[str]) -> ColumnElement[bool]:
    # SQL's lower() folds only ASCII in the C locale. A join with unnest() would let it fold both
    # sides, but is planned as a nested loop while the table's statistics lag behind an import.
    lower_serials = {serial.lower() for serial in serials}
    lower_serials |= {serial.encode().lower().decode() for serial in serials}
    return func.lower(Asset.serial) == any_(literal(list(lower_serials), ARRAY(String)))
