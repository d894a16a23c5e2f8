import { buildSite, NOW_ISO } from '../../test/factories';
import { buildConsumption } from '../../test/fuelFactories';
import { DAY_MS } from '../utils/durations';
import { getTankStatus, needsRefuelSoon } from './tank';

const NOW_MS = Date.parse(NOW_ISO);
const site = buildSite();

test('the forecast advances with the age of the level', () => {
  const tank = getTankStatus(site, buildConsumption(site), NOW_MS + 2 * DAY_MS);

  expect(tank).toMatchObject({ levelPct: 35, daysLeft: 8, litresToBring: 660 });
});

test('the forecast of a very old level stops at an empty tank', () => {
  const tank = getTankStatus(
    site,
    buildConsumption(site),
    NOW_MS + 40 * DAY_MS,
  );

  expect(tank).toMatchObject({ daysLeft: 0, litresToBring: 950 });
});

test('a site without a tank has no status', () => {
  const tanklessSite = buildSite({ tankCapacityL: 0 });

  expect(
    getTankStatus(tanklessSite, buildConsumption(site), NOW_MS),
  ).toBeNull();
});

test.each([
  [5, true],
  [5.1, false],
  [null, false],
])('needsRefuelSoon with %s days to empty is %s', (daysToEmpty, expected) => {
  const consumption = buildConsumption(site, { daysToEmpty });

  expect(needsRefuelSoon(getTankStatus(site, consumption, NOW_MS)!)).toBe(
    expected,
  );
});
