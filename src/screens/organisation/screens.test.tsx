import { act, screen } from '@testing-library/react-native';
import { buildSite, buildUser, TECHNICIAN } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const REGIONAL_SUPERVISOR = buildUser({ role: 'supervisor' });

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

beforeEach(() => {
  jest.useFakeTimers();
});

function renderAsRegionalSupervisor(
  route: { name: string; params?: object },
  members = [TECHNICIAN],
) {
  return renderApp({
    user: REGIONAL_SUPERVISOR,
    records: { user: [REGIONAL_SUPERVISOR, ...members] },
    route,
  });
}

describe('team', () => {
  test('the search finds a member by email', async () => {
    const { user } = await renderApp({ route: { name: 'TeamList' } });

    await user.paste(await screen.findByRole('searchbox'), 'musa@');

    expect(await screen.findByText('1 person')).toBeOnTheScreen();
    expect(await findButton(/Musa Bello/)).toBeOnTheScreen();
  });

  test('a regional supervisor cannot choose the role of an invitation', async () => {
    await renderAsRegionalSupervisor({ name: 'MemberInvite' });

    expect(await screen.findByText('Invite a technician')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('a regional supervisor cannot deactivate a member who also works elsewhere', async () => {
    const member = buildUser({
      regionIds: [...TECHNICIAN.regionIds, 'other-region'],
    });

    await renderAsRegionalSupervisor(
      { name: 'MemberDetail', params: { userId: member.id } },
      [member],
    );

    expect(
      await screen.findByText(/works outside your regions$/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Deactivate')).not.toBeOnTheScreen();
  });

  test('assigning sites sends only the changed ones', async () => {
    const keptSite = buildSite({ code: 'KEPT', technicianId: TECHNICIAN.id });
    const removedSite = buildSite({
      code: 'REMOVED',
      technicianId: TECHNICIAN.id,
    });
    const addedSite = buildSite({ code: 'ADDED' });
    const { app, user } = await renderApp({
      records: { site: [keptSite, removedSite, addedSite] },
      route: { name: 'MemberDetail', params: { userId: TECHNICIAN.id } },
    });
    await user.press(await findButton(/^Assign sites/));

    await user.press(screen.getByRole('checkbox', { name: /^ADDED/ }));
    await user.press(screen.getByRole('checkbox', { name: /^REMOVED/ }));
    await user.press(await findButton('Done'));
    await screen.findByText('Sites saved');
    await act(app.sync);

    expect(app.api.mutations.map(mutation => mutation.payload)).toEqual([
      { id: addedSite.id, technicianId: TECHNICIAN.id },
      { id: removedSite.id, technicianId: null },
    ]);
  });
});

test("a regional supervisor is refused an administrator's screen", async () => {
  await renderAsRegionalSupervisor({ name: 'ApiKeyList' });

  expect(await screen.findByText('Only for administrators')).toBeOnTheScreen();
});

test('closing a new API key asks whether it was saved', async () => {
  const { app, user } = await renderApp({ route: { name: 'ApiKeyList' } });
  app.api.addRoute('POST /api-keys', () => ({
    body: { name: 'Monitoring', key: 'mlk_example' },
  }));
  await user.press(await findButton('New key'));
  await user.paste(screen.getByLabelText('Key name'), 'Monitoring');
  await user.press(await findButton('Create key'));
  await screen.findByText('Key created');

  await user.press(await findButton('Close'));
  await user.press(await findButton('Not yet'));

  expect(await screen.findByText('mlk_example')).toBeOnTheScreen();
});

describe('online-only screens', () => {
  async function renderMenu() {
    return renderApp({ route: { name: 'Tabs', params: { screen: 'More' } } });
  }

  test('API keys load once the phone is online again', async () => {
    const { app, user } = await renderMenu();
    app.api.addRoute('GET /api-keys', () => ({ body: { apiKeys: [] } }));
    await act(() => app.setOnline(false));
    await user.press(await findButton('API keys'));
    await screen.findByText('This needs a connection');

    await act(() => app.setOnline(true));

    expect(await screen.findByText('No API keys yet')).toBeOnTheScreen();
  });
});
