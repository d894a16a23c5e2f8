from datetime import datetime
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.actor import Actor
from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.core.database import match_any
from mastline.core.limits import RETENTION_PERIOD
from mastline.fuel.fill_records import read_fill_records, select_fills
from mastline.fuel.fills import create_fill, decide_fill
from mastline.fuel.schemas import (
    FuelAuditRecord,
    FuelFillApproveMutation,
    FuelFillCreateMutation,
    FuelFillRecord,
    FuelFillRejectMutation,
    FuelLossRecord,
    SiteConsumptionRecord,
)
from mastline.models.fuel import FuelAnalysis, FuelAudit, FuelFill, FuelLoss
from mastline.models.sites import Site

REPLICATED_AUDIT_COUNT = 2


def load_fill_records(session: Session, actor: Actor, ids: list[UUID]) -> list[FuelFillRecord]:
    return read_fill_records(session, actor, select_fills().where(match_any(FuelFill.id, ids)))


def load_consumption_records(
    session: Session, _actor: Actor, ids: list[UUID]
) -> list[SiteConsumptionRecord]:
    stored_records = session.exec(
        select(col(FuelAnalysis.consumption)).where(match_any(FuelAnalysis.site_id, ids))
    )
    return [SiteConsumptionRecord.model_validate(record) for record in stored_records]


def select_expired_fill_ids(now: datetime) -> SelectOfScalar[UUID]:
    """The latest approved fill stays, for the phone's hour meter check."""
    later_fill = aliased(FuelFill)
    return select(col(FuelFill.id)).where(
        col(FuelFill.validation).in_(["approved", "rejected"]),
        func.greatest(FuelFill.at, FuelFill.decided_at) < now - RETENTION_PERIOD,
        exists().where(
            col(later_fill.site_id) == FuelFill.site_id,
            col(later_fill.at) > FuelFill.at,
            col(later_fill.validation) == "approved",
        ),
    )


def select_expired_loss_ids(now: datetime) -> SelectOfScalar[UUID]:
    return select(col(FuelLoss.id)).where(FuelLoss.ended_at < now - RETENTION_PERIOD)


def select_expired_audit_ids(now: datetime) -> SelectOfScalar[UUID]:
    later_audit = aliased(FuelAudit)
    later_audit_count = (
        select(func.count())
        .where(col(later_audit.site_id) == FuelAudit.site_id, col(later_audit.at) > FuelAudit.at)
        .correlate(FuelAudit)
        .scalar_subquery()
    )
    return select(col(FuelAudit.id)).where(
        FuelAudit.at < now - RETENTION_PERIOD, later_audit_count >= REPLICATED_AUDIT_COUNT
    )


def select_archived_site_ids(_now: datetime) -> SelectOfScalar[UUID]:
    return select(col(Site.id)).where(col(Site.archived_at).is_not(None))


ENTITIES = [
    ReplicatedEntity("fuelFill", FuelFillRecord, load_fill_records, select_expired_fill_ids),
    ReplicatedEntity(
        "fuelLoss", FuelLossRecord, build_table_loader(FuelLoss), select_expired_loss_ids
    ),
    ReplicatedEntity(
        "fuelAudit", FuelAuditRecord, build_table_loader(FuelAudit), select_expired_audit_ids
    ),
    ReplicatedEntity(
        "siteConsumption", SiteConsumptionRecord, load_consumption_records, select_archived_site_ids
    ),
]
MUTATION_HANDLERS: MutationHandlers = {
    FuelFillCreateMutation: create_fill,
    FuelFillApproveMutation: decide_fill,
    FuelFillRejectMutation: decide_fill,
}
