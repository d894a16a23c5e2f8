import { expect, test } from './support/fixtures';
import { openSite } from './support/sites';

const DAY_MS = 86_400_000;

test('a posted alarm appears without a refresh and is acknowledged', async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician('Musa Bello');
  const site = await organisation.addSite({ technicianId: technician.id });
  const integration = await organisation.getIntegration();
  const { page } = await openPhone(technician);
  await openSite(page, site.code);
  await expect(
    page.getByText('Alarms from monitoring appear here'),
  ).toBeVisible();

  await integration.postAlarms([
    {
      siteCode: site.code,
      code: 'MAINS_FAIL',
      severity: 'major',
      message: 'Mains power failed',
    },
  ]);
  await page
    .getByRole('button', { name: 'Acknowledge Mains power failed' })
    .click();

  await expect(page.getByText('Acknowledged by Musa B.')).toBeVisible();
  await expect
    .poll(() => organisation.admin.api.listRecords('alarm'))
    .toMatchObject([{ acknowledgedBy: technician.id }]);
});

test('a manual alarm offers a ticket that is prefilled from it', async ({
  organisation,
  openPhone,
}) => {
  const site = await organisation.addSite();
  const { page } = await openPhone(organisation.admin);
  await openSite(page, site.code);
  await page.getByRole('button', { name: 'Raise alarm' }).click();
  await page.getByLabel('What is wrong?').fill('Fence has been cut');
  await page.getByRole('radio', { name: 'Major' }).click();
  await page.getByRole('button', { name: 'Raise alarm' }).click();

  await page.getByRole('button', { name: 'Raise ticket' }).click();
  await page.getByRole('button', { name: 'Raise ticket' }).click();

  await expect
    .poll(() => organisation.admin.api.listRecords('ticket'))
    .toMatchObject([
      {
        title: 'Fence has been cut',
        severity: 'major',
        alarmCode: 'Fence has been cut',
      },
    ]);
});

test('older cleared alarms load page by page', async ({
  organisation,
  openPhone,
}) => {
  const site = await organisation.addSite();
  const integration = await organisation.getIntegration();
  await integration.postAlarms(
    Array.from({ length: 60 }, (_, index) => ({
      siteCode: site.code,
      code: `FAULT_${index}`,
      severity: 'minor',
      raisedAt: new Date(Date.now() - (index + 11) * DAY_MS).toISOString(),
      clearedAt: new Date(Date.now() - (index + 10) * DAY_MS).toISOString(),
    })),
  );
  const { page } = await openPhone(organisation.admin);
  await openSite(page, site.code);

  await expect(async () => {
    const button = page.getByRole('button', { name: 'Show older alarms' });
    if (await button.isVisible()) {
      await button.click({ timeout: 1000 });
    }
    await expect(page.getByText('No older alarms')).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });

  await expect(page.getByText(/^FAULT_\d+$/)).toHaveCount(60);
});
