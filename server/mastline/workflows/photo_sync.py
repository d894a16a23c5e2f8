"""The `photo` entity. A photo stays in the replicas for as long as its owner does."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CompoundSelect, union_all
from sqlmodel import col, select

from mastline.changes.entities import ReplicatedEntity, build_model_loader
from mastline.fuel.sync import select_expired_fill_ids
from mastline.models.photos import Photo
from mastline.photos.schemas import PhotoRecord
from mastline.tasks.retention import select_expired_task_ids
from mastline.tickets.sync import select_expired_ticket_ids


def select_expired_photo_ids(now: datetime) -> CompoundSelect[UUID]:
    """One branch per type of owner, so that a check of a few photos reads only their owners."""
    owner_selectors = (select_expired_ticket_ids, select_expired_task_ids, select_expired_fill_ids)
    return union_all(
        *(
            select(Photo.id).where(col(Photo.owner_id).in_(select_owner_ids(now)))
            for select_owner_ids in owner_selectors
        )
    )


ENTITIES = [
    ReplicatedEntity("photo", PhotoRecord, build_model_loader(Photo), select_expired_photo_ids)
]
