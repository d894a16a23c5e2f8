from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from mastline.accounts.dependencies import CurrentActor, UserContext
from mastline.core.clock import get_now
from mastline.core.database import DatabaseSession
from mastline.erp import destinations, history
from mastline.erp.exports import run_export_now
from mastline.erp.parts import load_part_body
from mastline.erp.payload import ErpPart
from mastline.erp.schemas import ErpExportPage, ErpExportSummary, ErpSettings, ErpSettingsRequest

MAX_ORDINAL = 2**31 - 1


async def require_admin(actor: CurrentActor) -> None:
    actor.require_admin()


router = APIRouter(prefix="/erp", tags=["erp"], dependencies=[Depends(require_admin)])


@router.get("/settings")
def get_erp_settings(actor: CurrentActor, session: DatabaseSession) -> ErpSettings:
    return destinations.get_erp_settings(session, actor.org_id, get_now())


@router.put("/settings")
def update_erp_settings(request: ErpSettingsRequest, context: UserContext) -> ErpSettings:
    destinations.update_erp_settings(context, request)
    context.commit()
    return destinations.get_erp_settings(context.session, context.org_id, context.now)


@router.post("/settings/signing-secret")
def rotate_erp_signing_secret(context: UserContext) -> ErpSettings:
    destinations.rotate_signing_secret(context)
    context.commit()
    return destinations.get_erp_settings(context.session, context.org_id, context.now)


@router.get("/exports")
def list_erp_exports(
    actor: CurrentActor,
    session: DatabaseSession,
    before: Annotated[int | None, Query(ge=1, le=MAX_ORDINAL)] = None,
) -> ErpExportPage:
    return history.list_exports(session, actor.org_id, before)


@router.post("/exports")
def run_erp_export(actor: CurrentActor, session: DatabaseSession) -> ErpExportSummary:
    """Run an export now. A long one is returned as `pending` and continues on the server."""
    return history.summarise_export(run_export_now(session, actor.org_id))


@router.get("/exports/{export_id}")
def get_erp_export(
    export_id: UUID, actor: CurrentActor, session: DatabaseSession
) -> ErpExportSummary:
    return history.summarise_export(history.get_export(session, actor.org_id, export_id))


@router.get("/exports/{export_id}/records", response_model=ErpPart)
def get_erp_export_records(
    export_id: UUID,
    actor: CurrentActor,
    session: DatabaseSession,
    part: Annotated[int, Query(ge=1, le=MAX_ORDINAL)] = 1,
) -> Response:
    """Return one part, exactly as it is posted to the ERP."""
    export = history.get_export(session, actor.org_id, export_id)
    return Response(load_part_body(session, export, part), media_type="application/json")
