"""Stores an export's records in parts, so that sending and resuming need no open transaction."""

import zlib
from collections.abc import Iterable, Iterator
from datetime import datetime

from sqlmodel import Session, col, delete, insert, select

from mastline.core.errors import NotFoundError
from mastline.core.limits import MEGABYTE, RETENTION_PERIOD
from mastline.erp.payload import SCHEMA_VERSION, ErpPartEnvelope, ErpRecord
from mastline.models.erp import ErpExport, ErpExportPart

MAX_PART_RECORD_COUNT = 5_000
# Long ticket descriptions would otherwise make a part of 50 MB.
MAX_PART_BYTES = 4 * MEGABYTE


def store_parts(session: Session, export: ErpExport, records: Iterable[ErpRecord]) -> None:
    for encoded_records in _split_into_parts(records):
        export.part_count += 1
        export.record_count += len(encoded_records)
        session.exec(
            insert(ErpExportPart).values(
                export_id=export.id,
                part_number=export.part_count,
                compressed_records=zlib.compress(b"[%b]" % b",".join(encoded_records)),
            )
        )


def _split_into_parts(records: Iterable[ErpRecord]) -> Iterator[list[bytes]]:
    encoded_records: list[bytes] = []
    byte_count = 0
    for record in records:
        if len(encoded_records) == MAX_PART_RECORD_COUNT or byte_count >= MAX_PART_BYTES:
            yield encoded_records
            encoded_records, byte_count = [], 0
        encoded_records.append(record.model_dump_json().encode())
        byte_count += len(encoded_records[-1])
    yield encoded_records


def load_part_body(session: Session, export: ErpExport, part_number: int) -> bytes:
    """Return the JSON of an `ErpPart`, without parsing the stored records again."""
    compressed_records = session.exec(
        select(ErpExportPart.compressed_records).where(
            ErpExportPart.export_id == export.id, ErpExportPart.part_number == part_number
        )
    ).first()
    if compressed_records is None:
        raise NotFoundError(
            "erp_part_not_found",
            "These records are not available. An export’s content is kept for 30 days.",
            f"export_id={export.id} has no stored part_number={part_number}",
        )
    envelope = ErpPartEnvelope(
        schema_version=SCHEMA_VERSION,
        export_id=export.id,
        org_id=export.org_id,
        from_at=export.from_at,
        to=export.at,
        part_number=part_number,
        part_count=export.part_count,
        record_count=export.record_count,
    )
    open_envelope = envelope.model_dump_json().removesuffix("}").encode()
    return b'%b,"records":%b}' % (open_envelope, zlib.decompress(compressed_records))


def delete_expired_parts(session: Session, now: datetime) -> None:
    expired_export_ids = select(ErpExport.id).where(
        col(ErpExport.finished_at) < now - RETENTION_PERIOD
    )
    session.exec(delete(ErpExportPart).where(col(ErpExportPart.export_id).in_(expired_export_ids)))
