import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const STARTUP_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 200;

/** The server's environment variables. */
export interface ServerSettings extends Record<string, string> {
  DATABASE_URL: string;
  SECRET_KEY: string;
  MEDIA_DIRECTORY: string;
  PUBLIC_URL: string;
}

export interface RunningServer {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function assertServerInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    throw new Error(
      "The server's packages are missing: run `python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt`.",
    );
  }
}

function getProcessOptions(settings: ServerSettings) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...settings } };
}

async function runPythonModule(settings: ServerSettings, args: string[], input = ''): Promise<string> {
  const execution = promisify(execFile)(PYTHON_PATH, ['-m', ...args], getProcessOptions(settings));
  execution.child.stdin?.end(input);
  return (await execution).stdout;
}

export async function migrateDatabase(settings: ServerSettings): Promise<void> {
  await runPythonModule(settings, ['alembic', 'upgrade', 'head']);
}

/** Runs `python -m mastline`, and returns its standard output. */
export function runServerCommand(settings: ServerSettings, args: string[], input?: string): Promise<string> {
  return runPythonModule(settings, ['mastline', ...args], input);
}

export async function createOrganisation(
  settings: ServerSettings,
  organisation: { name: string; timeZone: string; adminName: string; adminEmail: string; password: string },
): Promise<void> {
  await runServerCommand(
    settings,
    [
      'create-organisation',
      `--name=${organisation.name}`,
      `--time-zone=${organisation.timeZone}`,
      `--admin-name=${organisation.adminName}`,
      `--admin-email=${organisation.adminEmail}`,
    ],
    `${organisation.password}\n`,
  );
}

/** Binds and releases `requestedPort`, or any free port if it is 0. Rejects if it is in use. */
export async function probePort(requestedPort: number): Promise<number> {
  const listener = createServer().listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Returns false if the process exits, or the timeout passes, before `/health` answers 200. */
async function waitUntilHealthy(url: string, child: ChildProcess): Promise<boolean> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

/** Starts uvicorn. Its output is appended to `logPath`, or else shown in the terminal. */
export async function startServer(settings: ServerSettings, port: number, logPath?: string): Promise<RunningServer> {
  // Otherwise another process on this port could answer the health check.
  await probePort(port);
  const output = logPath ? openSync(logPath, 'a') : 'inherit';
  const child = spawn(
    PYTHON_PATH,
    ['-m', 'uvicorn', 'mastline.main:app', `--port=${port}`, '--timeout-graceful-shutdown=3'],
    { ...getProcessOptions(settings), stdio: ['ignore', output, output] },
  );
  if (output !== 'inherit') {
    closeSync(output);
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!hasExited(child)) {
      child.kill(signal);
      await once(child, 'exit');
    }
  }

  const url = `http://127.0.0.1:${port}`;
  if (!(await waitUntilHealthy(url, child))) {
    await stop('SIGKILL');
    const log = logPath ? readFileSync(logPath, 'utf8') : '';
    throw new Error(`The server did not start on port=${port}.\n${log}`);
  }
  return { url, stop };
}
