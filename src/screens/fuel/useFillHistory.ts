import { useEffect } from 'react';
import {
  useHistoryPages,
  type HistoryPaging,
} from '../../hooks/useHistoryPages';
import { useRelatedRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { FuelFill } from '../../types/fuel';
import { sortNewestFirst } from '../../utils/arrays';

interface FillHistory extends HistoryPaging {
  /** Newest first. */
  fills: readonly FuelFill[];
}

/** A site's fills in the replica, merged with the pages loaded from the server. */
export function useFillHistory(siteId: string): FillHistory {
  const { api } = useRuntime();
  const replicaFills = useRelatedRecords('fuelFill', 'siteId', siteId);
  const replicaIds = new Set(replicaFills.map(fill => fill.id));
  const { olderItems, ...paging } = useHistoryPages<FuelFill>({
    isInReplica: fill => replicaIds.has(fill.id),
    fetchPage: lastFill =>
      api.request(http =>
        http.GET('/sites/{site_id}/fuel-fills', {
          params: {
            path: { site_id: siteId },
            query: { beforeId: lastFill?.id },
          },
        }),
      ),
  });

  const loadFirstPage = paging.nextPage.run;
  useEffect(() => {
    loadFirstPage();
  }, [loadFirstPage]);

  return {
    ...paging,
    fills: sortNewestFirst([...replicaFills, ...olderItems]),
  };
}
