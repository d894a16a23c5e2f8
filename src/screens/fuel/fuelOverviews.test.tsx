import { screen } from '@testing-library/react-native';
import { buildSite, TECHNICIAN } from '../../../test/factories';
import {
  buildAudit,
  buildConsumption,
  buildFill,
  buildLedger,
  buildShortFill,
} from '../../../test/fuelFactories';
import { renderApp } from '../../../test/renderApp';

const site = buildSite({ code: 'TWR-0142' });
const FUEL_TAB = {
  name: 'SiteDetail',
  params: { siteId: site.id, tab: 'fuel' },
};
const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

beforeEach(() => {
  jest.useFakeTimers();
});

test('pressing a bar shows the figures of its day', async () => {
  const consumption = buildConsumption(site, {
    dailyLitres: [82],
    losses: [{ dayIndex: 0, litres: 52 }],
  });
  const { user } = await renderApp({
    records: { site: [site], siteConsumption: [consumption] },
    route: FUEL_TAB,
  });

  await user.press(await findButton(/^Sun 1 Feb/));

  expect(screen.getByText('30 L used · 52 L unexplained')).toBeOnTheScreen();
});

test('the fuel tab of a new site names each missing input', async () => {
  await renderApp({ records: { site: [site] }, route: FUEL_TAB });

  expect(await screen.findByText('No level yet')).toBeOnTheScreen();
  expect(screen.getByText('No level sensor data')).toBeOnTheScreen();
  expect(screen.getByText('No generator burn rate')).toBeOnTheScreen();
});

test('a fill that has left the replica opens from the online history', async () => {
  const oldFill = buildFill(site, { litres: 410, at: '2025-11-01T10:00:00Z' });
  const { app, user } = await renderApp({
    records: { site: [site] },
    route: FUEL_TAB,
  });
  app.api.addRoute(`GET /sites/${site.id}/fuel-fills`, () => ({
    body: { items: [oldFill], hasMore: false },
  }));
  await user.press(await findButton(/All fills/));

  await user.press(await findButton(/^410 L/));

  expect(await screen.findByText('1,200 h')).toBeOnTheScreen();
});

test('Show older fills appends the page before the oldest fill shown', async () => {
  const newerFill = buildFill(site, {
    litres: 410,
    at: '2025-11-01T10:00:00Z',
  });
  const olderFill = buildFill(site, {
    litres: 520,
    at: '2025-10-01T10:00:00Z',
  });
  const { app, user } = await renderApp({
    records: { site: [site] },
    route: FUEL_TAB,
  });
  app.api.addRoute(`GET /sites/${site.id}/fuel-fills`, ({ query }) => ({
    body:
      query.get('beforeId') === newerFill.id
        ? { items: [olderFill], hasMore: false }
        : { items: [newerFill], hasMore: true },
  }));
  await user.press(await findButton(/All fills/));
  await findButton(/^410 L/);

  await user.press(await findButton('Show older fills'));

  expect(await findButton(/^520 L/)).toBeOnTheScreen();
  expect(await findButton(/^410 L/)).toBeOnTheScreen();
  expect(screen.queryByText('Show older fills')).toBeNull();
});

test('an audit with an undecided fill is marked provisional', async () => {
  const audit = buildAudit(site, {
    ledger: buildLedger({ isProvisional: true }),
  });
  const { user } = await renderApp({
    records: { site: [site], fuelAudit: [audit] },
    route: FUEL_TAB,
  });

  await user.press(await findButton(/^300 L unexplained/));

  expect(await screen.findByText('Provisional')).toBeOnTheScreen();
});

test('Refuel soon lists only the sites with 5 days of fuel or less', async () => {
  const lowSite = buildSite({ code: 'TWR-0087' });

  await renderApp({
    records: {
      site: [site, lowSite],
      siteConsumption: [
        buildConsumption(site),
        buildConsumption(lowSite, { daysToEmpty: 1, litresToBring: 870 }),
      ],
    },
    route: { name: 'RefuelSoon' },
  });

  expect(await screen.findByText('1 site · 870 L to bring')).toBeOnTheScreen();
  expect(screen.queryByText('TWR-0142')).toBeNull();
});

test('a site leaves Refuel soon with a fill that the server has not analysed', async () => {
  const consumption = buildConsumption(site, {
    tankLevel: { litres: 80, at: '2026-03-01T10:00:00Z', source: 'sensor' },
    daysToEmpty: 1,
  });

  await renderApp({
    records: {
      site: [site],
      siteConsumption: [consumption],
      fuelFill: [buildFill(site, { validation: 'pending' })],
    },
    route: { name: 'RefuelSoon' },
  });

  expect(await screen.findByText('No site needs fuel soon')).toBeOnTheScreen();
});

test('the losses screen compares the recorded and measured litres of a technician', async () => {
  const { user } = await renderApp({
    records: { site: [site], fuelFill: [buildShortFill(site)] },
    route: { name: 'FuelLosses' },
  });

  await user.press(await screen.findByRole('tab', { name: 'By technician' }));

  expect(await findButton(/Musa Bello/)).toHaveTextContent(/100 L less/);
});

test('a technician cannot open the losses screen', async () => {
  await renderApp({ user: TECHNICIAN, route: { name: 'FuelLosses' } });

  expect(await screen.findByText('For supervisors only')).toBeOnTheScreen();
});
