import { getExactText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openMenuEntry, queueRefusedSite } from '../support/home';
import { captureScreen, SEED_LOGINS } from './support/capture';

test('Home, More and notifications, supervisor', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await expect(getExactText(phone, 'Live')).toBeVisible();
  await captureScreen(phone, 'home-supervisor');
  await pressButton(phone, 'Create');
  await captureScreen(phone, 'home-create-sheet');
  await pressButton(phone, 'Close');
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(phone, 'home-more-supervisor');
  await openMenuEntry(page, 'Notifications');
  await page.getByRole('button', { name: 'Mark all read' }).waitFor();
  await captureScreen(phone, 'home-notifications');
});

test('Home, More and the sync queue, technician', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.technician);
  const { page } = phone;
  await page.getByText(/^UP NEXT/).waitFor();
  await captureScreen(phone, 'home-technician');
  await phone.setOffline(true);
  await pressButton(phone, 'Start work');
  await pressButton(phone, 'Back');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(phone, 'home-technician-offline');
  await page
    .getByRole('button', { name: /^View all/ })
    .or(page.getByText('No site is at risk'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-technician-counts');
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(phone, 'home-more-technician');
  await openMenuEntry(page, 'Sync queue');
  await page.getByRole('heading', { name: 'Waiting to sync' }).waitFor();
  await captureScreen(phone, 'home-sync-queue-offline');
});

test('an empty organisation and a refused change', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await page.getByText('Get set up').waitFor();
  await captureScreen(phone, 'home-setup');
  await queueRefusedSite(phone, organisation);
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(phone, 'home-sync-queue-failed');
  await page.getByRole('button', { name: /^Add site/ }).click();
  await page.getByText('What you entered').waitFor();
  await captureScreen(phone, 'home-sync-item');
  await pressButton(phone, 'Edit');
  await page.getByLabel('Site code', { exact: true }).waitFor();
  await phone.restart();
  await page.getByText('Finish setting up').waitFor();
  await captureScreen(phone, 'home-setup-remaining');
  const integration = await organisation.getIntegration();
  await integration.postAlarms([
    {
      siteCode: 'TWR-0142',
      code: 'DG_FAIL',
      severity: 'critical',
      message: 'Generator failed to start',
    },
  ]);
  await page.getByRole('alert').waitFor();
  await captureScreen(phone, 'home-notification-banner');
  await pressButton(phone, 'Dismiss');
  await openMenuEntry(page, 'Drafts');
  await page.getByRole('button', { name: /^New site/ }).waitFor();
  await captureScreen(phone, 'home-drafts');
});

test('a technician without work', async ({ organisation, openPhone }) => {
  const phone = await openPhone(await organisation.addTechnician());
  await phone.page.getByText('No sites assigned').waitFor();
  await captureScreen(phone, 'home-no-sites');
  for (const [label, name, emptyTitle] of [
    ['Notifications', 'home-notifications-empty', 'No notifications yet'],
    ['Drafts', 'home-drafts-empty', 'No drafts'],
    ['Sync queue', 'home-sync-queue-empty', 'Everything is sent'],
  ] as const) {
    await openMenuEntry(phone.page, label);
    await phone.page.getByText(emptyTitle).waitFor();
    await captureScreen(phone, name);
    await pressButton(phone, 'Back');
  }
});

test('the first download, slow and then failed', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  let failDownload = () => {};
  const failure = new Promise<void>(resolve => {
    failDownload = resolve;
  });
  await page.route('**/changes*', route =>
    failure.then(() => route.fulfill({ status: 503 })),
  );
  await phone.signIn(organisation.admin);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(phone, 'home-loading');
  failDownload();
  await page.getByText('Your sites could not be loaded').waitFor();
  await captureScreen(phone, 'home-download-failed');
});

test('storage that cannot be read', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.addInitScript(() => {
    const throwReadError = () => {
      throw new Error('disk I/O error');
    };
    IDBObjectStore.prototype.get = throwReadError;
  });
  await phone.restart();
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'home-storage-failed');
});

test('a render error', async ({ organisation, openPhone }) => {
  const phone = await openPhone();
  // Home throws on a user without a name.
  await phone.page.route('**/changes*', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      `"${organisation.admin.name}"`,
      'null',
    );
    await route.fulfill({ response, body });
  });
  await phone.signIn(organisation.admin);
  await phone.page.getByRole('button', { name: 'Back to Home' }).waitFor();
  await captureScreen(phone, 'home-recovery');
  await phone.setOffline(true);
  await pressButton(phone, 'Download data again');
  await phone.page.getByText("Can't reach the server").waitFor();
  await captureScreen(phone, 'home-recovery-offline');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});
