import { createApiClient, type ApiClient } from '../api/client';
import { isApiError, ApiError } from '../api/errors';
import { workspaceSwitched } from '../redux/actions';
import { preferencesChanged } from '../redux/preferences/slice';
import { selectServerUrl, selectValidToken } from '../redux/session/selectors';
import {
  sessionEnded,
  sessionExpired,
  sessionStarted,
  type SignOutReason,
} from '../redux/session/slice';
import type { PersistedStore } from '../redux/store';
import { syncStatusChanged } from '../redux/syncStatus/slice';
import { normalizeServerUrl } from '../rules/serverUrl';
import type { KeyValueStore } from '../services/types';
import type { LoginResponse, Notification } from '../types/records';
import type { Environment } from '../utils/environment';
import { UserFacingError } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';
import type { SyncServices } from './context';
import { getDownloadDirectory } from './photoFiles';
import { migrateStorage } from './storage';
import { getScopeId, UserStorage } from './userStorage';
import { openWorkspace, type Workspace } from './workspace';

export interface SessionManagerOptions {
  persistedStore: PersistedStore;
  storage: KeyValueStore;
  services: SyncServices;
  environment: Environment;
  onNotification(notification: Notification): void;
}

/** Owns the session, and opens and closes its workspace. Transitions run one at a time. */
export class SessionManager {
  /** Sends to the current server, with the current token if there is one. */
  readonly api: ApiClient = {
    request: async (operation, timeoutMs) =>
      this.createClient(this.getServerUrl(), this.getToken()).request(
        operation,
        timeoutMs,
      ),
  };

  workspace: Workspace | null = null;

  private readonly options: SessionManagerOptions;
  private readonly store: PersistedStore['store'];
  private readonly enqueue = createSerialQueue();

  constructor(options: SessionManagerOptions) {
    this.options = options;
    this.store = options.persistedStore.store;
  }

  getServerUrl(): string {
    const serverUrl =
      selectServerUrl(this.store.getState()) ??
      this.options.services.defaultServerUrl;
    if (serverUrl === null) {
      throw new UserFacingError('Enter your server address first');
    }
    return serverUrl;
  }

  /** Loads the stored session and its data. A failure sets the status `storageFailed`. */
  restore(): Promise<void> {
    return this.enqueue(async () => {
      this.closeWorkspace();
      this.store.dispatch(syncStatusChanged({ startup: 'starting' }));
      try {
        await migrateStorage(this.options.storage);
        await this.options.persistedStore.rehydrate();
        const session = this.store.getState().session.current;
        if (session !== null) {
          await this.openWorkspace(session.serverUrl, session.user.id);
        }
        this.store.dispatch(syncStatusChanged({ startup: 'ready' }));
      } catch {
        this.store.dispatch(syncStatusChanged({ startup: 'storageFailed' }));
      }
    });
  }

  /**
   * Replaces the replica with a new download. The outbox and drafts stay. Rejects, and deletes
   * nothing, if the server cannot be reached.
   */
  async downloadAgain(): Promise<void> {
    await this.api.request(http => http.GET('/health'));
    await this.enqueue(async () => {
      const scopeId = this.workspace?.scopeId;
      this.closeWorkspace();
      if (scopeId !== undefined) {
        await new UserStorage(this.options.storage, scopeId).deleteCheckpoint();
      }
    }).finally(() => this.restore());
  }

  async setServerUrl(address: string): Promise<void> {
    const { allowsCleartextServer } = this.options.services;
    const serverUrl = normalizeServerUrl(address, allowsCleartextServer);
    await this.createClient(serverUrl, null)
      .request(http => http.GET('/health'))
      .catch((error: ApiError) => {
        throw new UserFacingError(
          'No Mastline server answered at this address. Check the address and your connection.',
          error.message,
        );
      });
    this.store.dispatch(preferencesChanged({ serverUrl }));
    await this.options.persistedStore.flush();
  }

  async signIn(email: string, password: string): Promise<void> {
    const body = { email: email.trim(), password };
    const login = await this.createClient(this.getServerUrl(), null)
      .request(http => http.POST('/auth/login', { body }))
      .catch((error: ApiError) => {
        throw isApiError(error, 'unreachable')
          ? new ApiError('unreachable', error.message, {
              code: 'unreachable',
              message: 'Connect once to sign in',
            })
          : error;
      });
    await this.startSession(login);
  }

