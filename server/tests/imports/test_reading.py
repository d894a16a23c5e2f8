import io
import zipfile
from datetime import date

import pytest

from mastline.imports.reading.asset_rows import ASSET_FIELDS, read_asset_rows
from mastline.imports.reading.errors import FileTooLargeError, UnreadableFileError
from mastline.imports.reading.site_rows import SITE_FIELDS, read_site_rows
from mastline.imports.reading.tables import ReadOptions, find_table
from tests.imports.files import build_csv, build_workbook, save_workbook


def read_sites(content, **option_values):
    options = ReadOptions(**option_values)
    return read_site_rows(find_table(content, SITE_FIELDS, options), options)


def read_assets(content, **option_values):
    options = ReadOptions(**option_values)
    return read_asset_rows(find_table(content, ASSET_FIELDS, options), options)


def list_positions(parsed_rows):
    return [(row.code, row.lat, row.lng) for row in parsed_rows.rows]


@pytest.mark.parametrize(
    "lines",
    [
        ["code,lat,lng", "A1,6.5,3.25"],
        ["code;lat;lng", "A1;6,5;3,25"],
        ["code\tlat\tlng", "A1\t6.5\t3.25"],
        ["code | lat | lng", "A1 | 6.5 | 3.25"],
        ["sep=;", "SITE_ID;Longitude (WGS84);Site Latitude", "A1;3.25;6.5"],
        ["Site list, March", "", ",,", "code,lat,lng", ",,", "A1,6.5,3.25", ""],
        ["code,lat,lng", "A1,6.5,3.25", "code,lat,lng", "Total,6.5,3.25"],
        ['\ufeff"Code site";shape;geo_point_2d', 'A1;"{""a"": [1, 2]}";6.5, 3.25'],
        ["no,code,lat,lng", "1,A1,6.5,3.25", "Total:,,,"],
        ["landlord,code,lat,lng", "TOTAL,A1,6.5,3.25"],
        ["code,Latitude (N/S),Longitude (E/W),Tank (L)", "A1,6.5,3.25,500"],
        ["code;Lat/Long", "A1;6.5 3.25"],
        ["code;lon_lat", "A1;3.25 6.5"],
    ],
)
def test_csv_layouts_give_the_same_site(lines):
    parsed_rows = read_sites(build_csv(*lines))

    assert (list_positions(parsed_rows), parsed_rows.errors) == ([("A1", 6.5, 3.25)], [])


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_accents_survive_each_encoding(encoding):
    content = build_csv("code,name,lat,lng", "A1,Crèche São João,6.5,3.25", encoding=encoding)

    assert read_sites(content).rows[0].name == "Crèche São João"


def test_encoding_option_reads_another_code_page():
    content = build_csv("code,name,lat,lng", "A1,Łódź Śródmieście,51.7,19.4", encoding="cp1250")

    assert read_sites(content, encoding="cp1250").rows[0].name == "Łódź Śródmieście"


def test_workbook_with_longitude_first_in_degrees_minutes_seconds_is_read():
    rows = [
        ["Dł geogr stacji", "Szer geogr stacji", "IdStacji"],
        ["19E30'00\"", "51N45'00\"", "K7"],
    ]

    parsed_rows = read_sites(save_workbook(build_workbook(Permits=rows)))

    assert list_positions(parsed_rows) == [("K7", 51.75, 19.5)]


def test_sheet_with_matching_headers_is_chosen():
    workbook = build_workbook(
        Notes=[["Author", "Ada"]], Sites=[["code", "lat", "lng"], ["A1", 6.5, 3.25]]
    )

    assert list_positions(read_sites(save_workbook(workbook))) == [("A1", 6.5, 3.25)]


def test_sheet_name_option_selects_the_sheet():
    header = ["code", "lat", "lng"]
    workbook = build_workbook(North=[header, ["N1", 9, 7]], South=[header, ["S1", 5, 7]])

    assert list_positions(read_sites(save_workbook(workbook), sheet_name="South")) == [("S1", 5, 7)]


def test_numeric_code_keeps_the_leading_zeros_of_its_format():
    workbook = build_workbook(Sites=[["code", "lat", "lng"], [142, 6.5, 3.25]])
    workbook["Sites"]["A2"].number_format = "0000"

    assert read_sites(save_workbook(workbook)).rows[0].code == "0142"


def test_column_mapping_overrides_a_common_name():
    content = build_csv("id,Mast,Where", '1,A1,"6.5, 3.25"')

    parsed_rows = read_sites(
        content, column_mapping={"code": "mast", "lat": "Where", "lng": "Where"}
    )

    assert list_positions(parsed_rows) == [("A1", 6.5, 3.25)]


def test_column_mapping_can_leave_a_field_unmatched():
    content = build_csv("code,name,lat,lng", "A1,Ikeja,6.5,3.25")

    assert read_sites(content, column_mapping={"name": None}).rows[0].name is None


