from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, model_validator

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, Code, Name, OptionalName, Text, create_omittable_field
from mastline.photos.schemas import PhotoIds

MAX_ITEM_COUNT = 200
MAX_NUMBER_MAGNITUDE = 1e12

ItemKind = Literal["bool", "number", "text", "photo"]
ChecklistNumber = Annotated[
    float, Field(strict=True, ge=-MAX_NUMBER_MAGNITUDE, le=MAX_NUMBER_MAGNITUDE)
]
AnswerValue = StrictBool | ChecklistNumber | Text | None


class ChecklistItem(ApiModel):
    id: str
    label: str
    kind: ItemKind
    required: bool
    min: float | None
    max: float | None
    unit: str


class ChecklistItemInput(ApiModel):
    id: Code
    label: Name
    kind: ItemKind
    required: bool = False
    min: ChecklistNumber | None = None
    max: ChecklistNumber | None = None
    unit: OptionalName = ""

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.kind != "number" and (self.min is not None or self.max is not None):
            raise ValueError(f'"{self.label}" is not a number, so it cannot have a range')
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError(f'the minimum of "{self.label}" is above its maximum')
        return self


def require_unique_item_ids(items: list[ChecklistItemInput]) -> list[ChecklistItemInput]:
    if len({item.id for item in items}) != len(items):
        raise ValueError("each item needs its own id")
    return items


ChecklistItems = Annotated[
    list[ChecklistItemInput],
    Field(min_length=1, max_length=MAX_ITEM_COUNT),
    AfterValidator(require_unique_item_ids),
]


class ChecklistAnswer(ApiModel):
    value: bool | float | str | None
    comment: str
    photo_ids: list[UUID]


class ChecklistAnswerInput(ApiModel):
    """A photo item is answered by `photoIds` alone."""

    value: AnswerValue = None
    comment: Text | None = None
    photo_ids: PhotoIds = Field(default_factory=list)


class ChecklistTemplateRecord(Record):
    """`version`, `versionId` and `items` are those of the current version."""

    org_id: UUID
    name: str
    version: int
    version_id: UUID
    items: list[ChecklistItem]
    created_at: datetime
    archived_at: datetime | None


class ChecklistVersionRecord(Record):
    template_id: UUID
    version: int
    items: list[ChecklistItem]
    created_at: datetime


class ChecklistTemplateCreatePayload(ApiModel):
    """The first version has the template's id."""

    id: UUID
    name: Name
    items: ChecklistItems


class ChecklistTemplateUpdatePayload(TargetPayload):
    """Sending `items` adds a version that has the mutation's id."""

    name: Name = create_omittable_field()
    items: ChecklistItems = create_omittable_field()


class ChecklistTemplateCreateMutation(Mutation):
    type: Literal["checklistTemplate.create"]
    payload: ChecklistTemplateCreatePayload


class ChecklistTemplateUpdateMutation(Mutation):
    type: Literal["checklistTemplate.update"]
    payload: ChecklistTemplateUpdatePayload


class ChecklistTemplateArchiveMutation(Mutation):
    type: Literal["checklistTemplate.archive"]
    payload: TargetPayload
