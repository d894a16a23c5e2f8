"""Selects the records that were committed within an export's range of sequence numbers."""

import hashlib
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, and_, col

from mastline.erp.payload import ErpRecord
from mastline.erp.sources import ASSETS, FUEL_FILLS, READINGS, TICKETS, RecordSource
from mastline.models.changes import Change
from mastline.models.erp import ErpExport, ErpExportedRecord
from mastline.models.readings import PowerReading, ReadingBatch
from mastline.models.sites import Site
from mastline.readings.batches import select_changed_readings

FETCH_ROW_COUNT = 1_000


def iterate_changed_records(session: Session, export: ErpExport) -> Iterator[ErpRecord]:
    """Stream the records through server-side cursors."""
    for source in (ASSETS, FUEL_FILLS, TICKETS):
        yield from _iterate_logged_records(session, export, source)
    yield from _iterate_logged_records(
        session, export, READINGS, col(PowerReading.source) == "manual"
    )
    yield from _iterate_telemetry(session, export)


def _iterate_telemetry(session: Session, export: ErpExport) -> Iterator[ErpRecord]:
    """Telemetry has no change rows, and is too plentiful to note in `erp_exported_record`."""
    statement = (
        select_changed_readings(export.org_id, export.from_sequence, export.to_sequence)
        .join(Site, col(Site.id) == PowerReading.site_id)
        .where(PowerReading.source == "integration")
        .with_only_columns(*READINGS.list_columns(), col(ReadingBatch.sequence).label("version"))
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    return map(READINGS.build_record, session.connection().execute(statement))


def _iterate_logged_records(
    session: Session, export: ErpExport, source: RecordSource, *conditions: ColumnElement[bool]
) -> Iterator[ErpRecord]:
    """Yield records from the change log, and note each in `erp_exported_record`."""
    # A record that moved between sites has a change row for each.
    changes = (
        select(col(Change.record_id), func.max(Change.sequence).label("version"))
        .where(
            col(Change.org_id) == export.org_id,
            col(Change.entity) == source.entity,
            col(Change.sequence) > export.from_sequence,
            col(Change.sequence) <= export.to_sequence,
        )
        .group_by(col(Change.record_id))
        .subquery()
    )
    statement = (
        select(
            *source.list_columns(),
            changes.c.version,
            col(ErpExportedRecord.digest),
            col(ErpExportedRecord.export_sequence),
        )
        .join_from(source.table, changes, changes.c.record_id == source.table.id)
        .join(Site, col(Site.id) == source.table.site_id)
        .where(*conditions)
        .outerjoin(
            ErpExportedRecord,
            and_(
                ErpExportedRecord.record_id == source.table.id,
                ErpExportedRecord.entity == source.entity,
            ),
        )
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    for rows in session.connection().execute(statement).partitions():
        digests: dict[UUID, bytes] = {}
        for row in rows:
            was_offered = row.digest is not None
            if row.state != "current" and not was_offered:
                continue
            record = source.build_record(row)
            digest = hashlib.sha256(record.model_dump_json(exclude={"version"}).encode()).digest()
            # Leaving the phones' 30-day window also writes a change row, with the same content.
            if digest == row.digest and row.export_sequence <= export.from_sequence:
                continue
            digests[record.id] = digest
            yield record
        _save_digests(session, export, source.entity, digests)


def _save_digests(
    session: Session, export: ErpExport, entity: str, digests: dict[UUID, bytes]
) -> None:
    """Saved before delivery: a part that timed out may still have been stored by the ERP."""
    if not digests:
        return
    statement = insert(ErpExportedRecord).values(entity=entity, export_sequence=export.to_sequence)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=["record_id", "entity"],
            set_={"digest": statement.excluded.digest, "export_sequence": export.to_sequence},
        ),
        [{"record_id": record_id, "digest": digest} for record_id, digest in digests.items()],
    )
