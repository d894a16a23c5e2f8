import type { AlarmKey } from '../types/alarms';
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

export function getAlarmKey({ siteId, code, assetId }: AlarmKey): AlarmKey {
  return { siteId, code, assetId };
}

/** The open alarm with `key`, or else the one that was raised last. */
export function findLatestAlarm(
  alarms: readonly Alarm[],
  key: AlarmKey,
): Alarm | undefined {
  const matches = alarms
    .filter(
      ({ siteId, code, assetId }) =>
        siteId === key.siteId && code === key.code && assetId === key.assetId,
    )
    .sort((left, right) => compareTimestamps(right.raisedAt, left.raisedAt));
  return matches.find(isAlarmOpen) ?? matches[0];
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
