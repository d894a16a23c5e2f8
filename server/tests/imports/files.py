import io

import openpyxl


def build_csv(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def build_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def post_import(device, kind, content, **fields):
    return device.post(f"/imports/{kind}", files={"file": ("list", content)}, data=fields)


def get_counts(response):
    """Return the numbers of created, updated, unchanged and refused rows."""
    assert response.status_code == 200, response.text
    result = response.json()
    counts = (result[name] for name in ("createdCount", "updatedCount", "unchangedCount"))
    return (*counts, len(result["errors"]))
