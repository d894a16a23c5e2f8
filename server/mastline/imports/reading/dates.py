import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from typing import Literal

from mastline.imports.reading.cells import Cell, Value, quote_value
from mastline.imports.reading.errors import InvalidValueError

DateOrder = Literal["day_first", "month_first"]

UNAMBIGUOUS_FORMATS = ("%Y %m %d", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%Y %b %d")
ORDERED_FORMATS: dict[DateOrder, str] = {"day_first": "%d %m %Y", "month_first": "%m %d %Y"}
TIME_OF_DAY = re.compile(r"(T|,? )\d{1,2}:\d{2}.*$")
WEEKDAY = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*", re.IGNORECASE)
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b", re.IGNORECASE)
# British locales abbreviate September with four letters, which `strptime` does not read.
SEPTEMBER_ABBREVIATION = re.compile(r"\bsept\b", re.IGNORECASE)
COMPACT_DATE = re.compile(r"^((?:19|20)\d\d)(\d\d)(\d\d)$")
# A date whose cell lost its format is saved as a count of days: 20000 to 59999 is 1954 to 2064.
EXCEL_SERIAL_DATE = re.compile(r"[2-5]\d{4}")
EXCEL_EPOCH = date(1899, 12, 30)


def _parse_with_format(text: str, date_format: str) -> date | None:
    formats = [date_format]
    if date_format.endswith("%Y"):
        formats.append(date_format.replace("%Y", "%y"))
    for candidate in formats:
        try:
            return datetime.strptime(text, candidate).date()  # noqa: DTZ007
        except ValueError:
            continue
    return None


def list_interpretations(text: str) -> dict[DateOrder, date]:
    """Return the value of `text` under each order of day and month with which it is a date."""
    if EXCEL_SERIAL_DATE.fullmatch(text):
        return dict.fromkeys(ORDERED_FORMATS, EXCEL_EPOCH + timedelta(days=int(text)))
    date_text = ORDINAL_SUFFIX.sub("", WEEKDAY.sub("", TIME_OF_DAY.sub("", text)))
    date_text = SEPTEMBER_ABBREVIATION.sub("Sep", date_text)
    parts = " ".join(re.findall(r"\d+|[^\W\d_]+", COMPACT_DATE.sub(r"\1 \2 \3", date_text)))
    for date_format in UNAMBIGUOUS_FORMATS:
        if parsed_date := _parse_with_format(parts, date_format):
            return dict.fromkeys(ORDERED_FORMATS, parsed_date)
    return {
        order: parsed_date
        for order, date_format in ORDERED_FORMATS.items()
        if (parsed_date := _parse_with_format(parts, date_format))
    }


def infer_date_order(cells: Iterable[Cell]) -> DateOrder | None:
    """Return the order that all unambiguous cells use, or None if none exists or they differ."""
    orders: set[DateOrder] = set()
    for cell in set(cells):
        if isinstance(cell, str) and len(interpretations := list_interpretations(cell)) == 1:
            orders.update(interpretations)
    return orders.pop() if len(orders) == 1 else None


def parse_date(value: Value, date_order: DateOrder | None) -> date:
    if isinstance(value, date):
        return value
    interpretations = list_interpretations(value) if isinstance(value, str) else {}
    candidates = sorted(set(interpretations.values()))
    if not candidates:
        raise InvalidValueError(f"{quote_value(value)} is not a date. Write it like 2024-03-31.")
    if len(candidates) == 1:
        return candidates[0]
    if date_order is None:
        earlier, later = (f"{candidate.day} {candidate:%B %Y}" for candidate in candidates)
        raise InvalidValueError(
            f"{quote_value(value)} could mean {earlier} or {later}. "
            "Choose the date order, or write it like 2024-03-31."
        )
    return interpretations[date_order]
