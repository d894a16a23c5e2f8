from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.tasks import ChecklistVersion, ScheduledTask, TaskSubmission
from mastline.tasks import checklist_schemas, retention, runs, schemas, service, templates

ENTITIES = [
    ReplicatedEntity(
        "checklistTemplate",
        checklist_schemas.ChecklistTemplateRecord,
        templates.load_template_records,
    ),
    ReplicatedEntity(
        "checklistVersion",
        checklist_schemas.ChecklistVersionRecord,
        build_table_loader(ChecklistVersion),
    ),
    ReplicatedEntity(
        "scheduledTask",
        schemas.ScheduledTaskRecord,
        build_table_loader(ScheduledTask),
        retention.select_expired_task_ids,
    ),
    ReplicatedEntity(
        "taskSubmission",
        schemas.TaskSubmissionRecord,
        build_table_loader(TaskSubmission),
        retention.select_expired_submission_ids,
    ),
]
MUTATION_HANDLERS: MutationHandlers = {
    checklist_schemas.ChecklistTemplateCreateMutation: templates.create_template,
    checklist_schemas.ChecklistTemplateUpdateMutation: templates.update_template,
    checklist_schemas.ChecklistTemplateArchiveMutation: templates.archive_template,
    schemas.TaskCreateMutation: service.create_task,
    schemas.TaskUpdateMutation: service.update_task,
    schemas.TaskCancelMutation: service.cancel_task,
    schemas.TaskStartMutation: runs.start_task,
    schemas.TaskSubmitMutation: runs.submit_task,
}
