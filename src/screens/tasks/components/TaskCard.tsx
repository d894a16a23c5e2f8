import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import { Card, Divider, ListRow } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { useTaskName } from '../../../hooks/useTaskName';
import type { ScheduledTask } from '../../../types/tasks';
import { formatSiteLabel } from '../../../utils/formatSite';
import { TaskIcon, TaskStatePill } from './TaskBadges';
import { TaskPlanGrid } from './TaskPlanGrid';

export const TaskCard = memo(function TaskCardContent({
  task,
}: {
  task: ScheduledTask;
}) {
  const navigation = useNavigation();
  const site = useRecord('site', task.siteId);
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <ListRow
        compact
        title={useTaskName(task)}
        subtitle={formatSiteLabel(site)}
        leading={<TaskIcon task={task} />}
        trailing={<TaskStatePill task={task} omitsDate />}
      />
      <RecordSyncStatus recordId={task.id} />
      <Divider />
      <TaskPlanGrid task={task} />
    </Card>
  );
});
