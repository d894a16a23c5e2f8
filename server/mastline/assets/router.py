from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mastline.accounts.dependencies import CurrentActor
from mastline.assets.history import list_asset_events
from mastline.assets.schemas import AssetEventPage, SerialMatch
from mastline.assets.serials import find_serial_matches
from mastline.assets.service import get_readable_asset
from mastline.core.database import DatabaseSession
from mastline.core.schemas import Name

PAGE_SIZE = 50

router = APIRouter(tags=["assets"])


@router.get("/assets/serial-matches")
def list_serial_matches(
    serial: Annotated[Name, Query()], actor: CurrentActor, session: DatabaseSession
) -> list[SerialMatch]:
    """List the organisation's installed assets with exactly this serial, ignoring case."""
    return find_serial_matches(session, actor.org_id, serial)


@router.get("/assets/{asset_id}/events")
def list_asset_history(
    asset_id: UUID,
    actor: CurrentActor,
    session: DatabaseSession,
    before_id: Annotated[UUID | None, Query(alias="beforeId")] = None,
) -> AssetEventPage:
    """List an asset's whole history, newest first. `beforeId` is the previous page's last event."""
    asset = get_readable_asset(session, actor, asset_id)
    events = list_asset_events(session, asset, before_id=before_id, limit=PAGE_SIZE + 1)
    return AssetEventPage(events=events[:PAGE_SIZE], has_more=len(events) > PAGE_SIZE)
