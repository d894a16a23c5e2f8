from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel
from mastline.fuel.rules.fill_checks import CheckOutcome, FillCheckCode, SkipReason
from mastline.readings.schemas import RejectPayload, ValidatedRecord

Litres = Annotated[float, Field(gt=0, le=1_000_000)]
LevelPct = Annotated[float, Field(ge=0, le=100)]
HourMeter = Annotated[float, Field(ge=0, le=10_000_000)]


class FillFlag(ApiModel):
    """A failed check. Technicians receive null for `expected`."""

    code: FillCheckCode
    observed: float | None
    expected: float | None


class FillCheck(FillFlag):
    outcome: CheckOutcome
    tolerance: float | None
    skip_reason: SkipReason | None
    operands: dict[str, float]


class FuelFillRecord(ValidatedRecord):
    """Technicians receive no `checks` and no `measuredLitres`."""

    user_id: UUID
    litres: float
    level_before_pct: float
    level_after_pct: float
    hour_meter: float
    receipt_photo_id: UUID
    lat: float
    lng: float
    distance_m: float
    at: datetime
    tank_capacity_l: float
    measured_litres: float | None
    flags: list[FillFlag]
    checks: list[FillCheck]


class FuelFillPage(ApiModel):
    items: list[FuelFillRecord]
    has_more: bool


class TracePoint(ApiModel):
    at: datetime
    litres: float


class FillTrace(ApiModel):
    """The tank sensor's samples around a fill, and the two levels that its author claims."""

    points: list[TracePoint]
    recorded_at: datetime
    recorded_before_litres: float
    recorded_after_litres: float


class FuelLossRecord(Record):
    site_id: UUID
    litres: float
    started_at: datetime
    ended_at: datetime


class LedgerFill(ApiModel):
    id: UUID
    user_id: UUID
    at: datetime
    litres: float
    is_approved: bool


class LedgerResult(ApiModel):
    burn_rate_lph: float
    expected_burn_litres: float
    expected_closing_litres: float
    unexplained_litres: float
    tolerance_litres: float
    is_finding: bool


class AuditLedger(ApiModel):
    """The reconciliation against the previous audit. `missingInput` says why `result` is null."""

    opening_at: datetime
    opening_litres: float
    opening_hour_meter: float
    fills: list[LedgerFill]
    filled_litres: float
    closing_litres: float
    consumed_litres: float
    run_hours: float
    result: LedgerResult | None
    missing_input: Literal["no_tank", "no_burn_rate", "hour_meter_unusable"] | None
    is_provisional: bool


class FuelAuditRecord(Record):
    site_id: UUID
    task_id: UUID
    user_id: UUID | None
    at: datetime
    fuel_level_pct: float
    hour_meter: float
    tank_capacity_l: float
    ledger: AuditLedger | None


class TankLevel(ApiModel):
    litres: float
    at: datetime
    source: Literal["sensor", "recorded"]


class LatestValue(ApiModel):
    value: float
    at: datetime


class DayAmount(ApiModel):
    day_index: int
    litres: float


class SiteConsumptionRecord(Record):
    """`id` is the site's id. A day index counts from `firstDay`, in the site's time zone."""

    site_id: UUID
    first_day: date
    # Includes sudden losses, and can be negative. Null is a day without information.
    daily_litres: list[float | None]
    estimated_day_indices: list[int]
    fills: list[DayAmount]
    losses: list[DayAmount]
    tank_level: TankLevel | None
    daily_mean_litres: float | None
    # Counted from `tankLevel.at`.
    days_to_empty: float | None
    litres_to_bring: float | None
    suggested_burn_rate_lph: float | None
    sensor_fault_since: datetime | None
    grid_kwh: LatestValue | None
    dg_run_hours: LatestValue | None
    battery_v: LatestValue | None


class FuelFillCreatePayload(ApiModel):
    id: UUID
    site_id: UUID
    litres: Litres
    level_before_pct: LevelPct
    level_after_pct: LevelPct
    hour_meter: HourMeter
    receipt_photo_id: UUID


class FuelFillCreateMutation(Mutation):
    type: Literal["fuelFill.create"]
    payload: FuelFillCreatePayload


class FuelFillApproveMutation(Mutation):
    type: Literal["fuelFill.approve"]
    payload: TargetPayload


class FuelFillRejectMutation(Mutation):
    type: Literal["fuelFill.reject"]
    payload: RejectPayload
