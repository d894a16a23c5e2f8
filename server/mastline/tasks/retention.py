"""Selects the task records that no longer belong in replicas."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, select, tuple_
from sqlmodel.sql.expression import SelectOfScalar

from mastline.core.limits import RETENTION_PERIOD
from mastline.models.tasks import ScheduledTask, TaskSubmission

RETAINED_AUDIT_COUNT = 2


def select_expired_task_ids(now: datetime) -> SelectOfScalar[UUID]:
    retention_start = now - RETENTION_PERIOD
    later_task = aliased(ScheduledTask)
    later_audit_count = (
        select(func.count())
        .where(
            col(later_task.site_id) == ScheduledTask.site_id,
            _is_finished_audit(later_task),
            tuple_(col(later_task.submitted_at), col(later_task.id))
            > tuple_(col(ScheduledTask.submitted_at), col(ScheduledTask.id)),
        )
        .correlate(ScheduledTask)
        .scalar_subquery()
    )
    is_retained_audit = and_(
        _is_finished_audit(ScheduledTask), later_audit_count < RETAINED_AUDIT_COUNT
    )
    has_recent_submission = (
        exists()
        .where(
            col(TaskSubmission.task_id) == ScheduledTask.id,
            col(TaskSubmission.received_at) > retention_start,
        )
        .correlate(ScheduledTask)
    )
    return select(ScheduledTask.id).where(
        col(ScheduledTask.ended_at) <= retention_start, ~is_retained_audit, ~has_recent_submission
    )


def select_expired_submission_ids(now: datetime) -> SelectOfScalar[UUID]:
    return select(TaskSubmission.id).where(
        col(TaskSubmission.task_id).in_(select_expired_task_ids(now))
    )


def _is_finished_audit(task: type[ScheduledTask]) -> ColumnElement[bool]:
    return and_(task.type == "audit", task.status == "done")
