import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useDeferredValue, useMemo } from 'react';
import { LocationNotice } from '../../components/LocationNotice';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import {
  Button,
  Notice,
  SectionHeader,
  StackPage,
  useToast,
} from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFieldLocation } from '../../hooks/useFieldLocation';
import { useRecord } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useSession';
import { getRunFormKey } from '../../hooks/useStartTask';
import { useTaskName } from '../../hooks/useTaskName';
import type { MutationInput } from '../../types/mutations';
import type { Site } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import type { ChecklistItem, ScheduledTask } from '../../types/tasks';
import { formatTime } from '../../utils/formatTime';
import { AuditFields } from './components/AuditFields';
import { ChecklistItemCard } from './components/ChecklistItemCard';
import { RunConflictNotice } from './components/RunConflictNotice';
import { RunProgressBar, RunProgressSummary } from './components/RunProgress';
import { buildEmptyRun, createRunSchema, type RunOutput } from './runForm';
import { useAuditScope } from './useAuditScope';

const INITIAL_ITEM_COUNT = 10;

type Props = ScreenProps<'ChecklistRun'>;

interface ChecklistRunProps extends Props {
  task: ScheduledTask;
  site: Site;
  items: readonly ChecklistItem[];
}

function ChecklistRun({
  task,
  site,
  items,
  route,
  navigation,
}: ChecklistRunProps) {
  const showToast = useToast();
  const user = useCurrentUser();
  const taskName = useTaskName(task);
  const auditScope = useAuditScope(task, site);
  const location = useFieldLocation();
  const form = useDraftForm({
    formKey: getRunFormKey(task.id),
    title: `${taskName} at ${site.code}`,
    route,
    schema: useMemo(
      () => createRunSchema(items, auditScope),
      [items, auditScope],
    ),
    defaultValues: buildEmptyRun(items),
  });
  const { control, draftId, saveDraft } = form;
  const { requirePosition } = location;
  const captureOptions = useMemo(
    () => ({
      form: { draftId, saveDraft },
      location: { requirePosition },
      ownerType: 'task' as const,
      ownerId: task.id,
      uploadsImmediately: true,
    }),
    [draftId, saveDraft, requirePosition, task.id],
  );
  // The first cards appear at once; the rest of a long checklist renders in the background.
  const renderedItems = useDeferredValue(
    items,
    items.slice(0, INITIAL_ITEM_COUNT),
  );

  async function buildMutation(
    values: RunOutput,
  ): Promise<MutationInput | null> {
    // A failed fix is shown by `LocationNotice`, with its remedies.
    const position = form.correctionPosition ?? (await location.getPosition());
    return (
      position && {
        type: 'scheduledTask.submit',
        payload: { id: task.id, ...values },
        location: position,
      }
    );
  }

  function showResult(): void {
    showToast(auditScope ? 'Audit submitted' : 'Checklist submitted');
    navigation.popTo('TaskDetail', { taskId: task.id });
  }

  const locationNotice = <LocationNotice location={location} site={site} />;
  const hasLocationFailure = location.message !== null;
  return (
    <StackPage
      title={taskName}
      subtitle={
        task.startedAt && task.startedBy === user.id
          ? `${site.code} · started ${formatTime(task.startedAt)}`
          : site.code
      }
      backVariant="close"
      onBack={navigation.goBack}
      submitCount={form.formState.submitCount}
      toolbar={
        <>
          <RunProgressBar control={control} auditScope={auditScope} />
          {hasLocationFailure && locationNotice}
          {form.error && (
            <Notice tone="critical" icon={CircleAlert} message={form.error} />
          )}
        </>
      }
      actions={
        <>
          <RunProgressSummary
            control={control}
            auditScope={auditScope}
            isSaved={form.hasInput && form.error === null}
          />
          <Button
            label="Submit"
            loading={form.isSaving}
            onPress={() => form.submit(buildMutation, showResult)}
          />
        </>
      }
    >
      {form.hasInput && !form.isSaving && <RunConflictNotice task={task} />}
      {!hasLocationFailure && locationNotice}
      {auditScope && (
        <>
          <AuditFields form={form} site={site} scope={auditScope} />
          <SectionHeader title="Checklist" />
        </>
      )}
      {renderedItems.map((item, index) => (
        <ChecklistItemCard
          key={item.id}
          task={task}
          item={item}
          index={index}
          control={control}
          captureOptions={captureOptions}
        />
      ))}
    </StackPage>
  );
}

export function ChecklistRunScreen(props: Props) {
  const { taskId, versionId } = props.route.params;
  const task = useRecord('scheduledTask', taskId);
  const site = useRecord('site', task?.siteId);
  const version = useRecord('checklistVersion', versionId);
  return task && site && version ? (
    <ChecklistRun {...props} task={task} site={site} items={version.items} />
  ) : (
    <MissingRecordPage title="Task" />
  );
}