  startSession(login: LoginResponse): Promise<void> {
    return this.enqueue(() => this.applyLogin(login));
  }

  /**
   * The server revokes the current token. As one transition, the new token is in place before
   * any 401 for the old one is handled.
   */
  changePassword(currentPassword: string, newPassword: string): Promise<void> {
    const body = { currentPassword, newPassword };
    return this.enqueue(async () =>
      this.applyLogin(
        await this.api.request(http =>
          http.POST('/auth/password/change', { body }),
        ),
      ),
    );
  }

  /** Works offline. The outbox, drafts and unsent photos stay for the user's next sign-in. */
  signOut(): Promise<void> {
    return this.enqueue(() => {
      if (this.getToken() !== null) {
        // If the request fails, the token is still deleted here and expires on the server.
        this.api
          .request(http => http.POST('/auth/logout'))
          .catch(() => undefined);
      }
      return this.endSession('requested');
    });
  }

  /** Closes the workspace without touching stored data. */
  suspend(): Promise<void> {
    this.closeWorkspace();
    // A transition that is under way may open another workspace.
    return this.enqueue(async () => this.closeWorkspace());
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(async () => {});
  }

  /** For the user who is already signed in, this replaces only the token. */
  private async applyLogin({ token, user }: LoginResponse): Promise<void> {
    const serverUrl = this.getServerUrl();
    if (this.workspace?.scopeId !== getScopeId(serverUrl, user.id)) {
      await this.endSession('requested');
      await this.openWorkspace(serverUrl, user.id);
    }
    this.store.dispatch(
      sessionStarted({ serverUrl, token, user, isExpired: false }),
    );
    this.store.dispatch(preferencesChanged({ lastEmail: user.email }));
    this.workspace?.engine.syncNow();
    await this.options.persistedStore.flush();
  }

  private getToken(): string | null {
    return selectValidToken(this.store.getState());
  }

  private createClient(serverUrl: string, token: string | null): ApiClient {
    return createApiClient({
      serverUrl,
      fetch: this.options.services.network.fetch,
      setTimer: this.options.environment.setTimer,
      getToken: () => token,
      onSettled: error => this.handleResponse(error, token),
    });
  }

  private handleResponse(error: ApiError | null, token: string | null): void {
    // The answer to an earlier session's request says nothing about this one.
    if (token === null || token !== this.getToken()) {
      return;
    }
    const isOnline = error?.kind !== 'unreachable';
    this.store.dispatch(syncStatusChanged({ isOnline }));
    if (error?.kind !== 'unauthorized') {
      return;
    }
    this.enqueue(async () => {
      if (token !== this.store.getState().session.current?.token) {
        return;
      }
      if (error.code === 'user_deactivated') {
        await this.endSession('deactivated');
      } else {
        this.store.dispatch(sessionExpired());
      }
    });
  }

  private async openWorkspace(
    serverUrl: string,
    userId: string,
  ): Promise<void> {
    const { environment, onNotification, services, storage } = this.options;
    this.workspace = await openWorkspace({
      serverUrl,
      userId,
      store: this.store,
      api: this.api,
      storage,
      services,
      environment,
      onNotification,
    });
  }

  private closeWorkspace(): void {
    this.workspace?.close();
    this.workspace = null;
  }

  /** Deletes the replica before the session, so that an interruption cannot strand it on disk. */
  private async endSession(reason: SignOutReason): Promise<void> {
    const session = this.store.getState().session.current;
    if (session === null) {
      return;
    }
    const { persistedStore, services, storage } = this.options;
    const scopeId = getScopeId(session.serverUrl, session.user.id);
    const { outbox, syncStatus } = this.store.getState();
    const hasNoQueuedPhotos =
      syncStatus.isHydrated && outbox.photos.getValues().length === 0;
    this.workspace?.close();
    // A failing store must not keep the user signed in.
    await Promise.allSettled([
      new UserStorage(storage, scopeId).deleteReplica(),
      services.fileStore.deletePath(
        hasNoQueuedPhotos ? scopeId : getDownloadDirectory(scopeId),
      ),
    ]);
    this.workspace = null;
    this.store.dispatch(sessionEnded(reason));
    this.store.dispatch(workspaceSwitched(null));
    this.store.dispatch(syncStatusChanged({ startup: 'ready' }));
    await persistedStore.flush();
  }
}
