import type { ServerSettings } from '../../dev/server/server';

export interface TestServer {
  url: string;
  settings: ServerSettings;
}

/** What the global setup started. Worker processes inherit it as an environment variable. */
interface RunEnvironment {
  previewUrl: string;
  server: TestServer;
}

export function writeRunEnvironment(environment: RunEnvironment): void {
  process.env.E2E_RUN_ENVIRONMENT = JSON.stringify(environment);
}

export function readRunEnvironment(): RunEnvironment {
  return JSON.parse(process.env.E2E_RUN_ENVIRONMENT!);
}
