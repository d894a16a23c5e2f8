"""How a domain describes the records that it sends to phones."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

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
    # Returns objects with the attributes of `record_type`. A missing id is sent as a removal.
    load_rows: RecordLoader
    # Selects the ids of records that no longer belong in replicas at the given time.
    select_expired_ids: Callable[[datetime], Any] | None = None


def build_table_loader(table: type[Any]) -> RecordLoader:
    """Build the loader of an entity whose record is a subset of its table's attributes."""

    def load_rows(session: Session, _actor: Actor, ids: list[UUID]) -> Iterable[Any]:
        return session.exec(select(table).where(match_any(table.id, ids))).all()

    return load_rows
