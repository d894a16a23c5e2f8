import { act, screen } from '@testing-library/react-native';
import { buildAlarm, buildSite, TECHNICIAN } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const route = { name: 'Tabs', params: { screen: 'Sites' } };

function buildSites(count) {
  return Array.from({ length: count }, (_, index) =>
    buildSite({ code: `TWR-${1000 + index}` }),
  );
}

const queryCodeElements = () => screen.queryAllByText(/^TWR-\d+$/);
const listVisibleCodes = () =>
  queryCodeElements().map(element => element.props.children);

beforeEach(() => jest.useFakeTimers());

test('offers a supervisor without sites to add one', async () => {
  await renderApp({ route });

  expect(await screen.findByText('No sites yet — add one')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add site' })).toBeVisible();
});

test('offers no forms to a technician without sites', async () => {
  await renderApp({ route, user: TECHNICIAN });

  await screen.findByText('No sites assigned');
  expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();
});

test('tells a technician that no sites are assigned', async () => {
  await renderApp({ route, user: TECHNICIAN });

  expect(await screen.findByText('No sites assigned')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add site' })).toBeNull();
});

test('finds a site by its name', async () => {
  const site = [
    buildSite({ code: 'TWR-1', name: 'Ikeja North' }),
    buildSite({ code: 'TWR-2', name: 'Yaba Market' }),
  ];
  const { user } = await renderApp({ route, records: { site } });

  await user.paste(await screen.findByRole('searchbox'), 'yaba');

  expect(listVisibleCodes()).toEqual(['TWR-2']);
});

test('restores the list when a filter without matches is cleared', async () => {
  const { user } = await renderApp({
    route: {
      name: 'Tabs',
      params: { screen: 'Sites', params: { healthBand: 'poor' } },
    },
    records: { site: buildSites(2) },
  });

  await user.press(
    await screen.findByRole('button', { name: 'Clear filters' }),
  );

  expect(await screen.findByText('2 sites')).toBeVisible();
});

test('mounts only the visible rows of 3,000 sites', async () => {
  await renderApp({ route, records: { site: buildSites(3000) } });

  expect(await screen.findByText('3,000 sites')).toBeVisible();
  expect(listVisibleCodes()).toContain('TWR-1000');
  expect(listVisibleCodes().length).toBeLessThan(30);
});

test('re-renders only the row of the site whose alarm changed', async () => {
  const sites = buildSites(5);
  const alarm = buildAlarm({ siteId: sites[0].id, severity: 'minor' });
  const { app } = await renderApp({
    route,
    records: { site: sites, alarm: [alarm] },
  });
  await screen.findByText('1 minor');
  // An element keeps its props object until its parent renders again.
  const previousProps = new Set(queryCodeElements().map(({ props }) => props));

  app.api.put('alarm', { ...alarm, severity: 'critical' });
  await act(() => app.sync());

  const renderedCodes = queryCodeElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props.children);
  expect(previousProps.size).toBe(5);
  expect(renderedCodes).toEqual(['TWR-1000']);
});
