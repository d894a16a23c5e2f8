import { AlarmRow } from '../../../components/alarms/AlarmRow';
import { TicketRow } from '../../../components/tickets/TicketRow';
import { RowGroup, SectionHeader } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { compareAlarms, isAlarmOpen } from '../../../rules/alarms';
import {
  compareTickets,
  formatTicketNumber,
  isTicketOpen,
} from '../../../rules/tickets';

/** The open alarms and open tickets of an asset. */
export function AssetIncidents({ assetId }: { assetId: string }) {
  const alarms = useRelatedRecords('alarm', 'assetId', assetId)
    .filter(isAlarmOpen)
    .sort(compareAlarms);
  const tickets = useRelatedRecords('ticket', 'assetId', assetId)
    .filter(isTicketOpen)
    .sort(compareTickets);
  return (
    <>
      {alarms.length > 0 && (
        <>
          <SectionHeader title="Open alarms" />
          <RowGroup>
            {alarms.map(alarm => (
              <AlarmRow key={alarm.id} alarm={alarm} />
            ))}
          </RowGroup>
        </>
      )}
      {tickets.length > 0 && (
        <>
          <SectionHeader title="Open tickets" />
          <RowGroup>
            {tickets.map(ticket => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                subtitle={formatTicketNumber(ticket)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
