import { buildPhoto } from '../../test/factories';
import { CAPTURED_PHOTO } from '../../test/fakes/fakeCamera';
import { DEVICE_POSITION } from '../../test/fakes/fakeLocation';
import { startSyncScenario } from '../../test/syncScenario';

function closeTicket(app) {
  const { id, statusUpdateId } = app.ticket;
  return app.submit({
    type: 'ticket.close',
    payload: { id, baseUpdateId: statusUpdateId },
  });
}

async function startWithRefusedPhoto() {
  const app = await startSyncScenario();
  app.api.failRequests('/photos', 422);
  const mutationId = await app.comment([await app.addPhoto()]);
  return { app, mutationId };
}

test('an offline update with two photos counts as 1, and as 0 after reconnecting', async () => {
  const app = await startSyncScenario();
  await app.setOnline(false);
  await app.comment([await app.addPhoto(), await app.addPhoto()]);
  expect(app.getStatus().pendingCount).toBe(1);

  await app.setOnline(true);

  expect(app.api.listRecords('photo')).toHaveLength(2);
  expect(app.getStatus().pendingCount).toBe(0);
  expect(app.listStoredKeys('photos')).toEqual([]);
});

test('an applied update stays pending until its photo has arrived', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/photos', 503, 10);

  await app.comment([await app.addPhoto()]);

  expect(app.listAppliedTypes()).toEqual(['ticket.comment']);
  expect(app.getQueueItems()).toMatchObject([{ state: 'uploading' }]);
});

test('a queued photo survives a restart, with its position and time', async () => {
  const app = await startSyncScenario();
  await app.setOnline(false);
  const photoId = await app.addPhoto();
  await app.comment([photoId]);

  await app.restart();
  await app.setOnline(true);

  expect(app.api.getRecord('photo', photoId)).toMatchObject({
    ownerId: app.ticket.id,
    lat: 6.6018,
    takenAt: '2026-03-02T10:00:00.000Z',
  });
});

test.each([503, 'responseLost', 'captivePortal'])(
  'an upload is retried after %s',
  async failure => {
    const app = await startSyncScenario();
    app.api.failRequests('/photos', failure, 2);
    await app.comment([await app.addPhoto()]);

    await app.clock.advance(10_000);

    expect(app.api.listRecords('photo')).toHaveLength(1);
    expect(app.getQueueItems()).toEqual([]);
  },
);

test('a photo that no mutation names is not uploaded', async () => {
  const app = await startSyncScenario();

  await app.addPhoto();
  await app.sync();

  expect(app.api.listRecords('photo')).toEqual([]);
});

test('a photo that no mutation or draft holds is deleted at the next start', async () => {
  const app = await startSyncScenario();
  await app.addPhoto();

  await app.restart();

  expect(app.services.fileStore.files.size).toBe(0);
});

test("a checklist's photo uploads before its mutation exists", async () => {
  const app = await startSyncScenario();

  await app.addPhoto(app.ticket.id, true);
  await app.waitUntilIdle();

  expect(app.api.listRecords('photo')).toHaveLength(1);
});

test('a photo waits with the failed create of its owner', async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.create', { statusCode: 422, message: 'No' });
  const ticketId = await app.createTicket();

  await app.comment([await app.addPhoto(ticketId)], ticketId);

  expect(app.api.listRecords('photo')).toEqual([]);
  expect(app.services.fileStore.files.size).toBe(1);
});

test('a refused photo blocks only the closing of its ticket', async () => {
  const { app } = await startWithRefusedPhoto();

  await app.comment();
  await closeTicket(app);
  await app.createTicket();

  expect(app.listAppliedTypes()).toEqual([
    'ticket.comment',
    'ticket.comment',
    'ticket.create',
  ]);
  expect(app.getQueueItems()).toMatchObject([
    { state: 'failed', isPhotoFailure: true },
    { state: 'blocked' },
  ]);
});

test('retrying a refused photo releases the closing of its ticket', async () => {
  const { app, mutationId } = await startWithRefusedPhoto();
  await closeTicket(app);

  await app.getWorkspace().outbox.retry(mutationId);
  await app.waitUntilIdle();

  expect(app.api.getRecord('ticket', app.ticket.id).status).toBe('closed');
});

test('discarding a refused photo empties the queue and deletes its file', async () => {
  const { app, mutationId } = await startWithRefusedPhoto();

  await app.getWorkspace().outbox.discard(mutationId);

  expect(app.getQueueItems()).toEqual([]);
  expect(app.services.fileStore.files.size).toBe(0);
});

test('a photo whose file is gone fails with the reason', async () => {
  const app = await startSyncScenario();
  const photoId = await app.addPhoto();
  app.services.fileStore.files.clear();

  await app.comment([photoId]);

  expect(app.getQueueItems()[0].reason).toBe(
    'The photo is no longer on this phone.',
  );
});

test('a photo over 15 MB is refused before it is queued', async () => {
  const app = await startSyncScenario();

  const result = app.getWorkspace().photos.add({
    source: { ...CAPTURED_PHOTO, byteCount: 16_000_000 },
    position: DEVICE_POSITION,
    ownerType: 'ticket',
    ownerId: app.ticket.id,
  });

  await expect(result).rejects.toThrow('larger than 15 MB');
});

test('a photo whose record cannot be stored leaves no file', async () => {
  const app = await startSyncScenario();
  app.services.storage.isFull = true;

  await expect(app.addPhoto()).rejects.toThrow('Write failed');

  expect(app.services.fileStore.files.size).toBe(0);
});

test("another device's photo is downloaded once, with the bearer token", async () => {
  const photo = buildPhoto({ siteId: 'site', ownerId: 'ticket' });
  const app = await startSyncScenario({ records: { photo: [photo] } });
  const { files } = app.getWorkspace();

  await Promise.all([files.getUri(photo.id), files.getUri(photo.id)]);
  await files.getUri(photo.id);

  expect(app.services.fileStore.downloads).toEqual([
    {
      url: `https://mastline.test/photos/${photo.id}`,
      headers: { Authorization: 'Bearer token-1' },
    },
  ]);
});

test('a photo that leaves the replica is deleted from the cache', async () => {
  const photo = buildPhoto({ siteId: 'site', ownerId: 'ticket' });
  const app = await startSyncScenario({ records: { photo: [photo] } });
  await app.getWorkspace().files.getUri(photo.id);

  app.api.remove('photo', photo.id);
  await app.sync();

  expect(app.services.fileStore.files.size).toBe(0);
});
