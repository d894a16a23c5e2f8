"""Fills and readings carry their site's code and name, so a rename changes their records too."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select

from mastline.changes.context import WriteContext
from mastline.core.database import match_any
from mastline.models.changes import Change

LABEL_FIELDS = frozenset({"code", "name"})
LABELLED_ENTITIES = ("fuelFill", "powerReading")


def resend_labelled_records(context: WriteContext, site_ids: Collection[UUID]) -> None:
    """Record a change of each such record that replicas still hold. The sites are locked."""
    if not site_ids:
        return
    statement = select(Change.entity, Change.record_id, Change.scope_id).where(
        match_any(Change.scope_id, site_ids),
        col(Change.entity).in_(LABELLED_ENTITIES),
        ~col(Change.is_removed),
    )
    for entity, record_id, site_id in context.session.exec(statement):
        context.record_change(entity, record_id, site_id)
