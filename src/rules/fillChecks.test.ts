import vectors from '../../server/tests/vectors/fill_checks.json';
import { buildSite } from '../../test/factories';
import { buildFill } from '../../test/fuelFactories';
import { checkFill, findPreviousHourMeter } from './fillChecks';

const site = buildSite();

test.each(vectors)('fill check: $name', vector => {
  const flags = checkFill(vector);

  expect(flags.map(flag => flag.code)).toEqual(vector.expectedFlags);
});

test('an incomplete form fails no check', () => {
  const flags = checkFill({
    tankCapacityL: 1000,
    litres: 300,
    levelBeforePct: 20,
    levelAfterPct: null,
    hourMeter: null,
    previousHourMeter: 1200,
    distanceM: null,
  });

  expect(flags).toEqual([]);
});

test('the previous hour meter skips a rejected fill', () => {
  const fills = [
    buildFill(site, { at: '2026-02-01T10:00:00Z', hourMeter: 900 }),
    buildFill(site, { hourMeter: 9999, validation: 'rejected' }),
  ];

  expect(findPreviousHourMeter(fills)).toBe(900);
});

test('the previous hour meter skips a later fill', () => {
  const fills = [
    buildFill(site, { at: '2026-02-20T10:00:00Z', hourMeter: 1200 }),
    buildFill(site, { at: '2026-02-01T10:00:00Z', hourMeter: 900 }),
  ];

  expect(findPreviousHourMeter(fills, Date.parse('2026-02-10'))).toBe(900);
});
