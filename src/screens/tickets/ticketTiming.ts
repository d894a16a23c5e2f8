import { isTicketOverdue } from '../../rules/tickets';
import type { Ticket } from '../../types/records';
import { formatDuration, formatRelativeTime } from '../../utils/formatTime';

export interface TicketTiming {
  label: 'Due' | 'Resolved' | 'Ended';
  /** "in 4 h", "35 min overdue" or "2 h ago". */
  value: string;
  /** Reads without `label`: "due in 4 h", "35 min overdue" or "resolved 2 h ago". */
  summary: string;
  isOverdue: boolean;
}

function buildTiming(
  label: TicketTiming['label'],
  value: string,
): TicketTiming {
  const summary = `${label.toLowerCase()} ${value}`;
  return { label, value, summary, isOverdue: false };
}

/** The due time while work remains; afterwards, when the ticket was resolved or ended. */
export function getTicketTiming(ticket: Ticket, nowMs: number): TicketTiming {
  if (ticket.closedAt !== null) {
    return buildTiming('Ended', formatRelativeTime(ticket.closedAt, nowMs));
  }
  if (ticket.resolvedAt !== null) {
    return buildTiming(
      'Resolved',
      formatRelativeTime(ticket.resolvedAt, nowMs),
    );
  }
  const duration = formatDuration(Math.abs(Date.parse(ticket.dueAt) - nowMs));
  if (isTicketOverdue(ticket, nowMs)) {
    const value = `${duration} overdue`;
    return { label: 'Due', value, summary: value, isOverdue: true };
  }
  return buildTiming('Due', `in ${duration}`);
}
