import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useRelatedRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { AssetEvent } from '../../types/assets';
import { compareStrings, compareTimestamps } from '../../utils/arrays';

/** The replica keeps at least this many of an asset's newest events. */
const REPLICATED_EVENT_COUNT = 10;

interface AssetEvents {
  /** Newest first. */
  events: AssetEvent[];
  hasMore: boolean;
  nextPage: AsyncAction<[], void>;
}

/** The replica's events, and older ones from the server on request. */
export function useAssetEvents(assetId: string): AssetEvents {
  const { api } = useRuntime();
  const recentEvents = useRelatedRecords('assetEvent', 'assetId', assetId);
  const [loadedEvents, setLoadedEvents] = useState<AssetEvent[]>([]);
  const [isComplete, setIsComplete] = useState(false);

  const eventsById = new Map(
    [...loadedEvents, ...recentEvents].map(event => [event.id, event]),
  );
  const events = [...eventsById.values()].sort(
    (left, right) =>
      compareTimestamps(right.at, left.at) || compareStrings(right.id, left.id),
  );

  const nextPage = useAsyncAction(async () => {
    const params = {
      path: { asset_id: assetId },
      query: { beforeId: events.at(-1)?.id },
    };
    const page = await api.request(http =>
      http.GET('/assets/{asset_id}/events', { params }),
    );
    setLoadedEvents([...events, ...page.events]);
    setIsComplete(!page.hasMore);
  });

  const hasMore = !isComplete && events.length >= REPLICATED_EVENT_COUNT;
  return { events, hasMore, nextPage };
}
