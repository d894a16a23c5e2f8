from pydantic import ValidationError
from starlette.datastructures import ImmutableMultiDict


def read_filled_fields(fields: ImmutableMultiDict[str, object]) -> dict[str, str]:
    """Return the text fields that have a value: a browser sends an unused control as ""."""
    return {
        # Browsers submit line breaks as CRLF, but count them as one character for `maxlength`.
        name: value.replace("\r\n", "\n")
        for name, value in fields.items()
        if isinstance(value, str) and value.strip()
    }


def describe_field_errors(error: ValidationError) -> dict[str, str]:
    """Map each invalid field's name to the message shown beside it."""
    messages = {}
    for detail in error.errors():
        if detail["type"] == "missing":
            message = "This is required"
        elif detail["type"] == "string_too_long":
            message = f"Use at most {detail['ctx']['max_length']:,} characters"
        else:
            message = "Check this value"
        messages[str(detail["loc"][0])] = message
    return messages
