"""Takes out of replicas what the passing of time removes: old records and lapsed site access."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists
from sqlmodel import Session, col, select

from mastline.changes.context import WriteContext
from mastline.changes.entitlement import select_entitlements
from mastline.core.database import get_engine
from mastline.core.jobs import Job
from mastline.models.changes import Change, SiteAccess
from mastline.models.sites import Site
from mastline.sites.lookup import lock_sites
from mastline.sync.registry import ENTITIES

# Each batch is one transaction, so these bound how long other writers wait for its locks.
RECORD_BATCH_SIZE = 500
SITE_BATCH_SIZE = 100


def age_out_records(session: Session, now: datetime) -> None:
    for entity in ENTITIES.values():
        if entity.select_expired_ids is None:
            continue
        expired_ids = entity.select_expired_ids(now).subquery().c[0]
        candidates = select(col(Change.org_id), col(Change.scope_id), col(Change.record_id)).where(
            Change.entity == entity.name,
            ~col(Change.is_removed),
            col(Change.record_id).in_(select(expired_ids)),
        )
        ordered_candidates = candidates.order_by(col(Change.org_id), col(Change.scope_id))
        for org_id, rows in _stream_batches(ordered_candidates, RECORD_BATCH_SIZE):
            record_ids = [row.record_id for row in rows]
            # A reopening holds its site's lock, so the second check cannot go stale. Scopes that
            # are not sites match no row; their records never come back.
            lock_sites(session, {row.scope_id for row in rows})
            still_expired_ids = set(
                session.exec(select(expired_ids).where(expired_ids.in_(record_ids)))
            )
            context = WriteContext(session=session, org_id=org_id, now=now)
            for row in rows:
                if row.record_id in still_expired_ids:
                    context.record_removal(entity.name, row.record_id, row.scope_id)
            context.commit()


def revoke_lapsed_access(session: Session, now: datetime) -> None:
    entitlements = select_entitlements(now)
    is_entitled = exists().where(
        entitlements.c.user_id == SiteAccess.user_id, entitlements.c.site_id == SiteAccess.site_id
    )
    lapsed_sites = (
        select(col(Site.org_id), col(Site.id))
        .join(SiteAccess, col(SiteAccess.site_id) == Site.id)
        .where(col(SiteAccess.revoked_sequence).is_(None), ~is_entitled)
        .distinct()
    )
    for org_id, rows in _stream_batches(lapsed_sites, SITE_BATCH_SIZE):
        # The commit decides again under the counter's lock, so a new assignment keeps its access.
        context = WriteContext(session=session, org_id=org_id, now=now)
        for row in rows:
            context.invalidate_site_access(row.id)
        context.commit()


def _stream_batches(
    statement: Select[Any, Any] | Select[Any, Any, Any], batch_size: int
) -> Iterator[tuple[UUID, list[Any]]]:
    """Yield rows in batches of one `org_id` each, from a connection that the commits do not end."""
    with get_engine().connect() as connection:
        for partition in connection.execute(
            statement.execution_options(yield_per=batch_size)
        ).partitions():
            batches: dict[UUID, list[Any]] = defaultdict(list)
            for row in partition:
                batches[row.org_id].append(row)
            yield from batches.items()


JOBS = [
    Job("age-out-records", timedelta(days=1), age_out_records),
    Job("revoke-lapsed-access", timedelta(days=1), revoke_lapsed_access),
]
