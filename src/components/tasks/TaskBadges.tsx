import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useSiteToday } from '../../hooks/useNow';
import { countDaysBetween } from '../../rules/calendar';
import { getTaskState } from '../../rules/tasks';
import type { Tone } from '../../theme';
import type { ScheduledTask } from '../../types/tasks';
import { formatCount } from '../../utils/formatText';
import { formatDay } from '../../utils/formatTime';
import { IconTile, Pill } from '../ui';

interface TaskBadgeProps {
  task: ScheduledTask;
}

const TYPE_ICONS = { pm: Wrench, audit: ClipboardCheck };

function useTaskBadge(
  task: ScheduledTask,
  omitsDate = false,
): { label: string; tone: Tone } {
  const today = useSiteToday(task.siteId);
  const state = getTaskState(task, today);
  switch (state) {
    case 'done':
      return { label: 'Done', tone: 'success' };
    case 'cancelled':
      return { label: 'Cancelled', tone: 'neutral' };
    case 'missed':
      return { label: 'Missed', tone: 'critical' };
    case 'overdue': {
      const dayCount = countDaysBetween(task.dueOn, today);
      return {
        label: `${formatCount(dayCount, 'day')} late`,
        tone: 'critical',
      };
    }
    default:
      return task.status === 'in_progress'
        ? { label: 'In progress', tone: 'minor' }
        : {
            label: omitsDate ? 'Scheduled' : formatDay(task.dueOn, today),
            tone: 'info',
          };
  }
}

/** `omitsDate` is for a card that shows the due date itself. */
export function TaskStatePill({
  task,
  omitsDate,
}: TaskBadgeProps & { omitsDate?: boolean }) {
  return <Pill {...useTaskBadge(task, omitsDate)} />;
}

export function TaskIcon({ task, size }: TaskBadgeProps & { size?: 'small' }) {
  return (
    <IconTile
      size={size}
      icon={TYPE_ICONS[task.type]}
      tone={useTaskBadge(task).tone}
    />
  );
}
