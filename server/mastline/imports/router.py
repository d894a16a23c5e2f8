from typing import Annotated

from fastapi import APIRouter, Form

from mastline.accounts.dependencies import UserContext
from mastline.imports import service
from mastline.imports.reading.asset_rows import ASSET_FIELDS
from mastline.imports.reading.site_rows import SITE_FIELDS
from mastline.imports.schemas import AssetImportForm, ImportResult, SiteImportForm

router = APIRouter(prefix="/imports", tags=["imports"])

MULTIPART = "multipart/form-data"


@router.post("/sites")
def import_sites(
    form: Annotated[SiteImportForm, Form(media_type=MULTIPART)], context: UserContext
) -> ImportResult:
    context.actor.require_supervisor()
    table = service.open_table(form.file.file.read(), SITE_FIELDS, form)
    return service.import_sites(context, table, form)


@router.post("/assets")
def import_assets(
    form: Annotated[AssetImportForm, Form(media_type=MULTIPART)], context: UserContext
) -> ImportResult:
    context.actor.require_supervisor()
    table = service.open_table(form.file.file.read(), ASSET_FIELDS, form)
    return service.import_assets(context, table, form)
