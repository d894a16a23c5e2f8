import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  compareTickets,
  getDefaultTicketView,
  isOwnTicket,
  isTicketOpen,
  type TicketView,
} from '../../rules/tickets';
import type { Ticket } from '../../types/records';
import { createSortedSelector } from '../replica/selectors';
import type { RootState } from '../rootReducer';
import { selectCurrentUser } from '../session/selectors';

const selectSortedTickets = createSortedSelector('ticket', compareTickets);

/** The tickets of each view of the list, in `compareTickets` order. */
export const selectTicketViews = createSelector(
  [selectSortedTickets, selectCurrentUser],
  (tickets, user): Record<TicketView, readonly Ticket[]> => {
    const open = tickets.filter(isTicketOpen);
    return {
      open,
      mine: open.filter(ticket => user && isOwnTicket(ticket, user)),
      closed: tickets.filter(ticket => !isTicketOpen(ticket)),
    };
  },
  { memoize: lruMemoize },
);

/** The tickets that Home counts, which are those of the list's default view. */
export function selectViewerTickets(state: RootState): readonly Ticket[] {
  const role = selectCurrentUser(state)?.role ?? 'technician';
  return selectTicketViews(state)[getDefaultTicketView(role)];
}
