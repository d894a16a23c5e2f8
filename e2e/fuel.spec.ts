import { runServerCommand } from '../dev/server/server';
import { HOUR_MS } from '../src/utils/durations';
import { getText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  buildLevelStep,
  enterFill,
  openFillForm,
  postFill,
} from './support/fuel';
import { getTile, openMenuEntry } from './support/home';
import type { Organisation } from './support/organisation';
import { openSite } from './support/sites';

const MATCHING_FILL = { litres: 300, levelBeforePct: 20, levelAfterPct: 50 };
const MISMATCHED_FILL = { litres: 300, levelBeforePct: 20, levelAfterPct: 30 };

async function addStaffedSite(organisation: Organisation) {
  const technician = await organisation.addTechnician('Musa Bello');
  const site = await organisation.addSite({
    technicianId: technician.id,
    tankCapacityL: 1000,
  });
  return { technician, site };
}

test('acceptance check 6: 300 L with levels 20% to 30% in a 1,000 L tank is flagged and enters the validation queue', async ({
  organisation,
  openPhone,
}) => {
  const { technician, site } = await addStaffedSite(organisation);
  const phone = await openPhone(technician);
  const { page } = phone;
  await openFillForm(page, site.code);
  await enterFill(phone, MISMATCHED_FILL);

  await pressButton(phone, 'Save fuel fill');
  await pressButton(phone, 'Save for review');

  await expect(
    page.getByText('Flagged. A supervisor will review it.'),
  ).toBeVisible();
  const supervisor = await openPhone(organisation.admin);
  await getTile(supervisor.page, 'To validate', 1).click();
  await expect(
    supervisor.page.getByRole('button', { name: 'Fuel fill, 300 L' }),
  ).toContainText('The levels, 20% → 30%, do not match 300 L.');
});

test('a fill recorded offline arrives with its receipt and is approved', async ({
  organisation,
  openPhone,
}) => {
  const { technician, site } = await addStaffedSite(organisation);
  const phone = await openPhone(technician);
  const { page } = phone;
  await openFillForm(page, site.code);
  await phone.setOffline(true);
  await enterFill(phone, MATCHING_FILL);
  await pressButton(phone, 'Save fuel fill');
  await expect(getText(phone, '1 change waiting to sync')).toBeVisible();

  await phone.setOffline(false);

  await expect(page.getByText('Approved automatically')).toBeVisible();
  const [fill] = await organisation.admin.api.listRecords('fuelFill');
  expect(fill).toMatchObject({ ...MATCHING_FILL, validation: 'approved' });
  expect(await organisation.admin.api.listRecords('photo')).toMatchObject([
    { id: fill!.receiptPhotoId, ownerId: fill!.id },
  ]);
});

test('a rejection reaches the author with its reason', async ({
  organisation,
  openPhone,
}) => {
  const { technician, site } = await addStaffedSite(organisation);
  await postFill(technician, site.id, MISMATCHED_FILL);
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await getTile(page, 'To validate', 1).click();
  await page.getByRole('button', { name: 'Fuel fill, 300 L' }).click();

  await pressButton(phone, 'Reject');
  await page.getByLabel('Reason').fill('The waybill says 100 L');
  await pressButton(phone, 'Reject fuel fill');

  await expect(page.getByText('Nothing to validate')).toBeVisible();
  const author = await openPhone(technician);
  await openMenuEntry(author.page, 'Notifications');
  await author.page
    .getByRole('button', { name: 'Fuel fill rejected at TWR-0142' })
    .last()
    .click();
  await expect(author.page.getByText('Rejected by Ada Okafor')).toBeVisible();
  await expect(getText(author, 'The waybill says 100 L')).toBeVisible();
});

test('a short delivery shows the sensor trace and the arithmetic', async ({
  server,
  organisation,
  openPhone,
}) => {
  const { technician, site } = await addStaffedSite(organisation);
  const timeMs = Date.now() - 5 * HOUR_MS;
  const integration = await organisation.getIntegration();
  await postFill(technician, site.id, MATCHING_FILL, timeMs);
  await integration.postReadings(
    buildLevelStep({
      siteCode: site.code,
      timeMs,
      levelBeforePct: 20,
      levelAfterPct: 40,
    }),
  );
  await runServerCommand(server.settings, ['run-job', 'analyse-fuel']);
  const phone = await openPhone(organisation.admin);
  const { page } = phone;

  await getTile(page, 'To validate', 1).click();
  await page.getByRole('button', { name: 'Fuel fill, 300 L' }).click();

  await expect(
    getText(phone, 'The tank sensor rose by 200 L: 100 L less than recorded.'),
  ).toBeVisible();
  await expect(
    page.getByRole('img', {
      name: 'The sensor went from 200 L to 400 L. As recorded, the tank went from 200 L to 500 L.',
    }),
  ).toBeVisible();
  await expect(
    page.getByText('Sensor rise 200 L, expected 275 L or more'),
  ).toBeVisible();
});

test('a manual reading sets the tank level of a site without a sensor', async ({
  organisation,
  openPhone,
}) => {
  const { technician, site } = await addStaffedSite(organisation);
  const phone = await openPhone(technician);
  const { page } = phone;
  await openSite(page, site.code, 'Fuel & Power');
  await pressButton(phone, 'Add reading');
  await page.getByLabel('Fuel level').fill('42,5');

  await pressButton(phone, 'Save reading');

  await expect(page.getByText('Approved automatically')).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(page.getByText('425 L of 1,000 L')).toBeVisible();
});
