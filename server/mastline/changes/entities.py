"""How a domain describes the records that it sends to phones."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlmodel import Session, select

from mastline.changes.actor import Actor
from mastline.core.database import match_any
from mastline.core.schemas import ApiModel


class Record(ApiModel):
    id: UUID


RecordLoader = Callable[[Session, Actor, list[UUID]], Iterable[Any]]


@dataclass(frozen=True)
class ReplicatedEntity:
    name: str
    record_type: type[Record]
    # Returns objects or dicts with the fields of `record_type`. A missing id is sent as a removal.
    load_rows: RecordLoader
    # Selects the ids of records that no longer belong in replicas at the given time.
    select_expired_ids: Callable[[datetime], Any] | None = None


def read_rows(session: Session, statement: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Dicts load and validate several times faster than model objects."""
    result = session.connection().execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def build_table_loader(table: type[Any], *conditions: ColumnElement[bool]) -> RecordLoader:
    """Build the loader of an entity whose record is a subset of its table's columns."""

    def load_rows(session: Session, _actor: Actor, ids: list[UUID]) -> Iterable[Any]:
        return read_rows(session, select(table).where(match_any(table.id, ids), *conditions))

    return load_rows


def build_model_loader(table: type[Any]) -> RecordLoader:
    """Like `build_table_loader`, for a record that also has properties of the table's model."""

    def load_rows(session: Session, _actor: Actor, ids: list[UUID]) -> Iterable[Any]:
        return session.exec(select(table).where(match_any(table.id, ids))).all()

    return load_rows
