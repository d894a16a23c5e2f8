import { buildAlarm, buildSite, buildTicket } from '../../../test/factories';
import { startTestApp } from '../../../test/startTestApp';
import { sortSites } from '../../redux/sites/order';
import { selectSiteSummaries } from '../../redux/sites/selectors';
import { EMPTY_SITE_FILTERS, matchesSiteFilters } from './filters';

async function buildSummaries() {
  const healthySite = buildSite({ code: 'A', regionId: 'other-region' });
  const criticalSite = buildSite({ code: 'B' });
  const ticketSite = buildSite({ code: 'C' });
  const app = await startTestApp({
    records: {
      site: [ticketSite, criticalSite, healthySite],
      alarm: [buildAlarm({ siteId: criticalSite.id, severity: 'critical' })],
      ticket: [buildTicket({ siteId: ticketSite.id })],
    },
  });
  return selectSiteSummaries(app.getState());
}

test.each([
  ['health', ['B', 'A', 'C']],
  ['tickets', ['C', 'A', 'B']],
  ['code', ['A', 'B', 'C']],
] as const)('sorts by %s and then by code', async (order, expectedCodes) => {
  const sorted = sortSites(await buildSummaries(), order);

  expect(sorted.map(({ site }) => site.code)).toEqual(expectedCodes);
});

test.each([
  [{ healthBand: 'good' }, ['A', 'C']],
  [{ hasCriticalAlarm: true }, ['B']],
  [{ regionId: 'other-region' }, ['A']],
  [{ healthBand: 'good', hasCriticalAlarm: true }, []],
] as const)('filters by %j', async (filters, expectedCodes) => {
  const summaries = await buildSummaries();

  const matches = summaries.filter(summary =>
    matchesSiteFilters(summary, { ...EMPTY_SITE_FILTERS, ...filters }),
  );

  expect(matches.map(({ site }) => site.code)).toEqual(expectedCodes);
});
