import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

interface HistoryPage<Item> {
  items: readonly Item[];
  hasMore: boolean;
}

interface HistoryOptions<Item> {
  /** `lastItem` ends the previous page, and is undefined for the first page. */
  fetchPage(lastItem: Item | undefined): Promise<HistoryPage<Item>>;
  isInReplica(item: Item): boolean;
}

export interface HistoryPaging {
  hasMore: boolean;
  nextPage: AsyncAction<[], void>;
}

export interface HistoryPages<Item> extends HistoryPaging {
  /** The loaded items that the replica lacks, in the server's order. */
  olderItems: Item[];
}

/** Loads, on request, the records of a history that have left the replica. */
export function useHistoryPages<Item>({
  fetchPage,
  isInReplica,
}: HistoryOptions<Item>): HistoryPages<Item> {
  const [loaded, setLoaded] = useState<HistoryPage<Item>>({
    items: [],
    hasMore: true,
  });

  async function loadPageAfter(items: readonly Item[]): Promise<void> {
    const page = await fetchPage(items.at(-1));
    const allItems = [...items, ...page.items];
    setLoaded({ items: allItems, hasMore: page.hasMore });
    // Stopping at a page that the replica already has would show nothing new.
    if (page.hasMore && page.items.every(isInReplica)) {
      await loadPageAfter(allItems);
    }
  }

  return {
    olderItems: loaded.items.filter(item => !isInReplica(item)),
    hasMore: loaded.hasMore,
    nextPage: useAsyncAction(() => loadPageAfter(loaded.items)),
  };
}
