"""`site_access`: the only definition of who sees which site."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, literal, update
from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.entitlement import select_entitlements
from mastline.core.database import match_any
from mastline.core.limits import RETENTION_PERIOD
from mastline.models.changes import SiteAccess


def select_accessible_site_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(SiteAccess.site_id).where(
        SiteAccess.user_id == user_id, col(SiteAccess.revoked_sequence).is_(None)
    )


def has_site_access(session: Session, user_id: UUID, site_id: UUID) -> bool:
    statement = select_accessible_site_ids(user_id).where(SiteAccess.site_id == site_id)
    return session.exec(statement).first() is not None


def has_recent_site_access(session: Session, user_id: UUID, site_id: UUID, now: datetime) -> bool:
    """Also true for access revoked within the retention period, for late evidence."""
    statement = select(SiteAccess.site_id).where(
        SiteAccess.user_id == user_id,
        SiteAccess.site_id == site_id,
        or_(
            col(SiteAccess.revoked_at).is_(None),
            col(SiteAccess.revoked_at) > now - RETENTION_PERIOD,
        ),
    )
    return session.exec(statement).first() is not None


def reconcile_site_access(
    session: Session,
    *,
    site_ids: Collection[UUID],
    user_ids: Collection[UUID],
    sequence: int,
    now: datetime,
) -> set[UUID]:
    """Grant and revoke access for `site_ids` and `user_ids`. Return the affected users' ids."""
    affected_user_ids: set[UUID] = set()
    for column_name, ids in (("site_id", site_ids), ("user_id", user_ids)):
        if ids:
            affected_user_ids |= _grant_access(session, column_name, ids, sequence, now)
            affected_user_ids |= _revoke_access(session, column_name, ids, sequence, now)
    return affected_user_ids


def _grant_access(
    session: Session, column_name: str, ids: Collection[UUID], sequence: int, now: datetime
) -> set[UUID]:
    entitlements = select_entitlements(now)
    grants = (
        select_columns(entitlements.c.user_id, entitlements.c.site_id, literal(sequence))
        .where(match_any(entitlements.c[column_name], ids))
        .distinct()
    )
    statement = (
        insert(SiteAccess)
        .from_select(["user_id", "site_id", "granted_sequence"], grants)
        .on_conflict_do_update(
            index_elements=["user_id", "site_id"],
            set_={"granted_sequence": sequence, "revoked_sequence": None, "revoked_at": None},
            where=col(SiteAccess.revoked_sequence).is_not(None),
        )
        .returning(col(SiteAccess.user_id))
    )
    return set(session.connection().scalars(statement))


def _revoke_access(
    session: Session, column_name: str, ids: Collection[UUID], sequence: int, now: datetime
) -> set[UUID]:
    entitlements = select_entitlements(now)
    is_entitled = exists().where(
        match_any(entitlements.c[column_name], ids),
        entitlements.c.user_id == SiteAccess.user_id,
        entitlements.c.site_id == SiteAccess.site_id,
    )
    statement = (
        update(SiteAccess)
        .where(
            match_any(getattr(SiteAccess, column_name), ids),
            col(SiteAccess.revoked_sequence).is_(None),
            ~is_entitled,
        )
        .values(revoked_sequence=sequence, revoked_at=now)
        .returning(col(SiteAccess.user_id))
    )
    return set(session.connection().scalars(statement))
