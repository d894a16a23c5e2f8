import { act, screen } from '@testing-library/react-native';
import {
  buildSite,
  buildUser,
  SUPERVISOR,
  TECHNICIAN,
} from '../../../test/factories';
import { buildReading, buildShortFill } from '../../../test/fuelFactories';
import { renderApp } from '../../../test/renderApp';

const site = buildSite({ code: 'TWR-0203', name: 'Oshodi' });
const fill = buildShortFill(site);
const reading = buildReading(site, {
  at: '2026-03-01T10:00:00.000Z',
  validation: 'flagged',
  flags: [{ code: 'grid_kwh_decreased', observed: 18420, expected: 19000 }],
});
const FILL_ROUTE = { name: 'FuelFillDetail', params: { fillId: fill.id } };
const records = { site: [site], fuelFill: [fill] };
const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });

beforeEach(() => {
  jest.useFakeTimers();
});

test('approving an entry opens the next one', async () => {
  const { user } = await renderApp({
    records: { ...records, powerReading: [reading] },
    route: FILL_ROUTE,
  });
  await screen.findByText('1 of 2 · TWR-0203 · Oshodi');

  await user.press(await findButton('Approve'));

  expect(
    await screen.findByText(
      'The grid meter fell from 19,000 kWh to 18,420 kWh.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 · TWR-0203 · Oshodi')).toBeOnTheScreen();
});

test('the decision buttons of an entry start disabled, against a double tap', async () => {
  const { user } = await renderApp({
    records,
    route: { name: 'ValidationQueue' },
  });

  await user.press(await findButton(/^Fuel fill, 300 L/));

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a rejection needs a reason', async () => {
  const { user } = await renderApp({ records, route: FILL_ROUTE });
  await user.press(await findButton('Reject'));

  await user.press(await findButton('Reject fuel fill'));

  expect(
    await screen.findByText('Say why you are rejecting it'),
  ).toBeOnTheScreen();
});

test('an approved fill can still be rejected', async () => {
  const { user } = await renderApp({
    records: { ...records, fuelFill: [{ ...fill, validation: 'approved' }] },
    route: FILL_ROUTE,
  });
  await user.press(await findButton('Change decision'));
  await user.press(await findButton('Reject'));
  await user.paste(await screen.findByLabelText('Reason'), 'Wrong waybill');

  await user.press(await findButton('Reject fuel fill'));

  expect(
    await screen.findByText(/^Rejected by Amina Okafor/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Wrong waybill')).toBeOnTheScreen();
});

test('a supervisor cannot review their own fill if another supervisor exists', async () => {
  await renderApp({
    records: {
      site: [site],
      user: [buildUser({ role: 'supervisor' })],
      fuelFill: [{ ...fill, userId: SUPERVISOR.id }],
    },
    route: FILL_ROUTE,
  });

  expect(
    await screen.findByText(/another supervisor must review/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a technician is offered no decision', async () => {
  await renderApp({
    user: TECHNICIAN,
    records: { ...records, fuelFill: [{ ...fill, checks: [] }] },
    route: FILL_ROUTE,
  });

  expect(
    await screen.findByText('Flagged. A supervisor will review it.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('offline, the review shows the arithmetic without the trace', async () => {
  const { app, user } = await renderApp({
    records,
    route: { name: 'ValidationQueue' },
  });
  await act(() => app.setOnline(false));

  await user.press(await findButton(/^Fuel fill, 300 L/));

  expect(
    await screen.findByText(/^Connect to see the sensor/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Sensor rise 200 L, expected 260 L or more'),
  ).toBeOnTheScreen();
});
