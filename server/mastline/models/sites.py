from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from mastline.models.base import Table


class Site(Table, table=True):
    __table_args__ = (
        Index(
            "uq_site_code",
            "org_id",
            "code_key",
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id", index=True)
    region_id: UUID = Field(foreign_key="region.id", index=True)
    technician_id: UUID | None = Field(default=None, foreign_key="user_account.id", index=True)
    code: str
    # `build_code_key(code)`: unlike SQL's lower(), it does not depend on the database's locale.
    code_key: str
    name: str
    lat: float
    lng: float
    tank_capacity_l: float = 0
    burn_rate_lph: float | None = None
    last_data_at: datetime | None = None
    created_at: datetime
    archived_at: datetime | None = None


def build_code_key(code: str) -> str:
    return code.strip().casefold()
