from datetime import datetime
from functools import cache
from typing import Annotated, Literal, get_args
from uuid import UUID
from zoneinfo import available_timezones

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from mastline.changes.entities import Record
from mastline.changes.mutations import Mutation, TargetPayload
from mastline.core.schemas import (
    ApiModel,
    Code,
    Name,
    OptionalName,
    WithoutNul,
    create_omittable_field,
)
from mastline.models.accounts import Role
from mastline.models.notifications import NotificationKind

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256
MAX_USER_REGION_COUNT = 500


def validate_email_syntax(email: str) -> str:
    # `test_environment` admits the reserved `.test` domain, which trial installations use.
    validate_email(email, check_deliverability=False, test_environment=True)
    return email


@cache
def load_time_zone_names() -> set[str]:
    # Some systems list these two files as zones; phones do not know them.
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in load_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Africa/Lagos")
    return time_zone


EmailLookup = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=MAX_EMAIL_LENGTH),
    WithoutNul,
]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), WithoutNul]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    WithoutNul,
]
EmailAddress = Annotated[EmailLookup, AfterValidator(validate_email_syntax)]
TimeZoneName = Annotated[Name, AfterValidator(validate_time_zone)]
NotificationKinds = Annotated[
    list[NotificationKind], Field(max_length=len(get_args(NotificationKind)))
]
RegionIds = Annotated[list[UUID], Field(max_length=MAX_USER_REGION_COUNT)]


class OrganisationRecord(Record):
    name: str
    time_zone: str
    erp_export_enabled: bool
    has_api_key: bool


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
    name: Name = create_omittable_field()
    muted_notification_kinds: NotificationKinds = create_omittable_field()
    push_token: OptionalName | None = create_omittable_field()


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


class CodeRedemptionRequest(ApiModel):
    code: Code
    password: NewPassword


class ForgotPasswordRequest(ApiModel):
    email: EmailLookup


class ForgotPasswordResponse(ApiModel):
    """Without email, only a supervisor can issue a reset code."""

    is_email_available: bool


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class InvitationRequest(ApiModel):
    name: Name
    email: EmailAddress
    role: Role
    region_ids: RegionIds
    is_admin: bool = False


class IssuedCodeResponse(ApiModel):
    """`code` is shown once. `isEmailed` is false on a server without SMTP."""

    user_id: UUID
    code: str
    expires_at: datetime
    is_emailed: bool


class MemberUpdateRequest(ApiModel):
    name: Name = create_omittable_field()
    role: Role = create_omittable_field()
    is_admin: bool = create_omittable_field()
    region_ids: RegionIds = create_omittable_field()


class RegionCreateRequest(ApiModel):
    name: Name
    time_zone: TimeZoneName


class RegionUpdateRequest(ApiModel):
    name: Name = create_omittable_field()
    time_zone: TimeZoneName = create_omittable_field()


class ApiKeyCreateRequest(ApiModel):
    name: Name


class ApiKeySummary(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    revoked_at: datetime | None


class CreatedApiKey(ApiKeySummary):
    """`key` is shown once."""

    key: str


class ApiKeyList(ApiModel):
    api_keys: list[ApiKeySummary]


class OrganisationCreateRequest(ApiModel):
    name: Name
    time_zone: TimeZoneName
    admin_name: Name
    admin_email: EmailAddress
    password: NewPassword
