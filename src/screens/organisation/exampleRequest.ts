function quoteShellArgument(argument: string): string {
  return `'${argument.replace(/'/g, "'\\''")}'`;
}

/** A curl command that posts a minor alarm, the one severity that creates no ticket. */
export function buildExampleRequest(
  serverUrl: string,
  apiKey: string,
  siteCode: string,
): string {
  const alarm = {
    siteCode,
    code: 'TEST',
    severity: 'minor',
    message: 'Test alarm',
  };
  return [
    `curl ${quoteShellArgument(`${serverUrl}/integration/alarms`)}`,
    `-H ${quoteShellArgument(`Authorization: Bearer ${apiKey}`)}`,
    "-H 'Content-Type: application/json'",
    `-d ${quoteShellArgument(JSON.stringify({ alarms: [alarm] }))}`,
  ].join(' \\\n  ');
}
