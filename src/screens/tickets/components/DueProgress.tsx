import { formatTimeLeft } from '../../../components/tickets/ticketTiming';
import { Column, ProgressBar, Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { isTicketOverdue } from '../../../rules/tickets';
import type { Tone } from '../../../theme';
import type { Ticket } from '../../../types/records';
import { formatDateTime, formatDuration } from '../../../utils/formatTime';

const WARNING_FRACTION = 0.5;

function getProgress(
  ticket: Ticket,
  nowMs: number,
): { text: string; fraction: number; tone: Tone } {
  const createdMs = Date.parse(ticket.createdAt);
  const dueMs = Date.parse(ticket.dueAt);
  const endMs =
    ticket.resolvedAt === null ? nowMs : Date.parse(ticket.resolvedAt);
  const fraction = Math.max(
    0,
    Math.min(1, (endMs - createdMs) / (dueMs - createdMs)),
  );
  const duration = formatDuration(Math.abs(dueMs - endMs));
  if (ticket.resolvedAt !== null) {
    return endMs > dueMs
      ? { text: `Resolved ${duration} late`, fraction, tone: 'major' }
      : { text: 'Resolved on time', fraction, tone: 'success' };
  }
  if (isTicketOverdue(ticket, nowMs)) {
    return { text: `${duration} overdue`, fraction, tone: 'critical' };
  }
  const tone = fraction < WARNING_FRACTION ? 'info' : 'minor';
  return { text: `${formatTimeLeft(dueMs - endMs)} left`, fraction, tone };
}

export function DueProgress({ ticket }: { ticket: Ticket }) {
  const now = useNow();
  const { text, fraction, tone } = getProgress(ticket, now);
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text variant="caption">Due: {formatDateTime(ticket.dueAt, now)}</Text>
        <Text color={tone === 'critical' ? tone : 'default'}>{text}</Text>
      </Row>
      <ProgressBar
        fraction={fraction}
        tone={tone}
        accessibilityLabel="Time used"
      />
    </Column>
  );
}
