import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  compareTickets,
  getDefaultTicketView,
  isOwnTicket,
  isTicketOpen,
} from '../../rules/tickets';
import { checkTransition, getTicketFacts } from '../../rules/ticketTransitions';
import type { Ticket } from '../../types/records';
import type { TicketView } from '../../types/routes/tickets';
import {
  createSortedSelector,
  selectRelatedRecords,
} from '../replica/selectors';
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

/** Those of `tickets` whose alarm has cleared and that the viewer may cancel. */
export function selectCancellableClearedTickets(
  state: RootState,
  tickets: readonly Ticket[],
): Ticket[] {
  const user = selectCurrentUser(state);
  return tickets.filter(ticket => {
    if (!user || ticket.alarmClearedAt === null) {
      return false;
    }
    const updates = selectRelatedRecords(
      state,
      'ticketUpdate',
      'ticketId',
      ticket.id,
    );
    const facts = getTicketFacts(ticket, updates, 0, user);
    return checkTransition('cancel', facts) === null;
  });
}
