"""The `photo` entity. A photo stays in the replicas for as long as its owner does."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.entities import ReplicatedEntity, build_model_loader
from mastline.fuel.sync import select_expired_fill_ids
from mastline.models.photos import Photo
from mastline.photos.schemas import PhotoRecord
from mastline.tasks.retention import select_expired_task_ids
from mastline.tickets.sync import select_expired_ticket_ids


def select_expired_photo_ids(now: datetime) -> SelectOfScalar[UUID]:
    expired_owner_ids = union_all(
        select_expired_ticket_ids(now), select_expired_task_ids(now), select_expired_fill_ids(now)
    )
    return select(Photo.id).where(col(Photo.owner_id).in_(expired_owner_ids))


ENTITIES = [
    ReplicatedEntity("photo", PhotoRecord, build_model_loader(Photo), select_expired_photo_ids)
]
