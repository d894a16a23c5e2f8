from collections.abc import Iterator
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, select

from mastline.changes.context import WriteContext
from mastline.core.database import match_any
from mastline.core.jobs import Job
from mastline.models.accounts import Region
from mastline.models.sites import Site
from mastline.models.tasks import ScheduledTask
from mastline.sites.lookup import lock_sites
from mastline.tasks.notifications import send_reminders
from mastline.tasks.recurrence import create_successors
from mastline.tasks.rules import compute_last_missed_date, compute_last_reminder_date

SITE_BATCH_SIZE = 500

TaskBatch = tuple[WriteContext, list[ScheduledTask], dict[UUID, Site]]


def mark_missed_tasks(session: Session, now: datetime) -> None:
    for org_id, time_zone in _list_time_zones(session):
        last_missed_date = compute_last_missed_date(ZoneInfo(time_zone), now)
        is_missed = col(ScheduledTask.due_on) <= last_missed_date
        for context, tasks, sites in _lock_batches(session, org_id, time_zone, is_missed, now):
            # After downtime, a successor may itself be past the cut-off.
            missed_tasks = tasks
            while missed_tasks:
                for task in missed_tasks:
                    task.status, task.ended_at = "missed", now
                    context.record_change("scheduledTask", task.id, task.site_id)
                successors = create_successors(context, missed_tasks, sites)
                missed_tasks = [task for task in successors if task.due_on <= last_missed_date]
            context.commit()


def send_task_reminders(session: Session, now: datetime) -> None:
    for org_id, time_zone in _list_time_zones(session):
        needs_reminder = and_(
            col(ScheduledTask.assignee_id).is_not(None),
            col(ScheduledTask.reminded_at).is_(None),
            ScheduledTask.due_on > compute_last_missed_date(ZoneInfo(time_zone), now),
            ScheduledTask.due_on <= compute_last_reminder_date(ZoneInfo(time_zone), now),
        )
        for context, tasks, sites in _lock_batches(session, org_id, time_zone, needs_reminder, now):
            send_reminders(context, tasks, sites)
            context.commit()


def _list_time_zones(session: Session) -> list[tuple[UUID, str]]:
    """List each organisation's distinct time zones, as `(org_id, time_zone)`."""
    return list(session.exec(select(col(Region.org_id), col(Region.time_zone)).distinct()))


def _lock_batches(
    session: Session, org_id: UUID, time_zone: str, condition: ColumnElement[bool], now: datetime
) -> Iterator[TaskBatch]:
    """Yield the scheduled tasks in `time_zone` that meet `condition`, with their sites locked."""
    is_selected = and_(ScheduledTask.status == "scheduled", condition)
    site_ids = session.exec(
        select(ScheduledTask.site_id)
        .join(Site, col(Site.id) == ScheduledTask.site_id)
        .join(Region, col(Region.id) == Site.region_id)
        .where(Region.org_id == org_id, Region.time_zone == time_zone, is_selected)
        .distinct()
    ).all()
    for start_index in range(0, len(site_ids), SITE_BATCH_SIZE):
        sites = lock_sites(session, site_ids[start_index : start_index + SITE_BATCH_SIZE])
        tasks = session.exec(
            select(ScheduledTask)
            .where(match_any(ScheduledTask.site_id, sites), is_selected)
            .execution_options(populate_existing=True)
        )
        yield WriteContext(session=session, org_id=org_id, now=now), list(tasks), sites


JOBS = [
    Job("mark-missed-tasks", timedelta(minutes=1), mark_missed_tasks),
    Job("send-task-reminders", timedelta(minutes=1), send_task_reminders),
]
