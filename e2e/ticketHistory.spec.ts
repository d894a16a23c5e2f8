import { DEFAULT_POSITION } from '../dev/preview/config';
import { queryDatabase } from '../dev/server/database';
import { runServerCommand } from '../dev/server/server';
import { getExactText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { Organisation } from './support/organisation';
import {
  addTicket,
  openTicket,
  openTicketList,
  startTicket,
  TICKET_TITLE,
} from './support/tickets';

const RESOLUTION = 'Replaced the starter battery';
const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC';

async function addResolvedTicket(organisation: Organisation) {
  const technician = await organisation.addTechnician();
  const site = await organisation.addSite();
  const id = await addTicket(organisation.admin, {
    siteId: site.id,
    assigneeId: technician.id,
  });
  const startId = await startTicket(technician, id);
  const photoId = await technician.api.uploadPhoto({
    ownerType: 'ticket',
    ownerId: id,
    ...DEFAULT_POSITION,
    file: new Blob([Buffer.from(ONE_PIXEL_PNG, 'base64')], {
      type: 'image/png',
    }),
  });
  const statusUpdateId = await technician.api.sendMutation(
    'ticket.resolve',
    { id, baseUpdateId: startId, text: RESOLUTION, photoIds: [photoId] },
    { location: DEFAULT_POSITION },
  );
  return { id, statusUpdateId };
}

test("a ticket closed over 30 days ago is readable from its site's history", async ({
  organisation,
  openPhone,
  server,
}) => {
  const { id, statusUpdateId } = await addResolvedTicket(organisation);
  await organisation.admin.api.sendMutation('ticket.close', {
    id,
    baseUpdateId: statusUpdateId,
  });
  await queryDatabase(
    server.settings.DATABASE_URL,
    "UPDATE ticket SET closed_at = now() - interval '40 days' WHERE id = $1",
    [id],
  );
  await runServerCommand(server.settings, ['run-job', 'age-out-records']);
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Sites', exact: true }).click();
  await page.getByRole('button', { name: /TWR-0142/ }).click();
  await page.getByRole('tab', { name: 'Tickets', exact: true }).click();
  await expect(getExactText(phone, TICKET_TITLE)).toHaveCount(0);

  await pressButton(phone, 'Show older tickets');
  await getExactText(phone, TICKET_TITLE).click();

  await expect(getExactText(phone, RESOLUTION)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Photo 1' }).locator('img'),
  ).toBeAttached();
});

test('a photo that is unavailable offline loads on reconnect', async ({
  organisation,
  openPhone,
}) => {
  await addResolvedTicket(organisation);
  const phone = await openPhone(organisation.admin);
  await openTicketList(phone);
  await expect(phone.page.getByRole('tab', { name: 'Open 1' })).toBeVisible();
  await phone.setOffline(true);
  await openTicket(phone);
  await pressButton(phone, 'Photo 1');
  await expect(getExactText(phone, 'Not available offline')).toBeVisible();

  await phone.setOffline(false);

  await expect(
    phone.page.getByRole('img', { name: 'Photo 1' }).first(),
  ).toBeVisible();
});
