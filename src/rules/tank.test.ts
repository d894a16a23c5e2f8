import { buildSite, NOW_ISO } from '../../test/factories';
import {
  buildConsumption,
  buildFill,
  buildReading,
} from '../../test/fuelFactories';
import { DAY_MS } from '../utils/durations';
import { getTankStatus, needsRefuelSoon } from './tank';

const NOW_MS = Date.parse(NOW_ISO);
const NEXT_DAY_MS = NOW_MS + DAY_MS;
const NEXT_DAY_ISO = new Date(NEXT_DAY_MS).toISOString();
const site = buildSite();

function buildRecords(overrides = {}) {
  return {
    consumption: buildConsumption(site),
    fills: [],
    readings: [],
    ...overrides,
  };
}

test('the forecast advances with the age of the level', () => {
  const tank = getTankStatus(site, buildRecords(), NOW_MS + 2 * DAY_MS);

  expect(tank).toMatchObject({ levelPct: 35, daysLeft: 8, litresToBring: 660 });
});

test('the forecast of a very old level stops at an empty tank', () => {
  const tank = getTankStatus(site, buildRecords(), NOW_MS + 40 * DAY_MS);

  expect(tank).toMatchObject({ daysLeft: 0, litresToBring: 950 });
});

test('a site without a tank has no status', () => {
  const tanklessSite = buildSite({ tankCapacityL: 0 });

  expect(getTankStatus(tanklessSite, buildRecords(), NOW_MS)).toBeNull();
});

test.each([
  [5, true],
  [5.1, false],
  [null, false],
])('needsRefuelSoon with %s days to empty is %s', (daysToEmpty, expected) => {
  const consumption = buildConsumption(site, { daysToEmpty });

  expect(
    needsRefuelSoon(
      getTankStatus(site, buildRecords({ consumption }), NOW_MS)!,
    ),
  ).toBe(expected);
});

test('a fill that is newer than the analysed level sets the level and forecast', () => {
  const fills = [buildFill(site, { at: NEXT_DAY_ISO, levelAfterPct: 65 })];

  expect(
    getTankStatus(site, buildRecords({ fills }), NEXT_DAY_MS),
  ).toMatchObject({
    litres: 650,
    source: 'recorded',
    daysLeft: 20,
    litresToBring: 300,
  });
});

test.each([
  ['a rejected fill', { at: NEXT_DAY_ISO, validation: 'rejected' as const }],
  ['an older fill', { at: '2026-01-01T10:00:00Z' }],
])('%s does not set the level', (_name, overrides) => {
  const fills = [buildFill(site, overrides)];

  expect(
    getTankStatus(site, buildRecords({ fills }), NEXT_DAY_MS)?.litres,
  ).toBe(350);
});

test('a manual reading gives a new site its first level', () => {
  const records = buildRecords({
    consumption: undefined,
    readings: [
      buildReading(site, { fuelLevelPct: 42.5, validation: 'pending' }),
    ],
  });

  expect(getTankStatus(site, records, NOW_MS)).toMatchObject({
    litres: 425,
    daysLeft: null,
  });
});
