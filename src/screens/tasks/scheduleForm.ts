import { z } from 'zod';
import { choiceField, createNumberField } from '../../rules/formFields';
import { MAX_MUTATIONS_PER_SUBMIT } from '../../rules/limits';
import { MAX_REPEAT_DAYS, TASK_TYPE_LABELS } from '../../rules/tasks';
import type { Site, User } from '../../types/records';
import type { TaskType } from '../../types/tasks';

/** The `assignee` value that gives each task to its site's technician. */
export const SITE_TECHNICIAN = 'siteTechnician';

export const TASK_TYPE_OPTIONS = [
  { value: 'pm', label: TASK_TYPE_LABELS.pm },
  { value: 'audit', label: TASK_TYPE_LABELS.audit },
] as const;

export const timingSchema = z.object({
  dueOn: choiceField('Choose a due date'),
  repeatDays: createNumberField({
    requiredMessage: 'Enter the days between visits, or 0 for once',
    min: 0,
    max: MAX_REPEAT_DAYS,
    isInteger: true,
  }),
});

export const scheduleSchema = timingSchema.extend({
  type: choiceField<TaskType>('Choose a type'),
  templateId: choiceField('Choose a checklist'),
  siteIds: z
    .array(z.string())
    .min(1, 'Choose at least one site')
    .max(
      MAX_MUTATIONS_PER_SUBMIT,
      `Schedule at most ${MAX_MUTATIONS_PER_SUBMIT} sites at a time`,
    ),
  /** A user id, SITE_TECHNICIAN, or null for unassigned. */
  assignee: z.string().nullable(),
});

export type ScheduleInput = z.input<typeof scheduleSchema>;

export function findSiteTechnician(
  site: Site,
  activeTechnicians: readonly User[],
): User | undefined {
  return activeTechnicians.find(({ id }) => id === site.technicianId);
}

export function filterSitesById(
  sites: readonly Site[],
  siteIds: readonly string[],
): Site[] {
  const selectedIds = new Set(siteIds);
  return sites.filter(site => selectedIds.has(site.id));
}
