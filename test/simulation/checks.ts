import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { components } from '../../src/api/schema';
import { selectQueueItems } from '../../src/redux/outbox/selectors';
import { getMutationDefinition } from '../../src/rules/mutations/registry';
import type { Device } from './device';
import { buildPhotoContent } from './deviceStorage';
import type { Action, Ledger } from './ledger';
import type { Backend } from './organisation';

type JsonRecord = Record<string, unknown>;

/** True if the sync queue shows the action as failed, or as waiting for a failed one, and why. */
function isShownAsFailed({ id, device }: Action): boolean {
  const item =
    device &&
    selectQueueItems(device.state).find(candidate => candidate.id === id);
  return (
    (item?.state === 'failed' || item?.state === 'blocked') &&
    Boolean(item.reason)
  );
}

function isAccountedFor(action: Action): boolean {
  return action.isApplied || action.isDiscarded || isShownAsFailed(action);
}

export function checkActions(ledger: Ledger): void {
  for (const action of ledger.actions.values()) {
    const { id, input, device } = action;
    if (device === null || getMutationDefinition(input.type).isBackground) {
      continue;
    }
    const hasDraft = device.state.drafts.table.get(id) !== undefined;
    if (isAccountedFor(action)) {
      if (hasDraft) {
        ledger.recordViolation(
          `Draft outlived its submit: ${input.type} id=${id}`,
        );
      }
    } else if (action.isSaved || (action.isDraftSaved && !hasDraft)) {
      ledger.recordViolation(`Action was lost: ${input.type} id=${id}`);
    }
  }
}

async function listStoredPhotoIds(
  { database, mediaDirectory }: Backend,
  photoIds: string[],
): Promise<string[]> {
  const { rows } = await database.query(
    'SELECT id, org_id FROM photo WHERE id = ANY($1)',
    [photoIds],
  );
  const storedIds: string[] = [];
  for (const { id, org_id: orgId } of rows) {
    const content = buildPhotoContent(id);
    const hash = createHash('sha256').update(content).digest('hex');
    const file = await readFile(
      path.join(mediaDirectory, 'photos', orgId, hash.slice(0, 2), hash),
    ).catch(() => null);
    if (file?.equals(content)) {
      storedIds.push(id);
    }
  }
  return storedIds;
}

/** An applied action's photos are on the server; a failed one's are at least still on the device. */
export async function checkPhotos(
  backend: Backend,
  ledger: Ledger,
): Promise<void> {
  const actions = [...ledger.actions.values()].filter(
    action => !action.isDiscarded && isAccountedFor(action),
  );
  const storedIds = await listStoredPhotoIds(
    backend,
    actions.flatMap(action => action.photos.map(photo => photo.id)),
  );
  for (const { photos, isApplied, device, input } of actions) {
    const localIds = isApplied
      ? []
      : [...(device?.fileStore.files.values() ?? [])];
    for (const { id } of photos.filter(
      photo => !storedIds.includes(photo.id) && !localIds.includes(photo.id),
    )) {
      ledger.recordViolation(`Photo did not arrive: id=${id} of ${input.type}`);
    }
  }
}

async function downloadReplica(
  serverUrl: string,
  device: Device,
): Promise<Map<string, JsonRecord>> {
  const headers = {
    Authorization: `Bearer ${device.state.session.current?.token}`,
  };
  const response = await fetch(`${serverUrl}/changes`, { headers });
  const page: components['schemas']['ChangesResponse'] = await response.json();
  if (!response.ok || page.hasMore) {
    throw new Error(
      `Expected one page for email=${device.email}, got status=${response.status}`,
    );
  }
  return new Map(
    page.changes.flatMap(({ entity, id, record }) =>
      record ? [[`${entity}/${id}`, record]] : [],
    ),
  );
}

/** Compares a fresh download with the records in the device's memory and in its storage. */
export async function checkReplica(
  serverUrl: string,
  device: Device,
  ledger: Ledger,
): Promise<void> {
  const expectedRecords = await downloadReplica(serverUrl, device);
  const { replica, outbox } = device.state;
  const tables = outbox.entries.some(entry => entry.status === 'pending')
    ? replica.server
    : replica.local;
  const copies: Record<string, [string, JsonRecord][]> = {
    memory: Object.entries(tables).flatMap(([entity, table]) =>
      table
        .getValues()
        .map((record): [string, JsonRecord] => [
          `${entity}/${record.id}`,
          record,
        ]),
    ),
    storage: [...device.storage.values].flatMap(
      ([key, json]): [string, JsonRecord][] => {
        const [, recordKey] = key.split('/record/');
        return recordKey ? [[recordKey, JSON.parse(json)]] : [];
      },
    ),
  };
  for (const [location, entries] of Object.entries(copies)) {
    const records = new Map(entries);
    for (const key of new Set([...records.keys(), ...expectedRecords.keys()])) {
      const [record, expected] = [records.get(key), expectedRecords.get(key)];
      if (!isDeepStrictEqual(record, expected)) {
        const difference =
          record && expected
            ? `differs in ${Object.keys(expected).filter(field => !isDeepStrictEqual(record[field], expected[field]))}`
            : `is ${record ? 'unexpected' : 'missing'}`;
        ledger.recordViolation(
          `Replica diverged: ${key} ${difference}, in the ${location} of ${device.email}`,
        );
      }
    }
  }
}
