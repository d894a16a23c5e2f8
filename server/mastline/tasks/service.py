"""Planning: scheduling, rescheduling, reassigning and cancelling tasks."""

from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, select

from mastline.accounts.lookup import get_assignable_technician
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.errors import ConflictError, InvalidInputError
from mastline.models.sites import Site
from mastline.models.tasks import ScheduledTask
from mastline.sites.lookup import get_site_time_zone, lock_site, lock_sites
from mastline.tasks.lookup import lock_task_for_planning
from mastline.tasks.notifications import notify_assignees, send_reminders
from mastline.tasks.rules import is_reminder_due
from mastline.tasks.schemas import TaskCancelMutation, TaskCreateMutation, TaskUpdateMutation
from mastline.tasks.templates import require_schedulable_template

# Bounds the missed occurrences that a mistyped year would create.
MAX_DUE_DATE_AGE = timedelta(days=730)

ENDED_TASK_MESSAGES = {
    "done": "This task has already been done",
    "cancelled": "This task has been cancelled",
    "missed": "Choose a new due date for this missed task",
}
IS_UNFINISHED = col(ScheduledTask.ended_at).is_(None)


def create_task(context: UserWriteContext, mutation: TaskCreateMutation) -> None:
    context.actor.require_supervisor()
    payload = mutation.payload
    site = lock_site(context, payload.site_id)
    require_schedulable_template(context, payload.template_id)
    _validate_due_date(context, payload.due_on)
    require_unused_id(context.session, ScheduledTask, payload.id)
    if payload.assignee_id is not None:
        get_assignable_technician(context, payload.assignee_id)
        context.invalidate_site_access(site.id)
    task = ScheduledTask(
        **payload.model_dump(by_alias=False),
        org_id=context.org_id,
        series_id=payload.id,
        created_at=context.now,
    )
    context.session.add(task)
    context.record_change("scheduledTask", task.id, site.id)
    notify_assignees(context, "task_assigned", [task], {site.id: site})
    _send_reminder_if_due(context, task, site)


def update_task(context: UserWriteContext, mutation: TaskUpdateMutation) -> None:
    task, site = lock_task_for_planning(context, mutation.payload.id)
    changed_fields = mutation.payload.get_changed_fields()
    due_on: date = changed_fields.get("due_on", task.due_on)
    assignee_id: UUID | None = changed_fields.get("assignee_id", task.assignee_id)
    if task.status == "missed" and due_on != task.due_on:
        task.status, task.ended_at = "scheduled", None
        context.invalidate_site_access(site.id)
    _require_unfinished(task)
    if assignee_id is not None:
        get_assignable_technician(context, assignee_id)

    task.repeat_days = changed_fields.get("repeat_days", task.repeat_days)
    if due_on != task.due_on:
        _reschedule_task(context, task, due_on)
    if assignee_id != task.assignee_id:
        _reassign_task(context, task, assignee_id)
        notify_assignees(context, "task_assigned", [task], {site.id: site})
    context.record_change("scheduledTask", task.id, site.id)
    _send_reminder_if_due(context, task, site)


def cancel_task(context: UserWriteContext, mutation: TaskCancelMutation) -> None:
    task, _ = lock_task_for_planning(context, mutation.payload.id)
    if task.status != "cancelled":
        _require_unfinished(task)
        _mark_cancelled(context, task)


def cancel_site_tasks(context: WriteContext, site_id: UUID) -> None:
    """Cancel the unfinished tasks of a site whose lock the caller holds."""
    statement = select(ScheduledTask).where(ScheduledTask.site_id == site_id, IS_UNFINISHED)
    for task in context.session.exec(statement).all():
        _mark_cancelled(context, task)


def unassign_user_tasks(context: WriteContext, user_id: UUID) -> list[ScheduledTask]:
    """Take a user's unfinished tasks from them, and return those tasks."""
    statement = select(ScheduledTask).where(ScheduledTask.assignee_id == user_id, IS_UNFINISHED)
    lock_sites(context.session, {task.site_id for task in context.session.exec(statement)})
    tasks = list(context.session.exec(statement.execution_options(populate_existing=True)))
    for task in tasks:
        _reassign_task(context, task, None)
        context.record_change("scheduledTask", task.id, task.site_id)
    return tasks


def _reschedule_task(context: WriteContext, task: ScheduledTask, due_on: date) -> None:
    _validate_due_date(context, due_on)
    if due_on < task.due_on:
        # Ids derive from the series and the date, so dates within a series must never repeat.
        task.series_id = task.id
    task.due_on = due_on
    task.reminded_at = None


def _reassign_task(context: WriteContext, task: ScheduledTask, assignee_id: UUID | None) -> None:
    if task.assignee_id is not None:
        task.add_former_assignee(task.assignee_id)
    task.assignee_id = assignee_id
    task.status = "scheduled"
    task.reminded_at = None
    task.copy_start(None)
    context.invalidate_site_access(task.site_id)


def _mark_cancelled(context: WriteContext, task: ScheduledTask) -> None:
    task.status, task.ended_at = "cancelled", context.now
    context.record_change("scheduledTask", task.id, task.site_id)


def _send_reminder_if_due(context: WriteContext, task: ScheduledTask, site: Site) -> None:
    if task.status != "scheduled" or task.assignee_id is None or task.reminded_at is not None:
        return
    if is_reminder_due(task.due_on, get_site_time_zone(context.session, site), context.now):
        send_reminders(context, [task], {site.id: site})


def _require_unfinished(task: ScheduledTask) -> None:
    if task.status in ENDED_TASK_MESSAGES:
        raise ConflictError(
            "task_ended",
            ENDED_TASK_MESSAGES[task.status],
            f"task_id={task.id} has status={task.status!r}",
        )


def _validate_due_date(context: WriteContext, due_on: date) -> None:
    if due_on < context.now.date() - MAX_DUE_DATE_AGE:
        raise InvalidInputError(
            "due_date_too_old",
            "The due date is more than two years ago. Check the year.",
            f"due_on={due_on} is more than {MAX_DUE_DATE_AGE.days} days ago",
        )
