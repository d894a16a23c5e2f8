import { buildSite } from '../../test/factories';
import {
  buildAudit,
  buildFill,
  buildLedger,
  buildLoss,
  buildShortFill,
} from '../../test/fuelFactories';
import {
  getShortfallLitres,
  summariseDeliveriesByTechnician,
  summariseLossesBySite,
} from './fuelLosses';

const site = buildSite();

test('sudden losses and short deliveries are added', () => {
  const sites = summariseLossesBySite(
    [buildLoss(site)],
    [buildShortFill(site)],
    [],
  );

  expect(sites).toMatchObject([{ unexplainedLitres: 152 }]);
});

test('an audit finding is not added to the losses that it covers', () => {
  const sites = summariseLossesBySite(
    [buildLoss(site)],
    [],
    [buildAudit(site)],
  );

  expect(sites).toMatchObject([{ suddenLitres: 52, unexplainedLitres: 300 }]);
});

test('a later audit without a finding does not hide an earlier finding', () => {
  const earlierAudit = buildAudit(site, { at: '2026-02-20T10:00:00Z' });
  const laterAudit = buildAudit(site, {
    ledger: buildLedger({ result: null }),
  });

  expect(
    summariseLossesBySite([], [], [earlierAudit, laterAudit]),
  ).toMatchObject([{ auditLitres: 300 }]);
});

test('a rejected fill is no loss of its site', () => {
  const mistypedFill = buildShortFill(site, {
    litres: 2000,
    validation: 'rejected',
  });

  expect(summariseLossesBySite([], [mistypedFill], [])).toEqual([]);
});

test('a rejected short fill stays in its technician’s totals', () => {
  const fill = buildShortFill(site, { validation: 'rejected' });

  expect(summariseDeliveriesByTechnician([fill])).toMatchObject([
    { shortFillCount: 1 },
  ]);
});

test('a measured fill within tolerance is no loss', () => {
  const fill = buildFill(site, { measuredLitres: 292 });

  expect(summariseLossesBySite([], [fill], [])).toEqual([]);
});

test('a technician’s totals leave out fills that no sensor measured', () => {
  const fills = [
    buildShortFill(site),
    buildFill(site, { measuredLitres: 298 }),
    buildFill(site),
  ];

  expect(summariseDeliveriesByTechnician(fills)).toMatchObject([
    { recordedLitres: 600, measuredLitres: 498, shortFillCount: 1 },
  ]);
});

test('a shortfall and the rounded measurement add up to the recorded litres', () => {
  const fill = { ...buildFill(site), litres: 300, measuredLitres: 200.5 };

  expect(getShortfallLitres(fill)).toBe(99);
});
