from sqlmodel import col

from mastline.assets import history, schemas, service
from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.assets import Asset

ENTITIES = [
    ReplicatedEntity(
        "asset", schemas.AssetRecord, build_table_loader(Asset, col(Asset.deleted_at).is_(None))
    ),
    ReplicatedEntity(
        "assetEvent",
        schemas.AssetEventRecord,
        history.load_event_rows,
        history.select_expired_event_ids,
    ),
]
MUTATION_HANDLERS: MutationHandlers = {
    schemas.AssetCreateMutation: service.create_asset,
    schemas.AssetUpdateMutation: service.update_asset,
    schemas.AssetDeleteMutation: service.delete_asset,
}
