import { act, screen } from '@testing-library/react-native';
import {
  buildAlarm,
  buildSite,
  buildTicket,
  NOW_ISO,
  TECHNICIAN,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { selectOpenAlarmCounts } from '../../redux/alarms/selectors';

const ikeja = buildSite({ code: 'TWR-0142', technicianId: TECHNICIAN.id });
const yaba = buildSite({ code: 'TWR-0087', name: 'Yaba Market' });
const site = [ikeja, yaba];
const alarm = buildAlarm({ siteId: ikeja.id });

beforeEach(() => jest.useFakeTimers());

describe('alarm list', () => {
  const alarms = [
    buildAlarm({ siteId: yaba.id, message: 'Alarm D' }),
    buildAlarm({
      siteId: ikeja.id,
      message: 'Alarm C',
      raisedAt: '2026-03-02T08:00:00Z',
    }),
    buildAlarm({ siteId: ikeja.id, message: 'Alarm B' }),
    buildAlarm({
      siteId: ikeja.id,
      message: 'Alarm A',
      severity: 'critical',
      raisedAt: '2026-03-01T08:00:00Z',
    }),
    buildAlarm({ siteId: yaba.id, message: 'Alarm E', clearedAt: NOW_ISO }),
  ];
  const renderList = params =>
    renderApp({
      records: { site, alarm: alarms },
      route: { name: 'AlarmList', params },
    });

  test('groups open alarms by site, by severity and then newest first', async () => {
    await renderList({});

    const elements = await screen.findAllByText(/^(Alarm [A-E]|TWR-.*)$/);

    expect(elements.map(({ props }) => props.children)).toEqual([
      'TWR-0142 · Ikeja North',
      'Alarm A',
      'Alarm B',
      'Alarm C',
      'TWR-0087 · Yaba Market',
      'Alarm D',
    ]);
  });

  test('lists as many alarms of a severity as Home counts', async () => {
    const { app } = await renderList({ severity: 'major' });

    expect(await screen.findAllByText(/^Alarm [A-E]$/)).toHaveLength(3);
    expect(selectOpenAlarmCounts(app.getState()).major).toBe(3);
  });
});

describe('alarm detail', () => {
  const route = { name: 'AlarmDetail', params: { alarmId: alarm.id } };
  const records = { site, alarm: [alarm] };

  test('shows an offline acknowledgement as waiting to sync', async () => {
    const { app, user } = await renderApp({ route, records });
    await act(() => app.setOnline(false));

    await user.press(screen.getByRole('button', { name: 'Acknowledge' }));

    expect(await screen.findByText('Amina Okafor')).toBeVisible();
    expect(screen.getByText('1 change waiting to sync')).toBeVisible();
  });

  test('lets a supervisor clear the alarm', async () => {
    const { user } = await renderApp({ route, records });

    await user.press(
      await screen.findByRole('button', { name: 'Clear alarm' }),
    );
    await user.press(await screen.findByRole('button', { name: 'Clear' }));

    expect(await screen.findByText('Cleared')).toBeVisible();
  });

  test('does not offer a technician to clear the alarm', async () => {
    await renderApp({ route, records, user: TECHNICIAN });

    await screen.findByRole('button', { name: 'Acknowledge' });
    expect(screen.queryByRole('button', { name: 'Clear alarm' })).toBeNull();
  });

  test('offers the open ticket of the same site and code instead of a new one', async () => {
    const ticket = [buildTicket({ siteId: ikeja.id, alarmCode: alarm.code })];
    await renderApp({ route, records: { ...records, ticket } });

    expect(
      await screen.findByRole('button', { name: 'Open ticket' }),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Raise ticket' })).toBeNull();
  });
});

describe('manual alarm', () => {
  const route = { name: 'AlarmCreate', params: { siteId: ikeja.id } };

  test('requires a description and a severity', async () => {
    const { user } = await renderApp({ route, records: { site } });

    await user.press(
      await screen.findByRole('button', { name: 'Raise alarm' }),
    );

    expect(await screen.findByText('Say what is wrong')).toBeVisible();
    expect(screen.getByText('Choose a severity')).toBeVisible();
  });

  test('opens the existing alarm when its code is repeated', async () => {
    const { user } = await renderApp({
      route,
      records: { site, alarm: [alarm] },
    });
    await user.paste(
      await screen.findByLabelText('What is wrong?'),
      'No power',
    );
    await user.press(screen.getByRole('radio', { name: 'Major' }));
    await user.paste(screen.getByLabelText('Alarm code'), alarm.code);

    await user.press(screen.getByRole('button', { name: 'Raise alarm' }));

    expect(await screen.findByText('Monitoring')).toBeVisible();
  });

  test('follows the alarm that the server merged it into', async () => {
    const alarmKey = { siteId: ikeja.id, code: alarm.code, assetId: null };
    const manualAlarm = buildAlarm({ ...alarmKey, source: 'manual' });
    const { app, user } = await renderApp({
      route: { name: 'AlarmList', params: {} },
      records: { site, alarm: [manualAlarm] },
    });
    await user.press(await screen.findByText('Mains power failed'));

    app.api.remove('alarm', manualAlarm.id);
    app.api.put('alarm', alarm);
    await act(() => app.sync());

    expect(await screen.findByText('Monitoring')).toBeVisible();
  });
});

describe('alarm history', () => {
  const route = { name: 'SiteDetail', params: { siteId: ikeja.id } };

  test('opens an older alarm that only the server has', async () => {
    const { app, user } = await renderApp({ route, records: { site } });
    const clearedAlarm = buildAlarm({ siteId: ikeja.id, clearedAt: NOW_ISO });
    app.api.addRoute('GET /alarms/history', () => ({
      body: { alarms: [clearedAlarm], hasMore: false },
    }));

    await user.press(screen.getByRole('button', { name: 'Show older alarms' }));
    await user.press(await screen.findByText('Mains power failed'));

    expect(await screen.findByText('Cleared at')).toBeVisible();
  });

  test('asks for a connection while offline', async () => {
    const { app, user } = await renderApp({ route, records: { site } });
    await act(() => app.setOnline(false));

    await user.press(screen.getByRole('button', { name: 'Show older alarms' }));

    expect(
      await screen.findByText('Connect to see older alarms'),
    ).toBeVisible();
  });
});
