import { buildSite } from '../../test/factories';
import {
  buildAudit,
  buildFill,
  buildLoss,
  buildShortFill,
} from '../../test/fuelFactories';
import {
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
