from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import ApiModel, Name, OptionalName, WithoutNul, omittable
from mastline.models.accounts import Role
from mastline.models.notifications import NotificationKind

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 256

EmailLookup = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=MAX_EMAIL_LENGTH),
    WithoutNul,
]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), WithoutNul]


class OrganisationRecord(Record):
    name: str
    time_zone: str
    erp_export_enabled: bool


class RegionRecord(Record):
    name: str
    time_zone: str


class UserRecord(Record):
    org_id: UUID
    name: str
    email: str
    role: Role
    is_admin: bool
    region_ids: list[UUID]
    active: bool
    is_invitation_pending: bool
    muted_notification_kinds: list[NotificationKind]


class UserUpdatePayload(TargetPayload):
    name: Name = omittable()
    muted_notification_kinds: list[NotificationKind] = omittable()
    push_token: OptionalName | None = omittable()


class UserUpdateMutation(Mutation):
    type: Literal["user.update"]
    payload: UserUpdatePayload


class LoginRequest(ApiModel):
    email: EmailLookup
    password: Password


class LoginResponse(ApiModel):
    token: str
    role: Role
    region_ids: list[UUID]
    user: UserRecord
