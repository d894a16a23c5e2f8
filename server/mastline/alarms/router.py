from fastapi import APIRouter

from mastline.accounts.dependencies import CurrentActor
from mastline.alarms.schemas import AlarmHistoryPage
from mastline.core.database import DatabaseSession
from mastline.models.alarms import Alarm
from mastline.sites.history import HistoryQuery, load_history_page

router = APIRouter(tags=["alarms"])


@router.get("/alarms/history")
def list_cleared_alarms(
    query: HistoryQuery, actor: CurrentActor, session: DatabaseSession
) -> AlarmHistoryPage:
    """Cleared alarms by `clearedAt`."""
    alarms, has_more = load_history_page(session, actor, Alarm, Alarm.cleared_at, query)
    return AlarmHistoryPage(alarms=alarms, has_more=has_more)
