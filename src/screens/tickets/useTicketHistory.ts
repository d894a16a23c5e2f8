import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { Ticket } from '../../types/records';
import type { ArchivedTicket } from '../../types/routes/tickets';

export type HistoryScope = { siteId: string } | { assetId: string };

export interface TicketHistoryState {
  archivedTickets: ArchivedTicket[];
  hasMore: boolean;
  nextPage: AsyncAction<[], void>;
}

/** Loads, on request, the tickets that ended before `recentTickets` (newest first). */
export function useTicketHistory(
  scope: HistoryScope,
  recentTickets: readonly Ticket[],
): TicketHistoryState {
  const { api } = useRuntime();
  const [loadedTickets, setLoadedTickets] = useState<ArchivedTicket[]>([]);
  const [hasMore, setHasMore] = useState(true);

  const nextPage = useAsyncAction(async () => {
    const oldest = loadedTickets.at(-1)?.ticket ?? recentTickets.at(-1);
    const query = { ...scope, before: oldest?.closedAt, beforeId: oldest?.id };
    const page = await api.request(http =>
      http.GET('/tickets/history', { params: { query } }),
    );
    const pageTickets = page.tickets.map(ticket => ({
      ticket,
      updates: page.updates.filter(({ ticketId }) => ticketId === ticket.id),
      photos: page.photos.filter(({ ownerId }) => ownerId === ticket.id),
    }));
    setLoadedTickets([...loadedTickets, ...pageTickets]);
    setHasMore(page.hasMore);
  });

  const recentIds = new Set(recentTickets.map(({ id }) => id));
  const archivedTickets = loadedTickets.filter(
    ({ ticket }) => !recentIds.has(ticket.id),
  );
  return { archivedTickets, hasMore, nextPage };
}
