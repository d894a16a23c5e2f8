"""Matches a file's column headers to the fields of a record."""

import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from openpyxl.utils import get_column_letter

from mastline.imports.reading.cells import (
    Cell,
    clean_cell,
    format_value,
    normalise_name,
    split_words,
)

# Field name to column header. None leaves the field without a column.
ColumnMapping = Mapping[str, str | None]

MAX_HEADER_LENGTH = 120
BRACKETED_SUFFIX = re.compile(r"\s*[(\[][^()\[\]]*[)\]]\W*$")


@dataclass(frozen=True)
class ImportField:
    name: str
    label: str
    # Comma-separated headers that name this field, the most specific first.
    common_names: str
    # Words that identify the column if exactly one header contains any of them.
    keywords: frozenset[str] = frozenset()
    is_required: bool = False

    @cached_property
    def header_keys(self) -> list[str]:
        return [normalise_name(name) for name in (*self.common_names.split(","), self.label)]


def build_column_names(cells: Sequence[Cell]) -> list[str]:
    """Give each column a unique header; a blank or repeated one is named by its letter."""
    headers = []
    counts: Counter[str] = Counter()
    for index, cell in enumerate(map(clean_cell, cells), start=1):
        header = "" if cell is None else format_value(cell)[:MAX_HEADER_LENGTH].strip()
        counts[header.casefold()] += 1
        if not header:
            header = f"Column {get_column_letter(index)}"
        elif counts[header.casefold()] > 1:
            header = f"{header} (column {get_column_letter(index)})"
        headers.append(header)
    return headers


def find_header(headers: Sequence[str], requested_header: str) -> str | None:
    """Find the header that a column mapping names, ignoring case and spacing."""
    key = " ".join(requested_header.split()).casefold()
    return next((header for header in headers if header.casefold() == key), None)


def match_columns(
    headers: Sequence[str], fields: Sequence[ImportField], column_mapping: ColumnMapping
) -> dict[str, str]:
    """Map field names to headers: by `column_mapping` where it names the field, else by name."""
    matches = {
        field_name: header
        for field_name, requested_header in column_mapping.items()
        if requested_header and (header := find_header(headers, requested_header))
    }
    free_headers = [header for header in headers if header not in matches.values()]
    headers_by_key: dict[str, str] = {}
    for header in free_headers:
        headers_by_key.setdefault(normalise_name(BRACKETED_SUFFIX.sub("", header)), header)
    for field in fields:
        if field.name not in column_mapping and (
            header := _match_field(field, free_headers, headers_by_key)
        ):
            matches[field.name] = header
    return matches


def _match_field(
    field: ImportField, headers: Sequence[str], headers_by_key: Mapping[str, str]
) -> str | None:
    keyword_matches = [
        header for header in headers if field.keywords and field.keywords & set(split_words(header))
    ]
    if len(keyword_matches) == 1:
        return keyword_matches[0]
    return next((headers_by_key[key] for key in field.header_keys if key in headers_by_key), None)
