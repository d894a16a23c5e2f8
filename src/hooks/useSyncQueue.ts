import { useMemo } from 'react';
import { selectQueueItems } from '../redux/outbox/selectors';
import type { FormRoute, QueueItem } from '../types/outbox';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export interface SyncQueue {
  items: readonly QueueItem[];
  retry(itemId: string): Promise<void>;
  discard(itemId: string): Promise<void>;
  /** Resolves with the route of the form, which opens with the item's content. */
  edit(itemId: string): Promise<FormRoute>;
  syncNow(): Promise<void>;
}

export function useSyncQueue(): SyncQueue {
  const { getWorkspace, syncNow } = useRuntime();
  const items = useAppSelector(selectQueueItems);
  const actions = useMemo<Omit<SyncQueue, 'items'>>(
    () => ({
      retry: itemId => getWorkspace().outbox.retry(itemId),
      discard: itemId => getWorkspace().outbox.discard(itemId),
      edit: itemId => getWorkspace().drafts.editFailedEntry(itemId),
      syncNow,
    }),
    [getWorkspace, syncNow],
  );
  return { items, ...actions };
}
