import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { HistoryFooter } from '../../../components/HistoryFooter';
import { TaskRow } from '../../../components/tasks/TaskRow';
import { EmptyState, RowGroup, SectionHeader } from '../../../components/ui';
import { useSiteToday } from '../../../hooks/useNow';
import { useRecord, useRelatedRecords } from '../../../hooks/useRecords';
import { compareDueDates } from '../../../redux/tasks/selectors';
import type { Site } from '../../../types/records';
import type { ScheduledTask } from '../../../types/tasks';
import { formatRepeatDays } from '../../../utils/formatTask';
import { formatShortName } from '../../../utils/formatText';
import { formatDay } from '../../../utils/formatTime';
import { useArchivedTasks } from '../useArchivedTasks';

function SiteTaskRow({
  task,
  onPress,
}: {
  task: ScheduledTask;
  onPress?(): void;
}) {
  const user = useRecord('user', task.submittedBy ?? task.assigneeId);
  const today = useSiteToday(task.siteId);
  const timing =
    task.endedAt === null
      ? formatRepeatDays(task.repeatDays)
      : formatDay(task.dueOn, today);
  const userName = user ? formatShortName(user.name) : 'Unassigned';
  return (
    <TaskRow
      task={task}
      subtitle={`${userName} · ${timing}`}
      onPress={onPress}
    />
  );
}

export function SiteTasksTab({ site }: { site: Site }) {
  const navigation = useNavigation();
  const records = useRelatedRecords('scheduledTask', 'siteId', site.id);
  const archive = useArchivedTasks(site.id, records);
  const tasks = [...records].sort(compareDueDates);
  const plannedTasks = tasks.filter(task => task.endedAt === null);
  const endedTasks = tasks.filter(task => task.endedAt !== null).reverse();

  return (
    <>
      {plannedTasks.length === 0 ? (
        <EmptyState
          icon={CalendarCheck}
          title="No planned tasks"
          message="Maintenance and audits scheduled for this site appear here."
        />
      ) : (
        <RowGroup>
          {plannedTasks.map(task => (
            <SiteTaskRow key={task.id} task={task} />
          ))}
        </RowGroup>
      )}
      {endedTasks.length + archive.olderItems.length > 0 && (
        <>
          <SectionHeader title="History" />
          <RowGroup>
            {endedTasks.map(task => (
              <SiteTaskRow key={task.id} task={task} />
            ))}
            {archive.olderItems.map(archived => (
              <SiteTaskRow
                key={archived.task.id}
                task={archived.task}
                onPress={() => navigation.navigate('ArchivedTask', archived)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <HistoryFooter subject="tasks" history={archive} />
    </>
  );
}
