import type { ApiClient } from '../api/client';
import { workspaceSwitched } from '../redux/actions';
import type { AppStore } from '../redux/store';
import { syncStatusChanged } from '../redux/syncStatus/slice';
import type { KeyValueStore } from '../services/types';
import type { Notification } from '../types/records';
import type { Environment } from '../utils/environment';
import type { SyncServices, WorkspaceContext } from './context';
import { Drafts } from './drafts';
import { hydrate } from './hydration';
import { Outbox } from './outbox';
import { OutboxRunner } from './outboxRunner';
import { PhotoFiles } from './photoFiles';
import { PhotoQueue } from './photoQueue';
import { Puller } from './puller';
import { SyncEngine } from './syncEngine';
import { getScopeId, UserStorage } from './userStorage';
import { WorkStore } from './workStore';

/** Everything that belongs to one signed-in user on one server. */
export interface Workspace {
  scopeId: string;
  outbox: Outbox;
  drafts: Drafts;
  photos: PhotoQueue;
  files: PhotoFiles;
  engine: SyncEngine;
  /** Resolves when every stored entity is loaded, or loading has failed. */
  hydrated: Promise<void>;
  close(): void;
}

export interface WorkspaceOptions {
  serverUrl: string;
  userId: string;
  store: AppStore;
  api: ApiClient;
  storage: KeyValueStore;
  services: SyncServices;
  environment: Environment;
  onNotification(notification: Notification): void;
}

function createContext(
  options: WorkspaceOptions,
  isClosed: () => boolean,
): WorkspaceContext {
  const { api, environment, serverUrl, services, storage, store } = options;
  const scopeId = getScopeId(serverUrl, options.userId);

  function guard<Args extends unknown[], Result>(
    operation: (...args: Args) => Result,
  ): (...args: Args) => Result {
    return (...args) => {
      if (isClosed()) {
        throw new Error(`Workspace scopeId=${scopeId} is closed`);
      }
      return operation(...args);
    };
  }

  const guardedStorage: KeyValueStore = {
    getItem: guard(storage.getItem),
    getMany: guard(storage.getMany),
    getAllKeys: guard(storage.getAllKeys),
    setItem: guard(storage.setItem),
    setMany: guard(storage.setMany),
    removeItem: guard(storage.removeItem),
    removeMany: guard(storage.removeMany),
  };
  return {
    serverUrl,
    scopeId,
    services,
    environment,
    api: { request: guard(api.request) },
    storage: new UserStorage(guardedStorage, scopeId),
    getState: guard(store.getState),
    dispatch: guard(store.dispatch),
  };
}

/** Resolves once Home can be shown. The remaining entities load, and sync starts, afterwards. */
export async function openWorkspace(
  options: WorkspaceOptions,
): Promise<Workspace> {
  let isClosed = false;
  const context = createContext(options, () => isClosed);
  context.dispatch(workspaceSwitched(options.userId));
  const { checkpoint, loadDeferredEntities } = await hydrate(context);

  const files = new PhotoFiles(context);
  const work = new WorkStore(context, files);
  const puller = new Puller(context, files, checkpoint, {
    onNotification: options.onNotification,
    async onReset() {
      await photos.requeueUploadedPhotos();
      engine.requestSend();
      engine.requestUpload();
    },
  });
  const runner = new OutboxRunner(context, work, () => {
    engine.requestUpload();
    engine.requestPull();
  });
  const photos = new PhotoQueue(context, work, files, () => engine.syncNow());
  const outbox = new Outbox(context, work, files, () => {
    engine.requestSend();
    engine.requestUpload();
  });
  const engine: SyncEngine = new SyncEngine(context, {
    sendPendingEntries: () => runner.sendPendingEntries(),
    uploadPendingPhotos: () => photos.uploadPendingPhotos(),
    pullChanges: () => puller.pullChanges(),
    removeFinishedEntries: () => outbox.removeFinishedEntries(),
  });

  async function finishOpening(): Promise<void> {
    await work.removeUnusedPhotos(() => true);
    try {
      await loadDeferredEntities();
      engine.syncNow();
    } catch {
      if (!isClosed) {
        context.dispatch(syncStatusChanged({ startup: 'storageFailed' }));
      }
    }
  }

  return {
    scopeId: context.scopeId,
    outbox,
    drafts: new Drafts(context, work),
    photos,
    files,
    engine,
    hydrated: finishOpening(),
    close() {
      isClosed = true;
      engine.stop();
    },
  };
}
