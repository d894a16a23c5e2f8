import { FormPage } from '../../components/form/FormPage';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { useToast } from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSiteToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useTaskName } from '../../hooks/useTaskName';
import { getTaskState, isTaskFinal } from '../../rules/tasks';
import type { MutationInput } from '../../types/mutations';
import type { ScreenProps } from '../../types/routes';
import type { ScheduledTask } from '../../types/tasks';
import { UserFacingError } from '../../utils/errors';
import { formatSiteCode } from '../../utils/formatSite';
import { pickChangedFields } from '../../utils/objects';
import { TimingFields } from './components/TimingFields';
import { timingSchema } from './scheduleForm';

type Props = ScreenProps<'TaskReschedule'>;

function RescheduleForm({
  task,
  route,
  navigation,
}: Props & { task: ScheduledTask }) {
  const showToast = useToast();
  const taskName = useTaskName(task);
  const site = useRecord('site', task.siteId);
  const today = useSiteToday(task.siteId);
  const form = useDraftForm({
    formKey: `task-reschedule:${task.id}`,
    title: `Reschedule ${taskName}`,
    route,
    schema: timingSchema,
    defaultValues: {
      dueOn: getTaskState(task, today) === 'missed' ? today : task.dueOn,
      repeatDays: String(task.repeatDays),
    },
  });

  function buildMutation(
    timing: Pick<ScheduledTask, 'dueOn' | 'repeatDays'>,
  ): MutationInput[] {
    if (isTaskFinal(task)) {
      throw new UserFacingError('This task has ended and cannot be changed.');
    }
    const changes = pickChangedFields(task, timing);
    return Object.keys(changes).length > 0
      ? [{ type: 'scheduledTask.update', payload: { id: task.id, ...changes } }]
      : [];
  }

  return (
    <FormPage
      form={form}
      title="Reschedule"
      subtitle={`${formatSiteCode(site)} · ${taskName}`}
      submitLabel="Save"
      onSubmit={() =>
        form.submit(buildMutation, () => {
          showToast('Task rescheduled');
          navigation.goBack();
        })
      }
    >
      <TimingFields today={today} />
    </FormPage>
  );
}

export function TaskRescheduleScreen(props: Props) {
  const task = useRecord('scheduledTask', props.route.params.taskId);
  return task ? (
    <RescheduleForm {...props} task={task} />
  ) : (
    <MissingRecordPage title="Task" />
  );
}
