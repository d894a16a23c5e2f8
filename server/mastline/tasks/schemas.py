from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from mastline.assets.schemas import AssetCheck, AuditedAsset
from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, CalendarDate, Code, create_omittable_field
from mastline.fuel.schemas import HourMeter, LevelPct
from mastline.models.tasks import TaskStatus, TaskType
from mastline.photos.schemas import PhotoRecord
from mastline.tasks.checklist_schemas import MAX_ITEM_COUNT, ChecklistAnswer, ChecklistAnswerInput

MAX_REPEAT_DAYS = 3_650
MAX_AUDITED_ASSET_COUNT = 1_000
MAX_TEMPLATE_VERSION = 1_000_000

RepeatDays = Annotated[int, Field(ge=0, le=MAX_REPEAT_DAYS)]


class ScheduledTaskRecord(Record):
    """The start and submit fields describe the run in progress, or the first submission."""

    site_id: UUID
    type: TaskType
    template_id: UUID
    assignee_id: UUID | None
    due_on: date
    repeat_days: int
    series_id: UUID
    successor_id: UUID | None
    status: TaskStatus
    created_at: datetime
    ended_at: datetime | None
    template_version_id: UUID | None
    started_by: UUID | None
    started_at: datetime | None
    start_lat: float | None
    start_lng: float | None
    start_distance_m: float | None
    submitted_by: UUID | None
    submitted_at: datetime | None
    answers: dict[str, bool | float | str | None]
    photo_ids: list[UUID]


class SubmittedAudit(ApiModel):
    fuel_level_pct: float | None
    hour_meter: float | None
    assets: list[AuditedAsset]
    missing_asset_ticket_id: UUID | None


class TaskSubmissionRecord(Record):
    """A completed checklist, credited to `userId`. Its id is its mutation's id."""

    site_id: UUID
    task_id: UUID
    user_id: UUID
    template_version_id: UUID
    answers: dict[str, ChecklistAnswer]
    photo_ids: list[UUID]
    audit: SubmittedAudit | None
    started_at: datetime | None
    start_lat: float | None
    start_lng: float | None
    start_distance_m: float | None
    submitted_at: datetime
    lat: float
    lng: float
    distance_m: float
    is_location_mocked: bool


class TaskHistoryPage(ApiModel):
    tasks: list[ScheduledTaskRecord]
    submissions: list[TaskSubmissionRecord]
    photos: list[PhotoRecord]
    has_more: bool


class TaskCreatePayload(ApiModel):
    id: UUID
    site_id: UUID
    type: TaskType
    template_id: UUID
    assignee_id: UUID | None = None
    due_on: CalendarDate
    repeat_days: RepeatDays = 0


class TaskUpdatePayload(TargetPayload):
    assignee_id: UUID | None = create_omittable_field()
    due_on: CalendarDate = create_omittable_field()
    repeat_days: RepeatDays = create_omittable_field()


class TaskStartPayload(TargetPayload):
    """Names the checklist version by id, else by number, else takes the current one.

    A device sends the id: the number of a version that it made offline is not yet known.
    """

    template_version_id: UUID | None = None
    template_version: Annotated[int, Field(ge=1, le=MAX_TEMPLATE_VERSION)] | None = None


def require_unique_asset_ids(checks: list[AssetCheck]) -> list[AssetCheck]:
    if len({check.asset_id for check in checks}) != len(checks):
        raise ValueError("an asset is listed twice")
    return checks


class AuditInput(ApiModel):
    """`fuelLevelPct` and `hourMeter` are required at a site with a tank.

    A device that knows of no tank there sends null for both.
    """

    fuel_level_pct: LevelPct | None = None
    hour_meter: HourMeter | None = None
    assets: Annotated[
        list[AssetCheck],
        Field(max_length=MAX_AUDITED_ASSET_COUNT),
        AfterValidator(require_unique_asset_ids),
    ]


class PredictedOccurrence(ApiModel):
    id: UUID
    due_on: CalendarDate


class TaskSubmitPayload(TargetPayload):
    answers: Annotated[dict[Code, ChecklistAnswerInput], Field(max_length=MAX_ITEM_COUNT)]
    audit: AuditInput | None = None
    # The next occurrence that the device shows, and may do before it learns the server's.
    successor: PredictedOccurrence | None = None


class TaskCreateMutation(Mutation):
    type: Literal["scheduledTask.create"]
    payload: TaskCreatePayload


class TaskUpdateMutation(Mutation):
    type: Literal["scheduledTask.update"]
    payload: TaskUpdatePayload


class TaskCancelMutation(Mutation):
    type: Literal["scheduledTask.cancel"]
    payload: TargetPayload


class TaskStartMutation(Mutation):
    type: Literal["scheduledTask.start"]
    payload: TaskStartPayload


class TaskSubmitMutation(Mutation):
    type: Literal["scheduledTask.submit"]
    payload: TaskSubmitPayload
