import { getExactText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getTile } from './support/home';
import { addTicket, openTicketList, TICKET_TITLE } from './support/tickets';

test('acceptance check 3: an assignment notifies the technician and sets the status', async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician('Musa Bello');
  const site = await organisation.addSite();
  await addTicket(organisation.admin, { siteId: site.id });
  const technicianPhone = await openPhone(technician);
  await expect(
    getExactText(technicianPhone, 'No sites assigned'),
  ).toBeVisible();
  const supervisorPhone = await openPhone(organisation.admin);
  await openTicketList(supervisorPhone);

  await pressButton(supervisorPhone, `Assign ${TICKET_TITLE}`);
  await supervisorPhone.page.getByRole('radio', { name: /Musa Bello/ }).click();

  await technicianPhone.page.getByRole('alert').getByText(TICKET_TITLE).click();
  await expect(
    technicianPhone.page.getByRole('heading', { name: /^Ticket #\d+$/ }),
  ).toBeVisible();
  await expect(getExactText(technicianPhone, 'Assigned')).toBeVisible();
  await expect(
    supervisorPhone.page.getByRole('button', {
      name: '#1 · TWR-0142 Assigned',
    }),
  ).toBeVisible();
  expect(await organisation.admin.api.listRecords('ticket')).toMatchObject([
    { status: 'assigned', assigneeId: technician.id },
  ]);
});

test('"Mark all read" clears the unread count on the user’s other phone', async ({
  organisation,
  openPhone,
}) => {
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite();
  await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  const phone = await openPhone(technician);
  const otherPhone = await openPhone(technician);
  await expect(getTile(otherPhone.page, 'Assigned tickets', 2)).toBeVisible();
  await pressButton(phone, 'Notifications, 2 unread');

  await pressButton(phone, 'Mark all read');

  await expect(
    otherPhone.page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});
