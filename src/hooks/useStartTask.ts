import { useNavigation } from '@react-navigation/native';
import { selectFormDraft } from '../redux/drafts/selectors';
import { canStartTask } from '../rules/tasks';
import type { TaskRoutes } from '../types/routes/tasks';
import type { ScheduledTask } from '../types/tasks';
import { useAppSelector } from './useAppSelector';
import { useAsyncAction, type ActionResult } from './useAsyncAction';
import { useFieldLocation, type FieldLocation } from './useFieldLocation';
import { useRecord } from './useRecords';
import { useRuntime } from './useRuntime';
import { useCurrentUser } from './useSession';

export interface TaskStarter {
  /** True if the viewer may start the task, or has a run of it to continue. */
  isAvailable: boolean;
  isStarted: boolean;
  isStarting: boolean;
  location: FieldLocation;
  /** Records the start unless `isStarted`, then opens the checklist. Never rejects. */
  start(): Promise<ActionResult<void>>;
}

export function getRunFormKey(taskId: string): string {
  return `checklist-run:${taskId}`;
}

export function useStartTask(task: ScheduledTask): TaskStarter {
  const navigation = useNavigation();
  const { getWorkspace } = useRuntime();
  const user = useCurrentUser();
  const template = useRecord('checklistTemplate', task.templateId);
  const location = useFieldLocation({ startsOnMount: false });
  // A reassignment clears the task's start, but a draft can still be finished and submitted.
  const draftVersionId = useAppSelector(state => {
    const route = selectFormDraft(state, getRunFormKey(task.id))?.content.route;
    return (route?.params as TaskRoutes['ChecklistRun'] | undefined)?.versionId;
  });
  const hasDraft = draftVersionId !== undefined;
  const isStarted = hasDraft || task.startedBy === user.id;

  const { run, isRunning } = useAsyncAction(async () => {
    const versionId =
      draftVersionId ?? task.templateVersionId ?? template?.versionId;
    if (versionId === undefined) {
      throw new Error(`templateId=${task.templateId} is not in the replica`);
    }
    if (!isStarted) {
      await getWorkspace().outbox.submit({
        type: 'scheduledTask.start',
        payload: { id: task.id, templateVersionId: versionId },
        location: await location.requirePosition(),
      });
    }
    navigation.navigate('ChecklistRun', { taskId: task.id, versionId });
  });

  return {
    isAvailable:
      hasDraft || (canStartTask(task, user) && template !== undefined),
    isStarted,
    isStarting: isRunning,
    location,
    start: run,
  };
}
