"""The administration API. What the ERP receives is in `payload.py`."""

from datetime import datetime
from ipaddress import ip_address
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from mastline.core.schemas import ApiModel, WithoutNul
from mastline.models.erp import ErpExportStatus, ErpExportTrigger

MAX_URL_LENGTH = 2_000


def is_loopback_host(host: str) -> bool:
    try:
        return host == "localhost" or ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return False


DestinationUrl = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH), WithoutNul
]


class ErpSettingsRequest(ApiModel):
    erp_export_enabled: bool
    url: DestinationUrl | None


class ErpSettings(ApiModel):
    erp_export_enabled: bool
    url: str | None
    signing_secret: str | None = Field(description="Null until the settings are first saved.")
    next_run_at: datetime | None = Field(description="Null while the export is off.")


class ErpExportSummary(ApiModel):
    id: UUID
    org_id: UUID
    number: int
    trigger: ErpExportTrigger
    status: ErpExportStatus
    from_at: datetime = Field(alias="from")
    to: datetime
    record_count: int
    part_count: int
    sent_part_count: int
    failure_reason: str | None
    at: datetime
    finished_at: datetime | None


class ErpExportPage(ApiModel):
    exports: list[ErpExportSummary]
    next_before: int | None = Field(description="The `before` of the next page, if there is one.")
