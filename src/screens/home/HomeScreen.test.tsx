import { act, screen } from '@testing-library/react-native';
import {
  buildSite,
  buildTicket,
  buildUser,
  NOW_ISO,
  ORGANISATION,
  SUPERVISOR,
  TECHNICIAN,
  TEST_PASSWORD,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { buildTaskScenario } from '../../../test/taskFactories';

const site = buildSite({ code: 'TWR-0142', technicianId: TECHNICIAN.id });
const ticket = buildTicket({
  siteId: site.id,
  severity: 'critical',
  assigneeId: TECHNICIAN.id,
});

beforeEach(() => jest.useFakeTimers());

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function renderTechnicianHome() {
  const rendered = await renderApp({
    user: TECHNICIAN,
    records: { site: [site], ticket: [ticket] },
  });
  await screen.findByText(/TWR-0142 · Ikeja North · 0 m away/);
  return rendered;
}

test('shows an empty organisation the set-up list with its progress', async () => {
  await renderApp();

  expect(await findButton(/Add a site/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
});

test('offers "Connect monitoring" only to an administrator', async () => {
  await renderApp({ user: buildUser({ role: 'supervisor' }) });

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.queryByText('Connect monitoring')).toBeNull();
});

describe('the remaining set-up steps', () => {
  test('include "Connect monitoring" although a site has data', async () => {
    await renderApp({ records: { site: [{ ...site, lastDataAt: NOW_ISO }] } });

    expect(await findButton(/Connect monitoring/)).toBeOnTheScreen();
  });

  test('lose "Connect monitoring" once there is an API key', async () => {
    const { app } = await renderApp({ records: { site: [site] } });

    app.api.put('organisation', { ...ORGANISATION, hasApiKey: true });
    await act(() => app.sync());

    expect(await findButton(/Make a checklist/)).toBeOnTheScreen();
    expect(screen.queryByText('Connect monitoring')).toBeNull();
  });

  test('can be hidden', async () => {
    const { user } = await renderApp({ records: { site: [site] } });

    await user.press(await findButton('Hide'));

    expect(screen.queryByText('Finish setting up')).toBeNull();
  });
});

test('tells a technician without sites that none is assigned', async () => {
  await renderApp({ user: TECHNICIAN });

  expect(await screen.findByText('No sites assigned')).toBeOnTheScreen();
});

test('recovers from a failed first download with "Try again"', async () => {
  const { app, user } = await renderApp({
    user: null,
    records: { site: [site] },
  });
  app.api.failRequests('/changes', 503);
  await act(async () => {
    await app.runtime.signIn(SUPERVISOR.email, TEST_PASSWORD);
    await app.waitUntilIdle();
  });
  await screen.findByText('Your sites could not be loaded');

  await user.press(await findButton('Try again'));

  expect(await screen.findByText('Open alarms')).toBeOnTheScreen();
});

test('shows the age of the counts in place of "Live" while offline', async () => {
  const { app } = await renderApp({ records: { site: [site] } });

  await act(() => app.setOnline(false));

  expect(await screen.findByText('Updated just now')).toBeOnTheScreen();
});

describe('Up next', () => {
  test('starts the ticket and opens it', async () => {
    const { app, user } = await renderTechnicianHome();

    await user.press(await findButton('Start work'));

    expect(
      await screen.findByRole('heading', { name: 'Timeline' }),
    ).toBeOnTheScreen();
    await act(() => app.sync());
    expect(app.api.getRecord('ticket', ticket.id)?.status).toBe('in_progress');
  });

  test('starts the task and opens its checklist', async () => {
    const { user } = await renderApp({
      user: TECHNICIAN,
      records: buildTaskScenario().records,
    });

    await user.press(await findButton('Start work'));

    expect(
      await screen.findByText(/Oil level is within the marks/),
    ).toBeOnTheScreen();
  });

  test('blocks the start and offers the settings if location is denied', async () => {
    const { app, user } = await renderTechnicianHome();
    app.services.location.result = { status: 'denied' };

    await user.press(await findButton('Start work'));

    expect(await findButton('Open settings')).toBeOnTheScreen();
    expect(app.getState().outbox.entries).toEqual([]);
  });

  test('opens directions to the site', async () => {
    const { app, user } = await renderTechnicianHome();

    await user.press(await findButton('Directions'));

    expect(app.services.systemActions.calls).toMatchObject([
      {
        action: 'openDirections',
        argument: { label: 'TWR-0142 · Ikeja North' },
      },
    ]);
  });
});
