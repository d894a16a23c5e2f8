import re
from dataclasses import dataclass

from mastline.imports.reading.cells import Value, quote_value
from mastline.imports.reading.errors import InvalidValueError

# Seven decimals are about a centimetre, and make a repeated import compare equal.
DECIMAL_PLACES = 7
MAX_TEXT_LENGTH = 100


@dataclass(frozen=True)
class Axis:
    name: str
    hemispheres: str
    max_degrees: int


LATITUDE = Axis("latitude", "NS", 90)
LONGITUDE = Axis("longitude", "EW", 180)

NUMBER = r"\d+(?:[.,]\d+)?"
MARK = r"[\s°º˚'′’‘\"″”“:]"
DECIMAL_DEGREES = re.compile(r"[+-]?\d*[.,]?\d+(E[+-]\d+)?")
# The hemisphere comes first (N 52 13), last (52 13 N), or in place of the degree sign (52N13).
SEXAGESIMAL = re.compile(
    rf"[+-]?(?:[NSEW]\s*)?{NUMBER}(?:(?:{MARK}+|-|[NSEW]\s*){NUMBER}){{0,2}}{MARK}*[NSEW]?"
)
WELL_KNOWN_TEXT_POINT = re.compile(r"POINT\s*\(\s*(\S+)\s+(\S+?)\s*\)")
# In order of certainty. A comma alone comes last because it can also be a decimal separator.
PAIR_PATTERNS = tuple(
    re.compile(pattern)
    for pattern in (
        r"([^;/|]+)[;/|]([^;/|]+)",
        r"(.+?)\s*,\s+(.+)",
        r"(\d.*[NSEW])[\s,]*(\d.*[NSEW])",
        r"([NSEW].*?)[\s,]*([NSEW].*)",
        r"([^\s]*[^\s\d][^\s]*\d\S*)\s+,?(\S+)",
        r"([^,]*[.°][^,]*),([^,]+)",
        r"([+-]?\d+,\d+),([+-]?\d+,\d+)",
    )
)


def _normalise_text(value: Value) -> str:
    text = str(value).upper().replace("−", "-").replace("–", "-").strip("' ")
    return text if len(text) <= MAX_TEXT_LENGTH else ""


def _convert_to_degrees(text: str, axis: Axis) -> float | None:
    if DECIMAL_DEGREES.fullmatch(text):
        return float(text.replace(",", "."))
    hemisphere = "".join(re.findall("[NSEW]", text))
    if not SEXAGESIMAL.fullmatch(text) or len(hemisphere) > 1 or hemisphere not in axis.hemispheres:
        return None
    parts = [float(part.replace(",", ".")) for part in re.findall(NUMBER, text)]
    is_well_formed = all(part.is_integer() for part in parts[:-1]) and all(
        part < 60 for part in parts[1:]
    )
    has_minus = text.startswith("-")
    if not is_well_formed or (has_minus and hemisphere in ("N", "E")):
        return None
    degrees = sum(part / 60.0**index for index, part in enumerate(parts))
    return -degrees if has_minus or hemisphere in ("S", "W") else degrees


def parse_coordinate(value: Value, axis: Axis) -> float:
    """Parse decimal degrees, with a point or a comma, or degrees, minutes and seconds."""
    degrees = _convert_to_degrees(_normalise_text(value), axis)
    if degrees is None:
        raise InvalidValueError(
            f"{quote_value(value)} is not a {axis.name}. "
            f"Write it like 6.6018 or 6°36'06\"{axis.hemispheres[0]}."
        )
    if abs(degrees) > axis.max_degrees:
        raise InvalidValueError(
            f"{quote_value(value)} is not a {axis.name} between −{axis.max_degrees} and "
            f"{axis.max_degrees} degrees. Check that the columns are not swapped or in metres."
        )
    return round(degrees, DECIMAL_PLACES)


def parse_position(value: Value, *, is_longitude_first: bool = False) -> tuple[float, float]:
    """Parse a cell that holds both coordinates into (latitude, longitude)."""
    text = _normalise_text(value)
    if match := WELL_KNOWN_TEXT_POINT.fullmatch(text):
        return parse_coordinate(match[2], LATITUDE), parse_coordinate(match[1], LONGITUDE)
    text = text.strip("()[] ")
    match = next(filter(None, (pattern.fullmatch(text) for pattern in PAIR_PATTERNS)), None)
    if match is None:
        raise InvalidValueError(
            f"{quote_value(value)} is not a latitude and a longitude. Write it like 6.6018, 3.3515."
        )
    first, second = match[1].strip(), match[2].strip()
    if hemisphere := re.search(r"[NSW]|E(?![+-])", first):
        is_longitude_first = hemisphere[0] in LONGITUDE.hemispheres
    latitude, longitude = (second, first) if is_longitude_first else (first, second)
    return parse_coordinate(latitude, LATITUDE), parse_coordinate(longitude, LONGITUDE)
