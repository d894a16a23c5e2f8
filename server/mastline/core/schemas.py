"""Base classes and field types for requests and responses."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from mastline.core.limits import MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH

# Wide enough for a phone whose clock was reset, narrow enough for date arithmetic.
MIN_TIMESTAMP = datetime(1969, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    """camelCase in JSON, snake_case in Python. Unknown keys are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def create_omittable_field() -> Any:  # noqa: ANN401
    """Declare a field of a partial update: it may be absent, but null only if its type allows."""
    return Field(default_factory=lambda: None)


def reject_nul_character(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    return value


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"must be between {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year}")
    return value.astimezone(UTC)


WithoutNul = AfterValidator(reject_nul_character)

Text = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH), WithoutNul
]
RequiredText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH),
    WithoutNul,
]
OptionalName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), WithoutNul
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    WithoutNul,
]
Code = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CODE_LENGTH),
    WithoutNul,
]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=MAX_TIMESTAMP.date())]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ErrorBody(ApiModel):
    """`message` is for the user, `detail` for the programmer."""

    code: str
    message: str
    detail: str | None = None


class ItemResult(ApiModel):
    """The outcome of one item of a batch."""

    status_code: int
    error: ErrorBody | None = None
