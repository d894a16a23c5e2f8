import { buildAsset, buildSite } from '../../test/factories';
import { startSyncScenario } from '../../test/syncScenario';
import { selectRecords } from '../redux/replica/selectors';
import { selectNow } from '../redux/syncStatus/selectors';

function listSiteCodes(app) {
  return selectRecords(app.getState(), 'site')
    .map(site => site.code)
    .sort();
}

test('the replica is read from storage after an offline restart', async () => {
  const asset = buildAsset({ siteId: 'site' });
  const app = await startSyncScenario({ records: { asset: [asset] } });
  await app.setOnline(false);

  await app.restart();

  expect(listSiteCodes(app)).toEqual(['TWR-0142']);
  expect(app.getRecord('asset', asset.id)).toEqual(asset);
});

test('a page of 2,500 records is stored and read in chunks', async () => {
  const app = await startSyncScenario();
  app.api.pageSize = 5_000;
  for (let index = 0; index < 2_500; index++) {
    app.api.put('site', buildSite());
  }
  await app.sync();
  await app.setOnline(false);

  await app.restart();

  expect(listSiteCodes(app)).toHaveLength(2_501);
});

test.each([0, 1, 2, 3, 4, 5])(
  'a paged pull that is killed after %i writes converges after a restart',
  async writeCount => {
    const app = await startSyncScenario();
    app.api.pageSize = 2;
    ['A', 'B', 'C'].forEach(code => app.api.put('site', buildSite({ code })));
    app.api.remove('site', app.site.id);
    app.services.storage.remainingWriteCount = writeCount;
    await app.sync();

    await app.restart();

    expect(listSiteCodes(app)).toEqual(['A', 'B', 'C']);
  },
);

test.each([0, 1, 2, 3, 4, 5, Infinity])(
  'a reset that is killed after %d writes keeps no stale record',
  async writeCount => {
    const app = await startSyncScenario();
    app.api.put('site', buildSite({ code: 'A' }));
    app.api.remove('site', app.site.id);
    app.api.rotateEpoch();
    app.services.storage.remainingWriteCount = writeCount;
    await app.sync();

    await app.restart();

    expect(listSiteCodes(app)).toEqual(['A']);
  },
);

test('a reset leaves the outbox untouched', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/sync', 503, 10);
  const ticketId = await app.createTicket();

  app.api.rotateEpoch();
  await app.sync();

  expect(app.getRecord('ticket', ticketId).title).toBe('Gate broken');
  expect(app.getStatus().pendingCount).toBe(1);
});

test('a reset uploads the photos of unfinished work again', async () => {
  const app = await startSyncScenario();
  const photoId = await app.addPhoto(app.ticket.id, true);
  await app.sync();
  app.api.remove('photo', photoId);

  app.api.rotateEpoch();
  await app.sync();

  expect(app.api.getRecord('photo', photoId)).toBeDefined();
});

test('a captive portal leaves the replica intact and shows as offline', async () => {
  const app = await startSyncScenario();
  app.api.failRequests('/changes', 'captivePortal');

  await app.sync();

  expect(listSiteCodes(app)).toEqual(['TWR-0142']);
  expect(app.getStatus().isOnline).toBe(false);
});

test('a page that cannot be stored is reported, then downloaded again', async () => {
  const app = await startSyncScenario();
  app.services.storage.isFull = true;
  app.api.put('site', buildSite({ code: 'A' }));
  await app.sync();
  expect(app.getStatus().pullError).toContain('Free up some storage');
  app.services.storage.isFull = false;

  await app.clock.advance(10_000);

  expect(listSiteCodes(app)).toEqual(['A', 'TWR-0142']);
});

test('changes are polled once a minute, in the foreground only', async () => {
  const app = await startSyncScenario();
  app.api.addRoute('GET /changes', () => ({
    body: { changes: [], cursor: '1:0', serverTime: '2026-03-02T10:00:00Z' },
  }));
  app.api.sockets.forEach(socket => socket.close());
  app.api.requests.length = 0;
  await app.clock.advance(60_000);
  expect(app.api.requests).toHaveLength(1);

  app.runtime.setForeground(false);
  await app.clock.advance(600_000);

  expect(app.api.requests).toHaveLength(1);
});

test('the minute clock shows server time on a phone whose clock is wrong', async () => {
  const app = await startSyncScenario();
  app.clock.skewMs = -18_000_000;

  await app.clock.advance(60_000);

  expect(new Date(selectNow(app.getState())).toISOString()).toBe(
    '2026-03-02T10:01:00.000Z',
  );
});
