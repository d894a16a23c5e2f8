import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import { TaskIcon, TaskStatePill } from '../../../components/tasks/TaskBadges';
import { Card, Column, Divider, Row, Text } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { useTaskName } from '../../../hooks/useTaskName';
import type { ScheduledTask } from '../../../types/tasks';
import { formatSiteLabel } from '../../../utils/formatSite';
import { FailedCheckStatus } from './FailedCheckStatus';
import { TaskPlanGrid } from './TaskPlanGrid';

export const TaskCard = memo(function TaskCardContent({
  task,
}: {
  task: ScheduledTask;
}) {
  const navigation = useNavigation();
  const site = useRecord('site', task.siteId);
  const taskName = useTaskName(task);
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Row>
        <Column fill>
          <Text variant="label" numberOfLines={2}>
            {formatSiteLabel(site)}
          </Text>
        </Column>
        <TaskStatePill task={task} omitsDate />
      </Row>
      <Row>
        <TaskIcon task={task} size="small" />
        <Column fill>
          <Text variant="cardTitle" numberOfLines={3}>
            {taskName}
          </Text>
        </Column>
      </Row>
      <FailedCheckStatus task={task} />
      <RecordSyncStatus recordId={task.id} />
      <Divider />
      <TaskPlanGrid task={task} />
    </Card>
  );
});
