import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/mastline_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(databaseUrl: string, sql: string, values?: unknown[]): Promise<QueryResultRow[]> {
  return queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql, values);
}

/** Returns true if the database had to be created. */
export async function ensureDatabase(databaseUrl: string): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length > 0) {
    return false;
  }
  await queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );
  return true;
}

/** Creates a uniquely named database beside the development database, and returns its URL. */
export async function createTemporaryDatabase(prefix: string): Promise<string> {
  const name = `mastline_${prefix}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
