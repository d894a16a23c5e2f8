import type { Action } from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { RootState } from '../redux/rootReducer';
import type { Services } from '../services/types';
import type { Environment } from '../utils/environment';
import type { UserStorage } from './userStorage';

/** The services that sync uses. None needs React or React Native. */
export type SyncServices = Pick<
  Services,
  | 'allowsCleartextServer'
  | 'connectivity'
  | 'defaultServerUrl'
  | 'deviceInfo'
  | 'fileStore'
  | 'network'
  | 'storage'
>;

/**
 * What the parts of one user's workspace share. Once the workspace is closed, `getState`,
 * `dispatch`, `api` and `storage` all throw, so a late response cannot reach the next user.
 */
export interface WorkspaceContext {
  serverUrl: string;
  scopeId: string;
  api: ApiClient;
  storage: UserStorage;
  services: SyncServices;
  environment: Environment;
  getState(): RootState;
  dispatch(action: Action): void;
}
