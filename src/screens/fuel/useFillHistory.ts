import { useEffect, useMemo, useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useRelatedRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { FuelFill } from '../../types/fuel';
import { sortNewestFirst } from '../../utils/sortNewestFirst';

export interface FillHistory {
  /** Newest first. */
  fills: readonly FuelFill[];
  hasMore: boolean;
  nextPage: AsyncAction<[], void>;
}

/** A site's fills in the replica, merged with the pages loaded from the server. */
export function useFillHistory(siteId: string): FillHistory {
  const { api } = useRuntime();
  const replicaFills = useRelatedRecords('fuelFill', 'siteId', siteId);
  const [loaded, setLoaded] = useState({
    items: [] as FuelFill[],
    hasMore: true,
  });

  const nextPage = useAsyncAction(async () => {
    const { items, hasMore } = await api.request(http =>
      http.GET('/sites/{site_id}/fuel-fills', {
        params: {
          path: { site_id: siteId },
          query: { beforeId: loaded.items.at(-1)?.id },
        },
      }),
    );
    setLoaded({ items: [...loaded.items, ...items], hasMore });
  });

  const loadFirstPage = useStableCallback(() => nextPage.run());
  useEffect(() => {
    loadFirstPage();
  }, [loadFirstPage]);

  const fills = useMemo(() => {
    // The replica's version comes last and wins: it includes changes that are not yet sent.
    const fillsById = new Map(
      [...loaded.items, ...replicaFills].map(fill => [fill.id, fill]),
    );
    return sortNewestFirst([...fillsById.values()]);
  }, [loaded.items, replicaFills]);

  return { fills, hasMore: loaded.hasMore, nextPage };
}
