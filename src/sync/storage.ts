import type { KeyValueStore } from '../services/types';
import { UserFacingError } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';

/** Android's SQLite binds fewer than 999 variables in one statement. */
export const MAX_KEYS_PER_CALL = 900;

const VERSION_KEY = 'storageVersion';

/**
 * `MIGRATIONS[n]` upgrades the stored data from version n + 1. It must be idempotent, because the
 * app may be killed before the new version is written.
 */
const MIGRATIONS: ((storage: KeyValueStore) => Promise<void>)[] = [];
const STORAGE_VERSION = MIGRATIONS.length + 1;

const READ_MESSAGE = "Couldn't read the data saved on this phone.";
const WRITE_MESSAGE =
  "Couldn't save on this phone. Free up some storage and try again.";

export function createWriteError(cause: unknown): UserFacingError {
  return new UserFacingError(WRITE_MESSAGE, `Write failed: ${String(cause)}`);
}

/** Wraps `storage` so that calls run one at a time and fail with a message for the user. */
export function createSerialStorage(storage: KeyValueStore): KeyValueStore {
  const enqueue = createSerialQueue();

  function read<T>(operation: () => Promise<T>): Promise<T> {
    return enqueue(operation).catch(error => {
      throw new UserFacingError(READ_MESSAGE, `Read failed: ${String(error)}`);
    });
  }

  function write(operation: () => Promise<void>): Promise<void> {
    return enqueue(operation).catch(error => {
      throw createWriteError(error);
    });
  }

  return {
    getItem: key => read(() => storage.getItem(key)),
    getMany: keys => read(() => storage.getMany(keys)),
    getAllKeys: () => read(() => storage.getAllKeys()),
    setItem: (key, value) => write(() => storage.setItem(key, value)),
    setMany: entries => write(() => storage.setMany(entries)),
    removeItem: key => write(() => storage.removeItem(key)),
    removeMany: keys => write(() => storage.removeMany(keys)),
  };
}

export async function migrateStorage(storage: KeyValueStore): Promise<void> {
  const storedVersion = await storage.getItem(VERSION_KEY);
  const version = Number(storedVersion ?? STORAGE_VERSION);
  if (version > STORAGE_VERSION) {
    throw new Error(
      `Stored version=${version} is newer than supported version=${STORAGE_VERSION}`,
    );
  }
  for (const migrate of MIGRATIONS.slice(version - 1)) {
    await migrate(storage);
  }
  if (storedVersion !== String(STORAGE_VERSION)) {
    await storage.setItem(VERSION_KEY, String(STORAGE_VERSION));
  }
}
