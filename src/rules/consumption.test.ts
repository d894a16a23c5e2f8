import { buildSite } from '../../test/factories';
import { buildConsumption } from '../../test/fuelFactories';
import { listConsumptionDays } from './consumption';

const site = buildSite();

test('a loss is subtracted from the use of its day', () => {
  const consumption = buildConsumption(site, {
    dailyLitres: [82],
    losses: [{ dayIndex: 0, litres: 52 }],
  });

  const [day] = listConsumptionDays(consumption, '2026-03-02');

  expect(day).toMatchObject({
    date: '2026-02-01',
    usedLitres: 30,
    lostLitres: 52,
  });
});

test('a negative day is clamped to 0', () => {
  const consumption = buildConsumption(site, { dailyLitres: [-4] });

  const [day] = listConsumptionDays(consumption, '2026-03-02');

  expect(day?.usedLitres).toBe(0);
});

test('days after the end of the record are gaps', () => {
  const days = listConsumptionDays(buildConsumption(site), '2026-03-04');

  expect(days.slice(-3).map(day => day.usedLitres)).toEqual([30, null, null]);
});
