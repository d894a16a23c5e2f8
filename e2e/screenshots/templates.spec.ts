import { getExactText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openMenuEntry } from '../support/home';
import { captureScreen, SEED_LOGINS } from './support/capture';

test('checklists, supervisor', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openMenuEntry(page, 'Checklists');
  const card = page.getByRole('button', { name: /^Generator service/ });
  await expect(card).toBeVisible();
  await captureScreen(phone, 'templates-list');
  await pressButton(phone, 'New checklist');
  await captureScreen(phone, 'templates-starters');
  await pressButton(phone, 'Close');
  await card.click();
  await captureScreen(phone, 'templates-editor');
  await page.getByRole('button', { name: /^6\. / }).click();
  await page
    .getByRole('button', { name: 'Remove item' })
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'templates-editor-item');
});

test('checklists, new organisation', async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'Checklists');
  await expect(getExactText(phone, 'No checklists yet')).toBeVisible();
  await captureScreen(phone, 'templates-list-empty');
  await phone.page.getByRole('button', { name: 'Blank checklist' }).click();
  await pressButton(phone, 'Save checklist');
  await expect(getExactText(phone, 'Add at least one item')).toBeVisible();
  await captureScreen(phone, 'templates-editor-errors');
});
