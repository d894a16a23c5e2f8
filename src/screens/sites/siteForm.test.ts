import { buildSite } from '../../../test/factories';
import { getSiteFormDefaults, siteSchema } from './siteForm';

const VALID_INPUT = getSiteFormDefaults(buildSite(), null);

test.each([
  [{ code: '  ' }, 'Enter the site code'],
  [{ regionId: null }, 'Choose a region'],
  [{ lat: null }, 'Enter the latitude'],
  [{ lat: '91' }, 'Enter 90 or less'],
  [{ lng: '-181' }, 'Enter -180 or more'],
  [{ lat: '0', lng: '0' }, "0, 0 is not a site's position"],
  [{ tankCapacityL: '-1' }, 'Enter 0 or more'],
  [{ tankCapacityL: '5' }, 'Enter 10 or more, or leave it empty'],
  [{ burnRateLph: '0' }, 'Enter more than 0, or leave it empty'],
])('rejects %j', (overrides, expectedMessage) => {
  const { error } = siteSchema.safeParse({ ...VALID_INPUT, ...overrides });

  expect(error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

test('parses an empty tank capacity as no tank', () => {
  const values = siteSchema.parse({ ...VALID_INPUT, tankCapacityL: '' });

  expect(values.tankCapacityL).toBe(0);
});

test('accepts a position on the equator with a decimal comma', () => {
  const values = siteSchema.parse({ ...VALID_INPUT, lat: '0', lng: '32,58' });

  expect(values).toMatchObject({ lat: 0, lng: 32.58 });
});
