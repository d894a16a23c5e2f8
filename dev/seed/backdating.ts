/** Moves into the past the times that the server takes from its own clock. */
import { queryDatabase } from '../server/database';
import type { SeedContext } from './context';

const BACKDATE_ALARM_TICKETS = `
  UPDATE ticket SET created_at = alarm.raised_at, due_at = alarm.raised_at + (due_at - created_at)
  FROM alarm WHERE alarm.id = ticket.alarm_id;

  UPDATE ticket_update SET at = CASE kind WHEN 'created' THEN created_at ELSE alarm_cleared_at END
  FROM ticket WHERE ticket.id = ticket_id AND kind IN ('created', 'alarm_cleared')`;

// A loss is confirmed by the six hours of readings that follow it.
const BACKDATE_FUEL_LOSS_ALARMS = `
  UPDATE alarm SET raised_at = ended_at + interval '6 hours', last_raised_at = ended_at + interval '6 hours'
  FROM fuel_loss WHERE fuel_loss.site_id = alarm.site_id AND code = 'FUEL_LOSS'`;

const BACKDATE_NOTIFICATIONS = `
  UPDATE notification SET created_at = coalesce(
    CASE kind
      WHEN 'critical_alarm' THEN (SELECT raised_at FROM alarm WHERE id = target_id)
      WHEN 'ticket_assigned' THEN
        (SELECT max(at) FROM ticket_update WHERE ticket_id = target_id AND kind = 'assigned')
      WHEN 'ticket_resolved' THEN (SELECT resolved_at FROM ticket WHERE id = target_id)
      WHEN 'ticket_overdue' THEN (SELECT due_at FROM ticket WHERE id = target_id)
      WHEN 'fill_flagged' THEN (SELECT at FROM fuel_fill WHERE id = target_id)
      WHEN 'fill_rejected' THEN (SELECT decided_at FROM fuel_fill WHERE id = target_id)
      WHEN 'task_assigned' THEN created_at - interval '7 days'
    END,
    created_at
  );

  UPDATE notification SET read_at = created_at + interval '10 minutes'
  WHERE created_at < now() - interval '4 hours'`;

export async function backdateAlarmTickets({
  settings,
}: SeedContext): Promise<void> {
  await queryDatabase(settings.DATABASE_URL, BACKDATE_ALARM_TICKETS);
}

export async function backdateFuelLossAlarms(
  context: SeedContext,
): Promise<void> {
  await queryDatabase(context.settings.DATABASE_URL, BACKDATE_FUEL_LOSS_ALARMS);
  await backdateAlarmTickets(context);
}

/** Gives each notification the time of its event, and leaves only the recent ones unread. */
export async function backdateNotifications({
  settings,
}: SeedContext): Promise<void> {
  await queryDatabase(settings.DATABASE_URL, BACKDATE_NOTIFICATIONS);
}
