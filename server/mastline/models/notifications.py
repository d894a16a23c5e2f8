from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, String, text
from sqlmodel import Field

from mastline.models.base import Table

NotificationKind = Literal[
    "ticket_assigned",
    "task_assigned",
    "task_reminder",
    "critical_alarm",
    "ticket_overdue",
    "ticket_resolved",
    "work_returned",
    "fill_flagged",
    "fill_rejected",
    "reading_rejected",
]
NotificationTarget = Literal["alarm", "ticket", "scheduledTask", "fuelFill", "powerReading", "user"]


class Notification(Table, table=True):
    __table_args__ = (
        Index(None, "deduplication_key", "created_at"),
        Index(
            "ix_notification_unread",
            "created_at",
            postgresql_where=text("read_at IS NULL AND emailed_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    user_id: UUID = Field(foreign_key="user_account.id")
    kind: NotificationKind = Field(sa_type=String)
    title: str
    body: str
    site_id: UUID | None = None
    target_entity: NotificationTarget = Field(sa_type=String)
    target_id: UUID
    deduplication_key: str | None = None
    created_at: datetime
    read_at: datetime | None = None
    emailed_at: datetime | None = None
