from uuid import UUID

from sqlmodel import Session, col, select

from mastline.core.database import match_any
from mastline.models.photos import Photo
from mastline.models.tasks import ScheduledTask, TaskSubmission
from mastline.tasks.schemas import TaskHistoryPage

PAGE_SIZE = 25


def load_task_history_page(session: Session, site_id: UUID, offset: int) -> TaskHistoryPage:
    tasks = session.exec(
        select(ScheduledTask)
        .where(ScheduledTask.site_id == site_id, col(ScheduledTask.ended_at).is_not(None))
        .order_by(col(ScheduledTask.due_on).desc(), col(ScheduledTask.id))
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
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
        next_offset=offset + PAGE_SIZE if len(tasks) > PAGE_SIZE else None,
    )
