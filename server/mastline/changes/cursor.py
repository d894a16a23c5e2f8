"""The opaque cursor of `GET /changes`."""

from dataclasses import dataclass
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import NonNegativeInt, StringConstraints, TypeAdapter, ValidationError

SEPARATOR = "."


class Position(NamedTuple):
    """A point in the order of changes; a page holds what follows it."""

    sequence: int
    scope_id: UUID
    entity: str
    record_id: UUID


def build_position_after(sequence: int) -> Position:
    """Return the position that follows every change up to and including `sequence`."""
    return Position(sequence + 1, UUID(int=0), "", UUID(int=0))


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    # The counter when the replica's download began. It never held what was removed by then.
    start_sequence: int
    position: Position

    def encode(self) -> str:
        sequence, scope_id, entity, record_id = self.position
        parts = [self.epoch.hex, self.start_sequence, sequence, scope_id.hex, entity, record_id.hex]
        return SEPARATOR.join(map(str, parts))


EntityName = Annotated[str, StringConstraints(pattern="^[A-Za-z]*$")]
CURSOR_PARTS = TypeAdapter(tuple[UUID, NonNegativeInt, NonNegativeInt, UUID, EntityName, UUID])


def decode_cursor(value: str) -> Cursor | None:
    """Return None if `value` is unreadable."""
    try:
        epoch, start_sequence, *position = CURSOR_PARTS.validate_python(value.split(SEPARATOR))
    except ValidationError:
        return None
    return Cursor(epoch, start_sequence, Position._make(position))
