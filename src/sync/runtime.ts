import type { ApiClient } from '../api/client';
import { selectValidToken } from '../redux/session/selectors';
import { createAppStore, type AppStore } from '../redux/store';
import { syncStatusChanged } from '../redux/syncStatus/slice';
import type { PushGateway } from '../services/pushGateway';
import type { LoginResponse } from '../types/records';
import { MINUTE_MS } from '../utils/durations';
import { systemEnvironment, type Environment } from '../utils/environment';
import type { SyncServices } from './context';
import { LiveConnection } from './liveConnection';
import { createLivePushGateway } from './livePushGateway';
import { SessionManager } from './sessionManager';
import { createSerialStorage } from './storage';
import type { Workspace } from './workspace';

export interface RuntimeOptions {
  environment?: Environment;
  /** Replaces the live connection as the source of banner messages. */
  pushGateway?: PushGateway;
}

/** The app without its screens. It needs neither React nor React Native. */
export interface AppRuntime<S extends SyncServices = SyncServices> {
  services: S;
  environment: Environment;
  store: AppStore;
  api: ApiClient;
  pushGateway: PushGateway;
  /** Resolves once the first screen can be shown. Call it again after `storageFailed`. */
  start(): Promise<void>;
  /** Stops timers, sockets and sync. Stored data is untouched. */
  stop(): Promise<void>;
  setForeground(isForeground: boolean): void;
  setServerUrl(address: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  startSession(login: LoginResponse): Promise<void>;
  changePassword(currentPassword: string, newPassword: string): Promise<void>;
  signOut(): Promise<void>;
  /** Replaces the replica with a new download, and keeps unsent work. Rejects while offline. */
  downloadAgain(): Promise<void>;
  /** Throws if nobody is signed in. */
  getWorkspace(): Workspace;
  /** Sends, uploads and pulls now, and resolves when idle. Never rejects. */
  syncNow(): Promise<void>;
  /** Resolves when no sync work or session change is under way. Retries may be scheduled. */
  waitUntilIdle(): Promise<void>;
  /** Resolves after a new pull, without waiting for uploads. Never rejects. */
  refresh(): Promise<void>;
}

export function createAppRuntime<S extends SyncServices>(
  services: S,
  { environment = systemEnvironment, pushGateway }: RuntimeOptions = {},
): AppRuntime<S> {
  const storage = createSerialStorage(services.storage);
  const persistedStore = createAppStore(storage);
  const { store } = persistedStore;

  const connection = new LiveConnection({
    network: services.network,
    environment,
    getServerUrl: () => sessions.getServerUrl(),
    onLiveChange: isLive => store.dispatch(syncStatusChanged({ isLive })),
    onPullRequested: () => sessions.workspace?.engine.requestPull(),
  });
  const liveGateway = createLivePushGateway(connection);
  const sessions: SessionManager = new SessionManager({
    persistedStore,
    storage,
    services,
    environment,
    onNotification: liveGateway.deliver,
  });

  let startup: Promise<void> | null = null;
  let unsubscribers: (() => void)[] = [];
  let cancelTick = () => {};
  let liveToken: string | null = null;
  let reachabilityUrl: string | null = null;

  async function waitUntilIdle(): Promise<void> {
    await sessions.workspace?.hydrated;
    await sessions.workspace?.engine.waitUntilIdle();
    await sessions.waitUntilIdle();
  }

  /** Advances the minute clock, and polls for changes that the live connection does not announce. */
  function tick(): void {
    cancelTick();
    store.dispatch(syncStatusChanged({ deviceTimeMs: environment.getTime() }));
    if (store.getState().syncStatus.isForeground) {
      sessions.workspace?.engine.requestPull();
      cancelTick = environment.setTimer(tick, MINUTE_MS);
    }
  }

  /** Keeps the live connection open exactly while a valid session is in the foreground. */
  function followSession(): void {
    const state = store.getState();
    const { isForeground, startup: status } = state.syncStatus;
    const token =
      isForeground && status === 'ready' ? selectValidToken(state) : null;
    if (token === liveToken) {
      return;
    }
    liveToken = token;
    if (token === null) {
      connection.disconnect();
      return;
    }
    const healthUrl = `${sessions.getServerUrl()}/health`;
    if (healthUrl !== reachabilityUrl) {
      reachabilityUrl = healthUrl;
      services.connectivity.setReachabilityUrl(healthUrl);
    }
    liveGateway.register(token);
    pushGateway?.register(token);
  }

  function handleConnectivity(isConnected: boolean): void {
    store.dispatch(syncStatusChanged({ isOnline: isConnected }));
    if (isConnected) {
      sessions.workspace?.engine.syncNow();
      if (liveToken !== null) {
        connection.connect(liveToken);
      }
    }
  }

  function unsubscribeAll(): void {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    unsubscribers = [];
  }

  return {
    services,
    environment,
    store,
    api: sessions.api,
    pushGateway: pushGateway ?? liveGateway,

    start() {
      if (
        startup === null ||
        store.getState().syncStatus.startup === 'storageFailed'
      ) {
        unsubscribeAll();
        unsubscribers = [
          store.subscribe(followSession),
          services.connectivity.subscribe(handleConnectivity),
        ];
        tick();
        startup = sessions.restore();
      }
      return startup;
    },

    stop() {
      startup = null;
      liveToken = null;
      unsubscribeAll();
      cancelTick();
      connection.disconnect();
      return sessions.suspend();
    },

    setForeground(isForeground) {
      if (isForeground === store.getState().syncStatus.isForeground) {
        return;
      }
      store.dispatch(syncStatusChanged({ isForeground }));
      if (isForeground && startup !== null) {
        tick();
        sessions.workspace?.engine.syncNow();
      }
    },

    setServerUrl: address => sessions.setServerUrl(address),
    signIn: (email, password) => sessions.signIn(email, password),
    startSession: login => sessions.startSession(login),
    changePassword: (currentPassword, newPassword) =>
      sessions.changePassword(currentPassword, newPassword),
    signOut: () => sessions.signOut(),
    downloadAgain: () => sessions.downloadAgain(),

    getWorkspace() {
      if (sessions.workspace === null) {
        throw new Error('getWorkspace requires a signed-in user');
      }
      return sessions.workspace;
    },

    syncNow() {
      sessions.workspace?.engine.syncNow();
      return waitUntilIdle();
    },

    waitUntilIdle,

    async refresh() {
      const { workspace } = sessions;
      await workspace?.hydrated;
      workspace?.engine.requestSend();
      workspace?.engine.requestUpload();
      await workspace?.engine.requestPull();
    },
  };
}
