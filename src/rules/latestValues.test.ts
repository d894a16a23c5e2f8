import { buildSite } from '../../test/factories';
import { buildConsumption, buildReading } from '../../test/fuelFactories';
import { getLatestValue } from './latestValues';

const site = buildSite();
const consumption = buildConsumption(site, {
  gridKwh: { value: 18_000, at: '2026-03-01T10:00:00Z' },
});

test.each([
  ['a newer reading that is not sent yet', { validation: 'pending' }, 18_420],
  ['a newer flagged reading', { validation: 'flagged' }, 18_000],
  ['a newer reading without the measure', { gridKwh: null }, 18_000],
  ['an older reading', { at: '2026-02-01T10:00:00Z' }, 18_000],
] as const)('the latest value with %s', (_name, overrides, expected) => {
  const readings = [buildReading(site, overrides)];

  expect(getLatestValue('gridKwh', consumption, readings)?.value).toBe(
    expected,
  );
});
