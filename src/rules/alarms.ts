import type { Alarm, Ticket } from '../types/records';
import { compareTimestamps } from '../utils/arrays';
import { compareSeverities } from './severity';
import { isTicketOpen } from './tickets';

export function isAlarmOpen(alarm: Pick<Alarm, 'clearedAt'>): boolean {
  return alarm.clearedAt === null;
}

/** Most severe first, then newest first. */
export function compareAlarms(left: Alarm, right: Alarm): number {
  return (
    compareSeverities(left.severity, right.severity) ||
    compareTimestamps(right.raisedAt, left.raisedAt)
  );
}

/** Tickets are deduplicated by site and alarm code, not by alarm id. */
export function findOpenTicketForAlarm(
  alarm: Alarm,
  tickets: readonly Ticket[],
): Ticket | undefined {
  return tickets.find(
    ticket =>
      ticket.siteId === alarm.siteId &&
      ticket.alarmCode === alarm.code &&
      isTicketOpen(ticket),
  );
}
