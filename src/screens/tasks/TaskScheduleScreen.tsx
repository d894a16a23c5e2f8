import ListChecks from 'lucide-react-native/icons/list-checks';
import { useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormChoice } from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { Card, Notice, SheetSelectField, useToast } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSiteToday } from '../../hooks/useNow';
import { useSites } from '../../hooks/useSites';
import {
  selectActiveTemplates,
  selectAuditTemplateIds,
} from '../../redux/tasks/selectors';
import { selectActiveTechnicians } from '../../redux/workload/selectors';
import type { MutationInput } from '../../types/mutations';
import type { ScreenProps } from '../../types/routes';
import { UserFacingError } from '../../utils/errors';
import { formatCount } from '../../utils/formatText';
import { createId } from '../../utils/ids';
import { ScheduleSiteFields } from './components/ScheduleSiteFields';
import { TimingFields } from './components/TimingFields';
import {
  filterSitesById,
  findSiteTechnician,
  scheduleSchema,
  SITE_TECHNICIAN,
  TASK_TYPE_OPTIONS,
} from './scheduleForm';

export function TaskScheduleScreen({
  route,
  navigation,
}: ScreenProps<'TaskSchedule'>) {
  const { siteId, templateId } = route.params;
  const showToast = useToast();
  const sites = useSites();
  const templates = useAppSelector(selectActiveTemplates);
  const auditTemplateIds = useAppSelector(selectAuditTemplateIds);
  const technicians = useAppSelector(selectActiveTechnicians);
  const today = useSiteToday(siteId);
  const form = useDraftForm({
    formKey: `task-schedule:${siteId ?? ''}:${templateId ?? ''}`,
    title: 'Schedule task',
    route,
    schema: scheduleSchema,
    defaultValues: {
      type: templateId && auditTemplateIds.has(templateId) ? 'audit' : 'pm',
      templateId: templateId ?? null,
      siteIds: siteId ? [siteId] : [],
      assignee: SITE_TECHNICIAN,
      dueOn: today,
      repeatDays: '0',
    },
  });
  const { control } = form;
  const siteCount = useWatch({ control, name: 'siteIds' }).length;
  const templateField = useController({ control, name: 'templateId' });

  function selectTemplate(nextTemplateId: string): void {
    if (auditTemplateIds.has(nextTemplateId)) {
      form.setValue('type', 'audit');
    } else if (auditTemplateIds.has(templateField.field.value ?? '')) {
      form.setValue('type', 'pm');
    }
    templateField.field.onChange(nextTemplateId);
  }

  function buildMutations({
    siteIds,
    assignee,
    ...plan
  }: z.output<typeof scheduleSchema>): MutationInput[] {
    const selectedSites = filterSitesById(sites, siteIds);
    if (selectedSites.length === 0) {
      throw new UserFacingError('These sites were deleted. Choose others.');
    }
    return selectedSites.map((site, index) => ({
      type: 'scheduledTask.create',
      payload: {
        ...plan,
        id: index === 0 ? form.recordId : createId(),
        siteId: site.id,
        assigneeId:
          assignee === SITE_TECHNICIAN
            ? findSiteTechnician(site, technicians)?.id
            : assignee,
      },
    }));
  }

  function showScheduledTasks(): void {
    showToast(`${formatCount(siteCount, 'task')} scheduled`);
    if (siteCount === 1) {
      navigation.replace('TaskDetail', { taskId: form.recordId });
    } else {
      const view = form.getValues('dueOn') === today ? 'today' : 'upcoming';
      navigation.popTo('Tabs', { screen: 'Tasks', params: { view } });
    }
  }

  return (
    <FormPage
      form={form}
      title="Schedule task"
      submitLabel={
        siteCount > 1
          ? `Schedule ${formatCount(siteCount, 'task')}`
          : 'Schedule task'
      }
      onSubmit={() => form.submit(buildMutations, showScheduledTasks)}
    >
      {templates.length === 0 && (
        <Notice
          icon={ListChecks}
          title="Make a checklist first"
          message="Every task follows one. Use a starter or write your own."
          onPress={() => navigation.navigate('TemplateList')}
        />
      )}
      <Card>
        <FormChoice
          control={control}
          name="type"
          label="Type"
          options={TASK_TYPE_OPTIONS}
        />
        <SheetSelectField
          value={templateField.field.value}
          error={templateField.fieldState.error?.message}
          onChange={selectTemplate}
          label="Checklist"
          required
          placeholder="Choose a checklist"
          searchPlaceholder="Search checklists"
          emptyMessage="No checklists yet"
          options={templates.map(({ id, name, items }) => ({
            value: id,
            label: name,
            subtitle: formatCount(items.length, 'item'),
          }))}
        />
      </Card>
      <ScheduleSiteFields />
      <TimingFields today={today} />
    </FormPage>
  );
}
