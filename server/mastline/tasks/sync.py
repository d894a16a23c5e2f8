from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.tasks import ChecklistTemplate, ChecklistVersion, ScheduledTask, TaskSubmission
from mastline.tasks import checklist_schemas, schemas

ENTITIES = [
    ReplicatedEntity(
        "checklistTemplate",
        checklist_schemas.ChecklistTemplateRecord,
        build_table_loader(ChecklistTemplate),
    ),
    ReplicatedEntity(
        "checklistVersion",
        checklist_schemas.ChecklistVersionRecord,
        build_table_loader(ChecklistVersion),
    ),
    ReplicatedEntity(
        "scheduledTask", schemas.ScheduledTaskRecord, build_table_loader(ScheduledTask)
    ),
    ReplicatedEntity(
        "taskSubmission", schemas.TaskSubmissionRecord, build_table_loader(TaskSubmission)
    ),
]
MUTATION_HANDLERS: MutationHandlers = {
    checklist_schemas.ChecklistTemplateCreateMutation: NotImplemented,
    checklist_schemas.ChecklistTemplateUpdateMutation: NotImplemented,
    checklist_schemas.ChecklistTemplateArchiveMutation: NotImplemented,
    schemas.TaskCreateMutation: NotImplemented,
    schemas.TaskUpdateMutation: NotImplemented,
    schemas.TaskCancelMutation: NotImplemented,
    schemas.TaskStartMutation: NotImplemented,
    schemas.TaskSubmitMutation: NotImplemented,
}
