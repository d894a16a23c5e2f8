from datetime import date, datetime
from typing import Literal
from uuid import UUID

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, CalendarDate, Name, OptionalName, omittable
from mastline.models.assets import AssetCategory, AssetStatus


class AssetRecord(Record):
    site_id: UUID
    category: AssetCategory
    type: str
    serial: str
    make: str
    installed_on: date | None
    status: AssetStatus
    last_audited_at: datetime | None


class AssetCreatePayload(ApiModel):
    id: UUID
    site_id: UUID
    category: AssetCategory
    type: Name
    serial: OptionalName = ""
    make: OptionalName = ""
    installed_on: CalendarDate | None = None
    status: AssetStatus = "in_service"


class AssetUpdatePayload(TargetPayload):
    site_id: UUID = omittable()
    category: AssetCategory = omittable()
    type: Name = omittable()
    serial: OptionalName = omittable()
    make: OptionalName = omittable()
    installed_on: CalendarDate | None = omittable()
    status: AssetStatus = omittable()


class AssetCreateMutation(Mutation):
    type: Literal["asset.create"]
    payload: AssetCreatePayload


class AssetUpdateMutation(Mutation):
    type: Literal["asset.update"]
    payload: AssetUpdatePayload


class AssetDeleteMutation(Mutation):
    type: Literal["asset.delete"]
    payload: TargetPayload
