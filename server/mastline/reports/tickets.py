from collections.abc import Iterator
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast
from sqlmodel import Session, col, func, select

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.actor import Actor
from mastline.core.months import get_next_month
from mastline.models.accounts import Region, User
from mastline.models.sites import Site
from mastline.models.tickets import Ticket
from mastline.reports.csv_files import ReportRow

HEADERS = (
    "Ticket",
    "Site code",
    "Site name",
    "Region",
    "Title",
    "Severity",
    "Status",
    "Assigned to",
    "Raised",
    "Due",
    "Resolved",
    "Result",
    "Hours past due",
)
FETCH_ROW_COUNT = 1_000


def iterate_ticket_rows(
    session: Session, actor: Actor, month: date, now: datetime
) -> Iterator[ReportRow]:
    """Yield the tickets that were due in `month`, in their site's time zone."""
    local_due_day = cast(func.timezone(Region.time_zone, Ticket.due_at), Date)
    statement = (
        select(Ticket, Site, Region, User.name)
        .join_from(Ticket, Site)
        .join(Region, col(Region.id) == Site.region_id)
        .outerjoin(User, col(User.id) == Ticket.assignee_id)
        .where(
            Ticket.org_id == actor.org_id,
            col(Ticket.site_id).in_(select_accessible_site_ids(actor.id)),
            local_due_day >= month,
            local_due_day < get_next_month(month),
        )
        .order_by(col(Ticket.number))
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    yield HEADERS
    for ticket, site, region, assignee_name in session.exec(statement):
        zone = ZoneInfo(region.time_zone)
        yield (
            ticket.number,
            site.code,
            site.name,
            region.name,
            ticket.title,
            ticket.severity.capitalize(),
            ticket.status.replace("_", " ").capitalize(),
            assignee_name,
            *(
                f"{moment.astimezone(zone):%Y-%m-%d %H:%M}" if moment else None
                for moment in (ticket.created_at, ticket.due_at, ticket.resolved_at)
            ),
            *compare_with_due_time(ticket, now),
        )


def compare_with_due_time(ticket: Ticket, now: datetime) -> tuple[str, float | None]:
    """Return the result, and the hours past `due_at`, which are negative for early work."""
    if ticket.status == "cancelled":
        return "Cancelled", None
    hours_past_due = ((ticket.resolved_at or now) - ticket.due_at) / timedelta(hours=1)
    if ticket.resolved_at is not None:
        return "Late" if hours_past_due > 0 else "On time", round(hours_past_due, 1)
    if hours_past_due > 0:
        return "Overdue", round(hours_past_due, 1)
    return "Not yet due", None
