from mastline.alarms import schemas
from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.alarms import Alarm

ENTITIES = [
    ReplicatedEntity("alarm", schemas.AlarmRecord, build_table_loader(Alarm)),
]
MUTATION_HANDLERS: MutationHandlers = {
    schemas.AlarmCreateMutation: NotImplemented,
    schemas.AlarmAcknowledgeMutation: NotImplemented,
    schemas.AlarmClearMutation: NotImplemented,
}
