import { getExactText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openMenuEntry } from '../support/home';
import { captureScreen, SEED_LOGINS } from './support/capture';

test('workload, supervisor', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openMenuEntry(page, 'Workload');
  await page
    .getByRole('button', { name: /^Reassign / })
    .first()
    .waitFor();
  await captureScreen(phone, 'workload-planner');
  await page.getByRole('button', { name: /^Musa Bello \d/ }).click();
  await captureScreen(phone, 'workload-technician');
  await pressButton(phone, 'Back');
  await page.getByRole('button', { name: 'no technician' }).click();
  await captureScreen(phone, 'workload-unassigned');
  await page
    .getByRole('button', { name: /^Assign / })
    .first()
    .click();
  await captureScreen(phone, 'workload-assign');
});

test('workload, new organisation', async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'Workload');
  await expect(getExactText(phone, 'No technicians yet')).toBeVisible();
  await captureScreen(phone, 'workload-empty');
});
