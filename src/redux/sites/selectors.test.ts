import {
  buildAlarm,
  buildRegion,
  buildSite,
  NOW_ISO,
} from '../../../test/factories';
import { startTestApp } from '../../../test/startTestApp';
import { startSyncScenario } from '../../../test/syncScenario';
import {
  selectSiteSummaries,
  selectSiteSummary,
  selectSiteTodayGetter,
} from './selectors';

test('open alarms lower health, and cleared ones do not', async () => {
  const app = await startSyncScenario();
  const siteId = app.site.id;
  app.api.put('alarm', buildAlarm({ siteId, severity: 'critical' }));
  app.api.put('alarm', buildAlarm({ siteId, severity: 'minor' }));
  app.api.put('alarm', buildAlarm({ siteId, clearedAt: NOW_ISO }));

  await app.sync();

  expect(selectSiteSummary(app.getState(), siteId)).toMatchObject({
    health: { score: 72, band: 'fair' },
    alarmCounts: { critical: 1, major: 0, minor: 1 },
    openTicketCount: 1,
  });
});

test('health falls offline when 6 hours pass without data', async () => {
  const site = buildSite({ lastDataAt: '2026-03-02T04:00:30Z' });
  const app = await startTestApp({ records: { site: [site] } });
  await app.setOnline(false);
  expect(selectSiteSummary(app.getState(), site.id).health.score).toBe(100);

  await app.clock.advance(60_000);

  expect(selectSiteSummary(app.getState(), site.id).health.score).toBe(80);
});

test('a change to one site keeps the summary of a locally edited site', async () => {
  const [edited, changed] = [
    buildSite({ code: 'A' }),
    buildSite({ code: 'B' }),
  ];
  const app = await startSyncScenario({ records: { site: [edited, changed] } });
  app.api.failRequests('/sync', 503, 10);
  await app.submit({
    type: 'site.update',
    payload: { id: edited.id, name: 'Renamed' },
  });
  const before = selectSiteSummaries(app.getState());

  app.api.put('site', { ...changed, name: 'Changed' });
  await app.sync();

  const after = selectSiteSummaries(app.getState());
  expect(after.map((summary, index) => summary === before[index])).toEqual([
    true,
    false,
  ]);
});

test("the date getter gives each site its own region's date", async () => {
  const region = buildRegion({ timeZone: 'Pacific/Kiritimati' });
  const sites = [buildSite(), buildSite({ regionId: region.id })];
  const app = await startTestApp({
    records: { region: [region], site: sites },
  });

  const getSiteToday = selectSiteTodayGetter(app.getState());

  expect(sites.map(site => getSiteToday(site.id))).toEqual([
    '2026-03-02',
    '2026-03-03',
  ]);
});

test('the date getter keeps its identity over a minute tick', async () => {
  const app = await startTestApp({ records: { site: [buildSite()] } });
  const previousGetter = selectSiteTodayGetter(app.getState());

  await app.clock.advance(60_000);

  expect(selectSiteTodayGetter(app.getState())).toBe(previousGetter);
});
