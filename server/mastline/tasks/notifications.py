"""Tells assignees about their tasks.

Scheduling a checklist over 300 sites arrives as 300 mutations. Tasks with the same assignee,
checklist and due date therefore share one notification, which is rewritten as more arrive.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import replace
from datetime import date
from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, func, select

from mastline.changes.context import WriteContext
from mastline.core.database import match_parameter
from mastline.models.notifications import Notification
from mastline.models.sites import Site
from mastline.models.tasks import ChecklistTemplate, ScheduledTask
from mastline.notifications.service import DEDUPLICATION_PERIOD, NotificationEvent, notify_users

TaskNotificationKind = Literal["task_assigned", "task_reminder"]

SINGLE_TASK_TITLES = {"task_assigned": "New task for you", "task_reminder": "Task reminder"}
MULTIPLE_TASK_TITLES = {
    "task_assigned": "{task_count} new tasks for you",
    "task_reminder": "Reminder: {task_count} tasks",
}

SELECT_RECENT_NOTIFICATIONS = select(Notification).where(
    match_parameter(Notification.deduplication_key, "keys"),
    col(Notification.created_at) > bindparam("start_at"),
)
GROUP_COLUMNS = (
    col(ScheduledTask.assignee_id),
    col(ScheduledTask.template_id),
    col(ScheduledTask.due_on),
)
COUNT_SCHEDULED_TASKS = (
    select(*GROUP_COLUMNS, func.count())
    .where(
        match_parameter(ScheduledTask.assignee_id, "assignee_ids"),
        match_parameter(ScheduledTask.due_on, "due_dates"),
        ScheduledTask.status == "scheduled",
    )
    .group_by(*GROUP_COLUMNS)
)
SELECT_TEMPLATE_NAMES = select(col(ChecklistTemplate.id), col(ChecklistTemplate.name)).where(
    match_parameter(ChecklistTemplate.id, "template_ids")
)


class TaskGroup(NamedTuple):
    assignee_id: UUID
    template_id: UUID
    due_on: date

    def build_key(self, kind: TaskNotificationKind) -> str:
        return f"{kind}:{self.assignee_id}:{self.template_id}:{self.due_on}"


def send_reminders(
    context: WriteContext, tasks: Sequence[ScheduledTask], sites: Mapping[UUID, Site]
) -> None:
    for task in tasks:
        task.reminded_at = context.now
    notify_assignees(context, "task_reminder", tasks, sites)


def notify_assignees(
    context: WriteContext,
    kind: TaskNotificationKind,
    tasks: Sequence[ScheduledTask],
    sites: Mapping[UUID, Site],
) -> None:
    groups: dict[TaskGroup, list[ScheduledTask]] = defaultdict(list)
    for task in tasks:
        if task.assignee_id is not None:
            groups[TaskGroup(task.assignee_id, task.template_id, task.due_on)].append(task)
    if not groups:
        return

    recent_notifications = _load_recent_notifications(context, kind, groups)
    task_counts = _count_scheduled_tasks(context, groups)
    template_names = _load_template_names(context, groups)
    new_events = []
    for group, (task, *other_tasks) in groups.items():
        notification = recent_notifications.get(group.build_key(kind))
        event = _build_event(
            kind,
            group,
            task,
            sites[task.site_id],
            template_names[group.template_id],
            task_counts.get(group, 1) if notification or other_tasks else 1,
        )
        if notification is None:
            new_events.append(event)
        else:
            _rewrite_notification(context, notification, event)
    notify_users(context, new_events)


def _build_event(
    kind: TaskNotificationKind,
    group: TaskGroup,
    task: ScheduledTask,
    site: Site,
    template_name: str,
    task_count: int,
) -> NotificationEvent:
    due_text = f"{group.due_on:%a} {group.due_on.day} {group.due_on:%b}"
    event = NotificationEvent(
        kind=kind,
        title=SINGLE_TASK_TITLES[kind],
        body=f"{template_name} at {site.code}, due {due_text}",
        site_id=site.id,
        target_entity="scheduledTask",
        target_id=task.id,
        recipients=[group.assignee_id],
        deduplication_key=group.build_key(kind),
    )
    if task_count == 1:
        return event
    return replace(
        event,
        title=MULTIPLE_TASK_TITLES[kind].format(task_count=task_count),
        body=f"{template_name}, due {due_text}",
        site_id=None,
        target_entity="user",
        target_id=group.assignee_id,
    )


def _rewrite_notification(
    context: WriteContext, notification: Notification, event: NotificationEvent
) -> None:
    notification.title = event.title
    notification.body = event.body
    notification.site_id = event.site_id
    notification.target_entity = event.target_entity
    notification.target_id = event.target_id
    notification.read_at = None
    context.record_change("notification", notification.id, notification.user_id)


def _load_recent_notifications(
    context: WriteContext, kind: TaskNotificationKind, groups: Collection[TaskGroup]
) -> dict[str | None, Notification]:
    parameters = {
        "keys": [group.build_key(kind) for group in groups],
        "start_at": context.now - DEDUPLICATION_PERIOD,
    }
    rows = context.session.exec(SELECT_RECENT_NOTIFICATIONS, params=parameters)
    return {row.deduplication_key: row for row in rows}


def _count_scheduled_tasks(
    context: WriteContext, groups: Collection[TaskGroup]
) -> dict[TaskGroup, int]:
    parameters = {
        "assignee_ids": list({group.assignee_id for group in groups}),
        "due_dates": list({group.due_on for group in groups}),
    }
    rows = context.session.exec(COUNT_SCHEDULED_TASKS, params=parameters)
    return {TaskGroup._make(row[:3]): row[3] for row in rows}


def _load_template_names(context: WriteContext, groups: Collection[TaskGroup]) -> dict[UUID, str]:
    parameters = {"template_ids": list({group.template_id for group in groups})}
    return dict(context.session.exec(SELECT_TEMPLATE_NAMES, params=parameters).all())
