import { useNavigation } from '@react-navigation/native';
import { useRelatedRecords } from '../../hooks/useRecords';
import {
  useTicketHistory,
  type HistoryScope,
} from '../../hooks/useTicketHistory';
import {
  compareTickets,
  formatTicketNumber,
  isTicketOpen,
} from '../../rules/tickets';
import { HistoryFooter } from '../HistoryFooter';
import { RowGroup, SectionHeader } from '../ui';
import { TicketRow } from './TicketRow';

/** The closed and cancelled tickets of a site or an asset. Older ones are loaded from the server. */
export function TicketHistory(scope: HistoryScope) {
  const navigation = useNavigation();
  const [field, id] =
    'siteId' in scope
      ? (['siteId', scope.siteId] as const)
      : (['assetId', scope.assetId] as const);
  const recentTickets = useRelatedRecords('ticket', field, id)
    .filter(ticket => !isTicketOpen(ticket))
    .sort(compareTickets);
  const history = useTicketHistory(scope, recentTickets);

  return (
    <>
      {recentTickets.length + history.olderItems.length > 0 && (
        <>
          <SectionHeader title="Closed tickets" />
          <RowGroup>
            {recentTickets.map(ticket => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                subtitle={formatTicketNumber(ticket)}
              />
            ))}
            {history.olderItems.map(archived => (
              <TicketRow
                key={archived.ticket.id}
                ticket={archived.ticket}
                subtitle={formatTicketNumber(archived.ticket)}
                onPress={() => navigation.navigate('ArchivedTicket', archived)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <HistoryFooter subject="tickets" history={history} />
    </>
  );
}
