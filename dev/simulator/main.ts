/** Posts the seeded fleet's readings as they fall due, starting with those missed since its last run. */
import { setTimeout as sleep } from 'node:timers/promises';
import { FLEET } from '../seed/fleet';
import { loadSeedState, saveSimulatedUntil } from '../seed/seedState';
import { IntegrationClient } from '../server/apiClient';
import { getDevelopmentDatabaseUrl, queryDatabase } from '../server/database';
import {
  HISTORY_PERIOD_MS,
  computeFutureStates,
  type LoggedFill,
} from './model';
import { buildReadings, postReadings } from './readings';
import { MINUTE_MS } from './time';

const POLL_INTERVAL_MS = MINUTE_MS;

function loadLoggedFills(
  databaseUrl: string,
  seededAt: number,
): Promise<(LoggedFill & { siteCode: string })[]> {
  return queryDatabase(
    databaseUrl,
    `SELECT site.code AS "siteCode", date_part('epoch', fill.at) * 1000 AS time, fill.litres
     FROM fuel_fill AS fill JOIN site ON site.id = fill.site_id
     WHERE fill.at > $1`,
    [new Date(seededAt)],
  );
}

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
  const loggedFills = await loadLoggedFills(databaseUrl, seededAt);
  const readings = FLEET.flatMap(site => {
    const states = computeFutureStates(
      site,
      seededAt,
      now,
      loggedFills.filter(({ siteCode }) => siteCode === site.code),
    );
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
