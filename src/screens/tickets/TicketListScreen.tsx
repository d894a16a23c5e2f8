import Search from 'lucide-react-native/icons/search';
import TicketIcon from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { CreateMenu } from '../../components/CreateMenu';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { AssignTicketSheet } from '../../components/tickets/AssignTicketSheet';
import {
  EmptyState,
  IconButton,
  Row,
  SearchField,
  TabPage,
  Text,
  VirtualList,
} from '../../components/ui';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import type { Ticket } from '../../types/records';
import type { TabScreenProps } from '../../types/routes';
import type { TicketView } from '../../types/routes/tickets';
import {
  ClearedTicketsNotice,
  useCancellableClearedTickets,
} from './components/ClearedTicketsNotice';
import { TicketCard } from './components/TicketCard';
import { TicketFilterBar } from './components/TicketFilterBar';
import { useTicketList } from './useTicketList';

function getTicketKey(ticket: Ticket): string {
  return ticket.id;
}

function getEmptyText(
  view: TicketView,
  isSupervisor: boolean,
): { title: string; message: string } {
  switch (view) {
    case 'open':
      return {
        title: 'No open tickets',
        message:
          'Critical and major alarms raise a ticket by themselves. You can also raise one by hand.',
      };
    case 'mine':
      return isSupervisor
        ? {
            title: 'No tickets of yours',
            message: 'Tickets that you raise stay here until they are closed.',
          }
        : {
            title: 'Nothing assigned to you',
            message:
              'You will be notified when a supervisor assigns you a ticket.',
          };
    case 'closed':
      return {
        title: 'No closed tickets',
        message:
          "Tickets stay here for 30 days after they end. Older ones are on each site's Tickets tab.",
      };
  }
}

export function TicketListScreen({
  route,
  navigation,
}: TabScreenProps<'Tickets'>) {
  const list = useTicketList(route.params);
  const clearedTickets = useCancellableClearedTickets(list.items);
  const isSupervisor = useIsSupervisor();
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const [isSearching, setIsSearching] = useState(false);
  const [ticketToAssign, setTicketToAssign] = useState<Ticket | null>(null);
  const isClosedView = list.view === 'closed';

  const renderTicket = useCallback(
    (ticket: Ticket) => (
      <TicketCard ticket={ticket} onAssign={setTicketToAssign} />
    ),
    [],
  );

  function toggleSearch(): void {
    list.setQuery('');
    setIsSearching(!isSearching);
  }

  return (
    <TabPage
      title="Tickets"
      scroll={false}
      floatingAction={<CreateMenu />}
      trailing={
        <Row gap="md">
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {isClosedView ? 'Newest first' : 'Due first'}
          </Text>
          <IconButton
            icon={isSearching ? X : Search}
            accessibilityLabel={isSearching ? 'Close search' : 'Search tickets'}
            onPress={toggleSearch}
          />
        </Row>
      }
      toolbar={
        <>
          <SyncBanner />
          {isSearching && (
            <SearchField
              autoFocus
              placeholder="Search by number or title"
              value={list.query}
              onChangeText={list.setQuery}
            />
          )}
          <TicketFilterBar list={list} />
        </>
      }
    >
      <VirtualList
        {...refresh}
        items={list.items}
        getKey={getTicketKey}
        renderItem={renderTicket}
        loading={isLoading}
        filtered={list.isFiltered}
        onClearFilters={list.clear}
        scrollResetKey={JSON.stringify([list.view, list.filters, list.query])}
        header={
          clearedTickets.length > 0 && (
            <ClearedTicketsNotice tickets={clearedTickets} />
          )
        }
        empty={
          <EmptyState
            icon={TicketIcon}
            {...getEmptyText(list.view, isSupervisor)}
            action={
              isClosedView
                ? undefined
                : {
                    label: 'Raise ticket',
                    onPress: () => navigation.navigate('TicketCreate', {}),
                  }
            }
          />
        }
      />
      <AssignTicketSheet
        ticket={ticketToAssign}
        onClose={() => setTicketToAssign(null)}
      />
    </TabPage>
  );
}
