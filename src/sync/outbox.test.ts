import { startSyncScenario } from '../../test/syncScenario';
import { selectDrafts } from '../redux/drafts/selectors';
import { selectRecords } from '../redux/replica/selectors';
import { createId } from '../utils/ids';

const REFUSAL = { statusCode: 422, message: 'The title is too long' };

function buildDraft(title = 'Gate broken') {
  return {
    id: createId(),
    replacesMutationId: null,
    content: {
      formKey: 'ticket-create',
      title: 'New ticket',
      route: { name: 'TicketCreate' },
      recordId: createId(),
      values: { title },
    },
  };
}

function submitDraft(app, draft, title = draft.content.values.title) {
  const payload = {
    id: draft.content.recordId,
    siteId: app.site.id,
    title,
    severity: 'minor',
  };
  return app
    .getWorkspace()
    .outbox.submit({ type: 'ticket.create', payload }, draft);
}

async function startWithFailedDraft() {
  const app = await startSyncScenario();
  const draft = buildDraft();
  app.api.refuseMutations('ticket.create', REFUSAL);
  const [mutationId] = await submitDraft(app, draft);
  await app.waitUntilIdle();
  app.api.refuseMutations('ticket.create', null);
  return { app, mutationId, ticketId: draft.content.recordId };
}

test('2,000 queued actions survive a restart and arrive in order', async () => {
  const app = await startSyncScenario();
  const texts = Array.from({ length: 2_000 }, (_, index) => `Step ${index}`);
  await app.setOnline(false);
  for (let start = 0; start < texts.length; start += 100) {
    await app.submit(
      texts.slice(start, start + 100).map(text => ({
        type: 'ticket.comment',
        payload: { id: app.ticket.id, text },
      })),
    );
  }

  await app.restart();
  expect(app.getStatus().pendingCount).toBe(2_000);
  expect(selectRecords(app.getState(), 'ticketUpdate')).toHaveLength(2_000);
  await app.setOnline(true);

  expect(app.api.mutations.map(({ payload }) => payload.text)).toEqual(texts);
  expect(app.listStoredKeys('entries')).toEqual([]);
});

test('the sending order does not follow a clock that was set back', async () => {
  const app = await startSyncScenario();
  await app.setOnline(false);
  const ticketId = await app.createTicket();
  app.clock.skewMs = -3_600_000;
  await app.comment([], ticketId);

  await app.restart();
  await app.setOnline(true);

  expect(app.listAppliedTypes()).toEqual(['ticket.create', 'ticket.comment']);
});

test('a mutation carries the last measured clock offset, also after a restart', async () => {
  const app = await startSyncScenario();
  app.clock.skewMs = 7_200_000;
  await app.sync();
  await app.setOnline(false);
  await app.restart();

  await app.comment();
  await app.setOnline(true);

  expect(app.api.mutations[0]).toMatchObject({
    occurredAt: '2026-03-02T12:00:00.000Z',
    clockOffsetMs: -7_200_000,
  });
});

test('a failing store rejects the submit, and nothing is shown or sent', async () => {
  const app = await startSyncScenario();
  app.services.storage.isFull = true;

  await expect(app.createTicket()).rejects.toMatchObject({
    userMessage:
      "Couldn't save on this phone. Free up some storage and try again.",
  });

  await app.sync();
  expect(selectRecords(app.getState(), 'ticket')).toHaveLength(1);
  expect(app.listAppliedTypes()).toEqual([]);
});

test('a submit of more than 500 mutations is refused', async () => {
  const app = await startSyncScenario();
  const input = { type: 'ticket.comment', payload: { id: app.ticket.id } };

  await expect(app.submit(new Array(501).fill(input))).rejects.toMatchObject({
    userMessage: 'Save at most 500 items at a time.',
  });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a kill after %i writes leaves either the draft or its mutation',
  async writeCount => {
    const app = await startSyncScenario();
    const draft = buildDraft();
    await app.getWorkspace().drafts.save(draft);
    app.services.storage.remainingWriteCount = writeCount;

    await submitDraft(app, draft).catch(() => undefined);
    await app.waitUntilIdle();
    await app.restart();

    const draftCount = selectDrafts(app.getState()).length;
    expect(draftCount + app.api.mutations.length).toBe(1);
    expect(app.getQueueItems()).toEqual([]);
  },
);

test('a failed mutation stays failed after a restart', async () => {
  const { app } = await startWithFailedDraft();

  await app.restart();

  expect(app.getQueueItems()).toMatchObject([
    { state: 'failed', reason: 'The title is too long', canEdit: true },
  ]);
  expect(app.listAppliedTypes()).toEqual([]);
});

test('discarding a failed mutation also removes the draft that edits it', async () => {
  const { app, mutationId } = await startWithFailedDraft();
  await app.getWorkspace().drafts.editFailedEntry(mutationId);

  await app.getWorkspace().outbox.discard(mutationId);

  expect(app.listStoredKeys('entries')).toEqual([]);
  expect(app.listStoredKeys('drafts')).toEqual([]);
});

test('a pending mutation cannot be discarded', async () => {
  const app = await startSyncScenario();
  await app.setOnline(false);
  const mutationId = await app.comment();

  await app.getWorkspace().outbox.discard(mutationId);

  expect(app.getStatus().pendingCount).toBe(1);
});

test('a correction takes the place of the failed create, before its dependents', async () => {
  const { app, mutationId, ticketId } = await startWithFailedDraft();
  await app.comment([], ticketId);
  await app.getWorkspace().drafts.editFailedEntry(mutationId);
  await app.clock.advance(600_000);

  await submitDraft(app, selectDrafts(app.getState())[0], 'Gate');
  await app.waitUntilIdle();

  expect(app.api.mutations).toMatchObject([
    {
      id: mutationId,
      occurredAt: '2026-03-02T10:00:00.000Z',
      payload: { id: ticketId, title: 'Gate' },
    },
    { type: 'ticket.comment' },
  ]);
});
