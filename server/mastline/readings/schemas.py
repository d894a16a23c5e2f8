from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, RequiredText
from mastline.models.readings import ReadingSource, Validation
from mastline.readings.rules import MEASURES, Measure, ReadingFlagCode

# Implausible values are stored and flagged; this bound only keeps the arithmetic finite.
MeasureValue = Annotated[float, Field(ge=-1e12, le=1e12)]


class ValidatedRecord(Record):
    site_id: UUID
    # Repeated here because a deleted site has no record of its own.
    site_code: str
    site_name: str
    validation: Validation
    reject_reason: str | None
    decided_by: UUID | None
    decided_at: datetime | None


class ReadingFlag(ApiModel):
    """`expected` is the limit that `observed` passed."""

    code: ReadingFlagCode
    observed: float
    expected: float


class PowerReadingRecord(ValidatedRecord):
    asset_id: UUID | None
    user_id: UUID | None
    source: ReadingSource
    at: datetime
    grid_kwh: float | None
    dg_run_hours: float | None
    battery_v: float | None
    fuel_level_pct: float | None
    lat: float | None
    lng: float | None
    distance_m: float | None
    flags: list[ReadingFlag]
    repeat_count: int
    last_repeated_at: datetime | None


class Measures(ApiModel):
    grid_kwh: MeasureValue | None = None
    dg_run_hours: MeasureValue | None = None
    battery_v: MeasureValue | None = None
    fuel_level_pct: MeasureValue | None = None

    def get_values(self) -> dict[Measure, float]:
        return {
            measure: value for measure in MEASURES if (value := getattr(self, measure)) is not None
        }


class PowerReadingCreatePayload(Measures):
    id: UUID
    site_id: UUID
    asset_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_measure(self) -> Self:
        if not self.get_values():
            raise ValueError("enter at least one value")
        return self


class RejectPayload(TargetPayload):
    reason: RequiredText


class PowerReadingCreateMutation(Mutation):
    type: Literal["powerReading.create"]
    payload: PowerReadingCreatePayload


class PowerReadingApproveMutation(Mutation):
    type: Literal["powerReading.approve"]
    payload: TargetPayload


class PowerReadingRejectMutation(Mutation):
    type: Literal["powerReading.reject"]
    payload: RejectPayload
