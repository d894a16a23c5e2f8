from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from mastline.assets import history, schemas, service
from mastline.changes.actor import Actor
from mastline.changes.entities import ReplicatedEntity
from mastline.changes.mutations import MutationHandlers
from mastline.core.database import match_any
from mastline.models.assets import Asset


def load_assets(session: Session, _actor: Actor, ids: list[UUID]) -> Sequence[Asset]:
    statement = select(Asset).where(match_any(Asset.id, ids), col(Asset.deleted_at).is_(None))
    return session.exec(statement).all()


ENTITIES = [
    ReplicatedEntity("asset", schemas.AssetRecord, load_assets),
    ReplicatedEntity(
        "assetEvent",
        schemas.AssetEventRecord,
        history.load_event_records,
        history.select_expired_event_ids,
    ),
]
MUTATION_HANDLERS: MutationHandlers = {
    schemas.AssetCreateMutation: service.create_asset,
    schemas.AssetUpdateMutation: service.update_asset,
    schemas.AssetDeleteMutation: service.delete_asset,
}
