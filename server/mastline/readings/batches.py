"""Batches give readings a commit sequence without a change row for each."""

from uuid import UUID, uuid4

from sqlalchemy import insert, update
from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from mastline.changes.context import WriteContext
from mastline.models.readings import PowerReading, ReadingBatch


def create_batch(context: WriteContext) -> UUID:
    batch_id = uuid4()
    connection = context.session.connection()
    connection.execute(insert(ReadingBatch), {"id": batch_id, "org_id": context.org_id})

    def stamp_batch(sequence: int) -> None:
        connection.execute(
            update(ReadingBatch).where(col(ReadingBatch.id) == batch_id).values(sequence=sequence)
        )

    context.add_sequence_callback(stamp_batch)
    return batch_id


def select_changed_readings(
    org_id: UUID, after_sequence: int, until_sequence: int
) -> Select[PowerReading, int]:
    """Select `(reading, version)` for readings approved, or rejected after approval, in a range."""
    return (
        select(PowerReading, col(ReadingBatch.sequence))
        .join(ReadingBatch, col(ReadingBatch.id) == PowerReading.batch_id)
        .where(
            ReadingBatch.org_id == org_id,
            ReadingBatch.sequence > after_sequence,
            ReadingBatch.sequence <= until_sequence,
            col(PowerReading.has_been_approved),
        )
    )
