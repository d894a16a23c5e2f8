from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from mastline.models.base import Table, create_json_field
from mastline.models.readings import Validated


class FuelFill(Validated, table=True):
    __tablename__ = "fuel_fill"
    __table_args__ = (
        Index(None, "site_id", "at", "id"),
        Index(
            "ix_fuel_fill_awaiting_receipt",
            "received_at",
            postgresql_where=text("receipt_sha256 IS NULL AND NOT is_receipt_overdue"),
        ),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    site_id: UUID = Field(foreign_key="site.id")
    user_id: UUID = Field(foreign_key="user_account.id")
    litres: float
    level_before_pct: float
    level_after_pct: float
    hour_meter: float
    receipt_photo_id: UUID
    lat: float
    lng: float
    accuracy_m: float | None = None
    is_location_mocked: bool = False
    at: datetime
    received_at: datetime

    # The site as it was on arrival: later edits of the site do not change these checks.
    tank_capacity_l: float
    distance_m: float
    was_site_archived: bool = False

    # Evidence that arrives after the fill.
    receipt_sha256: str | None = Field(default=None, index=True)
    is_receipt_duplicate: bool = False
    is_receipt_overdue: bool = False
    measured_litres: float | None = None
    sensor_tolerance_litres: float | None = None

    checks: list[dict[str, Any]] = create_json_field()
    has_been_approved: bool = False


class FuelLoss(Table, table=True):
    __tablename__ = "fuel_loss"
    __table_args__ = (Index(None, "site_id", "ended_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    site_id: UUID = Field(foreign_key="site.id")
    litres: float
    started_at: datetime
    ended_at: datetime
    detected_at: datetime


class FuelAudit(Table, table=True):
    __tablename__ = "fuel_audit"
    __table_args__ = (Index(None, "site_id", "at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    site_id: UUID = Field(foreign_key="site.id")
    task_id: UUID
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id")
    at: datetime
    fuel_level_pct: float
    hour_meter: float
    tank_capacity_l: float
    # An `AuditLedger`; null for the site's first audit.
    ledger: dict[str, Any] | None = create_json_field(nullable=True)


class SensorDay(Table, table=True):
    """One local day of a site's tank sensor, so that no list or report reads raw telemetry."""

    __tablename__ = "sensor_day"

    site_id: UUID = Field(foreign_key="site.id", primary_key=True)
    day: date = Field(primary_key=True)
    litres: float
    coverage: float
    is_estimated: bool
    filled_l: float
    lost_l: float
    run_hours: float


class FuelAnalysis(Table, table=True):
    """The latest analysis of a site, and the settings that it used."""

    __tablename__ = "fuel_analysis"

    site_id: UUID = Field(foreign_key="site.id", primary_key=True)
    tank_capacity_l: float
    burn_rate_lph: float | None = None
    time_zone: str
    sensor_level_l: float | None = None
    sensor_level_at: datetime | None = None
    sensor_fault_since: datetime | None = None
    # A `SiteConsumptionRecord`.
    consumption: dict[str, Any] | None = create_json_field(nullable=True)
