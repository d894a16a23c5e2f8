from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import String
from sqlmodel import Field

from mastline.models.base import Table

PhotoOwnerType = Literal["ticket", "task", "fuel"]


class Photo(Table, table=True):
    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    site_id: UUID = Field(foreign_key="site.id")
    owner_type: PhotoOwnerType = Field(sa_type=String)
    owner_id: UUID = Field(index=True)
    uploaded_by: UUID = Field(foreign_key="user_account.id")
    lat: float
    lng: float
    taken_at: datetime
    uploaded_at: datetime
    media_type: str
    sha256: str = Field(index=True)

    @property
    def url(self) -> str:
        return f"/photos/{self.id}"
