from tests.imports.files import build_csv, build_workbook, save_workbook

SITE_FILE = {"file": ("sites.csv", build_csv("code,lat,lng", "A1,6.5,3.25", "A2,95,3"))}
UNMATCHED_FILE = {"file": ("sites.csv", build_csv("Mast,Nord,Ost", "A1,6.5,3.25"))}


def test_preview_shows_refusals_and_writes_nothing(console, admin):
    response = console.submit("/import", files=SITE_FILE, defaultTankCapacityL="")

    assert "Import 1 site<" in response.text
    assert "is not a latitude" in response.text
    assert admin.list_records("site") == []


def test_confirming_imports_the_rows(console, admin):
    console.submit("/import", files=SITE_FILE, step="import")

    assert [site["code"] for site in admin.list_records("site")] == ["A1"]


def test_unmatched_file_offers_its_columns(console):
    response = console.submit("/import", files=UNMATCHED_FILE)

    assert "Coordinates are missing" in response.text
    assert '<option value="Nord"' in response.text


def test_corrected_columns_are_used(console, admin):
    columns = {"column.code": "Mast", "column.lat": "Nord", "column.lng": "Ost", "column.name": ""}

    console.submit("/import", files=UNMATCHED_FILE, step="import", **columns)

    assert [site["lat"] for site in admin.list_records("site")] == [6.5]


def test_column_choices_are_dropped_when_the_sheet_changes(console):
    workbook = build_workbook(
        North=[["id", "lat", "lng"]], South=[["code", "y", "x"], ["S1", 5, 7]]
    )
    fields = {"sheetName": "South", "previous.sheetName": "North", "column.code": "id"}

    response = console.submit("/import", files={"file": ("a", save_workbook(workbook))}, **fields)

    assert "S1 at 5.00000, 7.00000" in response.text


def test_assets_are_imported(console, admin, site):
    files = {"file": ("assets.csv", build_csv("site,type", "TWR-0142,Radio"))}

    console.submit("/import?kind=assets", files=files, step="import")

    assert [asset["type"] for asset in admin.list_records("asset")] == ["Radio"]


def test_missing_file_is_explained(console):
    assert "Choose a CSV or XLSX file." in console.submit("/import").text
