"""Batches whose items succeed or fail one by one."""

from collections.abc import Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Response
from pydantic import Field, SkipValidation, TypeAdapter, ValidationError

from mastline.core.errors import ApiError, convert_validation_errors
from mastline.core.limits import MAX_INTEGRATION_ITEM_COUNT
from mastline.core.schemas import ApiModel, ErrorBody, ItemResult

Item = TypeVar("Item")

# Documented as a list of `Item`, but left for `ItemBatch` to validate.
ItemList = Annotated[
    list[Annotated[Item, SkipValidation]], Field(max_length=MAX_INTEGRATION_ITEM_COUNT)
]

SUCCESS = ItemResult(status_code=200)


class IntegrationResponse(ApiModel):
    """One result for each item, in the request's order."""

    results: list[ItemResult]


class ItemBatch(Generic[Item]):
    """`items` maps the index of each valid item to that item."""

    def __init__(self, item_type: type[Item], raw_items: Sequence[object]) -> None:
        self.items: dict[int, Item] = {}
        self.results = [SUCCESS] * len(raw_items)
        adapter = TypeAdapter(item_type)
        for index, raw_item in enumerate(raw_items):
            try:
                self.items[index] = adapter.validate_python(raw_item)
            except ValidationError as error:
                self.fail(index, convert_validation_errors(error.errors()))

    def fail(self, index: int, error: ApiError) -> None:
        self.results[index] = error.to_item_result()

    def list_errors(self) -> list[ErrorBody]:
        return [result.error for result in self.results if result.error]


def build_results_response(results: list[ItemResult]) -> Response:
    """Encoded here, because FastAPI would validate a model again in another worker thread."""
    body = IntegrationResponse(results=results).model_dump_json(exclude_none=True)
    return Response(body, media_type="application/json")
