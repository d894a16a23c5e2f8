/** The sync simulation. docs/sync.md describes it and its options. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { format, parseArgs } from 'node:util';
import { Pool } from 'pg';
import { z } from 'zod';
import { SERVER_DIRECTORY } from '../../dev/server/server';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import { UserFacingError } from '../../src/utils/errors';
import { GENERATORS } from './generators/registry';
import type { Ledger } from './ledger';
import { createOrganisations, type Backend } from './organisation';
import { checkRestore, RESTORE_ORGANISATION_NAME } from './restore';
import { getOrganisationName, runSeed } from './runSeed';

/** From this many seeds on, every mutation type must have been applied. */
const MIN_COVERAGE_SEED_COUNT = 100;
/** They run without idempotency, until one detects it. */
const CONTROL_SEEDS = [-1, -2, -3, -4, -5, -6];

const PROGRESS_INTERVAL = 50;

const countSchema = z.coerce.number().int().positive();
const optionsSchema = z.object({
  seeds: countSchema.default(12),
  'first-seed': countSchema.default(1),
  concurrency: countSchema.default(3),
  trace: z.boolean().default(false),
});

const totals = { passed: 0, failed: 0 };
const appliedCounts = new Map<string, number>();
const refusalCounts = new Map<string, number>();

function reportResult(name: string, violations: readonly string[]): void {
  totals[violations.length === 0 ? 'passed' : 'failed'] += 1;
  if (violations.length > 0) {
    console.log([`FAIL ${name}`, ...new Set(violations)].join('\n  '));
  }
}

function addCounts(counts: Map<string, number>, keys: string[]): void {
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
}

function printCounts(title: string, counts: Map<string, number>): void {
  const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
  console.log(
    `${title}: ${total} (${[...counts]
      .sort()
      .map(([key, count]) => `${key} ${count}`)
      .join(', ')})`,
  );
}

function printFirstServerError(logPath: string): void {
  const [traceback] =
    /^Traceback.*\n(?: .*\n)*.*/m.exec(readFileSync(logPath, 'utf8')) ?? [];
  if (traceback) {
    console.log(`The server's first error:\n${traceback}`);
  }
}

function listServerMutationTypes(): string[] {
  const openApi = JSON.parse(
    readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), 'utf8'),
  );
  return Object.keys(
    openApi.components.schemas.SyncMutation.discriminator.mapping,
  );
}

async function runSeeds(
  backend: Backend,
  seeds: number[],
  concurrency: number,
  onResult: (seed: number, ledger: Ledger) => void,
): Promise<void> {
  const remainingSeeds = seeds.values();
  const runWorker = async () => {
    for (const seed of remainingSeeds) {
      onResult(seed, await runSeed(backend, seed));
    }
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}

/** Makes the temporary database forget applied ids, and expects the checks to notice. */
async function checkDetectionWithoutIdempotency(
  backend: Backend,
): Promise<string[]> {
  await backend.database.query(`
    CREATE FUNCTION forget_mutation_id() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN NEW.id := gen_random_uuid(); RETURN NEW; END';
    CREATE TRIGGER forget_mutation_id BEFORE INSERT ON applied_mutation
      FOR EACH ROW EXECUTE FUNCTION forget_mutation_id()`);
  for (const seed of CONTROL_SEEDS) {
    const { violations } = await runSeed(backend, seed);
    const violation = violations.find(text =>
      /^(Replay was refused|Wrong effect)/.test(text),
    );
    if (violation) {
      console.log(
        `Without idempotency, seed ${seed} fails as expected: ${violation}`,
      );
      return [];
    }
  }
  return ['No seed noticed that idempotency was removed'];
}

/** The app logs the write failures that the simulation injects. Anything else that it logs is a defect. */
function reportLoggedError(...values: unknown[]): void {
  if (!values.some(value => value instanceof UserFacingError)) {
    reportResult('logged error', [format(...values)]);
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string' },
      'first-seed': { type: 'string' },
      concurrency: { type: 'string' },
      trace: { type: 'boolean' },
    },
  });
  const options = optionsSchema.parse(values);
  const seeds = Array.from(
    { length: options.seeds },
    (_, index) => options['first-seed'] + index,
  );
  const types = listServerMutationTypes();
  reportResult(
    'generators',
    types
      .filter(type => !(type in GENERATORS))
      .map(type => `No generator for type=${type}`),
  );

  // Jobs would change records between a device's last pull and the comparison.
  const { url, settings, logPath, stop } = await startTemporaryServer(
    'simulation',
    {
      SCHEDULER_ENABLED: 'false',
    },
  );
  const backend = {
    url,
    database: new Pool({ connectionString: settings.DATABASE_URL }),
    mediaDirectory: settings.MEDIA_DIRECTORY,
  };
  // A rejection inside the app is reported like any failure, so that the server is still stopped.
  process.on('unhandledRejection', error =>
    reportResult('unhandled rejection', [String((error as Error).stack)]),
  );
  console.warn = reportLoggedError;
  console.error = reportLoggedError;
  try {
    await createOrganisations(settings, [
      RESTORE_ORGANISATION_NAME,
      ...[...seeds, ...CONTROL_SEEDS].map(getOrganisationName),
    ]);
    reportResult('backup and restore', await checkRestore(backend, settings));
    await runSeeds(backend, seeds, options.concurrency, (seed, ledger) => {
      if (options.trace) {
        console.log(ledger.trace.join('\n'));
      }
      addCounts(
        appliedCounts,
        ledger.appliedActions
          .filter(action => action.device)
          .map(action => action.input.type),
      );
      addCounts(refusalCounts, ledger.refusals);
      reportResult(`seed ${seed}`, ledger.violations);
      if (seed % PROGRESS_INTERVAL === 0) {
        console.log(`Finished seed ${seed}`);
      }
    });
    printFirstServerError(logPath);
    printCounts('Applied from devices', appliedCounts);
    printCounts('Refused', refusalCounts);
    if (seeds.length >= MIN_COVERAGE_SEED_COUNT) {
      reportResult(
        'coverage',
        types
          .filter(type => !appliedCounts.has(type))
          .map(type => `No device applied type=${type}`),
      );
    }
    reportResult(
      'detection without idempotency',
      await checkDetectionWithoutIdempotency(backend),
    );
  } finally {
    await backend.database.end();
    await stop();
  }
  console.log(`${totals.passed} passed, ${totals.failed} failed`);
  process.exitCode = totals.failed === 0 ? 0 : 1;
}

main().catch(error => {
  console.log(error);
  process.exitCode = 1;
});
