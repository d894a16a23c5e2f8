import BellRing from 'lucide-react-native/icons/bell-ring';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useWatch } from 'react-hook-form';
import { FormSheetSelect } from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { FormSiteSelect } from '../../components/form/FormSiteSelect';
import { Card, LabeledValue, Notice, useToast } from '../../components/ui';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecord, useRelatedRecords } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useSession';
import { findOpenTicketForAlarm } from '../../rules/alarms';
import { MAX_NAME_LENGTH } from '../../rules/limits';
import { formatTicketHeading } from '../../rules/tickets';
import type { ScreenProps } from '../../types/routes';
import { formatSiteLabel } from '../../utils/formatSite';
import { TicketFields } from './components/TicketFields';
import { ticketCreateSchema } from './ticketForms';

export function TicketCreateScreen({
  route,
  navigation,
}: ScreenProps<'TicketCreate'>) {
  const { params } = route;
  const showToast = useToast();
  const user = useCurrentUser();
  const alarm = useRecord('alarm', params.alarmId);
  const asset = useRecord('asset', params.assetId);
  const initialTitle = params.title ?? (alarm?.message || alarm?.code) ?? '';
  const form = useDraftForm({
    formKey: `ticket-create:${JSON.stringify(params)}`,
    title: 'Raise ticket',
    route,
    schema: ticketCreateSchema,
    defaultValues: {
      siteId: alarm?.siteId ?? asset?.siteId ?? params.siteId ?? null,
      title: initialTitle.slice(0, MAX_NAME_LENGTH),
      description:
        params.description ??
        (initialTitle.length > MAX_NAME_LENGTH ? initialTitle : ''),
      severity: alarm?.severity ?? null,
      assetId: params.assetId ?? alarm?.assetId ?? null,
      assigneeId: null,
    },
  });
  const [siteId, assetId] = useWatch({
    control: form.control,
    name: ['siteId', 'assetId'],
  });
  const site = useRecord('site', siteId);
  const selectedAsset = useRecord('asset', assetId);
  const siteTickets = useRelatedRecords('ticket', 'siteId', siteId).filter(
    ({ id }) => id !== form.recordId,
  );
  const existingTicket = alarm && findOpenTicketForAlarm(alarm, siteTickets);
  const assigneeOptions = useAssigneeOptions(siteId).filter(
    ({ value }) => user.role === 'supervisor' || value === user.id,
  );

  function raiseTicket(): void {
    form.submit(
      values => ({
        type: 'ticket.create',
        payload: {
          ...values,
          id: form.recordId,
          alarmId: alarm?.id ?? null,
          // After a change of site, the picker no longer shows the previous site's asset.
          assetId: selectedAsset?.siteId === values.siteId ? assetId : null,
        },
      }),
      () => {
        showToast('Ticket raised');
        navigation.replace('TicketDetail', { ticketId: form.recordId });
      },
    );
  }

  return (
    <FormPage
      form={form}
      title="Raise ticket"
      submitLabel="Raise ticket"
      onSubmit={raiseTicket}
    >
      {alarm && !existingTicket && (
        <Notice icon={BellRing} message={`Linked to alarm ${alarm.code}`} />
      )}
      {existingTicket && (
        <Notice
          tone="major"
          icon={TicketIcon}
          title={`${formatTicketHeading(existingTicket)} already covers this alarm`}
          message={existingTicket.title}
          onPress={() =>
            navigation.navigate('TicketDetail', { ticketId: existingTicket.id })
          }
        />
      )}
      <Card>
        {alarm ? (
          <LabeledValue label="Site" value={formatSiteLabel(site)} />
        ) : (
          <FormSiteSelect control={form.control} name="siteId" />
        )}
        <TicketFields siteId={siteId} />
        <FormSheetSelect
          control={form.control}
          name="assigneeId"
          label="Assign to"
          options={assigneeOptions}
          placeholder="Nobody yet"
          clearLabel="Nobody yet"
          searchPlaceholder="Search technicians"
          emptyMessage="No technicians yet. Invite one under More, Team."
        />
      </Card>
    </FormPage>
  );
}
