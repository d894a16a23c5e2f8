import { act, screen } from '@testing-library/react-native';
import { buildSite } from '../../../test/factories';
import { DEVICE_POSITION } from '../../../test/fakes/fakeLocation';
import { buildConsumption } from '../../../test/fuelFactories';
import { renderApp } from '../../../test/renderApp';

const site = buildSite({ code: 'TWR-0142' });

function renderEditor(records = {}) {
  return renderApp({
    records: { site: [site], ...records },
    route: { name: 'SiteEditor', params: { siteId: site.id } },
  });
}

async function renderNewSiteForm() {
  const { app, user } = await renderApp({
    records: { site: [site] },
    route: { name: 'Tabs', params: { screen: 'Sites' } },
  });
  await user.press(await screen.findByRole('button', { name: 'Create' }));
  await user.press(await screen.findByRole('button', { name: 'Site' }));
  return { app, user };
}

async function saveNewSite(user, code) {
  await user.paste(await screen.findByLabelText('Site code'), code);
  await user.paste(screen.getByLabelText('Name'), 'Yaba Market');
  await user.press(screen.getByRole('button', { name: 'Save site' }));
}

beforeEach(() => jest.useFakeTimers());

test('creates a site at the position of the device', async () => {
  const { app, user } = await renderNewSiteForm();

  await saveNewSite(user, 'TWR-0087');

  await screen.findByText('Site added');
  await act(() => app.sync());
  expect(app.api.mutations).toMatchObject([
    {
      type: 'site.create',
      payload: {
        code: 'TWR-0087',
        lat: DEVICE_POSITION.lat,
        lng: DEVICE_POSITION.lng,
      },
    },
  ]);
});

test('closes without a prompt when only the position was prefilled', async () => {
  const { user } = await renderNewSiteForm();
  await screen.findByDisplayValue(String(DEVICE_POSITION.lat));

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Leave without sending?')).toBeNull();
  expect(screen.queryByText('New site')).toBeNull();
});

test('rejects a code that differs from an existing one only by case', async () => {
  const { user } = await renderNewSiteForm();

  await saveNewSite(user, ' twr-0142 ');

  expect(
    await screen.findByText('Another site already has this code'),
  ).toBeVisible();
});

test('asks for typed coordinates when location is denied', async () => {
  const { app, user } = await renderEditor();
  app.services.location.result = { status: 'denied' };

  await user.press(
    await screen.findByRole('button', { name: 'Use my position' }),
  );

  expect(await screen.findByText(/Type the coordinates instead/)).toBeVisible();
});

test('sends only the burn rate when its suggestion is accepted', async () => {
  const siteConsumption = [
    buildConsumption(site, { suggestedBurnRateLph: 2.437 }),
  ];
  const { app, user } = await renderEditor({ siteConsumption });

  await user.press(await screen.findByRole('button', { name: 'Use 2.44 L/h' }));
  await user.press(screen.getByRole('button', { name: 'Save site' }));

  await screen.findByText('Site saved');
  await act(() => app.sync());
  expect(app.api.mutations.map(({ payload }) => payload)).toEqual([
    { id: site.id, burnRateLph: 2.44 },
  ]);
});

test('deletes a site with unsaved edits and closes the editor', async () => {
  const { app, user } = await renderEditor();
  await user.paste(await screen.findByLabelText('Name'), 'Ikeja South');

  await user.press(screen.getByRole('button', { name: 'Delete site' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await screen.findByText('Site deleted');
  await act(() => app.sync());
  expect(app.api.listRecords('site')).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Sites' })).toBeVisible();
});
