import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import {
  ActionSheet,
  IconButton,
  useConfirm,
  useToast,
  type SheetAction,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { selectTaskState } from '../../../redux/tasks/selectors';
import type { ScheduledTask } from '../../../types/tasks';

interface TaskMenuProps {
  task: ScheduledTask;
  onDirections(): void;
}

/** A supervisor's actions on a task that is neither done nor cancelled. */
export function TaskMenu({ task, onDirections }: TaskMenuProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { submit } = useSubmitMutation();
  const taskState = useAppSelector(state => selectTaskState(state, task));
  const [isOpen, setIsOpen] = useState(false);

  async function cancelTask(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this task?',
      message:
        task.repeatDays > 0 && task.successorId === null
          ? 'It will stop repeating at this site. To skip one visit, reschedule it instead.'
          : 'It leaves the task list and stays in the history.',
      confirmLabel: 'Cancel task',
      cancelLabel: 'Keep task',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await submit({
      type: 'scheduledTask.cancel',
      payload: { id: task.id },
    });
    if (result.isSuccess) {
      showToast('Task cancelled');
    } else {
      showToast(result.message, 'critical');
    }
  }

  const actions: SheetAction[] = [
    {
      label: 'Reschedule',
      icon: CalendarClock,
      onPress: () => navigation.navigate('TaskReschedule', { taskId: task.id }),
    },
    { label: 'Directions', icon: Navigation, onPress: onDirections },
  ];
  if (taskState !== 'missed') {
    actions.push({
      label: 'Cancel task',
      icon: CalendarX,
      destructive: true,
      onPress: cancelTask,
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title="Task"
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
