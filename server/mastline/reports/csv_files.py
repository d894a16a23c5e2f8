import csv
import io
from collections.abc import Iterable, Sequence

ReportCell = str | float | None
ReportRow = Sequence[ReportCell]

FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


def escape_formula(cell: ReportCell) -> ReportCell:
    """Keep text that a spreadsheet would evaluate as text. Numbers, negative too, are untouched."""
    if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def encode_csv(rows: Iterable[ReportRow]) -> bytes:
    # Excel needs the byte-order mark to read UTF-8.
    with io.TextIOWrapper(buffer := io.BytesIO(), encoding="utf-8-sig", newline="") as text:
        writer = csv.writer(text, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerows(map(escape_formula, row) for row in rows)
        text.flush()
        return buffer.getvalue()
