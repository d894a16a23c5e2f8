"""Attaches an uploaded photo to its ticket, task or fill."""

import hashlib
from uuid import UUID

from sqlmodel import Session, select

from mastline.changes.access import has_recent_site_access
from mastline.changes.context import UserWriteContext
from mastline.core.errors import ConflictError, NotFoundError
from mastline.fuel.fills import attach_receipt
from mastline.models.fuel import FuelFill
from mastline.models.photos import Photo, PhotoOwnerType
from mastline.models.tasks import ScheduledTask
from mastline.models.tickets import Ticket
from mastline.photos.images import detect_media_type
from mastline.photos.schemas import PhotoUploadForm
from mastline.sites.lookup import lock_sites
from mastline.tasks.predictions import adopt_predicted_task
from mastline.tickets.deletion import restore_deleted_ticket

OWNER_TABLES: dict[PhotoOwnerType, type[Ticket | ScheduledTask | FuelFill]] = {
    "ticket": Ticket,
    "task": ScheduledTask,
    "fuel": FuelFill,
}


def build_photo(context: UserWriteContext, form: PhotoUploadForm, content: bytes) -> Photo:
    """Check the owner and the content.

    The file is written next, so no lock is taken unless the owner has to be created first.
    """
    if form.owner_type == "ticket":
        restore_deleted_ticket(context, form.owner_id)
    elif form.owner_type == "task":
        adopt_predicted_task(context, form.owner_id)
    return Photo(
        id=form.id,
        org_id=context.org_id,
        site_id=_get_owner_site_id(context, form.owner_type, form.owner_id),
        owner_type=form.owner_type,
        owner_id=form.owner_id,
        uploaded_by=context.actor.id,
        lat=form.lat,
        lng=form.lng,
        taken_at=form.taken_at,
        uploaded_at=context.now,
        media_type=detect_media_type(content),
        sha256=hashlib.sha256(content).hexdigest(),
    )


def is_replayed_upload(session: Session, photo: Photo) -> bool:
    """True if the id is already stored for the same owner. The first content is kept."""
    stored_photo = session.get(Photo, photo.id)
    if stored_photo is None:
        return False
    if (stored_photo.owner_type, stored_photo.owner_id) != (photo.owner_type, photo.owner_id):
        raise ConflictError(
            "id_in_use", "This photo belongs to another record", f"photo_id={photo.id} exists"
        )
    return True


def save_photo(context: UserWriteContext, photo: Photo) -> None:
    lock_sites(context.session, [photo.site_id])
    # The owner may have been deleted, or a replay stored, while the file was being written.
    _get_owner_site_id(context, photo.owner_type, photo.owner_id)
    if is_replayed_upload(context.session, photo):
        return
    context.session.add(photo)
    context.session.flush()
    context.record_change("photo", photo.id, photo.site_id)
    if photo.owner_type == "fuel":
        attach_receipt(context, photo)


def _get_owner_site_id(
    context: UserWriteContext, owner_type: PhotoOwnerType, owner_id: UUID
) -> UUID:
    session = context.session
    table = OWNER_TABLES[owner_type]
    site_id = session.exec(select(table.site_id).where(table.id == owner_id)).first()
    if site_id is None or not has_recent_site_access(
        session, context.actor.id, site_id, context.now
    ):
        raise NotFoundError(
            "photo_owner_not_found",
            "The record that this photo belongs to is not available",
            f"owner_type={owner_type!r} owner_id={owner_id} does not exist or is out of scope",
        )
    return site_id
