import pytest

from mastline.reports.csv_files import encode_csv


@pytest.mark.parametrize("text", ["=1+1", "+44 20", "-2+3", "@SUM(A1)", " =1", "\t=1"])
def test_text_that_starts_like_a_formula_stays_text(text):
    assert encode_csv([[text]]).decode("utf-8-sig") == f'"\'{text}"\r\n'


def test_negative_numbers_stay_numbers():
    assert encode_csv([[-2.5, -3]]).decode("utf-8-sig") == "-2.5,-3\r\n"


def test_file_starts_with_a_byte_order_mark():
    assert encode_csv([["é"]]) == b'\xef\xbb\xbf"\xc3\xa9"\r\n'
