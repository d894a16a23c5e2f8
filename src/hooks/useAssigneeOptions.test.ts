import {
  buildRegion,
  buildSite,
  buildTicket,
  buildUser,
  TECHNICIAN,
} from '../../test/factories';
import { renderHookInApp } from '../../test/renderHookInApp';
import { startTestApp } from '../../test/startTestApp';
import { buildTask } from '../../test/taskFactories';
import { useAssigneeOptions } from './useAssigneeOptions';

async function listOptions(
  siteId: string,
  records: NonNullable<Parameters<typeof startTestApp>[0]>['records'],
) {
  const app = await startTestApp({ records });
  return renderHookInApp(app, () => useAssigneeOptions(siteId)).result.current;
}

test("the site's technician comes first, then its region's, then the others", async () => {
  const otherRegion = buildRegion();
  const siteTechnician = buildUser({ name: 'Zainab Sule' });
  const outsider = buildUser({ name: 'Abel Obi', regionIds: [otherRegion.id] });
  const site = buildSite({ technicianId: siteTechnician.id });

  const options = await listOptions(site.id, {
    site: [site],
    region: [otherRegion],
    user: [siteTechnician, outsider],
  });

  expect(options.map(({ label }) => label)).toEqual([
    'Zainab Sule',
    TECHNICIAN.name,
    'Abel Obi',
  ]);
});

test("each option shows the person's unfinished work of the next 7 days", async () => {
  const colleague = buildUser();
  const site = buildSite({ technicianId: TECHNICIAN.id });
  const task = { siteId: site.id, templateId: 'template' };

  const options = await listOptions(site.id, {
    site: [site],
    user: [colleague],
    ticket: [
      buildTicket({ siteId: site.id, assigneeId: TECHNICIAN.id }),
      buildTicket({
        siteId: site.id,
        assigneeId: TECHNICIAN.id,
        status: 'resolved',
      }),
    ],
    scheduledTask: [
      buildTask({ ...task, dueOn: '2026-04-01' }),
      ...Array.from({ length: 6 }, () =>
        buildTask({ ...task, assigneeId: colleague.id }),
      ),
    ],
  });

  expect(options.map(({ subtitle }) => subtitle)).toEqual([
    "Site's technician · 1 ticket · 0 tasks",
    '0 tickets · 6 tasks · Overloaded',
  ]);
});

test('a technician with a pending invitation is labelled', async () => {
  const invitee = buildUser({ isInvitationPending: true });
  const site = buildSite();

  const options = await listOptions(site.id, { site: [site], user: [invitee] });

  expect(options.at(-1)?.subtitle).toBe(
    '0 tickets · 0 tasks · Not signed in yet',
  );
});

test('a deactivated technician is not offered', async () => {
  const formerTechnician = buildUser({ active: false });
  const site = buildSite({ technicianId: formerTechnician.id });

  const options = await listOptions(site.id, {
    site: [site],
    user: [formerTechnician],
  });

  expect(options.map(({ value }) => value)).toEqual([TECHNICIAN.id]);
});
