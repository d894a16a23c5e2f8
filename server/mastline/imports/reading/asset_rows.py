from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cache, partial

from mastline.imports.reading.cells import (
    Value,
    normalise_name,
    parse_identifier,
    parse_text,
    quote_value,
    split_words,
)
from mastline.imports.reading.columns import ImportField
from mastline.imports.reading.dates import infer_date_order, parse_date
from mastline.imports.reading.errors import InvalidValueError, UnreadableFileError
from mastline.imports.reading.rows import ParsedRows, RawRow, parse_rows, read_raw_rows
from mastline.imports.reading.site_rows import SITE_CODE_NAMES
from mastline.imports.reading.tables import ReadOptions, Table, check_required_columns

SITE_CODE = ImportField("siteCode", "Site code", f"{SITE_CODE_NAMES}, site", is_required=True)
TYPE = ImportField(
    "type",
    "Type",
    "asset type, equipment type, type, equipment, asset, asset name, item, description",
    is_required=True,
)
CATEGORY = ImportField("category", "Category", "category, asset category, active/passive, class")
SERIAL = ImportField("serial", "Serial", "serial number, serial no, serial, s/n, numéro de série")
MAKE = ImportField("make", "Make", "make, manufacturer, brand, vendor, oem, marque, hersteller")
INSTALLED_ON = ImportField(
    "installedOn",
    "Install date",
    "installed on, install date, installation date, date installed, installed, commissioned,"
    "commissioning date, mise en service",
)
STATUS = ImportField("status", "Status", "status, asset status, condition")
ASSET_FIELDS = (SITE_CODE, TYPE, CATEGORY, SERIAL, MAKE, INSTALLED_ON, STATUS)

CATEGORIES = {"active": "active", "actif": "active", "passive": "passive", "passif": "passive"}
STATUSES = {
    **dict.fromkeys(("inservice", "inuse", "active", "ok", "working", "operational"), "in_service"),
    **dict.fromkeys(("faulty", "fault", "broken", "defective", "failed"), "faulty"),
    **dict.fromkeys(("removed", "decommissioned", "retired", "scrapped"), "removed"),
}
TYPE_WORDS = {
    "active": split_words("rectifier radio antenna bts rru bbu microwave router station"),
    "passive": split_words(
        "tower mast shelter battery batteries generator tank fence conditioner solar transfer"
    ),
}
SERIAL_PLACEHOLDERS = frozenset({"", "na", "nil", "tbc", "tbd", "unknown", "notavailable"})


@dataclass(frozen=True, slots=True)
class AssetRow:
    """None is a value that the file lacks."""

    row_number: int
    site_code: str
    type: str
    category: str | None
    serial: str | None
    make: str | None
    installed_on: date | None
    status: str | None


def read_asset_rows(table: Table, options: ReadOptions) -> ParsedRows[AssetRow]:
    check_required_columns(table, ASSET_FIELDS)
    raw_rows = read_raw_rows(table, SITE_CODE)
    _check_serials_are_not_row_numbers(table, raw_rows)
    date_order = options.date_order or infer_date_order(
        row.cells.get(INSTALLED_ON.name) for row in raw_rows
    )
    # These columns repeat a few values many times.
    parse_install_date = cache(partial(parse_date, date_order=date_order))
    parse_category = cache(partial(_parse_choice, choices=CATEGORIES, hint="Active or Passive"))
    parse_status = cache(
        partial(_parse_choice, choices=STATUSES, hint="In service, Faulty or Removed")
    )

    def parse_row(row: RawRow) -> AssetRow:
        return AssetRow(
            row_number=row.row_number,
            site_code=row.parse_required(SITE_CODE, parse_identifier),
            type=row.parse_required(TYPE, parse_text),
            category=row.parse_optional(CATEGORY, parse_category),
            serial=row.parse_optional(SERIAL, _parse_serial),
            make=row.parse_optional(MAKE, parse_text),
            installed_on=row.parse_optional(INSTALLED_ON, parse_install_date),
            status=row.parse_optional(STATUS, parse_status),
        )

    return parse_rows(raw_rows, parse_row)


def infer_category(asset_type: str) -> str | None:
    """Return the category of a well-known type, or None if the type suggests neither or both."""
    words = set(split_words(asset_type))
    categories = [
        category for category, type_words in TYPE_WORDS.items() if words.intersection(type_words)
    ]
    return categories[0] if len(categories) == 1 else None


def _check_serials_are_not_row_numbers(table: Table, raw_rows: Sequence[RawRow]) -> None:
    """Many lists number their rows in a column called S/N."""
    if len(raw_rows) > 1 and all(
        row.cells.get(SERIAL.name) == str(ordinal) for ordinal, row in enumerate(raw_rows, start=1)
    ):
        raise UnreadableFileError(
            f"Column {quote_value(table.column_mapping[SERIAL.name])} only numbers the rows. "
            "Match Serial to another column, or leave it unmatched."
        )


def _parse_serial(value: Value) -> str | None:
    serial = parse_identifier(value)
    return None if normalise_name(serial) in SERIAL_PLACEHOLDERS else serial


def _parse_choice(value: Value, choices: Mapping[str, str], hint: str) -> str:
    choice = choices.get(normalise_name(str(value)))
    if choice is None:
        raise InvalidValueError(f"{quote_value(value)} is not known. Write {hint}.")
    return choice
