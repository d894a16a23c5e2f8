"""Field work: starting a task and submitting its checklist."""

from collections.abc import Mapping
from uuid import UUID

from sqlmodel import Session, col, select

from mastline.changes.context import UserWriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.database import match_any
from mastline.core.errors import InvalidInputError
from mastline.core.geometry import compute_distance_m
from mastline.models.photos import Photo
from mastline.models.sites import Site
from mastline.models.tasks import ChecklistVersion, ScheduledTask, TaskStart, TaskSubmission
from mastline.tasks.audits import record_audit, validate_audit
from mastline.tasks.checklist_schemas import ChecklistAnswer, ChecklistAnswerInput, ChecklistItem
from mastline.tasks.lookup import lock_task_for_field_work
from mastline.tasks.recurrence import create_successors
from mastline.tasks.rules import find_first_unmet_item
from mastline.tasks.schemas import TaskStartMutation, TaskSubmitMutation
from mastline.tasks.templates import get_template_version


def start_task(context: UserWriteContext, mutation: TaskStartMutation) -> None:
    location = mutation.require_location()
    task, site = lock_task_for_field_work(context, mutation.payload.id)
    version = get_template_version(
        context.session,
        task.template_id,
        version_id=mutation.payload.template_version_id,
        version_number=mutation.payload.template_version,
    )
    start = context.session.merge(
        TaskStart(
            task_id=task.id,
            user_id=context.actor.id,
            template_version_id=version.id,
            at=mutation.compute_effective_time(context.now),
            lat=location.lat,
            lng=location.lng,
            distance_m=compute_distance_m(site.lat, site.lng, location.lat, location.lng),
            is_location_mocked=location.is_mocked,
        )
    )
    if not _starts_visible_run(context, task, site):
        return
    if task.status == "missed":
        context.invalidate_site_access(site.id)
    task.status, task.ended_at = "in_progress", None
    task.copy_start(start)
    context.record_change("scheduledTask", task.id, site.id)


def submit_task(context: UserWriteContext, mutation: TaskSubmitMutation) -> None:
    location = mutation.require_location()
    session, payload = context.session, mutation.payload
    task, site = lock_task_for_field_work(context, payload.id)
    require_unused_id(session, TaskSubmission, mutation.id)
    start = session.get(TaskStart, (task.id, context.actor.id))
    version_id = start.template_version_id if start else task.template_version_id
    version = get_template_version(session, task.template_id, version_id=version_id)
    _validate_answers(version, payload.answers)
    validate_audit(task, site, payload.audit)
    photo_ids = _collect_photo_ids(session, task, payload.answers)

    submission = TaskSubmission(
        id=mutation.id,
        task_id=task.id,
        site_id=site.id,
        user_id=context.actor.id,
        template_version_id=version.id,
        answers={item_id: _dump_answer(answer) for item_id, answer in payload.answers.items()},
        photo_ids=photo_ids,
        submitted_at=mutation.compute_effective_time(context.now),
        lat=location.lat,
        lng=location.lng,
        distance_m=compute_distance_m(site.lat, site.lng, location.lat, location.lng),
        is_location_mocked=location.is_mocked,
        received_at=context.now,
        predicted_successor_id=payload.successor.id if payload.successor else None,
        predicted_successor_due_on=payload.successor.due_on if payload.successor else None,
    )
    if start is not None:
        submission.copy_start(start)
    if payload.audit is not None:
        submission.audit = record_audit(
            context,
            task,
            site,
            payload.audit,
            at=submission.submitted_at,
            earlier_submissions=session.exec(
                select(TaskSubmission).where(TaskSubmission.task_id == task.id)
            ).all(),
        ).model_dump(mode="json")
    session.add(submission)

    if task.status not in ("done", "cancelled"):
        _complete_task(context, task, site, start, submission)
    if task.successor_id is not None and context.actor.id in task.former_assignee_ids:
        # Their phone, still offline, showed the next occurrence as theirs too.
        session.get_one(ScheduledTask, task.successor_id).add_former_assignee(context.actor.id)
    context.record_change("taskSubmission", submission.id, site.id)
    context.record_change("scheduledTask", task.id, site.id)


def _starts_visible_run(context: UserWriteContext, task: ScheduledTask, site: Site) -> bool:
    """Any other start is only stored, for the submission that will follow it."""
    actor = context.actor
    if site.archived_at is not None or not (actor.is_supervisor or actor.id == task.assignee_id):
        return False
    if task.status == "in_progress":
        return task.started_by == actor.id
    return task.status in ("scheduled", "missed")


def _complete_task(
    context: UserWriteContext,
    task: ScheduledTask,
    site: Site,
    start: TaskStart | None,
    submission: TaskSubmission,
) -> None:
    if task.status == "missed":
        context.invalidate_site_access(site.id)
    task.status, task.ended_at = "done", context.now
    task.copy_start(start)
    task.template_version_id = submission.template_version_id
    task.submitted_by = submission.user_id
    task.submitted_at = submission.submitted_at
    task.answers = {item_id: answer["value"] for item_id, answer in submission.answers.items()}
    task.photo_ids = submission.photo_ids
    create_successors(context, [task], {site.id: site})


def _validate_answers(
    version: ChecklistVersion, answers: Mapping[str, ChecklistAnswerInput]
) -> None:
    items = [ChecklistItem.model_validate(item) for item in version.items]
    unmet_item = find_first_unmet_item(items, answers)
    if unmet_item is not None:
        raise InvalidInputError(
            unmet_item.code,
            unmet_item.message,
            f"item_id={unmet_item.item_id!r} of version_id={version.id}",
        )
    unknown_item_ids = answers.keys() - {item.id for item in items}
    if unknown_item_ids:
        raise InvalidInputError(
            "unknown_item",
            "These answers belong to a different checklist",
            f"item_id={min(unknown_item_ids)!r} is not in version_id={version.id}",
        )


def _collect_photo_ids(
    session: Session, task: ScheduledTask, answers: Mapping[str, ChecklistAnswerInput]
) -> list[UUID]:
    """A photo may still be on its way, but one that has arrived must be this task's own."""
    photo_ids = [photo_id for answer in answers.values() for photo_id in answer.photo_ids]
    foreign_photo_id = session.exec(
        select(Photo.id).where(match_any(Photo.id, photo_ids), col(Photo.owner_id) != task.id)
    ).first()
    if foreign_photo_id is not None:
        raise InvalidInputError(
            "photo_not_owned",
            "Use photos that were taken for this task",
            f"photo_id={foreign_photo_id} does not belong to task_id={task.id}",
        )
    return list(dict.fromkeys(photo_ids))


def _dump_answer(answer: ChecklistAnswerInput) -> dict[str, object]:
    return ChecklistAnswer(
        value=answer.value, comment=answer.comment or "", photo_ids=answer.photo_ids
    ).model_dump(mode="json")
