import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getDateInZone } from '../../src/rules/calendar';
import type { ChecklistItemInput, TaskType } from '../../src/types/tasks';
import { TIME_ZONE, type Organisation } from './organisation';

interface TaskOptions {
  items: ChecklistItemInput[];
  name?: string;
  type?: TaskType;
  repeatDays?: number;
}

export const VOLTAGE_ITEM: ChecklistItemInput = {
  id: 'voltage',
  label: 'Battery bank voltage',
  kind: 'number',
  required: true,
  min: 40,
  max: 60,
  unit: 'V',
};

export function buildYesNoItems(count: number): ChecklistItemInput[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `check-${index + 1}`,
    label: `Check ${index + 1}`,
    kind: 'bool',
    required: true,
  }));
}

/** Creates a technician, their site, a checklist and a task that is due today. */
export async function arrangeTask(
  organisation: Organisation,
  {
    items,
    name = 'Generator service',
    type = 'pm',
    repeatDays = 0,
  }: TaskOptions,
) {
  const { api } = organisation.admin;
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite({ technicianId: technician.id });
  const templateId = randomUUID();
  await api.sendMutation('checklistTemplate.create', {
    id: templateId,
    name,
    items,
  });
  await api.sendMutation('scheduledTask.create', {
    id: randomUUID(),
    siteId: site.id,
    type,
    templateId,
    assigneeId: technician.id,
    dueOn: getDateInZone(Date.now(), TIME_ZONE),
    repeatDays,
  });
  return { technician, site, templateId };
}

export function openTasksTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /^Tasks/ }).click();
}

/** Opens a task from the Tasks tab. `view` defaults to the most urgent one. */
export async function openTask(
  page: Page,
  name: string,
  view?: string,
): Promise<void> {
  await openTasksTab(page);
  if (view !== undefined) {
    await page.getByRole('tab', { name: view }).click();
  }
  await page
    .getByRole('button', { name })
    .filter({ hasText: 'Repeats' })
    .first()
    .click();
}

export function getChoice(page: Page, groupName: string, choice: string) {
  return page
    .getByRole('radiogroup', { name: groupName })
    .getByRole('radio', { name: choice });
}
