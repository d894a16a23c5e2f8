import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useRecord } from '../../hooks/useRecords';
import { useSubmitMutation } from '../../hooks/useSubmitMutation';
import type { Ticket } from '../../types/records';
import { OptionSheet, useToast } from '../ui';

interface AssignTicketSheetProps {
  /** Null hides the sheet. */
  ticket: Ticket | null;
  onClose(): void;
}

export function AssignTicketSheet(props: AssignTicketSheetProps) {
  const showToast = useToast();
  const { submit } = useSubmitMutation();
  // The caller's record may predate a change that arrived while the sheet was open.
  const ticket = useRecord('ticket', props.ticket?.id);
  const options = useAssigneeOptions(ticket?.siteId);

  async function assignTicket(assigneeId: string): Promise<void> {
    if (ticket === undefined || assigneeId === ticket.assigneeId) {
      return;
    }
    const result = await submit({
      type: 'ticket.assign',
      payload: {
        id: ticket.id,
        baseUpdateId: ticket.statusUpdateId,
        assigneeId,
      },
    });
    if (result.isSuccess) {
      const name = options.find(({ value }) => value === assigneeId)?.label;
      showToast(`Assigned to ${name}`);
    } else {
      showToast(result.message, 'critical');
    }
  }

  return (
    <OptionSheet
      visible={ticket !== undefined}
      title="Assign ticket"
      subtitle={
        ticket?.status === 'in_progress'
          ? 'Work has started. A new technician starts again.'
          : ticket?.title
      }
      options={options}
      value={ticket?.assigneeId ?? null}
      onSelect={assignTicket}
      searchPlaceholder="Search technicians"
      emptyMessage="No technicians yet. Invite one under More, Team."
      onClose={props.onClose}
    />
  );
}
