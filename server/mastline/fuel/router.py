from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mastline.accounts.dependencies import CurrentActor
from mastline.core.database import DatabaseSession
from mastline.fuel.history import read_fill_page, read_fill_trace
from mastline.fuel.schemas import FillTrace, FuelFillPage

router = APIRouter(tags=["fuel"])


@router.get("/sites/{site_id}/fuel-fills")
def list_site_fills(
    site_id: UUID,
    actor: CurrentActor,
    session: DatabaseSession,
    before_id: Annotated[UUID | None, Query(alias="beforeId")] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> FuelFillPage:
    """List a site's fills, newest first, starting after the fill that `beforeId` names."""
    return read_fill_page(session, actor, site_id, before_id, limit)


@router.get("/fuel-fills/{fill_id}/trace")
def get_fill_trace(fill_id: UUID, actor: CurrentActor, session: DatabaseSession) -> FillTrace:
    """Return the tank sensor's samples from 4 hours before a fill to 4 hours after it."""
    return read_fill_trace(session, actor, fill_id)
