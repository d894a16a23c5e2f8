import json
from typing import Any, Literal

from fastapi import Request, Response
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from mastline.accounts.lookup import list_managed_regions
from mastline.changes.context import UserWriteContext, begin_user_write
from mastline.core.database import DatabaseSession
from mastline.core.errors import ApiError, InvalidInputError, convert_validation_errors
from mastline.core.limits import MAX_IMPORT_BYTES
from mastline.imports import service
from mastline.imports.reading.asset_rows import ASSET_FIELDS
from mastline.imports.reading.site_rows import SITE_FIELDS
from mastline.imports.reading.tables import Table
from mastline.imports.schemas import AssetImportOptions, ImportResult, SiteImportOptions
from mastline.web.forms import read_filled_fields
from mastline.web.rendering import create_console_router, render_page
from mastline.web.security import ConsoleSupervisor, VerifiedForm

ImportKind = Literal["sites", "assets"]

FIELDS = {"sites": SITE_FIELDS, "assets": ASSET_FIELDS}
COLUMN_FIELD_PREFIX = "column."

router = create_console_router()


@router.get("/import")
def show_import(
    request: Request, actor: ConsoleSupervisor, session: DatabaseSession, kind: ImportKind = "sites"
) -> Response:
    values = _build_page_values(begin_user_write(session, actor), kind, {})
    return render_page(request, "import.html", values)


@router.post("/import")
def submit_import(
    request: Request,
    form: VerifiedForm,
    actor: ConsoleSupervisor,
    session: DatabaseSession,
    kind: ImportKind = "sites",
) -> Response:
    context = begin_user_write(session, actor)
    values = _build_page_values(context, kind, read_filled_fields(form))
    values["is_preview"] = form.get("step") != "import"
    try:
        options = _read_options(form, kind, is_preview=values["is_preview"])
        # Kept apart from the import, so the column matching shows even when the import is refused.
        values["table"] = service.open_table(_read_file(form), FIELDS[kind], options)
        values["result"] = _run_import(context, values["table"], options)
    except ApiError as error:
        session.rollback()
        values["error_message"] = error.body.message
        return render_page(request, "import.html", values, error.status_code)
    return render_page(request, "import.html", values)


def _build_page_values(
    context: UserWriteContext, kind: ImportKind, form_values: dict[str, str]
) -> dict[str, Any]:
    regions = list_managed_regions(context.session, context.actor)
    return {
        "kind": kind,
        "fields": FIELDS[kind],
        "region_choices": [(str(region.id), region.name) for region in regions],
        "max_file_bytes": MAX_IMPORT_BYTES,
        "form": form_values,
        "table": None,
        "result": None,
        "is_preview": True,
        "error_message": None,
    }


def _read_file(form: FormData) -> bytes:
    upload = form.get("file")
    if not isinstance(upload, UploadFile) or not upload.filename:
        raise InvalidInputError("file_required", "Choose a CSV or XLSX file.", "file is missing")
    return upload.file.read()


def _read_options(
    form: FormData, kind: ImportKind, *, is_preview: bool
) -> SiteImportOptions | AssetImportOptions:
    options_model = SiteImportOptions if kind == "sites" else AssetImportOptions
    values = read_filled_fields(form)
    # Another sheet or encoding has other headers, so the previous matching does not apply to it.
    is_same_table = all(
        values.get(name) == values.get(f"previous.{name}") for name in ("sheetName", "encoding")
    )
    column_mapping = {
        name.removeprefix(COLUMN_FIELD_PREFIX): values.get(name)
        for name in form
        if is_same_table and name.startswith(COLUMN_FIELD_PREFIX)
    }
    try:
        return options_model.model_validate(
            {**values, "dryRun": is_preview, "columnMapping": json.dumps(column_mapping)}
        )
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None


def _run_import(
    context: UserWriteContext, table: Table, options: SiteImportOptions | AssetImportOptions
) -> ImportResult:
    if isinstance(options, SiteImportOptions):
        return service.import_sites(context, table, options)
    return service.import_assets(context, table, options)
