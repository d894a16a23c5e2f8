from mastline.assets import schemas
from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.assets import Asset, AssetEvent

ENTITIES = [
    ReplicatedEntity("asset", schemas.AssetRecord, build_table_loader(Asset)),
    ReplicatedEntity("assetEvent", schemas.AssetEventRecord, build_table_loader(AssetEvent)),
]
MUTATION_HANDLERS: MutationHandlers = {
    schemas.AssetCreateMutation: NotImplemented,
    schemas.AssetUpdateMutation: NotImplemented,
    schemas.AssetDeleteMutation: NotImplemented,
}
