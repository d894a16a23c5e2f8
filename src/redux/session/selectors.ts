import type { User } from '../../types/records';
import { selectRecord } from '../replica/selectors';
import type { RootState } from '../rootReducer';

export type AppStatus =
  'starting' | 'storageFailed' | 'signedOut' | 'signedIn' | 'sessionExpired';

export function selectAppStatus(state: RootState): AppStatus {
  const { startup } = state.syncStatus;
  const session = state.session.current;
  if (startup !== 'ready') {
    return startup;
  }
  if (session === null) {
    return 'signedOut';
  }
  return session.isExpired ? 'sessionExpired' : 'signedIn';
}

export function selectCurrentUser(state: RootState): User | null {
  const user = state.session.current?.user;
  return user ? (selectRecord(state, 'user', user.id) ?? user) : null;
}

/** The token that requests may use: null if signed out or expired. */
export function selectValidToken(state: RootState): string | null {
  const session = state.session.current;
  return session === null || session.isExpired ? null : session.token;
}

export function selectServerUrl(state: RootState): string | null {
  return state.session.current?.serverUrl ?? state.preferences.serverUrl;
}
