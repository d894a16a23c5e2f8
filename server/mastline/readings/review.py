"""A supervisor's decision on a fill or a reading."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select

from mastline.changes.access import has_site_access
from mastline.changes.context import UserWriteContext
from mastline.core.errors import ConflictError, ForbiddenError, NotFoundError
from mastline.models.accounts import User
from mastline.models.changes import SiteAccess
from mastline.models.fuel import FuelFill
from mastline.models.readings import PowerReading, Validation
from mastline.models.sites import Site
from mastline.sites.lookup import lock_sites

Reviewable = TypeVar("Reviewable", FuelFill, PowerReading)


def lock_for_review(
    context: UserWriteContext, table: type[Reviewable], record_id: UUID
) -> tuple[Reviewable, Site]:
    """Lock the site of a record that the actor may decide. The site may be archived."""
    context.actor.require_supervisor()
    record = context.session.get(table, record_id)
    if record is None or not has_site_access(context.session, context.actor.id, record.site_id):
        raise NotFoundError(
            "record_not_found",
            "This entry is not available to you",
            f"{table.__name__} id={record_id} does not exist or is out of scope",
        )
    site = lock_sites(context.session, [record.site_id])[record.site_id]
    context.session.refresh(record)
    if record.user_id == context.actor.id and _has_other_supervisor(context, site.id):
        raise ForbiddenError(
            "self_review",
            "Another supervisor must review what you recorded",
            f"user_id={context.actor.id} is the author of {table.__name__} id={record_id}",
        )
    return record, site


def apply_decision(
    context: UserWriteContext,
    record: FuelFill | PowerReading,
    *,
    reject_reason: str | None,
    decided_at: datetime,
) -> bool:
    """Approve `record`, or reject it if there is a `reject_reason`. The latest decision wins.

    Return False if a person has already made the same decision.
    """
    validation: Validation = "approved" if reject_reason is None else "rejected"
    if record.decided_at is not None:
        if record.validation == validation:
            return False
        if decided_at < record.decided_at:
            raise ConflictError(
                "already_decided",
                f"This has since been {record.validation}",
                f"id={record.id} has decided_at={record.decided_at}, after {decided_at}",
            )
    record.validation = validation
    record.reject_reason = reject_reason
    record.decided_by = context.actor.id
    record.decided_at = decided_at
    record.has_been_approved |= validation == "approved"
    return True


def _has_other_supervisor(context: UserWriteContext, site_id: UUID) -> bool:
    statement = (
        select(User.id)
        .join(SiteAccess, col(SiteAccess.user_id) == User.id)
        .where(
            SiteAccess.site_id == site_id,
            col(SiteAccess.revoked_sequence).is_(None),
            User.role == "supervisor",
            User.id != context.actor.id,
            col(User.password_hash).is_not(None),
        )
    )
    return context.session.exec(statement).first() is not None
