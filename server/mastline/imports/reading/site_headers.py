"""Refuses headers under which a plain number would be stored with the wrong meaning."""

import re
from collections.abc import Set

from mastline.imports.reading.cells import normalise_name, quote_value, split_words
from mastline.imports.reading.errors import UnreadableFileError

OTHER_UNIT_WORDS = frozenset(
    {"gal", "gals", "gallon", "gallons", "gph", "m3", "kl", "pct", "percent", "d", "day", "month"}
)
NEGATIVE_HEMISPHERE = re.compile(r"([(\[°]\s*[SW]|[(\[\s](south|west))[)\]]?$", re.IGNORECASE)
HEMISPHERE_COLUMN = re.compile(
    r"ns|ew|(lat|latitude|lng|lon|long|longitude)(dir|direction|hem|hemisphere|ref|ns|ew)"
)


def check_litre_header(header: str) -> None:
    if "%" in header or OTHER_UNIT_WORDS.intersection(split_words(header)):
        raise UnreadableFileError(
            f"Column {quote_value(header)} is in another unit. Convert it to litres, "
            "or litres per hour for a burn rate, or leave it unmatched."
        )


def check_hemisphere_headers(coordinate_headers: Set[str], headers: Set[str]) -> None:
    other_headers = headers - coordinate_headers
    hemisphere_headers = [
        *filter(NEGATIVE_HEMISPHERE.search, coordinate_headers),
        *(name for name in other_headers if HEMISPHERE_COLUMN.fullmatch(normalise_name(name))),
    ]
    if hemisphere_headers:
        raise UnreadableFileError(
            f"Column {quote_value(min(hemisphere_headers))} gives the hemisphere apart from the "
            "number. Write each coordinate like -74.2 or 74.2 W, then rename that column."
        )
