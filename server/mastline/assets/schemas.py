from datetime import date, datetime
from typing import Literal
from uuid import UUID

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, CalendarDate, Name, OptionalName, create_omittable_field
from mastline.models.assets import AssetCategory, AssetEventKind, AssetStatus, AuditResult


class AssetRecord(Record):
    site_id: UUID
    category: AssetCategory
    type: str
    serial: str
    make: str
    installed_on: date | None
    status: AssetStatus
    last_audited_at: datetime | None


class AssetEventRecord(Record):
    """`siteId` is the asset's current site; `eventSiteCode` is where the event took place."""

    site_id: UUID
    asset_id: UUID
    kind: AssetEventKind
    at: datetime
    user_id: UUID | None
    event_site_code: str
    from_site_code: str | None
    duplicate_site_code: str | None
    status_to: AssetStatus | None
    audit_result: AuditResult | None
    task_id: UUID | None


class AssetEventPage(ApiModel):
    events: list[AssetEventRecord]
    has_more: bool


class SerialMatch(ApiModel):
    """An installed asset with the requested serial, possibly outside the caller's sites."""

    asset_id: UUID
    type: str
    make: str
    serial: str
    site_id: UUID
    site_code: str


class AssetCheck(ApiModel):
    asset_id: UUID
    result: AuditResult


class AuditedAsset(AssetCheck):
    """An audit's result for one asset, described as it was when the audit arrived."""

    type: str
    make: str
    serial: str
    duplicate_site_code: str | None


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
    site_id: UUID = create_omittable_field()
    category: AssetCategory = create_omittable_field()
    type: Name = create_omittable_field()
    serial: OptionalName = create_omittable_field()
    make: OptionalName = create_omittable_field()
    installed_on: CalendarDate | None = create_omittable_field()
    status: AssetStatus = create_omittable_field()


class AssetCreateMutation(Mutation):
    type: Literal["asset.create"]
    payload: AssetCreatePayload


class AssetUpdateMutation(Mutation):
    type: Literal["asset.update"]
    payload: AssetUpdatePayload


class AssetDeleteMutation(Mutation):
    type: Literal["asset.delete"]
    payload: TargetPayload
