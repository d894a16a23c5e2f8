import { act, render, userEvent } from '@testing-library/react-native';
import { RuntimeProvider } from '../src/hooks/RuntimeProvider';
import { AppNavigator } from '../src/navigation/AppNavigator';
import { startTestApp } from './startTestApp';

type RenderOptions = Parameters<typeof startTestApp>[0] & {
  /** A screen to open above the tabs, or `{name: 'Tabs', params: {screen: 'Sites'}}`. */
  route?: { name: string; params?: object };
};

/** Renders the whole app, with its real store and navigation, on the in-memory API. */
export async function renderApp({ route, ...options }: RenderOptions = {}) {
  const app = await startTestApp(options);
  const routes = route?.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route];
  render(
    <RuntimeProvider runtime={app.runtime}>
      <AppNavigator initialState={route && { routes }} />
    </RuntimeProvider>,
  );
  // Settles work that the first screen starts, such as a location fix.
  await act(async () => {});
  return { app, user: userEvent.setup() };
}
