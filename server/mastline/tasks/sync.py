from mastline.changes.entities import ReplicatedEntity
from mastline.changes.mutations import MutationHandlers

ENTITIES: list[ReplicatedEntity] = []
MUTATION_HANDLERS: MutationHandlers = {}
