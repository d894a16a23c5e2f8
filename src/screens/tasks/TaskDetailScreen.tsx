import CalendarX from 'lucide-react-native/icons/calendar-x';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { LocationNotice } from '../../components/LocationNotice';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { RecordSyncNotice } from '../../components/sync/RecordSyncStatus';
import { AssignTaskSheet } from '../../components/tasks/AssignTaskSheet';
import {
  Button,
  Card,
  Notice,
  StackPage,
  useConfirm,
  useToast,
} from '../../components/ui';
import { useDirections } from '../../components/useDirections';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRecord, useRelatedRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser, useIsSupervisor } from '../../hooks/useSession';
import { useStartTask } from '../../hooks/useStartTask';
import { selectTaskState } from '../../redux/tasks/selectors';
import { isTaskFinal, TASK_TYPE_LABELS } from '../../rules/tasks';
import type { ScreenProps } from '../../types/routes';
import type { ScheduledTask } from '../../types/tasks';
import { ChecklistPreview } from './components/ChecklistPreview';
import { SubmissionList } from './components/SubmissionList';
import { TaskMenu } from './components/TaskMenu';
import { TaskSummaryCard } from './components/TaskSummaryCard';
import { VisitEvent } from './components/VisitEvent';

interface TaskDetailProps {
  task: ScheduledTask;
  onBack(): void;
}

function TaskDetail({ task, onBack }: TaskDetailProps) {
  const site = useRecord('site', task.siteId);
  const submissions = useRelatedRecords('taskSubmission', 'taskId', task.id);
  const taskState = useAppSelector(state => selectTaskState(state, task));
  const canManage = useIsSupervisor() && !isTaskFinal(task);
  const assignee = useRecord('user', task.assigneeId);
  const user = useCurrentUser();
  const starter = useStartTask(task);
  const confirm = useConfirm();
  const showToast = useToast();
  const refresh = useRefresh();
  const openDirections = useDirections(site);
  const [isAssigning, setIsAssigning] = useState(false);

  /** A start cannot be undone, and exempts the task from being missed. */
  async function confirmStart(): Promise<boolean> {
    if (
      starter.isStarted ||
      assignee === undefined ||
      assignee.id === user.id
    ) {
      return true;
    }
    return confirm({
      title: 'Do this task yourself?',
      message: `It is assigned to ${assignee.name}. Starting records your position and the time.`,
      confirmLabel: 'Start task',
    });
  }

  async function startTask(): Promise<void> {
    if (!(await confirmStart())) {
      return;
    }
    // A failed fix is shown by `LocationNotice`, with its remedies.
    if (starter.isStarted || (await starter.location.getPosition()) !== null) {
      const result = await starter.start();
      if (!result.isSuccess) {
        showToast(result.message, 'critical');
      }
    }
  }

  const actions = (
    <>
      {canManage ? (
        <Button
          variant="secondary"
          label={task.assigneeId === null ? 'Assign' : 'Reassign'}
          onPress={() => setIsAssigning(true)}
        />
      ) : (
        <Button
          variant="secondary"
          label="Directions"
          icon={Navigation}
          onPress={openDirections}
        />
      )}
      {starter.isAvailable && (
        <Button
          label={starter.isStarted ? 'Continue' : 'Start'}
          icon={Play}
          loading={starter.isStarting || starter.location.status === 'locating'}
          onPress={startTask}
        />
      )}
    </>
  );

  return (
    <StackPage
      title="Task"
      subtitle={TASK_TYPE_LABELS[task.type]}
      onBack={onBack}
      trailing={
        canManage && <TaskMenu task={task} onDirections={openDirections} />
      }
      toolbar={
        starter.location.message !== null && (
          <LocationNotice location={starter.location} site={site} />
        )
      }
      actions={(starter.isAvailable || !isTaskFinal(task)) && actions}
      {...refresh}
    >
      <RecordSyncNotice recordId={task.id} />
      {taskState === 'missed' && (
        <Notice
          tone="critical"
          icon={CalendarX}
          message="Nobody started this task in time. It can still be done late or rescheduled."
        />
      )}
      <TaskSummaryCard task={task} />
      {task.status === 'in_progress' && task.startedAt !== null && (
        <Card>
          <VisitEvent
            icon={Play}
            verb="Started"
            userId={task.startedBy}
            at={task.startedAt}
            distanceM={task.startDistanceM}
          />
        </Card>
      )}
      {submissions.length > 0 ? (
        <SubmissionList task={task} submissions={submissions} />
      ) : (
        <ChecklistPreview task={task} />
      )}
      <AssignTaskSheet
        task={isAssigning ? task : null}
        onClose={() => setIsAssigning(false)}
      />
    </StackPage>
  );
}

export function TaskDetailScreen({
  route,
  navigation,
}: ScreenProps<'TaskDetail'>) {
  const task = useRecord('scheduledTask', route.params.taskId);
  return task ? (
    <TaskDetail task={task} onBack={navigation.goBack} />
  ) : (
    <MissingRecordPage title="Task" />
  );
}
