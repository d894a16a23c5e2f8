from collections.abc import Iterator
from datetime import date, datetime

from sqlmodel import Session

from mastline.changes.actor import Actor
from mastline.reports.csv_files import ReportRow
from mastline.tasks.compliance import count_monthly_compliance

HEADERS = (
    "Site code",
    "Site name",
    "Region",
    "Type",
    "Due",
    "Done on time",
    "Done late",
    "Missed",
    "Overdue",
    "Upcoming",
    "Cancelled",
    "On time (%)",
)
TASK_TYPE_LABELS = {"pm": "Preventive maintenance", "audit": "Audit"}


def iterate_maintenance_rows(
    session: Session, actor: Actor, month: date, now: datetime
) -> Iterator[ReportRow]:
    yield HEADERS
    for site in count_monthly_compliance(session, actor, month, now):
        yield (
            site.site_code,
            site.site_name,
            site.region_name,
            TASK_TYPE_LABELS[site.task_type],
            site.due_count,
            site.on_time_count,
            site.late_count,
            site.missed_count,
            site.overdue_count,
            site.upcoming_count,
            site.cancelled_count,
            None if site.compliance_pct is None else round(site.compliance_pct, 1),
        )
