import { normalizeServerUrl } from './serverUrl';

test.each([
  ['towers.example.com', 'https://towers.example.com'],
  [' HTTPS://Towers.example.com:8443/ ', 'https://towers.example.com:8443'],
  ['https://example.com/Mastline/', 'https://example.com/Mastline'],
])('%j becomes %s', (address, expected) => {
  expect(normalizeServerUrl(address, false)).toBe(expected);
});

test.each(['', 'two words', 'ftp://example.com', 'https://user@example.com'])(
  '%j is not an address',
  address => {
    expect(() => normalizeServerUrl(address, true)).toThrow('Enter an address');
  },
);

test('a release build refuses plain HTTP', () => {
  expect(() => normalizeServerUrl('http://example.com', false)).toThrow(
    'The address must start with https://',
  );
});

test('a development build accepts plain HTTP', () => {
  expect(normalizeServerUrl('http://localhost:8000', true)).toBe(
    'http://localhost:8000',
  );
});
