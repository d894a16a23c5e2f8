from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, Code, Latitude, Longitude, Name, create_omittable_field

# The fuel checks divide by the capacity, so one near 0 would overflow.
MIN_TANK_CAPACITY_L = 10


def validate_tank_capacity(capacity_l: float) -> float:
    if 0 < capacity_l < MIN_TANK_CAPACITY_L:
        raise ValueError(f"must be {MIN_TANK_CAPACITY_L} L or more, or 0 for no tank")
    return capacity_l


TankCapacity = Annotated[float, Field(ge=0, le=1_000_000), AfterValidator(validate_tank_capacity)]
BurnRate = Annotated[float, Field(gt=0, le=1_000)]


class SiteRecord(Record):
    org_id: UUID
    code: str
    name: str
    region_id: UUID
    technician_id: UUID | None
    lat: float
    lng: float
    tank_capacity_l: float
    burn_rate_lph: float | None
    health_score: int
    last_data_at: datetime | None
    created_at: datetime


class SiteCreatePayload(ApiModel):
    id: UUID
    code: Code
    name: Name
    region_id: UUID
    technician_id: UUID | None = None
    lat: Latitude
    lng: Longitude
    tank_capacity_l: TankCapacity = 0
    burn_rate_lph: BurnRate | None = None


class SiteUpdatePayload(TargetPayload):
    code: Code = create_omittable_field()
    name: Name = create_omittable_field()
    region_id: UUID = create_omittable_field()
    technician_id: UUID | None = create_omittable_field()
    lat: Latitude = create_omittable_field()
    lng: Longitude = create_omittable_field()
    tank_capacity_l: TankCapacity = create_omittable_field()
    burn_rate_lph: BurnRate | None = create_omittable_field()


class SiteCreateMutation(Mutation):
    type: Literal["site.create"]
    payload: SiteCreatePayload


class SiteUpdateMutation(Mutation):
    type: Literal["site.update"]
    payload: SiteUpdatePayload


class SiteDeleteMutation(Mutation):
    type: Literal["site.delete"]
    payload: TargetPayload
