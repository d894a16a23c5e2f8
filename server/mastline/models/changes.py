"""The change log and site access.

`Change` and `SiteAccess` are written while the counter row is locked. They have no foreign keys,
because a key check there could wait for a transaction that is itself waiting for the counter.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from mastline.models.base import Table


class ChangeCounter(Table, table=True):
    __tablename__ = "change_counter"

    org_id: UUID = Field(foreign_key="organisation.id", primary_key=True)
    sequence: int = Field(default=0, sa_type=BigInteger)
    epoch: UUID = Field(default_factory=uuid4)


class Change(Table, table=True):
    """The latest change of a record within one scope: a site, the organisation or a user."""

    __table_args__ = (
        Index(None, "scope_id", "sequence"),
        Index(None, "org_id", "sequence", "scope_id"),
    )

    record_id: UUID = Field(primary_key=True)
    entity: str = Field(primary_key=True)
    scope_id: UUID = Field(primary_key=True)
    org_id: UUID
    first_sequence: int = Field(sa_type=BigInteger)
    sequence: int = Field(sa_type=BigInteger)
    is_removed: bool


class SiteAccess(Table, table=True):
    __tablename__ = "site_access"
    __table_args__ = (
        Index(None, "user_id", "granted_sequence", "site_id"),
        Index(None, "user_id", "revoked_sequence", "site_id"),
    )

    user_id: UUID = Field(primary_key=True)
    site_id: UUID = Field(primary_key=True, index=True)
    granted_sequence: int = Field(sa_type=BigInteger)
    revoked_sequence: int | None = Field(default=None, sa_type=BigInteger)
    revoked_at: datetime | None = None


class AppliedMutation(Table, table=True):
    __tablename__ = "applied_mutation"

    user_id: UUID = Field(foreign_key="user_account.id", primary_key=True)
    id: UUID = Field(primary_key=True)
    device_id: str
    app_version: str
    applied_at: datetime
