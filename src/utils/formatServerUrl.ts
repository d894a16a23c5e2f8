/** Omits `https://`, which is the default when an address is typed. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
