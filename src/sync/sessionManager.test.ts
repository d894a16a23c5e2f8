import { SUPERVISOR, TECHNICIAN, TEST_PASSWORD } from '../../test/factories';
import { startTestApp } from '../../test/startTestApp';
import { startSyncScenario } from '../../test/syncScenario';
import { selectRecords } from '../redux/replica/selectors';
import { selectAppStatus, selectServerUrl } from '../redux/session/selectors';

async function signIn(app, user) {
  await app.runtime.signIn(user.email, TEST_PASSWORD);
  await app.waitUntilIdle();
}

async function startSignedOutWithQueuedWork() {
  const app = await startSyncScenario({ user: TECHNICIAN });
  await app.setOnline(false);
  await app.comment([await app.addPhoto()]);
  await app.runtime.signOut();
  await app.setOnline(true);
  return app;
}

test('a first sign-in without a network asks to connect', async () => {
  const app = await startTestApp({ user: null });
  await app.setOnline(false);

  await expect(signIn(app, SUPERVISOR)).rejects.toMatchObject({
    userMessage: 'Connect once to sign in',
  });
});

test("a wrong password is refused with the server's message", async () => {
  const app = await startTestApp({ user: null });

  await expect(
    app.runtime.signIn(SUPERVISOR.email, 'wrong'),
  ).rejects.toMatchObject({ userMessage: 'Wrong email or password' });
});

test('a stored session works offline after a restart', async () => {
  const app = await startTestApp();
  await app.setOnline(false);

  await app.restart();

  expect(selectAppStatus(app.getState())).toBe('signedIn');
});

test('a checked server address is remembered', async () => {
  const app = await startTestApp({ user: null });

  await app.runtime.setServerUrl(' Towers.Example.com/ ');
  await app.restart();

  expect(selectServerUrl(app.getState())).toBe('https://towers.example.com');
});

test('an address where no server answers is refused', async () => {
  const app = await startTestApp({ user: null });
  app.api.failRequests('/health', 'captivePortal');

  await expect(app.runtime.setServerUrl('example.com')).rejects.toMatchObject({
    userMessage: expect.stringContaining('No Mastline server answered'),
  });
});

test('an expired token pauses the queue and fails nothing', async () => {
  const app = await startSyncScenario();
  app.api.expireSessions();

  await app.comment([await app.addPhoto()]);

  expect(selectAppStatus(app.getState())).toBe('sessionExpired');
  expect(app.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test('signing in after expiry sends the queue and keeps the replica', async () => {
  const app = await startSyncScenario();
  const site = app.getRecord('site', app.site.id);
  app.api.expireSessions();
  await app.comment([await app.addPhoto()]);

  await signIn(app, SUPERVISOR);

  expect(app.getStatus().pendingCount).toBe(0);
  expect(app.api.listRecords('photo')).toHaveLength(1);
  expect(app.getRecord('site', app.site.id)).toBe(site);
});

test('a password change never shows the session as expired', async () => {
  const app = await startTestApp();
  app.api.addRoute('POST /auth/password/change', () => {
    app.api.expireSessions();
    return { body: app.api.createLogin(SUPERVISOR) };
  });
  const statuses = new Set();
  app.runtime.store.subscribe(() =>
    statuses.add(selectAppStatus(app.getState())),
  );

  await app.runtime.changePassword(TEST_PASSWORD, 'a new long password');
  await app.clock.advance(10_000);

  expect([...statuses]).toEqual(['signedIn']);
});

test('deactivation signs out and deletes the replica, but not the outbox', async () => {
  const app = await startSyncScenario({ user: TECHNICIAN });
  await app.setOnline(false);
  await app.comment();
  app.api.put('user', { ...TECHNICIAN, active: false });

  await app.setOnline(true);

  expect(app.getState().session.signOutReason).toBe('deactivated');
  expect(app.listStoredKeys('record')).toEqual([]);
  expect(app.listStoredKeys('entries')).toHaveLength(1);
});

test('sign-out revokes the token and deletes it with the replica', async () => {
  const app = await startSyncScenario();

  await app.runtime.signOut();
  await app.clock.advance(0);

  expect(app.api.requests.at(-1)).toMatchObject({
    path: '/auth/logout',
    user: SUPERVISOR,
  });
  expect([...app.services.storage.values.keys()].sort()).toEqual([
    'persist:root',
    'storageVersion',
  ]);
  expect(app.services.storage.values.get('persist:root')).not.toContain(
    'token',
  );
});

test("a second user neither sees nor sends the first user's work", async () => {
  const app = await startSignedOutWithQueuedWork();

  await signIn(app, SUPERVISOR);

  expect(app.getQueueItems()).toEqual([]);
  expect(selectRecords(app.getState(), 'ticketUpdate')).toEqual([]);
  expect(app.api.mutations).toEqual([]);
  expect(app.api.listRecords('photo')).toEqual([]);
});

test('queued work is sent when its author signs in again', async () => {
  const app = await startSignedOutWithQueuedWork();
  await signIn(app, SUPERVISOR);

  await signIn(app, TECHNICIAN);

  expect(app.api.listRecords('ticketUpdate')).toMatchObject([
    { authorId: TECHNICIAN.id },
  ]);
  expect(app.api.listRecords('photo')).toHaveLength(1);
});

test("a send that is under way at sign-out never uses the next user's token", async () => {
  const app = await startSyncScenario({ user: TECHNICIAN });
  let resolveDeviceId;
  app.services.deviceInfo.getDeviceId = () =>
    new Promise(resolve => (resolveDeviceId = resolve));
  await app.getWorkspace().outbox.submit({
    type: 'ticket.comment',
    payload: { id: app.ticket.id, text: 'On site' },
  });
  await app.runtime.signOut();
  await signIn(app, SUPERVISOR);

  resolveDeviceId('test-device');
  await app.clock.advance(60_000);

  expect(app.api.mutations).toEqual([]);
});

test("a user's work is not sent to another server", async () => {
  const app = await startSignedOutWithQueuedWork();
  await app.runtime.setServerUrl('other.mastline.test');

  await signIn(app, TECHNICIAN);

  expect(app.api.mutations).toEqual([]);
});

test('an unreadable store is an error, and a retry finds everything', async () => {
  const app = await startSyncScenario();
  await app.setOnline(false);
  await app.comment();
  app.services.storage.isUnreadable = true;
  await app.restart();
  expect(selectAppStatus(app.getState())).toBe('storageFailed');
  app.services.storage.isUnreadable = false;

  await app.runtime.start();

  expect(selectAppStatus(app.getState())).toBe('signedIn');
  expect(app.getStatus().pendingCount).toBe(1);
});

test('data written by a newer version of the app is not opened', async () => {
  const app = await startTestApp();
  app.services.storage.values.set('storageVersion', '99');

  await app.restart();

  expect(selectAppStatus(app.getState())).toBe('storageFailed');
});
