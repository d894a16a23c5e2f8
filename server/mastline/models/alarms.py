from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, String, text
from sqlmodel import Field

from mastline.models.base import Severity, Table

AlarmSource = Literal["integration", "manual"]


class Alarm(Table, table=True):
    __table_args__ = (
        Index(
            "uq_alarm_open",
            "site_id",
            "code",
            "asset_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("cleared_at IS NULL"),
        ),
        Index(None, "site_id", "code", "cleared_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    site_id: UUID = Field(foreign_key="site.id")
    asset_id: UUID | None = Field(default=None, foreign_key="asset.id")
    severity: Severity = Field(sa_type=String)
    code: str
    message: str
    source: AlarmSource = Field(sa_type=String)
    occurrence_count: int = 1
    raised_at: datetime
    last_raised_at: datetime
    cleared_at: datetime | None = None
    acknowledged_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    acknowledged_at: datetime | None = None
