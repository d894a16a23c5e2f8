from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Column, Index, String, text
from sqlmodel import Field

from mastline.models.base import Table, create_json_field

ReadingSource = Literal["integration", "manual"]
Validation = Literal["pending", "approved", "rejected", "flagged"]

IS_SENSOR_SAMPLE = "source = 'integration' AND fuel_level_pct BETWEEN 0 AND 100"


class Validated(Table):
    """The validation state of a fill or a reading. `decided_by` is null for the system's result."""

    validation: Validation = Field(sa_type=String)
    reject_reason: str | None = None
    decided_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    decided_at: datetime | None = None


class ReadingBatch(Table, table=True):
    """Readings that one transaction stored or decided, stamped with its commit sequence."""

    __tablename__ = "reading_batch"
    __table_args__ = (Index(None, "org_id", "sequence"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    sequence: int = Field(default=0, sa_type=BigInteger)


class PowerReading(Validated, table=True):
    __tablename__ = "power_reading"
    __table_args__ = (
        Index(
            "uq_power_reading_event",
            "site_id",
            "at",
            "source",
            "asset_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
        ),
        # Covers the fuel analysis: one site's rows are spread over the whole table.
        Index(
            "ix_power_reading_sensor_sample",
            "site_id",
            "at",
            postgresql_include=["fuel_level_pct", "dg_run_hours", "excluded_measures"],
            postgresql_where=text(IS_SENSOR_SAMPLE),
        ),
        Index(
            "ix_power_reading_replicated", "site_id", "at", postgresql_where=text("is_replicated")
        ),
        Index(
            "ix_power_reading_repeat",
            "queue_entry_id",
            postgresql_where=text("queue_entry_id IS NOT NULL"),
        ),
    )

    id: UUID = Field(primary_key=True)
    batch_id: UUID = Field(foreign_key="reading_batch.id", index=True)
    site_id: UUID = Field(foreign_key="site.id")
    asset_id: UUID | None = Field(default=None, foreign_key="asset.id")
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id")
    source: ReadingSource = Field(sa_type=String)
    at: datetime
    grid_kwh: float | None = None
    dg_run_hours: float | None = None
    battery_v: float | None = None
    fuel_level_pct: float | None = None
    lat: float | None = None
    lng: float | None = None
    distance_m: float | None = None
    flags: list[dict[str, Any]] | None = create_json_field(nullable=True)
    # Names of the columns above that no baseline, level or analysis may use.
    excluded_measures: list[str] | None = Field(default=None, sa_column=Column(ARRAY(String)))
    # True for manual readings and validation queue entries; other telemetry stays on the server.
    is_replicated: bool = False
    # The flagged reading that represents this repeat in the queue, and is decided with it.
    queue_entry_id: UUID | None = None
    repeat_count: int = 0
    last_repeated_at: datetime | None = None
    has_been_approved: bool = False


class AnalysisRequest(Table, table=True):
    """A site whose fuel figures are out of date from `earliest_at` onwards."""

    __tablename__ = "analysis_request"

    site_id: UUID = Field(foreign_key="site.id", primary_key=True)
    earliest_at: datetime
    # Only telemetry arrived, so no person is waiting for the result.
    is_routine: bool
