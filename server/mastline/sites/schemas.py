from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, Code, Latitude, Longitude, Name, omittable

TankCapacity = Annotated[float, Field(ge=0, le=1_000_000)]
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
    code: Code = omittable()
    name: Name = omittable()
    region_id: UUID = omittable()
    technician_id: UUID | None = omittable()
    lat: Latitude = omittable()
    lng: Longitude = omittable()
    tank_capacity_l: TankCapacity = omittable()
    burn_rate_lph: BurnRate | None = omittable()


class SiteCreateMutation(Mutation):
    type: Literal["site.create"]
    payload: SiteCreatePayload


class SiteUpdateMutation(Mutation):
    type: Literal["site.update"]
    payload: SiteUpdatePayload


class SiteDeleteMutation(Mutation):
    type: Literal["site.delete"]
    payload: TargetPayload
