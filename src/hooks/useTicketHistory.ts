import type { Ticket } from '../types/records';
import type { ArchivedTicket } from '../types/routes/tickets';
import { useHistoryPages, type HistoryPages } from './useHistoryPages';
import { useRuntime } from './useRuntime';

export type HistoryScope = { siteId: string } | { assetId: string };

/** The tickets that ended before `recentTickets` (newest first). */
export function useTicketHistory(
  scope: HistoryScope,
  recentTickets: readonly Ticket[],
): HistoryPages<ArchivedTicket> {
  const { api } = useRuntime();
  const recentIds = new Set(recentTickets.map(({ id }) => id));
  return useHistoryPages<ArchivedTicket>({
    isInReplica: ({ ticket }) => recentIds.has(ticket.id),
    async fetchPage(lastItem) {
      const oldest = lastItem?.ticket ?? recentTickets.at(-1);
      const query = {
        ...scope,
        before: oldest?.closedAt,
        beforeId: oldest?.id,
      };
      const page = await api.request(http =>
        http.GET('/tickets/history', { params: { query } }),
      );
      const items = page.tickets.map(ticket => ({
        ticket,
        updates: page.updates.filter(({ ticketId }) => ticketId === ticket.id),
        photos: page.photos.filter(({ ownerId }) => ownerId === ticket.id),
      }));
      return { items, hasMore: page.hasMore };
    },
  });
}
