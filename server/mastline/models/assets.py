from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlmodel import Field

from mastline.models.base import Table

AssetCategory = Literal["active", "passive"]
AssetStatus = Literal["in_service", "faulty", "removed"]


class Asset(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id", index=True)
    site_id: UUID = Field(foreign_key="site.id", index=True)
    category: AssetCategory = Field(sa_type=String)
    type: str
    serial: str = ""
    make: str = ""
    installed_on: date | None = None
    status: AssetStatus = Field(default="in_service", sa_type=String)
    last_audited_at: datetime | None = None
    created_at: datetime
    deleted_at: datetime | None = None
