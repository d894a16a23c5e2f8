import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeServices } from './fakes/fakeServices';

test('a recreated Android activity starts no second sync runtime', async () => {
  jest.useFakeTimers();
  const services = createFakeServices({
    fetch: jest.fn(),
    createWebSocket: jest.fn(),
  });
  const subscribe = jest.spyOn(services.connectivity, 'subscribe');
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Sign in' });

  screen.unmount();
  render(<App services={services} />);
  await act(async () => {});

  expect(subscribe).toHaveBeenCalledTimes(1);
});
