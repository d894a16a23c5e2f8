import BellOff from 'lucide-react-native/icons/bell-off';
import { isTicketOpen, TICKET_STATUS_LABELS } from '../../rules/tickets';
import type { Tone } from '../../theme';
import type { Ticket, TicketStatus } from '../../types/records';
import { Pill, Row } from '../ui';

export const TICKET_STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'neutral',
  assigned: 'info',
  in_progress: 'minor',
  resolved: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

export function TicketStatusBadge({ ticket: { status } }: { ticket: Ticket }) {
  return (
    <Pill
      tone={TICKET_STATUS_TONES[status]}
      label={TICKET_STATUS_LABELS[status]}
    />
  );
}

export function AlarmClearedBadge({ ticket }: { ticket: Ticket }) {
  if (ticket.alarmClearedAt === null || !isTicketOpen(ticket)) {
    return null;
  }
  return (
    <Row>
      <Pill tone="success" icon={BellOff} label="Alarm cleared" />
    </Row>
  );
}
