import { randomUUID } from 'node:crypto';
import { getExactText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openMenuEntry } from './support/home';
import { openSite } from './support/sites';

const RECTIFIER = {
  category: 'active',
  type: 'Rectifier',
  make: 'Eltek',
  serial: 'RX-20417',
} as const;

test('an asset added and moved offline is found by serial and keeps its history', async ({
  organisation,
  openPhone,
}) => {
  await organisation.addSite();
  const destination = await organisation.addSite({
    code: 'TWR-0087',
    name: 'Yaba Market',
  });
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openSite(page, 'TWR-0142', 'Assets');
  await phone.setOffline(true);

  await pressButton(phone, 'Add asset');
  await pressButton(phone, 'Rectifier');
  await page.getByLabel('Make', { exact: true }).fill('Eltek');
  await page.getByLabel('Serial', { exact: true }).fill('RX-20417');
  await pressButton(phone, 'Save asset');
  await expect(getExactText(phone, '1 change waiting to sync')).toBeVisible();
  await pressButton(phone, 'Back');
  await openMenuEntry(page, 'Assets');
  await page
    .getByRole('searchbox', { name: 'Search by serial' })
    .fill('rx20417');
  await page.getByRole('button', { name: 'RX-20417' }).click();
  await pressButton(phone, 'More actions');
  await pressButton(phone, 'Move to another site');
  await page.getByRole('radio', { name: 'TWR-0087' }).click();
  await pressButton(phone, 'Move asset');
  await expect(getExactText(phone, '2 changes waiting to sync')).toBeVisible();
  await phone.setOffline(false);

  await expect(
    getExactText(phone, 'Moved from TWR-0142 to TWR-0087'),
  ).toBeVisible();
  await expect(getExactText(phone, 'Added at TWR-0142')).toBeVisible();
  expect(await organisation.admin.api.listRecords('asset')).toMatchObject([
    { ...RECTIFIER, siteId: destination.id },
  ]);
});

test("a technician's fault report reaches the supervisor's history", async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite({ technicianId: technician.id });
  await organisation.admin.api.sendMutation('asset.create', {
    ...RECTIFIER,
    id: randomUUID(),
    siteId: site.id,
  });
  const technicianPhone = await openPhone(technician);
  const supervisorPhone = await openPhone(organisation.admin);
  for (const { page } of [technicianPhone, supervisorPhone]) {
    await openMenuEntry(page, 'Assets');
    await page.getByRole('button', { name: 'RX-20417' }).click();
  }

  await pressButton(technicianPhone, 'Mark faulty');

  await expect(getExactText(supervisorPhone, 'Marked faulty')).toBeVisible();
  await expect(getExactText(supervisorPhone, /^Musa Bello · /)).toBeVisible();
});
