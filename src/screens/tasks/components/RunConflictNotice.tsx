import Info from 'lucide-react-native/icons/info';
import { Notice } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useSession';
import { canStartTask } from '../../../rules/tasks';
import type { User } from '../../../types/records';
import type { ScheduledTask } from '../../../types/tasks';

function describeConflict(task: ScheduledTask, user: User): string | null {
  if (task.status === 'cancelled') {
    return 'This task was cancelled.';
  }
  if (task.status === 'done') {
    return 'This task has already been submitted.';
  }
  return canStartTask(task, user) ? null : 'This task was reassigned.';
}

/** Tells the user that the task changed during their run. */
export function RunConflictNotice({ task }: { task: ScheduledTask }) {
  const conflict = describeConflict(task, useCurrentUser());
  return (
    conflict && (
      <Notice
        tone="major"
        icon={Info}
        message={`${conflict} You can still submit your work.`}
      />
    )
  );
}
