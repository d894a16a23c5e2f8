"""Photos are looked up by their owner, so an id that belongs to another owner never counts."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import Session, col, or_, select

from mastline.changes.access import has_site_access
from mastline.changes.actor import Actor
from mastline.core.database import match_any
from mastline.core.errors import NotFoundError
from mastline.models.photos import Photo, PhotoOwnerType


def load_owner_photos(
    session: Session, owner_type: PhotoOwnerType, owner_ids: Collection[UUID]
) -> list[Photo]:
    statement = select(Photo).where(
        Photo.owner_type == owner_type, match_any(Photo.owner_id, owner_ids)
    )
    return list(session.exec(statement.order_by(col(Photo.taken_at))))


def exclude_foreign_photo_ids(
    session: Session, owner_type: PhotoOwnerType, owner_id: UUID, photo_ids: Sequence[UUID]
) -> list[UUID]:
    """Keep the distinct ids that belong to the owner or have not arrived yet."""
    if not photo_ids:
        return []
    foreign_ids = set(
        session.exec(
            select(Photo.id).where(
                match_any(Photo.id, photo_ids),
                or_(Photo.owner_type != owner_type, Photo.owner_id != owner_id),
            )
        )
    )
    return [photo_id for photo_id in dict.fromkeys(photo_ids) if photo_id not in foreign_ids]


def get_readable_photo(session: Session, actor: Actor, photo_id: UUID) -> Photo:
    photo = session.get(Photo, photo_id)
    if photo is None or not has_site_access(session, actor.id, photo.site_id):
        raise NotFoundError(
            "photo_not_found",
            "This photo is not available",
            f"photo_id={photo_id} does not exist or is out of scope",
        )
    return photo
