import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback } from 'react';
import { EmptyState, LoadingSkeleton, StackPage } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApi';
import { TASK_TYPE_LABELS } from '../../rules/tasks';
import type { ScreenProps } from '../../types/routes';
import { SubmissionList } from './components/SubmissionList';
import { TaskSummaryCard } from './components/TaskSummaryCard';
import { getTaskHistoryPage } from './useArchivedTasks';

export function ArchivedTaskScreen({
  route,
  navigation,
}: ScreenProps<'ArchivedTask'>) {
  const { taskId, siteId, cursor } = route.params;
  const query = useApiQuery(
    useCallback(
      http => getTaskHistoryPage(http, siteId, cursor),
      [siteId, cursor],
    ),
  );
  const task = query.data?.tasks.find(({ id }) => id === taskId);
  const submissions = query.data?.submissions.filter(
    submission => submission.taskId === taskId,
  );

  return (
    <StackPage
      title="Task"
      subtitle={task && TASK_TYPE_LABELS[task.type]}
      onBack={navigation.goBack}
    >
      {task && (
        <>
          <TaskSummaryCard task={task} />
          <SubmissionList task={task} submissions={submissions ?? []} />
        </>
      )}
      {!task && query.isLoading && <LoadingSkeleton variant="detail" />}
      {!task && !query.isLoading && (
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title={
            query.isOffline
              ? 'Connect to see this task'
              : "Couldn't load this task"
          }
          message={query.error ?? "Open it again from the site's history."}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
    </StackPage>
  );
}
