import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import {
  addFirstSite,
  getSiteCard,
  openSite,
  openSiteList,
} from './support/sites';

test('acceptance check 1: a new site appears in search with health 100', async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);

  await addFirstSite(page, 'TWR-0142', 'Ikeja North');

  await page.getByRole('searchbox').fill('TWR-0142');
  await expect(
    getSiteCard(page, 'TWR-0142').getByRole('img', { name: 'Health 100' }),
  ).toBeVisible();
  await expect
    .poll(() => organisation.admin.api.listRecords('site'))
    .toMatchObject([{ code: 'TWR-0142', healthScore: 100 }]);
});

test('acceptance check 11: one critical and one minor alarm give health 72', async ({
  organisation,
  openPhone,
}) => {
  const { code: siteCode } = await organisation.addSite();
  const integration = await organisation.getIntegration();
  await integration.postAlarms([
    { siteCode, code: 'DG_FAIL', severity: 'critical' },
    { siteCode, code: 'DOOR_OPEN', severity: 'minor' },
  ]);
  const { page } = await openPhone(organisation.admin);

  await openSite(page, siteCode);

  await expect(page.getByText('−25 critical · −3 minor')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Health 72' })).toBeVisible();
});

test('acceptance check 12: deleting a site with an open ticket is refused', async ({
  organisation,
  openPhone,
}) => {
  const { api } = organisation.admin;
  const site = await organisation.addSite();
  await api.sendMutation('ticket.create', {
    id: randomUUID(),
    siteId: site.id,
    title: 'Fence is broken',
    severity: 'minor',
  });
  const { page } = await openPhone(organisation.admin);
  await openSite(page, site.code);
  await page.getByRole('button', { name: 'Edit site' }).click();

  await page.getByRole('button', { name: 'Delete site' }).click();

  await expect(
    page.getByText(
      'This site has 1 open ticket. Close it before deleting the site.',
    ),
  ).toBeVisible();
  expect(await api.listRecords('site')).toHaveLength(1);
});

test('a site without tickets is deleted', async ({
  organisation,
  openPhone,
}) => {
  const site = await organisation.addSite();
  const { page } = await openPhone(organisation.admin);
  await openSite(page, site.code);
  await page.getByRole('button', { name: 'Edit site' }).click();

  await page.getByRole('button', { name: 'Delete site' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No sites yet — add one')).toBeVisible();
  await expect
    .poll(() => organisation.admin.api.listRecords('site'))
    .toEqual([]);
});

test('a site added offline survives a restart and reaches the server', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openSiteList(page);
  await expect(page.getByText('No sites yet — add one')).toBeVisible();
  await phone.setOffline(true);
  await addFirstSite(page, 'TWR-0142', 'Ikeja North');

  await phone.restart();
  await openSiteList(page);
  await expect(getSiteCard(page, 'TWR-0142')).toContainText(
    '1 change waiting to sync',
  );
  await phone.setOffline(false);

  await expect
    .poll(() => organisation.admin.api.listRecords('site'))
    .toMatchObject([{ code: 'TWR-0142', name: 'Ikeja North' }]);
  await expect(getSiteCard(page, 'TWR-0142')).not.toContainText('waiting');
});

test("a code created on two phones fails on the second with the server's reason", async ({
  organisation,
  openPhone,
}) => {
  const firstPhone = await openPhone(organisation.admin);
  const secondPhone = await openPhone(await organisation.addSupervisor());
  const { page } = secondPhone;
  await openSiteList(page);
  await expect(page.getByText('No sites yet — add one')).toBeVisible();
  await secondPhone.setOffline(true);
  await addFirstSite(page, 'TWR-0142', 'Ikeja South');
  await addFirstSite(firstPhone.page, 'TWR-0142', 'Ikeja North');
  await expect
    .poll(() => organisation.admin.api.listRecords('site'))
    .toHaveLength(1);

  await secondPhone.setOffline(false);

  await page
    .getByRole('button', { name: '1 change could not be sent' })
    .click();
  await expect(
    page
      .getByText('Another site already has the code TWR-0142')
      .filter({ visible: true }),
  ).toBeVisible();
});
