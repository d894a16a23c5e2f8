import {
  useHistoryPages,
  type HistoryPages,
} from '../../hooks/useHistoryPages';
import { useRuntime } from '../../hooks/useRuntime';
import type { ArchivedTask } from '../../types/routes/tasks';
import type { ScheduledTask } from '../../types/tasks';

/** A site's ended tasks that are not among `replicaTasks`. */
export function useArchivedTasks(
  siteId: string,
  replicaTasks: readonly ScheduledTask[],
): HistoryPages<ArchivedTask> {
  const { api } = useRuntime();
  const replicaIds = new Set(replicaTasks.map(task => task.id));
  return useHistoryPages<ArchivedTask>({
    isInReplica: ({ task }) => replicaIds.has(task.id),
    async fetchPage(lastItem) {
      const params = {
        path: { site_id: siteId },
        query: { beforeId: lastItem?.task.id },
      };
      const page = await api.request(http =>
        http.GET('/sites/{site_id}/tasks', { params }),
      );
      const items = page.tasks.map(task => ({
        task,
        submissions: page.submissions.filter(
          ({ taskId }) => taskId === task.id,
        ),
      }));
      return { items, hasMore: page.hasMore };
    },
  });
}
