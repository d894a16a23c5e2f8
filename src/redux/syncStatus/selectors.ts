import { selectQueueCounts } from '../outbox/selectors';
import type { RootState } from '../rootReducer';

export interface SyncStatus {
  isOnline: boolean;
  isLive: boolean;
  isSending: boolean;
  isSessionExpired: boolean;
  pendingCount: number;
  failedCount: number;
  lastSyncedAt: string | null;
  pullError: string | null;
}

/** The minute clock, corrected to server time. */
export function selectNow({ syncStatus }: RootState): number {
  return syncStatus.deviceTimeMs + (syncStatus.clockOffsetMs ?? 0);
}

/** True while an empty list or a missing record may only mean "not loaded yet". */
export function selectIsLoading({ syncStatus }: RootState): boolean {
  return !syncStatus.isHydrated || !syncStatus.hasDownloaded;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const { isOnline, isLive, isSending, lastSyncedAt, pullError } =
    state.syncStatus;
  return {
    isOnline,
    isLive,
    isSending,
    isSessionExpired: state.session.current?.isExpired ?? false,
    lastSyncedAt,
    pullError,
    ...selectQueueCounts(state),
  };
}
