import {
  STEP_MS,
  computeFutureStates,
  computeHistory,
  getInitialState,
  type LoggedFill,
} from './model';
import { buildReadings } from './readings';
import { DAY_MS } from './time';

const SEEDED_AT = Date.parse('2027-01-11T09:00:00Z');

function buildSite(overrides = {}) {
  return {
    code: 'TWR-0001',
    tankCapacityL: 1_000,
    burnRateLph: 2.5,
    dailyRunHours: 12,
    levelPct: 35,
    hasLevelSensor: true,
    tankEvents: [],
    sampleIntervalMs: STEP_MS,
    ...overrides,
  };
}

function simulateFuture(
  site: ReturnType<typeof buildSite>,
  dayCount: number,
  loggedFills: LoggedFill[] = [],
) {
  return computeFutureStates(
    site,
    SEEDED_AT,
    SEEDED_AT + dayCount * DAY_MS,
    loggedFills,
  );
}

test('the history ends at the given tank level', () => {
  const { states } = computeHistory(buildSite(), SEEDED_AT);

  expect(states.at(-1)?.volumeL).toBe(350);
});

test('a theft is the only fuel that deliveries and run hours do not explain', () => {
  const site = buildSite({
    tankEvents: [{ daysAgo: 5, hour: 2, litres: -80 }],
  });

  const { states, deliveries } = computeHistory(site, SEEDED_AT);

  const [first, last] = [states[0], states[states.length - 1]];
  const deliveredL = deliveries.reduce((sum, { litres }) => sum + litres, 0);
  const burntL = (last.runHours - first.runHours) * 2.5;
  expect(first.volumeL + deliveredL - burntL - last.volumeL).toBeCloseTo(80);
});

test('the tank stays between 6% and 85% for a year after seeding', () => {
  const states = simulateFuture(buildSite(), 365);

  expect(states.filter(({ volumeL }) => volumeL < 60 || volumeL > 850)).toEqual(
    [],
  );
});

test('the future does not depend on when the simulator runs', () => {
  const firstDay = simulateFuture(buildSite(), 1);

  expect(simulateFuture(buildSite(), 3).slice(0, 96)).toEqual(firstDay);
});

test.each([
  [300, 650],
  [900, 1_000],
])(
  'a logged fill of %i L brings a 350 L level to %i L',
  (litres, expectedL) => {
    const site = buildSite({ dailyRunHours: 0 });

    const states = simulateFuture(site, 1, [
      { time: SEEDED_AT + STEP_MS, litres },
    ]);

    expect(states.at(-1)?.volumeL).toBe(expectedL);
  },
);

test('a site with an outage that has no end reports nothing after seeding', () => {
  const site = buildSite({ outage: { startHoursAgo: 7 } });

  expect(buildReadings(site, SEEDED_AT, simulateFuture(site, 1))).toEqual([]);
});

test('a site without a level sensor reports no fuel level', () => {
  const site = buildSite({ hasLevelSensor: false });

  const [reading] = buildReadings(site, SEEDED_AT, [
    getInitialState(site, SEEDED_AT),
  ]);

  expect(Object.keys(reading)).toEqual([
    'siteCode',
    'at',
    'gridKwh',
    'batteryV',
    'dgRunHours',
  ]);
});
