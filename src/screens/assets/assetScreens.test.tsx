import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildAlarm,
  buildAsset,
  buildSite,
  buildTicket,
  NOW_ISO,
  TECHNICIAN,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import type { AssetEvent } from '../../types/assets';

const site = buildSite({ code: 'TWR-0142', technicianId: TECHNICIAN.id });
const rectifier = buildAsset({ siteId: site.id, serial: 'RX-20417' });
const tower = buildAsset({
  siteId: site.id,
  type: 'Tower',
  category: 'passive',
});
const records = { site: [site], asset: [rectifier, tower] };
const LIST_ROUTE = { name: 'AssetList' };
const DETAIL_ROUTE = { name: 'AssetDetail', params: { assetId: rectifier.id } };

function buildEvent(
  id: string,
  overrides: Partial<AssetEvent> = {},
): AssetEvent {
  return {
    id,
    siteId: site.id,
    assetId: rectifier.id,
    kind: 'audited',
    at: NOW_ISO,
    userId: null,
    eventSiteCode: site.code,
    fromSiteCode: null,
    duplicateSiteCode: null,
    statusTo: null,
    auditResult: 'verified',
    taskId: null,
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the search finds a serial that is typed without its separator', async () => {
  await renderApp({ records, route: LIST_ROUTE });

  fireEvent.changeText(await screen.findByRole('searchbox'), 'rx20417');

  expect(await screen.findByText('1 of 2 assets')).toBeOnTheScreen();
  expect(screen.getByText('Eltek · RX-20417')).toBeOnTheScreen();
});

test('the category filter hides the other category', async () => {
  const { user } = await renderApp({ records, route: LIST_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Category' }));
  await user.press(screen.getByRole('radio', { name: 'Passive' }));

  expect(await screen.findByText('Tower')).toBeOnTheScreen();
  expect(screen.queryByText('Rectifier')).toBeNull();
});

test('a duplicate make and serial warns, and is still saved', async () => {
  const { app, user } = await renderApp({
    records,
    route: { name: 'AssetEditor', params: { siteId: site.id } },
  });
  await user.press(await screen.findByRole('button', { name: 'Radio' }));
  fireEvent.changeText(screen.getByLabelText('Make'), 'eltek');
  fireEvent.changeText(screen.getByLabelText('Serial'), 'rx-20417');
  expect(
    await screen.findByText(/^Already registered at TWR-0142/),
  ).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Save asset' }));
  await act(() => app.sync());

  expect(app.api.mutations).toMatchObject([
    { type: 'asset.create', payload: { type: 'Radio', serial: 'rx-20417' } },
  ]);
});

test('an edit sends only the changed field', async () => {
  const { app, user } = await renderApp({
    records,
    route: { name: 'AssetEditor', params: { assetId: rectifier.id } },
  });
  fireEvent.changeText(await screen.findByLabelText('Make'), 'Delta');

  await user.press(screen.getByRole('button', { name: 'Save asset' }));
  await act(() => app.sync());

  expect(app.api.mutations.map(({ payload }) => payload)).toEqual([
    { id: rectifier.id, make: 'Delta' },
  ]);
});

test("the detail lists the asset's open alarms and tickets", async () => {
  const link = { siteId: site.id, assetId: rectifier.id };

  await renderApp({
    records: {
      ...records,
      alarm: [buildAlarm({ ...link, message: 'Module 2 failed' })],
      ticket: [buildTicket({ ...link, title: 'Replace module 2' })],
    },
    route: DETAIL_ROUTE,
  });

  expect(await screen.findByText('Module 2 failed')).toBeOnTheScreen();
  expect(screen.getByText('Replace module 2')).toBeOnTheScreen();
});

test('older history is loaded from the server', async () => {
  const assetEvent = Array.from({ length: 10 }, (_, index) =>
    buildEvent(`event-${index}`),
  );
  const { app, user } = await renderApp({
    records: { ...records, assetEvent },
    route: DETAIL_ROUTE,
  });
  app.api.addRoute(`GET /assets/${rectifier.id}/events`, () => ({
    body: {
      events: [
        buildEvent('oldest', { kind: 'created', at: '2024-05-01T10:00:00Z' }),
      ],
      hasMore: false,
    },
  }));

  await user.press(
    await screen.findByRole('button', { name: 'Show older history' }),
  );

  expect(await screen.findByText('Added at TWR-0142')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Show older history' }),
  ).toBeNull();
});

test('a technician may mark an asset faulty, but not edit, move or delete it', async () => {
  await renderApp({ user: TECHNICIAN, records, route: DETAIL_ROUTE });

  expect(
    await screen.findByRole('button', { name: 'Mark faulty' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

test('a technician cannot return a removed asset to service', async () => {
  await renderApp({
    user: TECHNICIAN,
    records: { site: [site], asset: [{ ...rectifier, status: 'removed' }] },
    route: DETAIL_ROUTE,
  });

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark in service' })).toBeNull();
});

test('a confirmed delete removes the asset and closes its detail', async () => {
  const { app, user } = await renderApp({ records, route: DETAIL_ROUTE });
  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await user.press(await screen.findByRole('button', { name: 'Delete asset' }));
  await act(() => app.sync());

  expect(app.api.getRecord('asset', rectifier.id)).toBeUndefined();
  expect(screen.queryByText('This asset is no longer available')).toBeNull();
});
