import type { Ticket, TicketUpdate } from '../../types/records';
import { compareTimestamps } from '../../utils/arrays';
import { UNKNOWN_USER_NAME } from '../../utils/formatText';

/** Newest first. The creation entry has the ticket's id and is always last. */
export function sortTimeline(updates: readonly TicketUpdate[]): TicketUpdate[] {
  const getRank = (update: TicketUpdate) =>
    Number(update.id === update.ticketId);
  return [...updates].sort(
    (left, right) =>
      getRank(left) - getRank(right) || compareTimestamps(right.at, left.at),
  );
}

export function formatTicketOrigin({ alarmCode, source }: Ticket): string {
  if (alarmCode !== null) {
    return `From alarm ${alarmCode}`;
  }
  return source === 'auto' ? 'Raised automatically' : 'Raised by hand';
}

export function formatUpdateTitle(
  update: TicketUpdate,
  ticket: Ticket,
  assigneeName: string = UNKNOWN_USER_NAME,
): string {
  switch (update.kind) {
    case 'created': {
      const origin =
        ticket.alarmCode === null ? 'Ticket raised' : 'Raised from an alarm';
      return update.assigneeId === null
        ? origin
        : `${origin} and assigned to ${assigneeName}`;
    }
    case 'commented':
      return (
        update.text ||
        (update.photoIds.length > 1 ? 'Photos added' : 'Photo added')
      );
    case 'assigned':
      return `Assigned to ${assigneeName}`;
    case 'unassigned':
      return 'Returned for reassignment';
    case 'started':
      return 'Work started';
    case 'resolved':
      return 'Marked as resolved';
    case 'closed':
      return 'Ticket closed';
    case 'reopened':
      return 'Ticket reopened';
    case 'cancelled':
      return 'Ticket cancelled';
    case 'alarm_cleared':
      return 'The alarm cleared';
    case 'alarm_raised':
      return 'The alarm was raised again';
    case 'severity_raised':
      return 'Severity raised';
  }
}
