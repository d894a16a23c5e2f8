import TicketIcon from 'lucide-react-native/icons/ticket';
import { TicketHistory } from '../../../components/tickets/TicketHistory';
import { TicketRow } from '../../../components/tickets/TicketRow';
import { EmptyState, RowGroup } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import {
  compareTickets,
  formatTicketNumber,
  isTicketOpen,
} from '../../../rules/tickets';
import type { Site } from '../../../types/records';

export function SiteTicketsTab({ site }: { site: Site }) {
  const openTickets = useRelatedRecords('ticket', 'siteId', site.id)
    .filter(isTicketOpen)
    .sort(compareTickets);
  return (
    <>
      {openTickets.length === 0 ? (
        <EmptyState
          icon={TicketIcon}
          title="No open tickets"
          message="Raise a ticket when something at this site needs a visit."
        />
      ) : (
        <RowGroup>
          {openTickets.map(ticket => (
            <TicketRow
              key={ticket.id}
              ticket={ticket}
              subtitle={formatTicketNumber(ticket)}
            />
          ))}
        </RowGroup>
      )}
      <TicketHistory siteId={site.id} />
    </>
  );
}
