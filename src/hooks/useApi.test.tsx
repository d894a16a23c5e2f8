import { act, waitFor } from '@testing-library/react-native';
import { renderHookInApp } from '../../test/renderHookInApp';
import { startTestApp } from '../../test/startTestApp';
import { useApiAction, useApiQuery } from './useApi';

const listKeys = http => http.GET('/api-keys');
const createKey = (http, name) => http.POST('/api-keys', { body: { name } });

test('a query that failed offline runs again on reconnect', async () => {
  const app = await startTestApp();
  app.api.addRoute('GET /api-keys', () => ({ body: [{ name: 'NOC' }] }));
  await app.setOnline(false);
  const { result } = renderHookInApp(app, () => useApiQuery(listKeys));
  await waitFor(() => expect(result.current.isOffline).toBe(true));

  await act(() => app.setOnline(true));

  await waitFor(() => expect(result.current.data).toEqual([{ name: 'NOC' }]));
});

test("a refused action shows the server's message", async () => {
  const app = await startTestApp();
  app.api.addRoute('POST /api-keys', () => ({
    status: 409,
    body: { code: 'name_taken', message: 'That name is in use' },
  }));
  const { result } = renderHookInApp(app, () => useApiAction(createKey));

  await act(() => result.current.run('NOC'));

  expect(result.current.error).toBe('That name is in use');
});

test('a double tap sends one request', async () => {
  const app = await startTestApp();
  const handleRequest = jest.fn(() => ({ body: { id: 'key' } }));
  app.api.addRoute('POST /api-keys', handleRequest);
  const { result } = renderHookInApp(app, () => useApiAction(createKey));

  await act(() =>
    Promise.all([result.current.run('NOC'), result.current.run('NOC')]),
  );

  expect(handleRequest).toHaveBeenCalledTimes(1);
});
