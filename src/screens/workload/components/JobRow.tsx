import { useNavigation } from '@react-navigation/native';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import { TaskIcon } from '../../../components/tasks/TaskBadges';
import { TicketRow } from '../../../components/tickets/TicketRow';
import { Button, ListRow, Text } from '../../../components/ui';
import { useSiteToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useTaskName } from '../../../hooks/useTaskName';
import { countDaysBetween } from '../../../rules/calendar';
import type { Job } from '../../../rules/workload';
import type { ScheduledTask } from '../../../types/tasks';
import { formatSiteCode } from '../../../utils/formatSite';
import { formatDayCount } from '../../../utils/formatText';
import { formatDay } from '../../../utils/formatTime';

interface AssignButtonProps {
  jobTitle: string;
  assigneeId: string | null;
  onPress(): void;
}

function AssignButton({ jobTitle, assigneeId, onPress }: AssignButtonProps) {
  const label = assigneeId === null ? 'Assign' : 'Reassign';
  return (
    <Button
      variant="link"
      label={label}
      accessibilityLabel={`${label} ${jobTitle}`}
      onPress={onPress}
    />
  );
}

function TaskJobRow({
  task,
  onAssign,
}: {
  task: ScheduledTask;
  onAssign(): void;
}) {
  const navigation = useNavigation();
  const name = useTaskName(task);
  const site = useRecord('site', task.siteId);
  const today = useSiteToday(task.siteId);
  const lateDayCount = countDaysBetween(task.dueOn, today);
  return (
    <ListRow
      title={name}
      leading={<TaskIcon task={task} />}
      action={
        <AssignButton
          jobTitle={name}
          assigneeId={task.assigneeId}
          onPress={onAssign}
        />
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Text variant="label">
        {formatSiteCode(site)} ·{' '}
        {lateDayCount > 0 ? (
          <Text
            variant="label"
            color="critical"
          >{`${formatDayCount(lateDayCount)} late`}</Text>
        ) : (
          formatDay(task.dueOn, today)
        )}
      </Text>
      <RecordSyncStatus recordId={task.id} />
    </ListRow>
  );
}

interface JobRowProps {
  job: Job;
  onAssign(job: Job): void;
}

export function JobRow({ job, onAssign }: JobRowProps) {
  const assignJob = () => onAssign(job);
  if (job.kind === 'task') {
    return <TaskJobRow task={job.task} onAssign={assignJob} />;
  }
  const { ticket } = job;
  return (
    <TicketRow
      ticket={ticket}
      action={
        <AssignButton
          jobTitle={ticket.title}
          assigneeId={ticket.assigneeId}
          onPress={assignJob}
        />
      }
    />
  );
}
