from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.actor import Actor
from mastline.changes.entities import ReplicatedEntity
from mastline.changes.mutations import MutationHandlers
from mastline.core.database import match_any
from mastline.core.limits import RETENTION_PERIOD
from mastline.models.readings import PowerReading
from mastline.models.sites import Site
from mastline.readings.schemas import (
    PowerReadingApproveMutation,
    PowerReadingCreateMutation,
    PowerReadingRecord,
    PowerReadingRejectMutation,
)
from mastline.readings.service import create_reading, decide_reading


def load_reading_records(
    session: Session, _actor: Actor, ids: list[UUID]
) -> list[PowerReadingRecord]:
    rows = session.exec(
        select(PowerReading, col(Site.code), col(Site.name))
        .join(Site, col(Site.id) == PowerReading.site_id)
        .where(match_any(PowerReading.id, ids))
    )
    return [
        PowerReadingRecord.model_validate(
            reading.model_dump()
            | {"flags": reading.flags or [], "site_code": site_code, "site_name": site_name}
        )
        for reading, site_code, site_name in rows
    ]


def select_expired_reading_ids(now: datetime) -> SelectOfScalar[UUID]:
    return select(col(PowerReading.id)).where(
        col(PowerReading.is_replicated),
        PowerReading.validation != "flagged",
        func.greatest(PowerReading.at, PowerReading.decided_at) < now - RETENTION_PERIOD,
    )


ENTITIES = [
    ReplicatedEntity(
        "powerReading", PowerReadingRecord, load_reading_records, select_expired_reading_ids
    )
]
MUTATION_HANDLERS: MutationHandlers = {
    PowerReadingCreateMutation: create_reading,
    PowerReadingApproveMutation: decide_reading,
    PowerReadingRejectMutation: decide_reading,
}
