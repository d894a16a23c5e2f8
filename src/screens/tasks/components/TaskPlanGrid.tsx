import { AssigneeValue } from '../../../components/AssigneeValue';
import { Grid, LabeledValue } from '../../../components/ui';
import { useSiteToday } from '../../../hooks/useNow';
import type { ScheduledTask } from '../../../types/tasks';
import { formatRepeatDays } from '../../../utils/formatTask';
import { formatDay } from '../../../utils/formatTime';

export function TaskPlanGrid({ task }: { task: ScheduledTask }) {
  const today = useSiteToday(task.siteId);
  return (
    <Grid columns={3}>
      <LabeledValue label="Due" value={formatDay(task.dueOn, today)} />
      <LabeledValue label="Repeats" value={formatRepeatDays(task.repeatDays)} />
      <AssigneeValue assigneeId={task.assigneeId} abbreviated />
    </Grid>
  );
}
