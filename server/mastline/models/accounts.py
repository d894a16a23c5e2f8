from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlmodel import Field

from mastline.models.base import Table, create_text_list_field, create_uuid_list_field

Role = Literal["technician", "supervisor"]
CodePurpose = Literal["invitation", "password_reset"]


class Organisation(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    time_zone: str
    erp_export_enabled: bool = False
    created_at: datetime


class Region(Table, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id", index=True)
    name: str
    time_zone: str
    # A deleted region keeps its row, because archived sites still refer to it.
    archived_at: datetime | None = None


class User(Table, table=True):
    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id", index=True)
    name: str
    # Stored trimmed and in lower case.
    email: str = Field(unique=True)
    role: Role = Field(sa_type=String)
    is_admin: bool = False
    region_ids: list[UUID] = create_uuid_list_field()
    active: bool = True
    # Null until the invitation is accepted.
    password_hash: str | None = None
    push_token: str | None = None
    # Notification kinds that show no banner and send no email.
    muted_notification_kinds: list[str] = create_text_list_field()
    created_at: datetime

    @property
    def is_invitation_pending(self) -> bool:
        return self.password_hash is None


class AuthSession(Table, table=True):
    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", index=True)
    expires_at: datetime


class ApiKey(Table, table=True):
    __tablename__ = "api_key"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id", index=True)
    name: str
    key_hash: str = Field(unique=True)
    created_at: datetime
    revoked_at: datetime | None = None


class AccountCode(Table, table=True):
    """A single-use code that lets its holder set the user's password."""

    __tablename__ = "account_code"

    code_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", index=True)
    purpose: CodePurpose = Field(sa_type=String)
    # The supervisor who was shown the code; null if it was only emailed.
    issued_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    expires_at: datetime
    used_at: datetime | None = None


class AttemptCounter(Table, table=True):
    """The attempts counted against one rate limit in its current window."""

    __tablename__ = "attempt_counter"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
