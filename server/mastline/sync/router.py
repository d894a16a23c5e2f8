from fastapi import APIRouter, Response
from pydantic_core import to_json

from mastline.accounts.dependencies import CurrentActor
from mastline.core.database import DatabaseSession
from mastline.sync.pull import read_changes
from mastline.sync.push import apply_mutations
from mastline.sync.schemas import ChangesResponse, SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model_exclude_none=True)
def push_mutations(
    request: SyncRequest, actor: CurrentActor, session: DatabaseSession
) -> SyncResponse:
    return SyncResponse(results=apply_mutations(session, actor, request))


@router.get("/changes", response_model=ChangesResponse)
def pull_changes(actor: CurrentActor, session: DatabaseSession, since: str = "") -> Response:
    # The records are already validated; a second pass through the union would double the time.
    body = to_json(read_changes(session, actor, since))
    return Response(body, media_type="application/json", headers={"Cache-Control": "no-store"})
