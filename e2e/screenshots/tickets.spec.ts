import { getExactText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  addTicket,
  openTicket,
  openTicketList,
  startTicket,
  takePhoto,
} from '../support/tickets';
import { captureScreen, SEED_LOGINS } from './support/capture';

test('ticket screens, supervisor', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openTicketList(phone);
  const assignButton = page.getByRole('button', { name: /^Assign / }).first();
  await expect(assignButton).toBeVisible();
  await captureScreen(phone, 'tickets-list-supervisor');
  await assignButton.click();
  await captureScreen(phone, 'tickets-assign');
  await pressButton(phone, 'Close');

  await page.getByRole('tab', { name: /^Closed/ }).click();
  await captureScreen(phone, 'tickets-list-closed');
  await page
    .getByRole('button', { name: /^#\d+ .*Closed/ })
    .first()
    .click();
  await captureScreen(phone, 'tickets-detail-closed');
  await page.getByRole('button', { name: /^Site: / }).click();
  await page.getByRole('tab', { name: /^Tickets/ }).click();
  await captureScreen(phone, 'tickets-site-tab');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');

  await page.getByRole('tab', { name: /^Open/ }).click();
  await page
    .getByRole('button', { name: /^#\d+ / })
    .first()
    .click();
  await captureScreen(phone, 'tickets-detail-overdue');
  await pressButton(phone, 'More actions');
  await captureScreen(phone, 'tickets-menu');
  await pressButton(phone, 'Edit ticket');
  await captureScreen(phone, 'tickets-edit');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Search tickets');
  await page.getByRole('searchbox').fill('lightning');
  await captureScreen(phone, 'tickets-list-no-matches');
});

test('ticket screens, technician', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.technician);
  await openTicket(phone);
  await phone.setDevice({ isOffline: true, locationStatus: 'denied' });
  await captureScreen(phone, 'tickets-detail-assigned');
  await pressButton(phone, 'Start work');
  await captureScreen(phone, 'tickets-detail-location-denied');

  await phone.setDevice({ locationStatus: 'located' });
  await pressButton(phone, 'Start work');
  await pressButton(phone, 'Resolve');
  await phone.page
    .getByLabel('Work done', { exact: true })
    .fill('Starter battery at 9.8 V. Replaced it.');
  await pressButton(phone, 'Mark as resolved');
  await captureScreen(phone, 'tickets-resolve-photo-prompt');
  await pressButton(phone, 'Add a photo');
  await takePhoto(phone);
  await takePhoto(phone, 2);
  await captureScreen(phone, 'tickets-resolve');
  await pressButton(phone, 'Mark as resolved');
  await expect(getExactText(phone, 'Marked as resolved')).toBeVisible();
  await captureScreen(phone, 'tickets-detail-offline');

  await pressButton(phone, 'Photo 2, waiting to upload');
  await pressButton(phone, 'Previous photo');
  await expect(
    phone.page.getByRole('img', { name: 'Photo 1' }).first(),
  ).toBeInViewport();
  await captureScreen(phone, 'tickets-photo-viewer');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');
  await captureScreen(phone, 'tickets-list-technician-offline');
});

test('ticket screens, new organisation', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin);
  await openTicketList(phone);
  await expect(getExactText(phone, 'No open tickets')).toBeVisible();
  await captureScreen(phone, 'tickets-list-empty');
  await pressButton(phone, 'Raise ticket');
  await pressButton(phone, 'Raise ticket');
  await captureScreen(phone, 'tickets-create-errors');
  await phone.page.getByLabel('Title', { exact: true }).fill('Gate is broken');
  await pressButton(phone, 'Close');
  await captureScreen(phone, 'tickets-create-leave');
  await phone.page.getByRole('button', { name: /^Keep as draft/ }).click();
  await expect(phone.page.getByLabel('Title', { exact: true })).toBeHidden();
  await pressButton(phone, 'Raise ticket');
  await captureScreen(phone, 'tickets-create-draft');
});

test('ticket screens, refused close', async ({ organisation, openPhone }) => {
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite();
  const ticketId = await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  await startTicket(technician, ticketId);
  const phone = await openPhone(organisation.admin);
  await openTicket(phone);
  await pressButton(phone, 'Close ticket');
  await captureScreen(phone, 'tickets-close-refused');
});

test('ticket screens, cleared alarm', async ({ organisation, openPhone }) => {
  const site = await organisation.addSite();
  const integration = await organisation.getIntegration();
  const alarm = {
    siteCode: site.code,
    code: 'MAINS_FAIL',
    severity: 'critical',
    message:
      'Mains failure on all three phases; the battery bank is discharging and the generator has not taken over the load',
  } as const;
  await integration.postAlarms([alarm]);
  await integration.postAlarms([
    { ...alarm, clearedAt: new Date().toISOString() },
  ]);
  const phone = await openPhone(organisation.admin);
  await openTicketList(phone);
  await expect(getExactText(phone, 'Alarm cleared')).toBeVisible();
  await captureScreen(phone, 'tickets-list-alarm-cleared');
  await openTicket(phone, 'Mains failure');
  await captureScreen(phone, 'tickets-detail-alarm-cleared');
  await pressButton(phone, 'More actions');
  await pressButton(phone, 'Cancel ticket');
  await captureScreen(phone, 'tickets-cancel');
});
