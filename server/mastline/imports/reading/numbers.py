import re
from collections.abc import Iterable
from typing import Literal

from mastline.imports.reading.cells import Cell, Value, quote_value
from mastline.imports.reading.errors import InvalidValueError

DecimalSeparator = Literal["point", "comma"]

# Groups of two digits are the Indian system: 1,00,000.
NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    "point": re.compile(r"[+-]?(\d*|[1-9]\d{0,2}([, '’]\d{2,3})*[, '’]\d{3})(\.\d+)?(e[+-]?\d+)?"),
    "comma": re.compile(r"[+-]?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?(e[+-]?\d+)?"),
}
TRANSLATIONS = {
    "point": str.maketrans("", "", ", '’"),
    "comma": str.maketrans(",", ".", ". '’"),
}
LITRE_UNIT = re.compile(r"\s*(l|ltrs?|lit(re|er)s?)(\s*/\s*hr?|ph)?\.?$")


def list_interpretations(text: str) -> dict[DecimalSeparator, float]:
    """Return the value of `text` under each decimal separator with which it is well formed."""
    digits = LITRE_UNIT.sub("", text.lower()).replace("−", "-")
    if not re.match(r"[+-]?[.,]?\d", digits):
        return {}
    return {
        separator: float(digits.translate(TRANSLATIONS[separator]))
        for separator, pattern in NUMBER_PATTERNS.items()
        if pattern.fullmatch(digits)
    }


def infer_decimal_separator(cells: Iterable[Cell]) -> DecimalSeparator | None:
    """Return the separator that all unambiguous cells use, or None if they do not agree on one."""
    separators: set[DecimalSeparator] = set()
    for cell in cells:
        if isinstance(cell, str) and len(interpretations := list_interpretations(cell)) == 1:
            separators.update(interpretations)
    return separators.pop() if len(separators) == 1 else None


def parse_number(value: Value, decimal_separator: DecimalSeparator | None) -> float:
    if isinstance(value, float):
        return value
    interpretations = list_interpretations(value) if isinstance(value, str) else {}
    candidates = sorted(set(interpretations.values()))
    if not candidates:
        raise InvalidValueError(f"{quote_value(value)} is not a number.")
    if len(candidates) == 1:
        return candidates[0]
    if decimal_separator is None:
        raise InvalidValueError(
            f"{quote_value(value)} could mean {candidates[0]:g} or {candidates[1]:g}. "
            "Choose the decimal separator, or write the number without a thousands separator."
        )
    return interpretations[decimal_separator]
