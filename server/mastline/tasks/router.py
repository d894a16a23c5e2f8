from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mastline.accounts.dependencies import CurrentActor
from mastline.core.database import DatabaseSession
from mastline.sites.lookup import get_readable_site
from mastline.tasks.history import load_task_history_page
from mastline.tasks.schemas import TaskHistoryPage

router = APIRouter(tags=["tasks"])


@router.get("/sites/{site_id}/tasks")
def list_site_task_history(
    site_id: UUID,
    actor: CurrentActor,
    session: DatabaseSession,
    before_id: Annotated[UUID | None, Query(alias="beforeId")] = None,
) -> TaskHistoryPage:
    """List a site's done, missed and cancelled tasks, latest due date first.

    `beforeId` is the previous page's last task.
    """
    site = get_readable_site(session, actor, site_id)
    return load_task_history_page(session, site.id, before_id)
