"""How much of a month's planned maintenance was done on time."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlmodel import Session, col

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.actor import Actor
from mastline.core.months import get_next_month
from mastline.models.accounts import Region
from mastline.models.sites import Site
from mastline.models.tasks import ScheduledTask, TaskStatus, TaskType
from mastline.tasks.rules import compute_task_state


@dataclass
class SiteCompliance:
    site_id: UUID
    site_code: str
    site_name: str
    region_name: str
    task_type: TaskType
    on_time_count: int = 0
    late_count: int = 0
    missed_count: int = 0
    overdue_count: int = 0
    upcoming_count: int = 0
    cancelled_count: int = 0

    @property
    def due_count(self) -> int:
        """Upcoming tasks can still be done on time, so they do not lower `compliance_pct`."""
        return self.on_time_count + self.late_count + self.missed_count + self.overdue_count

    @property
    def compliance_pct(self) -> float | None:
        return 100 * self.on_time_count / self.due_count if self.due_count else None


def count_monthly_compliance(
    session: Session, actor: Actor, month: date, now: datetime
) -> list[SiteCompliance]:
    """Count the tasks due in the calendar month of `month`, by accessible site and task type."""
    statement: Select[*tuple[Any, ...]] = (
        select(
            col(Site.id),
            col(Site.code),
            col(Site.name),
            col(Region.name).label("region_name"),
            col(Region.time_zone),
            col(ScheduledTask.type),
            col(ScheduledTask.status),
            col(ScheduledTask.due_on),
            col(ScheduledTask.submitted_at),
        )
        .join_from(ScheduledTask, Site, col(Site.id) == ScheduledTask.site_id)
        .join(Region, col(Region.id) == Site.region_id)
        .where(
            col(ScheduledTask.site_id).in_(select_accessible_site_ids(actor.id)),
            col(ScheduledTask.due_on) >= month.replace(day=1),
            col(ScheduledTask.due_on) < get_next_month(month),
        )
        .order_by(col(Site.code), col(Site.id), col(ScheduledTask.type))
    )
    totals: dict[tuple[UUID, TaskType], SiteCompliance] = {}
    for row in session.connection().execute(statement):
        total = totals.setdefault(
            (row.id, row.type),
            SiteCompliance(row.id, row.code, row.name, row.region_name, row.type),
        )
        _count_task(total, row.status, row.due_on, row.submitted_at, ZoneInfo(row.time_zone), now)
    return list(totals.values())


def _count_task(
    total: SiteCompliance,
    status: TaskStatus,
    due_on: date,
    submitted_at: datetime | None,
    time_zone: ZoneInfo,
    now: datetime,
) -> None:
    match compute_task_state(status, due_on, time_zone, now):
        case "done" if submitted_at and submitted_at.astimezone(time_zone).date() <= due_on:
            total.on_time_count += 1
        case "done":
            total.late_count += 1
        case "missed":
            total.missed_count += 1
        case "cancelled":
            total.cancelled_count += 1
        case "overdue":
            total.overdue_count += 1
        case _:
            total.upcoming_count += 1
