import { act, screen } from '@testing-library/react-native';
import {
  buildAlarm,
  buildSite,
  SUPERVISOR,
  TECHNICIAN,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const site = buildSite({ code: 'TWR-0142', technicianId: TECHNICIAN.id });

function renderSite({ user = SUPERVISOR, tab = 'alarms', alarm = [] } = {}) {
  return renderApp({
    user,
    records: { site: [site], alarm },
    route: { name: 'SiteDetail', params: { siteId: site.id, tab } },
  });
}

beforeEach(() => jest.useFakeTimers());

test('explains the health score by its deductions', async () => {
  await renderSite({
    alarm: [
      buildAlarm({ siteId: site.id, severity: 'critical' }),
      buildAlarm({ siteId: site.id, severity: 'minor', code: 'DOOR_OPEN' }),
      buildAlarm({ siteId: site.id, severity: 'minor', code: 'HIGH_TEMP' }),
    ],
  });

  expect(await screen.findByText('−25 critical · −6 minor')).toBeVisible();
});

test("names the site's technician to a supervisor", async () => {
  await renderSite();

  expect(await screen.findByText('Technician: Musa Bello')).toBeVisible();
});

test('opens directions to the site', async () => {
  const { app, user } = await renderSite();

  await user.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(app.services.systemActions.calls).toEqual([
    {
      action: 'openDirections',
      argument: { lat: 6.6018, lng: 3.3515, label: 'TWR-0142 · Ikeja North' },
    },
  ]);
});

test('offers a supervisor to edit the site and add an asset', async () => {
  await renderSite({ tab: 'assets' });

  expect(
    await screen.findByRole('button', { name: 'Edit site' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add asset' })).toBeVisible();
});

test('offers a technician neither editing nor a new asset', async () => {
  await renderSite({ user: TECHNICIAN, tab: 'assets' });

  await screen.findByRole('button', { name: 'Directions' });
  expect(screen.queryByRole('button', { name: 'Edit site' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add asset' })).toBeNull();
});

test('reports a site that is removed while it is open', async () => {
  const { app } = await renderSite();

  app.api.remove('site', site.id);
  await act(() => app.sync());

  expect(
    await screen.findByText('This site is no longer available'),
  ).toBeVisible();
});
