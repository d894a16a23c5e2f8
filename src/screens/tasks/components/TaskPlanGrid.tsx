import { Avatar, Grid, LabeledValue, Row, Text } from '../../../components/ui';
import { useSiteToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import type { ScheduledTask } from '../../../types/tasks';
import { formatRepeatDays } from '../../../utils/formatTask';
import { formatShortName } from '../../../utils/formatText';
import { formatDay } from '../../../utils/formatTime';

export function TaskPlanGrid({ task }: { task: ScheduledTask }) {
  const assignee = useRecord('user', task.assigneeId);
  const today = useSiteToday(task.siteId);
  return (
    <Grid columns={3}>
      <LabeledValue label="Due" value={formatDay(task.dueOn, today)} />
      <LabeledValue label="Repeats" value={formatRepeatDays(task.repeatDays)} />
      {assignee ? (
        <LabeledValue label="Assigned to">
          <Row gap="xs" wrap>
            <Avatar name={assignee.name} size="small" />
            <Text numberOfLines={1}>{formatShortName(assignee.name)}</Text>
          </Row>
        </LabeledValue>
      ) : (
        <LabeledValue label="Assigned to" value="Unassigned" color="major" />
      )}
    </Grid>
  );
}
