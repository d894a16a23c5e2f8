import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { MEMORY_SERVER_URL } from '../../../dev/memoryApi/memoryApi';
import { renderApp } from '../../../test/renderApp';
import { startTestApp } from '../../../test/startTestApp';
import { KitProvider } from '../../components/ui';
import { RuntimeProvider } from '../../hooks/RuntimeProvider';
import { AuthNavigator } from './AuthNavigator';

const findButton = (name: string) => screen.findByRole('button', { name });

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderFirstRun() {
  const app = await startTestApp({ user: null });
  app.services.defaultServerUrl = null;
  render(
    <RuntimeProvider runtime={app.runtime}>
      <NavigationContainer>
        <KitProvider>
          <AuthNavigator />
        </KitProvider>
      </NavigationContainer>
    </RuntimeProvider>,
  );
  const user = userEvent.setup();
  await user.paste(
    await screen.findByLabelText('Server address'),
    MEMORY_SERVER_URL,
  );
  return { app, user };
}

test('the first run asks for the server address before sign-in', async () => {
  const { user } = await renderFirstRun();

  await user.press(await findButton('Connect'));

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('an address without a server is refused', async () => {
  const { app, user } = await renderFirstRun();
  app.api.failRequests('/health', 'dropped');

  await user.press(await findButton('Connect'));

  expect(
    await screen.findByText(/^No Mastline server answered/),
  ).toBeOnTheScreen();
});

test('an empty sign-in form names both missing fields', async () => {
  const { user } = await renderApp({ user: null });

  await user.press(await findButton('Sign in'));

  expect(await screen.findByText('Enter your email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('a short password is refused before the code is used', async () => {
  const { user } = await renderApp({ user: null });
  await user.press(await findButton('I have an invitation code'));
  await user.paste(screen.getByLabelText('Invitation code'), '7KQ2-M9XD-4TFB');
  await user.paste(screen.getByLabelText('New password'), 'seven 7');

  await user.press(await findButton('Accept invitation'));

  expect(
    await screen.findByText('Use at least 8 characters'),
  ).toBeOnTheScreen();
});

test('a reset request does not reveal whether the address has an account', async () => {
  const { app, user } = await renderApp({ user: null });
  app.api.addRoute('POST /auth/password/forgot', () => ({
    body: { isEmailAvailable: true },
  }));
  await user.paste(await screen.findByLabelText('Email'), 'ada@example.com');
  await user.press(await findButton('Forgot password?'));

  await user.press(await findButton('Send code'));

  expect(
    await screen.findByText(/^If ada@example.com has an account/),
  ).toBeOnTheScreen();
});
