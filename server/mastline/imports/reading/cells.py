import re
import unicodedata
from datetime import date

from mastline.imports.reading.errors import InvalidValueError

# A workbook's numbers and dates keep their type, so they are never ambiguous.
Value = str | float | date
Cell = Value | None

NULL_MARKERS = frozenset({"", "-", "–", "—", "n/a", "#n/a", "null", "none", "nan"})
MAX_QUOTED_LENGTH = 40
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u2060\ufeff]")
SPREADSHEET_ERROR = re.compile(r"#(REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!)")
ROUNDED_IDENTIFIER = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)


def clean_cell(cell: Cell) -> Cell:
    """Collapse whitespace, drop control characters, and turn a null marker into None."""
    if not isinstance(cell, str):
        return cell
    text = unicodedata.normalize("NFC", " ".join(INVISIBLE_CHARACTERS.sub("", cell).split()))
    return None if text.lower() in NULL_MARKERS else text


def format_value(value: Value) -> str:
    if isinstance(value, float) and value.is_integer() and abs(value) < 1e15:
        return str(int(value))
    return str(value)


def quote_value(value: Value) -> str:
    text = format_value(value)
    return f"“{text}”" if len(text) <= MAX_QUOTED_LENGTH else f"“{text[:MAX_QUOTED_LENGTH]}…”"


def parse_text(value: Value) -> str:
    text = format_value(value)
    if SPREADSHEET_ERROR.fullmatch(text):
        raise InvalidValueError(f"{quote_value(text)} is a formula error. Correct the cell.")
    return text


def parse_identifier(value: Value) -> str:
    if isinstance(value, date) or ROUNDED_IDENTIFIER.fullmatch(format_value(value)):
        raise InvalidValueError(
            f"{quote_value(value)} was turned into a date or a rounded number by the spreadsheet. "
            "Format the column as text and enter it again."
        )
    return parse_text(value)


def split_words(text: str) -> list[str]:
    """Split into lower-case words without accents: "Côté_siteCode" gives cote, site, code."""
    spaced_text = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", text)
    letters = unicodedata.normalize("NFKD", spaced_text.casefold())
    return re.findall(r"[^\W_]+", "".join(c for c in letters if not unicodedata.combining(c)))


def normalise_name(text: str) -> str:
    """Return a comparison key that ignores case, accents, spaces and punctuation."""
    return "".join(split_words(text))
