from dataclasses import dataclass
from functools import partial

from mastline.imports.reading.cells import (
    Value,
    parse_identifier,
    parse_text,
    quote_value,
    split_words,
)
from mastline.imports.reading.columns import ImportField
from mastline.imports.reading.coordinates import (
    LATITUDE,
    LONGITUDE,
    parse_coordinate,
    parse_position,
)
from mastline.imports.reading.errors import InvalidValueError
from mastline.imports.reading.numbers import (
    DecimalSeparator,
    infer_decimal_separator,
    list_interpretations,
    parse_number,
)
from mastline.imports.reading.rows import ParsedRows, RawRow, parse_rows, read_raw_rows
from mastline.imports.reading.site_headers import check_hemisphere_headers, check_litre_header
from mastline.imports.reading.tables import ReadOptions, Table, check_required_columns
from mastline.sites.schemas import MIN_TANK_CAPACITY_L

SITE_CODE_NAMES = (
    "site code, site id, code site, site no, site number, site ref, site reference, tower code,"
    "tower id, station code, station id, id stacji, id site, código sitio, standortnummer"
)
POSITION_NAMES = (
    "coordinates, gps coordinates, coords, gps, gps position, gps location, position, latlng,"
    "latlon, latlong, lonlat, geo point 2d, geo point, coordonnées, coordenadas, wkt, location"
)

CODE = ImportField(
    "code", "Site code", f"{SITE_CODE_NAMES}, code, código, kod, id, ref, site", is_required=True
)
NAME = ImportField(
    "name",
    "Name",
    "site name, tower name, station name, name, nom du site, nom, nombre, nome, nazwa",
)
LAT = ImportField(
    "lat",
    "Latitude",
    f"latitude, lat, y, {POSITION_NAMES}",
    keywords=frozenset({"latitude", "lat", "latitud", "breitengrad", "szer", "szerokosc"}),
    is_required=True,
)
LNG = ImportField(
    "lng",
    "Longitude",
    f"longitude, lng, lon, long, x, {POSITION_NAMES}",
    keywords=frozenset(
        {"longitude", "lng", "lon", "long", "longitud", "langengrad", "dł", "długosc"}
    ),
    is_required=True,
)
POSITION = ImportField("lat", "Position", POSITION_NAMES)
REGION = ImportField("region", "Region", "region, region name, região")
TANK_CAPACITY = ImportField(
    "tankCapacityL",
    "Tank capacity",
    "tank capacity l, tank capacity, tank capacity litres, tank capacity liters, tank size, tank l,"
    "tank litres, tank volume, fuel tank capacity, fuel tank, fuel capacity, tank, capacity l",
)
BURN_RATE = ImportField(
    "burnRateLph", "Burn rate", "burn rate lph, burn rate l/h, burn rate, litres per hour, lph"
)
TECHNICIAN = ImportField(
    "technician", "Technician", "technician email, technician, technician name, engineer email"
)
SITE_FIELDS = (CODE, NAME, LAT, LNG, REGION, TANK_CAPACITY, BURN_RATE, TECHNICIAN)
NUMERIC_FIELDS = (LAT, LNG, TANK_CAPACITY, BURN_RATE)


@dataclass(frozen=True, slots=True)
class SiteRow:
    """None is a value that the file lacks."""

    row_number: int
    code: str
    name: str | None
    lat: float
    lng: float
    region_name: str | None
    tank_capacity_l: float | None
    burn_rate_lph: float | None
    technician: str | None


def read_site_rows(table: Table, options: ReadOptions) -> ParsedRows[SiteRow]:
    check_required_columns(table, SITE_FIELDS)
    _check_headers(table)
    raw_rows = read_raw_rows(table, CODE)
    decimal_separator = options.decimal_separator or infer_decimal_separator(
        row.cells.get(field.name) for row in raw_rows for field in NUMERIC_FIELDS
    )
    position_header = table.column_mapping[LAT.name]
    is_combined = position_header == table.column_mapping[LNG.name]
    parse_pair = partial(parse_position, is_longitude_first=_is_longitude_first(position_header))
    parse_latitude = partial(parse_coordinate, axis=LATITUDE)
    parse_longitude = partial(parse_coordinate, axis=LONGITUDE)
    parse_capacity = partial(
        _parse_tank_capacity,
        decimal_separator=decimal_separator,
        is_inferred=options.decimal_separator is None,
    )
    parse_rate = partial(parse_number, decimal_separator=decimal_separator)

    def parse_row(row: RawRow) -> SiteRow:
        code = row.parse_required(CODE, parse_identifier)
        if is_combined:
            lat, lng = row.parse_required(POSITION, parse_pair)
        else:
            lat = row.parse_required(LAT, parse_latitude)
            lng = row.parse_required(LNG, parse_longitude)
        return SiteRow(
            row_number=row.row_number,
            code=code,
            name=row.parse_optional(NAME, parse_text),
            lat=lat,
            lng=lng,
            region_name=row.parse_optional(REGION, parse_text),
            tank_capacity_l=row.parse_optional(TANK_CAPACITY, parse_capacity),
            burn_rate_lph=row.parse_optional(BURN_RATE, parse_rate),
            technician=row.parse_optional(TECHNICIAN, parse_text),
        )

    return parse_rows(raw_rows, parse_row)


def _check_headers(table: Table) -> None:
    coordinate_headers = {table.column_mapping[field.name] for field in (LAT, LNG)}
    check_hemisphere_headers(coordinate_headers, set(table.headers))
    for field in (TANK_CAPACITY, BURN_RATE):
        check_litre_header(table.column_mapping.get(field.name, ""))


def _is_longitude_first(header: str) -> bool:
    axis_words = [word for word in split_words(header) if word.startswith(("lat", "lon", "lng"))]
    return bool(axis_words) and not axis_words[0].startswith("lat")


def _parse_tank_capacity(
    value: Value, decimal_separator: DecimalSeparator | None, *, is_inferred: bool
) -> float:
    capacity_l = parse_number(value, decimal_separator)
    # Coordinates pasted with a decimal point must not turn a German "10.000" into ten litres.
    if (
        is_inferred
        and isinstance(value, str)
        and capacity_l < max(list_interpretations(value).values())
    ):
        return parse_number(value, decimal_separator=None)
    if 0 < capacity_l < MIN_TANK_CAPACITY_L:
        raise InvalidValueError(
            f"{quote_value(value)} reads as {capacity_l:g} L, which is too small for a tank. "
            "Write it in litres, or 0 for no tank."
        )
    return capacity_l
