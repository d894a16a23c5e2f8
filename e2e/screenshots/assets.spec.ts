import { randomUUID } from 'node:crypto';
import { getAssetSerial } from '../../dev/seed/seedAssets';
import { getExactText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openMenuEntry } from '../support/home';
import { openSite } from '../support/sites';
import { captureScreen, SEED_LOGINS } from './support/capture';

test('assets, supervisor', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openMenuEntry(page, 'Assets');
  await expect(
    page.getByRole('button', { name: 'Air conditioner' }).first(),
  ).toBeVisible();
  await captureScreen(phone, 'assets-list');
  await phone.setOffline(true);
  await page.getByRole('searchbox').fill('no such serial');
  await captureScreen(phone, 'assets-list-no-matches');

  const serial = getAssetSerial('TWR-0342', 'Air conditioner');
  await page.getByRole('searchbox').fill(serial);
  await page.getByRole('button', { name: serial }).click();
  await captureScreen(phone, 'assets-detail-supervisor');
  await pressButton(phone, 'More actions');
  await captureScreen(phone, 'assets-detail-menu');
  await phone.page
    .getByRole('button', { name: 'Move to another site' })
    .click();
  await captureScreen(phone, 'assets-move');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Add asset');
  await captureScreen(phone, 'assets-editor');
  await pressButton(phone, 'Save asset');
  await captureScreen(phone, 'assets-editor-errors');
  await page.getByLabel('Serial', { exact: true }).fill(serial);
  await pressButton(phone, 'Rectifier');
  await getExactText(phone, /^Already registered/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'assets-editor-duplicate');
});

test('assets, technician', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.technician);
  const { page } = phone;
  await openSite(page, 'TWR-0142', 'Assets');
  await captureScreen(phone, 'assets-site-tab');
  await page
    .getByRole('button', { name: getAssetSerial('TWR-0142', 'Generator') })
    .click();
  await phone.setOffline(true);
  await pressButton(phone, 'Mark faulty');
  await captureScreen(phone, 'assets-detail-technician-pending');
});

test('asset deleted while open', async ({ organisation, openPhone }) => {
  const { api } = organisation.admin;
  const { id: siteId } = await organisation.addSite();
  const id = randomUUID();
  await api.sendMutation('asset.create', {
    id,
    siteId,
    category: 'active',
    type: 'Rectifier',
  });
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'Assets');
  await phone.page.getByRole('button', { name: 'Rectifier' }).click();
  await api.sendMutation('asset.delete', { id });
  await expect(getExactText(phone, 'Mark faulty')).toBeHidden();
  await captureScreen(phone, 'assets-detail-deleted');
});

test('assets, new organisation', async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'Assets');
  await expect(getExactText(phone, 'No assets yet')).toBeVisible();
  await captureScreen(phone, 'assets-list-empty');
});
