import type { Severity, Ticket, TicketStatus } from '../types/records';
import { HOUR_MS } from '../utils/durations';

/** The `number` of a ticket that the server has not numbered yet. */
export const UNASSIGNED_TICKET_NUMBER = 0;

export const DUE_HOURS: Record<Severity, number> = {
  critical: 4,
  major: 24,
  minor: 72,
};

export const TICKET_STATUS_LABELS: Record<TicketStatus, string> = {
  open: 'Open',
  assigned: 'Assigned',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
  cancelled: 'Cancelled',
};

export function isTicketOpen({ status }: Pick<Ticket, 'status'>): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

export function isTicketOverdue(
  ticket: Pick<Ticket, 'status' | 'dueAt'>,
  nowMs: number,
): boolean {
  return (
    isTicketOpen(ticket) &&
    ticket.status !== 'resolved' &&
    nowMs > Date.parse(ticket.dueAt)
  );
}

export function getDueAt(severity: Severity, createdAt: string): string {
  return new Date(
    Date.parse(createdAt) + DUE_HOURS[severity] * HOUR_MS,
  ).toISOString();
}

export function formatTicketNumber({ number }: Pick<Ticket, 'number'>): string {
  return number === UNASSIGNED_TICKET_NUMBER ? 'New' : `#${number}`;
}
