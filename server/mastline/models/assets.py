from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, String, text
from sqlmodel import Field

from mastline.models.base import Table

AssetCategory = Literal["active", "passive"]
AssetStatus = Literal["in_service", "faulty", "removed"]
AssetEventKind = Literal["created", "status_changed", "audited", "moved"]
AuditResult = Literal["verified", "faulty", "missing"]


class Asset(Table, table=True):
    __table_args__ = (Index("ix_asset_serial", "org_id", text("lower(serial)")),)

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


class AssetEvent(Table, table=True):
    """One immutable entry of an asset's history."""

    __tablename__ = "asset_event"
    __table_args__ = (Index(None, "asset_id", "at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    asset_id: UUID = Field(foreign_key="asset.id")
    kind: AssetEventKind = Field(sa_type=String)
    at: datetime
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id")
    # The site of the event; for a move, the destination.
    event_site_id: UUID = Field(foreign_key="site.id")
    # Codes are copied, because a reader may have no access to those sites.
    event_site_code: str
    from_site_code: str | None = None
    duplicate_site_code: str | None = None
    status_to: AssetStatus | None = Field(default=None, sa_type=String)
    audit_result: AuditResult | None = Field(default=None, sa_type=String)
    task_id: UUID | None = None
    from_site_id: UUID | None = Field(default=None, foreign_key="site.id")
