import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { EmptyState } from '../../../components/ui';
import { useIsSupervisor } from '../../../hooks/useSession';
import type { TaskView } from '../../../types/tasks';

const TITLES: Record<TaskView, string> = {
  overdue: 'Nothing is overdue',
  today: 'Nothing is due today',
  upcoming: 'No upcoming tasks',
  done: 'No finished tasks in the last 30 days',
};

export function TaskListEmptyState({ view }: { view: TaskView }) {
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  return isSupervisor ? (
    <EmptyState
      icon={CalendarCheck}
      title={TITLES[view]}
      message="Plan preventive maintenance or an audit, for one site or many."
      action={{
        label: 'Schedule a task',
        icon: CalendarPlus,
        onPress: () => navigation.navigate('TaskSchedule', {}),
      }}
    />
  ) : (
    <EmptyState
      icon={CalendarCheck}
      title={TITLES[view]}
      message="Maintenance and audits appear here when your supervisor assigns them to you."
    />
  );
}
