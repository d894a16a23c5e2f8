"""What the site import and the asset import share when they process a batch of rows."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake

from mastline.imports.reading.errors import InvalidValueError
from mastline.imports.reading.rows import RowMessage
from mastline.imports.schemas import ImportedRow

Values = dict[str, Any]


@dataclass
class Outcomes:
    errors: list[RowMessage] = field(default_factory=list)
    warnings: list[RowMessage] = field(default_factory=list)
    created: list[ImportedRow] = field(default_factory=list)
    updated: list[ImportedRow] = field(default_factory=list)
    unchanged_count: int = 0


def validate_values(
    payload_model: type[BaseModel], values: Values, labels: Mapping[str, str]
) -> None:
    """Apply the limits of the mutation that the phone would send for this row."""
    try:
        payload_model.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        field_name = to_snake(str(detail["loc"][0]))
        label = labels.get(field_name, field_name).capitalize()
        # Pydantic's messages start with "Input" or "String".
        raise InvalidValueError(f"{label} {detail['msg'].partition(' ')[2]}.") from None


def drop_missing_values(values: Values) -> Values:
    return {name: value for name, value in values.items() if value is not None}


def find_changed_values(values: Values, record: object) -> Values:
    return {name: value for name, value in values.items() if value != getattr(record, name)}


def describe_changes(changed_values: Values, labels: Mapping[str, str]) -> str:
    return ", ".join(dict.fromkeys(labels[name] for name in changed_values))
