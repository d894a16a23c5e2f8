import { getExactText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  addTicket,
  openTicket,
  openTicketList,
  startTicket,
  takePhoto,
  TICKET_TITLE,
} from './support/tickets';

const HOUR_MS = 3_600_000;

const ALARM = {
  siteCode: 'TWR-0142',
  code: 'DG_FAIL',
  severity: 'critical',
  message: TICKET_TITLE,
} as const;

test('acceptance check 2: a critical ticket without an assignee is open and due in 4 hours', async ({
  organisation,
  openPhone,
}) => {
  await organisation.addSite();
  const phone = await openPhone(organisation.admin);
  await openTicketList(phone);
  await pressButton(phone, 'Raise ticket');
  await pressButton(phone, 'Site');
  await phone.page.getByRole('radio', { name: /TWR-0142/ }).click();
  await phone.page.getByLabel('Title', { exact: true }).fill(TICKET_TITLE);
  await phone.page.getByRole('radio', { name: 'Critical' }).click();

  await pressButton(phone, 'Raise ticket');

  await expect(
    phone.page.getByRole('heading', { name: /^Ticket #\d+$/ }),
  ).toBeVisible();
  await expect(getExactText(phone, 'Open')).toBeVisible();
  await expect(getExactText(phone, '4 h left')).toBeVisible();
  const [ticket] = await organisation.admin.api.listRecords('ticket');
  expect(ticket).toMatchObject({ status: 'open', assigneeId: null });
  expect(Date.parse(ticket!.dueAt) - Date.parse(ticket!.createdAt)).toBe(
    4 * HOUR_MS,
  );
});

test('acceptance check 4: an offline update with a photo reaches the supervisor on reconnect', async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite();
  await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  const phone = await openPhone(technician);
  await openTicket(phone);
  await phone.setOffline(true);
  await pressButton(phone, 'Add update');
  await phone.page
    .getByLabel('Update', { exact: true })
    .fill('Starter battery at 9.8 V');
  await takePhoto(phone);
  await pressButton(phone, 'Save update');
  await expect(getExactText(phone, 'Waiting to sync')).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(
    phone.page.getByRole('button', {
      name: 'Offline · 1 change saved on this phone',
    }),
  ).toBeVisible();

  await phone.setOffline(false);

  await expect(getExactText(phone, /1 change/)).toHaveCount(0);
  const supervisorPhone = await openPhone(organisation.admin);
  await openTicket(supervisorPhone);
  await expect(
    getExactText(supervisorPhone, 'Starter battery at 9.8 V'),
  ).toBeVisible();
  await pressButton(supervisorPhone, 'Photo 1');
  await expect(
    supervisorPhone.page.getByRole('img', { name: 'Photo 1' }).first(),
  ).toBeVisible();
  await expect(
    getExactText(supervisorPhone, /6\.60180, 3\.35150/),
  ).toBeVisible();
});

test('acceptance check 5: a critical ticket without a photo cannot be closed', async ({
  organisation,
  openPhone,
}) => {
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

  await expect(
    getExactText(
      phone,
      'Add at least one photo before closing a critical ticket',
    ),
  ).toBeVisible();
  expect(await organisation.admin.api.listRecords('ticket')).toMatchObject([
    { status: 'in_progress' },
  ]);
});

test('acceptance check 10: a critical alarm posted twice gives one ticket', async ({
  organisation,
  openPhone,
}) => {
  await organisation.addSite();
  const integration = await organisation.getIntegration();

  await integration.postAlarms([ALARM]);
  await integration.postAlarms([ALARM]);

  const phone = await openPhone(organisation.admin);
  await openTicketList(phone);
  await expect(
    phone.page.getByRole('tab', { name: 'Open 1', exact: true }),
  ).toBeVisible();
  expect(await organisation.admin.api.listRecords('ticket')).toMatchObject([
    { source: 'auto', alarmCode: 'DG_FAIL' },
  ]);
});

test('an alarm becomes a ticket that is resolved offline, survives a restart and is closed', async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician();
  await organisation.addSite();
  const supervisorPhone = await openPhone(organisation.admin);
  const phone = await openPhone(technician);

  await test.step('the supervisor assigns the ticket of a new alarm', async () => {
    await (await organisation.getIntegration()).postAlarms([ALARM]);
    await openTicket(supervisorPhone);
    await pressButton(supervisorPhone, 'Assign');
    await supervisorPhone.page
      .getByRole('radio', { name: /Musa Bello/ })
      .click();
  });

  await test.step('the technician starts and resolves it offline', async () => {
    await openTicket(phone);
    await phone.setOffline(true);
    await pressButton(phone, 'Start work');
    await pressButton(phone, 'Resolve');
    await phone.page
      .getByLabel('Work done', { exact: true })
      .fill('Replaced the starter battery');
    await pressButton(phone, 'Mark as resolved');
    await pressButton(phone, 'Add a photo');
    await takePhoto(phone);
    await pressButton(phone, 'Mark as resolved');
    await expect(getExactText(phone, 'Waiting to sync')).toHaveCount(2);
  });

  await test.step('the work survives a restart and syncs on reconnect', async () => {
    await phone.restart();
    await openTicket(phone);
    await expect(
      getExactText(phone, '2 changes waiting to sync'),
    ).toBeVisible();
    await phone.setOffline(false);
    await expect(getExactText(phone, /waiting to sync/i)).toHaveCount(0);
  });

  await test.step('the supervisor closes it', async () => {
    await expect(
      getExactText(supervisorPhone, 'Replaced the starter battery'),
    ).toBeVisible();
    await expect(
      supervisorPhone.page
        .getByRole('button', { name: 'Photo 1' })
        .locator('img'),
    ).toBeAttached();
    await pressButton(supervisorPhone, 'Close ticket');
    await supervisorPhone.page
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Close ticket' })
      .click();
    await expect(getExactText(phone, 'Closed')).toBeVisible();
  });
});

test('denied location blocks Start', async ({ organisation, openPhone }) => {
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite();
  await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  const phone = await openPhone(technician);
  await phone.setDevice({ locationStatus: 'denied' });
  await openTicket(phone);

  await pressButton(phone, 'Start work');

  await expect(
    getExactText(phone, 'Location is required to record site work'),
  ).toBeVisible();
  await expect(
    phone.page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(getExactText(phone, 'Assigned')).toBeVisible();
});

test('the later of two conflicting status changes wins on both phones', async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician();
  await organisation.addTechnician('Tunde Okafor');
  const site = await organisation.addSite({ technicianId: technician.id });
  await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  const phone = await openPhone(technician);
  const supervisorPhone = await openPhone(organisation.admin);
  await openTicket(phone);
  await phone.setOffline(true);
  await pressButton(phone, 'Start work');
  await expect(getExactText(phone, 'In progress')).toBeVisible();
  await openTicket(supervisorPhone);
  await pressButton(supervisorPhone, 'Reassign');
  await supervisorPhone.page
    .getByRole('radio', { name: /Tunde Okafor/ })
    .click();
  await expect(
    getExactText(supervisorPhone, 'Tunde Okafor').first(),
  ).toBeVisible();
  await expect(getExactText(supervisorPhone, 'Waiting to sync')).toHaveCount(0);

  await phone.setOffline(false);

  for (const device of [phone, supervisorPhone]) {
    await expect(
      getExactText(device, 'Superseded by a later change'),
    ).toBeVisible();
    await expect(getExactText(device, 'Assigned')).toBeVisible();
    await expect(getExactText(device, 'Tunde Okafor')).toBeVisible();
  }
});
