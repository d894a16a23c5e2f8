from uuid import UUID

from sqlmodel import Session, col, select, tuple_

from mastline.core.database import match_any
from mastline.models.photos import Photo
from mastline.models.tasks import ScheduledTask, TaskSubmission
from mastline.tasks.schemas import TaskHistoryPage

PAGE_SIZE = 25


def load_task_history_page(
    session: Session, site_id: UUID, before_id: UUID | None
) -> TaskHistoryPage:
    statement = (
        select(ScheduledTask)
        .where(ScheduledTask.site_id == site_id, col(ScheduledTask.ended_at).is_not(None))
        .order_by(col(ScheduledTask.due_on).desc(), col(ScheduledTask.id).desc())
        .limit(PAGE_SIZE + 1)
    )
    if before_id is not None:
        position = (col(ScheduledTask.due_on), col(ScheduledTask.id))
        last_position = select(*position).where(
            ScheduledTask.id == before_id, ScheduledTask.site_id == site_id
        )
        statement = statement.where(
            tuple_(*position) < last_position.correlate(None).scalar_subquery()
        )
    tasks = session.exec(statement).all()
    task_ids = [task.id for task in tasks[:PAGE_SIZE]]
    submissions = session.exec(
        select(TaskSubmission)
        .where(match_any(TaskSubmission.task_id, task_ids))
        .order_by(col(TaskSubmission.received_at))
    ).all()
    photos = session.exec(
        select(Photo).where(Photo.owner_type == "task", match_any(Photo.owner_id, task_ids))
    ).all()
    return TaskHistoryPage(
        tasks=tasks[:PAGE_SIZE],
        submissions=submissions,
        photos=photos,
        has_more=len(tasks) > PAGE_SIZE,
    )
