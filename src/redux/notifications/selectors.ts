import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareTimestamps } from '../../utils/arrays';
import { createSortedSelector } from '../replica/selectors';
import type { RootState } from '../rootReducer';

/** Newest first. */
export const selectNotifications = createSortedSelector(
  'notification',
  (left, right) => compareTimestamps(right.createdAt, left.createdAt),
);

export const selectUnreadNotifications = createSelector(
  [selectNotifications],
  notifications => notifications.filter(({ readAt }) => readAt === null),
  { memoize: lruMemoize },
);

export function selectUnreadCount(state: RootState): number {
  return selectUnreadNotifications(state).length;
}
