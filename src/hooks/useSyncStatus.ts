import { shallowEqual } from 'react-redux';
import {
  selectRecordQueueItems,
  selectRecordSyncState,
  type RecordSyncState,
} from '../redux/outbox/selectors';
import {
  selectSyncStatus,
  type SyncStatus,
} from '../redux/syncStatus/selectors';
import type { QueueItem } from '../types/outbox';
import { useAppSelector } from './useAppSelector';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus, shallowEqual);
}

export function useRecordSyncState(recordId: string): RecordSyncState {
  return useAppSelector(state => selectRecordSyncState(state, recordId));
}

export function useRecordQueueItems(recordId: string): readonly QueueItem[] {
  return useAppSelector(
    state => selectRecordQueueItems(state, recordId),
    shallowEqual,
  );
}