def test_unknown_headers_below_a_title_are_listed():
    content = build_csv("Masts;2024", "Mast;Nord;Ost;;Nord", "A1;6.5;3.25;x;y")

    table = find_table(content, SITE_FIELDS, ReadOptions())

    assert table.headers == ["Mast", "Nord", "Ost", "Column D", "Nord (column E)"]


def test_coordinates_settle_a_thousands_separator():
    content = build_csv("code;lat;lng;tank", "A1;6,6018;3,3515;1.500")

    assert read_sites(content).rows[0].tank_capacity_l == 1500


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("A2,,3.25", "Latitude is missing."),
        ("A2,6,5,3,25,", "This row has more cells than the header."),
        ("1.23E+11,6.5,3.25", "Site code: “1.23E+11” was turned into a date or a rounded number"),
        ("#REF!,6.5,3.25", "Site code: “#REF!” is a formula error."),
        ("A2,6.5,3.25,10.000", "Tank capacity: “10.000” could mean 10 or 10000."),
        ("A2,6.5,3.25,1.5", "Tank capacity: “1.5” reads as 1.5 L"),
    ],
)
def test_refused_row_has_its_row_number_and_cause(line, expected_message):
    content = build_csv("Sites", "code,lat,lng,tank", "A1,6.5,3.25", "", line)

    [error] = read_sites(content).errors

    assert (error.row_number, error.message[: len(expected_message)]) == (5, expected_message)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "No table was found"),
        (b"code,lat,lng\n", "no rows below them"),
        (b"Property Name,Rent,,\nHill,200,,x\n", "Coordinates are missing"),
        (b"code,Lat deg,Lat min,lng\nA1,6,30,3\n", "No column was found for: latitude"),
        (b'code,lat,lng\nA1,6,3\n"A2,6,3\nA3,6,3\n', "Row 3 has a stray quotation mark"),
        (b"code,lat,lng,Tank (US gal)\nA1,6,3,500\n", "is in another unit"),
        (b"code,lat,lng,Burn rate (L/day)\nA1,6,3,60\n", "is in another unit"),
        (b"code,lat,Longitude (W)\nA1,40.5,74.2\n", "gives the hemisphere apart"),
        (b"code,lat,long,Long dir\nA1,40.5,74.2,W\n", "gives the hemisphere apart"),
        (b"PK\x03\x04 truncated", "can’t be read"),
        (b"\xd0\xcf\x11\xe0 legacy", "Save it as XLSX"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        read_sites(content)


@pytest.mark.parametrize(
    ("column_mapping", "expected_message"),
    [({"code": "Mast"}, "no column “Mast”"), ({"height": "lat"}, "unknown field “height”")],
)
def test_invalid_column_mapping_is_refused(column_mapping, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        read_sites(build_csv("code,lat,lng", "A1,6.5,3.25"), column_mapping=column_mapping)


def test_file_over_the_size_limit_is_refused():
    with pytest.raises(FileTooLargeError, match="20 MB"):
        read_sites(b"x" * (20 * 1024 * 1024 + 1))


def test_line_over_the_length_limit_is_refused():
    with pytest.raises(FileTooLargeError, match="longer than 1 MB"):
        read_sites(b"a," * 600_000)


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(FileTooLargeError, match="100,000 rows"):
        read_sites(build_csv("code,lat,lng", *["A,1,2"] * 100_001))


def test_workbook_that_unpacks_past_the_limit_is_refused():
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/styles.xml", " " * 6_000_000)

    with pytest.raises(FileTooLargeError, match="once unpacked"):
        read_sites(buffer.getvalue())


def test_asset_choices_ignore_letter_case():
    content = build_csv("Site,Equipment,Category,Status", "A1,Radio,ACTIVE,In-Service")

    [row] = read_assets(content).rows

    assert (row.category, row.status) == ("active", "in_service")


def test_another_row_settles_the_order_of_day_and_month():
    content = build_csv("site,type,installed", "A1,Radio,01/02/2024", "A1,Tower,12/25/2020")

    assert read_assets(content).rows[0].installed_on == date(2024, 1, 2)


def test_workbook_date_is_never_ambiguous():
    rows = [["site", "type", "installed"], ["A1", "Radio", date(2024, 2, 1)]]

    [row] = read_assets(save_workbook(build_workbook(Assets=rows))).rows

    assert row.installed_on == date(2024, 2, 1)


def test_serial_column_that_numbers_the_rows_is_refused():
    content = build_csv("S/N,site,type", "1,A1,Radio", "2,A1,Tower")

    with pytest.raises(UnreadableFileError, match="“S/N” only numbers the rows"):
        read_assets(content)


@pytest.mark.parametrize("placeholder", ["NIL", "Unknown", "n.a.", "?"])
def test_placeholder_is_not_a_serial(placeholder):
    [row] = read_assets(build_csv("site,type,serial", f"A1,Radio,{placeholder}")).rows

    assert row.serial is None


def test_assumed_code_page_gives_a_warning():
    content = build_csv("code,name,lat,lng", "A1,Łódź,51.7,19.4", encoding="cp1250")

    [warning] = find_table(content, SITE_FIELDS, ReadOptions()).warnings

    assert warning.startswith("The file is not UTF-8")
