import { buildNotification, SUPERVISOR } from '../../test/factories';
import { startSyncScenario } from '../../test/syncScenario';

const REFUSAL = { statusCode: 422, message: 'This site was deleted' };
const SERVER_ERROR = { statusCode: 500, message: 'Internal error' };

function listBatchSizes(app) {
  return app.api.requests
    .filter(request => request.path === '/sync')
    .map(request => request.body.mutations.length);
}

function buildComments(app, count) {
  return Array.from({ length: count }, (_, index) => ({
    type: 'ticket.comment',
    payload: { id: app.ticket.id, text: `Comment ${index}` },
  }));
}

function buildRename(app, name) {
  return { type: 'site.update', payload: { id: app.site.id, name } };
}

test('a mutation leaves the outbox after it is applied and pulled', async () => {
  const app = await startSyncScenario();

  const ticketId = await app.createTicket();

  expect(app.getRecord('ticket', ticketId).number).toBe(1001);
  expect(app.listStoredKeys('entries')).toEqual([]);
});

test('an offline mutation shows at once and is sent on reconnect', async () => {
  const app = await startSyncScenario();
  await app.setOnline(false);
  const ticketId = await app.createTicket();
  expect(app.getRecord('ticket', ticketId).title).toBe('Gate broken');
  expect(app.getStatus().pendingCount).toBe(1);

  await app.setOnline(true);

  expect(app.listAppliedTypes()).toEqual(['ticket.create']);
  expect(app.getStatus().pendingCount).toBe(0);
});

test('a lost response and its replay leave one record', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/sync', 'responseLost');
  await app.comment();

  await app.clock.advance(2_000);

  expect(listBatchSizes(app)).toEqual([1, 1]);
  expect(app.api.listRecords('ticketUpdate')).toHaveLength(1);
  expect(app.getQueueItems()).toEqual([]);
});

test.each([503, 408, 429, 400, 404, 'dropped', 'captivePortal'])(
  'a request-level %s fails no item and is retried with no user action',
  async failure => {
    const app = await startSyncScenario();
    app.api.failRequests('/sync', failure);
    await app.comment();
    expect(app.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });

    await app.clock.advance(2_000);

    expect(app.listAppliedTypes()).toEqual(['ticket.comment']);
  },
);

test('a request that never answers times out and is retried', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/sync', 'hanging');
  await app.getWorkspace().outbox.submit(buildComments(app, 1));

  await app.clock.advance(32_000);

  expect(app.listAppliedTypes()).toEqual(['ticket.comment']);
});

test('a JSON 200 without results acknowledges nothing', async () => {
  const app = await startSyncScenario();
  app.api.addRoute('POST /sync', () => ({ body: { portal: 'login' } }));

  await app.comment();

  expect(app.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test('the retry delay doubles after each failure', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/sync', 503, 3);
  await app.comment();

  await app.clock.advance(1_500 + 3_000 + 5_999);
  expect(app.listAppliedTypes()).toEqual([]);
  await app.clock.advance(1);

  expect(app.listAppliedTypes()).toEqual(['ticket.comment']);
});

test('returning to the foreground retries without waiting for the backoff', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/sync', 503);
  await app.comment();
  app.runtime.setForeground(false);

  app.runtime.setForeground(true);
  await app.waitUntilIdle();

  expect(app.listAppliedTypes()).toEqual(['ticket.comment']);
});

test('a batch holds at most 100 mutations', async () => {
  const app = await startSyncScenario();

  await app.submit(buildComments(app, 250));

  expect(listBatchSizes(app)).toEqual([100, 100, 50]);
});

test('a 413 halves the batch', async () => {
  const app = await startSyncScenario();
  app.api.maxBatchSize = 2;

  await app.submit(buildComments(app, 8));

  expect(listBatchSizes(app)).toEqual([8, 4, 2, 2, 2, 2]);
});

test('a mutation that is too large on its own fails with the reason', async () => {
  const app = await startSyncScenario();
  app.api.maxBatchSize = 0;

  await app.comment();

  expect(app.getQueueItems()).toMatchObject([
    { state: 'failed', reason: 'The request is too large' },
  ]);
});

test('a refused mutation is listed with its reason and loses its effect', async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.create', REFUSAL);

  const ticketId = await app.createTicket();

  expect(app.getRecord('ticket', ticketId)).toBeUndefined();
  expect(app.getQueueItems()).toMatchObject([
    {
      title: 'Raise ticket: Gate broken',
      subtitle: 'TWR-0142 · Ikeja North',
      state: 'failed',
      reason: 'This site was deleted',
    },
  ]);
});

test('a dependent refused in the same batch waits with its failed create', async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.create', REFUSAL);
  app.api.refuseMutations('ticket.comment', { statusCode: 404, message: 'No' });
  await app.setOnline(false);
  await app.comment([], await app.createTicket());

  await app.setOnline(true);

  expect(app.getQueueItems().map(item => item.state)).toEqual([
    'failed',
    'blocked',
  ]);
});

test('retrying a failed create also sends its dependents', async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.create', REFUSAL);
  await app.comment([], await app.createTicket());
  app.api.refuseMutations('ticket.create', null);

  await app.getWorkspace().outbox.retry(app.getQueueItems()[0].id);
  await app.waitUntilIdle();

  expect(app.listAppliedTypes()).toEqual(['ticket.create', 'ticket.comment']);
});

test('a failed mutation that is not a create holds up nothing', async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.update', REFUSAL);
  await app.submit({
    type: 'ticket.update',
    payload: { id: app.ticket.id, title: 'Renamed' },
  });

  await app.comment();

  expect(app.listAppliedTypes()).toEqual(['ticket.comment']);
});

test("an item's 5xx holds its dependents while the others proceed", async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.create', SERVER_ERROR);
  await app.setOnline(false);
  await app.comment([], await app.createTicket());
  await app.submit(buildRename(app, 'Ikeja South'));

  await app.setOnline(true);

  expect(app.listAppliedTypes()).toEqual(['site.update']);
  expect(app.getStatus()).toMatchObject({ pendingCount: 2, failedCount: 0 });
});

test("an item's 5xx is retried with backoff", async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.comment', SERVER_ERROR);
  await app.comment();
  app.api.refuseMutations('ticket.comment', null);

  await app.clock.advance(2_000);

  expect(app.listAppliedTypes()).toEqual(['ticket.comment']);
});

test('many items that keep failing with 5xx do not starve a later one', async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.create', SERVER_ERROR);
  await app.setOnline(false);
  for (let index = 0; index < 7; index++) {
    await app.createTicket();
  }
  await app.submit(buildRename(app, 'Ikeja South'));

  await app.setOnline(true);
  await app.clock.advance(180_000);

  expect(app.listAppliedTypes()).toEqual(['site.update']);
});

test('an acknowledged mutation keeps its effect until a pull succeeds', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/changes', 503, 5);

  await app.submit(buildRename(app, 'Ikeja South'));

  expect(app.getRecord('site', app.site.id).name).toBe('Ikeja South');
  expect(app.listStoredKeys('entries')).toHaveLength(1);
  expect(app.getStatus().pendingCount).toBe(0);
});

test('reading a notification is not counted as pending work', async () => {
  const notification = buildNotification({ userId: SUPERVISOR.id });
  const app = await startSyncScenario({
    records: { notification: [notification] },
  });
  await app.setOnline(false);

  await app.submit({
    type: 'notification.read',
    payload: { id: notification.id },
  });

  expect(app.getRecord('notification', notification.id).readAt).toBe(
    '2026-03-02T10:00:00.000Z',
  );
  expect(app.getStatus().pendingCount).toBe(0);
});
