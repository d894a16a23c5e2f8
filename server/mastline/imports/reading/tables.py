"""Finds the table in a file: its sheet or delimiter, its header row and its columns."""

import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass, field, replace
from itertools import islice

from mastline.imports.reading.cells import Cell, clean_cell, quote_value
from mastline.imports.reading.columns import (
    ColumnMapping,
    ImportField,
    build_column_names,
    find_header,
    match_columns,
)
from mastline.imports.reading.dates import DateOrder
from mastline.imports.reading.errors import FileTooLargeError, UnreadableFileError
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
    # What was assumed about the whole file, for the user to check.
    warnings: Sequence[str] = ()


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
            "No table was found. The file needs a row of column headers, with data below it. "
            "If it has one, save it as CSV UTF-8 or XLSX."
        )
    table = max(candidates, key=_score_table)
    for requested_header in filter(None, options.column_mapping.values()):
        if not find_header(table.headers, requested_header):
            raise UnreadableFileError(f"There is no column {quote_value(requested_header)}.")
    return replace(table, warnings=_list_warnings(table, candidates))


def _list_warnings(table: Table, candidates: Sequence[Table]) -> list[str]:
    if table.source.is_code_page_assumed:
        return [
            "The file is not UTF-8, so it was read as Western European text. "
            "If letters look wrong, choose the text encoding or save it as CSV UTF-8."
        ]
    other_sheet_names = dict.fromkeys(
        candidate.source.sheet_name
        for candidate in candidates
        if candidate.source.sheet_name != table.source.sheet_name
        and len(candidate.column_mapping) >= MIN_HEADER_MATCH_COUNT
    )
    return [
        f"Sheet “{sheet_name}” has similar columns but was not read. Import it separately."
        for sheet_name in other_sheet_names
    ]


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
        for row_number, cells in islice(iterate_filled_rows(source), HEADER_SEARCH_ROW_COUNT):
            rows.append((row_number, cells[:MAX_COLUMN_COUNT]))
    return [
        (row_number, build_column_names(cells)) for row_number, cells in rows if _is_header(cells)
    ]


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


def iterate_filled_rows(source: RowSource) -> Iterator[tuple[int, Sequence[Cell]]]:
    for row_number, cells in enumerate(source.iterate_rows(), start=1):
        if row_number > EXCEL_ROW_COUNT:
            raise FileTooLargeError("The file has too many blank rows. Remove them and try again.")
        if any(clean_cell(cell) is not None for cell in cells):
            yield row_number, cells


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
