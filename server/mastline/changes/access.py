"""`site_access`: the only definition of who sees which site."""

from collections.abc import Collection
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CompoundSelect,
    DateTime,
    Row,
    Uuid,
    any_,
    bindparam,
    union,
    update,
)
from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.entitlement import select_entitlements
from mastline.core.limits import RETENTION_PERIOD
from mastline.models.changes import SiteAccess

SELECT_REVOCATION_TIME = select_columns(col(SiteAccess.revoked_at)).where(
    col(SiteAccess.user_id) == bindparam("user_id"), col(SiteAccess.site_id) == bindparam("site_id")
)


def select_accessible_site_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(SiteAccess.site_id).where(
        SiteAccess.user_id == user_id, col(SiteAccess.revoked_sequence).is_(None)
    )


def has_site_access(session: Session, user_id: UUID, site_id: UUID) -> bool:
    access = _find_access(session, user_id, site_id)
    return access is not None and access.revoked_at is None


def has_recent_site_access(session: Session, user_id: UUID, site_id: UUID, now: datetime) -> bool:
    """Also true for access revoked within the retention period, for late evidence."""
    access = _find_access(session, user_id, site_id)
    return access is not None and (
        access.revoked_at is None or access.revoked_at > now - RETENTION_PERIOD
    )


def _find_access(session: Session, user_id: UUID, site_id: UUID) -> Row[datetime | None] | None:
    parameters = {"user_id": user_id, "site_id": site_id}
    return session.connection().execute(SELECT_REVOCATION_TIME, parameters).first()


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
            parameters = {"ids": list(ids), "sequence": sequence, "now": now}
            affected_user_ids.update(
                session.connection().scalars(_build_reconciliation(column_name), parameters)
            )
    return affected_user_ids


@cache
def _build_reconciliation(column_name: str) -> CompoundSelect[UUID]:
    """Cached, because building it takes longer than running it, and the counter is locked."""
    ids = any_(bindparam("ids", type_=ARRAY(Uuid)))
    sequence = bindparam("sequence", type_=BigInteger)
    now = bindparam("now", type_=DateTime(timezone=True))
    all_entitlements = select_entitlements(now)
    entitlements = (
        select_columns(all_entitlements)
        .where(all_entitlements.c[column_name] == ids)
        .distinct()
        .cte("entitlement")
    )
    grants = (
        insert(SiteAccess)
        .from_select(
            ["user_id", "site_id", "granted_sequence"], select_columns(entitlements, sequence)
        )
        .on_conflict_do_update(
            index_elements=["user_id", "site_id"],
            set_={"granted_sequence": sequence, "revoked_sequence": None, "revoked_at": None},
            where=col(SiteAccess.revoked_sequence).is_not(None),
        )
        .returning(col(SiteAccess.user_id))
        .cte("granted")
    )
    # EXCEPT is hashed or sorted whatever the row estimates are; an anti-join can be quadratic.
    lapsed_pairs = (
        select_columns(col(SiteAccess.user_id), col(SiteAccess.site_id))
        .where(getattr(SiteAccess, column_name) == ids, col(SiteAccess.revoked_sequence).is_(None))
        .except_(select_columns(entitlements))
        .subquery()
    )
    revocations = (
        update(SiteAccess)
        .where(
            col(SiteAccess.user_id) == lapsed_pairs.c.user_id,
            col(SiteAccess.site_id) == lapsed_pairs.c.site_id,
        )
        .values(revoked_sequence=sequence, revoked_at=now)
        .returning(col(SiteAccess.user_id))
        .cte("revoked")
    )
    return union(select_columns(grants), select_columns(revocations))
