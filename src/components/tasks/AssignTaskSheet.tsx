import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useSiteToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useSubmitMutation } from '../../hooks/useSubmitMutation';
import { getTaskState } from '../../rules/tasks';
import type { ScheduledTask } from '../../types/tasks';
import { formatSiteCode } from '../../utils/formatSite';
import { OptionSheet, useToast } from '../ui';

interface AssignTaskSheetProps {
  /** Null hides the sheet. */
  task: ScheduledTask | null;
  onClose(): void;
}

export function AssignTaskSheet({ task, onClose }: AssignTaskSheetProps) {
  const showToast = useToast();
  const { submit } = useSubmitMutation();
  const options = useAssigneeOptions(task?.siteId);
  const site = useRecord('site', task?.siteId);
  const template = useRecord('checklistTemplate', task?.templateId);
  const today = useSiteToday(task?.siteId);
  const isMissed = task !== null && getTaskState(task, today) === 'missed';

  async function assignTask(assigneeId: string | null): Promise<void> {
    if (task === null || (assigneeId === task.assigneeId && !isMissed)) {
      return;
    }
    const result = await submit({
      type: 'scheduledTask.update',
      // The server reassigns a missed task only with a new `dueOn`.
      payload: { id: task.id, assigneeId, ...(isMissed && { dueOn: today }) },
    });
    if (result.isSuccess) {
      const name = options.find(({ value }) => value === assigneeId)?.label;
      showToast(name ? `Assigned to ${name}` : 'Task unassigned');
    } else {
      showToast(result.message, 'critical');
    }
  }

  function getSubtitle(): string | undefined {
    if (isMissed) {
      return 'This missed task will be due today';
    }
    return task?.status === 'in_progress'
      ? 'Work has started. A new technician starts again.'
      : template && `${template.name} at ${formatSiteCode(site)}`;
  }

  return (
    <OptionSheet
      visible={task !== null}
      title="Assign task"
      subtitle={getSubtitle()}
      options={options}
      value={task?.assigneeId ?? null}
      onSelect={assignTask}
      clearOption={
        task?.assigneeId
          ? { label: 'Unassigned', onSelect: () => assignTask(null) }
          : undefined
      }
      searchPlaceholder="Search technicians"
      emptyMessage="No technicians yet. Invite one under More, Team."
      onClose={onClose}
    />
  );
}
