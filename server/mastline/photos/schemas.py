from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from mastline.changes.entities import Record
from mastline.core.schemas import ApiModel, Latitude, Longitude, Timestamp
from mastline.models.photos import PhotoOwnerType

MAX_ATTACHED_PHOTO_COUNT = 20

PhotoIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHED_PHOTO_COUNT)]


class PhotoRecord(Record):
    """A photo that has arrived. `url` is relative to the server's address."""

    site_id: UUID
    owner_type: PhotoOwnerType
    owner_id: UUID
    uploaded_by: UUID
    url: str
    lat: float
    lng: float
    taken_at: datetime


class PhotoUploadForm(ApiModel):
    id: UUID
    owner_type: PhotoOwnerType
    owner_id: UUID
    lat: Latitude
    lng: Longitude
    taken_at: Timestamp
    file: UploadFile


class PhotoUploadResponse(ApiModel):
    url: str
