import { existsSync } from 'node:fs';
import type { PanelConfig } from '../preview/config';
import { queryDatabase } from '../server/database';
import { runServerCommand, type ServerSettings } from '../server/server';
import { backdateFuelLossAlarms, backdateNotifications } from './backdating';
import type { SeedContext } from './context';
import { FLEET } from './fleet';
import { seedMinorAlarms } from './seedAlarms';
import { seedAssets } from './seedAssets';
import { seedFills, seedTelemetry } from './seedFuel';
import { seedOrganisation } from './seedOrganisation';
import {
  ensureSeedStateTable,
  insertSeedState,
  loadSeedState,
} from './seedState';
import { seedTasks } from './seedTasks';
import { seedTickets } from './seedTickets';
import { TEST_LOGINS } from './team';

/** The scheduler would run these jobs within minutes, but their results belong on the first screen. */
async function runJobs(context: SeedContext): Promise<void> {
  const runJob = (name: string) =>
    runServerCommand(context.settings, ['run-job', name]);
  await Promise.all(
    ['analyse-fuel', 'mark-missed-tasks', 'send-task-reminders'].map(runJob),
  );
  await backdateFuelLossAlarms(context);
  await runJob('notify-overdue-tickets');
  await backdateNotifications(context);
}

async function runStep<Result>(
  label: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const startTime = performance.now();
  const result = await action();
  console.log(
    `  ${label} (${((performance.now() - startTime) / 1000).toFixed(1)} s)`,
  );
  return result;
}

/** Returns the API key. */
async function seedDatabase(
  settings: ServerSettings,
  serverUrl: string,
): Promise<string> {
  console.log('Seeding the development database. This happens once.');
  const seededAt = Date.now();
  const context = await runStep(`Team and ${FLEET.length} sites`, () =>
    seedOrganisation(settings, serverUrl, seededAt),
  );
  await Promise.all([
    runStep('A month of telemetry', () => seedTelemetry(context)),
    runStep('Fuel fills and receipts', () => seedFills(context)),
    runStep('Assets', () => seedAssets(context)),
  ]);
  await runStep('Alarms', () => seedMinorAlarms(context));
  await runStep('Tickets', () => seedTickets(context));
  await runStep('Checklists, tasks and audits', () => seedTasks(context));
  await runStep('Fuel analysis and reminders', () => runJobs(context));
  await insertSeedState(
    settings.DATABASE_URL,
    seededAt,
    context.integration.apiKey,
  );
  return context.integration.apiKey;
}

async function assertDatabaseEmpty(databaseUrl: string): Promise<void> {
  const [organisation] = await queryDatabase<{ database_name: string }>(
    databaseUrl,
    'SELECT current_database() AS database_name FROM organisation LIMIT 1',
  );
  if (organisation) {
    throw new Error(
      `Database ${organisation.database_name} has data but no complete seed: run \`npm run dev -- --reset\` to erase and seed it, or set DATABASE_URL.`,
    );
  }
}

/** Seeds the migrated database behind `serverUrl`, unless that has been done before. */
export async function ensureSeed(
  settings: ServerSettings,
  serverUrl: string,
): Promise<PanelConfig> {
  await ensureSeedStateTable(settings.DATABASE_URL);
  let apiKey = (await loadSeedState(settings.DATABASE_URL))?.apiKey;
  if (apiKey === undefined) {
    await assertDatabaseEmpty(settings.DATABASE_URL);
    apiKey = await seedDatabase(settings, serverUrl);
  } else if (!existsSync(settings.MEDIA_DIRECTORY)) {
    console.warn(
      `The seed's photos are not in ${settings.MEDIA_DIRECTORY}: run \`npm run dev -- --reset\` to erase the database and seed it again.`,
    );
  }
  return {
    apiKey,
    sites: FLEET.map(({ code, name, lat, lng }) => ({ code, name, lat, lng })),
    logins: TEST_LOGINS,
  };
}
