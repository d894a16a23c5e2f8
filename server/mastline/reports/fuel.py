from collections.abc import Iterator
from datetime import date, datetime

from sqlmodel import Session

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.actor import Actor
from mastline.fuel.monthly import summarise_month
from mastline.reports.csv_files import ReportRow

# Header to the attribute of `MonthlyFuel`.
COLUMNS = {
    "Site code": "site_code",
    "Site name": "site_name",
    "Fills": "fill_count",
    "Recorded (L)": "recorded_l",
    "Approved (L)": "approved_l",
    "Measured by sensor (L)": "measured_l",
    "Consumed (L)": "consumed_l",
    "Unexplained loss (L)": "lost_l",
    "Generator hours": "run_hours",
    "Days with data": "day_count",
    "Days estimated": "estimated_day_count",
}


def iterate_fuel_rows(
    session: Session, actor: Actor, month: date, _now: datetime
) -> Iterator[ReportRow]:
    yield list(COLUMNS)
    for summary in summarise_month(session, select_accessible_site_ids(actor.id), month):
        yield [getattr(summary, attribute) for attribute in COLUMNS.values()]
