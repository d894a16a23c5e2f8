from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, String, text
from sqlmodel import Field

from mastline.models.base import Table

ErpExportStatus = Literal["pending", "sent", "failed"]
ErpExportTrigger = Literal["nightly", "manual"]


class ErpDestination(Table, table=True):
    """Apart from `Organisation`, which is replicated to every phone."""

    __tablename__ = "erp_destination"

    org_id: UUID = Field(foreign_key="organisation.id", primary_key=True)
    url: str | None = None
    signing_secret: str
    # When the export was last turned on. Earlier nights are not caught up.
    enabled_at: datetime | None = None


class ErpExport(Table, table=True):
    """Covers the commits after `from_sequence`, up to and including `to_sequence`."""

    __tablename__ = "erp_export"
    __table_args__ = (
        Index(None, "org_id", "number", unique=True),
        Index(
            "uq_erp_export_pending",
            "org_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisation.id")
    number: int
    trigger: ErpExportTrigger = Field(sa_type=String)
    status: ErpExportStatus = Field(default="pending", sa_type=String)
    from_at: datetime
    from_sequence: int = Field(sa_type=BigInteger)
    to_sequence: int = Field(sa_type=BigInteger)
    record_count: int = 0
    # 0 until the parts are built. An export without records has one empty part.
    part_count: int = 0
    sent_part_count: int = 0
    failure_reason: str | None = None
    at: datetime
    finished_at: datetime | None = None


class ErpExportPart(Table, table=True):
    __tablename__ = "erp_export_part"

    export_id: UUID = Field(foreign_key="erp_export.id", primary_key=True)
    part_number: int = Field(primary_key=True)
    # The zlib-compressed JSON array of the part's records.
    compressed_records: bytes


class ErpExportedRecord(Table, table=True):
    """The content in which a record was last offered to the ERP. Routine telemetry has no row."""

    __tablename__ = "erp_exported_record"

    record_id: UUID = Field(primary_key=True)
    entity: str = Field(primary_key=True)
    digest: bytes
    # `to_sequence` of the export that contained it.
    export_sequence: int = Field(sa_type=BigInteger)
