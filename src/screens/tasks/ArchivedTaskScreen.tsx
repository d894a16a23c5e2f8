import { StackPage } from '../../components/ui';
import { TASK_TYPE_LABELS } from '../../rules/tasks';
import type { ScreenProps } from '../../types/routes';
import { SubmissionList } from './components/SubmissionList';
import { TaskSummaryCard } from './components/TaskSummaryCard';

export function ArchivedTaskScreen({
  route,
  navigation,
}: ScreenProps<'ArchivedTask'>) {
  const { task, submissions } = route.params;
  return (
    <StackPage
      title="Task"
      subtitle={TASK_TYPE_LABELS[task.type]}
      onBack={navigation.goBack}
    >
      <TaskSummaryCard task={task} />
      <SubmissionList task={task} submissions={submissions} />
    </StackPage>
  );
}
