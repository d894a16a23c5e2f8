/** Posts the seeded fleet's readings as they fall due, starting with those missed since its last run. */
import { setTimeout as sleep } from 'node:timers/promises';
import { FLEET } from '../seed/fleet';
import { loadSeedState, saveSimulatedUntil } from '../seed/seedState';
import { IntegrationClient } from '../server/apiClient';
import { getDevelopmentDatabaseUrl } from '../server/database';
import { HISTORY_PERIOD_MS, computeFutureStates } from './model';
import { buildReadings, postReadings } from './readings';
import { MINUTE_MS } from './time';

const POLL_INTERVAL_MS = MINUTE_MS;

async function postDueReadings(
  databaseUrl: string,
  serverUrl: string,
): Promise<void> {
  const seedState = await loadSeedState(databaseUrl);
  if (seedState === null) {
    throw new Error('The database has no seed: run `npm run dev`.');
  }
  const { seededAt, simulatedUntil, apiKey } = seedState;
  const now = Date.now();
  const startTime = Math.max(simulatedUntil, now - HISTORY_PERIOD_MS);
  const readings = FLEET.flatMap(site => {
    const states = computeFutureStates(site, seededAt, now);
    return buildReadings(
      site,
      seededAt,
      states.filter(({ time }) => time > startTime),
    );
  });
  if (readings.length > FLEET.length) {
    console.log(`Catching up on ${readings.length} readings.`);
  }
  await postReadings(new IntegrationClient(serverUrl, apiKey), readings);
  await saveSimulatedUntil(databaseUrl, now);
}

async function runSimulator(): Promise<never> {
  const serverUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';
  for (;;) {
    // The server ignores replays, so the next poll can safely repeat a failed one.
    await postDueReadings(getDevelopmentDatabaseUrl(), serverUrl).catch(
      (error: Error) =>
        console.error(
          `Posting readings to ${serverUrl} failed: ${error.message}`,
        ),
    );
    await sleep(POLL_INTERVAL_MS);
  }
}

runSimulator();
