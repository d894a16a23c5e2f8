"""Runs an import. The whole file is parsed before anything is written.

Each batch commits by itself, which bounds memory and how long alarms wait for a site's lock.
An interrupted import is completed by importing the file again.
"""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from operator import attrgetter
from typing import TypeVar

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import func, select

from mastline.changes.context import UserWriteContext
from mastline.core.errors import ConflictError, InvalidInputError, PayloadTooLargeError
from mastline.imports.assets import AssetImport
from mastline.imports.batches import Outcomes
from mastline.imports.reading.asset_rows import read_asset_rows
from mastline.imports.reading.columns import ImportField
from mastline.imports.reading.errors import FileTooLargeError, UnreadableFileError
from mastline.imports.reading.rows import RowMessage
from mastline.imports.reading.site_rows import read_site_rows
from mastline.imports.reading.tables import ReadOptions, Table, find_table
from mastline.imports.schemas import (
    AssetImportOptions,
    ImportOptions,
    ImportResult,
    SiteImportOptions,
)
from mastline.imports.sites import SiteImport

BATCH_ROW_COUNT = 2_000

RowT = TypeVar("RowT")


def open_table(content: bytes, fields: Sequence[ImportField], options: ImportOptions) -> Table:
    with _convert_file_errors():
        return find_table(content, fields, _build_read_options(options))


def import_sites(
    context: UserWriteContext, table: Table, options: SiteImportOptions
) -> ImportResult:
    with _convert_file_errors():
        parsed_rows = read_site_rows(table, _build_read_options(options))
    site_import = SiteImport(context, options)
    _run_batches(context, parsed_rows.rows, site_import.import_batch)
    return _build_result(table, parsed_rows.errors, site_import.outcomes)


def import_assets(
    context: UserWriteContext, table: Table, options: AssetImportOptions
) -> ImportResult:
    with _convert_file_errors():
        parsed_rows = read_asset_rows(table, _build_read_options(options))
    asset_import = AssetImport(context, options, matched_field_names=set(table.column_mapping))
    _run_batches(context, parsed_rows.rows, asset_import.import_batch)
    return _build_result(table, parsed_rows.errors, asset_import.outcomes)


def _run_batches(
    context: UserWriteContext, rows: list[RowT], import_batch: Callable[[Sequence[RowT]], None]
) -> None:
    """Empties `rows`, so that memory is freed as the import proceeds."""
    # One batch of an organisation at a time: a file submitted twice at once is created once.
    lock = select(func.pg_advisory_xact_lock(func.hashtextextended(f"import:{context.org_id}", 0)))
    while batch := rows[:BATCH_ROW_COUNT]:
        del rows[:BATCH_ROW_COUNT]
        context.session.exec(lock)
        try:
            import_batch(batch)
        except IntegrityError as error:
            if not isinstance(error.orig, UniqueViolation):
                raise
            raise ConflictError(
                "import_interrupted",
                "Someone added one of these sites during the import. Import the file again.",
                "a site code was inserted concurrently",
            ) from error
        context.commit()


@contextmanager
def _convert_file_errors() -> Iterator[None]:
    try:
        yield
    except FileTooLargeError as error:
        raise PayloadTooLargeError("import_too_large", str(error)) from error
    except UnreadableFileError as error:
        raise InvalidInputError("unreadable_file", str(error)) from error


def _build_read_options(options: ImportOptions) -> ReadOptions:
    return ReadOptions(
        column_mapping=options.column_mapping or {},
        sheet_name=options.sheet_name,
        encoding=options.encoding,
        decimal_separator=options.decimal_separator,
        date_order=options.date_order,
    )


def _build_result(table: Table, parse_errors: list[RowMessage], outcomes: Outcomes) -> ImportResult:
    table_warnings = [RowMessage(table.header_row_number, message) for message in table.warnings]
    return ImportResult(
        created_count=len(outcomes.created),
        updated_count=len(outcomes.updated),
        unchanged_count=outcomes.unchanged_count,
        errors=sorted([*parse_errors, *outcomes.errors], key=attrgetter("row_number")),
        warnings=[*table_warnings, *outcomes.warnings],
        created=outcomes.created,
        updated=outcomes.updated,
        headers=table.headers,
        column_mapping=table.column_mapping,
        sheet_name=table.source.sheet_name,
    )
