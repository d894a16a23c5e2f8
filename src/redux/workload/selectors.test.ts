import {
  buildSite,
  buildTicket,
  buildUser,
  TECHNICIAN,
} from '../../../test/factories';
import { startTestApp } from '../../../test/startTestApp';
import { selectWorkload } from './selectors';

test("a change to one technician's work keeps the identity of another's workload", async () => {
  const site = buildSite();
  const colleague = buildUser();
  const ticket = buildTicket({ siteId: site.id, assigneeId: TECHNICIAN.id });
  const app = await startTestApp({
    records: { site: [site], user: [colleague], ticket: [ticket] },
  });
  const workload = selectWorkload(app.getState(), TECHNICIAN.id);

  app.api.put(
    'ticket',
    buildTicket({ siteId: site.id, assigneeId: colleague.id }),
  );
  await app.sync();

  expect(selectWorkload(app.getState(), colleague.id).ticketCount).toBe(1);
  expect(selectWorkload(app.getState(), TECHNICIAN.id)).toBe(workload);
});
