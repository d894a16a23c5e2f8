import { v5 } from 'uuid';
import type { KeyValueStore } from '../services/types';
import type { WorkChanges } from '../types/outbox';
import type { EntityRecord, RecordChange } from '../types/records';
import { splitIntoChunks } from '../utils/arrays';
import { MAX_KEYS_PER_CALL } from './storage';

const WORK_KINDS = ['entries', 'photos', 'drafts'] as const;
const TOMBSTONE = 'null';

/** How far the replica is downloaded. Stored records without a checkpoint are invalid. */
export interface Checkpoint {
  cursor: string;
  hasDownloaded: boolean;
  clockOffsetMs: number | null;
  lastSyncedAt: string | null;
}

/** Names one user's storage keys and files on one server. Short, because every key repeats it. */
export function getScopeId(serverUrl: string, userId: string): string {
  return v5(`${serverUrl}/${userId}`, v5.URL).slice(-12);
}

/**
 * One user's stored data:
 *
 *     <scopeId>/checkpoint
 *     <scopeId>/record/<entity>/<id>
 *     <scopeId>/entries/<id>, <scopeId>/photos/<id>, <scopeId>/drafts/<id>
 */
export class UserStorage {
  private readonly storage: KeyValueStore;
  private readonly prefix: string;
  private readonly recordPrefix: string;
  private readonly checkpointKey: string;

  constructor(storage: KeyValueStore, scopeId: string) {
    this.storage = storage;
    this.prefix = `${scopeId}/`;
    this.recordPrefix = `${scopeId}/record/`;
    this.checkpointKey = `${scopeId}/checkpoint`;
  }

  /** Returns the user's keys by collection: `record/<entity>`, or a kind of work. */
  async listKeys(): Promise<Map<string, string[]>> {
    const keysByCollection = new Map<string, string[]>();
    let collectionPrefix = '';
    let collectionKeys: string[] | undefined;
    for (const key of await this.storage.getAllKeys()) {
      // Neighbouring keys usually share a collection, which saves parsing most of them.
      if (collectionKeys === undefined || !key.startsWith(collectionPrefix)) {
        if (!key.startsWith(this.prefix) || key === this.checkpointKey) {
          continue;
        }
        collectionPrefix = key.slice(0, key.lastIndexOf('/') + 1);
        const collection = collectionPrefix.slice(this.prefix.length, -1);
        collectionKeys = keysByCollection.get(collection) ?? [];
        keysByCollection.set(collection, collectionKeys);
      }
      collectionKeys.push(key);
    }
    return keysByCollection;
  }

  async readCheckpoint(): Promise<Checkpoint | null> {
    const json = await this.storage.getItem(this.checkpointKey);
    return json === null ? null : JSON.parse(json);
  }

  readRecords(keys: readonly string[]): Promise<EntityRecord[]> {
    return this.readValues(keys);
  }

  async readWork(keys: Map<string, string[]>): Promise<WorkChanges> {
    const work: WorkChanges = {};
    for (const kind of WORK_KINDS) {
      const items = await this.readValues<{ id: string }>(keys.get(kind) ?? []);
      Object.assign(work, {
        [kind]: Object.fromEntries(items.map(item => [item.id, item])),
      });
    }
    return work;
  }

  /** Writes the checkpoint last, so that an interrupted page is downloaded again. */
  async writePage(
    changes: readonly RecordChange[],
    checkpoint: Checkpoint,
  ): Promise<void> {
    const records = new Map(
      changes.map(({ entity, id, record }) => [
        `${this.recordPrefix}${entity}/${id}`,
        record,
      ]),
    );
    const values = [...records]
      .filter(([, record]) => record !== null)
      .map(([key, record]) => [key, JSON.stringify(record)]);
    for (const chunk of splitIntoChunks(values, MAX_KEYS_PER_CALL)) {
      await this.storage.setMany(Object.fromEntries(chunk));
    }
    await this.removeKeys(
      [...records.keys()].filter(key => records.get(key) === null),
    );
    await this.storage.setItem(this.checkpointKey, JSON.stringify(checkpoint));
  }

  /**
   * Applies `changes` in one transaction if they write anything. AsyncStorage cannot set and
   * remove in one call, so removals are first written as tombstones, which reads skip.
   */
  async writeWork(changes: WorkChanges): Promise<void> {
    const values: Record<string, string> = {};
    for (const kind of WORK_KINDS) {
      for (const [id, item] of Object.entries(changes[kind] ?? {})) {
        values[`${this.prefix}${kind}/${id}`] = JSON.stringify(item);
      }
    }
    const keys = Object.keys(values);
    const removedKeys = keys.filter(key => values[key] === TOMBSTONE);
    if (removedKeys.length === keys.length) {
      await this.removeKeys(removedKeys);
      return;
    }
    await this.storage.setMany(values);
    // The changes are committed, and a tombstone that stays is harmless.
    await this.removeKeys(removedKeys).catch(() => undefined);
  }

  deleteCheckpoint(): Promise<void> {
    return this.storage.removeItem(this.checkpointKey);
  }

  async deleteReplica(): Promise<void> {
    await this.deleteCheckpoint();
    const keys = await this.storage.getAllKeys();
    await this.removeKeys(
      keys.filter(key => key.startsWith(this.recordPrefix)),
    );
  }

  private async readValues<T>(keys: readonly string[]): Promise<T[]> {
    const values: T[] = [];
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      for (const json of Object.values(await this.storage.getMany(chunk))) {
        if (json !== null && json !== TOMBSTONE) {
          values.push(JSON.parse(json));
        }
      }
    }
    return values;
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      await this.storage.removeMany(chunk);
    }
  }
}
