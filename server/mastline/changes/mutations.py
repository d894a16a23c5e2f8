"""The envelope that every mutation shares."""

from collections.abc import Callable, Mapping
from datetime import datetime, timedelta
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlmodel import Session

from mastline.changes.context import UserWriteContext
from mastline.core.errors import ConflictError, InvalidInputError
from mastline.core.schemas import (
    MAX_TIMESTAMP,
    MIN_TIMESTAMP,
    ApiModel,
    Latitude,
    Longitude,
    Timestamp,
)

MAX_CLOCK_OFFSET_MS = (MAX_TIMESTAMP - MIN_TIMESTAMP) // timedelta(milliseconds=1)


class DeviceLocation(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0)] | None = None
    is_mocked: bool = False


class Mutation(ApiModel):
    """Subclasses add a literal `type` and a `payload`."""

    id: UUID
    occurred_at: Timestamp
    clock_offset_ms: Annotated[float, Field(ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)] = 0
    location: DeviceLocation | None = None

    def compute_effective_time(self, now: datetime) -> datetime:
        """Correct the device's time by its clock offset; the result is never after `now`."""
        corrected_time = self.occurred_at + timedelta(milliseconds=self.clock_offset_ms)
        return max(MIN_TIMESTAMP, min(corrected_time, now))

    def require_location(self) -> DeviceLocation:
        if self.location is None:
            raise InvalidInputError(
                "location_required",
                "Location is required to record site work",
                f"mutation_id={self.id} has no location",
            )
        return self.location


class TargetPayload(ApiModel):
    """Names the record that a mutation acts on."""

    id: UUID

    def get_changed_fields(self) -> dict[str, Any]:
        """Return the fields that the request set, without `id`."""
        return {name: getattr(self, name) for name in self.model_fields_set - {"id"}}


MutationHandlers = Mapping[type[Mutation], Callable[[UserWriteContext, Any], None]]


def require_unused_id(session: Session, table: type[Any], record_id: UUID) -> None:
    if session.get(table, record_id) is not None:
        raise ConflictError(
            "id_in_use", "This was already saved", f"{table.__name__} id={record_id} exists"
        )
