"""Streams the rows of a CSV file or an XLSX workbook."""

import csv
import io
import re
import warnings
import zipfile
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import partial
from typing import Any, Literal

import charset_normalizer
import openpyxl

from mastline.core.limits import MAX_IMPORT_BYTES, MEGABYTE
from mastline.imports.reading.cells import Cell
from mastline.imports.reading.errors import FileTooLargeError, UnreadableFileError

Encoding = Literal["utf_8", "cp1252", "cp1250", "cp1251"]

MAX_COLUMN_COUNT = 200
MAX_LINE_BYTES = MEGABYTE
MAX_SHEET_COUNT = 50
EXCEL_ROW_COUNT = 1_048_576
DELIMITERS = ",;\t|"
DETECTED_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
LEGACY_EXCEL_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Worksheets are streamed; openpyxl holds the other parts in memory.
MAX_UNPACKED_BYTES = {
    re.compile(r".*"): 250 * MEGABYTE,
    re.compile(r".*sharedStrings.*"): 32 * MEGABYTE,
    re.compile(r".*(styles|workbook|Content_Types|docProps|rels).*"): 5 * MEGABYTE,
}
UNKNOWN_FORMAT_MESSAGE = "This file can’t be read. Save it as CSV UTF-8 or XLSX and try again."

warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


@dataclass(frozen=True)
class RowSource:
    """One way to read a file: a sheet of a workbook, or text split at one delimiter."""

    iterate_rows: Callable[[], Iterator[Sequence[Cell]]]
    sheet_name: str | None = None
    is_code_page_assumed: bool = False


def list_row_sources(content: bytes, encoding: Encoding | None) -> list[RowSource]:
    if len(content) > MAX_IMPORT_BYTES:
        raise FileTooLargeError("The file is larger than 20 MB. Split it and import each part.")
    if content.startswith(LEGACY_EXCEL_SIGNATURE):
        raise UnreadableFileError(
            "This is an old (XLS) or password-protected workbook. Save it as XLSX or CSV UTF-8."
        )
    if content.startswith(ZIP_SIGNATURE):
        return _list_sheets(content)
    match = charset_normalizer.from_bytes(
        content, cp_isolation=[encoding] if encoding else DETECTED_ENCODINGS, threshold=1.0
    ).best()
    if match is None:
        raise UnreadableFileError(UNKNOWN_FORMAT_MESSAGE)
    utf8_content = match.output()
    if any(len(line[0]) > MAX_LINE_BYTES for line in re.finditer(rb"[^\r\n]+", utf8_content)):
        raise FileTooLargeError("A line of the file is longer than 1 MB. Check that it is a table.")
    # Western and Central European code pages cannot be told apart reliably.
    is_assumed = encoding is None and match.encoding == "cp1252"
    return [
        RowSource(partial(_iterate_csv, utf8_content, delimiter), is_code_page_assumed=is_assumed)
        for delimiter in DELIMITERS
    ]


def _iterate_csv(utf8_content: bytes, delimiter: str) -> Iterator[Sequence[Cell]]:
    lines = io.TextIOWrapper(io.BytesIO(utf8_content), encoding="utf-8-sig", newline="")
    # Without `strict`, one unclosed quotation mark silently swallows the rest of the file.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for row in reader:
            yield row
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number} has a stray quotation mark or a very long cell. "
            "Correct it, or save the file again from a spreadsheet."
        ) from error


def _list_sheets(content: bytes) -> list[RowSource]:
    try:
        _check_unpacked_size(zipfile.ZipFile(io.BytesIO(content)))
        workbook = openpyxl.load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    except FileTooLargeError:
        raise
    except Exception as error:  # openpyxl has no common exception type for a damaged workbook.
        raise UnreadableFileError(UNKNOWN_FORMAT_MESSAGE) from error
    return [
        RowSource(partial(_iterate_sheet, sheet), sheet.title)
        for sheet in workbook.worksheets[:MAX_SHEET_COUNT]
        if sheet.sheet_state == "visible"
    ]


def _check_unpacked_size(archive: zipfile.ZipFile) -> None:
    for pattern, max_bytes in MAX_UNPACKED_BYTES.items():
        parts = [part for part in archive.infolist() if pattern.fullmatch(part.filename)]
        if sum(part.file_size for part in parts) > max_bytes:
            raise FileTooLargeError(
                "The workbook is too large once unpacked. Save the sheet as CSV UTF-8."
            )


def _iterate_sheet(sheet: Any) -> Iterator[Sequence[Cell]]:  # noqa: ANN401
    # Some programs store a wrong used range, which would cut rows off.
    sheet.reset_dimensions()
    try:
        for row in sheet.iter_rows(max_row=EXCEL_ROW_COUNT):
            yield [_convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]
    except Exception as error:
        raise UnreadableFileError(UNKNOWN_FORMAT_MESSAGE) from error


def _convert_cell(cell: Any) -> Cell:  # noqa: ANN401
    value = cell.value
    if value is None or isinstance(value, str):
        return value
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, date | float):
        return value
    if type(value) is int and set(cell.number_format) == {"0"}:
        # The number format "0000" shows the code 142 as 0142.
        return str(value).zfill(len(cell.number_format))
    return str(value)
