import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  findHeldEntryIds,
  isBackgroundEntry,
  listUnsentPhotos,
} from '../../rules/outbox';
import type {
  OutboxEntry,
  QueuedPhoto,
  QueueItem,
  QueueItemState,
} from '../../types/outbox';
import { compareTimestamps, groupBy } from '../../utils/arrays';
import { NO_RECORDS, selectRelatedRecords } from '../replica/selectors';
import type { RootState } from '../rootReducer';

export type RecordSyncState = 'synced' | 'pending' | 'failed';

const BLOCKED_REASON = 'Waiting for an earlier item that could not be sent';

const itemsByEntry = new WeakMap<OutboxEntry, QueueItem>();

function getItemState(
  entry: OutboxEntry,
  hasFailedPhoto: boolean,
  isBlocked: boolean,
): QueueItemState {
  if (entry.status === 'failed' || hasFailedPhoto) {
    return 'failed';
  }
  if (entry.status !== 'pending') {
    return 'uploading';
  }
  return isBlocked ? 'blocked' : 'waiting';
}

/** Returns the entry's previous item if nothing changed, so that its row does not render again. */
function getQueueItem(
  entry: OutboxEntry,
  unsentPhotos: readonly QueuedPhoto[],
  isBlocked: boolean,
): QueueItem {
  const failedPhoto = unsentPhotos.find(photo => photo.status === 'failed');
  const state = getItemState(entry, failedPhoto !== undefined, isBlocked);
  const previousItem = itemsByEntry.get(entry);
  if (
    previousItem?.state === state &&
    previousItem.unsentPhotoCount === unsentPhotos.length
  ) {
    return previousItem;
  }
  const item: QueueItem = {
    ...entry.description,
    id: entry.id,
    mutation: entry.mutation,
    target: entry.target,
    state,
    reason:
      entry.failureReason ??
      failedPhoto?.failureReason ??
      (isBlocked ? BLOCKED_REASON : null),
    photoIds: entry.photoIds,
    unsentPhotoCount: unsentPhotos.length,
    isPhotoFailure: state === 'failed' && entry.status !== 'failed',
    canEdit: entry.status === 'failed' && entry.form !== null,
  };
  itemsByEntry.set(entry, item);
  return item;
}

/** The user's actions that have not fully arrived, oldest first. */
export const selectQueueItems = createSelector(
  [
    (state: RootState) => state.outbox.entries,
    (state: RootState) => state.outbox.photos,
  ],
  (entries, photos): readonly QueueItem[] => {
    const blockedIds = findHeldEntryIds(
      entries,
      photos,
      photo => photo.status === 'failed',
    );
    return entries
      .filter(entry => !isBackgroundEntry(entry))
      .map(entry =>
        getQueueItem(
          entry,
          listUnsentPhotos(entry, photos),
          blockedIds.has(entry.id),
        ),
      )
      .filter(item => item.state !== 'uploading' || item.unsentPhotoCount > 0);
  },
  { memoize: lruMemoize },
);

export const selectQueueCounts = createSelector([selectQueueItems], items => {
  const failedCount = items.filter(item => item.state === 'failed').length;
  return { pendingCount: items.length - failedCount, failedCount };
});

const selectItemsByRecordId = createSelector([selectQueueItems], items => {
  const groups = groupBy(items, item => item.target.id);
  // A ticket update has the id of the mutation that made it.
  items.forEach(item => groups.set(item.id, groups.get(item.id) ?? [item]));
  return groups;
});

/** The queue items whose target, or whose own id, is `recordId`. */
export function selectRecordQueueItems(
  state: RootState,
  recordId: string,
): readonly QueueItem[] {
  return selectItemsByRecordId(state).get(recordId) ?? NO_RECORDS;
}

export function selectRecordSyncState(
  state: RootState,
  recordId: string,
): RecordSyncState {
  const items = selectRecordQueueItems(state, recordId);
  if (items.length === 0) {
    return 'synced';
  }
  return items.some(item => item.state === 'failed') ? 'failed' : 'pending';
}

/** The uploaded and the submitted photos of a ticket, task or fill, oldest first. */
export function selectPhotoIds(state: RootState, ownerId: string): string[] {
  const queuedPhotos = state.outbox.entries
    .filter(entry => entry.target.id === ownerId && entry.status !== 'failed')
    .flatMap(entry => entry.photoIds)
    .flatMap(id => state.outbox.photos.get(id) ?? [])
    .filter(photo => photo.status !== 'failed');
  const photos = [
    ...selectRelatedRecords(state, 'photo', 'ownerId', ownerId),
    ...queuedPhotos,
  ].sort((left, right) => compareTimestamps(left.takenAt, right.takenAt));
  return [...new Set(photos.map(photo => photo.id))];
}
