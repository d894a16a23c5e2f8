from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json

from mastline.core.schemas import ApiModel, OptionalName
from mastline.imports.reading.dates import DateOrder
from mastline.imports.reading.numbers import DecimalSeparator
from mastline.imports.reading.rows import RowMessage
from mastline.imports.reading.sources import Encoding
from mastline.models.assets import AssetCategory
from mastline.sites.schemas import TankCapacity


class ImportOptions(ApiModel):
    dry_run: Annotated[bool, Field(description="Preview the result and write nothing.")] = False
    column_mapping: Annotated[
        Json[dict[OptionalName, OptionalName | None]] | None,
        Field(description="JSON from field name to column header; null unmatches a field."),
    ] = None
    sheet_name: OptionalName | None = None
    encoding: Encoding | None = None
    decimal_separator: DecimalSeparator | None = None
    date_order: DateOrder | None = None


class SiteImportOptions(ImportOptions):
    default_region_id: UUID | None = None
    default_tank_capacity_l: TankCapacity = 0


class AssetImportOptions(ImportOptions):
    default_category: AssetCategory | None = None


class SiteImportForm(SiteImportOptions):
    file: UploadFile


class AssetImportForm(AssetImportOptions):
    file: UploadFile


# A slotted dataclass, because a result can hold 100,000 of them.
@dataclass(frozen=True, slots=True)
class ImportedRow:
    row_number: int
    description: str


class ImportResult(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    errors: list[RowMessage]
    warnings: list[RowMessage]
    created: list[ImportedRow]
    updated: list[ImportedRow]
    headers: list[str]
    column_mapping: dict[str, str]
    sheet_name: str | None
