import {
  useHistoryPages,
  type HistoryPaging,
} from '../../hooks/useHistoryPages';
import { useRelatedRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { AssetEvent } from '../../types/assets';
import { compareStrings, compareTimestamps } from '../../utils/arrays';

/** The replica keeps at least this many of an asset's newest events. */
const REPLICATED_EVENT_COUNT = 10;

interface AssetEvents extends HistoryPaging {
  /** Newest first. */
  events: AssetEvent[];
}

/** The replica's events, and older ones from the server on request. */
export function useAssetEvents(assetId: string): AssetEvents {
  const { api } = useRuntime();
  const replicaEvents = useRelatedRecords('assetEvent', 'assetId', assetId);
  const replicaIds = new Set(replicaEvents.map(event => event.id));
  const { olderItems, hasMore, nextPage } = useHistoryPages<AssetEvent>({
    isInReplica: event => replicaIds.has(event.id),
    async fetchPage(lastEvent) {
      const params = {
        path: { asset_id: assetId },
        query: { beforeId: lastEvent?.id },
      };
      const page = await api.request(http =>
        http.GET('/assets/{asset_id}/events', { params }),
      );
      return { items: page.events, hasMore: page.hasMore };
    },
  });

  const events = [...replicaEvents, ...olderItems].sort(
    (left, right) =>
      compareTimestamps(right.at, left.at) || compareStrings(right.id, left.id),
  );
  return {
    events,
    hasMore: hasMore && events.length >= REPLICATED_EVENT_COUNT,
    nextPage,
  };
}
