import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openMenuEntry } from './support/home';
import { arrangeTask, buildYesNoItems, openTasksTab } from './support/tasks';
import { addTicket, openTicketList, TICKET_TITLE } from './support/tickets';

test('a ticket and a task reassigned in the planner reach the other technician', async ({
  organisation,
  openPhone,
}) => {
  const { technician, site } = await arrangeTask(organisation, {
    items: buildYesNoItems(1),
  });
  await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  const colleaguePhone = await openPhone(
    await organisation.addTechnician('Tunde Okafor'),
  );
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openMenuEntry(page, 'Workload');
  await page
    .getByRole('button', { name: 'Musa Bello 1 ticket · 1 task' })
    .click();

  for (const title of [TICKET_TITLE, 'Generator service']) {
    await pressButton(phone, `Reassign ${title}`);
    await page.getByRole('radio', { name: 'Tunde Okafor' }).click();
  }
  await pressButton(phone, 'Back to workload');

  await expect(
    page.getByRole('button', { name: 'Tunde Okafor 1 ticket · 1 task' }),
  ).toBeVisible();
  await openTicketList(colleaguePhone);
  await expect(
    colleaguePhone.page.getByRole('tab', { name: 'Mine 1' }),
  ).toBeVisible();
  await openTasksTab(colleaguePhone.page);
  await expect(
    colleaguePhone.page.getByRole('tab', { name: /^(Today|Overdue) 1/ }),
  ).toBeVisible();
});
