import type { Page } from '@playwright/test';
import type { Credentials } from '../dev/server/apiClient';
import { expect, test } from './support/fixtures';

async function signInToConsole(
  page: Page,
  serverUrl: string,
  { email, password }: Credentials,
) {
  await page.goto(`${serverUrl}/console`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a ticket raised in the console appears on the technician’s phone', async ({
  page,
  server,
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician('Musa Bello');
  await organisation.addSite();
  const phone = await openPhone(technician);
  await phone.page.getByRole('tab', { name: /^Tickets/ }).click();
  await signInToConsole(page, server.url, organisation.admin);

  await page.getByRole('link', { name: 'Raise ticket' }).click();
  await page.getByRole('link', { name: /TWR-0142/ }).click();
  await page.getByLabel('Title').fill('Shelter door will not lock');
  await page.getByLabel('Major').check();
  await page.getByLabel('Assign to').selectOption({ label: 'Musa Bello' });
  await page.getByRole('button', { name: 'Raise ticket' }).click();

  await expect(page.getByRole('status')).toHaveText(
    'Ticket #1 raised: Shelter door will not lock',
  );
  await expect(
    phone.page
      .getByText('Shelter door will not lock', { exact: true })
      .filter({ visible: true })
      .last(),
  ).toBeVisible();
});

test('a site list is imported after correcting a column, with the file chosen once', async ({
  page,
  server,
  organisation,
}) => {
  await signInToConsole(page, server.url, organisation.admin);
  await page.getByRole('link', { name: 'Import' }).click();
  await page.getByLabel('CSV or XLSX file').setInputFiles({
    name: 'masts.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Mast;Latitude;Longitude\nTWR-0201;6,62;3,32\n'),
  });

  await page.getByLabel('Site code').selectOption('Mast');
  await page.getByRole('button', { name: 'Import 1 site' }).click();

  await expect(page.getByText('1 site saved.')).toBeVisible();
  expect(await organisation.admin.api.listRecords('site')).toMatchObject([
    { code: 'TWR-0201', lat: 6.62, lng: 3.32 },
  ]);
});
