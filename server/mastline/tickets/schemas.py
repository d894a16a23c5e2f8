from datetime import datetime
from typing import Literal
from uuid import UUID

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, Name, RequiredText, Text, create_omittable_field
from mastline.models.base import Severity
from mastline.models.tickets import TicketSource, TicketStatus, TicketUpdateKind
from mastline.photos.schemas import PhotoIds, PhotoRecord


class TicketRecord(Record):
    org_id: UUID
    number: int
    site_id: UUID
    asset_id: UUID | None
    alarm_id: UUID | None
    alarm_code: str | None
    alarm_cleared_at: datetime | None
    title: str
    description: str
    severity: Severity
    status: TicketStatus
    status_update_id: UUID
    assignee_id: UUID | None
    created_by: UUID | None
    source: TicketSource
    created_at: datetime
    due_at: datetime
    resolved_at: datetime | None
    closed_at: datetime | None


class TicketUpdateRecord(Record):
    ticket_id: UUID
    site_id: UUID
    author_id: UUID | None
    kind: TicketUpdateKind
    text: str
    photo_ids: list[UUID]
    status_to: TicketStatus | None
    assignee_id: UUID | None
    lat: float | None
    lng: float | None
    at: datetime
    is_superseded: bool


class TicketCreatePayload(ApiModel):
    id: UUID
    site_id: UUID
    asset_id: UUID | None = None
    alarm_id: UUID | None = None
    title: Name
    description: Text = ""
    severity: Severity
    assignee_id: UUID | None = None


class TicketEditPayload(TargetPayload):
    title: Name = create_omittable_field()
    description: Text = create_omittable_field()
    severity: Severity = create_omittable_field()
    asset_id: UUID | None = create_omittable_field()


class TicketCommentPayload(TargetPayload):
    text: Text = ""
    photo_ids: PhotoIds = []  # noqa: RUF012


class TicketTransitionPayload(TargetPayload):
    # The ticket's `statusUpdateId` on the device when the user acted.
    base_update_id: UUID
    text: Text = ""


class TicketAssignPayload(TicketTransitionPayload):
    assignee_id: UUID


class TicketResolvePayload(TicketTransitionPayload):
    text: RequiredText
    photo_ids: PhotoIds = []  # noqa: RUF012


class TicketCancelPayload(TicketTransitionPayload):
    text: RequiredText


class TicketCreateMutation(Mutation):
    type: Literal["ticket.create"]
    payload: TicketCreatePayload


class TicketUpdateMutation(Mutation):
    type: Literal["ticket.update"]
    payload: TicketEditPayload


class TicketDeleteMutation(Mutation):
    type: Literal["ticket.delete"]
    payload: TargetPayload


class TicketCommentMutation(Mutation):
    type: Literal["ticket.comment"]
    payload: TicketCommentPayload


class TicketAssignMutation(Mutation):
    type: Literal["ticket.assign"]
    payload: TicketAssignPayload


class TicketStartMutation(Mutation):
    type: Literal["ticket.start"]
    payload: TicketTransitionPayload


class TicketResolveMutation(Mutation):
    type: Literal["ticket.resolve"]
    payload: TicketResolvePayload


class TicketCloseMutation(Mutation):
    type: Literal["ticket.close"]
    payload: TicketTransitionPayload


class TicketReopenMutation(Mutation):
    type: Literal["ticket.reopen"]
    payload: TicketTransitionPayload


class TicketCancelMutation(Mutation):
    type: Literal["ticket.cancel"]
    payload: TicketCancelPayload


TicketTransitionMutation = (
    TicketAssignMutation
    | TicketStartMutation
    | TicketResolveMutation
    | TicketCloseMutation
    | TicketReopenMutation
    | TicketCancelMutation
)


class TicketHistoryPage(ApiModel):
    tickets: list[TicketRecord]
    updates: list[TicketUpdateRecord]
    photos: list[PhotoRecord]
    has_more: bool
