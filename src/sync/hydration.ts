import { workStored } from '../redux/actions';
import { changesStored } from '../redux/replica/slice';
import { syncStatusChanged } from '../redux/syncStatus/slice';
import type { EntityName, RecordChange } from '../types/records';
import type { WorkspaceContext } from './context';
import type { Checkpoint } from './userStorage';

const RECORD_COLLECTION_PREFIX = 'record/';

/** Large entities that Home does not read. They load after the first screen is shown. */
const DEFERRED_ENTITIES: ReadonlySet<string> = new Set([
  'asset',
  'assetEvent',
  'fuelAudit',
  'photo',
  'taskSubmission',
  'ticketUpdate',
]);

export interface Hydration {
  checkpoint: Checkpoint | null;
  loadDeferredEntities(): Promise<void>;
}

/** Loads the outbox, the drafts and Home's entities. A failed read rejects. */
export async function hydrate(context: WorkspaceContext): Promise<Hydration> {
  const { storage, dispatch } = context;
  const checkpoint = await storage.readCheckpoint();
  const keys = await storage.listKeys();
  const entities = [...(checkpoint === null ? [] : keys.keys())]
    .filter(collection => collection.startsWith(RECORD_COLLECTION_PREFIX))
    .map(collection => collection.slice(RECORD_COLLECTION_PREFIX.length));

  async function loadEntities(isDeferred: boolean): Promise<void> {
    for (const entity of entities as EntityName[]) {
      if (DEFERRED_ENTITIES.has(entity) === isDeferred) {
        const records = await storage.readRecords(
          keys.get(RECORD_COLLECTION_PREFIX + entity) ?? [],
        );
        const changes = records.map((record): RecordChange => ({
          entity,
          id: record.id,
          record,
        }));
        dispatch(changesStored(changes));
      }
    }
  }

  await loadEntities(false);
  dispatch(workStored(await storage.readWork(keys)));
  if (checkpoint !== null) {
    const { hasDownloaded, clockOffsetMs, lastSyncedAt } = checkpoint;
    dispatch(syncStatusChanged({ hasDownloaded, clockOffsetMs, lastSyncedAt }));
  }

  return {
    checkpoint,
    async loadDeferredEntities() {
      await loadEntities(true);
      dispatch(syncStatusChanged({ isHydrated: true }));
    },
  };
}
