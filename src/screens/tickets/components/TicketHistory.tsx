import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { Button, RowGroup, SectionHeader, Text } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import {
  compareTickets,
  formatTicketNumber,
  isTicketOpen,
} from '../../../rules/tickets';
import { useTicketHistory, type HistoryScope } from '../useTicketHistory';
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
  const { archivedTickets, hasMore, nextPage } = useTicketHistory(
    scope,
    recentTickets,
  );

  return (
    <>
      {recentTickets.length + archivedTickets.length > 0 && (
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
            {archivedTickets.map(archived => (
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
      <RequestErrorNotice request={nextPage} />
      {hasMore ? (
        <Button
          variant="link"
          icon={History}
          label="Show older tickets"
          loading={nextPage.isRunning}
          onPress={() => nextPage.run()}
        />
      ) : (
        <Text variant="label" align="center">
          No older tickets
        </Text>
      )}
    </>
  );
}
