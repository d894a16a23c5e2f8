import { randomUUID } from 'node:crypto';
import type { Page, WebSocketRoute } from '@playwright/test';
import { DEFAULT_POSITION } from '../dev/preview/config';
import { runServerCommand } from '../dev/server/server';
import { addDaysToDate, getDateInZone } from '../src/rules/calendar';
import { HOUR_MS } from '../src/utils/durations';
import { getExactText } from './support/controls';
import { expect, test } from './support/fixtures';
import { getTile } from './support/home';
import type { Account, Organisation } from './support/organisation';
import type { Phone } from './support/phone';
import type { TestServer } from './support/runEnvironment';
import { addTicket, startTicket } from './support/tickets';

const CRITICAL_ALARM = {
  siteCode: 'TWR-0142',
  code: 'DG_FAIL',
  severity: 'critical',
} as const;

test('a posted alarm appears on an open Home without a refresh', async ({
  organisation,
  openPhone,
}) => {
  await organisation.addSite();
  const integration = await organisation.getIntegration();
  const phone = await openPhone(organisation.admin);
  await expect(getExactText(phone, 'Live')).toBeVisible();

  await integration.postAlarms([CRITICAL_ALARM]);

  await expect(getTile(phone.page, 'Critical alarms', 1)).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText(
    'Critical alarm at TWR-0142',
  );
});

test('Home catches up and is live again after the server drops the connection', async ({
  organisation,
  openPhone,
}) => {
  await organisation.addSite();
  const integration = await organisation.getIntegration();
  const phone = await openPhone();
  const sockets: WebSocketRoute[] = [];
  let isAccepting = true;
  await phone.page.routeWebSocket(/\/live/, socket => {
    if (isAccepting) {
      socket.connectToServer();
      sockets.push(socket);
    } else {
      socket.close();
    }
  });
  await phone.restart();
  await phone.signIn(organisation.admin);
  await expect(getExactText(phone, 'Live')).toBeVisible();
  isAccepting = false;
  await Promise.all(sockets.map(socket => socket.close()));
  await expect(getExactText(phone, /^Updated /)).toBeVisible();
  await integration.postAlarms([CRITICAL_ALARM]);

  isAccepting = true;

  await expect(getTile(phone.page, 'Critical alarms', 1)).toBeVisible();
  await expect(getExactText(phone, 'Live')).toBeVisible();
  await integration.postAlarms([{ ...CRITICAL_ALARM, code: 'MAINS_FAIL' }]);
  await expect(getTile(phone.page, 'Critical alarms', 2)).toBeVisible();
});

