import { useNavigation } from '@react-navigation/native';
import { TaskStatePill } from '../../../components/tasks/TaskBadges';
import { Card, Divider, ListRow, Row, Text } from '../../../components/ui';
import { useSiteToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useTaskName } from '../../../hooks/useTaskName';
import type { ScheduledTask } from '../../../types/tasks';
import { formatSiteLabel } from '../../../utils/formatSite';
import { formatDay } from '../../../utils/formatTime';
import { TaskPlanGrid } from './TaskPlanGrid';

export function TaskSummaryCard({ task }: { task: ScheduledTask }) {
  const navigation = useNavigation();
  const site = useRecord('site', task.siteId);
  const successor = useRecord('scheduledTask', task.successorId);
  const today = useSiteToday(task.siteId);
  return (
    <Card gap="sm">
      <Row>
        <TaskStatePill task={task} omitsDate />
      </Row>
      <Text variant="heading">{useTaskName(task)}</Text>
      <ListRow
        compact
        title={formatSiteLabel(site)}
        titleColor={site ? 'primary' : 'secondary'}
        onPress={
          site &&
          (() =>
            navigation.navigate('SiteDetail', {
              siteId: site.id,
              tab: 'tasks',
            }))
        }
      />
      <Divider />
      <TaskPlanGrid task={task} />
      {successor && (
        <>
          <Divider />
          <ListRow
            compact
            title={`Next task: ${formatDay(successor.dueOn, today)}`}
            titleColor="primary"
            onPress={() =>
              navigation.navigate('TaskDetail', { taskId: successor.id })
            }
          />
        </>
      )}
    </Card>
  );
}
