"""Reads the data rows of a table, and collects the rows that are refused."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from mastline.core.limits import MAX_IMPORT_ROW_COUNT
from mastline.imports.reading.cells import Cell, Value, clean_cell
from mastline.imports.reading.columns import ImportField
from mastline.imports.reading.errors import (
    FileTooLargeError,
    InvalidValueError,
    UnreadableFileError,
)
from mastline.imports.reading.tables import Table, iterate_filled_rows

TOTAL_ROW_LABELS = frozenset({"total", "totals", "subtotal", "grand total"})

ParsedT = TypeVar("ParsedT")


@dataclass(frozen=True, slots=True)
class RowMessage:
    row_number: int
    message: str


@dataclass(frozen=True, slots=True)
class RawRow:
    row_number: int
    cells: dict[str, Value]
    has_surplus_cells: bool

    def parse_optional(
        self, source: ImportField, parse: Callable[[Value], ParsedT]
    ) -> ParsedT | None:
        return self.parse_required(source, parse) if source.name in self.cells else None

    def parse_required(self, source: ImportField, parse: Callable[[Value], ParsedT]) -> ParsedT:
        if source.name not in self.cells:
            raise InvalidValueError(f"{source.label} is missing.")
        try:
            return parse(self.cells[source.name])
        except InvalidValueError as error:
            raise InvalidValueError(f"{source.label}: {error}") from None


@dataclass(frozen=True)
class ParsedRows(Generic[ParsedT]):
    rows: list[ParsedT]
    errors: list[RowMessage]


def read_raw_rows(table: Table, code_field: ImportField) -> list[RawRow]:
    """Read the matched columns of each data row. Other columns are not kept in memory."""
    indexes = {name: table.headers.index(header) for name, header in table.column_mapping.items()}
    is_delimited = table.source.sheet_name is None
    header_cells: Sequence[Cell] = ()
    rows: list[RawRow] = []
    for row_number, cells in iterate_filled_rows(table.source):
        if row_number == table.header_row_number:
            header_cells = cells
        if row_number <= table.header_row_number or cells == header_cells:
            continue
        values = {
            name: value
            for name, index in indexes.items()
            if index < len(cells) and (value := clean_cell(cells[index])) is not None
        }
        if _is_total_row(cells, values.get(code_field.name)):
            continue
        if len(rows) == MAX_IMPORT_ROW_COUNT:
            raise FileTooLargeError(
                f"The file has more than {MAX_IMPORT_ROW_COUNT:,} rows. Split it into parts."
            )
        has_surplus_cells = is_delimited and any(map(clean_cell, cells[len(header_cells) :]))
        rows.append(RawRow(row_number, values, has_surplus_cells))
    if not rows:
        raise UnreadableFileError("The file has column headers but no rows below them.")
    return rows


def _is_total_row(cells: Sequence[Cell], site_code: Cell) -> bool:
    """A row with a site code is data: Total is also the name of a chain of filling stations."""
    label = next(filter(None, map(clean_cell, cells)), "")
    return str(label).lower().rstrip(":") in TOTAL_ROW_LABELS and site_code in (None, label)


def parse_rows(
    raw_rows: list[RawRow], parse_row: Callable[[RawRow], ParsedT]
) -> ParsedRows[ParsedT]:
    """Parse each row, collecting refusals. Empties `raw_rows` as it goes, to bound memory."""
    parsed_rows = ParsedRows[ParsedT](rows=[], errors=[])
    raw_rows.reverse()
    while raw_rows:
        raw_row = raw_rows.pop()
        try:
            if raw_row.has_surplus_cells:
                raise InvalidValueError(
                    "This row has more cells than the header. "
                    "Put quotation marks around a value that contains the separator."
                )
            parsed_rows.rows.append(parse_row(raw_row))
        except InvalidValueError as error:
            parsed_rows.errors.append(RowMessage(raw_row.row_number, str(error)))
    return parsed_rows
