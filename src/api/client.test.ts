import { systemEnvironment } from '../utils/environment';
import { createApiClient } from './client';

function createClient(fetch) {
  return createApiClient({
    serverUrl: 'https://example.com/api',
    fetch,
    setTimer: systemEnvironment.setTimer,
    getToken: () => 'secret',
  });
}

test.each([
  [401, '{"code":"session_expired","message":"Sign in"}', 'unauthorized'],
  [422, '{"code":"invalid","message":"No"}', 'refused'],
  [401, '<html>Proxy login</html>', 'unreachable'],
  [403, '<html>Blocked</html>', 'unreachable'],
  [200, '<html>Wi-Fi login</html>', 'unreachable'],
  [200, '', 'unreachable'],
  [413, '<html>Too large</html>', 'tooLarge'],
  [502, '<html>Bad gateway</html>', 'unavailable'],
])('status %i with body %j is %s', async (status, body, kind) => {
  const api = createClient(async () => new Response(body, { status }));

  await expect(api.request(http => http.GET('/health'))).rejects.toMatchObject({
    kind,
  });
});

describe("with React Native's Request, Headers and FormData", () => {
  const nodeGlobals = { FormData, Headers, Request, Response };

  beforeEach(() => {
    // The package root does not export the FormData that React Native installs as a global.
    globalThis.FormData = jest.requireActual(
      'react-native/Libraries/Network/FormData',
    ).default;
    const { Headers, Request, Response } = require('whatwg-fetch');
    Object.assign(globalThis, { Headers, Request, Response });
  });

  afterEach(() => Object.assign(globalThis, nodeGlobals));

  test('a file part reaches the native layer without a JSON content type', async () => {
    const fetch = jest.fn(async () => new Response('{"url":"/photos/1"}'));
    const formData = new FormData();
    formData.append('file', {
      uri: 'file:///1.jpg',
      name: '1.jpg',
      type: 'image/jpeg',
    });

    const response = await createClient(fetch).request(http =>
      http.POST('/photos', { body: {}, bodySerializer: () => formData }),
    );

    // `fetch` copies the request, and hands the copy's `_bodyInit` to XMLHttpRequest.
    const request = new Request(fetch.mock.calls[0][0]);
    expect(request.url).toBe('https://example.com/api/photos');
    expect([...request.headers]).toEqual([['authorization', 'Bearer secret']]);
    expect(request._bodyInit.getParts()).toMatchObject([
      { uri: 'file:///1.jpg' },
    ]);
    expect(response).toEqual({ url: '/photos/1' });
  });
});
