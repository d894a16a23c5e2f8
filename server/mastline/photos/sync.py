from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.photos import Photo
from mastline.photos import schemas

ENTITIES = [
    ReplicatedEntity("photo", schemas.PhotoRecord, build_table_loader(Photo)),
]
MUTATION_HANDLERS: MutationHandlers = {}