test.describe('a tile opens a list of as many records as it counts', () => {
  // Tall enough for the virtualised lists to render every row.
  const viewport = { width: 390, height: 2400 };
  const ALARM_ROW = /^Fault /;
  const TICKET_ROW = /^#\d+ /;
  const TASK_ROW = /Generator service/;
  const SITE_ROW = /TWR-\d+/;

  /** Four days of hourly levels that leave about a day of fuel. */
  function buildDrainingReadings(siteCode: string) {
    return Array.from({ length: 96 }, (_, ageHours) => ({
      siteCode,
      fuelLevelPct: 10 + ageHours * 0.2,
      at: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
    }));
  }

  /** The technician has TWR-0142 and TWR-0150; only supervisors see TWR-0087. */
  async function addOperations(
    organisation: Organisation,
    server: TestServer,
  ): Promise<Account> {
    const { admin } = organisation;
    const timeZone = await organisation.setMiddayTimeZone();
    const technician = await organisation.addTechnician();
    const site = await organisation.addSite({ technicianId: technician.id });
    await organisation.addSite({
      code: 'TWR-0150',
      technicianId: technician.id,
    });
    const otherSite = await organisation.addSite({ code: 'TWR-0087' });
    const alarms = [
      ['TWR-0142', 'critical'],
      ['TWR-0142', 'critical'],
      ['TWR-0150', 'minor'],
      ['TWR-0087', 'critical'],
      ['TWR-0087', 'major'],
      ['TWR-0087', 'minor'],
      ['TWR-0087', 'minor'],
    ] as const;
    const integration = await organisation.getIntegration();
    await integration.postAlarms(
      alarms.map(([siteCode, severity], index) => ({
        siteCode,
        severity,
        code: `CODE_${index}`,
        message: `Fault ${index}`,
      })),
    );
    await integration.postReadings(
      ['TWR-0150', 'TWR-0087'].flatMap(buildDrainingReadings),
    );

    const assignment = { siteId: site.id, assigneeId: technician.id };
    await addTicket(admin, assignment);
    await admin.api.sendMutation(
      'ticket.create',
      {
        ...assignment,
        id: randomUUID(),
        title: 'Overdue repair',
        severity: 'critical',
      },
      {
        occurredAt: new Date(Date.now() - 5 * HOUR_MS).toISOString(),
      },
    );
    await startTicket(technician, await addTicket(admin, assignment));

    const templateId = randomUUID();
    await admin.api.sendMutation('checklistTemplate.create', {
      id: templateId,
      name: 'Generator service',
      items: [
        {
          id: randomUUID(),
          label: 'Oil level is correct',
          kind: 'bool',
          required: true,
        },
      ],
    });
    const today = getDateInZone(Date.now(), timeZone);
    for (const plan of [
      { ...assignment, dueOn: today },
      { ...assignment, dueOn: addDaysToDate(today, 3) },
      { siteId: otherSite.id, assigneeId: null, dueOn: today },
    ]) {
      await admin.api.sendMutation('scheduledTask.create', {
        id: randomUUID(),
        type: 'pm',
        templateId,
        repeatDays: 0,
        ...plan,
      });
    }

    await technician.api.sendMutation(
      'powerReading.create',
      { id: randomUUID(), siteId: site.id, batteryV: 99 },
      { location: DEFAULT_POSITION },
    );
    await runServerCommand(server.settings, ['run-job', 'analyse-fuel']);
    return technician;
  }

  async function returnHome(page: Page): Promise<void> {
    const backButton = page.getByRole('button', { name: 'Back', exact: true });
    const homeTab = page.getByRole('tab', { name: 'Home' });
    await backButton.or(homeTab).click();
  }

  async function expectListLengths(
    { page }: Phone,
    cases: [tileName: string, rowName: RegExp, rowCount: number][],
  ): Promise<void> {
    for (const [tileName, rowName, rowCount] of cases) {
      await test.step(tileName, async () => {
        const tile = page.getByRole('button', { name: tileName, exact: true });
        await tile.click();
        await expect(tile).toBeHidden();
        await expect(page.getByRole('button', { name: rowName })).toHaveCount(
          rowCount,
        );
        await returnHome(page);
      });
    }
  }

  test('for a supervisor', async ({ organisation, openPhone, server }) => {
    await addOperations(organisation, server);

    const phone = await openPhone(organisation.admin, { viewport });

    await expectListLengths(phone, [
      ['Critical alarms: 3', ALARM_ROW, 3],
      ['Major alarms: 1', ALARM_ROW, 1],
      ['Minor alarms: 3', ALARM_ROW, 3],
      ['Open tickets: 4', TICKET_ROW, 4],
      ['Assigned tickets: 2', TICKET_ROW, 2],
      ['In progress tickets: 1', TICKET_ROW, 1],
      ['Resolved tickets: 0', TICKET_ROW, 0],
      ['Overdue tickets: 1', TICKET_ROW, 1],
      ['Tasks today: 2', TASK_ROW, 2],
      ['Refuel soon: 2', SITE_ROW, 2],
      ['To validate: 1', SITE_ROW, 1],
      ['View all 2', SITE_ROW, 2],
    ]);
  });

  test('for a technician', async ({ organisation, openPhone, server }) => {
    const technician = await addOperations(organisation, server);

    const phone = await openPhone(technician, { viewport });

    await expectListLengths(phone, [
      ['Critical alarms: 2', ALARM_ROW, 2],
      ['Major alarms: 0', ALARM_ROW, 0],
      ['Minor alarms: 1', ALARM_ROW, 1],
      ['Assigned tickets: 2', TICKET_ROW, 2],
      ['In progress tickets: 1', TICKET_ROW, 1],
      ['Overdue tickets: 1', TICKET_ROW, 1],
      ['Tasks today: 1', TASK_ROW, 1],
      ['Late tasks: 0', TASK_ROW, 0],
      ['Refuel soon: 1', SITE_ROW, 1],
      ['View all 1', SITE_ROW, 1],
    ]);
  });
});
