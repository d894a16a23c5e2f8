"""Checklist templates and their immutable versions."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, and_, col, select

from mastline.changes.actor import Actor
from mastline.changes.context import UserWriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.database import match_any
from mastline.core.errors import ConflictError, NotFoundError
from mastline.models.tasks import ChecklistTemplate, ChecklistVersion
from mastline.tasks.checklist_schemas import (
    ChecklistItemInput,
    ChecklistTemplateArchiveMutation,
    ChecklistTemplateCreateMutation,
    ChecklistTemplateRecord,
    ChecklistTemplateUpdateMutation,
)


def create_template(context: UserWriteContext, mutation: ChecklistTemplateCreateMutation) -> None:
    context.actor.require_supervisor()
    payload = mutation.payload
    require_unused_id(context.session, ChecklistTemplate, payload.id)
    template = ChecklistTemplate(
        id=payload.id, org_id=context.org_id, name=payload.name, version=1, created_at=context.now
    )
    context.session.add(template)
    context.session.flush()
    _add_version(context, template, template.id, payload.items)
    context.record_change("checklistTemplate", template.id, context.org_id)


def update_template(context: UserWriteContext, mutation: ChecklistTemplateUpdateMutation) -> None:
    context.actor.require_supervisor()
    payload = mutation.payload
    template = _lock_template(context, payload.id)
    _require_unarchived(template)
    if "name" in payload.model_fields_set:
        template.name = payload.name
    if "items" in payload.model_fields_set:
        template.version += 1
        _add_version(context, template, mutation.id, payload.items)
    context.record_change("checklistTemplate", template.id, context.org_id)


def archive_template(context: UserWriteContext, mutation: ChecklistTemplateArchiveMutation) -> None:
    context.actor.require_supervisor()
    template = _lock_template(context, mutation.payload.id)
    template.archived_at = template.archived_at or context.now
    context.record_change("checklistTemplate", template.id, context.org_id)


def require_schedulable_template(context: UserWriteContext, template_id: UUID) -> None:
    _require_unarchived(_get_template(context, template_id))


def get_template_version(
    session: Session,
    template_id: UUID,
    *,
    version_id: UUID | None = None,
    version_number: int | None = None,
) -> ChecklistVersion:
    """Return the version with `version_id`, else with `version_number`, else the current one."""
    statement = select(ChecklistVersion).where(ChecklistVersion.template_id == template_id)
    if version_id is not None:
        statement = statement.where(ChecklistVersion.id == version_id)
    elif version_number is not None:
        statement = statement.where(ChecklistVersion.version == version_number)
    version = session.exec(
        statement.order_by(col(ChecklistVersion.version).desc()).limit(1)
    ).first()
    if version is None:
        raise NotFoundError(
            "checklist_version_not_found",
            "This version of the checklist was never saved. Start the task again.",
            f"template_id={template_id} has no version_id={version_id}, "
            f"version_number={version_number}",
        )
    return version


def load_template_records(
    session: Session, _actor: Actor, ids: list[UUID]
) -> list[ChecklistTemplateRecord]:
    is_current_version = and_(
        ChecklistVersion.template_id == ChecklistTemplate.id,
        ChecklistVersion.version == ChecklistTemplate.version,
    )
    statement = (
        select(ChecklistTemplate, ChecklistVersion)
        .join(ChecklistVersion, is_current_version)
        .where(match_any(ChecklistTemplate.id, ids))
    )
    return [
        ChecklistTemplateRecord(**template.model_dump(), version_id=version.id, items=version.items)
        for template, version in session.exec(statement)
    ]


def _get_template(context: UserWriteContext, template_id: UUID) -> ChecklistTemplate:
    template = context.session.get(ChecklistTemplate, template_id)
    if template is None or template.org_id != context.org_id:
        raise NotFoundError(
            "checklist_not_found",
            "This checklist is not available",
            f"template_id={template_id} does not exist or is out of scope",
        )
    return template


def _lock_template(context: UserWriteContext, template_id: UUID) -> ChecklistTemplate:
    template = _get_template(context, template_id)
    context.session.refresh(template, with_for_update={"key_share": True})
    return template


def _require_unarchived(template: ChecklistTemplate) -> None:
    if template.archived_at is not None:
        raise ConflictError(
            "checklist_archived", "This checklist has been archived", f"template_id={template.id}"
        )


def _add_version(
    context: UserWriteContext,
    template: ChecklistTemplate,
    version_id: UUID,
    items: Sequence[ChecklistItemInput],
) -> None:
    require_unused_id(context.session, ChecklistVersion, version_id)
    context.session.add(
        ChecklistVersion(
            id=version_id,
            template_id=template.id,
            version=template.version,
            items=[item.model_dump(mode="json") for item in items],
            created_at=context.now,
        )
    )
    context.record_change("checklistVersion", version_id, context.org_id)
