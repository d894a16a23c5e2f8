import { isTicketOverdue } from '../../rules/tickets';
import type { Ticket } from '../../types/records';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { formatQuantity } from '../../utils/formatText';
import { formatDuration, formatRelativeTime } from '../../utils/formatTime';

export interface TicketTiming {
  label: 'Due' | 'Resolved' | 'Ended';
  /** "in 4 h", "35 min overdue" or "2 h ago". */
  value: string;
  /** Reads without `label`: "due in 4 h", "35 min overdue" or "resolved 2 h ago". */
  summary: string;
  isOverdue: boolean;
}

const PRECISE_DURATION_LIMIT_MS = 4 * HOUR_MS;

/** As `formatDuration`, but "1 h 20 min" where rounding to hours would misstate a deadline. */
export function formatTimeLeft(durationMs: number): string {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  const isPrecise =
    minuteCount > 60 &&
    minuteCount % 60 > 0 &&
    durationMs < PRECISE_DURATION_LIMIT_MS;
  return isPrecise
    ? `${formatQuantity(Math.floor(minuteCount / 60), 'h')} ${formatQuantity(minuteCount % 60, 'min')}`
    : formatDuration(durationMs);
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
  const remainingMs = Date.parse(ticket.dueAt) - nowMs;
  if (isTicketOverdue(ticket, nowMs)) {
    const value = `${formatDuration(-remainingMs)} overdue`;
    return { label: 'Due', value, summary: value, isOverdue: true };
  }
  return buildTiming('Due', `in ${formatTimeLeft(remainingMs)}`);
}
