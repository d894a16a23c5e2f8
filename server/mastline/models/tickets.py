from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, String, text
from sqlmodel import Field

from mastline.models.base import Severity, Table, create_json_field, create_uuid_list_field

TicketStatus = Literal["open", "assigned", "in_progress", "resolved", "closed", "cancelled"]
TicketSource = Literal["auto", "web", "mobile"]
TicketUpdateKind = Literal[
    "created",
    "commented",
    "assigned",
    "unassigned",
    "started",
    "resolved",
    "closed",
    "reopened",
    "cancelled",
    "alarm_cleared",
    "alarm_raised",
    "severity_raised",
]


class Ticket(Table, table=True):
    __table_args__ = (
        Index(None, "org_id", "number", unique=True),
        Index(None, "site_id", "alarm_code", "closed_at"),
        Index(None, "assignee_id", "closed_at"),
        Index(None, "asset_id", postgresql_where=text("asset_id IS NOT NULL")),
        Index(
            "ix_ticket_awaiting_overdue_notification",
            "due_at",
            postgresql_where=text(
                "overdue_notified_at IS NULL AND resolved_at IS NULL AND closed_at IS NULL"
            ),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    number: int
    site_id: UUID = Field(foreign_key="site.id")
    asset_id: UUID | None = Field(default=None, foreign_key="asset.id")
    alarm_id: UUID | None = Field(default=None, foreign_key="alarm.id")
    alarm_code: str | None = None
    alarm_cleared_at: datetime | None = None
    external_id: str | None = None
    title: str
    description: str = ""
    severity: Severity = Field(sa_type=String)
    status: TicketStatus = Field(sa_type=String)
    status_update_id: UUID
    assignee_id: UUID | None = Field(default=None, foreign_key="user_account.id")
    created_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    source: TicketSource = Field(sa_type=String)
    created_at: datetime
    due_at: datetime
    resolved_at: datetime | None = None
    # Set while the status is `closed` or `cancelled`; null means that the ticket is open.
    closed_at: datetime | None = None
    overdue_notified_at: datetime | None = None


class DeletedTicket(Table, table=True):
    """A deleted ticket's rows, kept in case someone has added to it offline."""

    __tablename__ = "deleted_ticket"

    id: UUID = Field(primary_key=True)
    site_id: UUID = Field(foreign_key="site.id")
    ticket: dict[str, Any] = create_json_field()
    creation_update: dict[str, Any] = create_json_field()


class TicketCounter(Table, table=True):
    __tablename__ = "ticket_counter"

    org_id: UUID = Field(foreign_key="organisation.id", primary_key=True)
    last_number: int


class TicketExternalId(Table, table=True):
    """An integration's ticket id, kept even if the item was a duplicate and created no ticket."""

    __tablename__ = "ticket_external_id"

    site_id: UUID = Field(foreign_key="site.id", primary_key=True)
    external_id: str = Field(primary_key=True)


class TicketUpdate(Table, table=True):
    __tablename__ = "ticket_update"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    ticket_id: UUID = Field(foreign_key="ticket.id", index=True)
    site_id: UUID = Field(foreign_key="site.id")
    author_id: UUID | None = Field(default=None, foreign_key="user_account.id")
    kind: TicketUpdateKind = Field(sa_type=String)
    text: str = ""
    photo_ids: list[UUID] = create_uuid_list_field()
    status_to: TicketStatus | None = Field(default=None, sa_type=String)
    # The status change that this one follows. Null if it was unknown, and for the first one.
    base_update_id: UUID | None = None
    # The assignee as of this update.
    assignee_id: UUID | None = Field(default=None, foreign_key="user_account.id")
    lat: float | None = None
    lng: float | None = None
    at: datetime
    is_superseded: bool = False
