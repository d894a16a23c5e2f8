/** The seed's own bookkeeping. It has a separate schema, which the server's migrations ignore. */
import { queryDatabase } from '../server/database';

export interface SeedState {
  seededAt: number;
  /** The simulator has posted every reading up to this time. */
  simulatedUntil: number;
  apiKey: string;
}

const CREATE_TABLE = `
  CREATE SCHEMA IF NOT EXISTS dev;
  CREATE TABLE IF NOT EXISTS dev.seed_state (
    seeded_at timestamptz NOT NULL, simulated_until timestamptz NOT NULL, api_key text NOT NULL
  )`;

export async function ensureSeedStateTable(databaseUrl: string): Promise<void> {
  await queryDatabase(databaseUrl, CREATE_TABLE);
}

/** Returns null unless a seed has run to its end. */
export async function loadSeedState(
  databaseUrl: string,
): Promise<SeedState | null> {
  const [row] = await queryDatabase<{
    seeded_at: Date;
    simulated_until: Date;
    api_key: string;
  }>(databaseUrl, 'SELECT * FROM dev.seed_state');
  return row
    ? {
        seededAt: row.seeded_at.getTime(),
        simulatedUntil: row.simulated_until.getTime(),
        apiKey: row.api_key,
      }
    : null;
}

export async function insertSeedState(
  databaseUrl: string,
  seededAt: number,
  apiKey: string,
): Promise<void> {
  await queryDatabase(
    databaseUrl,
    'INSERT INTO dev.seed_state VALUES ($1, $1, $2)',
    [new Date(seededAt), apiKey],
  );
}

export async function saveSimulatedUntil(
  databaseUrl: string,
  time: number,
): Promise<void> {
  await queryDatabase(
    databaseUrl,
    'UPDATE dev.seed_state SET simulated_until = $1',
    [new Date(time)],
  );
}
