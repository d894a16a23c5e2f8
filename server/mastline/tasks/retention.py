"""Selects the task records that no longer belong in replicas."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.core.limits import RETENTION_PERIOD
from mastline.models.tasks import ScheduledTask, TaskSubmission

RETAINED_AUDIT_COUNT = 2


def select_expired_task_ids(now: datetime) -> SelectOfScalar[UUID]:
    retention_start = now - RETENTION_PERIOD
    rank = func.row_number().over(
        partition_by=col(ScheduledTask.site_id),
        order_by=(col(ScheduledTask.submitted_at).desc(), col(ScheduledTask.id)),
    )
    ranked_audits = (
        select(col(ScheduledTask.id), rank.label("rank"))
        .where(ScheduledTask.type == "audit", ScheduledTask.status == "done")
        .subquery()
    )
    is_retained_audit = exists().where(
        ranked_audits.c.id == ScheduledTask.id, ranked_audits.c.rank <= RETAINED_AUDIT_COUNT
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
