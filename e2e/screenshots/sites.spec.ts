import { expect, test } from '../support/fixtures';
import { openMenuEntry } from '../support/home';
import { getSiteCard, openSite, openSiteList } from '../support/sites';
import { captureScreen, SEED_LOGINS } from './support/capture';

test('site screens, supervisor', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openSiteList(page);
  await getSiteCard(page, 'TWR-0087').waitFor();
  await captureScreen(phone, 'sites-list-supervisor');
  await page.getByRole('searchbox').fill('no such site');
  await captureScreen(phone, 'sites-list-no-matches');

  await openSite(page, 'TWR-0142');
  await captureScreen(phone, 'sites-detail-supervisor');
  await page.getByRole('button', { name: 'Edit site' }).click();
  await captureScreen(phone, 'sites-editor');
  await page
    .getByRole('button', { name: 'Delete site' })
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'sites-editor-fuel');
  await page.getByRole('button', { name: 'Delete site' }).click();
  await captureScreen(phone, 'sites-delete-refused');
});

test('site screens, technician offline', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.technician);
  const { page } = phone;
  await openSiteList(page);
  await getSiteCard(page, 'TWR-0142').waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'sites-list-technician-offline');
  await openSite(page, 'TWR-0142', 'Fuel & Power');
  await captureScreen(phone, 'sites-detail-technician');
});

test('site screens, empty organisation', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openSiteList(page);
  await expect(page.getByText('No sites yet — add one')).toBeVisible();
  await captureScreen(phone, 'sites-list-empty');
  await phone.setDevice({ locationStatus: 'denied' });
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByRole('button', { name: 'Save site' }).click();
  await captureScreen(phone, 'sites-editor-errors');
});

test('site screens, long name', async ({ organisation, openPhone }) => {
  const site = await organisation.addSite({
    name: 'Ikeja Industrial Estate North Gate Rooftop '.repeat(3).slice(0, 120),
  });
  const phone = await openPhone(organisation.admin);
  await openSite(phone.page, site.code);
  await captureScreen(phone, 'sites-detail-long-name');
});

test('site screens, technician who loses a site', async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite({ technicianId: technician.id });
  const phone = await openPhone(technician);
  const { page } = phone;
  await page.getByRole('button', { name: 'Major alarms: 0' }).waitFor();
  await openMenuEntry(page, 'Alarms');
  await captureScreen(phone, 'alarms-list-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await openSite(page, site.code);
  await organisation.admin.api.sendMutation('site.update', {
    id: site.id,
    technicianId: null,
  });
  await page.getByText('This site is no longer available').waitFor();
  await captureScreen(phone, 'sites-detail-removed');
  await page.getByRole('button', { name: 'Go back' }).click();
  await captureScreen(phone, 'sites-list-technician-empty');
});

test('alarm screens', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await page.getByRole('button', { name: /^Major alarms: [1-9]/ }).click();
  await page.getByRole('button', { name: 'Severity: Major' }).click();
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(phone, 'alarms-list');
  await page
    .getByRole('button', { name: /Critical · / })
    .first()
    .click();
  await captureScreen(phone, 'alarms-detail');

  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Raise alarm' }).click();
  await page.getByRole('button', { name: 'Site', exact: true }).click();
  await page.getByRole('radio', { name: 'TWR-0087' }).click();
  await page.getByLabel('What is wrong?').fill('Fence has been cut');
  await page.getByRole('radio', { name: 'Major' }).click();
  await captureScreen(phone, 'alarms-create');
  await page.getByRole('button', { name: 'Raise alarm' }).click();
  await page.getByRole('button', { name: 'Raise ticket' }).waitFor();
  await captureScreen(phone, 'alarms-detail-manual-offline');
});
