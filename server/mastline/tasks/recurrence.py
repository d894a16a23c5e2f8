from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlmodel import select

from mastline.changes.context import WriteContext
from mastline.core.database import match_any
from mastline.models.sites import Site
from mastline.models.tasks import ScheduledTask
from mastline.tasks.rules import compute_next_occurrence


def create_successors(
    context: WriteContext, tasks: Sequence[ScheduledTask], sites: Mapping[UUID, Site]
) -> list[ScheduledTask]:
    """Create the next occurrence of each repeating task that has none. `sites` are locked."""
    occurrences = [
        (task, occurrence)
        for task in tasks
        if task.successor_id is None
        and sites[task.site_id].archived_at is None
        and (occurrence := compute_next_occurrence(task.series_id, task.due_on, task.repeat_days))
    ]
    # Clients choose task ids too, so a derived id could belong to an unrelated task.
    used_ids = set(
        context.session.exec(
            select(ScheduledTask.id).where(
                match_any(ScheduledTask.id, [occurrence.id for _, occurrence in occurrences])
            )
        )
    )
    successors = []
    for task, occurrence in occurrences:
        successor = ScheduledTask(
            id=uuid4() if occurrence.id in used_ids else occurrence.id,
            org_id=task.org_id,
            site_id=task.site_id,
            type=task.type,
            template_id=task.template_id,
            assignee_id=task.assignee_id,
            due_on=occurrence.due_on,
            repeat_days=task.repeat_days,
            series_id=task.series_id,
            created_at=context.now,
        )
        task.successor_id = successor.id
        context.record_change("scheduledTask", successor.id, successor.site_id)
        successors.append(successor)
    context.session.add_all(successors)
    return successors
