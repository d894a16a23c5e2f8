"""Refusals that services raise. Each becomes a `{code, message, detail}` response."""

from collections.abc import Sequence

from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from mastline.core.schemas import ErrorBody, ItemResult

MAX_REPORTED_VALIDATION_ERROR_COUNT = 5


class ApiError(Exception):
    """`message` is in the user's words; `detail` names the parameters and values."""

    status_code = 400

    def __init__(self, code: str, message: str, detail: str | None = None) -> None:
        super().__init__(detail or message)
        self.body = ErrorBody(code=code, message=message, detail=detail)

    def to_item_result(self) -> ItemResult:
        return ItemResult(status_code=self.status_code, error=self.body)


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for a record outside the caller's scope, so that its existence stays private."""

    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class InternalError(ApiError):
    status_code = 500

    def __init__(self) -> None:
        super().__init__("internal_error", "The server had a problem. Try again shortly.")


class UnavailableError(ApiError):
    status_code = 503


def convert_validation_errors(errors: Sequence[ErrorDetails]) -> InvalidInputError:
    """Name the first invalid field for the user, and the first few for the programmer."""
    field_names = [part for part in errors[0]["loc"] if isinstance(part, str)]
    label = to_snake(field_names[-1]).replace("_", " ").capitalize() if field_names else "Input"
    reason = errors[0]["msg"].removeprefix("Value error, ")
    detail = "; ".join(
        f"{'.'.join(str(part) for part in error['loc'])}: {error['msg']}"
        for error in errors[:MAX_REPORTED_VALIDATION_ERROR_COUNT]
    )
    return InvalidInputError("invalid_input", f"{label}: {reason}", detail)
