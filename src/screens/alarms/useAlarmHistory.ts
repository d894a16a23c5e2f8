import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRelatedRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { isAlarmOpen } from '../../rules/alarms';
import type { Alarm } from '../../types/records';
import { compareTimestamps } from '../../utils/arrays';

export type AlarmHistoryScope = { siteId: string } | { assetId: string };

interface AlarmHistory {
  /** Most recently cleared first. */
  alarms: Alarm[];
  hasMore: boolean;
  isLoading: boolean;
  error: string | null;
  loadMore(): void;
}

/** The site page is not virtualised, and an unstable sensor can clear hundreds of alarms a day. */
const PAGE_SIZE = 10;

function compareClearTimes(left: Alarm, right: Alarm): number {
  return compareTimestamps(
    right.clearedAt ?? right.raisedAt,
    left.clearedAt ?? left.raisedAt,
  );
}

/** The cleared alarms in the replica, and older ones loaded from the server on demand. */
export function useAlarmHistory(scope: AlarmHistoryScope): AlarmHistory {
  const { api } = useRuntime();
  const localAlarms = useRelatedRecords(
    'alarm',
    'siteId' in scope ? 'siteId' : 'assetId',
    'siteId' in scope ? scope.siteId : scope.assetId,
  );
  const [loadedAlarms, setLoadedAlarms] = useState<Alarm[]>([]);
  const [hasMorePages, setHasMorePages] = useState(true);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const localIds = new Set(localAlarms.map(alarm => alarm.id));

  async function loadPage(cursor: Alarm | undefined): Promise<void> {
    const query = { ...scope, before: cursor?.clearedAt, beforeId: cursor?.id };
    const page = await api.request(http =>
      http.GET('/alarms/history', { params: { query } }),
    );
    setLoadedAlarms(previous => [...previous, ...page.alarms]);
    setHasMorePages(page.hasMore);
    if (page.hasMore && page.alarms.every(alarm => localIds.has(alarm.id))) {
      await loadPage(page.alarms.at(-1));
    }
  }

  const alarms = [
    ...localAlarms.filter(alarm => !isAlarmOpen(alarm)),
    ...loadedAlarms.filter(alarm => !localIds.has(alarm.id)),
  ].sort(compareClearTimes);
  const hasHiddenAlarms = alarms.length > visibleCount;

  const action = useAsyncAction(async () => {
    if (!hasHiddenAlarms) {
      await loadPage(loadedAlarms.at(-1));
    }
    setVisibleCount(visibleCount + PAGE_SIZE);
  });
  return {
    alarms: alarms.slice(0, visibleCount),
    hasMore: hasHiddenAlarms || hasMorePages,
    isLoading: action.isRunning,
    error: action.isOffline ? 'Connect to see older alarms' : action.error,
    loadMore: action.run,
  };
}
