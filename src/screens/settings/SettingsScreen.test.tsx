import { act, screen } from '@testing-library/react-native';
import { SUPERVISOR, TECHNICIAN } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const route = { name: 'Settings' };
const findButton = (name: string) => screen.findByRole('button', { name });
const findSwitch = (name: string) => screen.findByRole('switch', { name });

beforeEach(() => {
  jest.useFakeTimers();
});

test("a technician is not offered a supervisor's notifications", async () => {
  await renderApp({ user: TECHNICIAN, route });

  expect(await findSwitch('Tasks due tomorrow')).toBeChecked();
  expect(screen.queryByText('Flagged fuel fills')).not.toBeOnTheScreen();
});

test('switching a notification off mutes its kind', async () => {
  const { app, user } = await renderApp({ route });

  await user.press(await findSwitch('Overdue tickets'));
  await act(app.sync);

  expect(
    app.api.getRecord('user', SUPERVISOR.id)?.mutedNotificationKinds,
  ).toEqual(['ticket_overdue']);
});

test('sign-out warns about pending work', async () => {
  const { app, user } = await renderApp({ route });
  await act(() => app.setOnline(false));
  await user.press(await findSwitch('Critical alarms'));
  await screen.findByText('1 change waiting to sync');

  await user.press(await findButton('Sign out'));

  expect(
    await screen.findByText('Sign out with 1 unsent change?'),
  ).toBeOnTheScreen();
});

test('a confirmed sign-out returns to sign-in', async () => {
  const { user } = await renderApp({ route });
  await user.press(await findButton('Sign out'));
  await screen.findByText('Sign out?');

  await user.press(await findButton('Sign out'));

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('a typed password is never stored', async () => {
  const { app, user } = await renderApp({ route });
  await user.press(await findButton('Change password'));

  await user.paste(screen.getByLabelText('New password'), 'unstored secret');
  await act(app.waitUntilIdle);

  const { storage } = app.services;
  const entries = await storage.getMany(await storage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('unstored secret');
});

test('closing an edited form asks before discarding the input', async () => {
  const { user } = await renderApp({ route });
  await user.press(await findButton('Change name'));
  await user.paste(screen.getByLabelText('Full name'), 'Amina Eze');

  await user.press(await findButton('Close'));
  await user.press(await findButton('Keep editing'));

  expect(await screen.findByDisplayValue('Amina Eze')).toBeOnTheScreen();
});
