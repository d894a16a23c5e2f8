import { createFakePushGateway } from '../../dev/fakePushGateway';
import {
  buildNotification,
  buildSite,
  NOW_ISO,
  SUPERVISOR,
  TEST_PASSWORD,
} from '../../test/factories';
import { startSyncScenario } from '../../test/syncScenario';
import { selectAppStatus } from '../redux/session/selectors';

function collectTitles(app) {
  const titles = [];
  app.runtime.pushGateway.onMessage(message => titles.push(message.title));
  return titles;
}

test('a change on the server arrives without a refresh', async () => {
  const app = await startSyncScenario();
  const site = buildSite();

  app.api.put('site', site);
  await app.waitUntilIdle();

  expect(app.getRecord('site', site.id)).toEqual(site);
});

test('a dropped connection reconnects and pulls what it missed', async () => {
  const app = await startSyncScenario();
  const site = buildSite();
  app.api.sockets[0].drop();
  app.api.put('site', site);
  expect(app.getStatus().isLive).toBe(false);

  await app.clock.advance(2_000);

  expect(app.getStatus().isLive).toBe(true);
  expect(app.getRecord('site', site.id)).toEqual(site);
});

test('a connection is replaced a minute after its last heartbeat', async () => {
  const app = await startSyncScenario();
  await app.clock.advance(25_000);
  app.api.sockets[0].deliver('heartbeat');
  await app.clock.advance(59_000);
  expect(app.api.sockets).toHaveLength(1);

  await app.clock.advance(3_000);

  expect(app.api.sockets.map(({ state }) => state)).toEqual([
    'closed',
    'ready',
  ]);
});

test('close code 4401 ends in an expired session and no reconnection', async () => {
  const app = await startSyncScenario();

  app.api.expireSessions();
  await app.clock.advance(120_000);

  expect(selectAppStatus(app.getState())).toBe('sessionExpired');
  expect(app.api.sockets).toHaveLength(1);
});

test('the connection closes in the background', async () => {
  const app = await startSyncScenario();

  app.runtime.setForeground(false);

  expect(app.api.sockets[0].state).toBe('closed');
});

test('only a new unread notification is pushed, and only once', async () => {
  const app = await startSyncScenario();
  const titles = collectTitles(app);
  const userId = SUPERVISOR.id;
  const notification = buildNotification({ userId, title: 'New' });

  app.api.put('notification', notification);
  app.api.put('notification', buildNotification({ userId, readAt: NOW_ISO }));
  await app.sync();
  app.api.put('notification', { ...notification, body: 'Edited' });
  await app.sync();

  expect(titles).toEqual(['New']);
});

test('the first download pushes no notification', async () => {
  const notification = buildNotification({ userId: SUPERVISOR.id });
  const app = await startSyncScenario({
    user: null,
    records: { notification: [notification] },
  });
  app.api.pageSize = 2;
  const titles = collectTitles(app);

  await app.runtime.signIn(SUPERVISOR.email, TEST_PASSWORD);
  await app.waitUntilIdle();

  expect(app.getRecord('notification', notification.id)).toBeDefined();
  expect(titles).toEqual([]);
});

test('an injected gateway is registered at sign-in and delivers its events', async () => {
  const pushGateway = createFakePushGateway();
  const app = await startSyncScenario({ pushGateway });
  const titles = collectTitles(app);
  const details = { userId: SUPERVISOR.id, targetId: 'id', body: 'TWR-0142' };

  pushGateway.emitAssignment(details);
  pushGateway.emitTaskReminder(details);
  pushGateway.emitCriticalAlarm(details);

  expect(titles).toEqual([
    'Ticket assigned to you',
    'Task due tomorrow',
    'Critical alarm',
  ]);
});
