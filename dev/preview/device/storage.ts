import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FileStore, KeyValueStore } from '../../../src/services/types';
import { deviceControls } from './deviceState';
import { network } from './network';

function assertFreeSpace(): void {
  if (deviceControls.getState().isStorageFull) {
    throw new Error('Write failed: isStorageFull=true');
  }
}

/** AsyncStorage's browser build keeps its entries in IndexedDB. */
export function createKeyValueStore(databaseName: string): KeyValueStore {
  const database = createAsyncStorage(databaseName);
  return {
    getItem: key => database.getItem(key),
    getMany: keys => database.getMany(keys),
    getAllKeys: () => database.getAllKeys(),
    removeItem: key => database.removeItem(key),
    removeMany: keys => database.removeMany(keys),
    async setItem(key, value) {
      assertFreeSpace();
      await database.setItem(key, value);
    },
    async setMany(entries) {
      assertFreeSpace();
      await database.setMany(entries);
    },
  };
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stores each file as a data URL under its path. */
export function createFileStore(): FileStore {
  const files = createKeyValueStore('mastline-files');
  return {
    async copyFile(sourceUri, path) {
      await files.setItem(path, await readDataUrl(await readBlob(sourceUri)));
    },

    getFileUri: path => files.getItem(path),

    async appendToFormData(formData, fieldName, { path }) {
      const dataUrl = await files.getItem(path);
      if (dataUrl === null) {
        throw new Error(`No file at path=${path}`);
      }
      formData.append(fieldName, await readBlob(dataUrl));
    },

    async downloadFile(url, headers, path) {
      const response = await network.fetch(url, { headers });
      if (response.status !== 200) {
        throw new Error(
          `Download of url=${url} failed: status=${response.status}`,
        );
      }
      await files.setItem(path, await readDataUrl(await response.blob()));
    },

    async deletePath(path) {
      const keys = await files.getAllKeys();
      await files.removeMany(
        keys.filter(key => key === path || key.startsWith(`${path}/`)),
      );
    },
  };
}
