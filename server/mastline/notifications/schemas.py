from datetime import datetime
from typing import Literal
from uuid import UUID

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.models.notifications import NotificationKind, NotificationTarget


class NotificationRecord(Record):
    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    site_id: UUID | None
    target_entity: NotificationTarget
    target_id: UUID
    created_at: datetime
    read_at: datetime | None


class NotificationReadMutation(Mutation):
    type: Literal["notification.read"]
    payload: TargetPayload
