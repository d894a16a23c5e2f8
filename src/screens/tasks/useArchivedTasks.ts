import { useState } from 'react';
import type { HttpClient } from '../../api/client';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScheduledTask } from '../../types/tasks';

interface ArchivedEntry {
  task: ScheduledTask;
  /** The cursor of the page that holds `task`. */
  cursor: string | undefined;
}

interface ArchivedTasks {
  entries: ArchivedEntry[];
  hasMore: boolean;
  isLoading: boolean;
  error: string | null;
  loadMore(): void;
}

/** `cursor` is the id of the previous page's last task. */
export function getTaskHistoryPage(
  http: HttpClient,
  siteId: string,
  cursor: string | undefined,
) {
  return http.GET('/sites/{site_id}/tasks', {
    params: { path: { site_id: siteId }, query: { beforeId: cursor } },
  });
}

/** A site's ended tasks that are not among `localTasks`, loaded from the server on demand. */
export function useArchivedTasks(
  siteId: string,
  localTasks: readonly ScheduledTask[],
): ArchivedTasks {
  const { api } = useRuntime();
  const [entries, setEntries] = useState<ArchivedEntry[]>([]);
  const [hasMore, setHasMore] = useState(true);
  const localIds = new Set(localTasks.map(task => task.id));

  async function loadPage(cursor: string | undefined): Promise<void> {
    const page = await api.request(http =>
      getTaskHistoryPage(http, siteId, cursor),
    );
    setEntries(previous => [
      ...previous,
      ...page.tasks.map(task => ({ task, cursor })),
    ]);
    setHasMore(page.hasMore);
    if (page.hasMore && page.tasks.every(task => localIds.has(task.id))) {
      await loadPage(page.tasks.at(-1)?.id);
    }
  }

  const action = useAsyncAction(() => loadPage(entries.at(-1)?.task.id));
  return {
    entries: entries.filter(({ task }) => !localIds.has(task.id)),
    hasMore,
    isLoading: action.isRunning,
    error: action.isOffline ? 'Connect to see older tasks' : action.error,
    loadMore: action.run,
  };
}
