import { buildScheduledTask } from '../src/rules/mutations/taskRecords';
import type {
  ChecklistItem,
  ChecklistTemplate,
  ChecklistVersion,
  ScheduledTask,
  TaskSubmission,
} from '../src/types/tasks';
import { createId } from '../src/utils/ids';
import { buildSite, NOW_ISO, ORGANISATION, TECHNICIAN } from './factories';

export function buildChecklistItem(
  overrides: Partial<ChecklistItem> = {},
): ChecklistItem {
  return {
    id: createId(),
    label: 'Oil level is within the marks',
    kind: 'bool',
    required: true,
    min: null,
    max: null,
    unit: '',
    ...overrides,
  };
}

export function buildTemplate(
  overrides: Partial<ChecklistTemplate> = {},
): ChecklistTemplate {
  const id = overrides.id ?? createId();
  return {
    id,
    orgId: ORGANISATION.id,
    name: 'Generator service',
    version: 1,
    versionId: id,
    items: [buildChecklistItem()],
    createdAt: NOW_ISO,
    archivedAt: null,
    ...overrides,
  };
}

function buildCurrentVersion(template: ChecklistTemplate): ChecklistVersion {
  const { id, versionId, version, items, createdAt } = template;
  return { id: versionId, templateId: id, version, items, createdAt };
}

/** Due on the date of NOW_ISO and assigned to TECHNICIAN. */
export function buildTask(
  overrides: Partial<ScheduledTask> &
    Pick<ScheduledTask, 'siteId' | 'templateId'>,
): ScheduledTask {
  const id = overrides.id ?? createId();
  const plan = {
    id,
    seriesId: id,
    type: 'pm' as const,
    assigneeId: TECHNICIAN.id,
    dueOn: NOW_ISO.slice(0, 10),
    repeatDays: 0,
    ...overrides,
  };
  return { ...buildScheduledTask(plan, NOW_ISO), ...overrides };
}

/** Made at the site by TECHNICIAN, with the first version of the task's checklist. */
export function buildSubmission(
  task: ScheduledTask,
  overrides: Partial<TaskSubmission> = {},
): TaskSubmission {
  return {
    id: createId(),
    siteId: task.siteId,
    taskId: task.id,
    userId: TECHNICIAN.id,
    templateVersionId: task.templateId,
    answers: {},
    photoIds: [],
    audit: null,
    startedAt: null,
    startLat: null,
    startLng: null,
    startDistanceM: null,
    submittedAt: NOW_ISO,
    lat: 6.6018,
    lng: 3.3515,
    distanceM: 0,
    isLocationMocked: false,
    ...overrides,
  };
}

/** A site with one task, and the records that seed them. */
export function buildTaskScenario(
  items: ChecklistItem[] = [buildChecklistItem()],
  taskOverrides: Partial<ScheduledTask> = {},
) {
  const site = buildSite({
    code: 'TWR-0142',
    name: 'Ikeja North',
    technicianId: TECHNICIAN.id,
  });
  const template = buildTemplate({ items });
  const task = buildTask({
    siteId: site.id,
    templateId: template.id,
    ...taskOverrides,
  });
  const records = {
    site: [site],
    checklistTemplate: [template],
    checklistVersion: [buildCurrentVersion(template)],
    scheduledTask: [task],
  };
  return { site, template, task, records };
}
