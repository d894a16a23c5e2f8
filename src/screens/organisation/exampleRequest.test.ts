import { buildExampleRequest } from './exampleRequest';

const SERVER_URL = 'https://ops.example.com';

test('the example posts a minor alarm with the key', () => {
  expect(buildExampleRequest(SERVER_URL, 'key-1', 'TWR-0142')).toBe(
    `curl 'https://ops.example.com/integration/alarms' \\
  -H 'Authorization: Bearer key-1' \\
  -H 'Content-Type: application/json' \\
  -d '{"alarms":[{"siteCode":"TWR-0142","code":"TEST","severity":"minor","message":"Test alarm"}]}'`,
  );
});

test('an apostrophe in the site code is escaped for the shell', () => {
  expect(buildExampleRequest(SERVER_URL, 'key-1', "N'DJ-1")).toContain(
    String.raw`"siteCode":"N'\''DJ-1"`,
  );
});
