import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from './database';
import { assertServerInstalled, findFreePort, migrateDatabase, startServer, type ServerSettings } from './server';

export interface TemporaryServer {
  url: string;
  settings: ServerSettings;
  logPath: string;
  /** Stops the server, and deletes its database, media and log. */
  stop(): Promise<void>;
}

/** Starts the real server on a free port, with an empty, migrated database of its own. */
export async function startTemporaryServer(
  prefix: string,
  extraSettings: Record<string, string> = {},
): Promise<TemporaryServer> {
  assertServerInstalled();
  const databaseUrl = await createTemporaryDatabase(prefix);
  const directory = await mkdtemp(path.join(tmpdir(), `mastline-${prefix}-`));
  const logPath = path.join(directory, 'server.log');

  async function deleteData(): Promise<void> {
    await dropDatabase(databaseUrl);
    await rm(directory, { recursive: true });
  }

  try {
    const port = await findFreePort();
    const settings: ServerSettings = {
      DATABASE_URL: databaseUrl,
      SECRET_KEY: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      ...extraSettings,
    };
    await migrateDatabase(settings);
    const server = await startServer(settings, port, logPath);
    return {
      url: server.url,
      settings,
      logPath,
      async stop() {
        await server.stop();
        await deleteData();
      },
    };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
