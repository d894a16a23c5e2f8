import type {
  Role,
  Severity,
  Ticket,
  TicketStatus,
  User,
} from '../types/records';
import type { TicketView } from '../types/routes/tickets';
import { compareTimestamps } from '../utils/arrays';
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

export function getDefaultTicketView(role: Role): TicketView {
  return role === 'supervisor' ? 'open' : 'mine';
}

/** A supervisor's own tickets include those that they raised. */
export function isOwnTicket(ticket: Ticket, user: User): boolean {
  return (
    ticket.assigneeId === user.id ||
    (user.role === 'supervisor' && ticket.createdBy === user.id)
  );
}

function getSortRank(ticket: Ticket): number {
  if (!isTicketOpen(ticket)) {
    return 2;
  }
  return ticket.status === 'resolved' ? 1 : 0;
}

/** Unresolved, then resolved, each by `dueAt`; then closed and cancelled, newest first. */
export function compareTickets(left: Ticket, right: Ticket): number {
  if (left.closedAt !== null && right.closedAt !== null) {
    return compareTimestamps(right.closedAt, left.closedAt);
  }
  return (
    getSortRank(left) - getSortRank(right) ||
    compareTimestamps(left.dueAt, right.dueAt)
  );
}

/** "Ticket #12", or "New ticket" until the server has numbered it. */
export function formatTicketHeading({
  number,
}: Pick<Ticket, 'number'>): string {
  return number === UNASSIGNED_TICKET_NUMBER
    ? 'New ticket'
    : `Ticket #${number}`;
}
