/**
 * `npm run dev`: prepares the development database, then runs the server, Metro, the preview and
 * the telemetry simulator. `npm run dev -- --reset` first erases the database and its photos.
 */
import concurrently from 'concurrently';
import { randomBytes } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  dropDatabase,
  ensureDatabase,
  getDevelopmentDatabaseUrl,
} from './server/database';
import {
  assertServerInstalled,
  migrateDatabase,
  probePort,
  startServer,
  type ServerSettings,
} from './server/server';
import { ensureSeed } from './seed/ensureSeed';
import type { PanelConfig } from './preview/config';

const DATA_DIRECTORY = path.resolve(__dirname, '../.data');
const PANEL_PATH = path.join(DATA_DIRECTORY, 'panel.json');
const SERVER_LOG_PATH = path.join(DATA_DIRECTORY, 'server.log');

const API_PORT = Number(process.env.API_PORT ?? 8000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const API_URL = `http://127.0.0.1:${API_PORT}`;

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function assertPortsFree(): Promise<void> {
  for (const [variableName, port] of Object.entries({
    API_PORT,
    METRO_PORT,
    PREVIEW_PORT,
  })) {
    await probePort(port).catch((error: NodeJS.ErrnoException) => {
      const problem =
        error.code === 'EADDRINUSE'
          ? 'is in use: stop the program that uses it, or'
          : `is not usable (${error.code}):`;
      throw new Error(
        `Port ${port} ${problem} set ${variableName} to another port.`,
      );
    });
  }
}

/** The key is kept between runs, so that phones stay signed in. */
function loadSecretKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

function printSummary(panel: PanelConfig): void {
  const logins = panel.logins.map(
    ({ role, email, password }) => `  ${role.padEnd(15)}${email} / ${password}`,
  );
  console.log(
    [
      '',
      'Mastline is running. Ctrl-C stops everything.',
      `  App preview    http://127.0.0.1:${PREVIEW_PORT}`,
      `  API            ${API_URL} (log: ${path.relative('.', SERVER_LOG_PATH)})`,
      `  Web console    ${API_URL}/console`,
      `  Metro          http://127.0.0.1:${METRO_PORT}`,
      `  API key        ${panel.apiKey}`,
      'Test logins',
      ...logins,
      '',
    ].join('\n'),
  );
}

/** Resolves when the commands have exited. concurrently forwards `STOP_SIGNALS` to them. */
async function runClients(): Promise<void> {
  const env = {
    API_URL,
    PREVIEW_API_URL: API_URL,
    PREVIEW_PANEL_FILE: PANEL_PATH,
  };
  await concurrently(
    [
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mts --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
        env,
      },
      {
        name: 'metro',
        command: `react-native start --port ${METRO_PORT} --no-interactive`,
      },
      {
        name: 'telemetry',
        command: 'node --import tsx dev/simulator/main.ts',
        env,
      },
    ],
    { killOthersOn: ['failure'] },
  ).result.catch(() => {
    throw new Error(
      'Mastline stopped because one of its processes failed: see the output above.',
    );
  });
}

async function prepareDatabase(settings: ServerSettings): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (values.reset) {
    await dropDatabase(settings.DATABASE_URL);
    rmSync(settings.MEDIA_DIRECTORY, { recursive: true, force: true });
  }
  await ensureDatabase(settings.DATABASE_URL);
  await migrateDatabase(settings);
}

async function startDevelopment(stopSignal: AbortSignal): Promise<void> {
  assertServerInstalled();
  await assertPortsFree();
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const databaseUrl = getDevelopmentDatabaseUrl();
  const settings: ServerSettings = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: loadSecretKey(),
    // One directory per database, so that resetting one keeps the photos of another.
    MEDIA_DIRECTORY: path.join(
      DATA_DIRECTORY,
      'media',
      new URL(databaseUrl).pathname,
    ),
    PUBLIC_URL: API_URL,
  };
  await prepareDatabase(settings);

  const server = await startServer(settings, API_PORT, SERVER_LOG_PATH);
  try {
    stopSignal.throwIfAborted();
    // Without its server, a seed in progress fails at the next request.
    stopSignal.addEventListener('abort', () => server.stop());
    const panel = await ensureSeed(settings, server.url);
    stopSignal.throwIfAborted();
    writeFileSync(PANEL_PATH, JSON.stringify(panel));
    printSummary(panel);
    await runClients();
  } finally {
    await server.stop();
  }
}

const stopController = new AbortController();
STOP_SIGNALS.forEach(signal =>
  process.on(signal, () => stopController.abort()),
);

startDevelopment(stopController.signal).catch((error: Error) => {
  if (!stopController.signal.aborted) {
    console.error(error.message);
    process.exitCode = 1;
  }
});
