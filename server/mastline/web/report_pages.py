from datetime import date, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Query, Request, Response

from mastline.core.clock import get_now
from mastline.core.database import DatabaseSession
from mastline.core.months import list_months
from mastline.models.accounts import Organisation
from mastline.reports.csv_files import encode_csv
from mastline.reports.registry import REPORTS, ReportName
from mastline.web.rendering import create_console_router, render_page
from mastline.web.security import ConsoleSupervisor

# Readings and fills can be dated before the organisation was created.
MIN_LISTED_PERIOD = timedelta(days=365)

router = create_console_router()

Month = Annotated[str, Query(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]


@router.get("/reports")
def show_reports(request: Request, actor: ConsoleSupervisor, session: DatabaseSession) -> Response:
    organisation = session.get_one(Organisation, actor.org_id)
    zone = ZoneInfo(organisation.time_zone)
    now = get_now()
    earliest_at = min(organisation.created_at, now - MIN_LISTED_PERIOD)
    months = list_months(earliest_at.astimezone(zone).date(), now.astimezone(zone).date())
    month_choices = [(f"{month:%Y-%m}", f"{month:%B %Y}") for month in reversed(months)]
    return render_page(request, "reports.html", {"month_choices": month_choices})


@router.get("/reports/{report_name}.csv")
def download_report(
    report_name: ReportName, month: Month, actor: ConsoleSupervisor, session: DatabaseSession
) -> Response:
    rows = REPORTS[report_name](session, actor, date.fromisoformat(f"{month}-01"), get_now())
    return Response(
        encode_csv(rows),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{report_name}-{month}.csv"'},
    )
