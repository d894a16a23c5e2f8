from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.alarms import schemas, service
from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.alarms import Alarm
from mastline.models.tickets import Ticket

# Cleared alarms far outnumber other finished work, so they leave the replicas sooner.
CLEARED_ALARM_RETENTION_PERIOD = timedelta(days=2)


def select_expired_alarm_ids(now: datetime) -> SelectOfScalar[UUID]:
    has_open_ticket = exists().where(
        col(Ticket.alarm_id) == Alarm.id, col(Ticket.closed_at).is_(None)
    )
    return select(Alarm.id).where(
        col(Alarm.cleared_at) <= now - CLEARED_ALARM_RETENTION_PERIOD, ~has_open_ticket
    )


ENTITIES = [
    ReplicatedEntity(
        "alarm", schemas.AlarmRecord, build_table_loader(Alarm), select_expired_alarm_ids
    ),
]
MUTATION_HANDLERS: MutationHandlers = {
    schemas.AlarmCreateMutation: service.create_manual_alarm,
    schemas.AlarmAcknowledgeMutation: service.acknowledge_alarm,
    schemas.AlarmClearMutation: service.clear_alarm,
}
