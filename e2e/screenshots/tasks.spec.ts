import type { Page } from '@playwright/test';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  arrangeTask,
  buildYesNoItems,
  getChoice,
  openTask,
  openTasksTab,
} from '../support/tasks';
import { captureScreen, SEED_LOGINS } from './support/capture';

function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView());
}

async function filterBySite(phone: Phone, siteCode: string): Promise<void> {
  const { page } = phone;
  await pressButton(phone, 'Site');
  await page.getByRole('searchbox').fill(siteCode);
  await page.getByRole('radio', { name: siteCode }).click();
}

test('checklist run, technician', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.technician);
  const { page } = phone;
  await openTasksTab(page);
  await page.getByRole('tab', { name: /^Today \d/ }).click();
  await captureScreen(phone, 'tasks-list-technician');
  await openTask(page, 'TWR-0142');
  await captureScreen(phone, 'tasks-detail-technician');

  await phone.setDevice({ isOffline: true, locationStatus: 'denied' });
  await pressButton(phone, 'Start');
  await expect(page.getByText('Location is required')).toBeVisible();
  await captureScreen(phone, 'tasks-detail-location-denied');

  await phone.setDevice({ locationStatus: 'located' });
  await pressButton(phone, 'Start');
  await page.getByRole('radio', { name: 'Yes' }).first().click();
  await page.getByRole('radio', { name: 'No' }).nth(1).click();
  await scrollToText(page, 'At the site');
  await captureScreen(phone, 'tasks-run');

  await page
    .getByRole('textbox', { name: /voltage/i })
    .first()
    .fill('750');
  await scrollToText(page, /\d\. .*voltage.*\*/i);
  await captureScreen(phone, 'tasks-run-out-of-range');

  await phone.setDevice({ camera: 'denied', gallery: 'denied' });
  await page.getByRole('button', { name: 'Take photo' }).first().click();
  await page
    .getByRole('button', { name: 'Open settings' })
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'tasks-run-camera-denied');

  await pressButton(phone, 'Submit');
  await captureScreen(phone, 'tasks-run-unmet-item');

  await pressButton(phone, 'Close');
  await captureScreen(phone, 'tasks-detail-in-progress-pending');
});

test('audit run, technician', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.technician);
  const { page } = phone;
  await openTask(page, 'TWR-0156', 'Overdue');
  await phone.setOffline(true);
  await pressButton(phone, 'Start');
  await page.getByRole('radio', { name: 'Verified' }).first().click();
  await captureScreen(phone, 'tasks-audit-run');
  await pressButton(phone, 'Add an unregistered asset');
  await captureScreen(phone, 'tasks-audit-add-asset');
});

test('planning, supervisor', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openTasksTab(page);
  await page.getByRole('tab', { name: /^Overdue \d/ }).click();
  await captureScreen(phone, 'tasks-list-supervisor');
  await openTask(page, 'TWR-0180', 'Overdue');
  await captureScreen(phone, 'tasks-detail-missed');
  await pressButton(phone, 'Reassign');
  await captureScreen(phone, 'tasks-assign');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Start');
  await captureScreen(phone, 'tasks-start-confirmation');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'More actions');
  await pressButton(phone, 'Reschedule');
  await captureScreen(phone, 'tasks-reschedule');
  await pressButton(phone, 'Close');
  await page.getByRole('button', { name: 'TWR-0180' }).click();
  await expect(
    page.getByRole('button', { name: 'Show older tasks' }),
  ).toBeVisible();
  await captureScreen(phone, 'tasks-site-tab');
  await phone.setOffline(true);
  await pressButton(phone, 'Show older tasks');
  await scrollToText(page, 'Connect to see older tasks');
  await captureScreen(phone, 'tasks-site-tab-offline');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Schedule');
  await pressButton(phone, 'Schedule task');
  await captureScreen(phone, 'tasks-schedule-errors');
  await pressButton(phone, 'Add a whole region');
  await page.getByRole('radio').first().click();
  await captureScreen(phone, 'tasks-schedule');
});

for (const [name, siteCode, sectionTitle] of [
  ['checklist', 'TWR-0168', 'Answers'],
  ['audit', 'TWR-0186', 'Fuel reconciliation'],
] as const) {
  test(`completed ${name}, supervisor`, async ({ openPhone }) => {
    const phone = await openPhone(SEED_LOGINS.admin);
    const { page } = phone;
    await openTasksTab(page);
    await expect(page.getByRole('tab', { name: /^Upcoming \d/ })).toBeVisible();
    await filterBySite(phone, siteCode);
    await page.getByRole('tab', { name: 'Done' }).click();
    await captureScreen(phone, `tasks-list-done-${name}`);
    await openTask(page, siteCode);
    await captureScreen(phone, `tasks-${name}-result`);
    await scrollToText(page, sectionTitle);
    await captureScreen(phone, `tasks-${name}-result-details`);
  });
}

test('task cancelled during its run, technician', async ({
  organisation,
  openPhone,
}) => {
  const { api } = organisation.admin;
  const { technician } = await arrangeTask(organisation, {
    items: buildYesNoItems(3),
  });
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Generator service');
  await pressButton(phone, 'Start');
  await getChoice(page, 'Check 1', 'Yes').click();
  const [task] = await api.listRecords('scheduledTask');
  await api.sendMutation('scheduledTask.cancel', { id: task!.id });
  await expect(page.getByText('This task was cancelled.')).toBeVisible();
  await captureScreen(phone, 'tasks-run-cancelled');
});

test('empty list, supervisor', async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  await openTasksTab(phone.page);
  await expect(phone.page.getByText('Nothing is due today')).toBeVisible();
  await captureScreen(phone, 'tasks-list-empty');
  await pressButton(phone, 'Schedule a task');
  await captureScreen(phone, 'tasks-schedule-no-checklist');
});
