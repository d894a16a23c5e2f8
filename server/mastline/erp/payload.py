"""What the ERP receives. Integrators depend on these names: see docs/erp-export.md."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from mastline.core.schemas import ApiModel
from mastline.models.assets import AssetCategory, AssetStatus
from mastline.models.base import Severity
from mastline.models.readings import ReadingSource
from mastline.models.tickets import TicketSource

SCHEMA_VERSION = 1

ErpEntity = Literal["asset", "fuelFill", "powerReading", "ticket"]
ErpRecordState = Literal["current", "rejected", "deleted", "withdrawn"]


class ErpSiteReference(ApiModel):
    site_id: UUID
    site_code: str


class ErpAsset(ErpSiteReference):
    category: AssetCategory
    type: str
    serial: str
    make: str
    installed_on: date | None
    status: AssetStatus
    last_audited_at: datetime | None


class ErpFuelFill(ErpSiteReference):
    user_id: UUID
    litres: float
    level_before_pct: float
    level_after_pct: float
    hour_meter: float
    lat: float
    lng: float
    at: datetime


class ErpPowerReading(ErpSiteReference):
    asset_id: UUID | None
    source: ReadingSource
    grid_kwh: float | None
    dg_run_hours: float | None
    battery_v: float | None
    fuel_level_pct: float | None
    at: datetime


class ErpTicket(ErpSiteReference):
    number: int
    asset_id: UUID | None
    external_id: str | None
    alarm_code: str | None
    title: str
    description: str
    severity: Severity
    source: TicketSource
    assignee_id: UUID | None
    created_at: datetime
    due_at: datetime
    resolved_at: datetime | None
    closed_at: datetime


ErpData = ErpAsset | ErpFuelFill | ErpPowerReading | ErpTicket


class ErpRecord(ApiModel):
    """`data` is null unless `state` is `current`."""

    entity: ErpEntity
    id: UUID
    version: int
    state: ErpRecordState
    data: ErpData | None


class ErpPartEnvelope(ApiModel):
    schema_version: int
    export_id: UUID
    org_id: UUID
    from_at: datetime = Field(alias="from")
    to: datetime
    part_number: int
    part_count: int
    record_count: int


class ErpPart(ErpPartEnvelope):
    records: list[ErpRecord]
