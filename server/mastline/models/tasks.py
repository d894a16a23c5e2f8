from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, String, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from mastline.models.base import Table, create_json_field, create_uuid_list_field

TaskType = Literal["pm", "audit"]
TaskStatus = Literal["scheduled", "in_progress", "done", "missed", "cancelled"]


class ChecklistTemplate(Table, table=True):
    __tablename__ = "checklist_template"

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id", index=True)
    name: str
    # The number of the current `ChecklistVersion`.
    version: int
    created_at: datetime
    archived_at: datetime | None = None


class ChecklistVersion(Table, table=True):
    """An immutable list of items. The device chooses `id`; the server assigns `version`."""

    __tablename__ = "checklist_version"
    __table_args__ = (Index(None, "template_id", "version", unique=True),)

    id: UUID = Field(primary_key=True)
    template_id: UUID = Field(foreign_key="checklist_template.id")
    version: int
    items: list[dict[str, Any]] = create_json_field()
    created_at: datetime


class ScheduledTask(Table, table=True):
    __tablename__ = "scheduled_task"
    __table_args__ = (
        Index(None, "site_id", "due_on"),
        Index(None, "assignee_id", "ended_at"),
        Index("ix_scheduled_task_due_on", "due_on", postgresql_where=text("status = 'scheduled'")),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    site_id: UUID = Field(foreign_key="site.id")
    type: TaskType = Field(sa_type=String)
    template_id: UUID = Field(foreign_key="checklist_template.id")
    assignee_id: UUID | None = Field(default=None, foreign_key="user_account.id")
    # These users may still send work that they did offline.
    former_assignee_ids: list[UUID] = create_uuid_list_field()
    due_on: date
    repeat_days: int
    series_id: UUID
    successor_id: UUID | None = None
    status: TaskStatus = Field(default="scheduled", sa_type=String)
    created_at: datetime
    reminded_at: datetime | None = None
    # Server time at which it became `done`, `missed` or `cancelled`; null while unfinished.
    ended_at: datetime | None = None

    # The run in progress or, once `done`, a summary of the first submission.
    template_version_id: UUID | None = Field(default=None, foreign_key="checklist_version.id")
    started_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    started_at: datetime | None = None
    start_lat: float | None = None
    start_lng: float | None = None
    start_distance_m: float | None = None
    submitted_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    submitted_at: datetime | None = None
    answers: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    photo_ids: list[UUID] = create_uuid_list_field()

    def add_former_assignee(self, user_id: UUID) -> None:
        if user_id not in self.former_assignee_ids:
            self.former_assignee_ids = [*self.former_assignee_ids, user_id]

    def copy_start(self, start: "TaskStart | None") -> None:
        """Show `start` as the task's run, or no run."""
        self.template_version_id = start.template_version_id if start else None
        self.started_by = start.user_id if start else None
        self.started_at = start.at if start else None
        self.start_lat = start.lat if start else None
        self.start_lng = start.lng if start else None
        self.start_distance_m = start.distance_m if start else None


class TaskStart(Table, table=True):
    """Each user's latest start of a task. It outlives a reassignment, for their submission."""

    __tablename__ = "task_start"

    task_id: UUID = Field(foreign_key="scheduled_task.id", primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", primary_key=True)
    template_version_id: UUID = Field(foreign_key="checklist_version.id")
    at: datetime
    lat: float
    lng: float
    distance_m: float
    is_location_mocked: bool


class TaskSubmission(Table, table=True):
    __tablename__ = "task_submission"

    id: UUID = Field(primary_key=True)
    task_id: UUID = Field(foreign_key="scheduled_task.id", index=True)
    site_id: UUID = Field(foreign_key="site.id")
    user_id: UUID = Field(foreign_key="user_account.id")
    template_version_id: UUID = Field(foreign_key="checklist_version.id")
    answers: dict[str, Any] = create_json_field()
    photo_ids: list[UUID] = create_uuid_list_field()
    audit: dict[str, Any] | None = create_json_field(nullable=True)
    started_at: datetime | None = None
    start_lat: float | None = None
    start_lng: float | None = None
    start_distance_m: float | None = None
    submitted_at: datetime
    lat: float
    lng: float
    distance_m: float
    is_location_mocked: bool
    received_at: datetime
    # The next occurrence as the sender's device derived it, perhaps from an outdated plan.
    predicted_successor_id: UUID | None = Field(default=None, index=True)
    predicted_successor_due_on: date | None = None

    def copy_start(self, start: TaskStart) -> None:
        self.started_at = start.at
        self.start_lat = start.lat
        self.start_lng = start.lng
        self.start_distance_m = start.distance_m
        self.is_location_mocked = self.is_location_mocked or start.is_location_mocked
