import { useCallback, useLayoutEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListFilter, type ListFilter } from '../../hooks/useListFilter';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import { selectTicketViews } from '../../redux/tickets/selectors';
import { getDefaultTicketView } from '../../rules/tickets';
import type { Ticket } from '../../types/records';
import type { TicketListParams, TicketView } from '../../types/routes/tickets';
import {
  matchesTicketFilters,
  EMPTY_TICKET_FILTERS,
  searchTickets,
  type TicketFilters,
} from './filters';

export interface TicketList extends ListFilter<Ticket, TicketFilters> {
  view: TicketView;
  views: Record<TicketView, readonly Ticket[]>;
  selectView(view: TicketView): void;
}

export function useTicketList(params: TicketListParams): TicketList {
  const now = useNow();
  const views = useAppSelector(selectTicketViews);
  const defaultView = getDefaultTicketView(useCurrentUser().role);
  const [view, setView] = useState(params?.view ?? defaultView);
  const list = useListFilter({
    items: views[view],
    search: searchTickets,
    matches: useCallback(
      (ticket: Ticket, filters: TicketFilters) =>
        matchesTicketFilters(ticket, filters, now),
      [now],
    ),
    emptyFilters: EMPTY_TICKET_FILTERS,
    initialFilters: params,
  });

  useLayoutEffect(() => {
    setView(params?.view ?? defaultView);
  }, [params, defaultView]);

  function selectView(nextView: TicketView): void {
    // Open and closed tickets have no status in common, and closed ones are never overdue.
    if ((nextView === 'closed') !== (view === 'closed')) {
      list.setFilter('status', null);
      list.setFilter('isOverdue', false);
    }
    setView(nextView);
  }

  return { ...list, view, views, selectView };
}
