import { UserFacingError } from '../utils/errors';

const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)(\/[^\s?#]*)?$/i;

/**
 * Returns the canonical form of a typed address: `https://` by default, no trailing slash.
 * React Native's `URL` class does not validate, so it is not used.
 */
export function normalizeServerUrl(
  address: string,
  allowsCleartext: boolean,
): string {
  const [, scheme = 'https', host, path = ''] =
    SERVER_URL_PATTERN.exec(address.trim()) ?? [];
  if (host === undefined) {
    throw new UserFacingError('Enter an address such as mastline.example.com');
  }
  if (scheme.toLowerCase() === 'http' && !allowsCleartext) {
    throw new UserFacingError('The address must start with https://');
  }
  return `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '');
}
