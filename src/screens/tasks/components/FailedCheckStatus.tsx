import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { InlineStatus } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { isFailedAnswer } from '../../../rules/checklistAnswers';
import type { ScheduledTask } from '../../../types/tasks';
import { formatCount } from '../../../utils/formatText';

/** Marks a done task whose answers include a "No" or a number out of range. */
export function FailedCheckStatus({ task }: { task: ScheduledTask }) {
  const version = useRecord('checklistVersion', task.templateVersionId);
  const failedCount = (version?.items ?? []).filter(item =>
    isFailedAnswer(item, { value: task.answers[item.id] }),
  ).length;
  return failedCount > 0 ? (
    <InlineStatus
      tone="critical"
      icon={TriangleAlert}
      message={`${formatCount(failedCount, 'check')} failed`}
    />
  ) : null;
}
