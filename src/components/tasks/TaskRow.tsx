import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useTaskName } from '../../hooks/useTaskName';
import type { ScheduledTask } from '../../types/tasks';
import { formatSiteLabel } from '../../utils/formatSite';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { ListRow } from '../ui';
import { TaskIcon, TaskStatePill } from './TaskBadges';

interface TaskRowProps {
  task: ScheduledTask;
  /** Defaults to the site. */
  subtitle?: string;
  /** Defaults to opening the task. */
  onPress?(): void;
}

export const TaskRow = memo(function TaskRowContent({
  task,
  subtitle,
  onPress,
}: TaskRowProps) {
  const navigation = useNavigation();
  const site = useRecord('site', task.siteId);
  const openTask = () => navigation.navigate('TaskDetail', { taskId: task.id });
  return (
    <ListRow
      title={useTaskName(task)}
      subtitle={subtitle ?? formatSiteLabel(site)}
      leading={<TaskIcon task={task} />}
      trailing={<TaskStatePill task={task} />}
      onPress={onPress ?? openTask}
    >
      <RecordSyncStatus recordId={task.id} />
    </ListRow>
  );
});
