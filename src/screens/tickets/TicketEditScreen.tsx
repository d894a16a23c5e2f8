import { FormPage } from '../../components/form/FormPage';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { Card, useToast } from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecords';
import { formatTicketNumber } from '../../rules/tickets';
import type { Ticket } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatSiteLabel } from '../../utils/formatSite';
import { TicketFields } from './components/TicketFields';
import { ticketEditSchema } from './ticketForms';

type Props = ScreenProps<'TicketEdit'>;

export function TicketEditScreen(props: Props) {
  const ticket = useRecord('ticket', props.route.params.ticketId);
  return ticket ? (
    <TicketEditForm {...props} ticket={ticket} />
  ) : (
    <MissingRecordPage title="Ticket" />
  );
}

function TicketEditForm({
  ticket,
  route,
  navigation,
}: Props & { ticket: Ticket }) {
  const { id, title, description, severity, assetId } = ticket;
  const showToast = useToast();
  const site = useRecord('site', ticket.siteId);
  const form = useDraftForm({
    formKey: `ticket-edit:${id}`,
    title: `Edit ticket: ${title}`,
    route,
    schema: ticketEditSchema,
    defaultValues: { title, description, severity, assetId },
  });

  function saveTicket(): void {
    form.submit(
      (_, changedValues) =>
        Object.keys(changedValues).length === 0
          ? []
          : { type: 'ticket.update', payload: { id, ...changedValues } },
      () => {
        showToast('Ticket saved');
        navigation.goBack();
      },
    );
  }

  return (
    <FormPage
      form={form}
      title="Edit ticket"
      subtitle={`${formatTicketNumber(ticket)} · ${formatSiteLabel(site)}`}
      submitLabel="Save changes"
      onSubmit={saveTicket}
    >
      <Card>
        <TicketFields siteId={ticket.siteId} />
      </Card>
    </FormPage>
  );
}
