import { formatTicketNumber, isTicketOverdue } from '../../rules/tickets';
import type { Severity, Ticket, TicketStatus } from '../../types/records';
import { createSearch } from '../../utils/search';

export interface TicketFilters {
  severities: Severity[];
  siteId: string | null;
  status: TicketStatus | null;
  isOverdue: boolean;
}

export const EMPTY_TICKET_FILTERS: TicketFilters = {
  severities: [],
  siteId: null,
  status: null,
  isOverdue: false,
};

export const searchTickets = createSearch<Ticket>(
  ticket => `${formatTicketNumber(ticket)} ${ticket.title}`,
);

export function matchesTicketFilters(
  ticket: Ticket,
  { severities, siteId, status, isOverdue }: TicketFilters,
  nowMs: number,
): boolean {
  return (
    (severities.length === 0 || severities.includes(ticket.severity)) &&
    (siteId === null || ticket.siteId === siteId) &&
    (status === null || ticket.status === status) &&
    (!isOverdue || isTicketOverdue(ticket, nowMs))
  );
}
