"""Bodies of `POST /sync` and `GET /changes`. Both unions are derived from the registry."""

from datetime import datetime
from functools import reduce
from operator import or_
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, RootModel, SkipValidation, create_model

from mastline.changes.entities import ReplicatedEntity
from mastline.core.limits import MAX_MUTATION_COUNT
from mastline.core.schemas import ApiModel, ItemResult, OptionalName
from mastline.sync.registry import ENTITIES, MUTATION_HANDLERS


def build_change_model(entity: ReplicatedEntity) -> type[ApiModel]:
    fields: dict[str, Any] = {
        "entity": Literal[entity.name],
        "id": UUID,
        "record": entity.record_type | None,
    }
    return create_model(
        entity.record_type.__name__.removesuffix("Record") + "Change",
        __base__=ApiModel,
        **fields,
    )


MUTATION_UNION: Any = reduce(or_, MUTATION_HANDLERS)
CHANGE_UNION: Any = reduce(or_, map(build_change_model, ENTITIES.values()))


class SyncMutation(RootModel[Any]):
    root: Annotated[MUTATION_UNION, Field(discriminator="type")]


class Change(RootModel[Any]):
    """`record` is null for a removal."""

    root: Annotated[CHANGE_UNION, Field(discriminator="entity")]


class SyncRequest(ApiModel):
    device_id: OptionalName
    app_version: OptionalName
    # Validated one by one, so that an invalid mutation fails alone.
    mutations: Annotated[list[SkipValidation[SyncMutation]], Field(max_length=MAX_MUTATION_COUNT)]


class MutationResult(ItemResult):
    id: str


class SyncResponse(ApiModel):
    """A 5xx result is the last one: the mutations after it were not attempted."""

    results: list[MutationResult]


class ChangesResponse(ApiModel):
    """With `resetRequired`, the page is empty and `cursor` starts a new download."""

    changes: list[Change]
    cursor: str
    has_more: bool
    reset_required: bool
    server_time: datetime
