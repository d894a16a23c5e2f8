import { act, render, screen, userEvent } from '@testing-library/react-native';
import { buildSite, buildTicket, SUPERVISOR } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { startTestApp, type TestApp } from '../../../test/startTestApp';
import { RuntimeProvider } from '../../hooks/RuntimeProvider';
import { AppNavigator } from '../../navigation/AppNavigator';
import { RecoveryBoundary } from './RecoveryBoundary';

const site = buildSite();

beforeEach(() => jest.useFakeTimers());

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

function buildTree(app: TestApp, content = <AppNavigator />) {
  return (
    <RuntimeProvider runtime={app.runtime}>
      <RecoveryBoundary>{content}</RecoveryBoundary>
    </RuntimeProvider>
  );
}

describe('a render error', () => {
  function BrokenScreen(): never {
    throw new Error('BrokenScreen failed to render');
  }

  async function renderErrorWithQueuedChange() {
    const app = await startTestApp({ records: { site: [site] } });
    await app.setOnline(false);
    await app.runtime.getWorkspace().outbox.submit({
      type: 'site.update',
      payload: { id: site.id, name: 'Mill Road' },
    });
    render(buildTree(app));
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    screen.rerender(buildTree(app, <BrokenScreen />));
    consoleError.mockRestore();
    return app;
  }

  test('shows the recovery screen while the outbox keeps sending', async () => {
    const app = await renderErrorWithQueuedChange();

    await act(() => app.setOnline(true));

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(app.api.getRecord('site', site.id)?.name).toBe('Mill Road');
  });

  test('returns to Home with the outbox intact', async () => {
    const app = await renderErrorWithQueuedChange();
    screen.rerender(buildTree(app));

    await userEvent.press(await findButton('Back to Home'));

    expect(
      await screen.findByText('Offline · 1 change saved on this phone'),
    ).toBeOnTheScreen();
  });
});

describe('a stored record that makes Home throw', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  async function renderWithCorruptUser() {
    const app = await startTestApp({ records: { site: [site] } });
    const { values } = app.services.storage;
    const key = [...values.keys()].find(name =>
      name.endsWith(`/user/${SUPERVISOR.id}`),
    );
    values.set(key, JSON.stringify({ ...SUPERVISOR, name: null }));
    await app.restart();
    render(buildTree(app));
    await act(() => app.waitUntilIdle());
    return app;
  }

  test('is replaced by a new download, which keeps the outbox', async () => {
    const app = await renderWithCorruptUser();
    app.api.failRequests('/sync', 503, 10);
    await act(() =>
      app.runtime.getWorkspace().outbox.submit({
        type: 'site.update',
        payload: { id: site.id, name: 'Mill Road' },
      }),
    );

    await userEvent.press(await findButton('Download data again'));

    expect(await screen.findByText('Open alarms')).toBeOnTheScreen();
    expect(app.getState().outbox.entries).toHaveLength(1);
  });

  test('is kept, with all other data, while the server is unreachable', async () => {
    const app = await renderWithCorruptUser();
    await act(() => app.setOnline(false));

    await userEvent.press(await findButton('Download data again'));

    expect(
      await screen.findByText(/^Can't reach the server/),
    ).toBeOnTheScreen();
    expect(app.getState().syncStatus.hasDownloaded).toBe(true);
  });
});

test('starts on Retry once unreadable storage can be read', async () => {
  const app = await startTestApp({ records: { site: [site] } });
  app.services.storage.isUnreadable = true;
  await app.restart();
  render(buildTree(app));
  await act(() => app.waitUntilIdle());
  await screen.findByText('Mastline can’t open its storage');
  app.services.storage.isUnreadable = false;

  await userEvent.press(await findButton('Retry'));

  expect(await screen.findByText('Open alarms')).toBeOnTheScreen();
});

test('shows an error and keeps the input, without claiming a save, if storage is full', async () => {
  const ticket = buildTicket({ siteId: site.id });
  const { app, user } = await renderApp({
    records: { site: [site], ticket: [ticket] },
    route: { name: 'TicketDetail', params: { ticketId: ticket.id } },
  });
  await user.press(await findButton('Add update'));
  await user.paste(
    await screen.findByLabelText('Update'),
    'Starter battery at 9.8 V',
  );
  app.services.storage.isFull = true;

  await user.press(await findButton('Save update'));

  expect(await screen.findByText(/storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Update')).toHaveDisplayValue(
    'Starter battery at 9.8 V',
  );
  expect(screen.queryByText(/Update (saved|added)|Saved/)).toBeNull();
  expect(app.getState().outbox.entries).toEqual([]);
});
