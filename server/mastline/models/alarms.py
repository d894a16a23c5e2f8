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
        Index(None, "asset_id", postgresql_where=text("asset_id IS NOT NULL")),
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
    # True if `last_raised_at` is an arrival time, because the event had no usable time of its own.
    is_raise_time_estimated: bool = False
    cleared_at: datetime | None = None
    # The latest of repeated clears; `cleared_at` keeps the first.
    last_cleared_at: datetime | None = None
    acknowledged_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    acknowledged_at: datetime | None = None


class AlarmAlias(Table, table=True):
    """The id that a device gave a manual alarm which turned out to repeat an existing one."""

    __tablename__ = "alarm_alias"

    id: UUID = Field(primary_key=True)
    alarm_id: UUID = Field(foreign_key="alarm.id")
