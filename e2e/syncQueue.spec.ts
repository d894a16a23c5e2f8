import { getExactText, getField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openMenuEntry, queueRefusedSite } from './support/home';
import { openSite } from './support/sites';
import { takePhoto } from './support/tickets';

test('a refused site is edited and sent from the sync queue', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin);
  await queueRefusedSite(phone, organisation);
  await expect(
    getExactText(phone, 'Another site already has the code TWR-0142'),
  ).toBeVisible();

  await pressButton(phone, 'Edit');
  await phone.page.getByLabel('Site code', { exact: true }).fill('TWR-0143');
  await pressButton(phone, 'Save site');

  await expect(getExactText(phone, 'Everything is sent')).toBeVisible();
  const sites = await organisation.admin.api.listRecords('site');
  expect(sites.map(site => `${site.code} ${site.name}`).sort()).toEqual([
    'TWR-0142 Ikeja North',
    'TWR-0143 Mill Road',
  ]);
});

test('a refused site is read and discarded from the sync queue', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin);
  await queueRefusedSite(phone, organisation);
  await phone.page.getByRole('button', { name: /^Add site/ }).click();
  await expect(getExactText(phone, 'Mill Road')).toBeVisible();

  await pressButton(phone, 'Discard');
  await phone.page.getByText('Discard this change?').waitFor();
  await pressButton(phone, 'Discard');

  await expect(getExactText(phone, 'Everything is sent')).toBeVisible();
  expect(await organisation.admin.api.listRecords('site')).toMatchObject([
    { name: 'Ikeja North' },
  ]);
});

test('a form interrupted by a restart reopens from Drafts', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await page.getByRole('button', { name: /^Add a site/ }).click();
  await page.getByLabel('Site code', { exact: true }).fill('TWR-0150');
  await phone.restart();

  await openMenuEntry(page, 'Drafts');
  await page.getByRole('button', { name: /^New site/ }).click();

  await expect(page.getByLabel('Site code', { exact: true })).toHaveValue(
    'TWR-0150',
  );
});

test('an update of a refused ticket keeps its text and photo readable', async ({
  organisation,
  openPhone,
}) => {
  const site = await organisation.addSite();
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openSite(page, site.code, 'Tickets');
  await phone.setOffline(true);
  await pressButton(phone, 'Raise ticket');
  await getField(phone, 'Title').fill('Generator failed to start');
  await page.getByRole('radio', { name: 'Major' }).click();
  await pressButton(phone, 'Raise ticket');
  await pressButton(phone, 'Add update');
  await page
    .getByLabel('Update', { exact: true })
    .fill('Starter battery at 9.8 V');
  await takePhoto(phone);
  await pressButton(phone, 'Save update');
  await page.getByRole('heading', { name: 'Timeline' }).waitFor();
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');
  await organisation.admin.api.sendMutation('site.delete', { id: site.id });
  await phone.setOffline(false);
  await pressButton(phone, /could not be sent$/);

  await page.getByRole('button', { name: /^Update ticket/ }).click();

  await expect(getExactText(phone, 'Starter battery at 9.8 V')).toBeVisible();
  await page.getByRole('button', { name: /^Photo 1/ }).click();
  await expect(
    page.getByRole('img', { name: 'Photo 1' }).first(),
  ).toBeVisible();
});
