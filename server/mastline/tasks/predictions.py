"""Keeps work done on an occurrence that only a device derived.

An offline device shows the next occurrence as soon as a task is submitted. If a supervisor has
meanwhile rescheduled or cancelled the task, the server derives another occurrence, or none.
"""

from uuid import UUID

from sqlmodel import col, select

from mastline.changes.access import has_recent_site_access
from mastline.changes.context import UserWriteContext
from mastline.models.tasks import ScheduledTask, TaskSubmission
from mastline.sites.lookup import lock_sites


def adopt_predicted_task(context: UserWriteContext, task_id: UUID) -> None:
    """Store the occurrence `task_id` as cancelled, if only the actor's device has predicted it.

    A cancelled task accepts late work, but joins no plan and grants no site access.
    """
    session, actor_id = context.session, context.actor.id
    prediction = session.exec(
        select(ScheduledTask, col(TaskSubmission.predicted_successor_due_on))
        .join(TaskSubmission, col(TaskSubmission.task_id) == ScheduledTask.id)
        .where(TaskSubmission.predicted_successor_id == task_id, TaskSubmission.user_id == actor_id)
    ).first()
    if prediction is None:
        return
    predecessor, due_on = prediction
    site_id = predecessor.site_id
    if due_on is None or predecessor.successor_id == task_id:
        return
    if not has_recent_site_access(session, actor_id, site_id, context.now):
        return
    lock_sites(session, [site_id])
    task = session.get(ScheduledTask, task_id, populate_existing=True)
    if task is None:
        task = ScheduledTask(
            id=task_id,
            org_id=context.org_id,
            site_id=site_id,
            type=predecessor.type,
            template_id=predecessor.template_id,
            due_on=due_on,
            repeat_days=0,
            series_id=predecessor.series_id,
            status="cancelled",
            created_at=context.now,
            ended_at=context.now,
        )
        session.add(task)
        context.record_change("scheduledTask", task_id, site_id)
    # Two devices can predict the same occurrence.
    if (task.site_id, task.status) == (site_id, "cancelled"):
        task.add_former_assignee(actor_id)
    session.flush()
