/** Follows docs/backup.md with the real tools, while devices hold newer data and unsent work. */
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Pool } from 'pg';
import { ApiClient, buildMutation } from '../../dev/server/apiClient';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/database';
import {
  findFreePort,
  runServerCommand,
  startServer,
  type ServerSettings,
} from '../../dev/server/server';
import type { Device } from './device';
import { POSITION } from './generators/context';
import {
  getEmail,
  PASSWORD,
  populateOrganisation,
  type Backend,
} from './organisation';
import { Random } from './random';
import { World } from './world';

export const RESTORE_ORGANISATION_NAME = 'restore';

const runProgram = promisify(execFile);

async function takeBackup(
  settings: ServerSettings,
  directory: string,
): Promise<void> {
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${directory}/database.dump`,
    settings.DATABASE_URL,
  ]);
  await cp(settings.MEDIA_DIRECTORY, `${directory}/media`, { recursive: true });
}

async function restoreBackup(
  settings: ServerSettings,
  directory: string,
): Promise<void> {
  await cp(`${directory}/media`, settings.MEDIA_DIRECTORY, { recursive: true });
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${settings.DATABASE_URL}`,
    `${directory}/database.dump`,
  ]);
  await runServerCommand(settings, ['rotate-epoch']);
}

/** Moves the change counter past the devices' cursors, so that only the epoch reveals the restore. */
async function advanceChangeCounter(serverUrl: string): Promise<void> {
  const admin = await ApiClient.signIn(serverUrl, {
    email: getEmail(RESTORE_ORGANISATION_NAME, 'admin'),
    password: PASSWORD,
  });
  await admin.sendMutations(
    Array.from({ length: 10 }, (_, index) =>
      buildMutation('user.update', {
        id: admin.user.id,
        name: `Admin ${index}`,
      }),
    ),
  );
}

/** Returns the violations. Only work that was synced between backup and restore may be lost. */
export async function checkRestore(
  backend: Backend,
  settings: ServerSettings,
): Promise<string[]> {
  const random = new Random(RESTORE_ORGANISATION_NAME);
  const { ticketId } = await populateOrganisation(
    backend,
    RESTORE_ORGANISATION_NAME,
    random,
  );
  const world = new World(
    backend,
    RESTORE_ORGANISATION_NAME,
    ['technician1', 'supervisor1'],
    random,
  );
  const technician = world.devices[0] as Device;

  async function addComment(text: string): Promise<string> {
    const [id, photoId] = [random.createId(), random.createId()];
    await world.performAction(technician, {
      id,
      input: {
        type: 'ticket.comment',
        payload: { id: ticketId, text, photoIds: [photoId] },
        location: POSITION,
      },
      photos: [{ id: photoId, ownerType: 'ticket', ownerId: ticketId }],
    });
    return id;
  }

  const directory = await mkdtemp(path.join(tmpdir(), 'mastline-restore-'));
  const restoredSettings = {
    ...settings,
    DATABASE_URL: await createTemporaryDatabase('restore'),
    MEDIA_DIRECTORY: path.join(directory, 'restored-media'),
  };
  try {
    await world.startDevices();
    await addComment('Synced before the backup');
    await world.settle();
    await takeBackup(settings, directory);
    const lostId = await addComment('Synced after the backup');
    await world.settle();
    technician.setOnline(false);
    await addComment('Still in the outbox');

    await restoreBackup(restoredSettings, directory);
    world.ledger.forgetAction(lostId);
    const server = await startServer(
      restoredSettings,
      await findFreePort(),
      path.join(directory, 'server.log'),
    );
    const database = new Pool({
      connectionString: restoredSettings.DATABASE_URL,
    });
    try {
      await advanceChangeCounter(server.url);
      world.switchBackend({
        url: server.url,
        database,
        mediaDirectory: restoredSettings.MEDIA_DIRECTORY,
      });
      await world.settle();
      await world.checkOutcome();
    } finally {
      await database.end();
      await server.stop();
    }
  } finally {
    await dropDatabase(restoredSettings.DATABASE_URL);
    await rm(directory, { recursive: true });
  }

  const { appliedActions, violations } = world.ledger;
  return appliedActions.length === 2
    ? violations
    : [
        ...violations,
        `Expected 2 applied comments, got ${appliedActions.length}`,
      ];
}
