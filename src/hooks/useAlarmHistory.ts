import { useState } from 'react';
import { isAlarmOpen } from '../rules/alarms';
import type { Alarm } from '../types/records';
import { compareTimestamps } from '../utils/arrays';
import type { ActionResult } from './useAsyncAction';
import { useHistoryPages, type HistoryPaging } from './useHistoryPages';
import { useRelatedRecords } from './useRecords';
import { useRuntime } from './useRuntime';

export type AlarmHistoryScope = { siteId: string } | { assetId: string };

interface AlarmHistory extends HistoryPaging {
  /** Most recently cleared first. */
  alarms: Alarm[];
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
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const localIds = new Set(localAlarms.map(alarm => alarm.id));
  const pages = useHistoryPages<Alarm>({
    isInReplica: alarm => localIds.has(alarm.id),
    async fetchPage(lastAlarm) {
      const query = {
        ...scope,
        before: lastAlarm?.clearedAt,
        beforeId: lastAlarm?.id,
      };
      const page = await api.request(http =>
        http.GET('/alarms/history', { params: { query } }),
      );
      return { items: page.alarms, hasMore: page.hasMore };
    },
  });

  const alarms = [
    ...localAlarms.filter(alarm => !isAlarmOpen(alarm)),
    ...pages.olderItems,
  ].sort(compareClearTimes);
  const hasHiddenAlarms = alarms.length > visibleCount;

  async function showMoreAlarms(): Promise<ActionResult<void>> {
    const result: ActionResult<void> = hasHiddenAlarms
      ? { isSuccess: true, data: undefined }
      : await pages.nextPage.run();
    if (result.isSuccess) {
      setVisibleCount(visibleCount + PAGE_SIZE);
    }
    return result;
  }

  return {
    alarms: alarms.slice(0, visibleCount),
    hasMore: hasHiddenAlarms || pages.hasMore,
    nextPage: { ...pages.nextPage, run: showMoreAlarms },
  };
}
