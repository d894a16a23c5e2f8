from collections.abc import Callable, Iterator, Mapping
from datetime import date, datetime
from typing import Literal

from sqlmodel import Session

from mastline.changes.actor import Actor
from mastline.reports.csv_files import ReportRow
from mastline.reports.fuel import iterate_fuel_rows
from mastline.reports.maintenance import iterate_maintenance_rows
from mastline.reports.tickets import iterate_ticket_rows

ReportName = Literal["fuel", "tickets", "maintenance"]
# Takes the month's first day and the current time. The first row is the header.
Report = Callable[[Session, Actor, date, datetime], Iterator[ReportRow]]

REPORTS: Mapping[ReportName, Report] = {
    "fuel": iterate_fuel_rows,
    "tickets": iterate_ticket_rows,
    "maintenance": iterate_maintenance_rows,
}
