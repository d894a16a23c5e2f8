from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mastline.imports.reading.coordinates import (
    LATITUDE,
    LONGITUDE,
    parse_coordinate,
    parse_position,
)
from mastline.imports.reading.dates import infer_date_order, parse_date
from mastline.imports.reading.errors import InvalidValueError
from mastline.imports.reading.numbers import infer_decimal_separator, parse_number


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (6.6018, 6.6018),
        ("6.6018", 6.6018),
        ("6,601", 6.601),
        ("−6.5", -6.5),
        ("6.5°", 6.5),
        ("6.5 S", -6.5),
        ("s6,5", -6.5),
        ("6.5E+00", 6.5),
        ("6°36'18\"N", 6.605),
        ("6° 36′ 18″ S", -6.605),
        ("6°36'18''", 6.605),
        ("N 6 36 18", 6.605),
        ("06-36-18N", 6.605),
        ("6:36:18", 6.605),
        ("6°36.3'N", 6.605),
        ("52N13'37\"", 52.2269444),
        ("-0°30'", -0.5),
    ],
)
def test_latitude_is_parsed_from_each_notation(value, expected):
    assert parse_coordinate(value, LATITUDE) == expected


def test_hemisphere_letter_e_is_not_an_exponent():
    assert parse_coordinate("21E01", LONGITUDE) == 21.0166667


@pytest.mark.parametrize(
    "value", ["91", "6°61'", "6.5°30'", "3.35 E", "-6 N", "6N30S", "north", "inf", "1.234.567"]
)
def test_invalid_latitude_is_refused(value):
    with pytest.raises(InvalidValueError, match="is not a latitude"):
        parse_coordinate(value, LATITUDE)


@pytest.mark.parametrize(
    "value",
    [
        "6.5, -3.25",
        "6.5,-3.25",
        "6.5 -3.25",
        "(6.5; -3.25)",
        "6,5 -3,25",
        "6,5, -3,25",
        "6,5,-3,25",
        "6°30'00\"N 3°15'00\"W",
        "3° 15' W, 6° 30' N",
        "N 6 30 W 3 15",
        "3W15'00\" 6N30'00\"",
        "POINT (-3.25 6.5)",
    ],
)
def test_position_is_parsed_from_each_notation(value):
    assert parse_position(value) == (6.5, -3.25)


@pytest.mark.parametrize("value", ["6,60", "6.6018", "6 30", "Ikeja"])
def test_single_value_is_not_a_position(value):
    with pytest.raises(InvalidValueError, match="is not a latitude and a longitude"):
        parse_position(value)


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("1000", 1000),
        ("2,5", 2.5),
        ("0,750", 0.75),
        ("1 000", 1000),
        ("1'000", 1000),
        ("1,000.5", 1000.5),
        ("1.000,5", 1000.5),
        ("1,00,000", 100000),
        ("1000 L", 1000),
        ("2.5 l/h", 2.5),
    ],
)
def test_unambiguous_number_is_parsed(value, expected):
    assert parse_number(value, None) == expected


def test_ambiguous_number_is_refused_with_both_meanings():
    with pytest.raises(InvalidValueError, match=r"“1,500” could mean 1\.5 or 1500"):
        parse_number("1,500", None)


@pytest.mark.parametrize(("separator", "expected"), [("point", 1500), ("comma", 1.5)])
def test_decimal_separator_settles_an_ambiguous_number(separator, expected):
    assert parse_number("1,500", separator) == expected


def test_conflicting_decimal_separators_give_no_inference():
    assert infer_decimal_separator(["2.5", "2,5"]) is None


@pytest.mark.parametrize(
    "value",
    [
        "2021-03-25",
        "2021-03-25T08:00:00Z",
        "2021/3/25",
        "20210325",
        "25/03/2021",
        "3/25/21 0:00",
        "25.03.2021",
        "25-Mar-21",
        "Thursday, March 25th, 2021",
        "44280",
    ],
)
def test_unambiguous_date_is_parsed(value):
    assert parse_date(value, None) == date(2021, 3, 25)


def test_british_abbreviation_of_september_is_parsed():
    assert parse_date("05-Sept-21", None) == date(2021, 9, 5)


def test_ambiguous_date_is_refused_with_both_meanings():
    with pytest.raises(InvalidValueError, match="could mean 2 January 2024 or 1 February 2024"):
        parse_date("01/02/2024", None)


def test_date_order_is_inferred_from_an_unambiguous_date():
    assert infer_date_order(["01/02/2024", "25/02/2024"]) == "day_first"


def test_impossible_date_is_refused():
    with pytest.raises(InvalidValueError, match="is not a date"):
        parse_date("2021-02-30", None)


@pytest.mark.parametrize(
    "parse", [parse_position, lambda v: parse_number(v, None), lambda v: parse_date(v, None)]
)
@given(text=st.text(alphabet="0123456789 .,-+eENSW°'\"/:()٣L", min_size=1, max_size=20))
def test_any_text_is_parsed_or_refused_with_a_message(parse, text):
    try:
        outcome = parse(text)
    except InvalidValueError as error:
        outcome = str(error)

    assert outcome is not None
