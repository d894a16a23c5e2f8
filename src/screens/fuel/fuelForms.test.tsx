import { act, screen, type userEvent } from '@testing-library/react-native';
import { buildSite, TECHNICIAN } from '../../../test/factories';
import { buildFill } from '../../../test/fuelFactories';
import { renderApp } from '../../../test/renderApp';
import type { FuelFill } from '../../types/fuel';

type User = ReturnType<typeof userEvent.setup>;

const site = buildSite({ technicianId: TECHNICIAN.id });
const findButton = (name: string) => screen.findByRole('button', { name });

beforeEach(() => {
  jest.useFakeTimers();
});

async function openForm(buttonName: string, fills: FuelFill[] = []) {
  const { app, user } = await renderApp({
    user: TECHNICIAN,
    records: { site: [site], fuelFill: fills },
    route: { name: 'SiteDetail', params: { siteId: site.id, tab: 'fuel' } },
  });
  await user.press(await findButton(buttonName));
  await screen.findByText(/^At the site/);
  return { app, user };
}

async function enterFigures(user: User, levelAfterPct: string) {
  await user.paste(await screen.findByLabelText('Litres delivered'), '300');
  await user.paste(screen.getByLabelText('Level before'), '20');
  await user.paste(screen.getByLabelText('Level after'), levelAfterPct);
  await user.paste(screen.getByLabelText('Generator hour meter'), '1100,5');
}

async function saveWithReceipt(user: User) {
  await user.press(await findButton('Take photo'));
  await findButton('Retake');
  await user.press(await findButton('Save fuel fill'));
}

test('a fill is saved with its figures and position', async () => {
  const { app, user } = await openForm('Log fuel fill');
  await enterFigures(user, '50');

  await saveWithReceipt(user);

  await screen.findByText('Fuel fill saved');
  await act(() => app.sync());
  expect(app.api.listRecords('fuelFill')).toMatchObject([
    { litres: 300, hourMeter: 1100.5, lat: site.lat, flags: [] },
  ]);
});

test('a fill without a receipt is refused', async () => {
  const { user } = await openForm('Log fuel fill');
  await enterFigures(user, '50');

  await user.press(await findButton('Save fuel fill'));

  expect(
    await screen.findByText('Take a photo of the receipt'),
  ).toBeOnTheScreen();
});

test('a lower hour meter warns without revealing the previous value', async () => {
  const previousFill = buildFill(site, { hourMeter: 1234 });
  const { user } = await openForm('Log fuel fill', [previousFill]);

  await enterFigures(user, '50');

  expect(await screen.findByText(/^The hour meter is lower/)).toBeOnTheScreen();
  expect(screen.queryByText(/1,?234/)).toBeNull();
});

test('declining the warning keeps the fill unsaved', async () => {
  const { app, user } = await openForm('Log fuel fill');
  await enterFigures(user, '30');
  await saveWithReceipt(user);

  await user.press(await findButton('Check again'));

  await act(() => app.sync());
  expect(app.api.mutations).toEqual([]);
  expect(screen.getByLabelText('Level after')).toHaveDisplayValue('30');
});

test('a mismatched fill is flagged while offline', async () => {
  const { app, user } = await openForm('Log fuel fill');
  await act(() => app.setOnline(false));
  await enterFigures(user, '30');
  await saveWithReceipt(user);

  await user.press(await findButton('Save for review'));

  expect(
    await screen.findByText('The levels, 20% → 30%, do not match 300 L.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
});

test('a reading without a value is refused', async () => {
  const { user } = await openForm('Add reading');

  await user.press(await findButton('Save reading'));

  expect(await screen.findByText('Enter at least one value')).toBeOnTheScreen();
});

test('a reading stores its empty fields as null', async () => {
  const { app, user } = await openForm('Add reading');
  await user.paste(await screen.findByLabelText('Battery voltage'), '-53,4');

  await user.press(await findButton('Save reading'));

  await screen.findByText('Reading saved');
  await act(() => app.sync());
  expect(app.api.listRecords('powerReading')).toMatchObject([
    { batteryV: -53.4, gridKwh: null, dgRunHours: null, fuelLevelPct: null },
  ]);
});
