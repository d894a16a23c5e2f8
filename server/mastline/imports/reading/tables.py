"""Finds the table in a file, and reads the cells of its matched columns."""

import re
from collections.abc import Callable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from itertools import islice
from typing import Generic, TypeVar

from mastline.core.limits import MAX_IMPORT_ROW_COUNT
from mastline.imports.reading.cells import Cell, Value, clean_cell, quote_value
from mastline.imports.reading.columns import (
    ColumnMapping,
    ImportField,
    find_header,
    match_columns,
    name_columns,
)
from mastline.imports.reading.dates import DateOrder
from mastline.imports.reading.errors import (
    FileTooLargeError,
    InvalidValueError,
    UnreadableFileError,
)
from mastline.imports.reading.numbers import DecimalSeparator
from mastline.imports.reading.sources import (
    EXCEL_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Encoding,
    RowSource,
    list_row_sources,
)

HEADER_SEARCH_ROW_COUNT = 30
# A title or a data row can contain one common name by chance.
MIN_HEADER_MATCH_COUNT = 2
DECIMAL_NUMBER = re.compile(r"-?\d+[.,]\d+")
TOTAL_ROW_LABELS = frozenset({"total", "totals", "subtotal", "grand total"})

ParsedT = TypeVar("ParsedT")


@dataclass(frozen=True)
class ReadOptions:
    """Choices that override what is inferred from the file."""

    column_mapping: ColumnMapping = field(default_factory=dict)
    sheet_name: str | None = None
    encoding: Encoding | None = None
    decimal_separator: DecimalSeparator | None = None
    date_order: DateOrder | None = None


@dataclass(frozen=True)
class Table:
    source: RowSource
    sheet_names: list[str]
    header_row_number: int
    headers: list[str]
    column_mapping: dict[str, str]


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


def find_table(content: bytes, fields: Sequence[ImportField], options: ReadOptions) -> Table:
    """Choose the sheet or delimiter, and the header row, that match the most fields."""
    _check_field_names(fields, options.column_mapping)
    sources = list_row_sources(content, options.encoding)
    sheet_names = [source.sheet_name for source in sources if source.sheet_name]
    if options.sheet_name and sheet_names:
        sources = [source for source in sources if source.sheet_name == options.sheet_name]
        if not sources:
            raise UnreadableFileError(f"There is no sheet {quote_value(options.sheet_name)}.")
    candidates = [
        Table(source, sheet_names, row_number, headers, matches)
        for source in sources
        for row_number, headers in _list_header_candidates(source)
        for matches in [match_columns(headers, fields, options.column_mapping)]
    ]
    if not candidates:
        raise UnreadableFileError(
            "No table was found. The file needs a row of column headers, with data below it."
        )
    table = max(candidates, key=_score_table)
    for requested_header in filter(None, options.column_mapping.values()):
        if not find_header(table.headers, requested_header):
            raise UnreadableFileError(f"There is no column {quote_value(requested_header)}.")
    return table


def _check_field_names(fields: Sequence[ImportField], column_mapping: ColumnMapping) -> None:
    field_names = [import_field.name for import_field in fields]
    for name in column_mapping:
        if name not in field_names:
            raise UnreadableFileError(
                f"The column mapping names the unknown field {quote_value(name)}. "
                f"The fields are {', '.join(field_names)}."
            )


def _list_header_candidates(source: RowSource) -> list[tuple[int, list[str]]]:
    rows = []
    # A wrong delimiter makes quoting invalid. A real fault is reported when the rows are read.
    with suppress(UnreadableFileError):
        for row_number, cells in islice(_iterate_filled_rows(source), HEADER_SEARCH_ROW_COUNT):
            rows.append((row_number, cells[:MAX_COLUMN_COUNT]))
    return [(row_number, name_columns(cells)) for row_number, cells in rows if _is_header(cells)]


def _is_header(cells: Sequence[Cell]) -> bool:
    texts = [str(cell) for cell in map(clean_cell, cells) if cell is not None]
    decimal_count = sum(bool(DECIMAL_NUMBER.fullmatch(text)) for text in texts)
    return len(texts) >= MIN_HEADER_MATCH_COUNT and decimal_count < MIN_HEADER_MATCH_COUNT


def _score_table(table: Table) -> tuple[int, int]:
    match_count = len(set(table.column_mapping.values()))
    if match_count >= MIN_HEADER_MATCH_COUNT:
        return match_count, 0
    # With unknown headers, prefer the first row that has the most cells that are not numbers.
    return 0, sum(
        not header.startswith("Column ") and not header.lstrip("+-")[:1].isdigit()
        for header in table.headers
    )


def _iterate_filled_rows(source: RowSource) -> Iterator[tuple[int, Sequence[Cell]]]:
    for row_number, cells in enumerate(source.iterate_rows(), start=1):
        if row_number > EXCEL_ROW_COUNT:
            raise FileTooLargeError("The file has too many blank rows. Remove them and try again.")
        if any(clean_cell(cell) is not None for cell in cells):
            yield row_number, cells


def read_raw_rows(table: Table) -> list[RawRow]:
    """Read the matched columns of each data row. Other columns are not kept in memory."""
    indexes = {name: table.headers.index(header) for name, header in table.column_mapping.items()}
    is_delimited = table.source.sheet_name is None
    header_cells: Sequence[Cell] = ()
    rows: list[RawRow] = []
    for row_number, cells in _iterate_filled_rows(table.source):
        if row_number == table.header_row_number:
            header_cells = cells
        if row_number <= table.header_row_number or cells == header_cells or _is_total_row(cells):
            continue
        if len(rows) == MAX_IMPORT_ROW_COUNT:
            raise FileTooLargeError(
                f"The file has more than {MAX_IMPORT_ROW_COUNT:,} rows. Split it into parts."
            )
        values = {
            name: value
            for name, index in indexes.items()
            if index < len(cells) and (value := clean_cell(cells[index])) is not None
        }
        has_surplus_cells = is_delimited and any(map(clean_cell, cells[len(header_cells) :]))
        rows.append(RawRow(row_number, values, has_surplus_cells))
    if not rows:
        raise UnreadableFileError("The file has column headers but no rows below them.")
    return rows


def _is_total_row(cells: Sequence[Cell]) -> bool:
    label = next(filter(None, map(clean_cell, cells)), "")
    return str(label).lower().rstrip(":") in TOTAL_ROW_LABELS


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


def check_required_columns(table: Table, fields: Sequence[ImportField]) -> None:
    labels = [
        import_field.label.lower()
        for import_field in fields
        if import_field.is_required and import_field.name not in table.column_mapping
    ]
    if labels:
        prefix = "Coordinates are missing. " if {"latitude", "longitude"} & set(labels) else ""
        raise UnreadableFileError(
            f"{prefix}No column was found for: {', '.join(labels)}. "
            "Match the columns, or add them to the file."
        )
