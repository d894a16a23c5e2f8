import { useMemo } from 'react';
import { getTicketFacts, type TicketFacts } from '../rules/ticketTransitions';
import type { Ticket } from '../types/records';
import { usePhotoIds } from './usePhoto';
import { useRelatedRecords } from './useRecords';
import { useCurrentUser } from './useSession';

/** Queued photos count, because the outbox holds `ticket.close` until they have arrived. */
export function useTicketFacts(ticket: Ticket): TicketFacts {
  const updates = useRelatedRecords('ticketUpdate', 'ticketId', ticket.id);
  const photoCount = usePhotoIds(ticket.id).length;
  const user = useCurrentUser();
  return useMemo(
    () => getTicketFacts(ticket, updates, photoCount, user),
    [ticket, updates, photoCount, user],
  );
}
