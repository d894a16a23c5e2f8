"""Loads a task within the caller's scope, with its site locked."""

from uuid import UUID

from mastline.changes.access import has_recent_site_access, has_site_access
from mastline.changes.context import UserWriteContext
from mastline.core.errors import ForbiddenError, NotFoundError
from mastline.models.sites import Site
from mastline.models.tasks import ScheduledTask
from mastline.sites.lookup import lock_site, lock_sites
from mastline.tasks.predictions import adopt_predicted_task


def lock_task_for_planning(context: UserWriteContext, task_id: UUID) -> tuple[ScheduledTask, Site]:
    context.actor.require_supervisor()
    task = context.session.get(ScheduledTask, task_id)
    if task is None or not has_site_access(context.session, context.actor.id, task.site_id):
        raise _build_task_not_found_error(task_id)
    site = lock_site(context, task.site_id)
    context.session.refresh(task)
    return task, site


def lock_task_for_field_work(
    context: UserWriteContext, task_id: UUID
) -> tuple[ScheduledTask, Site]:
    """Also admit a former assignee, an archived site and recently revoked access."""
    actor = context.actor
    adopt_predicted_task(context, task_id)
    task = context.session.get(ScheduledTask, task_id)
    if task is None or not has_recent_site_access(
        context.session, actor.id, task.site_id, context.now
    ):
        raise _build_task_not_found_error(task_id)
    site = lock_sites(context.session, [task.site_id])[task.site_id]
    context.session.refresh(task)
    if not actor.is_supervisor and actor.id not in (task.assignee_id, *task.former_assignee_ids):
        raise ForbiddenError(
            "not_assignee",
            "This task is assigned to someone else",
            f"task_id={task_id} has assignee_id={task.assignee_id}, not user_id={actor.id}",
        )
    return task, site


def _build_task_not_found_error(task_id: UUID) -> NotFoundError:
    return NotFoundError(
        "task_not_found",
        "This task is not at one of your sites",
        f"task_id={task_id} does not exist or is out of scope",
    )
