from datetime import datetime
from typing import Literal
from uuid import UUID

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, Name, Text
from mastline.models.alarms import AlarmSource
from mastline.models.base import Severity


class AlarmRecord(Record):
    site_id: UUID
    asset_id: UUID | None
    severity: Severity
    code: str
    message: str
    source: AlarmSource
    occurrence_count: int
    raised_at: datetime
    last_raised_at: datetime
    cleared_at: datetime | None
    acknowledged_by: UUID | None
    acknowledged_at: datetime | None


class AlarmCreatePayload(ApiModel):
    id: UUID
    site_id: UUID
    asset_id: UUID | None = None
    severity: Severity
    code: Name
    message: Text = ""


class AlarmCreateMutation(Mutation):
    type: Literal["alarm.create"]
    payload: AlarmCreatePayload


class AlarmAcknowledgeMutation(Mutation):
    type: Literal["alarm.acknowledge"]
    payload: TargetPayload


class AlarmClearMutation(Mutation):
    type: Literal["alarm.clear"]
    payload: TargetPayload


class AlarmHistoryPage(ApiModel):
    alarms: list[AlarmRecord]
    has_more: bool
